from fractions import Fraction
from uuid import UUID

from hypothesis import assume, given
from hypothesis import strategies as st

from noonish.limits import MAX_AMOUNT_CENTS, MAX_QUANTITY
from noonish.orders.models import DiffMode, Order, OrderItem, SplitMode
from noonish.settlement.allocation import allocate_cents
from noonish.settlement.calculation import calculate_settlement
from noonish.settlement.schemas import SettlementTerms

ORDERER_ID = UUID(int=0)

cents = st.integers(0, MAX_AMOUNT_CENTS)
signed_cents = st.integers(-MAX_AMOUNT_CENTS, MAX_AMOUNT_CENTS)
weight_lists = st.lists(cents, min_size=1, max_size=40)
rotations = st.integers(0, 10_000)
settlement_terms = st.builds(
    SettlementTerms,
    deliveryFeeCents=cents,
    serviceFeeCents=cents,
    tipCents=cents,
    discountCents=cents,
    splitMode=st.sampled_from(SplitMode),
    receiptTotalCents=st.none() | cents,
    diffMode=st.sampled_from(DiffMode),
)


@st.composite
def generate_item(draw):
    quantity = draw(st.integers(1, MAX_QUANTITY))
    return {
        "user_id": UUID(int=draw(st.integers(0, 7))),
        "unit_price_cents": draw(cents),
        "quantity": quantity,
        "arrived_quantity": draw(st.integers(0, quantity)),
    }


item_lists = st.lists(generate_item(), min_size=1, max_size=12)


def settle_items(items, terms):
    order = Order(
        orderer_id=ORDERER_ID, sequence_number=5, items_version=0, items=[OrderItem(**item) for item in items]
    )
    return calculate_settlement(order, terms)


@given(signed_cents, weight_lists, rotations)
def test_parts_sum_to_the_amount(amount_cents, weights, rotation):
    assert sum(allocate_cents(amount_cents, weights, rotation)) == amount_cents


@given(signed_cents, weight_lists.filter(any), rotations)
def test_each_part_is_within_one_cent_of_the_exact_fraction(amount_cents, weights, rotation):
    for part, weight in zip(allocate_cents(amount_cents, weights, rotation), weights, strict=True):
        assert abs(part - Fraction(amount_cents * weight, sum(weights))) < 1


@given(signed_cents, st.integers(1, 12))
def test_equal_weights_pay_equally_over_one_rotation_cycle(amount_cents, part_count):
    allocations = [allocate_cents(amount_cents, [1] * part_count, rotation) for rotation in range(part_count)]

    assert [sum(parts) for parts in zip(*allocations, strict=True)] == [amount_cents] * part_count


@given(item_lists, settlement_terms)
def test_shares_sum_to_the_total_paid(items, terms):
    assume(any(item["arrived_quantity"] for item in items))
    items_cents = sum(item["arrived_quantity"] * item["unit_price_cents"] for item in items)
    fees_cents = terms.delivery_fee_cents + terms.service_fee_cents + terms.tip_cents - terms.discount_cents
    expected_cents = items_cents + fees_cents if terms.receipt_total_cents is None else terms.receipt_total_cents

    assert sum(share.total_cents for share in settle_items(items, terms).shares) == expected_cents


@given(item_lists, settlement_terms)
def test_missing_units_cost_the_same_as_units_that_were_not_ordered(items, terms):
    arrived_items = [item | {"quantity": item["arrived_quantity"]} for item in items if item["arrived_quantity"]]

    assert settle_items(items, terms).shares == settle_items(arrived_items, terms).shares


@given(item_lists, settlement_terms)
def test_shares_do_not_depend_on_the_order_of_the_items(items, terms):
    assert settle_items(items, terms).shares == settle_items(items[::-1], terms).shares
