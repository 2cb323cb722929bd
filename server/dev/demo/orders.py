from datetime import timedelta

from dev.demo.client import DemoClient, DemoRequestError
from dev.demo.data import Json, OrderData

ORDER_WINDOW_MINUTES = 55
NO_FEES = {"deliveryFeeCents": 0, "serviceFeeCents": 0, "tipCents": 0, "discountCents": 0, "splitMode": "per_head"}


async def load_restaurant(client: DemoClient, username: str, name: str) -> Json:
    for restaurant in await client.get_list(username, f"{client.group_path}/restaurants"):
        if restaurant["name"] == name:
            return await client.get(username, f"/restaurants/{restaurant['id']}")
    raise DemoRequestError(f"the demo group has no restaurant named {name}")


async def start_order(client: DemoClient, data: OrderData, restaurant: Json) -> str:
    """Create a collecting order with those items of data that are on the menu, and return its path."""
    deadline = client.format_instant_after(ORDER_WINDOW_MINUTES)
    body = {"restaurantId": restaurant["id"], "deadline": deadline, "mode": data.mode}
    order = await client.post(data.orderer, f"{client.group_path}/orders", body)
    menu_item_ids = {menu_item["name"]: menu_item["id"] for menu_item in restaurant["menuItems"]}
    for username, dish_name, note in data.items:
        if dish_name in menu_item_ids:
            item = {"menuItemId": menu_item_ids[dish_name], "quantity": 1, "note": note}
            await client.submit_operation(username, {"type": "add_item", "orderId": order["id"], **item})
    return f"/orders/{order['id']}"


async def create_settled_order(client: DemoClient, data: OrderData, restaurant: Json) -> None:
    path = await start_order(client, data, restaurant)
    client.now += timedelta(minutes=ORDER_WINDOW_MINUTES + 45)
    await client.put(data.orderer, f"{path}/status", {"status": "delivered"})
    await client.post(data.orderer, f"{path}/arrivals/confirm")
    terms = NO_FEES | data.terms
    preview = await client.post(data.orderer, f"{path}/settlement/preview", terms)
    await client.post(data.orderer, f"{path}/settlement", terms | {"itemsVersion": preview["itemsVersion"]})
