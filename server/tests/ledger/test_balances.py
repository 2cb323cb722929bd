from itertools import cycle, islice
from uuid import UUID

from noonish.groups.access import GroupContext, lock_group
from noonish.ledger.entries import append_entries, build_entry
from noonish.ledger.models import EntryKind
from noonish.limits import PAGE_SIZE
from noonish.orders.models import OrderStatus
from noonish.orders.service import create_order
from tests.support.api_client import expect_error
from tests.support.database import record_statements
from tests.support.money import add_correction, create_debt, list_entries


async def test_debts_in_both_directions_are_netted(office):
    await create_debt(office, office.anna, office.ben, 1000)
    await create_debt(office, office.ben, office.anna, 400)

    assert await office.get_balances(office.anna) == {office.ben.id: -600}
    assert await office.get_balances(office.ben) == {office.anna.id: 600}


async def test_debts_are_not_netted_through_a_third_member(office):
    await create_debt(office, office.anna, office.ben, 500)
    await create_debt(office, office.ben, office.cara, 500)

    assert await office.get_balances(office.ben) == {office.anna.id: 500, office.cara.id: -500}


async def test_balances_are_per_group(office):
    await create_debt(office, office.ben, office.anna, 800)
    other_group = await office.ben.post("/groups", {"name": "Flat", "timezone": "Europe/Berlin"})

    assert (await office.ben.get(f"/groups/{other_group['id']}/balances"))["balances"] == []


async def test_non_member_cannot_read_balances(office, sign_in):
    with expect_error("not_found"):
        await office.get_balances(await sign_in("dan@other.example"))


async def test_entries_can_be_limited_to_one_counterpart(office):
    await office.create_settled_order(office.anna, {office.ben: 800, office.cara: 500})
    await create_debt(office, office.anna, office.ben, 300)

    assert await list_entries(office, office.anna, counterpartId=office.ben.id) == [("share", 800), ("share", -300)]


async def test_entries_between_other_members_are_hidden_from_an_admin(office):
    await create_debt(office, office.ben, office.cara, 800)

    assert await list_entries(office, office.anna, counterpartId=office.ben.id) == []


async def test_pages_hold_each_entry_once_newest_first(office):
    order = await create_debt(office, office.ben, office.anna, 800)
    amounts = [(-1) ** number * number for number in range(1, PAGE_SIZE + 3)]
    for amount_cents in amounts:
        await add_correction(office.anna, order, office.ben, amount_cents)

    first_page = await office.anna.get(f"{office.path}/ledger-entries")
    last_page = await office.anna.get(f"{office.path}/ledger-entries", params={"cursor": first_page["nextCursor"]})

    assert [entry["amountCents"] for entry in first_page["entries"] + last_page["entries"]] == [*amounts[::-1], 800]
    assert last_page["nextCursor"] is None


async def count_ledger_statements(office):
    with record_statements() as statements:
        for resource in ("balances", "ledger-entries", "monthly-spending"):
            await office.anna.get(f"{office.path}/{resource}")
    return len(statements)


async def insert_settled_orders(office, services, debtors):
    """Insert one order of anna's per debtor in one transaction. Through the API, each takes seven requests."""
    orderer_id, restaurant_id = UUID(office.anna.id), UUID(office.restaurant["id"])
    async with services.database.session_factory.begin() as session:
        context = GroupContext(session, await lock_group(session, office.group["id"]), services.clock(), None)
        entries = []
        for debtor in debtors:
            order = await create_order(
                context, restaurant_id=restaurant_id, orderer_id=orderer_id, deadline=context.now
            )
            order.status = OrderStatus.SETTLED
            entries.append(build_entry(EntryKind.SHARE, UUID(debtor.id), orderer_id, 800, order.id))
        await append_entries(context, entries)


async def test_statement_count_does_not_grow_with_members_and_orders(office, sign_in, services):
    await create_debt(office, office.ben, office.anna, 800)
    expected_count = await count_ledger_statements(office)

    members = [await office.add_member(await sign_in(f"member{index}@acme.example")) for index in range(37)]
    await insert_settled_orders(office, services, islice(cycle(members), 249))

    assert await count_ledger_statements(office) == expected_count
