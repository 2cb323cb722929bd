import asyncio
from uuid import uuid4

import pytest

from tests.support.api_client import expect_error


@pytest.fixture
def margherita(office):
    return office.restaurant["menuItems"][0]


def list_prices(restaurant):
    return [(item["name"], item["priceCents"]) for item in restaurant["menuItems"]]


async def test_item_stores_its_category_and_dish_number(margherita):
    assert (margherita["category"], margherita["dishNumber"]) == ("Pizza", "1")


async def test_new_items_are_appended_in_request_order(office, restaurant_path):
    menu_items = [{"name": "Water", "priceCents": 0}, {"name": "Cola", "priceCents": 250}]

    restaurant = await office.ben.patch(restaurant_path, {"menuItems": menu_items})

    assert list_prices(restaurant) == [("Margherita", 800), ("Tiramisù", 400), ("Water", 0), ("Cola", 250)]


async def test_updated_item_keeps_its_id_and_index(office, restaurant_path, margherita):
    expected_item = margherita | {"priceCents": 850, "dishNumber": None}

    restaurant = await office.ben.patch(restaurant_path, {"menuItems": [expected_item]})

    assert restaurant["menuItems"] == [expected_item, office.restaurant["menuItems"][1]]


async def test_removed_item_is_neither_listed_nor_counted(office, restaurant_path, margherita):
    restaurant = await office.ben.patch(restaurant_path, {"removedMenuItemIds": [margherita["id"]]})

    assert (list_prices(restaurant), restaurant["menuItemCount"]) == ([("Tiramisù", 400)], 1)


async def test_repeated_request_adds_an_item_once(office, restaurant_path):
    body = {"menuItems": [{"id": str(uuid4()), "name": "Cola", "priceCents": 250}]}
    await office.ben.patch(restaurant_path, body)

    assert (await office.ben.patch(restaurant_path, body))["menuItemCount"] == 3


async def test_concurrent_edits_of_different_items_are_both_applied(office, restaurant_path, margherita):
    await asyncio.gather(
        office.ben.patch(restaurant_path, {"menuItems": [margherita | {"priceCents": 850}]}),
        office.cara.patch(restaurant_path, {"menuItems": [{"name": "Cola", "priceCents": 250}]}),
    )

    restaurant = await office.anna.get(restaurant_path)
    assert list_prices(restaurant) == [("Margherita", 850), ("Tiramisù", 400), ("Cola", 250)]


async def test_only_a_menu_change_increases_the_menu_revision(office, restaurant_path, margherita):
    renamed_restaurant = await office.ben.patch(restaurant_path, {"name": "Da Lucia"})
    repriced_restaurant = await office.ben.patch(restaurant_path, {"menuItems": [margherita | {"priceCents": 850}]})

    assert office.restaurant["menuRevision"] == renamed_restaurant["menuRevision"] < repriced_restaurant["menuRevision"]


async def test_order_item_keeps_its_name_and_price_after_a_menu_change(office, restaurant_path, margherita):
    order = await office.start_order(office.anna)
    await office.submit_operation(office.ben, "add_item", orderId=order["id"], menuItemId=margherita["id"], quantity=1)

    await office.cara.patch(restaurant_path, {"menuItems": [margherita | {"name": "Bufala", "priceCents": 1200}]})

    [item] = (await office.ben.get(f"/orders/{order['id']}"))["items"]
    assert (item["name"], item["unitPriceCents"]) == ("Margherita", 800)


@pytest.mark.parametrize("fields", [{"priceCents": None}, {"priceCents": -1}, {"priceCents": "8.50"}, {"name": ""}])
async def test_invalid_item_rejects_the_whole_update(office, restaurant_path, margherita, fields):
    with expect_error("invalid_request"):
        await office.ben.patch(restaurant_path, {"name": "Da Lucia", "menuItems": [margherita | fields]})

    assert await office.anna.get(restaurant_path) == office.restaurant


async def test_item_of_another_restaurant_cannot_be_overwritten(office, restaurant_path, margherita):
    with expect_error("conflict"):
        await office.add_restaurant("Sol", menuItems=[margherita | {"priceCents": 1}])

    assert await office.anna.get(restaurant_path) == office.restaurant


async def test_item_of_another_restaurant_cannot_be_removed(office, restaurant_path, margherita):
    other_restaurant = await office.add_restaurant("Sol")

    await office.ben.patch(f"/restaurants/{other_restaurant['id']}", {"removedMenuItemIds": [margherita["id"]]})

    assert await office.anna.get(restaurant_path) == office.restaurant
