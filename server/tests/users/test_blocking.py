from tests.support.api_client import expect_error
from tests.support.members import leave_group


async def block_user(user, blocked_user):
    await user.put(f"/me/blocked-users/{blocked_user.id}")


async def test_user_blocked_twice_is_listed_once(office):
    for _ in range(2):
        await block_user(office.cara, office.ben)

    assert await office.cara.get("/me/blocked-users") == [{"id": office.ben.id, "displayName": "ben"}]
    assert (await office.cara.get("/me"))["blockedUserIds"] == [office.ben.id]


async def test_unblocking_keeps_the_other_blocked_users(office):
    await block_user(office.cara, office.anna)
    await block_user(office.cara, office.ben)

    await office.cara.delete(f"/me/blocked-users/{office.anna.id}")

    assert (await office.cara.get("/me"))["blockedUserIds"] == [office.ben.id]


async def test_blocking_keeps_the_debt(office):
    await office.create_settled_order(office.ben, {office.cara: 800})

    await block_user(office.cara, office.ben)

    assert await office.get_balances(office.cara) == {office.ben.id: -800}


async def test_former_member_can_block(office):
    await leave_group(office, office.cara)

    await block_user(office.cara, office.ben)

    assert (await office.cara.get("/me"))["blockedUserIds"] == [office.ben.id]


async def test_user_without_a_common_group_is_not_found(office, sign_in):
    with expect_error("not_found"):
        await block_user(await sign_in("dave@other.example"), office.ben)


async def test_user_cannot_block_themselves(office):
    with expect_error("invalid_request"):
        await block_user(office.ben, office.ben)


async def test_deleted_account_is_not_listed(office):
    await block_user(office.cara, office.ben)

    await office.ben.delete("/me")

    assert await office.cara.get("/me/blocked-users") == []
