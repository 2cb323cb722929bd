"""Creates the deliveries of new notifications: one per enabled mailbox and phone."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Insert, any_, insert, literal, select, update

from noonish.dependencies import Services
from noonish.notifications.models import Channel, Delivery, DeviceToken, Notification
from noonish.users.models import User

DISPATCH_BATCH_SIZE = 2_000

_undispatched = (
    select(Notification.id)
    .where(~Notification.is_dispatched)
    .order_by(Notification.created_at)
    .limit(DISPATCH_BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
_MARK_DISPATCHED = (
    update(Notification)
    .where(Notification.id == _undispatched.c.id)
    .values(is_dispatched=True)
    .returning(Notification.id)
)


async def dispatch_notifications(services: Services) -> None:
    while True:
        async with services.database.engine.begin() as connection:
            notification_ids = (await connection.scalars(_MARK_DISPATCHED)).all()
            if not notification_ids:
                return
            await connection.execute(_insert_email_deliveries(notification_ids))
            if services.push_sender:
                await connection.execute(_insert_push_deliveries(notification_ids))


def _insert_email_deliveries(notification_ids: Sequence[UUID]) -> Insert:
    rows = (
        select(Notification.id, Notification.created_at, literal(Channel.EMAIL.value))
        .join(User, User.id == Notification.user_id)
        .where(Notification.id.in_(notification_ids), Notification.kind == any_(User.email_kinds))
    )
    return insert(Delivery).from_select(["notification_id", "due_at", "channel"], rows)


def _insert_push_deliveries(notification_ids: Sequence[UUID]) -> Insert:
    rows = (
        select(Notification.id, Notification.created_at, literal(Channel.PUSH.value), DeviceToken.token)
        .join(User, User.id == Notification.user_id)
        .join(DeviceToken, DeviceToken.user_id == User.id)
        .where(Notification.id.in_(notification_ids), Notification.kind == any_(User.push_kinds))
    )
    return insert(Delivery).from_select(["notification_id", "due_at", "channel", "device_token"], rows)
