"""Each channel has its own job, so an unresponsive mail server delays no push message."""

import asyncio
from datetime import datetime
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import Select, exists, select, union

from noonish.dependencies import Services
from noonish.groups.jobs import process_due_groups
from noonish.mail.mailer import SMTP_THREAD_COUNT
from noonish.notifications.content import build_content
from noonish.notifications.deadline_reminders import REMINDER_LEAD_TIME, enqueue_group_reminders
from noonish.notifications.delivery import Attempt, send_due_deliveries
from noonish.notifications.emails import build_notification_email
from noonish.notifications.kinds import NotificationKind
from noonish.notifications.models import Channel, RemindedDeadline
from noonish.notifications.push_sender import MAX_PUSH_BATCH_SIZE, PushMessage, PushSender, SendResult
from noonish.orders.models import Order, OrderStatus
from noonish.polls.models import Poll, PollStatus

# The other half of the mailer's threads stays free for sign-in codes.
EMAIL_BATCH_SIZE = SMTP_THREAD_COUNT // 2
KINDS_WITH_DEADLINE = (NotificationKind.POLL_START, NotificationKind.DEADLINE_REMINDER)

logger = structlog.get_logger()


async def enqueue_due_reminders(services: Services) -> None:
    now = services.clock()
    due_groups = union(
        _select_unreminded_group_ids(Poll, now).where(Poll.status == PollStatus.OPEN),
        _select_unreminded_group_ids(Order, now).where(Order.status == OrderStatus.COLLECTING),
    ).subquery()
    await process_due_groups(services, select(due_groups.c.group_id), enqueue_group_reminders)


async def send_due_emails(services: Services) -> None:
    await send_due_deliveries(services, Channel.EMAIL, EMAIL_BATCH_SIZE, partial(_send_emails, services))


async def send_due_pushes(services: Services) -> None:
    if services.push_sender:
        send_batch = partial(_send_pushes, services.push_sender)
        await send_due_deliveries(services, Channel.PUSH, MAX_PUSH_BATCH_SIZE, send_batch)


def _select_unreminded_group_ids(model: type[Poll | Order], now: datetime) -> Select[UUID]:
    return select(model.group_id).where(
        model.deadline > now,
        model.deadline <= now + REMINDER_LEAD_TIME,
        model.created_at < model.deadline - REMINDER_LEAD_TIME,
        ~exists().where(RemindedDeadline.group_id == model.group_id, RemindedDeadline.expires_at == model.deadline),
    )


async def _send_emails(services: Services, attempts: list[Attempt]) -> list[SendResult]:
    return await asyncio.gather(*(_send_email(services, attempt) for attempt in attempts))


async def _send_email(services: Services, attempt: Attempt) -> SendResult:
    try:
        await services.mailer.send_message(build_notification_email(services, attempt.address, attempt.notification))
    except Exception as error:
        # Any error fails only this message, or the batch's other messages would be sent again.
        # The text of an SMTP error can contain the address.
        logger.warning("email_delivery_failed", error_type=type(error).__name__)
        return SendResult.FAILED
    return SendResult.SENT


async def _send_pushes(push_sender: PushSender, attempts: list[Attempt]) -> list[SendResult]:
    return await push_sender.send_messages([_build_push_message(attempt) for attempt in attempts])


def _build_push_message(attempt: Attempt) -> PushMessage:
    notification, details = attempt.notification, attempt.notification.details
    # APNs keeps a message for an offline phone until it expires.
    deadline = details.deadline if details.kind in KINDS_WITH_DEADLINE else None
    content = build_content(details, notification.recipient.locale)
    return PushMessage(attempt.address, content, deadline or notification.expires_at)
