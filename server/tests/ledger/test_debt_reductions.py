from uuid import uuid4

import pytest

from tests.support.api_client import expect_error
from tests.support.money import list_entries, list_open_requests, report_payment, request_payment, set_request_status

ENTRY_KINDS = {"cash-payments": "payment", "write-offs": "write_off"}

pytestmark = [pytest.mark.usefixtures("debt_order"), pytest.mark.parametrize("resource", ENTRY_KINDS)]


def build_body(debtor, amount_cents):
    return {"clientId": str(uuid4()), "debtorId": debtor.id, "amountCents": amount_cents}


async def test_creditor_reduces_a_debt_without_a_confirmation(office, resource):
    await office.anna.post(f"{office.path}/{resource}", build_body(office.ben, 400))

    assert await list_entries(office, office.ben) == [("share", -1000), (ENTRY_KINDS[resource], 400)]


async def test_amount_above_the_debt_is_refused(office, resource):
    with expect_error("amount_exceeds_debt"):
        await office.anna.post(f"{office.path}/{resource}", build_body(office.ben, 1001))


async def test_debtor_cannot_reduce_the_debt(office, resource):
    with expect_error("amount_exceeds_debt"):
        await office.ben.post(f"{office.path}/{resource}", build_body(office.ben, 1000))


async def test_repeated_request_writes_one_entry(office, resource):
    body = build_body(office.ben, 1000)

    for _ in range(2):
        await office.anna.post(f"{office.path}/{resource}", body)

    assert await office.get_balances(office.anna) == {}


async def test_open_request_is_closed(office, resource):
    await request_payment(office, office.anna, office.ben)

    await office.anna.post(f"{office.path}/{resource}", build_body(office.ben, 400))

    assert await list_open_requests(office, office.ben) == []


async def test_reported_payment_does_not_count_as_well(office, resource):
    payment = await report_payment(office, office.ben, office.anna, 1000)
    await office.anna.post(f"{office.path}/{resource}", build_body(office.ben, 1000))

    with expect_error("payment_changed"):
        await set_request_status(office.anna, payment, "confirmed")
