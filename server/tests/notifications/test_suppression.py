from uuid import uuid4

import pytest

from tests.notifications.helpers import request_payment
from tests.support.money import report_payment
from tests.support.polls import set_opt_out


async def test_actor_is_not_notified(office, phones):
    await office.start_order(office.anna)
    assert await phones.receive_titles(office.anna) == []


async def test_lunch_kinds_send_no_email_by_default(office, receive_emails):
    await office.start_order(office.anna)
    assert await receive_emails() == []


async def test_channels_are_switched_separately(office, phones, receive_emails):
    await office.ben.patch("/me", {"pushKinds": [], "emailKinds": ["poll_start"]})
    await office.start_order(office.anna)
    assert await phones.receive_titles(office.ben) == []
    assert [message["To"] for message in await receive_emails()] == [office.ben.email]


async def test_quiet_day_suppresses_both_channels(office, phones, receive_emails):
    await office.ben.patch("/me", {"quietWeekdays": [1]})
    await request_payment(office)
    assert await phones.receive_titles(office.ben) == []
    assert await receive_emails() == []


async def test_quiet_day_is_the_weekday_in_the_time_zone_of_the_group(office, phones, clock):
    await office.ben.patch("/me", {"quietWeekdays": [1]})
    await office.cara.patch("/me", {"quietWeekdays": [2]})
    clock.set_time("2027-01-11T23:30:00Z")  # Tuesday in Berlin.
    await office.start_order(office.anna)
    assert await phones.receive_titles(office.ben) == ["Lunch from Lucia"]
    assert await phones.receive_titles(office.cara) == []


async def test_sign_in_code_ignores_preferences(office, sign_in):
    await office.ben.patch("/me", {"emailKinds": [], "quietWeekdays": [1]})
    assert (await sign_in(office.ben.email)).id == office.ben.id


async def test_opt_out_suppresses_a_pending_notification(office, phones):
    await office.start_order(office.anna)
    await set_opt_out(office, office.ben)
    assert await phones.receive_titles(office.ben) == []


async def test_opt_out_does_not_suppress_updates_of_a_locked_order_with_own_items(office, phones):
    order = await office.start_order(office.anna)
    await office.add_item(office.ben, order)
    await office.set_status(office.anna, order, "locked")
    await set_opt_out(office, office.ben)
    await office.set_status(office.anna, order, "delivered")
    assert await phones.receive_titles(office.ben) == ["The food is here"]


async def test_former_member_gets_no_pending_lunch_notification(office, phones):
    await office.start_order(office.anna)
    await office.ben.delete(f"{office.path}/membership")
    assert await phones.receive_titles(office.ben) == []


@pytest.mark.parametrize(("statuses", "expected_bodies"), [(["locked"], []), (["locked", "ordered"], ["No soup left"])])
async def test_former_member_gets_the_messages_only_of_a_placed_order(office, phones, statuses, expected_bodies):
    order = await office.start_order(office.anna)
    await office.add_item(office.ben, order)
    await office.set_status(office.anna, order, *statuses)
    await office.ben.delete(f"{office.path}/membership")
    await office.anna.post(f"/orders/{order['id']}/messages", {"clientId": str(uuid4()), "text": "No soup left"})
    assert [content.body for content in await phones.receive_messages(office.ben, "order_update")] == expected_bodies


async def test_former_member_gets_a_payment_request(office, phones):
    await request_payment(office)
    await office.ben.delete(f"{office.path}/membership")
    assert await phones.receive_titles(office.ben, "payment_waiting") == ["anna asks you to pay €8.00"]


async def test_message_of_a_blocked_author_is_suppressed(office, phones):
    await office.ben.put(f"/me/blocked-users/{office.anna.id}")
    order = await office.start_order(office.anna)
    await office.add_item(office.ben, order)
    await office.add_item(office.cara, order)
    await office.anna.post(f"/orders/{order['id']}/messages", {"clientId": str(uuid4()), "text": "No {soup} left"})
    assert await phones.receive_messages(office.ben) == []
    assert [content.body for content in await phones.receive_messages(office.cara)] == ["No {soup} left"]


async def test_request_that_was_paid_in_the_meantime_is_suppressed(office, phones):
    await request_payment(office)
    await report_payment(office, office.ben, office.anna, 800)
    assert await phones.receive_titles(office.ben, "payment_waiting") == []


async def test_withdrawn_handover_is_suppressed(office, phones):
    order = await office.start_order(office.anna)
    await office.anna.post(f"/orders/{order['id']}/handover", {"recipientId": office.ben.id})
    await office.anna.delete(f"/orders/{order['id']}/handover")
    assert await phones.receive_titles(office.ben, "order_update") == []
