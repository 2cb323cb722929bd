"""Settlement and ledger steps through the HTTP API."""

from uuid import uuid4

from sqlalchemy import select

from noonish.notifications.models import Notification
from tests.support.office import NO_FEES


def get_totals(settlement):
    """Return totalCents by user id, from a settlement or an order."""
    return {share["userId"]: share["totalCents"] for share in settlement["shares"]}


def find_item_id(order, member):
    return next(item["id"] for item in order["items"] if item["userId"] == member.id)


async def set_arrived_quantity(member, order, arrived_quantity):
    items = [{"itemId": find_item_id(order, member), "arrivedQuantity": arrived_quantity}]
    await member.put(f"/orders/{order['id']}/arrivals", {"items": items})


async def prepare_settlement(orderer, order):
    """Confirm the unchecked items, and return the request body that settles the current preview."""
    await orderer.post(f"/orders/{order['id']}/arrivals/confirm")
    preview = await orderer.post(f"/orders/{order['id']}/settlement/preview", NO_FEES)
    return NO_FEES | {"itemsVersion": preview["itemsVersion"]}


async def add_correction(orderer, order, member, amount_cents, **fields):
    body = {"clientId": str(uuid4()), "userId": member.id, "amountCents": amount_cents, "note": "Cold", **fields}
    await orderer.post(f"/orders/{order['id']}/corrections", body)


async def create_debt(office, debtor, creditor, amount_cents):
    return await office.create_settled_order(creditor, {debtor: amount_cents})


async def list_entries(office, member, **params):
    """Return the first page of member's entries as (kind, amountCents), oldest first."""
    page = await member.get(f"{office.path}/ledger-entries", params=params)
    return [(entry["kind"], entry["amountCents"]) for entry in reversed(page["entries"])]


async def list_open_requests(office, member):
    """Return member's open requests as (status, amountCents)."""
    response = await member.get(f"{office.path}/balances")
    return [(request["status"], request["amountCents"]) for request in response["paymentRequests"]]


async def request_payment(office, creditor, debtor):
    [request] = await creditor.post(f"{office.path}/payment-requests", {"debtorIds": [debtor.id]})
    return request


async def report_payment(office, debtor, creditor, amount_cents, **fields):
    body = {"creditorId": creditor.id, "amountCents": amount_cents, **fields}
    return await debtor.post(f"{office.path}/payments", body)


async def set_request_status(member, request, status):
    body = {"status": status, "amountCents": request["amountCents"]}
    return await member.put(f"/payment-requests/{request['id']}/status", body)


async def list_notified_amounts(services, event):
    """Return the stored notifications of event as (user id, amount_cents)."""
    async with services.database.session_factory() as session:
        rows = await session.execute(select(Notification.user_id, Notification.amount_cents).filter_by(event=event))
        return [(str(user_id), amount_cents) for user_id, amount_cents in rows]
