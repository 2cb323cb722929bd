import asyncio

import pytest

from tests.support.api_client import ProblemError, expect_error
from tests.support.members import leave_group
from tests.support.money import add_correction, create_debt, report_payment


async def list_open_amounts(user):
    blockers = await user.get("/me/deletion-blockers")
    return [(balance["displayName"], balance["amountCents"]) for balance in blockers["balances"]]


@pytest.mark.parametrize("name", ["anna", "ben"])
async def test_open_balance_blocks_creditor_and_debtor(office, name):
    await create_debt(office, office.ben, office.anna, 800)

    with expect_error("open_balances"):
        await getattr(office, name).delete("/me")


async def test_balances_that_sum_to_zero_are_each_listed(office):
    await create_debt(office, office.ben, office.anna, 800)
    await create_debt(office, office.cara, office.ben, 800)

    assert await list_open_amounts(office.ben) == [("anna", -800), ("cara", 800)]


async def test_balance_in_a_former_group_blocks(office):
    await create_debt(office, office.ben, office.anna, 800)
    await leave_group(office, office.ben)

    with expect_error("open_balances"):
        await office.ben.delete("/me")


async def test_unconfirmed_payment_blocks_at_a_balance_of_zero(office):
    await create_debt(office, office.ben, office.anna, 800)
    await report_payment(office, office.ben, office.anna, 800)
    await create_debt(office, office.anna, office.ben, 800)

    assert await list_open_amounts(office.anna) == [("ben", 0)]
    with expect_error("open_balances"):
        await office.ben.delete("/me")


@pytest.mark.parametrize("statuses", [["locked"], ["locked", "ordered"], ["locked", "delivered"]])
@pytest.mark.parametrize("name", ["anna", "ben"])
async def test_closed_unsettled_order_blocks_orderer_and_participant(office, statuses, name):
    order = await office.start_order(office.anna)
    await office.add_item(office.ben, order)
    await office.set_status(office.anna, order, *statuses)

    with expect_error("unsettled_orders"):
        await getattr(office, name).delete("/me")


async def test_order_past_its_deadline_blocks_before_the_job_locks_it(office, clock):
    order = await office.start_order(office.anna)
    await office.add_item(office.ben, order)

    clock.advance_time(minutes=30)

    blockers = await office.ben.get("/me/deletion-blockers")
    assert [blocker["orderId"] for blocker in blockers["orders"]] == [order["id"]]


async def test_other_members_debts_and_orders_do_not_block(office):
    await create_debt(office, office.cara, office.anna, 800)
    await office.create_delivered_order(office.anna, {office.cara: 800})

    assert await office.ben.get("/me/deletion-blockers") == {"balances": [], "orders": []}


async def test_one_of_a_concurrent_deletion_and_correction_is_refused(office):
    order = await create_debt(office, office.ben, office.anna, 800)
    await create_debt(office, office.anna, office.ben, 800)

    results = await asyncio.gather(
        office.ben.delete("/me"), add_correction(office.anna, order, office.ben, 100), return_exceptions=True
    )

    error_codes = [result.code if isinstance(result, ProblemError) else result for result in results]
    assert error_codes in (["open_balances", None], [None, "account_deleted"])
