"""Deleting an account that is part of an unsettled order."""

from tests.support.api_client import expect_error
from tests.support.members import leave_group


async def test_delivered_order_blocks_a_participant_without_a_time_limit(office, clock):
    await office.create_delivered_order(office.ben, {office.cara: 500})
    clock.advance_time(days=365)

    with expect_error("unsettled_orders"):
        await office.cara.delete("/me")


async def test_admin_can_take_over_and_cancel_an_absent_orderers_order(office, clock):
    order = await office.create_delivered_order(office.ben, {office.cara: 500})
    clock.advance_time(days=365)

    await office.anna.post(f"/orders/{order['id']}/handover", {"recipientId": office.anna.id})
    await office.anna.post(f"/orders/{order['id']}/handover/accept")
    await office.set_status(office.anna, order, "cancelled")

    assert (await office.cara.get("/me/deletion-blockers"))["orders"] == []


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
