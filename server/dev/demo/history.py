"""Past lunches and payments, which end in a few open balances and payment requests."""

from datetime import date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.demo.client import DemoClient
from dev.demo.data import ItemData, OfficeData, OrderData
from dev.demo.orders import create_settled_order, load_restaurant

ORDER_START_TIME = time(11, 0)
PAID_ORDER_COUNT = 28
SIDE_DISH_PROBABILITY = 0.25


async def create_history(client: DemoClient, data: OfficeData, end_date: date) -> None:
    """Create settled orders on order weekdays between the client's date and end_date, excluding both."""
    restaurants = {name: await load_restaurant(client, data.admin, name) for name in data.restaurants}
    scheduled_times = _list_start_times(data, client.now.date(), end_date)
    first_unpaid_index = len(scheduled_times) - len(data.unpaid_orders)
    random = Random(0)
    start_times = sorted(random.sample(scheduled_times[:first_unpaid_index], PAID_ORDER_COUNT))
    start_times += scheduled_times[first_unpaid_index:]
    orders = [_generate_order(data, random) for _ in range(PAID_ORDER_COUNT)] + data.unpaid_orders

    for order_number, (start_time, order) in enumerate(zip(start_times, orders, strict=True), start=1):
        client.now = start_time
        await create_settled_order(client, order, restaurants[order.restaurant])
        if order_number in (PAID_ORDER_COUNT // 2, PAID_ORDER_COUNT):
            client.now += timedelta(hours=3)
            await _pay_all_debts(client, data)
    await _create_open_requests(client)


def _list_start_times(data: OfficeData, start_date: date, end_date: date) -> list[datetime]:
    dates = [start_date + timedelta(days=offset) for offset in range(1, (end_date - start_date).days)]
    return [
        datetime.combine(order_date, ORDER_START_TIME, ZoneInfo(data.group["timezone"]))
        for order_date in dates
        if order_date.isoweekday() in data.group_settings["orderWeekdays"]
    ]


def _generate_order(data: OfficeData, random: Random) -> OrderData:
    name, restaurant = random.choice(list(data.restaurants.items()))
    main_dishes, *other_categories = [list(prices) for prices in restaurant.menu.values()]
    usernames = sorted(random.sample(data.members, random.randint(4, 6)), key=data.members.index)
    items = [ItemData(username, random.choice(main_dishes)) for username in usernames]
    items += [
        ItemData(username, random.choice(random.choice(other_categories)))
        for username in usernames
        if random.random() < SIDE_DISH_PROBABILITY
    ]
    return OrderData(
        restaurant=name,
        orderer=random.choice(usernames[:2]),
        mode="delivery" if restaurant.delivery_fee_cents else "pickup",
        items=items,
        terms={"deliveryFeeCents": restaurant.delivery_fee_cents, "tipCents": random.choice([200, 300, 400])},
    )


async def _pay_all_debts(client: DemoClient, data: OfficeData) -> None:
    for debtor in data.members:
        for creditor, amount_cents in (await _get_debts(client, debtor)).items():
            request_id = await _mark_paid(client, debtor, creditor, amount_cents)
            body = {"status": "confirmed", "amountCents": amount_cents}
            await client.put(creditor, f"/payment-requests/{request_id}/status", body)


async def _create_open_requests(client: DemoClient) -> None:
    """Leave mia with one request to pay and one payment to confirm."""
    body = {"debtorIds": [client.user_ids["mia"]]}
    await client.send_request("jonas", "POST", f"{client.group_path}/payment-requests", body)
    await _mark_paid(client, "priya", "mia", (await _get_debts(client, "priya"))["mia"])


async def _get_debts(client: DemoClient, debtor: str) -> dict[str, int]:
    """Return the cents that debtor owes, by the creditor's username."""
    usernames = {user_id: username for username, user_id in client.user_ids.items()}
    balances = (await client.get(debtor, f"{client.group_path}/balances"))["balances"]
    return {usernames[balance["userId"]]: -balance["amountCents"] for balance in balances if balance["amountCents"] < 0}


async def _mark_paid(client: DemoClient, debtor: str, creditor: str, amount_cents: int) -> str:
    body = {"creditorId": client.user_ids[creditor], "amountCents": amount_cents}
    return str((await client.post(debtor, f"{client.group_path}/payments", body))["id"])
