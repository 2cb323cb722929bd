"""Passing the orderer's role to another member, who has to accept it."""

from datetime import timedelta
from uuid import UUID

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupContext
from noonish.groups.memberships import require_active_member
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.orders.access import OrderContext, list_orders_by_status, require_status
from noonish.orders.models import PLACED_STATUSES, UNPLACED_STATUSES, UNSETTLED_STATUSES, Order, OrderHandover
from noonish.orders.schemas import HandoverInput

HANDOVER_TIMEOUT = timedelta(minutes=15)


async def offer_handover(context: OrderContext, values: HandoverInput) -> None:
    order = context.order
    _require_orderer_or_admin(context)
    require_status(order, UNSETTLED_STATUSES)
    if order.orderer_id in (None, values.recipient_id):
        raise ApiError(ErrorCode.INVALID_REQUEST, "the order has no orderer, or recipientId is its orderer")
    if values.already_paid:
        require_status(order, PLACED_STATUSES)
    await require_active_member(context, values.recipient_id)
    expire_handover_if_due(context, order)
    if order.handover:
        raise ApiError(ErrorCode.HANDOVER_ALREADY_OPEN, f"order {order.id} already has an open handover")
    order.handover = OrderHandover(
        offered_by_id=context.actor_id,
        recipient_id=values.recipient_id,
        already_paid=values.already_paid,
        expires_at=context.now + HANDOVER_TIMEOUT,
    )
    enqueue_notification(context, NotificationEvent.HANDOVER_OFFERED, [values.recipient_id], order_id=order.id)


def accept_handover(context: OrderContext) -> None:
    order, handover = context.order, context.order.handover
    if context.is_orderer and handover is None:
        return  # A repeated request succeeds.
    if handover is None or handover.expires_at <= context.now:
        raise ApiError(ErrorCode.HANDOVER_EXPIRED, f"order {order.id} has no open handover")
    if handover.recipient_id != context.actor_id:
        raise ApiError(ErrorCode.FORBIDDEN, "the caller is not the recipient of the handover")
    # The restaurant is paid once, so a later handover keeps the first payer.
    if handover.already_paid and order.paid_by_id is None:
        order.paid_by_id = order.orderer_id
    _close_handover(context, order, handover, NotificationEvent.HANDOVER_ACCEPTED)
    order.orderer_id = context.actor_id
    order.items_version += 1


def cancel_handover(context: OrderContext) -> None:
    """Decline the handover as its recipient, or withdraw it as the orderer or an admin."""
    order, handover = context.order, context.order.handover
    if handover is None:
        return
    if handover.recipient_id == context.actor_id:
        _close_handover(context, order, handover, NotificationEvent.HANDOVER_NOT_ACCEPTED)
    else:
        _require_orderer_or_admin(context)
        order.handover = None


def expire_handover_if_due(context: GroupContext, order: Order) -> None:
    if order.handover and order.handover.expires_at <= context.now:
        _close_handover(context, order, order.handover, NotificationEvent.HANDOVER_NOT_ACCEPTED)


async def release_orderer_roles(context: GroupContext, user_id: UUID) -> None:
    """Remove a former member as orderer of unplaced orders, and as recipient of handovers."""
    for order in await list_orders_by_status(context, UNSETTLED_STATUSES):
        if order.handover and order.handover.recipient_id == user_id:
            _close_handover(context, order, order.handover, NotificationEvent.HANDOVER_NOT_ACCEPTED)
        if order.orderer_id == user_id and order.status in UNPLACED_STATUSES:
            order.orderer_id = None
            order.handover = None


def _close_handover(context: GroupContext, order: Order, handover: OrderHandover, event: NotificationEvent) -> None:
    order.handover = None
    recipient_ids = [user_id for user_id in (handover.offered_by_id, order.orderer_id) if user_id]
    enqueue_notification(context, event, recipient_ids, order_id=order.id)


def _require_orderer_or_admin(context: OrderContext) -> None:
    if not context.membership.is_admin:
        context.require_orderer()
