"""The transitions of an order's status up to delivered, and the deadline at which it locks."""

import datetime as dt

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupContext
from noonish.groups.schedule import validate_deadline
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.orders.access import OrderContext, require_status
from noonish.orders.models import PLACED_STATUSES, UNPLACED_STATUSES, UNSETTLED_STATUSES, Order, OrderStatus
from noonish.orders.schemas import OrderStatusInput


def set_order_status(context: OrderContext, values: OrderStatusInput) -> None:
    order = context.order
    is_open_to_admins = values.status == OrderStatus.CANCELLED and order.status not in PLACED_STATUSES
    if not (is_open_to_admins and context.membership.is_admin):
        context.require_orderer()
    if values.status == OrderStatus.COLLECTING:
        _open_order(context, values.deadline)
        return
    lock_order_if_due(context, order)
    match values.status:
        case order.status:
            pass  # A repeated request succeeds.
        case OrderStatus.LOCKED:
            _lock_order(context, order)
        case OrderStatus.ORDERED:
            _place_order(order)
        case OrderStatus.DELIVERED:
            _deliver_order(context, order)
        case OrderStatus.CANCELLED:
            cancel_order(context, order)
        case OrderStatus.SETTLED:
            raise ApiError(ErrorCode.ORDER_STATUS_INVALID, "status settled is set by POST /orders/{id}/settlement")


def lock_order_if_due(context: GroupContext, order: Order) -> None:
    """Lock a collecting order whose deadline has passed, or cancel it if it has no items."""
    if order.status != OrderStatus.COLLECTING or context.now < order.deadline:
        return
    if order.items:
        _lock_order(context, order)
    else:
        cancel_order(context, order)


def cancel_order(context: GroupContext, order: Order) -> None:
    require_status(order, UNSETTLED_STATUSES)
    order.status = OrderStatus.CANCELLED
    order.handover = None
    enqueue_notification(context, NotificationEvent.ORDER_CANCELLED, order.member_ids, order_id=order.id)


def _require_items(order: Order) -> None:
    if not order.items:
        raise ApiError(ErrorCode.ORDER_EMPTY, f"order {order.id} has no items")


def _lock_order(context: GroupContext, order: Order) -> None:
    require_status(order, [OrderStatus.COLLECTING])
    _require_items(order)
    order.status = OrderStatus.LOCKED
    enqueue_notification(context, NotificationEvent.ORDER_LOCKED, order.member_ids, order_id=order.id)


def _open_order(context: OrderContext, deadline: dt.datetime | None) -> None:
    """Extend a collecting order, or reopen a locked one."""
    require_status(context.order, UNPLACED_STATUSES)
    if deadline is None:
        raise ApiError(ErrorCode.DEADLINE_INVALID, "status collecting requires a deadline")
    validate_deadline(deadline, context.now)
    context.order.deadline = deadline
    context.order.date_ends_at = context.group.get_next_midnight(deadline)
    context.order.status = OrderStatus.COLLECTING


def _place_order(order: Order) -> None:
    require_status(order, [OrderStatus.LOCKED])
    _require_items(order)
    order.status = OrderStatus.ORDERED
    # An earlier offer does not say whether the orderer has paid, so accepting it could leave them unreimbursed.
    order.handover = None


def _deliver_order(context: GroupContext, order: Order) -> None:
    if order.status != OrderStatus.ORDERED:
        _place_order(order)
    order.status = OrderStatus.DELIVERED
    order.delivered_at = context.now
    # On a later date the orderer records a past delivery, so the members are only asked for the arrival check.
    is_past_delivery = order.date < context.local_date
    event = NotificationEvent.ARRIVAL_REMINDER if is_past_delivery else NotificationEvent.ORDER_DELIVERED
    enqueue_notification(context, event, order.member_ids, order_id=order.id)
