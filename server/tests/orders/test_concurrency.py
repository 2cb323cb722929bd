"""Each request or job runs on its own PostgreSQL connection."""

import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from noonish.groups.access import lock_group
from noonish.orders.jobs import expire_handovers, lock_due_orders
from tests.support.api_client import ProblemError
from tests.support.database import get_notified_user_ids, wait_until_blocked


async def get_error_code(request):
    try:
        await request
    except ProblemError as error:
        return error.code
    return None


@pytest.fixture
def run_concurrently(office, services):
    """Queue two transactions on the group lock, in the given order, release it, and return their error codes."""

    async def run_transactions(first, second):
        tasks = []
        async with services.database.session_factory() as session:
            await lock_group(session, office.group["id"])
            for transaction in (first, second):
                tasks.append(asyncio.create_task(get_error_code(transaction)))
                await wait_until_blocked(services, len(tasks))
        return await asyncio.gather(*tasks)

    return run_transactions


@pytest.mark.usefixtures("item_id")
async def test_item_ahead_of_the_lock_is_part_of_the_locked_order(office, order, run_concurrently, services):
    codes = await run_concurrently(office.add_item(office.anna, order), office.set_status(office.ben, order, "locked"))

    assert codes == [None, None]
    assert await get_notified_user_ids(services, "order_locked") == sorted([office.anna.id, office.cara.id])


async def test_item_behind_the_lock_is_refused(office, order, item_id, run_concurrently, get_order):
    codes = await run_concurrently(office.set_status(office.ben, order, "locked"), office.add_item(office.anna, order))

    assert codes == [None, "order_locked"]
    assert [item["id"] for item in (await get_order())["items"]] == [item_id]


@pytest.mark.usefixtures("item_id")
async def test_two_processes_lock_an_order_once(office, run_concurrently, services, clock):
    clock.advance_time(minutes=30)

    await run_concurrently(lock_due_orders(services), lock_due_orders(services))

    assert await get_notified_user_ids(services, "order_locked") == sorted([office.ben.id, office.cara.id])


@pytest.fixture
async def expire_offer(office, order_path, services, clock):
    """Offer the order to cara. Return the job of a process for which the offer has expired, unlike for requests."""
    await office.ben.post(f"{order_path}/handover", {"recipientId": office.cara.id})
    clock.advance_time(minutes=14, seconds=59)
    return lambda: expire_handovers(replace(services, clock=lambda: clock.now + timedelta(seconds=1)))


async def test_acceptance_ahead_of_the_expiry_wins(
    office, order_path, expire_offer, run_concurrently, get_order, services
):
    codes = await run_concurrently(office.cara.post(f"{order_path}/handover/accept"), expire_offer())

    assert codes == [None, None]
    assert (await get_order())["ordererId"] == office.cara.id
    assert await get_notified_user_ids(services, "handover_not_accepted") == []


async def test_acceptance_behind_the_expiry_is_refused(
    office, order_path, expire_offer, run_concurrently, get_order, services
):
    codes = await run_concurrently(expire_offer(), office.cara.post(f"{order_path}/handover/accept"))

    assert codes == [None, "handover_expired"]
    assert (await get_order())["ordererId"] == office.ben.id
    assert await get_notified_user_ids(services, "handover_not_accepted") == [office.ben.id]


async def test_confirmation_keeps_a_concurrent_missing_item(
    office, order, order_path, item_id, run_concurrently, get_order
):
    await office.set_status(office.ben, order, "locked", "delivered")

    await run_concurrently(
        office.cara.put(f"{order_path}/arrivals", {"items": [{"itemId": item_id, "arrivedQuantity": 0}]}),
        office.ben.post(f"{order_path}/arrivals/confirm"),
    )

    assert (await get_order())["items"][0]["arrivedQuantity"] == 0
