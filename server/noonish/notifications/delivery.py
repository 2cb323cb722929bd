"""Sends a channel's due deliveries in batches, and retries those that fail.

A batch is claimed with a lease and then sent outside any transaction. If the process dies, the lease ends and another
process sends the batch again.
"""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog
from sqlalchemy import case, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.dependencies import Services
from noonish.notifications.dispatch import dispatch_notifications
from noonish.notifications.models import Channel, Delivery, DeviceToken, Notification
from noonish.notifications.push_sender import SendResult
from noonish.notifications.queries import StoredNotification, list_applicable_notifications

# By the number of failed attempts. A delivery whose fourth attempt fails is dropped.
RETRY_DELAYS = {1: timedelta(seconds=30), 2: timedelta(minutes=2), 3: timedelta(minutes=10)}
# Longer than the timeouts of the mailer and the relay.
LEASE_DURATION = timedelta(minutes=3)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Attempt:
    delivery: Delivery
    notification: StoredNotification

    @property
    def address(self) -> str:
        """The device token of a push delivery, or else the e-mail address."""
        return self.delivery.device_token or str(self.notification.recipient.email)


BatchSender = Callable[[list[Attempt]], Awaitable[list[SendResult]]]


async def send_due_deliveries(services: Services, channel: Channel, batch_size: int, send_batch: BatchSender) -> None:
    await dispatch_notifications(services)
    while True:
        async with services.database.session_factory.begin() as session:
            deliveries = await _claim_deliveries(session, channel, batch_size, services.clock())
            if not deliveries:
                return
            attempts = await _prepare_attempts(session, deliveries, services.clock())
        results = await send_batch(attempts) if attempts else []
        results_by_id = {attempt.delivery.id: result for attempt, result in zip(attempts, results, strict=True)}
        async with services.database.session_factory.begin() as session:
            await _record_results(session, deliveries, results_by_id, services.clock())


async def _claim_deliveries(
    session: AsyncSession, channel: Channel, batch_size: int, now: datetime
) -> Sequence[Delivery]:
    due = (
        select(Delivery.id)
        .where(Delivery.channel == channel, Delivery.due_at <= now)
        .order_by(Delivery.due_at)
        .limit(batch_size)
        .with_for_update(skip_locked=True)
        .cte()
    )
    statement = (
        update(Delivery)
        .where(Delivery.id == due.c.id)
        .values(due_at=now + LEASE_DURATION, attempt_count=Delivery.attempt_count + 1)
        .returning(Delivery)
    )
    return (await session.scalars(statement, execution_options={"synchronize_session": False})).all()


async def _prepare_attempts(session: AsyncSession, deliveries: Sequence[Delivery], now: datetime) -> list[Attempt]:
    """Leave out the deliveries that no longer apply, and those that the recipient's preferences suppress."""
    condition = Notification.id.in_({delivery.notification_id for delivery in deliveries})
    notifications = await list_applicable_notifications(session, condition, now, len(deliveries))
    notifications_by_id = {notification.details.row_id: notification for notification in notifications}
    return [
        Attempt(delivery, notification)
        for delivery in deliveries
        if (notification := notifications_by_id.get(delivery.notification_id))
        and notification.details.is_enabled(notification.recipient, delivery.channel)
    ]


async def _record_results(
    session: AsyncSession, deliveries: Sequence[Delivery], results_by_id: dict[int, SendResult], now: datetime
) -> None:
    """Schedule the retries, and delete the other deliveries and the invalid device tokens."""
    failed = [delivery for delivery in deliveries if results_by_id.get(delivery.id) == SendResult.FAILED]
    retry_ids = {delivery.id for delivery in failed if delivery.attempt_count in RETRY_DELAYS}
    finished_ids = {delivery.id for delivery in deliveries} - retry_ids
    invalid_tokens = [
        delivery.device_token for delivery in deliveries if results_by_id.get(delivery.id) == SendResult.INVALID_TOKEN
    ]
    await session.execute(delete(Delivery).where(Delivery.id.in_(finished_ids)))
    if retry_ids:
        due_at = case({count: now + delay for count, delay in RETRY_DELAYS.items()}, value=Delivery.attempt_count)
        await session.execute(update(Delivery).where(Delivery.id.in_(retry_ids)).values(due_at=due_at))
    if invalid_tokens:
        await session.execute(delete(DeviceToken).where(DeviceToken.token.in_(invalid_tokens)))
    if dropped_count := len(failed) - len(retry_ids):
        logger.error("notifications_dropped", channel=failed[0].channel, count=dropped_count)
