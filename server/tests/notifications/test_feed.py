import pytest

from tests.notifications.helpers import REMINDER_TIME, get_feed_entries, request_payment
from tests.support.office import create_office
from tests.support.polls import (
    DEADLINE,
    OPEN_TIME,
    add_volunteer,
    add_vote,
    run_poll_jobs,
    set_opt_out,
    set_schedule,
    start_poll,
)


async def get_titles_by_due_time(member):
    return {entry["dueAt"]: entry["title"] for entry in await get_feed_entries(member)}


async def get_ids(member, kind=None):
    return [entry["id"] for entry in await get_feed_entries(member, kind)]


async def test_schedule_gives_an_upcoming_start_and_reminder(office):
    await set_schedule(office)
    assert await get_titles_by_due_time(office.ben) == {
        OPEN_TIME: "Lunch poll in Acme",
        REMINDER_TIME: "The poll closes at 11:30",
    }


@pytest.mark.parametrize("has_fixed_restaurant", [False, True])
async def test_ids_stay_the_same_when_the_scheduled_lunch_opens(office, services, has_fixed_restaurant):
    await set_schedule(office, fixedRestaurantId=office.restaurant["id"] if has_fixed_restaurant else None)
    upcoming_ids = await get_ids(office.ben)
    await run_poll_jobs(services, OPEN_TIME)
    assert (await get_ids(office.ben))[:2] == upcoming_ids


async def test_push_messages_have_the_ids_of_the_upcoming_entries(office, phones, services, clock):
    await set_schedule(office)
    upcoming_ids = await get_ids(office.ben)
    await run_poll_jobs(services, OPEN_TIME)
    clock.set_time(REMINDER_TIME)
    assert {str(content.id) for content in await phones.receive_messages(office.ben)} == set(upcoming_ids)


async def test_poll_with_a_volunteer_gives_an_upcoming_order_and_reminder(office, services):
    [option] = (await start_poll(office, "Kaito"))["options"]
    await add_volunteer(office.cara, option)
    await add_vote(office, office.ben, option)
    upcoming_ids = await get_ids(office.ben)
    assert await get_titles_by_due_time(office.ben) == {
        DEADLINE: "Lunch from Kaito",
        "2027-01-11T10:40:00Z": "The order closes at 11:50",
    }
    await run_poll_jobs(services, "2027-01-11T10:30:02Z")
    assert await get_ids(office.ben) == upcoming_ids


async def test_second_poll_of_a_date_has_a_new_id(office):
    poll = await start_poll(office)
    first_ids = await get_ids(office.ben, "poll_start")
    await office.anna.post(f"/polls/{poll['id']}/close")
    await start_poll(office)
    assert await get_ids(office.ben, "poll_start") not in ([], first_ids)


async def test_adding_an_item_removes_the_start_and_the_reminder(office):
    order = await office.start_order(office.anna)
    assert len(await get_ids(office.ben)) == 2
    await office.add_item(office.ben, order)
    assert await get_ids(office.ben) == []


async def test_upcoming_entries_skip_quiet_days(office):
    await set_schedule(office, orderWeekdays=[1, 2])
    await office.ben.patch("/me", {"quietWeekdays": [1]})
    assert {entry["data"]["date"] for entry in await get_feed_entries(office.ben)} == {"2027-01-12"}


async def test_upcoming_entries_skip_an_opted_out_date(office):
    await set_schedule(office, orderWeekdays=[1, 2])
    await set_opt_out(office, office.ben)
    assert {entry["data"]["date"] for entry in await get_feed_entries(office.ben)} == {"2027-01-12"}


async def test_disabled_kinds_are_left_out(office):
    await set_schedule(office)
    await request_payment(office)
    await office.ben.patch("/me", {"pushKinds": ["payment_waiting"]})
    assert [entry["kind"] for entry in await get_feed_entries(office.ben)] == ["payment_waiting"]


async def test_feed_covers_all_groups_of_the_user(office, sign_in):
    other_office = await create_office(sign_in, "other.example")
    await other_office.add_member(office.ben)
    await set_schedule(office)
    await set_schedule(other_office)
    group_ids = {entry["data"]["groupId"] for entry in await get_feed_entries(office.ben)}
    assert group_ids == {office.group["id"], other_office.group["id"]}


async def test_former_member_has_no_upcoming_entries(office):
    await set_schedule(office)
    await office.ben.delete(f"{office.path}/membership")
    assert await get_feed_entries(office.ben) == []
