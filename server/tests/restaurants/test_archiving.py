from tests.support.api_client import expect_error


async def test_archived_restaurant_is_not_listed(office, restaurant_path):
    await office.ben.delete(restaurant_path)

    assert await office.ben.get(f"{office.path}/restaurants") == []


async def test_archiving_is_idempotent(office, restaurant_path):
    await office.ben.delete(restaurant_path)
    await office.ben.delete(restaurant_path)

    assert await office.anna.get(restaurant_path) == office.restaurant | {"archived": True}


async def test_settled_order_is_unchanged(office, restaurant_path):
    order = await office.create_settled_order(office.anna, {office.ben: 800})

    await office.ben.delete(restaurant_path)

    assert await office.anna.get(f"/orders/{order['id']}") == order


async def test_collecting_order_still_accepts_menu_items(office, restaurant_path):
    order = await office.start_order(office.anna)
    menu_item_id = office.restaurant["menuItems"][0]["id"]
    await office.ben.delete(restaurant_path)

    await office.submit_operation(office.cara, "add_item", orderId=order["id"], menuItemId=menu_item_id, quantity=1)

    assert len((await office.anna.get(f"/orders/{order['id']}"))["items"]) == 1


async def test_archived_restaurant_accepts_no_new_order(office, restaurant_path):
    await office.ben.delete(restaurant_path)

    with expect_error("restaurant_archived"):
        await office.start_order(office.anna)


async def test_archived_restaurant_cannot_be_edited(office, restaurant_path):
    await office.ben.delete(restaurant_path)

    with expect_error("restaurant_archived"):
        await office.ben.patch(restaurant_path, {"name": "Da Lucia"})


async def test_archiving_clears_the_fixed_restaurant(office, restaurant_path):
    await office.anna.patch(office.path, {"orderWeekdays": [5], "fixedRestaurantId": office.restaurant["id"]})

    await office.ben.delete(restaurant_path)

    assert (await office.anna.get(office.path))["fixedRestaurantId"] is None


async def test_restored_restaurant_has_its_menu_and_ratings(office, restaurant_path):
    await office.ben.put(f"{restaurant_path}/rating", {"stars": 4})
    expected_restaurants = await office.ben.get(f"{office.path}/restaurants")
    await office.ben.delete(restaurant_path)

    await office.cara.post(f"{restaurant_path}/restore")

    assert await office.ben.get(f"{office.path}/restaurants") == expected_restaurants
