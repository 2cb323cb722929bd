import pytest

from tests.support.polls import DEADLINE, add_volunteer, add_vote, run_poll_jobs, set_opt_out, start_poll


async def get_status(member):
    return (await member.get("/me/notifications"))["status"]


@pytest.fixture
async def order(office):
    order = await office.start_order(office.anna, deadline=DEADLINE, mode="pickup", pickupTime="12:15")
    await office.add_item(office.ben, order)
    return order


async def test_voter_sees_the_deadline_of_the_poll(office):
    await add_vote(office, office.ben, (await start_poll(office, "Kaito"))["options"][0])
    status = await get_status(office.ben)
    assert (status["body"], status["deadline"]) == ("Voting ends at 11:30", DEADLINE)


async def test_status_moves_from_the_poll_to_the_chosen_order(office, services):
    [option] = (await start_poll(office, "Kaito"))["options"]
    await add_vote(office, office.ben, option)
    await add_volunteer(office.cara, option)
    await run_poll_jobs(services, DEADLINE)
    status = await get_status(office.ben)
    assert (status["title"], status["body"]) == ("Kaito", "Order closes at 11:50")


async def test_member_who_takes_no_part_has_no_status(office, order):
    assert await get_status(office.cara) is None


async def test_placed_order_shows_the_pickup_time_without_a_countdown(office, order):
    await office.set_status(office.anna, order, "locked", "ordered")
    status = await get_status(office.ben)
    assert (status["body"], status["deadline"]) == ("Ordered · Pickup at 12:15", None)


async def test_status_ends_twenty_minutes_after_delivery(office, order, clock):
    await office.set_status(office.anna, order, "locked", "delivered")
    assert (await get_status(office.ben))["body"] == "The food is here"
    clock.advance_time(minutes=20)
    assert await get_status(office.ben) is None


async def test_opt_out_ends_the_status(office, order):
    await set_opt_out(office, office.ben)
    assert await get_status(office.ben) is None


@pytest.mark.parametrize("preferences", [{"quietWeekdays": [1]}, {"pushKinds": ["poll_start"]}])
async def test_preferences_suppress_the_status(office, order, preferences):
    await office.ben.patch("/me", preferences)
    assert await get_status(office.ben) is None


async def test_status_of_a_placed_order_lasts_past_midnight(office, clock):
    clock.set_time("2027-01-11T23:15:00+01:00")
    order = await office.start_order(office.anna)
    await office.add_item(office.ben, order)
    await office.set_status(office.anna, order, "locked", "ordered")

    clock.set_time("2027-01-12T00:10:00+01:00")

    assert (await get_status(office.ben))["body"] == "Ordered"
