from collections.abc import Iterable
from uuid import UUID

from noonish.groups.access import GroupContext
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.models import Notification


def enqueue_notification(
    context: GroupContext,
    event: NotificationEvent,
    recipient_ids: Iterable[UUID],
    *,
    poll_id: UUID | None = None,
    order_id: UUID | None = None,
    message_id: UUID | None = None,
    payment_request_id: UUID | None = None,
    amount_cents: int | None = None,
) -> None:
    """Store event, in the transaction of context, for each recipient except the member who caused it."""
    context.session.add_all(
        Notification(
            user_id=user_id,
            group_id=context.group.id,
            event=event,
            actor_id=context.actor_id,
            poll_id=poll_id,
            order_id=order_id,
            message_id=message_id,
            payment_request_id=payment_request_id,
            amount_cents=amount_cents,
            created_at=context.now,
        )
        for user_id in set(recipient_ids)
        if user_id != context.actor_id
    )
