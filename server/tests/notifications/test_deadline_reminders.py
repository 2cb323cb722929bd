import asyncio

from noonish.notifications.jobs import enqueue_due_reminders
from tests.notifications.helpers import REMINDER_TIME
from tests.support.database import record_statements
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

KIND = "deadline_reminder"


async def test_member_without_vote_is_reminded_ten_minutes_before_the_deadline(office, phones, clock):
    await start_poll(office, "Kaito")
    clock.set_time("2027-01-11T10:19:59Z")
    assert await phones.receive_titles(office.ben, KIND) == []
    clock.set_time(REMINDER_TIME)
    assert await phones.receive_titles(office.ben, KIND) == ["The poll closes at 11:30"]


async def test_concurrent_jobs_remind_once(office, phones, clock, services):
    await start_poll(office, "Kaito")
    clock.set_time(REMINDER_TIME)
    await asyncio.gather(*(enqueue_due_reminders(services) for _ in range(4)))
    assert len(await phones.receive_titles(office.ben, KIND)) == 1


async def test_reminded_group_is_not_processed_again(office, clock, services):
    await start_poll(office, "Kaito")
    clock.set_time(REMINDER_TIME)
    await enqueue_due_reminders(services)
    with record_statements() as statements:
        await enqueue_due_reminders(services)
    assert len(statements) == 1


async def test_voter_is_asked_to_order_if_their_choice_has_no_volunteer(office, phones, clock):
    [option] = (await start_poll(office, "Kaito"))["options"]
    await add_vote(office, office.ben, option)
    clock.set_time(REMINDER_TIME)
    [reminder] = await phones.receive_messages(office.ben, KIND)
    assert (reminder.title, reminder.category) == ("Who orders from Kaito?", "volunteer")
    assert reminder.data["optionId"] == option["id"]


async def test_voter_and_volunteer_of_an_option_are_not_reminded(office, phones, clock):
    [option] = (await start_poll(office, "Kaito"))["options"]
    await add_vote(office, office.ben, option)
    await add_volunteer(office.cara, option)
    clock.set_time(REMINDER_TIME)
    assert await phones.receive_titles(office.ben, KIND) == []
    assert await phones.receive_titles(office.cara, KIND) == []


async def test_opted_out_member_is_not_reminded(office, phones, clock):
    await start_poll(office, "Kaito")
    await set_opt_out(office, office.ben)
    clock.set_time(REMINDER_TIME)
    assert await phones.receive_titles(office.ben, KIND) == []


async def test_extended_deadline_has_its_own_reminder(office, phones, clock):
    poll = await start_poll(office, "Kaito")
    clock.set_time(REMINDER_TIME)
    await phones.receive_titles(office.ben)
    await office.anna.put(f"/polls/{poll['id']}/deadline", {"deadline": "2027-01-11T11:00:00Z"})
    clock.set_time("2027-01-11T10:50:00Z")
    assert await phones.receive_titles(office.ben, KIND) == ["The poll closes at 11:30", "The poll closes at 12:00"]


async def test_pending_reminder_is_dropped_when_the_deadline_is_extended(office, phones, clock, services):
    poll = await start_poll(office, "Kaito")
    clock.set_time(REMINDER_TIME)
    await enqueue_due_reminders(services)
    await office.anna.put(f"/polls/{poll['id']}/deadline", {"deadline": "2027-01-11T11:00:00Z"})
    assert await phones.receive_titles(office.ben, KIND) == []


async def test_pending_reminder_is_not_sent_after_the_deadline(office, phones, clock, services):
    await start_poll(office, "Kaito")
    clock.set_time(REMINDER_TIME)
    await enqueue_due_reminders(services)
    clock.set_time(DEADLINE)
    assert await phones.receive_titles(office.ben, KIND) == []


async def test_only_members_without_items_are_reminded_of_an_order(office, phones, clock):
    order = await office.start_order(office.anna, deadline=DEADLINE)
    await office.add_item(office.cara, order)
    clock.set_time(REMINDER_TIME)
    assert await phones.receive_titles(office.ben, KIND) == ["The order closes at 11:30"]
    assert await phones.receive_titles(office.cara, KIND) == []


async def test_member_with_items_in_another_order_is_not_reminded(office, phones, clock):
    await office.start_order(office.anna, deadline=DEADLINE)
    await office.add_item(office.ben, await office.start_order(office.cara, deadline="2027-01-11T11:00:00Z"))
    clock.set_time(REMINDER_TIME)
    assert await phones.receive_titles(office.ben, KIND) == []


async def test_member_who_opted_out_of_the_order_is_not_reminded(office, phones, clock):
    order = await office.start_order(office.anna, deadline=DEADLINE)
    await set_opt_out(office, office.ben, orderId=order["id"])
    clock.set_time(REMINDER_TIME)
    assert await phones.receive_titles(office.ben, KIND) == []


async def test_two_orders_of_a_poll_cause_one_reminder_for_the_chosen_one(office, phones, clock, services):
    kaito, sol = (await start_poll(office, "Kaito", "Sol"))["options"]
    await add_volunteer(office.anna, kaito)
    await add_volunteer(office.cara, sol)
    await add_vote(office, office.ben, sol)
    await run_poll_jobs(services, DEADLINE)
    clock.advance_time(minutes=10)
    [reminder] = await phones.receive_messages(office.ben, KIND)
    assert reminder.body == "You haven’t added anything from Sol yet."


async def test_orderer_is_told_the_amount_missing_to_the_minimum(office, phones, clock):
    restaurant = await office.add_restaurant("Kaito", minOrderCents=1500)
    order = await office.start_order(office.anna, restaurantId=restaurant["id"], deadline=DEADLINE)
    await office.add_item(office.anna, order, 600, quantity=2)
    clock.set_time(REMINDER_TIME)
    assert await phones.receive_titles(office.anna, KIND) == ["€3.00 short of the minimum order"]


async def test_member_with_items_is_asked_to_order_if_the_order_has_no_orderer(office, phones, clock, services):
    await set_schedule(office, fixedRestaurantId=office.restaurant["id"])
    await run_poll_jobs(services, OPEN_TIME)
    [order] = (await office.get_today())["orders"]
    await office.add_item(office.ben, order)
    clock.set_time(REMINDER_TIME)
    assert await phones.receive_titles(office.ben, KIND) == ["Who orders from Lucia?"]


async def test_order_that_opens_ten_minutes_before_its_deadline_has_no_reminder(office, phones, clock):
    clock.set_time(REMINDER_TIME)
    await office.start_order(office.anna, deadline=DEADLINE)
    assert await phones.receive_titles(office.ben) == ["Lunch from Lucia"]
