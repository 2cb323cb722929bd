from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from noonish.groups.access import GroupContext
from noonish.notifications.kinds import EVENT_DEFINITIONS, NotificationEvent, NotificationKind
from noonish.notifications.models import Notification

# After its lifetime, a notification is no longer sent or listed, and its row is deleted.
LIFETIMES = {
    NotificationKind.POLL_START: timedelta(days=1),
    NotificationKind.DEADLINE_REMINDER: timedelta(hours=3),
    NotificationKind.ORDER_CLOSED: timedelta(hours=3),
    NotificationKind.ORDER_UPDATE: timedelta(hours=3),
    NotificationKind.PAYMENT_WAITING: timedelta(days=7),
    NotificationKind.MEMBERSHIP: timedelta(days=7),
}


def enqueue_notification(
    context: GroupContext,
    event: NotificationEvent,
    recipient_ids: Iterable[UUID],
    *,
    poll_id: UUID | None = None,
    option_id: UUID | None = None,
    order_id: UUID | None = None,
    message_id: UUID | None = None,
    payment_request_id: UUID | None = None,
    amount_cents: int | None = None,
) -> None:
    """Store event, in the transaction of context, for each recipient except the member who caused it."""
    kind = EVENT_DEFINITIONS[event].kind
    context.session.add_all(
        Notification(
            user_id=user_id,
            group_id=context.group.id,
            event=event,
            kind=kind,
            actor_id=context.actor_id,
            poll_id=poll_id,
            option_id=option_id,
            order_id=order_id,
            message_id=message_id,
            payment_request_id=payment_request_id,
            amount_cents=amount_cents,
            created_at=context.now,
            expires_at=context.now + LIFETIMES[kind],
        )
        for user_id in set(recipient_ids)
        if user_id != context.actor_id
    )
