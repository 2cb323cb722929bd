from uuid import uuid4

import pytest

from noonish.cleanup import delete_expired_rows
from tests.support.api_client import expect_error
from tests.support.members import get_member_values, leave_group, update_member
from tests.support.money import add_correction
from tests.support.reports import create_report, list_reports, resolve_report


async def report_and_resolve(office, target_type, target_id, resolution):
    await create_report(office, office.cara, target_type, target_id)
    report = (await list_reports(office))[0]
    await resolve_report(office.anna, report, resolution)
    return report


async def get_order(office):
    return (await office.get_today())["orders"][0]


async def list_resolutions(office):
    return [report["resolution"] for report in await list_reports(office)]


async def test_dismissing_keeps_the_message(office, message_id):
    await report_and_resolve(office, "message", message_id, "dismissed")

    assert len((await get_order(office))["messages"]) == 1
    assert await list_resolutions(office) == ["dismissed"]


async def test_removing_content_deletes_the_message(office, message_id):
    await report_and_resolve(office, "message", message_id, "content_removed")

    assert (await get_order(office))["messages"] == []


async def test_removing_a_note_keeps_its_item(office, order):
    item_id = await office.add_item(office.ben, order, note="Insult")

    await report_and_resolve(office, "note", item_id, "content_removed")

    assert [item["note"] for item in (await get_order(office))["items"]] == [None]


async def test_removing_a_corrections_note_keeps_its_amount(office):
    order = await office.create_settled_order(office.ben, {office.cara: 800})
    correction_id = str(uuid4())
    await add_correction(office.ben, order, office.cara, 150, clientId=correction_id, note="Insult")

    await report_and_resolve(office, "note", correction_id, "content_removed")

    [correction] = (await get_order(office))["corrections"]
    assert (correction["id"], correction["note"], correction["amountCents"]) == (correction_id, None, 150)


async def test_removing_a_corrections_note_changes_the_ledger_revision(office):
    order = await office.create_settled_order(office.ben, {office.cara: 800})
    correction_id = str(uuid4())
    await add_correction(office.ben, order, office.cara, 150, clientId=correction_id, note="Insult")
    previous_revision = (await office.get_today())["ledgerRevision"]

    await report_and_resolve(office, "note", correction_id, "content_removed")

    assert (await office.get_today())["ledgerRevision"] > previous_revision


async def test_removing_a_difference_note_keeps_the_receipt_total(office):
    terms = {"receiptTotalCents": 900, "diffMode": "explain"}
    order = await office.create_settled_order(office.ben, {office.cara: 800}, diff_note="Insult", **terms)

    await report_and_resolve(office, "note", order["id"], "content_removed")

    order = await get_order(office)
    assert (order["diffNote"], order["receiptTotalCents"]) == (None, 900)


async def test_note_rewritten_since_the_report_is_not_removed(office, order):
    item_id = await office.add_item(office.ben, order, note="Insult")
    await create_report(office, office.cara, "note", item_id)
    changes = {"orderId": order["id"], "itemId": item_id, "quantity": 1, "note": "No nuts"}
    await office.submit_operation(office.ben, "update_item", **changes)
    [report] = await list_reports(office)

    await resolve_report(office.anna, report, "content_removed")

    assert [item["note"] for item in (await get_order(office))["items"]] == ["No nuts"]


async def test_removing_a_restaurant_archives_it(office):
    await report_and_resolve(office, "restaurant", office.restaurant["id"], "content_removed")

    assert (await office.anna.get(f"/restaurants/{office.restaurant['id']}"))["archived"]


async def test_removing_the_author_also_deletes_the_message(office, message_id):
    await report_and_resolve(office, "message", message_id, "member_removed")

    assert list(await get_member_values(office, "status")) == ["anna", "cara"]
    assert (await get_order(office))["messages"] == []


async def test_member_who_left_before_the_removal_needs_approval_to_return(office):
    await leave_group(office, office.ben)
    await report_and_resolve(office, "member", office.ben.id, "member_removed")

    await office.add_member(office.ben)

    assert (await get_member_values(office, "status"))["ben"] == "pending"


@pytest.mark.parametrize(
    ("resolution", "expected"), [("content_removed", ["content_removed"] * 2), ("dismissed", [None, "dismissed"])]
)
async def test_only_a_removal_resolves_other_reports_of_the_text(office, message_id, resolution, expected):
    await create_report(office, office.anna, "message", message_id)

    await report_and_resolve(office, "message", message_id, resolution)

    assert await list_resolutions(office) == expected


async def test_repeated_removal_does_not_remove_a_readmitted_member(office):
    report = await report_and_resolve(office, "member", office.ben.id, "member_removed")
    await office.add_member(office.ben)
    await office.anna.patch(f"{office.path}/members/{office.ben.id}", {"status": "active"})

    await resolve_report(office.anna, report, "member_removed")

    assert (await get_member_values(office, "status"))["ben"] == "active"


async def test_removal_ends_the_join_request_of_a_reported_former_member(office, message_id):
    await update_member(office, office.ben, status="removed")
    await office.add_member(office.ben)

    await report_and_resolve(office, "message", message_id, "member_removed")

    assert list(await get_member_values(office, "status")) == ["anna", "cara"]


async def test_second_resolution_is_refused(office, message_id):
    report = await report_and_resolve(office, "message", message_id, "dismissed")

    with expect_error("report_resolved"):
        await resolve_report(office.anna, report, "content_removed")


async def test_restaurant_report_cannot_remove_a_member(office):
    with expect_error("invalid_request"):
        await report_and_resolve(office, "restaurant", office.restaurant["id"], "member_removed")


async def test_resolved_report_is_deleted_after_30_days_and_an_open_one_stays(office, services, clock, message_id):
    await report_and_resolve(office, "message", message_id, "dismissed")
    await create_report(office, office.cara, "member", office.ben.id)

    clock.advance_time(days=30)
    await delete_expired_rows(services)

    assert await list_resolutions(office) == [None]
