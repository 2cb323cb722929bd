"""A group with a user in each role and a record of each kind."""

from dataclasses import dataclass
from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.authorization.routes import build_report
from tests.support.api_client import ApiClient
from tests.support.money import report_payment, request_payment
from tests.support.office import create_office
from tests.support.polls import add_volunteer, start_poll


@dataclass
class Scenario:
    clients_by_role: dict[str, ApiClient]
    # The values of the $placeholders in routes.py: the records, and the users by role.
    ids: dict[str, str]


def build_photo_upload():
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "JPEG")
    return {"photo": ("receipt.jpg", content.getvalue(), "image/jpeg")}


async def create_scenario(sign_in, domain):
    office = await create_office(sign_in, domain)
    clients_by_role = {
        "admin": office.anna,
        "orderer": office.ben,
        "participant": office.cara,
        "member": await office.add_member(await sign_in(f"dave@{domain}")),
        "removed_member": await office.add_member(await sign_in(f"erin@{domain}")),
        "pending_member": await sign_in(f"finn@{domain}"),
    }
    ids = {role: client.id for role, client in clients_by_role.items()} | {
        "group": office.group["id"],
        "restaurant": office.restaurant["id"],
        "menu_item": office.restaurant["menuItems"][0]["id"],
        "group_without_poll": await _create_second_group(clients_by_role),
        "report": await _create_report(office),
        # The removal below clears this order's orderer.
        "order_without_orderer": (await office.start_order(clients_by_role["removed_member"]))["id"],
    }
    await office.anna.patch(f"{office.path}/members/{ids['removed_member']}", {"status": "removed"})
    await office.anna.patch(office.path, {"domainDiscovery": True})
    await clients_by_role["pending_member"].post(f"{office.path}/join-requests")
    for create_records in (_create_poll, _create_collecting_order, _create_delivered_order, _create_settled_order):
        ids |= await create_records(office)
    return Scenario(clients_by_role, ids)


async def _create_second_group(clients_by_role):
    group = await clients_by_role["admin"].post("/groups", {"name": "Friday club", "timezone": "Europe/Berlin"})
    for role in ("orderer", "member"):
        await clients_by_role[role].post("/groups/join", {"inviteToken": group["inviteToken"]})
    return group["id"]


async def _create_report(office):
    await office.cara.post(f"{office.path}/reports", build_report("restaurant", office.restaurant["id"]))
    [report] = await office.anna.get(f"{office.path}/reports")
    return report["id"]


async def _create_poll(office):
    poll = await start_poll(office, "Burger Werk", "Green Bowl")
    option, option_with_volunteer = poll["options"]
    await add_volunteer(office.cara, option_with_volunteer)
    return {"poll": poll["id"], "option": option["id"], "option_with_volunteer": option_with_volunteer["id"]}


async def _create_collecting_order(office):
    order = await office.start_order(office.ben)
    await office.ben.post(f"/orders/{order['id']}/handover", {"recipientId": office.cara.id})
    message_id = str(uuid4())
    await office.cara.post(f"/orders/{order['id']}/messages", {"clientId": message_id, "text": "I'm at my desk"})
    item_id = await office.add_item(office.cara, order, note="No onions")
    return {"order": order["id"], "item": item_id, "message": message_id}


async def _create_delivered_order(office):
    order = await office.create_delivered_order(office.ben, {office.cara: 800})
    await office.ben.post(f"/orders/{order['id']}/arrivals/confirm")
    return {"delivered_order": order["id"], "delivered_item": order["items"][0]["id"]}


async def _create_settled_order(office):
    order = await office.create_settled_order(office.ben, {office.cara: 800})
    receipt = await office.ben.post(f"/orders/{order['id']}/receipts", files=build_photo_upload())
    await request_payment(office, office.ben, office.cara)
    payment = await report_payment(office, office.ben, office.cara, 100)
    return {
        "settled_order": order["id"],
        "settled_item": order["items"][0]["id"],
        "receipt": receipt["id"],
        "reported_payment": payment["id"],
    }
