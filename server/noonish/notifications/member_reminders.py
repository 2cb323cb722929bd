"""The reminders that one member sends to another."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from noonish.dependencies import Services
from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupAuthorizer, MemberContext, build_not_found_error
from noonish.groups.opt_outs import get_participating_user_ids
from noonish.ledger.models import PaymentRequest, PaymentRequestStatus
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.notifications.schemas import ReminderInput
from noonish.orders.access import OrderContext, authorize_order_read, require_status
from noonish.orders.models import OrderStatus
from noonish.rate_limits import RateLimit

# Each limit counts per group, sender, recipient and kind.
ORDER_REMINDERS = RateLimit("order_reminders", 1, timedelta(minutes=10))
PAYMENT_REMINDERS = RateLimit("payment_reminders", 1, timedelta(hours=20))


async def send_reminder(services: Services, authorizer: GroupAuthorizer, group_id: UUID, values: ReminderInput) -> None:
    """A reminder changes nothing in Today, so it takes no group lock."""
    context = await authorizer.authorize_read(group_id, include_former=True)
    limit_subject = f"{group_id}:{context.actor_id}:{values.user_id}:{values.kind}"
    if values.kind == "payment_waiting":
        request_id = await _get_unpaid_request_id(context, values.user_id)
        await PAYMENT_REMINDERS.record_hit(services, limit_subject)
        enqueue_notification(
            context, NotificationEvent.PAYMENT_REMINDER, [values.user_id], payment_request_id=request_id
        )
    else:
        event = await _get_order_event(await _authorize_orderer(authorizer, group_id, values), values)
        await ORDER_REMINDERS.record_hit(services, limit_subject)
        enqueue_notification(context, event, [values.user_id], order_id=values.order_id)


async def _get_unpaid_request_id(context: MemberContext, debtor_id: UUID) -> UUID:
    request_id = await context.session.scalar(
        select(PaymentRequest.id)
        .filter_by(group_id=context.group.id, creditor_id=context.actor_id, debtor_id=debtor_id)
        .where(PaymentRequest.status == PaymentRequestStatus.REQUESTED)
    )
    if request_id is None:
        raise ApiError(ErrorCode.REMINDER_NOT_NEEDED, f"the caller has no unpaid request to user {debtor_id}")
    return request_id


async def _authorize_orderer(authorizer: GroupAuthorizer, group_id: UUID, values: ReminderInput) -> OrderContext:
    if values.order_id is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"kind {values.kind} requires orderId")
    context = await authorize_order_read(authorizer, values.order_id)
    if context.group.id != group_id:
        raise build_not_found_error()
    context.require_orderer()
    return context


async def _get_order_event(context: OrderContext, values: ReminderInput) -> NotificationEvent:
    order, user_id = context.order, values.user_id
    items = [item for item in order.items if item.user_id == user_id]
    if values.kind == "order_update":
        require_status(order, [OrderStatus.DELIVERED])
        if all(item.arrived_quantity is not None for item in items):
            raise ApiError(ErrorCode.REMINDER_NOT_NEEDED, f"user {user_id} has no unchecked item")
        return NotificationEvent.ARRIVAL_REMINDER
    if not order.is_collecting(context.now):
        raise ApiError(ErrorCode.ORDER_LOCKED, f"order {order.id} is not collecting items")
    if items or user_id in order.opted_out_user_ids or user_id not in await get_participating_user_ids(context):
        raise ApiError(ErrorCode.REMINDER_NOT_NEEDED, f"user {user_id} has items, has opted out or is not a member")
    return NotificationEvent.ITEMS_REMINDER
