import asyncio

import pytest

from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids
from tests.support.members import (
    enable_discovery,
    get_member_values,
    get_own_statuses,
    leave_group,
    request_to_join,
    update_member,
)


@pytest.fixture
async def pending_member(office, sign_in):
    await enable_discovery(office)
    nora = await sign_in("nora@acme.example")
    await request_to_join(office, nora)
    return nora


@pytest.fixture
async def second_admin(office):
    await update_member(office, office.ben, role="admin")
    return office.ben


async def test_pending_member_is_counted_apart_from_the_members(office, pending_member):
    today = await office.get_today()

    assert (len(today["members"]), today["pendingMemberCount"]) == (3, 1)
    assert await get_own_statuses(pending_member) == ["pending"]


async def test_repeated_request_notifies_each_admin_once(office, second_admin, pending_member, services):
    await request_to_join(office, pending_member)

    assert await get_notified_user_ids(services, "join_requested") == sorted([office.anna.id, second_admin.id])


async def test_admin_sees_the_address_of_pending_members_only(office, pending_member):
    emails = await get_member_values(office, "email")

    assert emails == {"anna": None, "ben": None, "cara": None, "nora": pending_member.email}


@pytest.mark.usefixtures("pending_member")
async def test_member_does_not_see_pending_members(office):
    assert list(await get_member_values(office, "status", viewer=office.ben)) == ["anna", "ben", "cara"]


async def test_approval_opens_today(office, pending_member):
    await update_member(office, pending_member, status="active")

    today = await pending_member.get(f"{office.path}/today")
    assert (len(today["members"]), today["pendingMemberCount"]) == (4, 0)


async def test_declined_user_sees_the_decision_and_not_the_group(office, pending_member):
    await update_member(office, pending_member, status="declined")

    assert await get_own_statuses(pending_member) == ["declined"]
    with expect_error("not_found"):
        await pending_member.get(f"{office.path}/today")


@pytest.mark.parametrize(("status", "event"), [("active", "join_approved"), ("declined", "join_declined")])
async def test_decision_notifies_the_pending_member(office, pending_member, services, status, event):
    await update_member(office, pending_member, status=status)

    assert await get_notified_user_ids(services, event) == [pending_member.id]


async def test_declined_request_can_be_dismissed(office, pending_member):
    await update_member(office, pending_member, status="declined")

    await leave_group(office, pending_member)

    assert await get_own_statuses(pending_member) == []


async def test_declined_user_can_request_again(office, pending_member):
    await update_member(office, pending_member, status="declined")

    assert (await request_to_join(office, pending_member))["status"] == "pending"


async def test_withdrawn_request_cannot_be_approved(office, pending_member):
    await leave_group(office, pending_member)

    with expect_error("not_found"):
        await update_member(office, pending_member, status="active")
    assert await get_own_statuses(pending_member) == []


async def test_pending_member_cannot_be_promoted(office, pending_member):
    with expect_error("member_inactive"):
        await update_member(office, pending_member, role="admin")


async def test_invite_link_admits_a_pending_member(office, pending_member):
    await office.add_member(pending_member)

    assert await get_own_statuses(pending_member) == ["active"]


async def test_request_stays_open_after_discovery_is_disabled(office, pending_member):
    await office.anna.patch(office.path, {"domainDiscovery": False})
    assert await get_own_statuses(pending_member) == ["pending"]

    await update_member(office, pending_member, status="active")
    assert await get_own_statuses(pending_member) == ["active"]


async def test_withdrawn_request_cannot_be_repeated_after_discovery_is_disabled(office, pending_member):
    await office.anna.patch(office.path, {"domainDiscovery": False})
    await leave_group(office, pending_member)

    with expect_error("not_found"):
        await request_to_join(office, pending_member)


async def test_concurrent_approvals_both_succeed_and_notify_once(office, second_admin, pending_member, services):
    await asyncio.gather(
        update_member(office, pending_member, status="active"),
        update_member(office, pending_member, second_admin, status="active"),
    )

    assert await get_notified_user_ids(services, "join_approved") == [pending_member.id]


async def test_of_concurrent_opposite_decisions_one_is_refused(office, second_admin, pending_member):
    approval_error, decline_error = await asyncio.gather(
        update_member(office, pending_member, status="active"),
        update_member(office, pending_member, second_admin, status="declined"),
        return_exceptions=True,
    )

    assert [error.code for error in (approval_error, decline_error) if error] == ["join_request_resolved"]
    assert await get_own_statuses(pending_member) == ["declined" if approval_error else "active"]


async def test_approval_into_a_full_group_is_refused(office, pending_member, monkeypatch):
    monkeypatch.setattr("noonish.members.joining.MAX_MEMBERS", 3)

    with expect_error("limit_exceeded"):
        await update_member(office, pending_member, status="active")


async def test_request_is_declined_when_the_last_member_leaves(office, pending_member):
    for member in (office.cara, office.ben, office.anna):
        await leave_group(office, member)

    assert await get_own_statuses(pending_member) == ["declined"]
