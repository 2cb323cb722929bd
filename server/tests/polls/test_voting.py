import asyncio

import pytest

from tests.support.api_client import ProblemError, expect_error
from tests.support.office import create_office
from tests.support.polls import DEADLINE, add_volunteer, add_vote, get_option_names, get_option_values, start_poll


@pytest.fixture
async def poll(office):
    return await start_poll(office, "A", "B")


async def test_vote_replaces_the_previous_vote_in_single_mode(office, poll):
    first, second = poll["options"]
    await add_vote(office, office.cara, first)
    await add_vote(office, office.ben, first)

    await add_vote(office, office.ben, second)

    assert await get_option_values(office, "voterIds") == [[office.cara.id], [office.ben.id]]


async def test_concurrent_votes_leave_one_vote_in_single_mode(office, poll):
    await asyncio.gather(*(add_vote(office, office.ben, option) for option in poll["options"]))

    assert sorted(await get_option_values(office, "voterIds")) == [[], [office.ben.id]]


async def test_member_has_one_vote_per_option_in_multi_mode(office):
    await office.anna.patch(office.path, {"voteMode": "multi"})
    first, second = (await start_poll(office, "A", "B"))["options"]

    for option in [first, second, second]:
        await add_vote(office, office.ben, option)

    assert await get_option_values(office, "voterIds") == [[office.ben.id], [office.ben.id]]


async def test_open_poll_keeps_its_vote_mode_when_the_setting_changes(office, poll):
    await office.anna.patch(office.path, {"voteMode": "multi"})

    for option in poll["options"]:
        await add_vote(office, office.ben, option)

    assert await get_option_values(office, "voterIds") == [[], [office.ben.id]]


async def test_member_removes_only_their_own_vote(office, poll):
    option = poll["options"][0]
    await add_vote(office, office.ben, option)
    await add_vote(office, office.cara, option)

    await office.submit_operation(office.ben, "remove_vote", optionId=option["id"])

    assert await get_option_values(office, "voterIds") == [[office.cara.id], []]


async def test_vote_at_the_deadline_is_refused_before_the_job_runs(office, poll, clock):
    clock.set_time(DEADLINE)

    with expect_error("poll_closed"):
        await add_vote(office, office.ben, poll["options"][0])


async def test_vote_for_an_option_of_another_group_is_refused(poll, sign_in):
    other_office = await create_office(sign_in, "other.example")

    with expect_error("not_found"):
        await add_vote(other_office, other_office.ben, poll["options"][0])


async def test_one_of_two_concurrent_volunteers_is_refused(office, poll):
    requests = [add_volunteer(member, poll["options"][0]) for member in (office.ben, office.cara)]

    results = await asyncio.gather(*requests, return_exceptions=True)

    assert [result.code for result in results if isinstance(result, ProblemError)] == ["orderer_already_set"]
    expected_id = office.ben.id if results[0] is None else office.cara.id
    assert await get_option_values(office, "volunteerId") == [expected_id, None]


async def test_volunteer_withdraws_from_an_open_poll(office, poll):
    option = poll["options"][0]
    await add_volunteer(office.ben, option)

    await office.ben.delete(f"/poll-options/{option['id']}/volunteer")

    assert await get_option_values(office, "volunteerId") == [None, None]


async def test_volunteer_cannot_withdraw_after_the_deadline(office, poll, clock):
    option = poll["options"][0]
    await add_volunteer(office.ben, option)
    clock.set_time(DEADLINE)

    with expect_error("poll_closed"):
        await office.ben.delete(f"/poll-options/{option['id']}/volunteer")


async def test_member_cannot_remove_another_volunteer(office, poll):
    option = poll["options"][0]
    await add_volunteer(office.ben, option)

    with expect_error("forbidden"):
        await office.cara.delete(f"/poll-options/{option['id']}/volunteer")


async def test_restaurant_added_by_two_members_becomes_one_last_option(office, poll):
    for member in (office.ben, office.cara):
        await member.post(f"/polls/{poll['id']}/options", {"restaurantId": office.restaurant["id"]})

    assert await get_option_names(office) == ["A", "B", "Lucia"]


async def test_restaurant_of_another_group_is_refused_as_an_option(office, poll, sign_in):
    other_office = await create_office(sign_in, "other.example")

    with expect_error("not_found"):
        await office.ben.post(f"/polls/{poll['id']}/options", {"restaurantId": other_office.restaurant["id"]})


async def test_option_past_the_limit_is_refused(office, poll, monkeypatch):
    monkeypatch.setattr("noonish.polls.service.MAX_POLL_OPTIONS", 2)

    with expect_error("limit_exceeded"):
        await office.ben.post(f"/polls/{poll['id']}/options", {"restaurantId": office.restaurant["id"]})
