"""Who is reminded of a deadline. A member gets at most one reminder for each of a group's deadlines."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from noonish.groups.access import GroupContext
from noonish.groups.memberships import get_active_user_ids
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.lunch import Lunch, load_lunch
from noonish.notifications.models import RemindedDeadline
from noonish.notifications.queue import enqueue_notification
from noonish.orders.models import Order
from noonish.polls.models import Poll
from noonish.restaurants.models import Restaurant

# A poll or order that opens within this time of its deadline has no reminder: its opening was just announced.
REMINDER_LEAD_TIME = timedelta(minutes=10)


@dataclass(frozen=True)
class Reminder:
    event: NotificationEvent
    restaurant: Restaurant | None = None
    poll_id: UUID | None = None
    option_id: UUID | None = None
    order_id: UUID | None = None
    amount_cents: int | None = None


def get_reminders_by_deadline(lunch: Lunch, user_id: UUID, now: datetime) -> dict[datetime, Reminder]:
    """Return the reminders that the member gets if nothing changes until they are due."""
    if user_id in lunch.opted_out_user_ids:
        return {}
    poll, orders = _get_open_poll_and_orders(lunch, now)
    reminders = {}
    if poll and (reminder := _find_poll_reminder(lunch, poll, user_id)):
        reminders[poll.deadline] = reminder
    for deadline in {order.deadline for order in orders}:
        if reminder := _find_order_reminder(lunch, [order for order in orders if order.deadline == deadline], user_id):
            reminders[deadline] = reminder
    return reminders


async def enqueue_group_reminders(context: GroupContext) -> None:
    lunch = await load_lunch(context)
    due_deadlines = await _claim_due_deadlines(context, lunch)
    for user_id in await get_active_user_ids(context):
        for deadline, reminder in get_reminders_by_deadline(lunch, user_id, context.now).items():
            if deadline in due_deadlines:
                enqueue_notification(
                    context,
                    reminder.event,
                    [user_id],
                    poll_id=reminder.poll_id,
                    option_id=reminder.option_id,
                    order_id=reminder.order_id,
                    amount_cents=reminder.amount_cents,
                )


async def _claim_due_deadlines(context: GroupContext, lunch: Lunch) -> set[datetime]:
    """Record the deadlines whose reminders are due, and return those that were not recorded before."""
    poll, orders = _get_open_poll_and_orders(lunch, context.now)
    deadlines = {order.deadline for order in orders} | ({poll.deadline} if poll else set())
    rows = [
        {"group_id": context.group.id, "expires_at": deadline}
        for deadline in deadlines
        if deadline <= context.now + REMINDER_LEAD_TIME
    ]
    if not rows:
        return set()
    statement = insert(RemindedDeadline).values(rows).on_conflict_do_nothing().returning(RemindedDeadline.expires_at)
    return set(await context.session.scalars(statement))


def _get_open_poll_and_orders(lunch: Lunch, now: datetime) -> tuple[Poll | None, list[Order]]:
    poll = lunch.poll if lunch.poll and lunch.poll.is_open(now) and _has_reminder(lunch.poll) else None
    return poll, [order for order in lunch.orders if order.is_collecting(now) and _has_reminder(order)]


def _has_reminder(subject: Poll | Order) -> bool:
    return subject.created_at < subject.deadline - REMINDER_LEAD_TIME


def _find_poll_reminder(lunch: Lunch, poll: Poll, user_id: UUID) -> Reminder | None:
    options = lunch.list_chosen_options(user_id)
    if lunch.has_undelivered_items(user_id) or any(option.volunteer_id for option in options):
        return None
    if not options:
        return Reminder(NotificationEvent.VOTE_MISSING, poll_id=poll.id)
    option = max(options, key=lambda option: len(option.votes))
    return Reminder(NotificationEvent.VOLUNTEER_MISSING, option.restaurant, poll_id=poll.id, option_id=option.id)


def _find_order_reminder(lunch: Lunch, orders: list[Order], user_id: UUID) -> Reminder | None:
    """orders share one deadline, as those of one poll do."""
    for order in orders:
        total_cents = sum(item.quantity * item.unit_price_cents for item in order.items)
        missing_cents = order.restaurant.min_order_cents - total_cents
        if order.orderer_id == user_id and missing_cents > 0:
            event = NotificationEvent.MINIMUM_NOT_REACHED
            return Reminder(event, order.restaurant, order_id=order.id, amount_cents=missing_cents)
        if order.orderer_id is None and user_id in order.member_ids:
            return Reminder(NotificationEvent.ORDERER_MISSING, order.restaurant, order_id=order.id)
    if lunch.has_undelivered_items(user_id) or any(user_id in order.opted_out_user_ids for order in orders):
        return None
    order = max(orders, key=lambda order: (order.orderer_id == user_id, lunch.is_chosen_order(order, user_id)))
    return Reminder(NotificationEvent.ITEMS_MISSING, order.restaurant, order_id=order.id)
