import pytest

from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids

pytestmark = pytest.mark.usefixtures("item_id")


@pytest.mark.parametrize(
    "statuses",
    [
        ["locked", "ordered", "delivered"],
        ["locked", "delivered"],
        ["cancelled"],
        ["locked", "ordered", "cancelled"],
        ["locked", "delivered", "cancelled"],
    ],
    ids="-".join,
)
async def test_orderer_makes_a_valid_transition(office, order, get_order, statuses):
    await office.set_status(office.ben, order, *statuses)

    assert (await get_order())["status"] == statuses[-1]


@pytest.mark.parametrize(
    ("previous_statuses", "status", "code"),
    [
        ([], "ordered", "order_status_invalid"),
        ([], "delivered", "order_status_invalid"),
        (["locked"], "collecting", "deadline_invalid"),
        (["locked", "ordered"], "locked", "order_status_invalid"),
        (["locked", "ordered"], "collecting", "order_status_invalid"),
        (["locked", "delivered"], "ordered", "order_status_invalid"),
        (["locked", "delivered"], "settled", "order_status_invalid"),
        (["cancelled"], "locked", "order_cancelled"),
    ],
)
async def test_invalid_transition_is_refused(office, order, previous_statuses, status, code):
    await office.set_status(office.ben, order, *previous_statuses)

    with expect_error(code):
        await office.set_status(office.ben, order, status)


async def test_admin_cannot_lock_another_members_order(office, order):
    with expect_error("orderer_required"):
        await office.set_status(office.anna, order, "locked")


@pytest.mark.parametrize(
    ("previous_statuses", "status"), [([], "locked"), (["locked"], "ordered"), (["locked"], "delivered")]
)
async def test_empty_order_cannot_advance(office, order, order_path, item_id, previous_statuses, status):
    await office.set_status(office.ben, order, *previous_statuses)
    await office.ben.delete(f"{order_path}/items/{item_id}")

    with expect_error("order_empty"):
        await office.set_status(office.ben, order, status)


@pytest.mark.parametrize("statuses", [["locked"], ["locked", "delivered"], ["cancelled"]], ids="-".join)
async def test_repeated_transition_notifies_the_item_owners_once(office, order, services, statuses):
    await office.set_status(office.ben, order, *statuses, statuses[-1])

    assert await get_notified_user_ids(services, f"order_{statuses[-1]}") == [office.cara.id]


async def test_delivery_records_its_time(office, order, get_order, clock):
    clock.set_time("2027-01-11T11:21:00Z")

    await office.set_status(office.ben, order, "locked", "delivered")

    assert (await get_order())["deliveredAt"] == "2027-01-11T11:21:00Z"


async def test_admin_cancels_an_unplaced_order(office, order, get_order):
    await office.set_status(office.ben, order, "locked")

    await office.set_status(office.anna, order, "cancelled")

    assert (await get_order())["status"] == "cancelled"


async def test_repeated_cancellation_by_an_admin_succeeds(office, order, get_order):
    await office.set_status(office.anna, order, "cancelled", "cancelled")

    assert (await get_order())["status"] == "cancelled"


async def test_admin_cannot_cancel_a_placed_order(office, order):
    await office.set_status(office.ben, order, "locked", "ordered")

    with expect_error("orderer_required"):
        await office.set_status(office.anna, order, "cancelled")


async def test_member_cannot_cancel(office, order):
    with expect_error("orderer_required"):
        await office.set_status(office.cara, order, "cancelled")


async def test_settled_order_cannot_be_cancelled(office, order):
    await office.set_status(office.ben, order, "locked", "delivered")
    await office.settle_order(office.ben, order)

    with expect_error("order_settled"):
        await office.set_status(office.ben, order, "cancelled")


async def test_delivery_recorded_on_a_later_date_asks_only_for_the_arrival_check(office, order, services, clock):
    await office.set_status(office.ben, order, "locked")
    clock.advance_time(days=1)

    await office.set_status(office.ben, order, "delivered")

    assert await get_notified_user_ids(services, "order_delivered") == []
    assert await get_notified_user_ids(services, "arrival_reminder") == [office.cara.id]
