import asyncio
from uuid import uuid4

import pytest

from tests.support.api_client import ProblemError, expect_error
from tests.support.money import (
    create_debt,
    list_entries,
    list_notified_amounts,
    list_open_requests,
    report_payment,
    request_payment,
    set_request_status,
)

pytestmark = pytest.mark.usefixtures("debt_order")


@pytest.fixture
async def payment(office, debt_order):
    """ben has reported a payment of 400 of the 1000 cents, without a request."""
    return await report_payment(office, office.ben, office.anna, 400)


async def test_balance_changes_only_with_the_confirmation(office):
    request = await request_payment(office, office.anna, office.ben)

    await report_payment(office, office.ben, office.anna, 1000)
    assert await office.get_balances(office.ben) == {office.anna.id: -1000}

    await set_request_status(office.anna, request, "confirmed")
    assert await office.get_balances(office.ben) == {}


async def test_reported_payment_uses_the_open_request(office):
    request = await request_payment(office, office.anna, office.ben)

    assert (await report_payment(office, office.ben, office.anna, 1000))["id"] == request["id"]


async def test_part_payment_leaves_the_remainder(office, payment):
    await set_request_status(office.anna, payment, "confirmed")

    assert await office.get_balances(office.ben) == {office.anna.id: -600}


async def test_confirmation_writes_the_paid_amount_after_the_debt_changed(office, payment):
    await create_debt(office, office.anna, office.ben, 900)

    await set_request_status(office.anna, payment, "confirmed")

    assert await office.get_balances(office.ben) == {office.anna.id: 300}


@pytest.mark.usefixtures("payment")
async def test_zero_balance_is_listed_while_its_payment_is_unconfirmed(office):
    await create_debt(office, office.anna, office.ben, 1000)

    assert await office.get_balances(office.anna) == {office.ben.id: 0}


@pytest.mark.usefixtures("payment")
async def test_repeated_report_notifies_the_creditor_once(office, services):
    await report_payment(office, office.ben, office.anna, 400)

    assert await list_notified_amounts(services, "payment_marked_paid") == [(office.anna.id, 400)]


@pytest.mark.parametrize(("amount_cents", "expected_requests"), [(400, []), (600, [("marked_paid", 600)])])
async def test_report_repeated_after_its_confirmation_is_a_new_payment_only_with_another_amount(
    office, amount_cents, expected_requests
):
    client_id = str(uuid4())
    payment = await report_payment(office, office.ben, office.anna, 400, clientId=client_id)
    await set_request_status(office.anna, payment, "confirmed")

    await report_payment(office, office.ben, office.anna, amount_cents, clientId=client_id)

    assert await list_open_requests(office, office.anna) == expected_requests


async def test_second_payment_can_have_the_amount_of_the_first(office, payment):
    await set_request_status(office.anna, payment, "confirmed")

    await report_payment(office, office.ben, office.anna, 400)

    assert await list_open_requests(office, office.anna) == [("marked_paid", 400)]


@pytest.mark.usefixtures("payment")
async def test_second_payment_is_refused_until_the_first_is_answered(office):
    with expect_error("payment_already_marked"):
        await report_payment(office, office.ben, office.anna, 600)


async def test_payment_to_a_member_without_common_entries_is_refused(office):
    with expect_error("no_debt"):
        await report_payment(office, office.ben, office.cara, 400)


@pytest.mark.parametrize("amount_cents", [0, -100, 1_000_001])
async def test_invalid_payment_amount_is_refused(office, amount_cents):
    with expect_error("invalid_request"):
        await report_payment(office, office.ben, office.anna, amount_cents)


async def test_rejection_returns_the_request_to_the_net_debt(office, payment):
    request = await set_request_status(office.anna, payment, "rejected")

    assert (request["status"], request["amountCents"], request["wasRejected"]) == ("requested", 1000, True)


async def test_rejection_notifies_the_debtor(office, payment, services):
    await set_request_status(office.anna, payment, "rejected")

    assert await list_notified_amounts(services, "payment_rejected") == [(office.ben.id, 1000)]


async def test_rejection_closes_the_request_if_no_debt_is_left(office, payment):
    await create_debt(office, office.anna, office.ben, 1000)

    await set_request_status(office.anna, payment, "rejected")

    assert await list_open_requests(office, office.ben) == []


async def test_withdrawal_of_an_unrequested_payment_leaves_no_request(office, payment):
    await set_request_status(office.ben, payment, "withdrawn")

    assert await list_open_requests(office, office.anna) == []


async def test_withdrawal_returns_the_creditors_request_to_the_net_debt(office):
    await request_payment(office, office.anna, office.ben)
    payment = await report_payment(office, office.ben, office.anna, 400)

    await set_request_status(office.ben, payment, "withdrawn")

    assert await list_open_requests(office, office.anna) == [("requested", 1000)]


async def test_debtor_cannot_withdraw_the_creditors_request(office):
    request = await request_payment(office, office.anna, office.ben)

    with expect_error("payment_changed"):
        await set_request_status(office.ben, request, "withdrawn")


async def test_confirmed_payment_cannot_be_withdrawn(office, payment):
    await set_request_status(office.anna, payment, "confirmed")

    with expect_error("payment_changed"):
        await set_request_status(office.ben, payment, "withdrawn")


async def test_confirmation_of_an_outdated_amount_is_refused(office, payment):
    await set_request_status(office.anna, payment, "rejected")
    await report_payment(office, office.ben, office.anna, 1000)

    with expect_error("payment_changed"):
        await set_request_status(office.anna, payment, "confirmed")


async def test_unpaid_request_cannot_be_confirmed(office):
    request = await request_payment(office, office.anna, office.ben)

    with expect_error("payment_changed"):
        await set_request_status(office.anna, request, "confirmed")


async def test_debtor_cannot_confirm(office, payment):
    with expect_error("forbidden"):
        await set_request_status(office.ben, payment, "confirmed")


async def test_other_member_cannot_confirm(office, payment):
    with expect_error("not_found"):
        await set_request_status(office.cara, payment, "confirmed")


async def test_concurrent_confirmations_write_one_entry(office, payment):
    await asyncio.gather(*(set_request_status(office.anna, payment, "confirmed") for _ in range(2)))

    assert await list_entries(office, office.ben) == [("share", -1000), ("payment", 400)]


async def test_concurrent_confirmation_and_rejection_have_one_outcome(office, payment):
    requests = [set_request_status(office.anna, payment, status) for status in ("confirmed", "rejected")]

    results = await asyncio.gather(*requests, return_exceptions=True)

    [status] = [result["status"] for result in results if not isinstance(result, ProblemError)]
    assert await office.get_balances(office.anna) == {office.ben.id: {"confirmed": 600, "requested": 1000}[status]}
