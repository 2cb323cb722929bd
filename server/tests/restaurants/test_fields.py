import asyncio
from uuid import uuid4

import pytest

from tests.support.api_client import expect_error
from tests.support.database import record_statements

FIELDS = {
    "name": "Zoë ❤️",
    "cuisine": "curry",
    "phone": "+49 40 123456",
    "website": "https://zoe.example/",
    "minOrderCents": 1500,
    "favourite": True,
    "closedWeekdays": [1, 7],
}


async def test_member_creates_a_restaurant_with_all_fields(office):
    restaurant = await office.ben.post(f"{office.path}/restaurants", FIELDS)

    assert (await office.cara.get(f"/restaurants/{restaurant['id']}")).items() >= FIELDS.items()


async def test_member_edits_all_fields(office, restaurant_path):
    assert (await office.ben.patch(restaurant_path, FIELDS)).items() >= FIELDS.items()


async def test_update_keeps_omitted_fields(office, restaurant_path):
    restaurant = await office.ben.patch(restaurant_path, FIELDS)

    assert await office.cara.patch(restaurant_path, {"favourite": False}) == restaurant | {"favourite": False}


@pytest.mark.parametrize("value", [None, " "])
async def test_phone_and_website_can_be_cleared(office, restaurant_path, value):
    await office.ben.patch(restaurant_path, FIELDS)

    restaurant = await office.ben.patch(restaurant_path, {"phone": value, "website": value})

    assert (restaurant["phone"], restaurant["website"]) == (None, None)


async def test_name_is_stored_as_one_trimmed_line(office):
    assert (await office.add_restaurant("  Curry \n Corner "))["name"] == "Curry Corner"


async def test_closed_weekdays_are_sorted_and_unique(office):
    assert (await office.add_restaurant("Sol", closedWeekdays=[7, 1, 7]))["closedWeekdays"] == [1, 7]


@pytest.mark.parametrize(
    ("website", "expected_url"),
    [
        (" Lucia.example/Menu ", "https://lucia.example/Menu"),
        ("http://lucia.example", "http://lucia.example/"),
        ("döner.example", "https://xn--dner-5qa.example/"),
    ],
)
async def test_website_is_normalized(office, website, expected_url):
    assert (await office.add_restaurant("Sol", website=website))["website"] == expected_url


@pytest.mark.parametrize(
    "website", ["lucia", "not a url", "ftp://lucia.example", "javascript:void(0)", "info@lucia.example"]
)
async def test_website_must_be_a_web_address(office, restaurant_path, website):
    with expect_error("website_invalid"):
        await office.ben.patch(restaurant_path, {"website": website})


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"name": "Lu\x00cia"},
        {"cuisine": "fondue"},
        {"minOrderCents": -1},
        {"minOrderCents": 12.5},
        {"closedWeekdays": [0]},
        {"closedWeekdays": [8]},
    ],
)
async def test_invalid_field_is_rejected_by_name(office, restaurant_path, fields):
    with expect_error("invalid_request") as error_info:
        await office.ben.patch(restaurant_path, fields)

    assert next(iter(fields)) in error_info.value.detail


async def test_concurrent_requests_with_one_client_id_create_one_restaurant(office):
    fields = {"clientId": str(uuid4()), "menuItems": [{"id": str(uuid4()), "name": "Taco", "priceCents": 400}]}

    await asyncio.gather(office.add_restaurant("Sol", **fields), office.add_restaurant("Sol", **fields))

    restaurants = await office.ben.get(f"{office.path}/restaurants")
    assert [(item["name"], item["menuItemCount"]) for item in restaurants] == [("Lucia", 2), ("Sol", 1)]


async def test_repeated_creation_applies_the_changes_since_the_first_request(office):
    menu_items = [{"name": "Diavola", "priceCents": 1100}]

    restaurant = await office.add_restaurant("Da Lucia", clientId=office.restaurant["id"], menuItems=menu_items)

    assert (restaurant["id"], restaurant["name"]) == (office.restaurant["id"], "Da Lucia")
    assert [item["name"] for item in restaurant["menuItems"]] == ["Diavola"]


async def test_list_is_sorted_by_name_ignoring_case(office):
    await office.add_restaurant("Sol")
    await office.add_restaurant("burger werk")

    restaurants = await office.ben.get(f"{office.path}/restaurants")

    assert [restaurant["name"] for restaurant in restaurants] == ["burger werk", "Lucia", "Sol"]


async def test_list_statement_count_is_independent_of_the_restaurant_count(office):
    with record_statements() as expected_statements:
        await office.ben.get(f"{office.path}/restaurants")
    for index in range(5):
        await office.add_restaurant(f"Restaurant {index}")

    with record_statements() as statements:
        await office.ben.get(f"{office.path}/restaurants")

    assert statements == expected_statements


async def test_today_shows_a_renamed_restaurant(office, restaurant_path):
    await office.start_order(office.anna)
    await office.get_today()

    await office.ben.patch(restaurant_path, {"name": "Da Lucia"})

    assert (await office.get_today())["orders"][0]["restaurant"]["name"] == "Da Lucia"
