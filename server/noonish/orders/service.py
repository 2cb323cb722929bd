"""Creating an order, editing its settings, and claiming it."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import func, select

from noonish.errors import ApiError, ErrorCode, require_within_limit
from noonish.groups.access import GroupContext, MemberContext
from noonish.groups.opt_outs import get_participating_user_ids, remove_day_opt_out
from noonish.groups.schedule import validate_deadline
from noonish.limits import MAX_ORDERS_PER_DAY
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.orders.access import OrderContext, require_status
from noonish.orders.models import PLACED_STATUSES, UNPLACED_STATUSES, UNSETTLED_STATUSES, Order, OrderMode, SplitMode
from noonish.orders.own_items import remove_opt_outs
from noonish.orders.schemas import OrderCreate, OrderUpdate
from noonish.restaurants.service import get_available_restaurant


@dataclass(frozen=True)
class _DefaultFees:
    delivery_fee_cents: int = 0
    service_fee_cents: int = 0
    split_mode: SplitMode = SplitMode.PER_HEAD


async def create_order(
    context: GroupContext,
    *,
    restaurant_id: UUID,
    orderer_id: UUID | None,
    deadline: dt.datetime,
    mode: OrderMode = OrderMode.DELIVERY,
    poll_id: UUID | None = None,
    order_id: UUID | None = None,
) -> Order:
    group = context.group
    order = Order(
        id=order_id or uuid4(),
        group_id=group.id,
        sequence_number=group.order_count,
        poll_id=poll_id,
        restaurant_id=restaurant_id,
        orderer_id=orderer_id,
        mode=mode,
        date=context.local_date,
        date_ends_at=group.get_next_midnight(deadline),
        deadline=deadline,
        created_at=context.now,
    )
    group.order_count += 1
    fees = await _get_default_fees(context, order, mode)
    order.delivery_fee_cents = fees.delivery_fee_cents
    order.service_fee_cents = fees.service_fee_cents
    order.split_mode = fees.split_mode
    context.session.add(order)
    await context.session.flush()
    return order


async def start_order(context: MemberContext, values: OrderCreate) -> Order:
    """Create an order without a poll, with the caller as its orderer."""
    repeat_query = select(Order).filter_by(id=values.client_id, group_id=context.group.id)
    if existing_order := await context.session.scalar(repeat_query):
        return existing_order
    validate_deadline(values.deadline, context.now)
    restaurant = await get_available_restaurant(context, values.restaurant_id)
    count_query = select(func.count()).where(Order.group_id == context.group.id, Order.date == context.local_date)
    require_within_limit((await context.session.scalars(count_query)).one() + 1, MAX_ORDERS_PER_DAY, "daily order")
    order = await create_order(
        context,
        restaurant_id=restaurant.id,
        orderer_id=context.actor_id,
        deadline=values.deadline,
        mode=values.mode,
        order_id=values.client_id,
    )
    order.pickup_time = values.pickup_time
    await remove_day_opt_out(context, context.actor_id)
    await notify_order_opened(context, order)
    return order


async def notify_order_opened(context: GroupContext, order: Order) -> None:
    recipient_ids = await get_participating_user_ids(context)
    enqueue_notification(context, NotificationEvent.ORDER_OPENED, recipient_ids, order_id=order.id)


async def update_order(context: OrderContext, changes: OrderUpdate) -> None:
    order = context.order
    context.require_orderer()
    require_status(order, UNSETTLED_STATUSES)
    if changes.mode and changes.mode != order.mode:
        await _change_mode(context, order, changes.mode)
    changes.apply_to(order)


async def claim_order(context: OrderContext) -> None:
    """Make the caller the orderer of an order that has none."""
    order = context.order
    require_status(order, UNPLACED_STATUSES)
    if order.orderer_id not in (None, context.actor_id):
        raise ApiError(ErrorCode.ORDERER_ALREADY_SET, f"order {order.id} already has an orderer")
    order.orderer_id = context.actor_id
    await remove_opt_outs(context, order, context.actor_id)


async def _change_mode(context: GroupContext, order: Order, mode: OrderMode) -> None:
    """Take the default fees of mode, but keep a service fee or a split mode that the orderer has edited."""
    old_fees = await _get_default_fees(context, order, order.mode)
    new_fees = await _get_default_fees(context, order, mode)
    order.mode = mode
    order.delivery_fee_cents = new_fees.delivery_fee_cents
    if order.service_fee_cents == old_fees.service_fee_cents:
        order.service_fee_cents = new_fees.service_fee_cents
    if order.split_mode == old_fees.split_mode:
        order.split_mode = new_fees.split_mode


async def _get_default_fees(context: GroupContext, order: Order, mode: OrderMode) -> _DefaultFees:
    """Return the fees and the split mode of the restaurant's last placed order with mode."""
    result = await context.session.execute(
        select(Order.delivery_fee_cents, Order.service_fee_cents, Order.split_mode)
        .filter_by(restaurant_id=order.restaurant_id, mode=mode)
        .where(Order.sequence_number < order.sequence_number, Order.status.in_(PLACED_STATUSES))
        .order_by(Order.sequence_number.desc())
        .limit(1)
    )
    row = result.first()
    return _DefaultFees(*row) if row else _DefaultFees()
