import pytest

from noonish.notifications.jobs import send_due_emails
from tests.notifications.helpers import Phones, register_phone


@pytest.fixture
async def phones(office, services):
    for member in (office.anna, office.ben, office.cara):
        await register_phone(member)
    return Phones(services)


@pytest.fixture
def receive_emails(services, mailer):
    """Run the e-mail job, and return the messages that it sent."""

    async def run_email_job():
        mailer.messages.clear()
        await send_due_emails(services)
        return list(mailer.messages)

    return run_email_job
