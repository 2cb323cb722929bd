"""Opening a poll, changing it, and closing it into orders."""

from datetime import datetime, timedelta
from uuid import UUID

from noonish.errors import ApiError, ErrorCode, require_within_limit
from noonish.groups.access import GroupContext, MemberContext
from noonish.groups.models import get_local_date
from noonish.groups.opt_outs import get_participating_user_ids
from noonish.groups.schedule import validate_deadline
from noonish.limits import MAX_POLL_OPTIONS
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.orders.service import create_order
from noonish.polls.models import Poll, PollOption, PollStatus
from noonish.polls.queries import find_latest_poll, list_prefilled_restaurants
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
    """Open a poll outside the schedule."""
    context.require_admin()
    validate_deadline(deadline, context.now)
    if latest_poll := await find_latest_poll(context):
        await close_poll_if_due(context, latest_poll)
        if latest_poll.status == PollStatus.OPEN:
            raise ApiError(ErrorCode.POLL_ALREADY_OPEN, f"poll {latest_poll.id} is still open")
    return await open_poll(context, deadline)


async def get_open_poll(context: GroupContext, poll_id: UUID) -> Poll:
    poll = await find_latest_poll(context)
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


async def close_poll_if_due(context: GroupContext, poll: Poll) -> None:
    if poll.status == PollStatus.OPEN and poll.deadline <= context.now:
        await close_poll(context, poll)


async def close_poll(context: GroupContext, poll: Poll) -> None:
    """Close poll, and create one order for each option that has a volunteer."""
    poll.status = PollStatus.CLOSED
    if get_local_date(poll.deadline, context.group.timezone) < context.local_date:
        return  # The server was down until after the day of that lunch.
    recipient_ids = await get_participating_user_ids(context)
    if options := [option for option in poll.options if option.volunteer_id]:
        await _create_orders(context, options, recipient_ids)
    else:
        enqueue_notification(context, NotificationEvent.NO_ORDER, recipient_ids, poll_id=poll.id)


async def _create_orders(context: GroupContext, options: list[PollOption], recipient_ids: set[UUID]) -> None:
    """Each recipient is notified of one order: one that they chose, or else the one with the most votes."""
    options = sorted(options, key=lambda option: len(option.votes), reverse=True)
    choices = {user_id: _find_chosen_option(options, user_id) or options[0] for user_id in recipient_ids}
    deadline = context.now.replace(second=0, microsecond=0) + timedelta(minutes=context.group.order_window_minutes)
    for option in options:
        order = await create_order(
            context,
            restaurant_id=option.restaurant_id,
            orderer_id=option.volunteer_id,
            deadline=deadline,
            poll_id=option.poll_id,
        )
        user_ids = [user_id for user_id, choice in choices.items() if choice is option]
        enqueue_notification(context, NotificationEvent.ORDER_OPENED, user_ids, order_id=order.id)


def _find_chosen_option(options: list[PollOption], user_id: UUID) -> PollOption | None:
    volunteered = [option for option in options if option.volunteer_id == user_id]
    voted = [option for option in options if any(vote.user_id == user_id for vote in option.votes)]
    return next(iter(volunteered + voted), None)
