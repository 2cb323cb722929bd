from uuid import uuid4

from tests.support.api_client import expect_error

REQUESTS = [
    ("GET", "{group}/restaurants", None),
    ("POST", "{group}/restaurants", {"name": "Sol"}),
    ("GET", "{restaurant}", None),
    ("PATCH", "{restaurant}", {"name": "Sol"}),
    ("DELETE", "{restaurant}", None),
    ("POST", "{restaurant}/restore", None),
    ("PUT", "{restaurant}/rating", {"stars": 1}),
]


async def assert_routes_return_not_found(client, group_path, restaurant_path):
    for method, path_template, body in REQUESTS:
        with expect_error("not_found"):
            await client.send_request(method, path_template.format(group=group_path, restaurant=restaurant_path), body)


async def test_non_member_has_no_access(office, restaurant_path, sign_in):
    await assert_routes_return_not_found(await sign_in("nora@acme.example"), office.path, restaurant_path)


async def test_removed_member_has_no_access(office, restaurant_path):
    await office.anna.patch(f"{office.path}/members/{office.ben.id}", {"status": "removed"})

    await assert_routes_return_not_found(office.ben, office.path, restaurant_path)


async def test_unknown_ids_return_not_found(office):
    await assert_routes_return_not_found(office.anna, f"/groups/{uuid4()}", f"/restaurants/{uuid4()}")


async def test_client_id_cannot_update_a_restaurant_of_another_group(office, restaurant_path, other_group):
    body = {"clientId": office.restaurant["id"], "name": "Sol"}

    with expect_error("not_found"):
        await office.ben.post(f"/groups/{other_group['id']}/restaurants", body)

    assert await office.anna.get(restaurant_path) == office.restaurant
