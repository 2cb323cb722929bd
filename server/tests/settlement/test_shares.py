from collections import Counter

import pytest

from tests.support.money import get_totals, list_entries, set_arrived_quantity


@pytest.fixture
async def order(office):
    """A delivered order of anna's, in which each of the three members has an item of 800 cents."""
    return await office.create_delivered_order(office.anna, {office.anna: 800, office.ben: 800, office.cara: 800})


async def test_split_by_value_allocates_the_fees_by_subtotal(office):
    prices = {office.ben: 1000, office.cara: 3000}

    order = await office.create_settled_order(office.anna, prices, deliveryFeeCents=400, splitMode="by_value")

    assert get_totals(order) == {office.ben.id: 1100, office.cara.id: 3300}


async def test_split_by_value_falls_back_to_per_head_for_free_items(office):
    prices = {office.ben: 0, office.cara: 0}

    order = await office.create_settled_order(office.anna, prices, deliveryFeeCents=400, splitMode="by_value")

    assert get_totals(order) == {office.ben.id: 200, office.cara.id: 200}


@pytest.mark.parametrize(
    ("terms", "expected_totals"),
    [
        ({"deliveryFeeCents": 100}, [833, 833, 834]),
        ({"discountCents": 100}, [766, 767, 767]),
        ({"deliveryFeeCents": 290, "serviceFeeCents": 110, "tipCents": 400, "discountCents": 200}, [1000] * 3),
        ({"receiptTotalCents": 2300}, [766, 767, 767]),
    ],
)
async def test_split_per_head_rounds_by_largest_remainder(office, order, terms, expected_totals):
    settlement = await office.settle_order(office.anna, order, **terms)

    assert sorted(get_totals(settlement).values()) == expected_totals


async def test_split_difference_sums_exactly(office, order):
    settlement = await office.settle_order(office.anna, order, receiptTotalCents=2500)

    assert sorted(share["differenceCents"] for share in settlement["shares"]) == [33, 33, 34]


async def test_split_difference_follows_the_split_mode(office):
    prices = {office.ben: 1000, office.cara: 3000}

    order = await office.create_settled_order(office.anna, prices, receiptTotalCents=4400, splitMode="by_value")

    assert get_totals(order) == {office.ben.id: 1100, office.cara.id: 3300}


async def test_extra_cent_rotates_between_orders(office):
    fees_by_user = Counter()
    for _ in range(30):
        office.anna.clock.advance_time(days=1)
        prices = {office.anna: 800, office.ben: 800, office.cara: 800}
        order = await office.create_settled_order(office.anna, prices, deliveryFeeCents=100)
        fees_by_user.update({share["userId"]: share["feesCents"] for share in order["shares"]})

    assert list(fees_by_user.values()) == [1000, 1000, 1000]


async def test_share_reports_its_part_of_the_discount(office, order):
    settlement = await office.settle_order(office.anna, order, deliveryFeeCents=600, discountCents=150)

    assert {(share["feesCents"], share["discountCents"]) for share in settlement["shares"]} == {(150, 50)}


async def test_orderer_absorbs_an_explained_difference(office, order):
    settlement = await office.settle_order(office.anna, order, "Bag", receiptTotalCents=2500, diffMode="explain")

    assert get_totals(settlement) == {office.anna.id: 900, office.ben.id: 800, office.cara.id: 800}


async def test_orderer_without_items_absorbs_an_explained_difference(office):
    terms = {"receiptTotalCents": 900, "diffMode": "explain", "diff_note": "Bag"}

    order = await office.create_settled_order(office.anna, {office.ben: 800}, **terms)

    assert get_totals(order) == {office.anna.id: 100, office.ben.id: 800}


async def test_member_without_an_arrived_unit_pays_neither_items_nor_fees(office, order):
    await set_arrived_quantity(office.ben, order, 0)

    settlement = await office.settle_order(office.anna, order, deliveryFeeCents=300)

    assert get_totals(settlement) == {office.anna.id: 950, office.cara.id: 950}


async def test_partly_arrived_item_is_charged_by_arrived_units(office):
    order = await office.start_order(office.anna)
    await office.add_item(office.ben, order, 300, quantity=3)
    await office.set_status(office.anna, order, "locked", "delivered")
    await set_arrived_quantity(office.ben, await office.ben.get(f"/orders/{order['id']}"), 2)

    assert get_totals(await office.settle_order(office.anna, order)) == {office.ben.id: 600}


async def test_nobody_owes_anything_without_participants(office):
    order = await office.create_delivered_order(office.anna, {office.ben: 800})
    await set_arrived_quantity(office.ben, order, 0)

    await office.settle_order(office.anna, order, deliveryFeeCents=300)

    assert await office.get_balances(office.anna) == {}


async def test_negative_share_is_owed_by_the_orderer(office):
    await office.create_settled_order(office.anna, {office.ben: 100, office.cara: 2000}, discountCents=600)

    assert await office.get_balances(office.anna) == {office.ben.id: -200, office.cara.id: 1700}


async def test_own_share_and_zero_share_write_no_entry(office):
    await office.create_settled_order(office.anna, {office.anna: 800, office.ben: 0, office.cara: 500})

    assert await list_entries(office, office.anna) == [("share", 500)]


async def test_members_see_saved_fees_in_their_share_while_collecting(office):
    order = await office.start_order(office.anna)
    await office.add_item(office.ben, order, 800)
    await office.add_item(office.cara, order, 400)

    await office.anna.patch(f"/orders/{order['id']}", {"deliveryFeeCents": 300})

    assert get_totals(await office.ben.get(f"/orders/{order['id']}")) == {office.ben.id: 950, office.cara.id: 550}
