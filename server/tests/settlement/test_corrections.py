import asyncio
from uuid import uuid4

import pytest

from tests.support.api_client import expect_error
from tests.support.money import (
    add_correction,
    create_debt,
    find_item_id,
    list_entries,
    list_notified_amounts,
    set_arrived_quantity,
)


@pytest.fixture
async def order(office):
    return await office.create_settled_order(office.anna, {office.anna: 500, office.ben: 850})


@pytest.mark.parametrize("amount_cents", [-101, 50])
async def test_correction_appends_an_entry(office, order, amount_cents):
    await add_correction(office.anna, order, office.ben, amount_cents)

    assert await list_entries(office, office.anna) == [("share", 850), ("correction", amount_cents)]


async def test_order_lists_the_correction_beside_unchanged_shares(office, order):
    await add_correction(office.anna, order, office.ben, -100, note="Cold soup")

    corrected_order = await office.ben.get(f"/orders/{order['id']}")

    [correction] = corrected_order["corrections"]
    assert (correction["userId"], correction["amountCents"], correction["note"]) == (office.ben.id, -100, "Cold soup")
    assert corrected_order["shares"] == order["shares"]


async def test_notification_has_the_net_debt(office, order, services):
    await create_debt(office, office.anna, office.ben, 200)

    await add_correction(office.anna, order, office.ben, -100)

    assert await list_notified_amounts(services, "share_corrected") == [(office.ben.id, 550)]


async def test_repeated_request_writes_one_entry(office, order):
    fields = {"clientId": str(uuid4()), "itemId": find_item_id(order, office.ben)}

    await asyncio.gather(*(add_correction(office.anna, order, office.ben, -850, **fields) for _ in range(2)))

    assert await list_entries(office, office.anna) == [("share", 850), ("correction", -850)]


async def test_repeated_request_with_another_amount_is_refused(office, order):
    client_id = str(uuid4())
    await add_correction(office.anna, order, office.ben, -100, clientId=client_id)

    with expect_error("entry_already_recorded"):
        await add_correction(office.anna, order, office.ben, -200, clientId=client_id)


async def test_unit_is_refunded_only_once(office, order):
    item_id = find_item_id(order, office.ben)
    await add_correction(office.anna, order, office.ben, -850, itemId=item_id)

    with expect_error("item_already_refunded"):
        await add_correction(office.anna, order, office.ben, -850, itemId=item_id)


async def test_unit_that_was_not_charged_is_not_refunded(office):
    order = await office.create_delivered_order(office.anna, {office.ben: 850})
    await set_arrived_quantity(office.ben, order, 0)
    await office.settle_order(office.anna, order)

    with expect_error("item_already_refunded"):
        await add_correction(office.anna, order, office.ben, -850, itemId=find_item_id(order, office.ben))


async def test_item_of_another_member_is_refused(office, order):
    with expect_error("invalid_request"):
        await add_correction(office.anna, order, office.ben, -500, itemId=find_item_id(order, office.anna))


async def test_member_without_items_can_be_charged(office, order):
    await add_correction(office.anna, order, office.cara, 300)

    assert await office.get_balances(office.cara) == {office.anna.id: -300}


async def test_non_member_cannot_be_charged(office, order, sign_in):
    with expect_error("member_inactive"):
        await add_correction(office.anna, order, await sign_in("dan@other.example"), 300)


async def test_only_the_orderer_corrects(office, order):
    with expect_error("orderer_required"):
        await add_correction(office.ben, order, office.anna, 100)


async def test_correction_requires_a_settled_order(office):
    order = await office.create_delivered_order(office.anna, {office.ben: 850})

    with expect_error("order_status_invalid"):
        await add_correction(office.anna, order, office.ben, -100)


async def test_orderer_cannot_correct_their_own_share(office, order):
    with expect_error("invalid_request"):
        await add_correction(office.anna, order, office.anna, -100)


@pytest.mark.parametrize(("amount_cents", "note"), [(0, "Cold"), (-1_000_001, "Cold"), (-100, " "), (-100, "🍕" * 201)])
async def test_invalid_correction_is_refused(office, order, amount_cents, note):
    with expect_error("invalid_request"):
        await add_correction(office.anna, order, office.ben, amount_cents, note=note)
