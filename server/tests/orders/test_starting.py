from uuid import uuid4

import pytest

from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids
from tests.support.office import create_office

PREVIOUS_TERMS = {
    "deliveryFeeCents": 290,
    "serviceFeeCents": 50,
    "tipCents": 200,
    "discountCents": 100,
    "splitMode": "by_value",
}


async def test_member_who_starts_an_order_is_its_orderer(office, order):
    assert (order["status"], order["ordererId"]) == ("collecting", office.ben.id)


async def test_pickup_order_keeps_its_pickup_time(office):
    order = await office.start_order(office.ben, mode="pickup", pickupTime="12:15")

    assert (order["mode"], order["pickupTime"]) == ("pickup", "12:15")


async def test_repeated_request_starts_one_order(office):
    client_id = str(uuid4())
    for _ in range(2):
        await office.start_order(office.ben, clientId=client_id)

    assert [order["id"] for order in (await office.get_today())["orders"]] == [client_id]


async def test_start_notifies_the_other_members_without_an_opt_out(office, services):
    await office.submit_operation(office.cara, "set_opt_out", optedOut=True, date="2027-01-11")

    await office.start_order(office.ben)

    assert await get_notified_user_ids(services, "order_opened") == [office.anna.id]


@pytest.mark.parametrize("minutes", [-1, 0, 24 * 60 + 1])
async def test_deadline_outside_the_next_24_hours_is_refused(office, clock, minutes):
    with expect_error("deadline_invalid"):
        await office.start_order(office.ben, deadline=clock.format_instant_after(minutes=minutes))


async def test_archived_restaurant_is_refused(office):
    await office.anna.delete(f"/restaurants/{office.restaurant['id']}")

    with expect_error("restaurant_archived"):
        await office.start_order(office.ben)


async def test_restaurant_of_another_group_is_not_found(office, sign_in):
    other_office = await create_office(sign_in, "other.example")

    with expect_error("not_found"):
        await office.start_order(office.ben, restaurantId=other_office.restaurant["id"])


async def test_client_id_of_another_groups_order_does_not_return_it(order, sign_in):
    other_office = await create_office(sign_in, "other.example")

    with expect_error("conflict"):
        await other_office.start_order(other_office.ben, clientId=order["id"])


async def test_non_member_cannot_read_an_order(order_path, sign_in):
    non_member = await sign_in("dan@other.example")

    with expect_error("not_found"):
        await non_member.get(order_path)


@pytest.mark.usefixtures("order")
async def test_daily_order_count_is_limited(office, monkeypatch):
    monkeypatch.setattr("noonish.orders.service.MAX_ORDERS_PER_DAY", 1)

    with expect_error("limit_exceeded"):
        await office.start_order(office.ben)


async def test_order_starts_with_the_previous_fees_and_split_mode_but_no_tip_or_discount(office):
    await office.create_settled_order(office.anna, {office.ben: 800}, **PREVIOUS_TERMS)

    order = await office.start_order(office.ben)

    assert {name: order[name] for name in PREVIOUS_TERMS} == PREVIOUS_TERMS | {"tipCents": 0, "discountCents": 0}


async def test_change_of_mode_takes_the_previous_fees_of_that_mode(office):
    await office.create_settled_order(office.anna, {office.ben: 800}, **PREVIOUS_TERMS)
    order = await office.start_order(office.ben, mode="pickup")

    changed_order = await office.ben.patch(f"/orders/{order['id']}", {"mode": "delivery"})

    assert (order["deliveryFeeCents"], changed_order["deliveryFeeCents"]) == (0, 290)


async def test_change_of_mode_keeps_an_edited_service_fee_and_split_mode(office):
    order = await office.start_order(office.ben)
    await office.ben.patch(f"/orders/{order['id']}", {"serviceFeeCents": 150, "splitMode": "by_value"})

    changed_order = await office.ben.patch(f"/orders/{order['id']}", {"mode": "pickup"})

    assert (changed_order["serviceFeeCents"], changed_order["splitMode"]) == (150, "by_value")


async def test_only_the_orderer_enters_fees(office, order_path):
    with expect_error("orderer_required"):
        await office.anna.patch(order_path, {"tipCents": 100})
