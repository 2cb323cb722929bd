import asyncio

import pytest

from tests.support.api_client import expect_error


@pytest.fixture
def copy_restaurant(office, restaurant_path, other_group):
    return lambda: office.ben.post(f"{restaurant_path}/copies", {"targetGroupId": other_group["id"]})


def list_items_without_ids(restaurant):
    return [item | {"id": None} for item in restaurant["menuItems"]]


async def test_copy_has_the_fields_of_the_source(office, restaurant_path, other_group, copy_restaurant):
    fields = {"cuisine": "pizza", "phone": "040 123456", "minOrderCents": 1500, "closedWeekdays": [1]}
    await office.ben.patch(restaurant_path, fields)

    copy = await copy_restaurant()

    assert copy.items() >= (fields | {"name": "Lucia", "groupId": other_group["id"]}).items()


async def test_copy_has_the_current_menu(office, restaurant_path, copy_restaurant):
    removed_id = office.restaurant["menuItems"][1]["id"]
    source = await office.ben.patch(restaurant_path, {"removedMenuItemIds": [removed_id]})

    assert list_items_without_ids(await copy_restaurant()) == list_items_without_ids(source)


async def test_copy_has_no_ratings_and_is_no_favourite(office, restaurant_path, copy_restaurant):
    await office.ben.put(f"{restaurant_path}/rating", {"stars": 5})
    await office.ben.patch(restaurant_path, {"favourite": True})

    copy = await copy_restaurant()

    assert (copy["ratingCount"], copy["ownRating"], copy["favourite"]) == (0, None, False)


async def test_editing_the_copy_leaves_the_source_unchanged(office, restaurant_path, copy_restaurant):
    copy = await copy_restaurant()

    await office.ben.patch(f"/restaurants/{copy['id']}", {"menuItems": [copy["menuItems"][0] | {"priceCents": 1}]})

    assert await office.anna.get(restaurant_path) == office.restaurant


async def test_concurrent_requests_create_one_copy(copy_restaurant):
    first_copy, second_copy = await asyncio.gather(copy_restaurant(), copy_restaurant())

    assert first_copy["id"] == second_copy["id"]


async def test_sharing_a_copy_back_returns_the_source(office, copy_restaurant):
    copy = await copy_restaurant()

    restaurant = await office.ben.post(f"/restaurants/{copy['id']}/copies", {"targetGroupId": office.group["id"]})

    assert restaurant["id"] == office.restaurant["id"]


async def test_target_must_be_another_group(office, restaurant_path):
    with expect_error("invalid_request"):
        await office.ben.post(f"{restaurant_path}/copies", {"targetGroupId": office.group["id"]})


async def test_caller_must_be_a_member_of_the_target_group(office, restaurant_path, other_group):
    with expect_error("not_found"):
        await office.anna.post(f"{restaurant_path}/copies", {"targetGroupId": other_group["id"]})


async def test_caller_must_be_a_member_of_the_source_group(office, other_group):
    source = await office.ben.post(f"/groups/{other_group['id']}/restaurants", {"name": "Sol"})

    with expect_error("not_found"):
        await office.anna.post(f"/restaurants/{source['id']}/copies", {"targetGroupId": office.group["id"]})


async def test_archived_restaurant_cannot_be_shared(office, restaurant_path, copy_restaurant):
    await office.ben.delete(restaurant_path)

    with expect_error("restaurant_archived"):
        await copy_restaurant()
