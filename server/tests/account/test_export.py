import json
from base64 import b64decode

import pytest

from tests.account.user_data import IBAN, NAME, PROFILE, list_user_columns
from tests.support.api_client import expect_error
from tests.support.database import record_statements
from tests.support.members import leave_group

UNEXPORTED_COLUMNS = {
    # A code belongs to an address, not to an account, and expires after 10 minutes.
    "verification_codes.email",
    # Another member's notification about an action that the export already contains.
    "notifications.actor_id",
}


@pytest.fixture
async def export(office, user_data):
    return await office.ben.get("/me/export")


async def test_export_reads_every_user_column(office):
    with record_statements() as statements:
        await office.ben.get("/me/export")

    sql = " ".join(statements)
    assert {str(column) for column in list_user_columns() if str(column) not in sql} == UNEXPORTED_COLUMNS


async def test_profile_holds_the_address_and_payment_details(office, export):
    assert export["profile"].items() >= (PROFILE | {"email": office.ben.email}).items()


async def test_order_items_are_the_users_own(export):
    assert [(item["note"], item["unitPriceCents"]) for item in export["orderItems"]] == [(f"For {NAME}", 1000)]


async def test_ledger_amounts_are_signed_from_the_users_side(export):
    entries = [(entry["kind"], entry["counterpartName"], entry["amountCents"]) for entry in export["ledgerEntries"]]

    assert entries == [
        ("share", "anna", 900),
        ("correction", "anna", -50),
        ("share", "anna", -1000),
        ("payment", "anna", 150),
    ]


async def test_other_records_are_the_users_own(export):
    expected_counts = {
        "memberships": 1,
        "blocked-members": 1,
        "sessions": 1,
        "push-devices": 1,
        "votes": 1,
        "volunteering": 1,
        "day-opt-outs": 1,
        "order-opt-outs": 1,
        "messages": 1,
        "item-changes": 2,
        "orders-as-orderer": 1,
        "balances": 1,
        "payment-requests": 1,
        "ratings": 1,
        "reports-sent": 1,
        "reports-received": 3,
    }

    assert {name: len(export["otherRecords"][name]) for name in expected_counts} == expected_counts


async def test_receipt_photo_is_exported_as_jpeg(office, export):
    [receipt] = export["receipts"]

    photo = await office.ben.get(f"/me/export/receipts/{receipt['id']}")

    assert b64decode(photo["jpegBase64"]).startswith(b"\xff\xd8")


async def test_another_users_receipt_photo_is_not_found(office, export):
    with expect_error("not_found"):
        await office.anna.get(f"/me/export/receipts/{export['receipts'][0]['id']}")


@pytest.mark.usefixtures("user_data")
async def test_export_of_a_debtor_and_admin_holds_no_other_address_or_bank_details(office):
    await office.create_settled_order(office.ben, {office.anna: 800})

    text = json.dumps(await office.anna.get("/me/export"))

    private_values = [office.ben.email, office.cara.email, IBAN, "Kowalski", "lkowalski", PROFILE["walletAlias"]]
    assert [value for value in private_values if value in text] == []


async def test_export_includes_a_group_that_the_user_left(office):
    await office.create_settled_order(office.anna, {office.ben: 800})
    await leave_group(office, office.ben)

    export = await office.ben.get("/me/export")

    assert [entry["amountCents"] for entry in export["ledgerEntries"]] == [-800]
