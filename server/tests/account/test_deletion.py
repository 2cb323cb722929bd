import asyncio

import pytest

from noonish.account.deletion import OWNER_COLUMNS
from tests.account.user_data import DEVICE_TOKEN, NEW_EMAIL, PROFILE, find_columns_containing, list_user_columns
from tests.support.api_client import expect_error
from tests.support.members import enable_discovery, get_member_values, leave_group, request_to_join, update_member
from tests.support.reports import list_reports

# These keep the id of the anonymized row, for the other members' orders, ledgers and settings.
RETAINED_COLUMNS = {
    "ledger_entries.creditor_id",
    "ledger_entries.debtor_id",
    "notifications.actor_id",
    "order_item_changes.actor_id",
    "order_items.user_id",
    "order_shares.user_id",
    "orders.orderer_id",
    "orders.paid_by_id",
    "pair_balances.counterpart_id",
    "pair_balances.user_id",
    "users.blocked_user_ids",
    "users.id",
}


@pytest.mark.usefixtures("user_data")
async def test_every_user_column_is_deleted_retained_or_filled_by_the_fixture(office, services):
    covered_columns = RETAINED_COLUMNS | {str(column.expression) for column in OWNER_COLUMNS}
    for value in (office.ben.id, office.ben.email):
        covered_columns |= await find_columns_containing(services, value)

    assert set(map(str, list_user_columns())) <= covered_columns


@pytest.mark.usefixtures("user_data")
async def test_user_id_stays_only_in_the_retained_columns(office, services):
    await office.ben.delete("/me")

    assert await find_columns_containing(services, office.ben.id) <= RETAINED_COLUMNS


@pytest.mark.usefixtures("user_data")
async def test_address_name_and_payment_details_are_in_no_table(office, services):
    values = [office.ben.email, NEW_EMAIL, DEVICE_TOKEN, *PROFILE.values()]
    assert all([await find_columns_containing(services, value) for value in values])

    await office.ben.delete("/me")

    assert [column for value in values for column in await find_columns_containing(services, value)] == []


@pytest.mark.usefixtures("user_data")
async def test_other_members_keep_their_balances_and_entries(office):
    await office.ben.delete("/me")

    entries = (await office.anna.get(f"{office.path}/ledger-entries"))["entries"]
    assert {(entry["counterpart"]["displayName"], entry["amountCents"]) for entry in entries} == {
        (None, -900),
        (None, 50),
        (None, 1000),
        (None, -150),
        ("cara", 500),
    }
    assert await office.get_balances(office.anna) == {office.cara.id: 500}
    assert await office.get_balances(office.cara) == {office.anna.id: -500}


@pytest.mark.usefixtures("user_data")
async def test_cached_today_keeps_only_the_other_members_text(office):
    await office.get_today()

    await office.ben.delete("/me")

    order = (await office.get_today())["orders"][1]
    assert [item["note"] for item in order["items"]] == [None, "Extra basil"]
    assert [message["text"] for message in order["messages"]] == ["Hurry up"]


@pytest.mark.usefixtures("user_data")
async def test_report_sent_by_the_user_stays_without_its_comment(office):
    await office.ben.delete("/me")

    [report] = await list_reports(office)

    assert (report["reportedText"], report["comment"]) == ("Hurry up", None)


async def test_tokens_stop_working_at_once(office, anonymous, mailer):
    email = office.ben.email
    await anonymous.post("/auth/code", {"email": email, "ageConfirmed": True})
    tokens = await anonymous.post("/auth/verify", {"email": email, "code": mailer.get_last_code(email)})
    await office.ben.get(f"{office.path}/today")

    await office.ben.delete("/me")

    with expect_error("unauthorized"):
        await anonymous.post("/auth/refresh", {"refreshToken": tokens["refreshToken"]})
    with expect_error("unauthorized"):
        await office.ben.get("/me")
    with expect_error("not_found"):
        await office.ben.get(f"{office.path}/today")


async def test_address_can_sign_up_again(office, sign_in):
    await office.ben.delete("/me")

    new_user = await sign_in(office.ben.email)

    assert new_user.id != office.ben.id
    assert await new_user.get("/groups") == []


async def test_collecting_order_loses_the_users_items_and_orderer_role(office):
    order = await office.start_order(office.ben)
    for member in (office.ben, office.cara):
        await office.add_item(member, order)

    await office.ben.delete("/me")

    [order] = (await office.get_today())["orders"]
    assert (order["ordererId"], [item["userId"] for item in order["items"]]) == (None, [office.cara.id])


async def test_earliest_member_replaces_the_last_admin(office, clock):
    await leave_group(office, office.ben)
    clock.advance_time(minutes=1)
    await office.add_member(office.ben)

    await office.anna.delete("/me")

    assert await get_member_values(office, "role", office.ben) == {"ben": "member", "cara": "admin"}


async def test_nobody_is_promoted_while_another_admin_remains(office, sign_in, clock):
    clock.advance_time(minutes=1)
    dave = await office.add_member(await sign_in("dave@acme.example"))
    await update_member(office, dave, role="admin")

    await office.anna.delete("/me")

    assert await get_member_values(office, "role", dave) == {"ben": "member", "cara": "member", "dave": "admin"}


async def test_concurrent_deletion_of_both_admins_leaves_an_admin(office):
    await update_member(office, office.ben, role="admin")

    await asyncio.gather(office.anna.delete("/me"), office.ben.delete("/me"))

    assert await get_member_values(office, "role", office.cara) == {"cara": "admin"}


async def test_invite_of_a_group_without_members_is_invalid(office, sign_in):
    for member in (office.anna, office.ben, office.cara):
        await member.delete("/me")

    with expect_error("invite_invalid"):
        await office.add_member(await sign_in("dave@acme.example"))


async def test_join_request_is_withdrawn(office, sign_in):
    dave = await sign_in("dave@acme.example")
    await enable_discovery(office)
    await request_to_join(office, dave)

    await dave.delete("/me")

    assert (await office.get_today())["pendingMemberCount"] == 0
