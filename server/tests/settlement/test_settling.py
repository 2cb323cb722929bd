import asyncio

import pytest

from tests.support.api_client import ProblemError, expect_error
from tests.support.money import find_item_id, get_totals, list_entries, prepare_settlement, set_arrived_quantity
from tests.support.office import NO_FEES


@pytest.fixture
async def order(office):
    return await office.create_delivered_order(office.anna, {office.ben: 800, office.cara: 400})


@pytest.fixture
def path(order):
    return f"/orders/{order['id']}"


async def test_preview_stores_nothing(office, order, path):
    await office.anna.post(f"{path}/settlement/preview", NO_FEES | {"tipCents": 200})

    assert await office.anna.get(path) == order


async def test_preview_reports_the_price_of_missing_items(office, order, path):
    await set_arrived_quantity(office.ben, order, 0)

    preview = await office.anna.post(f"{path}/settlement/preview", NO_FEES | {"receiptTotalCents": 1250})

    assert (preview["missingItemsCents"], preview["differenceCents"]) == (800, 850)


async def test_settlement_stores_the_previewed_shares(office, order, path):
    terms = {"deliveryFeeCents": 101, "splitMode": "by_value"}
    preview = await office.anna.post(f"{path}/settlement/preview", NO_FEES | terms)

    await office.settle_order(office.anna, order, **terms)

    settled_order = await office.ben.get(path)
    assert (settled_order["status"], settled_order["shares"]) == ("settled", preview["shares"])
    assert await office.get_balances(office.anna) == get_totals(preview)


async def test_only_the_orderer_previews(office, path):
    with expect_error("orderer_required"):
        await office.ben.post(f"{path}/settlement/preview", NO_FEES)


async def test_only_the_orderer_settles(office, order, path):
    body = await prepare_settlement(office.anna, order)

    with expect_error("orderer_required"):
        await office.ben.post(f"{path}/settlement", body)


async def test_settlement_requires_delivery(office):
    order = await office.start_order(office.anna)

    with expect_error("order_status_invalid"):
        await office.anna.post(f"/orders/{order['id']}/settlement", NO_FEES | {"itemsVersion": 0})


async def test_unchecked_items_block_the_settlement_and_name_their_owners(office, order, path):
    await set_arrived_quantity(office.ben, order, 1)

    with expect_error("items_unchecked") as error_info:
        await office.anna.post(f"{path}/settlement", NO_FEES | {"itemsVersion": order["itemsVersion"] + 1})

    assert office.cara.id in error_info.value.detail
    assert office.ben.id not in error_info.value.detail


async def test_arrival_change_after_the_preview_is_refused(office, order, path):
    body = await prepare_settlement(office.anna, order)
    await set_arrived_quantity(office.ben, order, 0)

    with expect_error("items_changed"):
        await office.anna.post(f"{path}/settlement", body)


async def test_price_change_after_the_preview_is_refused(office, order, path):
    body = await prepare_settlement(office.anna, order)
    await office.anna.put(f"{path}/item-prices", {"itemIds": [find_item_id(order, office.ben)], "unitPriceCents": 900})

    with expect_error("items_changed"):
        await office.anna.post(f"{path}/settlement", body)


async def test_negative_total_is_refused(office, order):
    with expect_error("total_negative"):
        await office.settle_order(office.anna, order, discountCents=1201)


@pytest.mark.parametrize("note", [None, "  "])
async def test_explained_difference_requires_a_note(office, order, note):
    with expect_error("difference_note_required"):
        await office.settle_order(office.anna, order, note, receiptTotalCents=1300, diffMode="explain")


async def test_members_see_the_explanation(office, order, path):
    await office.settle_order(office.anna, order, "Bag fee", receiptTotalCents=1300, diffMode="explain")

    assert (await office.ben.get(path))["diffNote"] == "Bag fee"


@pytest.mark.parametrize("tip_cents", [-1, 1_000_001, 1.5, "100"])
async def test_invalid_fee_is_refused(office, order, tip_cents):
    with expect_error("invalid_request"):
        await office.settle_order(office.anna, order, tipCents=tip_cents)


async def test_concurrent_settlements_write_one_entry_per_debtor(office, order, path):
    body = await prepare_settlement(office.anna, order)

    requests = [office.anna.post(f"{path}/settlement", body) for _ in range(2)]
    results = await asyncio.gather(*requests, return_exceptions=True)

    assert [result.code for result in results if isinstance(result, ProblemError)] == ["order_settled"]
    assert sorted(await list_entries(office, office.anna)) == [("share", 400), ("share", 800)]
