import json

import pytest

from noonish.notifications.kinds import NotificationEvent
from tests.support.api_client import expect_error
from tests.support.database import get_notified_user_ids
from tests.support.members import enable_discovery, request_to_join, update_member
from tests.support.office import create_office
from tests.support.reports import add_message, create_report, list_reports, resolve_report


async def test_admin_sees_the_text_author_and_reason_of_a_reported_message(office, message_id):
    await create_report(office, office.cara, "message", message_id, comment="Second time")

    [report] = await list_reports(office)

    assert (report["reportedText"], report["reason"], report["comment"]) == ("Insult", "offensive", "Second time")
    assert report["reportedUser"] == {"id": office.ben.id, "displayName": "ben"}


async def test_report_keeps_the_note_after_its_item_is_removed(office, order):
    item_id = await office.add_item(office.ben, order, note="Insult")
    await create_report(office, office.cara, "note", item_id)

    await office.submit_operation(office.ben, "remove_item", orderId=order["id"], itemId=item_id)

    assert [report["reportedText"] for report in await list_reports(office)] == ["Insult"]


async def test_report_keeps_the_name_after_the_member_changes_it(office):
    await create_report(office, office.cara, "member", office.ben.id)

    await office.ben.patch("/me", {"displayName": "Benjamin"})

    [report] = await list_reports(office)
    assert (report["reportedText"], report["reportedUser"]["displayName"]) == ("ben", "Benjamin")


async def test_restaurant_report_has_no_reported_user(office):
    await create_report(office, office.cara, "restaurant", office.restaurant["id"])

    [report] = await list_reports(office)

    assert (report["reportedText"], report["reportedUser"]) == ("Lucia", None)


async def test_repeated_report_is_stored_and_notified_once(office, services, message_id):
    for _ in range(2):
        await create_report(office, office.cara, "message", message_id)

    assert len(await list_reports(office)) == 1
    assert await get_notified_user_ids(services, NotificationEvent.REPORT_CREATED) == [office.anna.id]


async def test_reported_sole_admin_learns_nothing_about_the_reporter(office, order):
    message_id = await add_message(office.anna, order, "Insult")
    await create_report(office, office.cara, "message", message_id, comment="Signed, cara")

    responses = [await office.anna.get(path) for path in (f"{office.path}/reports", "/me/notifications", "/me/export")]

    text = json.dumps(responses)
    assert "Insult" in text
    assert "New report" in text
    assert office.cara.id not in text
    assert "cara" not in text


async def test_report_of_an_admin_goes_to_the_other_admins_only(office, services):
    await update_member(office, office.ben, role="admin")

    await create_report(office, office.cara, "member", office.anna.id)

    assert await list_reports(office, office.anna) == []
    assert len(await list_reports(office, office.ben)) == 1
    assert await get_notified_user_ids(services, NotificationEvent.REPORT_CREATED) == [office.ben.id]


async def test_reported_admin_cannot_dismiss_while_another_admin_exists(office):
    await update_member(office, office.ben, role="admin")
    await create_report(office, office.cara, "member", office.anna.id)
    [report] = await list_reports(office, office.ben)

    with expect_error("not_found"):
        await resolve_report(office.anna, report, "dismissed")


async def test_own_message_cannot_be_reported(office, message_id):
    with expect_error("invalid_request"):
        await create_report(office, office.ben, "message", message_id)


async def test_item_without_a_note_cannot_be_reported(office, order):
    item_id = await office.add_item(office.ben, order)

    with expect_error("not_found"):
        await create_report(office, office.cara, "note", item_id)


async def test_pending_member_cannot_be_reported(office, sign_in):
    dave = await sign_in("dave@acme.example")
    await enable_discovery(office)
    await request_to_join(office, dave)

    with expect_error("not_found"):
        await create_report(office, office.cara, "member", dave.id)


@pytest.mark.parametrize("target_type", ["message", "note", "member", "restaurant"])
async def test_target_in_another_group_is_not_found(office, sign_in, order, message_id, target_type):
    other_office = await create_office(sign_in, "other.example")
    target_ids = {
        "message": message_id,
        "note": await office.add_item(office.ben, order, note="Insult"),
        "member": office.ben.id,
        "restaurant": office.restaurant["id"],
    }

    with expect_error("not_found"):
        await create_report(other_office, other_office.anna, target_type, target_ids[target_type])


async def test_report_31_of_a_day_is_rate_limited(office, message_id):
    for _ in range(30):
        await create_report(office, office.cara, "message", message_id)

    with expect_error("rate_limited"):
        await create_report(office, office.cara, "message", message_id)
