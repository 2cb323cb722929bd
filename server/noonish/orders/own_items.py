"""A member's own items and opt-outs in a collecting order."""

from uuid import UUID

from sqlalchemy import func, select

from noonish.errors import ApiError, ErrorCode, require_within_limit
from noonish.groups.access import GroupContext, MemberContext, build_not_found_error
from noonish.groups.opt_outs import remove_day_opt_out
from noonish.limits import MAX_ORDER_ITEMS
from noonish.orders.access import list_orders_by_status
from noonish.orders.models import Order, OrderItem, OrderStatus
from noonish.orders.schemas import ItemInput, ItemUpdate
from noonish.restaurants.models import MenuItem


async def get_collecting_order(context: GroupContext, order_id: UUID) -> Order:
    order = await context.session.get(Order, order_id)
    if order is None or order.group_id != context.group.id:
        raise build_not_found_error()
    if order.status == OrderStatus.CANCELLED and context.now < order.deadline:
        raise ApiError(ErrorCode.ORDER_CANCELLED, f"order {order.id} is cancelled")
    if not order.is_collecting(context.now):
        raise ApiError(ErrorCode.ORDER_LOCKED, f"order {order.id} is already locked")
    return order


async def create_item(
    context: GroupContext, order: Order, item_id: UUID, user_id: UUID, values: ItemInput
) -> OrderItem:
    """Add an item with a copy of the menu item's current name and price, or with the custom name and price."""
    count_query = select(func.count()).where(OrderItem.order_id == order.id)
    require_within_limit((await context.session.scalars(count_query)).one() + 1, MAX_ORDER_ITEMS, "order item")
    item = OrderItem(
        id=item_id,
        order_id=order.id,
        restaurant_id=order.restaurant_id,
        user_id=user_id,
        menu_item_id=values.menu_item_id,
        quantity=values.quantity,
        note=values.note,
    )
    if values.menu_item_id:
        menu_item = await context.session.get(MenuItem, values.menu_item_id)
        if menu_item is None or menu_item.restaurant_id != order.restaurant_id or not menu_item.active:
            raise ApiError(ErrorCode.MENU_ITEM_UNAVAILABLE, f"the menu has no item {values.menu_item_id}")
        item.name, item.unit_price_cents = menu_item.name, menu_item.price_cents
        item.dish_number = menu_item.dish_number
    elif values.custom_name and values.unit_price_cents is not None:
        item.name, item.unit_price_cents = values.custom_name, values.unit_price_cents
    else:
        raise ApiError(ErrorCode.INVALID_REQUEST, "an item requires menuItemId, or customName and unitPriceCents")
    context.session.add(item)
    order.items_version += 1
    await remove_opt_outs(context, order, user_id)
    return item


async def update_own_item(context: MemberContext, order: Order, item_id: UUID, changes: ItemUpdate) -> None:
    item = await _find_own_item(context, order, item_id)
    if item is None:
        raise ApiError(ErrorCode.ITEM_REMOVED, f"order {order.id} has no item {item_id}")
    item.quantity = changes.quantity
    item.note = changes.note
    if item.menu_item_id is None and changes.custom_name:
        item.name = changes.custom_name
    if item.menu_item_id is None and changes.unit_price_cents is not None:
        item.unit_price_cents = changes.unit_price_cents
    order.items_version += 1


async def remove_own_item(context: MemberContext, order: Order, item_id: UUID) -> None:
    if item := await _find_own_item(context, order, item_id):
        await context.session.delete(item)
        order.items_version += 1


async def add_order_opt_out(context: MemberContext, order: Order) -> None:
    await context.session.refresh(order, ["items"])
    remove_user_items(order, context.actor_id)
    order.opted_out_user_ids = sorted({*order.opted_out_user_ids, context.actor_id})


async def remove_opt_outs(context: GroupContext, order: Order, user_id: UUID) -> None:
    """End the member's opt-out of order, and of the current date unless order is from an earlier one."""
    if user_id in order.opted_out_user_ids:
        order.opted_out_user_ids = [other_id for other_id in order.opted_out_user_ids if other_id != user_id]
    if context.now < order.date_ends_at:
        await remove_day_opt_out(context, user_id)


async def remove_items_from_collecting_orders(context: GroupContext, user_id: UUID) -> None:
    for order in await list_orders_by_status(context, [OrderStatus.COLLECTING]):
        if order.is_collecting(context.now):
            remove_user_items(order, user_id)


def remove_user_items(order: Order, user_id: UUID) -> None:
    order.items = [item for item in order.items if item.user_id != user_id]
    order.items_version += 1


async def _find_own_item(context: MemberContext, order: Order, item_id: UUID) -> OrderItem | None:
    item = await context.session.scalar(select(OrderItem).filter_by(id=item_id, order_id=order.id))
    if item and item.user_id != context.actor_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"item {item_id} belongs to another member")
    return item
