import asyncio

import pytest

from tests.support.api_client import expect_error
from tests.support.database import record_statements
from tests.support.members import get_member_values, get_own_statuses, leave_group, update_member


async def get_admin_names(office):
    roles = await get_member_values(office, "role", viewer=office.cara)
    return [name for name, role in roles.items() if role == "admin"]


async def test_promoted_member_can_demote_the_creator(office):
    await update_member(office, office.ben, role="admin")

    await update_member(office, office.anna, office.ben, role="member")

    assert await get_admin_names(office) == ["ben"]


@pytest.mark.parametrize("changes", [{"role": "member"}, {"status": "removed"}])
async def test_last_admin_cannot_be_demoted_or_removed(office, changes):
    with expect_error("last_admin"):
        await update_member(office, office.anna, **changes)

    assert await get_admin_names(office) == ["anna"]


async def test_refused_leave_of_the_last_admin_keeps_their_items(office):
    order = await office.start_order(office.ben)
    await office.add_item(office.anna, order)

    with expect_error("last_admin"):
        await leave_group(office, office.anna)

    assert len((await office.anna.get(f"/orders/{order['id']}"))["items"]) == 1


async def test_last_admin_can_leave_as_the_last_member(office):
    for member in (office.cara, office.ben, office.anna):
        await leave_group(office, member)

    assert await get_own_statuses(office.anna) == []


async def test_admins_who_demote_each_other_concurrently_leave_one_admin(office):
    await update_member(office, office.ben, role="admin")

    await asyncio.gather(
        update_member(office, office.ben, office.anna, role="member"),
        update_member(office, office.anna, office.ben, role="member"),
        return_exceptions=True,
    )

    assert len(await get_admin_names(office)) == 1


async def test_of_two_admins_who_leave_concurrently_one_is_refused(office):
    await update_member(office, office.ben, role="admin")

    errors = await asyncio.gather(
        leave_group(office, office.anna), leave_group(office, office.ben), return_exceptions=True
    )

    assert [error.code for error in errors if error] == ["last_admin"]


async def test_former_admin_returns_as_a_member(office):
    await update_member(office, office.ben, role="admin")
    await leave_group(office, office.ben)

    await office.add_member(office.ben)

    assert await get_admin_names(office) == ["anna"]


async def test_statement_count_of_the_member_list_does_not_grow_with_the_group(office, sign_in):
    with record_statements() as small_group_statements:
        await get_member_values(office, "role")
    for index in range(10):
        await office.add_member(await sign_in(f"member{index}@acme.example"))

    with record_statements() as large_group_statements:
        await get_member_values(office, "role")

    assert len(large_group_statements) == len(small_group_statements)
