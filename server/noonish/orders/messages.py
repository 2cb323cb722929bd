from sqlalchemy import select

from noonish.errors import require_within_limit
from noonish.limits import MAX_ORDER_MESSAGES
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.orders.access import OrderContext, require_status
from noonish.orders.models import UNSETTLED_STATUSES, OrderMessage
from noonish.orders.schemas import MessageInput


async def add_message(context: OrderContext, values: MessageInput) -> None:
    """Append a message. The orderer's message notifies the order's members, and any other message the orderer."""
    order = context.order
    message_ids = (await context.session.scalars(select(OrderMessage.id).filter_by(order_id=order.id))).all()
    if values.client_id in message_ids:
        return
    if not context.membership.is_active:
        require_status(order, UNSETTLED_STATUSES)
    require_within_limit(len(message_ids) + 1, MAX_ORDER_MESSAGES, "order message")
    message = OrderMessage(
        id=values.client_id, order_id=order.id, user_id=context.actor_id, text=values.text, created_at=context.now
    )
    context.session.add(message)
    recipient_ids = order.member_ids if context.is_orderer else order.member_ids & {order.orderer_id}
    enqueue_notification(
        context, NotificationEvent.ORDER_MESSAGE, recipient_ids, order_id=order.id, message_id=message.id
    )
