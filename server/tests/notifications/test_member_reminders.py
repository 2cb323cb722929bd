from tests.notifications.helpers import request_payment
from tests.support.api_client import expect_error
from tests.support.polls import set_opt_out


async def send_reminder(office, sender, recipient, kind, order=None):
    body = {"userId": recipient.id, "kind": kind, "orderId": order and order["id"]}
    await sender.post(f"{office.path}/reminders", body)


async def test_creditor_reminds_a_debtor(office, phones):
    await request_payment(office)
    await send_reminder(office, office.anna, office.ben, "payment_waiting")
    assert "anna is still waiting for €8.00" in await phones.receive_titles(office.ben)


async def test_payment_reminder_requires_an_unpaid_request_of_the_sender(office):
    await request_payment(office)
    with expect_error("reminder_not_needed"):
        await send_reminder(office, office.cara, office.ben, "payment_waiting")


async def test_debtor_can_be_reminded_once_a_day(office, clock):
    await request_payment(office)
    await send_reminder(office, office.anna, office.ben, "payment_waiting")
    clock.advance_time(hours=12)
    with expect_error("rate_limited"):
        await send_reminder(office, office.anna, office.ben, "payment_waiting")
    clock.advance_time(hours=12)
    await send_reminder(office, office.anna, office.ben, "payment_waiting")


async def test_orderer_reminds_a_member_without_items(office, phones):
    order = await office.start_order(office.anna)
    await send_reminder(office, office.anna, office.ben, "deadline_reminder", order)
    assert await phones.receive_titles(office.ben, "deadline_reminder") == ["anna is waiting for your order"]


async def test_order_reminders_are_limited_per_recipient(office):
    order = await office.start_order(office.anna)
    await send_reminder(office, office.anna, office.ben, "deadline_reminder", order)
    await send_reminder(office, office.anna, office.cara, "deadline_reminder", order)
    with expect_error("rate_limited"):
        await send_reminder(office, office.anna, office.ben, "deadline_reminder", order)


async def test_only_the_orderer_reminds_of_an_order(office):
    order = await office.start_order(office.anna)
    with expect_error("orderer_required"):
        await send_reminder(office, office.cara, office.ben, "deadline_reminder", order)


async def test_opted_out_member_cannot_be_reminded(office):
    order = await office.start_order(office.anna)
    await set_opt_out(office, office.ben)
    with expect_error("reminder_not_needed"):
        await send_reminder(office, office.anna, office.ben, "deadline_reminder", order)


async def test_non_member_cannot_be_reminded(office, sign_in):
    order = await office.start_order(office.anna)
    non_member = await sign_in("dan@other.example")
    with expect_error("reminder_not_needed"):
        await send_reminder(office, office.anna, non_member, "deadline_reminder", order)


async def test_items_reminder_is_refused_after_the_deadline(office, clock):
    order = await office.start_order(office.anna)
    clock.advance_time(minutes=30)
    with expect_error("order_locked"):
        await send_reminder(office, office.anna, office.ben, "deadline_reminder", order)


async def test_order_must_belong_to_the_group(office):
    order = await office.start_order(office.anna)
    other_group = await office.anna.post("/groups", {"name": "Other", "timezone": "Europe/Berlin"})
    body = {"userId": office.ben.id, "kind": "deadline_reminder", "orderId": order["id"]}
    with expect_error("not_found"):
        await office.anna.post(f"/groups/{other_group['id']}/reminders", body)


async def test_orderer_reminds_a_member_with_unchecked_items(office, phones):
    order = await office.create_delivered_order(office.anna, {office.ben: 800})
    await send_reminder(office, office.anna, office.ben, "order_update", order)
    assert "Did your food arrive?" in await phones.receive_titles(office.ben)


async def test_member_who_checked_their_items_cannot_be_reminded(office):
    order = await office.create_delivered_order(office.anna, {office.ben: 800})
    await office.ben.post(f"/orders/{order['id']}/arrivals/confirm")
    with expect_error("reminder_not_needed"):
        await send_reminder(office, office.anna, office.ben, "order_update", order)
