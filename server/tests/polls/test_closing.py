import asyncio

import pytest
from sqlalchemy import select

from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.models import Notification
from noonish.polls.jobs import close_due_polls
from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids
from tests.support.polls import DEADLINE, add_volunteer, add_vote, get_poll, run_poll_jobs, set_opt_out, start_poll

LATER_DEADLINE = "2027-01-11T10:45:00Z"


@pytest.fixture
async def poll(office):
    """ben volunteers for A and cara for B. anna votes for C, which has no volunteer."""
    poll = await start_poll(office, "A", "B", "C")
    first, second, third = poll["options"]
    await add_volunteer(office.ben, first)
    await add_volunteer(office.cara, second)
    await add_vote(office, office.anna, third)
    return poll


async def get_orders(office):
    return (await office.get_today())["orders"]


async def test_deadline_creates_one_order_per_option_with_a_volunteer(office, services, poll):
    await run_poll_jobs(services, DEADLINE)

    assert (await get_poll(office))["status"] == "closed"
    assert [
        (order["restaurant"]["name"], order["ordererId"], order["status"], order["pollId"])
        for order in await get_orders(office)
    ] == [("A", office.ben.id, "collecting", poll["id"]), ("B", office.cara.id, "collecting", poll["id"])]


@pytest.mark.usefixtures("poll")
async def test_poll_stays_open_until_its_deadline(office, services):
    await run_poll_jobs(services, "2027-01-11T10:29:59Z")

    assert (await get_poll(office))["status"] == "open"


@pytest.mark.usefixtures("poll")
@pytest.mark.parametrize(
    ("settings", "expected_deadline"),
    [({}, "2027-01-11T10:50:00Z"), ({"orderWindowMinutes": 45}, "2027-01-11T11:15:00Z")],
)
async def test_orders_collect_for_the_order_window(office, services, settings, expected_deadline):
    await office.anna.patch(office.path, settings)

    await run_poll_jobs(services, "2027-01-11T10:30:02Z")

    assert {order["deadline"] for order in await get_orders(office)} == {expected_deadline}


@pytest.mark.usefixtures("poll")
async def test_two_processes_create_each_order_once(office, services, clock):
    clock.set_time(DEADLINE)

    await asyncio.gather(close_due_polls(services), close_due_polls(services))

    assert len(await get_orders(office)) == 2


async def test_member_is_notified_of_the_chosen_order_or_the_order_with_most_votes(office, services, poll):
    await add_vote(office, office.cara, poll["options"][1])

    await run_poll_jobs(services, DEADLINE)

    names_by_order_id = {order["id"]: order["restaurant"]["name"] for order in await get_orders(office)}
    async with services.database.session_factory() as session:
        notifications = await session.scalars(select(Notification).filter_by(event=NotificationEvent.ORDER_OPENED))
        recipients = [(str(row.user_id), names_by_order_id[str(row.order_id)]) for row in notifications]
    assert sorted(recipients) == sorted([(office.anna.id, "B"), (office.ben.id, "A"), (office.cara.id, "B")])


async def test_poll_without_volunteers_notifies_the_participating_members_of_no_order(office, services):
    [option] = (await start_poll(office, "A"))["options"]
    await add_vote(office, office.ben, option)
    await set_opt_out(office, office.cara)

    await run_poll_jobs(services, DEADLINE)

    assert await get_orders(office) == []
    assert await get_notified_user_ids(services, NotificationEvent.NO_ORDER) == sorted([office.anna.id, office.ben.id])


@pytest.mark.usefixtures("poll")
async def test_downtime_until_the_next_date_creates_no_orders(office, services):
    await run_poll_jobs(services, "2027-01-12T06:00:00Z")

    today = await office.get_today()
    assert (today["poll"], today["orders"]) == (None, [])


async def test_admin_closes_the_poll_early(office, poll):
    await office.anna.post(f"/polls/{poll['id']}/close")

    assert [order["deadline"] for order in await get_orders(office)] == ["2027-01-11T08:20:00Z"] * 2


async def test_second_close_is_refused(office, poll):
    await office.anna.post(f"/polls/{poll['id']}/close")

    with expect_error("poll_closed"):
        await office.anna.post(f"/polls/{poll['id']}/close")


async def test_extended_poll_stays_open_past_its_first_deadline(office, services, poll):
    await office.anna.put(f"/polls/{poll['id']}/deadline", {"deadline": LATER_DEADLINE})

    await run_poll_jobs(services, DEADLINE)

    extended_poll = await get_poll(office)
    assert (extended_poll["status"], extended_poll["deadline"]) == ("open", LATER_DEADLINE)


@pytest.mark.parametrize("deadline", ["2027-01-11T08:00:00Z", "2027-01-12T08:01:00Z"])
async def test_deadline_must_be_within_the_next_24_hours(office, deadline):
    with expect_error("deadline_invalid"):
        await start_poll(office, deadline=deadline)


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/groups/{group_id}/polls"), ("PUT", "/polls/{poll_id}/deadline"), ("POST", "/polls/{poll_id}/close")],
)
async def test_starting_extending_and_closing_require_an_admin(office, poll, method, path):
    path = path.format(group_id=office.group["id"], poll_id=poll["id"])

    with expect_error("admin_required"):
        await office.ben.send_request(method, path, {"deadline": LATER_DEADLINE})


@pytest.mark.usefixtures("poll")
async def test_second_open_poll_is_refused(office):
    with expect_error("poll_already_open"):
        await start_poll(office)


@pytest.mark.usefixtures("poll")
async def test_starting_a_poll_first_closes_an_overdue_poll(office, clock):
    clock.set_time(DEADLINE)

    new_poll = await start_poll(office, deadline=LATER_DEADLINE)

    assert (await get_poll(office))["id"] == new_poll["id"]
    assert len(await get_orders(office)) == 2
