from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from noonish.database import inline_enum_values
from noonish.groups.access import GroupContext
from noonish.groups.opt_outs import get_opted_out_user_ids
from noonish.orders.models import UNSETTLED_STATUSES, Order, OrderStatus
from noonish.polls.models import Poll, PollOption
from noonish.polls.queries import find_latest_poll

# How long after its deadline an order can still arrive. It therefore stays current for that long past midnight.
MAX_DELIVERY_DURATION = timedelta(minutes=90)


@dataclass(frozen=True)
class Lunch:
    """A group's latest poll and current orders, from which reminders and the lock-screen status follow."""

    poll: Poll | None
    orders: list[Order]
    opted_out_user_ids: set[UUID]

    def list_chosen_options(self, user_id: UUID) -> list[PollOption]:
        """Return the options that the user voted or volunteered for."""
        return [
            option
            for option in (self.poll.options if self.poll else [])
            if option.volunteer_id == user_id or any(vote.user_id == user_id for vote in option.votes)
        ]

    def is_chosen_order(self, order: Order, user_id: UUID) -> bool:
        choices = [(option.poll_id, option.restaurant_id) for option in self.list_chosen_options(user_id)]
        return (order.poll_id, order.restaurant_id) in choices

    def has_undelivered_items(self, user_id: UUID) -> bool:
        orders = [order for order in self.orders if order.status != OrderStatus.DELIVERED]
        return any(item.user_id == user_id for order in orders for item in order.items)


async def load_lunch(context: GroupContext) -> Lunch:
    orders = await context.session.scalars(
        select(Order)
        .where(Order.group_id == context.group.id, Order.status.in_(inline_enum_values(UNSETTLED_STATUSES)))
        .where(or_(Order.date == context.local_date, Order.deadline > context.now - MAX_DELIVERY_DURATION))
        .order_by(Order.sequence_number)
        .options(joinedload(Order.items), joinedload(Order.restaurant))
    )
    return Lunch(await find_latest_poll(context), list(orders.unique()), set(await get_opted_out_user_ids(context)))
