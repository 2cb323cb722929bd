from uuid import UUID

from sqlalchemy import func, insert, select

from noonish.errors import ApiError, ErrorCode
from noonish.ledger.entries import append_entries, build_entry, get_debt_cents, is_entry_recorded
from noonish.ledger.models import EntryKind, LedgerEntry
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.orders.access import OrderContext, require_chargeable_user, require_status
from noonish.orders.models import UNSETTLED_STATUSES, DiffMode, Order, OrderItem, OrderStatus
from noonish.settlement.calculation import calculate_settlement
from noonish.settlement.models import OrderShare
from noonish.settlement.schemas import CorrectionInput, Settlement, SettlementInput, SettlementTerms


def preview_settlement(context: OrderContext, terms: SettlementTerms) -> Settlement:
    context.require_orderer()
    require_status(context.order, UNSETTLED_STATUSES)
    return calculate_settlement(context.order, terms)


async def settle_order(context: OrderContext, values: SettlementInput) -> Settlement:
    order = context.order
    settlement = preview_settlement(context, values)
    _validate_settlement(order, values, settlement)
    for name, value in values.model_dump(exclude={"items_version"}).items():
        setattr(order, name, value)
    order.status = OrderStatus.SETTLED
    order.handover = None
    if settlement.shares:
        share_rows = [{"order_id": order.id, **share.model_dump()} for share in settlement.shares]
        await context.session.execute(insert(OrderShare), share_rows)
        await append_entries(context, _build_settlement_entries(context, settlement))
    return settlement


async def add_correction(context: OrderContext, values: CorrectionInput) -> None:
    order = context.order
    context.require_orderer()
    require_status(order, [OrderStatus.SETTLED])
    entry = build_entry(EntryKind.CORRECTION, values.user_id, context.actor_id, values.amount_cents, order.id)
    entry.client_id, entry.note, entry.item_id = values.client_id, values.note, values.item_id
    if await is_entry_recorded(context, entry):
        return
    await _validate_correction(context, values)
    await append_entries(context, [entry])
    debt_cents = await get_debt_cents(context, debtor_id=values.user_id, creditor_id=context.actor_id)
    enqueue_notification(
        context, NotificationEvent.SHARE_CORRECTED, [values.user_id], order_id=order.id, amount_cents=debt_cents
    )


def _validate_settlement(order: Order, values: SettlementInput, settlement: Settlement) -> None:
    require_status(order, [OrderStatus.DELIVERED])
    if unchecked_user_ids := {str(item.user_id) for item in order.items if item.arrived_quantity is None}:
        raise ApiError(ErrorCode.ITEMS_UNCHECKED, f"users {sorted(unchecked_user_ids)} have unchecked items")
    if values.items_version != order.items_version:
        detail = f"itemsVersion {values.items_version} is not the order's version {order.items_version}"
        raise ApiError(ErrorCode.ITEMS_CHANGED, detail)
    if settlement.expected_total_cents < 0:
        raise ApiError(ErrorCode.TOTAL_NEGATIVE, f"items and fees sum to {settlement.expected_total_cents} cents")
    if settlement.difference_cents != 0 and values.diff_mode == DiffMode.EXPLAIN and not values.diff_note:
        raise ApiError(ErrorCode.DIFFERENCE_NOTE_REQUIRED, "diffMode explain requires diffNote")


def _build_settlement_entries(context: OrderContext, settlement: Settlement) -> list[LedgerEntry]:
    order, orderer_id = context.order, context.actor_id
    entries = [
        build_entry(EntryKind.SHARE, share.user_id, orderer_id, share.total_cents, order.id)
        for share in settlement.shares
    ]
    if order.paid_by_id:
        entries.append(
            build_entry(EntryKind.REIMBURSEMENT, orderer_id, order.paid_by_id, settlement.total_cents, order.id)
        )
    return [entry for entry in entries if entry.amount_cents > 0 and entry.debtor_id != entry.creditor_id]


async def _validate_correction(context: OrderContext, values: CorrectionInput) -> None:
    if values.amount_cents == 0 or values.user_id == context.actor_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "amountCents is 0, or userId is the orderer")
    if values.item_id:
        await _validate_refund(context, context.get_item(values.item_id), values.user_id)
    await require_chargeable_user(context, values.user_id)


async def _validate_refund(context: OrderContext, item: OrderItem, user_id: UUID) -> None:
    """A correction with an itemId refunds one unit, so an item has at most one for each arrived unit."""
    if item.user_id != user_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"item {item.id} does not belong to userId {user_id}")
    count_query = select(func.count()).where(LedgerEntry.order_id == context.order.id, LedgerEntry.item_id == item.id)
    if await context.session.scalar(count_query) == item.arrived_quantity:
        detail = f"all {item.arrived_quantity} arrived units of item {item.id} are refunded"
        raise ApiError(ErrorCode.ITEM_ALREADY_REFUNDED, detail)
