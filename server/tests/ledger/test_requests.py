import asyncio

import pytest

from tests.support.api_client import expect_error
from tests.support.money import create_debt, list_notified_amounts, list_open_requests, report_payment, request_payment

pytestmark = pytest.mark.usefixtures("debt_order")


async def test_request_and_notification_have_the_net_debt(office, services):
    await create_debt(office, office.anna, office.ben, 400)

    await request_payment(office, office.anna, office.ben)

    assert await list_open_requests(office, office.ben) == [("requested", 600)]
    assert await list_notified_amounts(services, "payment_requested") == [(office.ben.id, 600)]


async def test_concurrent_requests_create_one_request(office):
    await asyncio.gather(*(request_payment(office, office.anna, office.ben) for _ in range(2)))

    assert await list_open_requests(office, office.ben) == [("requested", 1000)]


async def test_creditor_requests_from_all_debtors_at_once(office):
    await create_debt(office, office.cara, office.anna, 500)
    body = {"debtorIds": [office.anna.id, office.ben.id, office.cara.id]}

    requests = await office.anna.post(f"{office.path}/payment-requests", body)

    amounts = {request["debtorId"]: request["amountCents"] for request in requests}
    assert amounts == {office.ben.id: 1000, office.cara.id: 500}


async def test_request_without_a_debt_is_refused(office):
    with expect_error("no_debt"):
        await request_payment(office, office.ben, office.anna)


async def test_requested_amount_follows_the_debt(office):
    await request_payment(office, office.anna, office.ben)

    await create_debt(office, office.ben, office.anna, 250)

    assert await list_open_requests(office, office.ben) == [("requested", 1250)]


@pytest.mark.parametrize("reverse_debt_cents", [1000, 1200])
async def test_request_closes_when_no_debt_is_left(office, reverse_debt_cents):
    await request_payment(office, office.anna, office.ben)

    await create_debt(office, office.anna, office.ben, reverse_debt_cents)

    assert await list_open_requests(office, office.ben) == []


async def test_new_request_keeps_a_reported_payment(office):
    await report_payment(office, office.ben, office.anna, 400)

    await request_payment(office, office.anna, office.ben)

    assert await list_open_requests(office, office.anna) == [("marked_paid", 400)]


async def test_request_is_hidden_from_other_members(office):
    await request_payment(office, office.anna, office.ben)

    assert await list_open_requests(office, office.cara) == []


async def test_request_advances_the_ledger_revision(office):
    previous_revision = (await office.get_today())["ledgerRevision"]

    await request_payment(office, office.anna, office.ben)

    assert (await office.get_today())["ledgerRevision"] > previous_revision
