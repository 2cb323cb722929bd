import asyncio

import pytest

from tests.support.api_client import expect_error
from tests.support.members import get_member_values, get_own_statuses, leave_group, update_member


@pytest.fixture
async def non_member(sign_in):
    return await sign_in("nora@gmail.com")


async def test_link_opens_the_browser_version(office, http_client):
    response = await http_client.get(office.group["inviteUrl"])

    assert response.headers["location"] == f"/app/j/{office.group['inviteToken']}"


async def test_preview_names_the_group_without_joining(office, non_member):
    group = await non_member.post("/groups/invite-preview", {"inviteToken": office.group["inviteToken"]})

    assert (group["name"], group["memberCount"]) == ("Acme", 3)
    assert await get_own_statuses(non_member) == []


async def test_link_joins_at_once_from_any_domain(office, non_member):
    group = await non_member.post("/groups/join", {"inviteToken": office.group["inviteToken"]})

    assert (group["status"], group["role"], group["memberCount"]) == ("active", "member", 4)


async def test_letter_case_and_spaces_of_the_token_are_ignored(office, non_member):
    await non_member.post("/groups/join", {"inviteToken": f" {office.group['inviteToken'].upper()} "})

    assert await get_own_statuses(non_member) == ["active"]


async def test_concurrent_joins_create_one_membership(office, non_member):
    await asyncio.gather(office.add_member(non_member), office.add_member(non_member))

    assert await get_own_statuses(non_member) == ["active"]


async def test_admin_who_uses_the_link_stays_admin(office):
    await office.add_member(office.anna)

    assert (await get_member_values(office, "role"))["anna"] == "admin"


@pytest.mark.parametrize("path", ["/groups/invite-preview", "/groups/join"])
async def test_regenerating_replaces_the_token(office, non_member, path):
    group = await office.anna.post(f"{office.path}/invite-token")

    with expect_error("invite_invalid"):
        await non_member.post(path, {"inviteToken": office.group["inviteToken"]})
    assert (await non_member.post(path, {"inviteToken": group["inviteToken"]}))["name"] == "Acme"


async def test_member_who_left_rejoins_at_once(office):
    await leave_group(office, office.ben)

    await office.add_member(office.ben)

    assert await get_own_statuses(office.ben) == ["active"]


async def test_removed_member_becomes_pending(office):
    await update_member(office, office.ben, status="removed")

    await office.add_member(office.ben)

    assert await get_own_statuses(office.ben) == ["pending"]


async def test_removed_member_stays_subject_to_approval_after_withdrawing(office):
    await update_member(office, office.ben, status="removed")
    await office.add_member(office.ben)
    await leave_group(office, office.ben)

    await office.add_member(office.ben)

    assert await get_own_statuses(office.ben) == ["pending"]


async def test_leaving_just_before_a_removal_does_not_avoid_approval(office):
    await leave_group(office, office.ben)
    await update_member(office, office.ben, status="removed")

    await office.add_member(office.ben)

    assert await get_own_statuses(office.ben) == ["pending"]


async def test_approval_ends_the_effect_of_a_removal(office):
    await update_member(office, office.ben, status="removed")
    await office.add_member(office.ben)
    await update_member(office, office.ben, status="active")
    await leave_group(office, office.ben)

    await office.add_member(office.ben)

    assert await get_own_statuses(office.ben) == ["active"]


async def test_joining_a_full_group_is_refused(office, non_member, monkeypatch):
    monkeypatch.setattr("noonish.members.joining.MAX_MEMBERS", 3)

    with expect_error("limit_exceeded"):
        await office.add_member(non_member)


async def test_link_of_an_empty_group_is_invalid(office, non_member):
    for member in (office.cara, office.ben, office.anna):
        await leave_group(office, member)

    with expect_error("invite_invalid"):
        await office.add_member(non_member)
