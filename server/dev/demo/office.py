"""The accounts, groups and restaurants."""

from dev.demo.client import DemoClient
from dev.demo.data import Json, OfficeData, RestaurantData


async def create_office(client: DemoClient, data: OfficeData) -> None:
    for username, user in data.users.items():
        await client.create_user(username, user.email)
        await client.patch(username, "/me", user.profile)

    client.group_id = await _create_group(client, data.group, data.admin, data.members)
    for username in data.members:
        if data.users[username].role == "admin":
            await client.patch(
                data.admin, f"{client.group_path}/members/{client.user_ids[username]}", {"role": "admin"}
            )
    for name, restaurant in data.restaurants.items():
        await _create_restaurant(client, data.admin, name, restaurant)

    for name, usernames in data.other_groups.items():
        await _create_group(client, data.group | {"name": name}, usernames[0], usernames)


async def create_join_requests(client: DemoClient, data: OfficeData) -> None:
    for username, user in data.users.items():
        if user.role == "pending":
            await client.post(username, f"{client.group_path}/join-requests")


async def _create_group(client: DemoClient, body: Json, admin: str, usernames: list[str]) -> str:
    group = await client.post(admin, "/groups", body)
    for username in usernames:
        await client.post(username, "/groups/join", {"inviteToken": group["inviteToken"]})
    return str(group["id"])


async def _create_restaurant(client: DemoClient, admin: str, name: str, data: RestaurantData) -> None:
    menu_items = [
        {
            "name": dish_name,
            "priceCents": price_cents,
            "category": category,
            "dishNumber": str(dish_number) if data.has_dish_numbers else None,
        }
        for category_index, (category, prices) in enumerate(data.menu.items())
        for dish_number, (dish_name, price_cents) in enumerate(prices.items(), start=category_index * 20 + 1)
    ]
    body = data.details | {"name": name, "menuItems": menu_items}
    restaurant = await client.post(admin, f"{client.group_path}/restaurants", body)
    for username, stars in data.ratings.items():
        await client.put(username, f"/restaurants/{restaurant['id']}/rating", {"stars": stars})
