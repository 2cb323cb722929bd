from datetime import date

from sqlalchemy import select

from noonish.usage.models import UsageCounter
from tests.support.api_client import expect_error


async def read_counters(services):
    async with services.database.engine.connect() as connection:
        return (await connection.execute(select(UsageCounter).order_by(UsageCounter.date))).all()


async def record_event(user):
    await user.post("/usage-events", {"event": "app_opened"})


async def test_events_of_all_users_add_up_to_one_anonymous_row_per_day(office, services, clock):
    for user in (office.anna, office.ben):
        await user.patch("/me", {"analyticsEnabled": True})
        await record_event(user)
    clock.advance_time(days=1)
    await record_event(office.anna)

    assert await read_counters(services) == [(date(2027, 1, 11), "app_opened", 2), (date(2027, 1, 12), "app_opened", 1)]


async def test_event_is_not_counted_until_the_user_enables_statistics(office, services):
    await record_event(office.anna)

    assert await read_counters(services) == []


async def test_unknown_event_is_refused(office):
    with expect_error("invalid_request"):
        await office.anna.post("/usage-events", {"event": "anna_ordered_pizza"})
