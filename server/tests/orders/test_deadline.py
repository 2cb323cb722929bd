import pytest

from noonish.orders.jobs import cancel_unclaimed_orders, lock_due_orders
from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids
from tests.support.members import leave_group


@pytest.mark.usefixtures("item_id")
@pytest.mark.parametrize(("seconds", "expected_status"), [(30 * 60 - 1, "collecting"), (30 * 60, "locked")])
async def test_job_locks_an_order_at_its_deadline(get_order, services, clock, seconds, expected_status):
    clock.advance_time(seconds=seconds)

    await lock_due_orders(services)

    assert (await get_order())["status"] == expected_status


async def test_job_cancels_an_empty_order(get_order, services, clock):
    clock.advance_time(minutes=30)

    await lock_due_orders(services)

    assert (await get_order())["status"] == "cancelled"


@pytest.mark.usefixtures("item_id")
async def test_job_notifies_the_orderer_and_the_item_owners(office, services, clock):
    clock.advance_time(minutes=30)

    await lock_due_orders(services)

    assert await get_notified_user_ids(services, "order_locked") == sorted([office.ben.id, office.cara.id])


async def test_item_is_refused_from_the_deadline_without_the_job(office, order, clock):
    clock.advance_time(minutes=30)

    with expect_error("order_locked"):
        await office.add_item(office.cara, order)


async def test_extended_order_accepts_items_after_its_first_deadline(office, order, order_path, get_order, services):
    body = {"status": "collecting", "deadline": services.clock.format_instant_after(minutes=45)}
    await office.ben.put(f"{order_path}/status", body)
    services.clock.advance_time(minutes=40)
    await lock_due_orders(services)

    await office.add_item(office.cara, order)

    assert len((await get_order())["items"]) == 1


@pytest.mark.usefixtures("item_id")
async def test_reopened_order_accepts_items(office, order, order_path, get_order, services, clock):
    clock.advance_time(minutes=30)
    await lock_due_orders(services)
    body = {"status": "collecting", "deadline": clock.format_instant_after(minutes=10)}

    await office.ben.put(f"{order_path}/status", body)
    await office.add_item(office.anna, order)

    assert len((await get_order())["items"]) == 2


async def test_reopening_before_the_job_has_run_keeps_an_empty_order(office, order_path, clock):
    clock.advance_time(minutes=30)

    order = await office.ben.put(f"{order_path}/status", {"status": "collecting", "deadline": "2027-01-11T08:45:00Z"})

    assert (order["status"], order["deadline"]) == ("collecting", "2027-01-11T08:45:00Z")


async def test_order_that_closes_after_midnight_can_be_claimed_on_that_date(office, services, clock):
    clock.set_time("2027-01-11T23:50:00+01:00")
    order = await office.start_order(office.ben)
    await office.add_item(office.cara, order)
    await leave_group(office, office.ben)

    clock.set_time("2027-01-12T00:21:00+01:00")
    await lock_due_orders(services)
    await cancel_unclaimed_orders(services)

    assert (await office.cara.get(f"/orders/{order['id']}"))["status"] == "locked"
