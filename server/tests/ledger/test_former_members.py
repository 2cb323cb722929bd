import pytest

from tests.support.api_client import expect_error
from tests.support.members import update_member
from tests.support.money import add_correction, create_debt, report_payment, set_request_status
from tests.support.office import build_member_item


async def test_removed_creditor_corrects_and_confirms_a_debt(office):
    order = await create_debt(office, office.cara, office.ben, 850)
    await update_member(office, office.ben, status="removed")

    await add_correction(office.ben, order, office.cara, -100)
    assert await office.get_balances(office.ben) == {office.cara.id: 750}

    await set_request_status(office.ben, await report_payment(office, office.cara, office.ben, 750), "confirmed")
    assert await office.get_balances(office.cara) == {}


@pytest.mark.parametrize("suffix", ["", "/today", "/members", "/restaurants"])
async def test_removed_creditor_sees_nothing_else_of_the_group(office, suffix):
    await create_debt(office, office.cara, office.ben, 850)
    await update_member(office, office.ben, status="removed")

    with expect_error("not_found"):
        await office.ben.get(f"{office.path}{suffix}")


async def test_removed_orderer_settles_a_placed_order(office):
    order = await office.create_delivered_order(office.ben, {office.cara: 850})
    await update_member(office, office.ben, status="removed")

    await office.settle_order(office.ben, order)

    assert await office.get_balances(office.ben) == {office.cara.id: 850}


async def test_removed_orderer_cannot_correct_for_a_member_outside_the_order(office):
    order = await create_debt(office, office.cara, office.ben, 850)
    await update_member(office, office.ben, status="removed")

    with expect_error("not_found"):
        await add_correction(office.ben, order, office.anna, -1)


async def test_removed_orderer_cannot_add_an_item_for_a_member_outside_the_order(office):
    order = await office.create_delivered_order(office.ben, {office.cara: 850})
    await update_member(office, office.ben, status="removed")

    with expect_error("not_found"):
        await office.ben.post(f"/orders/{order['id']}/items", build_member_item(office.anna))
