from collections.abc import Sequence
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from noonish.groups.access import GroupContext
from noonish.orders.models import PLACED_STATUSES, Order
from noonish.polls.models import Poll, PollOption, PollStatus
from noonish.restaurants.models import Restaurant
from noonish.restaurants.queries import select_average_rating

MAX_PREFILLED_OPTIONS = 8


async def find_latest_poll(context: GroupContext) -> Poll | None:
    """Return the group's newest poll, which is the only one that can be open, with its options and votes."""
    statement = (
        select(Poll)
        .filter_by(group_id=context.group.id)
        .order_by(Poll.sequence_number.desc())
        .limit(1)
        .options(joinedload(Poll.options).options(joinedload(PollOption.restaurant), joinedload(PollOption.votes)))
        .execution_options(populate_existing=True)
    )
    return (await context.session.scalars(statement)).unique().one_or_none()


async def find_open_poll(context: GroupContext) -> Poll | None:
    """Return the poll with status open. Its deadline may have passed since the last run of the closing job."""
    poll = await find_latest_poll(context)
    return poll if poll and poll.status == PollStatus.OPEN else None


async def list_prefilled_restaurants(context: GroupContext, poll_date: date) -> Sequence[Restaurant]:
    """Return the favourites that are open on poll_date: best rated first, then least recently ordered."""
    last_order_number = (
        select(func.max(Order.sequence_number))
        .where(Order.restaurant_id == Restaurant.id, Order.status.in_(PLACED_STATUSES))
        .scalar_subquery()
    )
    statement = (
        select(Restaurant)
        .filter_by(group_id=context.group.id, favourite=True, archived=False)
        .where(~Restaurant.closed_weekdays.contains([poll_date.isoweekday()]))
        .order_by(select_average_rating().desc().nulls_last(), last_order_number.nulls_first(), Restaurant.name)
        .limit(MAX_PREFILLED_OPTIONS)
    )
    return (await context.session.scalars(statement)).all()
