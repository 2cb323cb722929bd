import asyncio
from contextlib import asynccontextmanager

from noonish.notifications.jobs import enqueue_due_reminders, send_due_pushes

# Ten minutes before tests.support.polls.DEADLINE.
REMINDER_TIME = "2027-01-11T10:20:00Z"


def get_device_token(member):
    return member.id.replace("-", "") * 2


async def register_phone(member, device_token=None):
    await member.put(f"/me/device-tokens/{device_token or get_device_token(member)}")


class Phones:
    def __init__(self, services):
        self.services = services

    async def receive_messages(self, member, kind=None):
        """Run the jobs, and return the contents of all push messages so far to the member's phone."""
        await enqueue_due_reminders(self.services)
        await send_due_pushes(self.services)
        return [
            message.content
            for message in self.services.push_sender.messages
            if message.device_token == get_device_token(member) and kind in (None, message.content.kind)
        ]

    async def receive_titles(self, member, kind=None):
        return [content.title for content in await self.receive_messages(member, kind)]


async def request_payment(office):
    """Anna requests €8.00 from Ben."""
    await office.create_settled_order(office.anna, {office.ben: 800})
    [request] = await office.anna.post(f"{office.path}/payment-requests", {"debtorIds": [office.ben.id]})
    return request


async def get_feed_entries(member, kind=None):
    feed = await member.get("/me/notifications")
    return [entry for entry in feed["notifications"] if kind in (None, entry["kind"])]


@asynccontextmanager
async def run_job_until_blocked(job, services, sender, method_name):
    """Run job, and enter the block while its call of the sender's method hangs."""
    is_called = asyncio.Event()

    async def block_forever(_message):
        is_called.set()
        await asyncio.Future()

    setattr(sender, method_name, block_forever)
    task = asyncio.create_task(job(services))
    await is_called.wait()
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
        delattr(sender, method_name)
