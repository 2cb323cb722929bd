import pytest
from sqlalchemy import insert

from noonish.restaurants.models import Restaurant
from tests.support.api_client import expect_error


def build_menu_items(count):
    return [{"name": f"Dish {index}", "priceCents": 800} for index in range(count)]


async def insert_restaurants(services, group, count):
    row = {"group_id": group["id"], "name": "Sol", "cuisine": "taco"}
    row |= {"min_order_cents": 0, "favourite": False, "closed_weekdays": []}
    async with services.database.session_factory.begin() as session:
        await session.execute(insert(Restaurant), [row] * count)


async def test_group_holds_at_most_1000_restaurants(office, services):
    await insert_restaurants(services, office.group, 998)
    await office.add_restaurant("Restaurant 1000")

    with expect_error("limit_exceeded") as error_info:
        await office.add_restaurant("Restaurant 1001")

    assert error_info.value.detail == "restaurant count 1001 exceeds the limit of 1000"


async def test_archived_restaurant_counts_only_when_it_is_restored(office, services, restaurant_path):
    await insert_restaurants(services, office.group, 999)
    await office.ben.delete(restaurant_path)
    await office.add_restaurant("Restaurant 1000")

    with expect_error("limit_exceeded"):
        await office.ben.post(f"{restaurant_path}/restore")


async def test_sharing_respects_the_limit_of_the_target_group(office, services, restaurant_path, other_group):
    await insert_restaurants(services, other_group, 1000)

    with expect_error("limit_exceeded"):
        await office.ben.post(f"{restaurant_path}/copies", {"targetGroupId": other_group["id"]})


async def test_request_holds_at_most_1000_menu_items(office):
    with expect_error("invalid_request") as error_info:
        await office.add_restaurant("Sol", menuItems=build_menu_items(1001))

    assert "at most 1000 items" in error_info.value.detail


async def test_menu_holds_at_most_1000_items(office, restaurant_path):
    await office.ben.patch(restaurant_path, {"menuItems": build_menu_items(998)})

    with expect_error("limit_exceeded") as error_info:
        await office.ben.patch(restaurant_path, {"menuItems": build_menu_items(1)})

    assert error_info.value.detail == "menu item count 1001 exceeds the limit of 1000"


async def test_removed_menu_items_do_not_count(office, restaurant_path):
    removed_ids = [item["id"] for item in office.restaurant["menuItems"]]
    body = {"menuItems": build_menu_items(1000), "removedMenuItemIds": removed_ids}

    assert (await office.ben.patch(restaurant_path, body))["menuItemCount"] == 1000


@pytest.mark.parametrize(
    ("field_name", "maximum", "excess"),
    [("name", "🍕" * 120, "🍕" * 121), ("minOrderCents", 1_000_000, 1_000_001)],
    ids=["name", "minOrderCents"],
)
async def test_restaurant_field_limit_is_inclusive(office, restaurant_path, field_name, maximum, excess):
    assert (await office.ben.patch(restaurant_path, {field_name: maximum}))[field_name] == maximum
    with expect_error("invalid_request"):
        await office.ben.patch(restaurant_path, {field_name: excess})


@pytest.mark.parametrize(
    ("field_name", "maximum", "excess"),
    [
        ("name", "🍕" * 120, "🍕" * 121),
        ("category", "x" * 120, "x" * 121),
        ("dishNumber", "1" * 10, "1" * 11),
        ("priceCents", 1_000_000, 1_000_001),
    ],
    ids=["name", "category", "dishNumber", "priceCents"],
)
async def test_menu_item_field_limit_is_inclusive(office, restaurant_path, field_name, maximum, excess):
    item = office.restaurant["menuItems"][0]

    restaurant = await office.ben.patch(restaurant_path, {"menuItems": [item | {field_name: maximum}]})

    assert restaurant["menuItems"][0][field_name] == maximum
    with expect_error("invalid_request"):
        await office.ben.patch(restaurant_path, {"menuItems": [item | {field_name: excess}]})
