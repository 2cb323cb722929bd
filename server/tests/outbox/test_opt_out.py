import pytest

from tests.support.api_client import expect_error
from tests.support.polls import add_volunteer, add_vote, get_option_values, set_opt_out, start_poll


@pytest.fixture
async def option(office):
    """ben has voted and volunteered."""
    [option] = (await start_poll(office, "A"))["options"]
    await add_vote(office, office.ben, option)
    await add_volunteer(office.ben, option)
    return option


@pytest.fixture
async def orders(office):
    """Two collecting orders, each with an item of ben and an item of cara."""
    orders = [await office.start_order(office.anna) for _ in range(2)]
    for order in orders:
        await office.add_item(office.ben, order)
        await office.add_item(office.cara, order)
    return orders


async def get_item_user_ids(office):
    return [[item["userId"] for item in order["items"]] for order in (await office.get_today())["orders"]]


async def get_opted_out_user_ids(office):
    return (await office.get_today())["optedOutUserIds"]


async def test_day_opt_out_removes_votes_and_volunteering(office, option):
    await add_vote(office, office.cara, option)

    await set_opt_out(office, office.ben)

    assert await get_opted_out_user_ids(office) == [office.ben.id]
    assert await get_option_values(office, "voterIds") == [[office.cara.id]]
    assert await get_option_values(office, "volunteerId") == [None]


@pytest.mark.usefixtures("orders")
async def test_day_opt_out_removes_items_from_all_collecting_orders(office):
    await set_opt_out(office, office.ben)

    assert await get_item_user_ids(office) == [[office.cara.id], [office.cara.id]]


async def test_day_opt_out_keeps_items_of_a_locked_order(office, orders):
    await office.set_status(office.anna, orders[0], "locked")

    await set_opt_out(office, office.ben)

    assert await get_item_user_ids(office) == [[office.ben.id, office.cara.id], [office.cara.id]]


async def test_day_opt_out_keeps_items_after_the_deadline_before_the_job_runs(office, orders, clock):
    clock.set_time(orders[0]["deadline"])

    await set_opt_out(office, office.ben)

    assert await get_item_user_ids(office) == [[office.ben.id, office.cara.id]] * 2


@pytest.mark.usefixtures("option")
async def test_opt_out_of_an_earlier_date_has_no_effect(office):
    await set_opt_out(office, office.ben, date="2027-01-10")

    assert await get_opted_out_user_ids(office) == []
    assert await get_option_values(office, "voterIds") == [[office.ben.id]]


@pytest.mark.usefixtures("option")
async def test_order_opt_out_covers_only_that_order(office, orders):
    await set_opt_out(office, office.ben, orderId=orders[0]["id"])

    assert [order["optedOutUserIds"] for order in (await office.get_today())["orders"]] == [[office.ben.id], []]
    assert await get_item_user_ids(office) == [[office.cara.id], [office.ben.id, office.cara.id]]
    assert await get_option_values(office, "voterIds") == [[office.ben.id]]


async def test_opt_out_of_a_locked_order_is_refused(office, orders):
    await office.set_status(office.anna, orders[0], "locked")

    with expect_error("order_locked"):
        await set_opt_out(office, office.ben, orderId=orders[0]["id"])


async def test_member_ends_their_opt_out(office):
    await set_opt_out(office, office.ben)
    await set_opt_out(office, office.cara)

    await set_opt_out(office, office.ben, opted_out=False)

    assert await get_opted_out_user_ids(office) == [office.cara.id]


async def test_vote_ends_the_opt_out(office, option):
    await set_opt_out(office, office.ben)

    await add_vote(office, office.ben, option)

    assert await get_opted_out_user_ids(office) == []


async def test_item_ends_the_day_opt_out_and_the_order_opt_out(office, orders):
    await set_opt_out(office, office.ben, orderId=orders[0]["id"])
    await set_opt_out(office, office.ben)

    await office.add_item(office.ben, orders[0])

    today = await office.get_today()
    assert (today["optedOutUserIds"], today["orders"][0]["optedOutUserIds"]) == ([], [])


async def test_restoring_a_volunteer_ends_the_opt_out(office, option):
    await set_opt_out(office, office.ben)

    await office.submit_operation(office.ben, "restore_volunteer", optionId=option["id"])

    assert await get_option_values(office, "volunteerId") == [office.ben.id]
    assert await get_opted_out_user_ids(office) == []


async def test_restoring_a_volunteer_does_not_replace_a_newer_volunteer(office, option):
    await set_opt_out(office, office.ben)
    await add_volunteer(office.cara, option)

    with expect_error("orderer_already_set"):
        await office.submit_operation(office.ben, "restore_volunteer", optionId=option["id"])
