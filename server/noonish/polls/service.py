"""Opening a poll, changing it, and closing it into orders."""

from datetime import datetime, timedelta
from uuid import UUID

from noonish.errors import ApiError, ErrorCode, require_within_limit
from noonish.groups.access import GroupContext, MemberContext
from noonish.groups.models import Group, get_local_date
from noonish.groups.opt_outs import get_participating_user_ids
from noonish.groups.schedule import get_next_occurrence, mark_occurrence_opened, validate_deadline
from noonish.limits import MAX_POLL_OPTIONS
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.orders.service import create_order
from noonish.polls.models import Poll, PollOption, PollStatus
from noonish.polls.queries import find_open_poll, list_prefilled_restaurants
from noonish.restaurants.service import get_available_restaurant


async def open_poll(context: GroupContext, deadline: datetime) -> Poll:
    restaurants = await list_prefilled_restaurants(context, context.local_date)
    poll = Poll(
        group_id=context.group.id,
        date=context.local_date,
        created_at=context.now,
        deadline=deadline,
        vote_mode=context.group.vote_mode,
        options=[
            PollOption(restaurant=restaurant, sort_index=index, votes=[])
            for index, restaurant in enumerate(restaurants)
        ],
    )
    context.session.add(poll)
    await context.session.flush()
    recipient_ids = await get_participating_user_ids(context)
    enqueue_notification(context, NotificationEvent.POLL_OPENED, recipient_ids, poll_id=poll.id)
    return poll


async def start_poll(context: MemberContext, deadline: datetime) -> Poll:
    """Open a poll outside the schedule. It replaces an occurrence that is scheduled for later on the same date."""
    context.require_admin()
    validate_deadline(deadline, context.now)
    await close_due_poll(context)
    if poll := await find_open_poll(context):
        raise ApiError(ErrorCode.POLL_ALREADY_OPEN, f"poll {poll.id} is still open")
    occurrence = get_next_occurrence(context.group, context.now)
    if occurrence and occurrence.date == context.local_date:
        mark_occurrence_opened(context.group, occurrence, context.now)
    return await open_poll(context, deadline)


async def get_open_poll(context: GroupContext, poll_id: UUID) -> Poll:
    poll = await find_open_poll(context)
    if poll is None or poll.id != poll_id or not poll.is_open(context.now):
        raise ApiError(ErrorCode.POLL_CLOSED, f"poll {poll_id} is closed")
    return poll


async def set_poll_deadline(context: MemberContext, poll_id: UUID, deadline: datetime) -> None:
    context.require_admin()
    validate_deadline(deadline, context.now)
    poll = await get_open_poll(context, poll_id)
    poll.deadline = deadline


async def add_poll_option(context: GroupContext, poll_id: UUID, restaurant_id: UUID) -> PollOption:
    """Add the restaurant to the poll, or return the option that already holds it."""
    poll = await get_open_poll(context, poll_id)
    restaurant = await get_available_restaurant(context, restaurant_id)
    option = next((option for option in poll.options if option.restaurant_id == restaurant_id), None)
    if option is None:
        require_within_limit(len(poll.options) + 1, MAX_POLL_OPTIONS, "poll option")
        option = PollOption(restaurant=restaurant, sort_index=len(poll.options), votes=[])
        poll.options.append(option)
        await context.session.flush()
    return option


async def close_due_poll(context: GroupContext) -> None:
    poll = await find_open_poll(context)
    if poll and poll.deadline <= context.now:
        await close_poll(context, poll)


async def close_poll(context: GroupContext, poll: Poll) -> None:
    """Close poll, and create one order for each option that has a volunteer."""
    poll.status = PollStatus.CLOSED
    if get_local_date(poll.deadline, context.group.timezone) < context.local_date:
        return  # The server was down until after the day of that lunch.
    recipient_ids = await get_participating_user_ids(context)
    if options := _list_volunteered_options(poll):
        options_by_user_id = {user_id: find_notified_option(poll, user_id) for user_id in recipient_ids}
        for option in options:
            user_ids = [user_id for user_id in recipient_ids if options_by_user_id[user_id] is option]
            await _open_option_order(context, option, user_ids)
    else:
        enqueue_notification(context, NotificationEvent.NO_ORDER, recipient_ids, poll_id=poll.id)


def get_order_deadline(group: Group, closed_at: datetime) -> datetime:
    """Return the deadline of the orders that a poll creates when it closes at closed_at."""
    return closed_at.replace(second=0, microsecond=0) + timedelta(minutes=group.order_window_minutes)


def find_notified_option(poll: Poll, user_id: UUID) -> PollOption | None:
    """Return the option whose order user_id is notified of: one that they chose, or else the one with most votes."""
    options = _list_volunteered_options(poll)
    volunteered = [option for option in options if option.volunteer_id == user_id]
    voted = [option for option in options if any(vote.user_id == user_id for vote in option.votes)]
    return next(iter(volunteered + voted + options), None)


def _list_volunteered_options(poll: Poll) -> list[PollOption]:
    """Return the options that have a volunteer, by descending vote count."""
    options = [option for option in poll.options if option.volunteer_id]
    return sorted(options, key=lambda option: len(option.votes), reverse=True)


async def _open_option_order(context: GroupContext, option: PollOption, recipient_ids: list[UUID]) -> None:
    order = await create_order(
        context,
        restaurant_id=option.restaurant_id,
        orderer_id=option.volunteer_id,
        deadline=get_order_deadline(context.group, context.now),
        poll_id=option.poll_id,
    )
    enqueue_notification(context, NotificationEvent.ORDER_OPENED, recipient_ids, order_id=order.id)
