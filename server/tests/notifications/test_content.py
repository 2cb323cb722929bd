from string import Formatter
from uuid import uuid4

import pytest

from noonish.localization import Locale, load_catalog
from noonish.notifications.kinds import EVENT_DEFINITIONS, NotificationEvent
from tests.notifications.helpers import request_payment
from tests.support.money import report_payment


def get_placeholders_by_key(locale):
    return {
        key: {field for _, field, _, _ in Formatter().parse(text) if field}
        for key, text in load_catalog(locale).items()
    }


@pytest.mark.parametrize("locale", Locale)
def test_catalog_has_the_keys_and_placeholders_of_the_english_one(locale):
    assert get_placeholders_by_key(locale) == get_placeholders_by_key(Locale.EN)


def test_every_event_has_a_definition_and_a_title():
    assert set(EVENT_DEFINITIONS) == set(NotificationEvent)
    assert {f"{event}.title" for event in NotificationEvent} <= set(load_catalog(Locale.EN))


async def test_text_and_amount_are_in_the_language_of_the_recipient(office, phones):
    await office.ben.patch("/me", {"locale": "de"})
    await request_payment(office)
    assert await phones.receive_titles(office.ben, "payment_waiting") == ["anna bittet dich um 8,00\xa0€"]


async def test_name_is_read_at_delivery(office, phones):
    await request_payment(office)
    await office.anna.patch("/me", {"displayName": "Anna Berg"})
    assert await phones.receive_titles(office.ben, "payment_waiting") == ["Anna Berg asks you to pay €8.00"]


async def test_payment_request_names_the_net_amount(office, phones):
    await office.create_settled_order(office.ben, {office.anna: 300})
    await request_payment(office)
    assert await phones.receive_titles(office.ben, "payment_waiting") == ["anna asks you to pay €5.00"]


async def test_marked_payment_has_the_arguments_for_its_confirmation(office, phones):
    request = await request_payment(office)
    await report_payment(office, office.ben, office.anna, 500)
    [content] = await phones.receive_messages(office.anna)
    assert (content.title, content.category) == ("ben marked €5.00 as paid", "payment_confirmation")
    assert (content.data["paymentRequestId"], content.data["amountCents"]) == (request["id"], "500")


@pytest.mark.parametrize(
    ("amount_cents", "expected_body"),
    [
        (100, "You now owe anna €6.00 in total."),
        (-500, "You and anna are now settled up."),
        (-700, "anna now owes you €2.00 in total."),
    ],
)
async def test_correction_names_the_net_balance(office, phones, amount_cents, expected_body):
    await office.create_settled_order(office.ben, {office.anna: 300})
    order = await office.create_settled_order(office.anna, {office.ben: 800})
    correction = {"clientId": str(uuid4()), "userId": office.ben.id, "amountCents": amount_cents, "note": "Price"}
    await office.anna.post(f"/orders/{order['id']}/corrections", correction)
    [content] = await phones.receive_messages(office.ben, "payment_waiting")
    assert content.body == expected_body


async def test_link_names_the_screen_and_the_group(office, phones):
    order = await office.create_delivered_order(office.anna, {office.ben: 800})
    [content] = await phones.receive_messages(office.ben)
    assert content.data["link"] == f"/app/orders/{order['id']}/arrival?groupId={office.group['id']}"


async def test_reorder_is_offered_only_to_members_with_previous_items(office, phones):
    await office.create_settled_order(office.anna, {office.ben: 800})
    await office.start_order(office.anna)
    assert [content.category for content in await phones.receive_messages(office.ben, "poll_start")] == ["reorder"]
    assert [content.category for content in await phones.receive_messages(office.cara, "poll_start")] == ["order"]


async def test_handover_offer_can_be_accepted(office, phones):
    order = await office.start_order(office.anna)
    await office.anna.post(f"/orders/{order['id']}/handover", {"recipientId": office.ben.id})
    [content] = await phones.receive_messages(office.ben, "order_update")
    assert (content.category, content.data["orderId"]) == ("handover", order["id"])


async def test_join_request_names_the_member_to_approve(office, phones, sign_in):
    await office.anna.patch(office.path, {"domain": "acme.example", "domainDiscovery": True})
    dan = await sign_in("dan@acme.example")
    await dan.post(f"{office.path}/join-requests")
    [content] = await phones.receive_messages(office.anna)
    assert (content.title, content.data["actorId"]) == ("dan wants to join Acme", dan.id)
