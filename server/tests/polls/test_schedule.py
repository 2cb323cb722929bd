import pytest

from noonish.notifications.kinds import NotificationEvent
from noonish.orders.jobs import cancel_unclaimed_orders, lock_due_orders
from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids
from tests.support.polls import DEADLINE, OPEN_TIME, run_poll_jobs, set_schedule


@pytest.fixture
async def fixed_order(office, services):
    await set_schedule(office, fixedRestaurantId=office.restaurant["id"])
    await run_poll_jobs(services, OPEN_TIME)
    [order] = (await office.get_today())["orders"]
    return order


async def run_order_jobs(services, iso_instant):
    services.clock.set_time(iso_instant)
    await lock_due_orders(services)
    await cancel_unclaimed_orders(services)


async def test_fixed_restaurant_opens_an_order_without_poll_or_orderer(office, fixed_order):
    assert (await office.get_today())["poll"] is None
    assert fixed_order["restaurant"]["name"] == "Lucia"
    assert (fixed_order["status"], fixed_order["ordererId"], fixed_order["deadline"]) == ("collecting", None, DEADLINE)


@pytest.mark.usefixtures("fixed_order")
async def test_fixed_order_notifies_every_member(office, services):
    expected_ids = sorted([office.anna.id, office.ben.id, office.cara.id])
    assert await get_notified_user_ids(services, NotificationEvent.ORDER_OPENED) == expected_ids


async def test_member_claims_the_fixed_order_after_its_deadline(office, services, fixed_order):
    await office.add_item(office.cara, fixed_order)
    await run_order_jobs(services, "2027-01-11T22:59:00Z")

    await office.ben.put(f"/orders/{fixed_order['id']}/orderer")

    [order] = (await office.get_today())["orders"]
    assert (order["status"], order["ordererId"]) == ("locked", office.ben.id)


async def test_unclaimed_fixed_order_is_cancelled_at_local_midnight(office, services, fixed_order):
    await office.add_item(office.cara, fixed_order)

    await run_order_jobs(services, "2027-01-11T23:00:00Z")

    assert (await office.cara.get(f"/orders/{fixed_order['id']}"))["status"] == "cancelled"


async def test_fixed_restaurant_applies_only_to_its_weekdays(office, services):
    await set_schedule(office, orderWeekdays=[1, 5], fixedRestaurantId=office.restaurant["id"], fixedWeekdays=[5])

    await run_poll_jobs(services, OPEN_TIME)
    monday = await office.get_today()
    await run_poll_jobs(services, "2027-01-15T09:00:00Z")
    friday = await office.get_today()

    assert (monday["poll"]["status"], monday["orders"]) == ("open", [])
    assert (friday["poll"], len(friday["orders"])) == (None, 1)


async def test_poll_replaces_a_fixed_restaurant_that_has_become_closed(office, services):
    await set_schedule(office, fixedRestaurantId=office.restaurant["id"])
    await office.ben.patch(f"/restaurants/{office.restaurant['id']}", {"closedWeekdays": [1]})
    assert (await office.get_today())["nextOccurrence"]["fixedRestaurantId"] is None

    await run_poll_jobs(services, OPEN_TIME)

    today = await office.get_today()
    assert (today["poll"]["status"], today["orders"]) == ("open", [])


@pytest.mark.parametrize(
    ("schedule", "code"),
    [
        ({"pollOpenTime": "11:30", "deadlineTime": "11:30"}, "schedule_deadline_too_early"),
        ({"pollOpenTime": "12:00"}, "schedule_deadline_too_early"),
        ({"deadlineTime": "23:40", "orderWindowMinutes": 20}, "schedule_past_midnight"),
        ({"orderWeekdays": [8]}, "invalid_request"),
        ({"orderWindowMinutes": 0}, "invalid_request"),
        ({"timezone": "Europe/Atlantis"}, "invalid_request"),
    ],
)
async def test_impossible_schedule_is_refused(office, schedule, code):
    with expect_error(code):
        await set_schedule(office, **schedule)

    assert (await office.get_today())["nextOccurrence"] is None


async def test_fixed_weekday_must_be_an_order_day(office):
    with expect_error("schedule_fixed_weekday_invalid"):
        await set_schedule(office, fixedRestaurantId=office.restaurant["id"], fixedWeekdays=[5])


async def test_fixed_restaurant_must_be_open_on_its_weekdays(office):
    restaurant = await office.add_restaurant("Kaito", closedWeekdays=[1])

    with expect_error("schedule_restaurant_closed"):
        await set_schedule(office, fixedRestaurantId=restaurant["id"])


async def test_next_occurrence_omits_skipped_dates(office):
    await set_schedule(office, skippedDates=["2027-01-11", "2027-01-18"])

    assert (await office.get_today())["nextOccurrence"] == {
        "date": "2027-01-25",
        "opensAt": "2027-01-25T09:00:00Z",
        "deadline": "2027-01-25T10:30:00Z",
        "fixedRestaurantId": None,
    }


async def test_preview_lists_the_restaurants_of_the_next_poll(office):
    await office.add_restaurant("Closed on Monday", favourite=True, closedWeekdays=[1])
    await office.add_restaurant("Closed on Tuesday", favourite=True, closedWeekdays=[2])

    preview = await office.anna.post(f"{office.path}/schedule/preview", {"orderWeekdays": [2]})

    assert preview["nextOccurrence"]["opensAt"] == "2027-01-12T09:00:00Z"
    assert [restaurant["name"] for restaurant in preview["restaurants"]] == ["Closed on Monday"]


async def test_preview_stores_nothing(office):
    await office.anna.post(f"{office.path}/schedule/preview", {"orderWeekdays": [2]})

    assert (await office.anna.get(office.path))["orderWeekdays"] == []


async def test_member_previews_the_stored_schedule(office):
    await set_schedule(office, fixedRestaurantId=office.restaurant["id"])

    preview = await office.ben.post(f"{office.path}/schedule/preview", {})

    assert [restaurant["name"] for restaurant in preview["restaurants"]] == ["Lucia"]
