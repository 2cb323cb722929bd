"""The notifications that follow from the schedule and the open poll and orders, for a device to schedule."""

from dataclasses import replace
from datetime import datetime, timedelta
from itertools import takewhile

from noonish.groups.access import MemberContext
from noonish.groups.schedule import iterate_occurrences
from noonish.notifications.deadline_reminders import REMINDER_LEAD_TIME, get_reminders_by_deadline
from noonish.notifications.details import NotificationDetails
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.lunch import Lunch
from noonish.orders.history import list_previous_items
from noonish.polls.models import PollStatus
from noonish.polls.occurrences import find_fixed_restaurant
from noonish.polls.service import find_notified_option, get_order_deadline
from noonish.restaurants.models import Restaurant

LOOKAHEAD = timedelta(days=7)


async def list_upcoming_notifications(context: MemberContext, lunch: Lunch) -> list[NotificationDetails]:
    """An entry stays in the list after its due time, until the job that stores it has run."""
    openings = _list_poll_result_openings(context, lunch) + await _list_scheduled_openings(context, lunch)
    future_reminders = [reminder for opening in openings if (reminder := _build_future_reminder(opening))]
    notifications = openings + future_reminders + _list_current_reminders(context, lunch)
    restaurant_ids = {details.restaurant_id for details in notifications if details.restaurant_id}
    reorderable_ids = {
        restaurant_id for restaurant_id in restaurant_ids if await list_previous_items(context, restaurant_id)
    }
    return [replace(details, has_previous_items=details.restaurant_id in reorderable_ids) for details in notifications]


def _list_current_reminders(context: MemberContext, lunch: Lunch) -> list[NotificationDetails]:
    return [
        replace(
            _build_details(context, reminder.event, deadline - REMINDER_LEAD_TIME, deadline, reminder.restaurant),
            option_id=reminder.option_id,
            order_id=reminder.order_id,
            amount_cents=reminder.amount_cents,
        )
        for deadline, reminder in get_reminders_by_deadline(lunch, context.actor_id, context.now).items()
    ]


def _list_poll_result_openings(context: MemberContext, lunch: Lunch) -> list[NotificationDetails]:
    """Announce the order that the open poll creates if its volunteers stay the same."""
    poll = lunch.poll
    if poll is None or poll.status != PollStatus.OPEN or context.actor_id in lunch.opted_out_user_ids:
        return []
    option = find_notified_option(poll, context.actor_id)
    if option is None:
        return []
    deadline = get_order_deadline(context.group, poll.deadline)
    opening = _build_details(context, NotificationEvent.ORDER_OPENED, poll.deadline, deadline, option.restaurant)
    return [replace(opening, poll_id=poll.id)]


async def _list_scheduled_openings(context: MemberContext, lunch: Lunch) -> list[NotificationDetails]:
    end = context.now + LOOKAHEAD
    openings = []
    for occurrence in takewhile(lambda item: item.opens_at <= end, iterate_occurrences(context.group, context.now)):
        is_opted_out = occurrence.date == context.local_date and context.actor_id in lunch.opted_out_user_ids
        if not is_opted_out:
            restaurant = await find_fixed_restaurant(context, occurrence)
            event = NotificationEvent.ORDER_OPENED if restaurant else NotificationEvent.POLL_OPENED
            openings.append(_build_details(context, event, occurrence.opens_at, occurrence.deadline, restaurant))
    return openings


def _build_future_reminder(opening: NotificationDetails) -> NotificationDetails | None:
    """Build the reminder of a poll or order that has not opened, and that the member has therefore not answered."""
    if opening.deadline is None or opening.deadline - REMINDER_LEAD_TIME <= opening.due_at:
        return None
    event = NotificationEvent.ITEMS_MISSING if opening.restaurant_id else NotificationEvent.VOTE_MISSING
    return replace(opening, event=event, due_at=opening.deadline - REMINDER_LEAD_TIME)


def _build_details(
    context: MemberContext,
    event: NotificationEvent,
    due_at: datetime,
    deadline: datetime,
    restaurant: Restaurant | None,
) -> NotificationDetails:
    return NotificationDetails(
        event=event,
        group=context.group,
        due_at=due_at,
        deadline=deadline,
        restaurant_id=restaurant.id if restaurant else None,
        restaurant_name=restaurant.name if restaurant else None,
    )
