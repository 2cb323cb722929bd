"""The number of SQL statements of a request does not grow with members, items or history."""

import pytest

from tests.support.database import record_statements
from tests.support.money import prepare_settlement


@pytest.fixture
async def new_members(office, sign_in):
    return [await office.add_member(await sign_in(f"member{index}@acme.example")) for index in range(6)]


async def count_statements(request):
    with record_statements() as statements:
        await request
    return len(statements)


async def create_lunches(office, members):
    """Create one settled order for each of members, and one delivered order. Return a settled order."""
    prices_by_member = dict.fromkeys(members, 800)
    await office.create_delivered_order(office.anna, prices_by_member)
    orders = [await office.create_settled_order(office.anna, prices_by_member) for _ in members]
    return orders[0]


@pytest.mark.parametrize(
    "path",
    [
        "/groups/{groupId}/orders",
        "/groups/{groupId}/monthly-spending",
        "/orders/{id}",
        "/me/notifications",
    ],
)
async def test_statement_count_of_a_read_is_constant(office, new_members, path):
    small_order = await create_lunches(office, [office.ben])
    expected_count = await count_statements(office.anna.get(path.format(**small_order)))

    large_order = await create_lunches(office, new_members)

    assert await count_statements(office.anna.get(path.format(**large_order))) == expected_count


async def test_statement_count_of_settling_is_constant(office, new_members):
    async def count_settlement_statements(members):
        order = await office.create_delivered_order(office.anna, dict.fromkeys(members, 800))
        body = await prepare_settlement(office.anna, order)
        return await count_statements(office.anna.post(f"/orders/{order['id']}/settlement", body))

    assert await count_settlement_statements([office.ben]) == await count_settlement_statements(new_members)


async def test_statement_count_of_a_vote_is_constant(office, new_members, clock):
    await office.add_restaurant("Green Bowl", favourite=True)
    poll = await office.anna.post(f"{office.path}/polls", {"deadline": clock.format_instant_after(minutes=30)})

    statement_counts = {
        await count_statements(office.submit_operation(member, "add_vote", optionId=poll["options"][0]["id"]))
        for member in new_members
    }

    assert len(statement_counts) == 1
