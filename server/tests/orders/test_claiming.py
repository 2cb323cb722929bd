import asyncio

import pytest

from noonish.orders.jobs import cancel_unclaimed_orders, lock_due_orders
from tests.support.api_client import expect_error


@pytest.fixture(autouse=True)
async def remove_orderer(office, item_id):
    await office.anna.patch(f"{office.path}/members/{office.ben.id}", {"status": "removed"})


async def test_member_claims_an_order_after_its_deadline(office, order_path, get_order, services, clock):
    clock.advance_time(hours=1)
    await lock_due_orders(services)

    await office.cara.put(f"{order_path}/orderer")

    assert (await get_order())["ordererId"] == office.cara.id


async def test_one_of_two_concurrent_claims_is_refused(office, order_path):
    claims = [member.put(f"{order_path}/orderer") for member in (office.anna, office.cara)]

    results = await asyncio.gather(*claims, return_exceptions=True)

    assert [error.code for error in results if error] == ["orderer_already_set"]


async def test_claim_ends_the_opt_out(office, order, order_path, get_order):
    await office.submit_operation(office.anna, "set_opt_out", optedOut=True, date=order["date"], orderId=order["id"])

    await office.anna.put(f"{order_path}/orderer")

    assert (await get_order())["optedOutUserIds"] == []


async def test_former_member_cannot_claim(office, order_path):
    with expect_error("not_found"):
        await office.ben.put(f"{order_path}/orderer")


@pytest.mark.parametrize(
    ("instant", "expected_status"), [("2027-01-11T22:59:59Z", "locked"), ("2027-01-11T23:00:00Z", "cancelled")]
)
async def test_unclaimed_order_is_cancelled_at_the_groups_midnight(get_order, services, instant, expected_status):
    services.clock.set_time(instant)
    await lock_due_orders(services)

    await cancel_unclaimed_orders(services)

    assert (await get_order())["status"] == expected_status


async def test_claimed_order_outlasts_its_date(office, order_path, get_order, services, clock):
    await office.cara.put(f"{order_path}/orderer")
    clock.advance_time(days=1)
    await lock_due_orders(services)

    await cancel_unclaimed_orders(services)

    assert (await get_order())["status"] == "locked"
