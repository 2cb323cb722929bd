"""Deleting an account that is part of an unsettled order which does not block the deletion."""

import pytest

from tests.support.api_client import expect_error
from tests.support.members import leave_group


@pytest.fixture
async def order(office):
    """A delivered order of anna's, with a deadline in 30 minutes."""
    return await office.create_delivered_order(office.anna, {office.ben: 800, office.cara: 500})


@pytest.mark.usefixtures("order")
@pytest.mark.parametrize(("minutes", "expected_count"), [(29, 1), (30, 0)])
async def test_order_blocks_a_participant_for_30_days_after_its_deadline(office, clock, minutes, expected_count):
    clock.advance_time(days=30, minutes=minutes)

    assert len((await office.ben.get("/me/deletion-blockers"))["orders"]) == expected_count


@pytest.mark.usefixtures("order")
async def test_order_blocks_its_orderer_without_a_time_limit(office, clock):
    clock.advance_time(days=365)

    with expect_error("unsettled_orders"):
        await office.anna.delete("/me")


async def test_late_settlement_does_not_charge_a_deleted_participant(office, order, clock):
    clock.advance_time(days=31)
    await office.ben.delete("/me")

    await office.settle_order(office.anna, order)

    assert await office.get_balances(office.anna) == {office.cara.id: 500}


async def test_late_settlement_does_not_reimburse_a_deleted_payer(office, order, clock):
    await office.anna.post(f"/orders/{order['id']}/handover", {"recipientId": office.ben.id, "alreadyPaid": True})
    await office.ben.post(f"/orders/{order['id']}/handover/accept")
    clock.advance_time(days=31)
    await office.anna.delete("/me")

    await office.settle_order(office.ben, order)

    assert await office.get_balances(office.ben) == {office.cara.id: 500}


async def test_reopened_order_does_not_charge_a_deleted_former_member(office):
    order = await office.start_order(office.anna)
    await office.add_item(office.ben, order, 800)
    await office.add_item(office.cara, order, 500)
    await office.set_status(office.anna, order, "locked")
    await leave_group(office, office.ben)
    await office.anna.put(f"/orders/{order['id']}/status", {"status": "collecting", "deadline": order["deadline"]})
    await office.ben.delete("/me")

    await office.set_status(office.anna, order, "locked", "delivered")
    await office.settle_order(office.anna, order)

    assert await office.get_balances(office.anna) == {office.cara.id: 500}
