from uuid import uuid4

from tests.support.api_client import expect_error


async def test_unknown_restaurant_is_not_found(office):
    with expect_error("not_found"):
        await office.anna.patch(f"/restaurants/{uuid4()}", {"name": "Sol"})


async def test_client_id_cannot_update_a_restaurant_of_another_group(office, restaurant_path, other_group):
    body = {"clientId": office.restaurant["id"], "name": "Sol"}

    with expect_error("not_found"):
        await office.ben.post(f"/groups/{other_group['id']}/restaurants", body)

    assert await office.anna.get(restaurant_path) == office.restaurant
