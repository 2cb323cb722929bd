import re
from datetime import UTC, datetime, timedelta

from noonish.notifications.push_sender import SendResult

# Monday, 09:00 in Berlin.
START_TIME = datetime(2027, 1, 11, 8, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)

    def set_time(self, iso_instant):
        self.now = datetime.fromisoformat(iso_instant)

    def format_instant_after(self, **duration):
        return (self.now + timedelta(**duration)).isoformat()


class FakeMailer:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)

    def get_last_code(self, email):
        local_part, domain = email.split("@")
        recipients = (email, f"{local_part}@{domain.encode('idna').decode()}")
        subjects = [message["Subject"] for message in self.messages if message["To"] in recipients]
        return re.search(r"\d{6}", subjects[-1])[0]


class FakePushSender:
    def __init__(self):
        self.messages = []
        self.results_by_token = {}

    async def send_messages(self, messages):
        self.messages += messages
        return [self.results_by_token.get(message.device_token, SendResult.SENT) for message in messages]
