from datetime import datetime

from dev.demo.client import DemoClient
from dev.demo.data import Json, OfficeData
from dev.demo.orders import load_restaurant, start_order
from noonish.polls.jobs import close_due_polls, open_due_polls

POLL_DURATION_MINUTES = 35


async def ensure_current_lunch(client: DemoClient, data: OfficeData) -> None:
    """Make sure that the demo group has an open poll with votes and a collecting order."""
    await close_due_polls(client.services)
    await open_due_polls(client.services)
    today = await client.get(data.admin, f"{client.group_path}/today")
    await _cancel_expired_orders(client, data, today)

    poll = today["poll"]
    if poll is None or poll["status"] != "open":
        body = {"deadline": client.format_instant_after(POLL_DURATION_MINUTES)}
        poll = await client.post(data.admin, f"{client.group_path}/polls", body)
    if not any(option["voterIds"] for option in poll["options"]):
        await _add_votes(client, data, poll)

    if not any(_is_collecting(order, client.now) and order["items"] for order in today["orders"]):
        restaurant = await load_restaurant(client, data.admin, data.current_order.restaurant)
        await start_order(client, data.current_order, restaurant)


def _is_collecting(order: Json, now: datetime) -> bool:
    return order["status"] == "collecting" and datetime.fromisoformat(order["deadline"]) > now


async def _cancel_expired_orders(client: DemoClient, data: OfficeData, today: Json) -> None:
    """Cancel the unplaced orders of earlier dates, which would otherwise accumulate on Today."""
    for order in today["orders"]:
        is_expired = order["date"] < today["date"] and datetime.fromisoformat(order["deadline"]) <= client.now
        if is_expired and order["status"] in ("collecting", "locked"):
            await client.put(data.admin, f"/orders/{order['id']}/status", {"status": "cancelled"})


async def _add_votes(client: DemoClient, data: OfficeData, poll: Json) -> None:
    for option in poll["options"]:
        if option_data := data.current_poll.get(option["restaurant"]["name"]):
            for username in option_data.voters:
                await client.submit_operation(username, {"type": "add_vote", "optionId": option["id"]})
            if option_data.volunteer and option["volunteerId"] is None:
                await client.put(option_data.volunteer, f"/poll-options/{option['id']}/volunteer")
