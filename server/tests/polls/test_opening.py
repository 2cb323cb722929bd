import asyncio

import pytest
from structlog.testing import capture_logs

from noonish.notifications.kinds import NotificationEvent
from noonish.polls import service
from noonish.polls.jobs import open_due_polls
from tests.support.database import get_notified_user_ids, record_statements
from tests.support.office import create_office
from tests.support.polls import (
    DEADLINE,
    OPEN_TIME,
    get_option_names,
    get_poll,
    run_poll_jobs,
    set_opt_out,
    set_schedule,
    start_poll,
)


async def test_poll_opens_on_an_order_day_with_the_favourites(office, services):
    await office.add_restaurant("Kaito", favourite=True)
    await office.add_restaurant("Green Bowl", favourite=True)
    await set_schedule(office, pollOpenTime="10:00")

    await run_poll_jobs(services, OPEN_TIME)

    poll = await get_poll(office)
    assert (poll["status"], poll["date"], poll["deadline"]) == ("open", "2027-01-11", DEADLINE)
    assert await get_option_names(office) == ["Green Bowl", "Kaito"]


@pytest.mark.parametrize(
    "opens_at", ["2027-03-22T09:00:00Z", "2027-03-29T08:00:00Z", "2027-10-25T08:00:00Z", "2027-11-01T09:00:00Z"]
)
async def test_poll_opens_at_the_wall_clock_time_across_dst(office, services, clock, opens_at):
    clock.set_time(opens_at)
    clock.advance_time(days=-6)
    await set_schedule(office)

    clock.advance_time(days=6, seconds=-1)
    await open_due_polls(services)
    assert await get_poll(office) is None

    await run_poll_jobs(services, opens_at)
    assert (await get_poll(office))["date"] == opens_at[:10]


async def test_poll_opens_in_the_time_zone_of_the_group(office, services):
    await set_schedule(office, timezone="America/New_York")

    await run_poll_jobs(services, OPEN_TIME)
    assert await get_poll(office) is None

    await run_poll_jobs(services, "2027-01-11T15:00:00Z")
    assert (await get_poll(office))["deadline"] == "2027-01-11T16:30:00Z"


@pytest.mark.parametrize("schedule", [{"orderWeekdays": []}, {"orderWeekdays": [2]}, {"skippedDates": ["2027-01-11"]}])
async def test_no_poll_opens_outside_the_order_days(office, services, schedule):
    await set_schedule(office, **schedule)

    await run_poll_jobs(services, OPEN_TIME)

    assert await get_poll(office) is None


async def test_two_processes_open_one_poll_after_downtime(office, services, clock):
    await set_schedule(office)
    await run_poll_jobs(services, "2027-01-11T08:55:00Z")

    clock.set_time("2027-01-11T09:07:00Z")
    await asyncio.gather(open_due_polls(services), open_due_polls(services))

    assert (await get_poll(office))["deadline"] == DEADLINE
    expected_ids = sorted([office.anna.id, office.ben.id, office.cara.id])
    assert await get_notified_user_ids(services, NotificationEvent.POLL_OPENED) == expected_ids


async def test_no_poll_opens_after_downtime_past_the_deadline(office, services):
    await set_schedule(office)

    await run_poll_jobs(services, DEADLINE)

    today = await office.get_today()
    assert today["poll"] is None
    assert today["nextOccurrence"]["date"] == "2027-01-18"


async def test_later_open_time_opens_no_second_poll_on_the_same_date(office, services):
    await set_schedule(office)
    await run_poll_jobs(services, OPEN_TIME)
    await set_schedule(office, pollOpenTime="12:00", deadlineTime="13:00")

    await run_poll_jobs(services, "2027-01-11T11:00:00Z")

    assert (await get_poll(office))["status"] == "closed"


async def test_next_order_day_opens_a_new_poll(office, services):
    await set_schedule(office, orderWeekdays=[1, 2])
    await run_poll_jobs(services, OPEN_TIME)

    await run_poll_jobs(services, "2027-01-12T09:00:00Z")

    poll = await get_poll(office)
    assert (poll["date"], poll["status"]) == ("2027-01-12", "open")


async def test_opted_out_member_is_not_notified_of_the_poll(office, services):
    await set_schedule(office)
    await set_opt_out(office, office.ben)

    await run_poll_jobs(services, OPEN_TIME)

    expected_ids = sorted([office.anna.id, office.cara.id])
    assert await get_notified_user_ids(services, NotificationEvent.POLL_OPENED) == expected_ids


async def test_manual_poll_replaces_the_scheduled_poll_of_its_date(office, services):
    await set_schedule(office)
    poll = await start_poll(office, deadline="2027-01-11T08:30:00Z")
    assert (await office.get_today())["nextOccurrence"]["date"] == "2027-01-18"

    await run_poll_jobs(services, OPEN_TIME)

    assert (await get_poll(office))["id"] == poll["id"]


async def test_schedule_opens_no_poll_beside_an_open_poll(office, services):
    poll = await start_poll(office)
    await set_schedule(office)

    await run_poll_jobs(services, OPEN_TIME)

    assert (await get_poll(office))["id"] == poll["id"]


async def test_failure_in_one_group_does_not_stop_the_other_groups(office, sign_in, services, monkeypatch):
    offices = [office, await create_office(sign_in, "other.example")]
    for each_office in offices:
        await set_schedule(each_office)
    errors = [RuntimeError("injected failure")]

    def raise_on_first_call(*_arguments, **_keywords):
        if errors:
            raise errors.pop()

    monkeypatch.setattr(service, "enqueue_notification", raise_on_first_call)
    with capture_logs() as logs:
        await run_poll_jobs(services, OPEN_TIME)

    assert [log["event"] for log in logs] == ["group_job_failed"]
    assert [await get_poll(each_office) for each_office in offices].count(None) == 1

    await open_due_polls(services)
    assert None not in [await get_poll(each_office) for each_office in offices]


async def test_jobs_run_one_statement_each_when_nothing_is_due(office, services):
    await set_schedule(office)
    await run_poll_jobs(services, OPEN_TIME)

    with record_statements() as statements:
        await run_poll_jobs(services, "2027-01-11T09:01:00Z")

    assert len(statements) == 2


async def test_statement_count_of_opening_does_not_grow_with_members_or_options(office, sign_in, services):
    await office.add_restaurant("Kaito", favourite=True)
    await set_schedule(office)
    with record_statements() as small_group_statements:
        await run_poll_jobs(services, OPEN_TIME)
    await run_poll_jobs(services, DEADLINE)
    for index in range(5):
        await office.add_member(await sign_in(f"member{index}@acme.example"))
        await office.add_restaurant(f"Restaurant {index}", favourite=True)

    with record_statements() as statements:
        await run_poll_jobs(services, "2027-01-18T09:00:00Z")

    assert len(statements) == len(small_group_statements)
