import asyncio
from uuid import uuid4

import pytest

from noonish.orders.jobs import lock_due_orders
from tests.support.api_client import expect_error
from tests.support.database import record_statements
from tests.support.polls import add_vote, get_option_values, start_poll


@pytest.fixture
async def order(office):
    return await office.start_order(office.anna, deadline="2027-01-11T11:30:00+01:00")


def build_item_request(order):
    item = {"customName": "Soup", "unitPriceCents": 800, "quantity": 1}
    operation = {"type": "add_item", "groupId": order["groupId"], "orderId": order["id"], **item}
    return {"clientId": str(uuid4()), "op": operation}


async def get_item_ids(office):
    return [item["id"] for order in (await office.get_today())["orders"] for item in order["items"]]


async def test_today_contains_the_operation_at_the_returned_revision(office, order):
    body = build_item_request(order)

    result = await office.ben.post("/outbox", body)

    assert (await office.get_today())["revision"] == result["revision"]
    assert await get_item_ids(office) == [body["clientId"]]


async def test_replay_after_lock_and_token_expiry_stores_one_item(office, order, services, clock, http_client):
    body = build_item_request(order)
    clock.set_time("2027-01-11T10:15:00Z")
    expiring_headers = office.ben.headers
    clock.set_time("2027-01-11T10:29:00Z")
    assert (await http_client.post("/outbox", json=body, headers=expiring_headers)).status_code == 200
    clock.set_time("2027-01-11T10:30:00Z")
    await lock_due_orders(services)

    clock.set_time("2027-01-11T10:31:00Z")
    assert (await http_client.post("/outbox", json=body, headers=expiring_headers)).status_code == 401
    await office.ben.post("/outbox", body)

    assert await get_item_ids(office) == [body["clientId"]]


async def test_concurrent_replays_store_one_item(office, order):
    body = build_item_request(order)

    await asyncio.gather(*(office.ben.post("/outbox", body) for _ in range(4)))

    assert await get_item_ids(office) == [body["clientId"]]


async def test_replay_does_not_restore_a_removed_item(office, order):
    body = build_item_request(order)
    await office.ben.post("/outbox", body)
    await office.submit_operation(office.ben, "remove_item", orderId=order["id"], itemId=body["clientId"])

    await office.ben.post("/outbox", body)

    assert await get_item_ids(office) == []


async def test_replay_does_not_replace_a_newer_vote(office):
    first, second = (await start_poll(office, "A", "B"))["options"]
    client_id = await add_vote(office, office.ben, first)
    await add_vote(office, office.ben, second)

    await office.submit_operation(office.ben, "add_vote", client_id, optionId=first["id"])

    assert await get_option_values(office, "voterIds") == [[], [office.ben.id]]


async def test_new_item_after_the_deadline_returns_409(office, order, clock):
    clock.set_time(order["deadline"])

    with expect_error("order_locked") as error_info:
        await office.ben.post("/outbox", build_item_request(order))

    assert error_info.value.status == 409


async def test_rejected_operation_is_not_recorded_as_accepted(office, order, clock):
    body = build_item_request(order)
    clock.set_time(order["deadline"])

    for _ in range(2):
        with expect_error("order_locked"):
            await office.ben.post("/outbox", body)


async def test_client_id_of_another_member_does_not_change_their_item(office, order):
    body = build_item_request(order)
    await office.ben.post("/outbox", body)

    response = await office.cara.http_client.post("/outbox", json=body, headers=office.cara.headers)

    assert response.is_client_error
    [item] = (await office.anna.get(f"/orders/{order['id']}"))["items"]
    assert item["userId"] == office.ben.id


async def test_operation_of_a_non_member_is_refused(order, sign_in):
    non_member = await sign_in("nora@other.example")

    with expect_error("not_found"):
        await non_member.post("/outbox", build_item_request(order))


async def test_unknown_operation_type_is_refused(office):
    with expect_error("invalid_request"):
        await office.submit_operation(office.ben, "settle_order")


async def test_statement_count_of_add_item_does_not_grow_with_items(office, order):
    with record_statements() as first_item_statements:
        await office.add_item(office.ben, order)
    for _ in range(10):
        await office.add_item(office.cara, order)

    with record_statements() as statements:
        await office.add_item(office.ben, order)

    assert len(statements) == len(first_item_statements)
