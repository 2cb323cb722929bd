"""Computes who pays what. Estimates, previews and settlements all use calculate_settlement."""

from collections import defaultdict
from uuid import UUID

from noonish.orders.models import DiffMode, Order, OrderItem, SplitMode
from noonish.settlement.allocation import allocate_cents
from noonish.settlement.schemas import Settlement, SettlementTerms, Share


def calculate_settlement(order: Order, terms: SettlementTerms) -> Settlement:
    subtotals = _calculate_subtotals(order.items)
    items_cents = sum(subtotals.values())
    fees_cents = terms.delivery_fee_cents + terms.service_fee_cents + terms.tip_cents - terms.discount_cents
    expected_total_cents = items_cents + fees_cents
    total_cents = expected_total_cents if terms.receipt_total_cents is None else terms.receipt_total_cents
    difference_cents = total_cents - expected_total_cents
    return Settlement(
        items_version=order.items_version,
        items_cents=items_cents,
        missing_items_cents=sum(item.quantity * item.unit_price_cents for item in order.items) - items_cents,
        fees_cents=fees_cents,
        expected_total_cents=expected_total_cents,
        difference_cents=difference_cents,
        total_cents=total_cents,
        shares=_calculate_shares(order, terms, subtotals, fees_cents, difference_cents) if subtotals else [],
    )


def _calculate_subtotals(items: list[OrderItem]) -> dict[UUID, int]:
    """Return the item total of each participant: a member with a unit that arrived or is still unchecked."""
    subtotals: dict[UUID, int] = defaultdict(int)
    for item in items:
        charged_quantity = item.quantity if item.arrived_quantity is None else item.arrived_quantity
        if charged_quantity > 0:
            subtotals[item.user_id] += charged_quantity * item.unit_price_cents
    return dict(subtotals)


def _calculate_shares(
    order: Order, terms: SettlementTerms, subtotals: dict[UUID, int], fees_cents: int, difference_cents: int
) -> list[Share]:
    participant_ids = sorted(subtotals)
    weights = [subtotals[user_id] if terms.split_mode == SplitMode.BY_VALUE else 1 for user_id in participant_ids]

    def split_amount(amount_cents: int) -> dict[UUID, int]:
        return dict(zip(participant_ids, allocate_cents(amount_cents, weights, order.sequence_number), strict=True))

    fees, discounts = split_amount(fees_cents), split_amount(terms.discount_cents)
    if terms.diff_mode == DiffMode.EXPLAIN and difference_cents != 0 and order.orderer_id:
        # The orderer has a share with the difference even if they are not a participant.
        differences = {order.orderer_id: difference_cents}
    else:
        differences = split_amount(difference_cents)
    return [
        Share(
            user_id=user_id,
            items_cents=subtotals.get(user_id, 0),
            fees_cents=fees.get(user_id, 0),
            discount_cents=discounts.get(user_id, 0),
            difference_cents=differences.get(user_id, 0),
            total_cents=subtotals.get(user_id, 0) + fees.get(user_id, 0) + differences.get(user_id, 0),
        )
        for user_id in sorted({*subtotals, *differences})
    ]
