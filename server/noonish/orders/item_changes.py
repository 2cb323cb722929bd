"""The orderer's changes to any member's items, which are possible until settlement."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.errors import ApiError, ErrorCode
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.orders.access import OrderContext, require_chargeable_user, require_status
from noonish.orders.models import UNSETTLED_STATUSES, ItemChangeKind, OrderItem, OrderItemChange
from noonish.orders.own_items import create_item
from noonish.orders.schemas import ItemPriceInput, MemberItemInput


async def add_member_item(context: OrderContext, values: MemberItemInput) -> None:
    _require_editable(context)
    if _is_item_recorded(context, values):
        return
    await require_chargeable_user(context, values.user_id)
    item = await create_item(context, context.order, values.client_id, values.user_id, values)
    _record_changes(context, ItemChangeKind.ADDED, [item])


def remove_member_item(context: OrderContext, item_id: UUID) -> None:
    _require_editable(context)
    item = context.get_item(item_id)
    _record_changes(context, ItemChangeKind.REMOVED, [item])
    context.order.items.remove(item)
    context.order.items_version += 1


def set_item_prices(context: OrderContext, values: ItemPriceInput) -> None:
    _require_editable(context)
    items = [context.get_item(item_id) for item_id in dict.fromkeys(values.item_ids)]
    changed_items = [item for item in items if item.unit_price_cents != values.unit_price_cents]
    _record_changes(context, ItemChangeKind.PRICE_CHANGED, changed_items, values.unit_price_cents)
    for item in changed_items:
        item.unit_price_cents = values.unit_price_cents
        context.order.items_version += 1


async def restore_price_corrections(session: AsyncSession, item: OrderItem, removed_item_id: UUID) -> None:
    """Move the price corrections of a removed item to item, if that is the same dish of the same member."""
    corrections = await session.scalars(
        select(OrderItemChange)
        .filter_by(order_id=item.order_id, item_id=removed_item_id, user_id=item.user_id, item_name=item.name)
        .order_by(OrderItemChange.id)
    )
    for correction in corrections:
        if correction.corrected_price_cents is not None:
            correction.item_id = item.id
            item.unit_price_cents = correction.corrected_price_cents


def _require_editable(context: OrderContext) -> None:
    context.require_orderer()
    require_status(context.order, UNSETTLED_STATUSES)


def _is_item_recorded(context: OrderContext, values: MemberItemInput) -> bool:
    """Detect a repeated request by values.client_id, and reject a repetition whose member or dish was edited."""
    item = next((item for item in context.order.items if item.id == values.client_id), None)
    if item is None:
        return False
    expected_values = values.model_dump(include={"user_id", "menu_item_id", "quantity", "note"})
    if values.menu_item_id is None:
        expected_values |= {"name": values.custom_name, "unit_price_cents": values.unit_price_cents}
    if any(getattr(item, name) != value for name, value in expected_values.items()):
        raise ApiError(ErrorCode.ENTRY_ALREADY_RECORDED, f"clientId {item.id} was recorded with other values")
    return True


def _record_changes(
    context: OrderContext, kind: ItemChangeKind, items: list[OrderItem], corrected_price_cents: int | None = None
) -> None:
    """Store who changed items, and notify their owners."""
    context.session.add_all(
        OrderItemChange(
            order_id=context.order.id,
            item_id=item.id,
            user_id=item.user_id,
            actor_id=context.actor_id,
            kind=kind,
            item_name=item.name,
            unit_price_cents=item.unit_price_cents,
            corrected_price_cents=corrected_price_cents,
        )
        for item in items
    )
    recipient_ids = [item.user_id for item in items]
    enqueue_notification(context, NotificationEvent.ITEM_CHANGED, recipient_ids, order_id=context.order.id)
