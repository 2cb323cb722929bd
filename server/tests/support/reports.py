"""Messages and reports through the HTTP API."""

from uuid import uuid4


async def add_message(member, order, text):
    """Return the message's id."""
    message_id = str(uuid4())
    await member.post(f"/orders/{order['id']}/messages", {"clientId": message_id, "text": text})
    return message_id


async def create_report(office, reporter, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": target_id, "reason": "offensive", **fields}
    await reporter.post(f"{office.path}/reports", body)


async def list_reports(office, admin=None):
    return await (admin or office.anna).get(f"{office.path}/reports")


async def resolve_report(admin, report, resolution):
    await admin.put(f"/reports/{report['id']}/resolution", {"resolution": resolution})
