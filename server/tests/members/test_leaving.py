import pytest

from tests.support.api_client import expect_error
from tests.support.members import get_member_values, leave_group, update_member
from tests.support.polls import add_volunteer, add_vote, get_poll, start_poll


@pytest.fixture(params=["leave", "removal"])
def end_membership(request, office):
    async def end_membership_of(member):
        if request.param == "leave":
            await leave_group(office, member)
        else:
            await update_member(office, member, status="removed")

    return end_membership_of


async def test_member_and_group_leave_each_others_lists(office, end_membership):
    await end_membership(office.ben)

    assert list(await get_member_values(office, "status")) == ["anna", "cara"]
    assert await office.ben.get("/groups") == []


async def test_open_votes_and_volunteering_are_deleted(office, end_membership):
    [option] = (await start_poll(office, "Green Bowl"))["options"]
    await add_vote(office, office.ben, option)
    await add_vote(office, office.cara, option)
    await add_volunteer(office.ben, option)

    await end_membership(office.ben)

    [option] = (await get_poll(office))["options"]
    assert (option["voterIds"], option["volunteerId"]) == ([office.cara.id], None)


@pytest.mark.parametrize(("statuses", "is_item_kept"), [([], False), (["locked"], True), (["locked", "ordered"], True)])
async def test_items_are_deleted_only_from_collecting_orders(office, end_membership, statuses, is_item_kept):
    order = await office.start_order(office.anna)
    item_id = await office.add_item(office.ben, order)
    other_item_id = await office.add_item(office.cara, order)
    await office.set_status(office.anna, order, *statuses)

    await end_membership(office.ben)

    items = (await office.anna.get(f"/orders/{order['id']}"))["items"]
    assert {item["id"] for item in items} == ({item_id, other_item_id} if is_item_kept else {other_item_id})


@pytest.mark.parametrize(("statuses", "is_kept"), [([], False), (["locked"], False), (["locked", "ordered"], True)])
async def test_orderer_is_cleared_only_from_unplaced_orders(office, end_membership, statuses, is_kept):
    order = await office.start_order(office.ben)
    await office.add_item(office.cara, order)
    await office.set_status(office.ben, order, *statuses)

    await end_membership(office.ben)

    assert (await office.anna.get(f"/orders/{order['id']}"))["ordererId"] == (office.ben.id if is_kept else None)


async def test_former_member_keeps_their_balances(office, end_membership):
    await office.create_settled_order(office.anna, {office.ben: 850})

    await end_membership(office.ben)

    assert await office.get_balances(office.ben) == {office.anna.id: -850}


async def test_former_group_is_listed_until_the_balances_are_zero(office, end_membership):
    await office.create_settled_order(office.anna, {office.ben: 850})
    await end_membership(office.ben)
    [group] = await office.ben.get("/groups")
    assert (group["status"], group["hasOpenAmounts"]) == ("removed", True)

    payment = await office.ben.post(f"{office.path}/payments", {"creditorId": office.anna.id, "amountCents": 850})
    await office.anna.put(f"/payment-requests/{payment['id']}/status", {"status": "confirmed", "amountCents": 850})

    assert await office.ben.get("/groups") == []


async def test_former_member_reads_only_the_placed_orders_that_they_are_part_of(office, end_membership):
    own_order = await office.create_delivered_order(office.anna, {office.ben: 850})
    other_order = await office.create_delivered_order(office.anna, {office.cara: 850})

    await end_membership(office.ben)

    assert (await office.ben.get(f"/orders/{own_order['id']}"))["status"] == "delivered"
    with expect_error("not_found"):
        await office.ben.get(f"/orders/{other_order['id']}")


async def test_admin_cannot_reactivate_a_former_member_without_a_request(office, end_membership):
    await end_membership(office.ben)

    with expect_error("join_request_resolved"):
        await update_member(office, office.ben, status="active")
