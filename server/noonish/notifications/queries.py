"""Reads stored notifications together with the current names, texts and amounts that they refer to."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from noonish.groups.models import Group
from noonish.ledger.models import PaymentRequest
from noonish.notifications.conditions import DEADLINE, IS_APPLICABLE
from noonish.notifications.details import NotificationDetails
from noonish.notifications.models import Notification
from noonish.orders.models import PLACED_STATUSES, Order, OrderItem, OrderMessage
from noonish.polls.models import Poll, PollOption
from noonish.restaurants.models import Restaurant
from noonish.users.models import User


@dataclass(frozen=True)
class StoredNotification:
    recipient: User
    details: NotificationDetails
    expires_at: datetime


_actor = aliased(User)
_previous_order = aliased(Order)
_has_previous_items = exists().where(
    OrderItem.user_id == User.id,
    OrderItem.restaurant_id == Order.restaurant_id,
    OrderItem.order_id == _previous_order.id,
    _previous_order.status.in_(PLACED_STATUSES),
)

# The labels are the field names of NotificationDetails.
_DETAILS_COLUMNS: Bundle[object] = Bundle(
    "details",
    Notification.id.label("row_id"),
    Notification.event,
    Notification.created_at.label("due_at"),
    Notification.actor_id,
    _actor.display_name.label("actor_name"),
    func.coalesce(Poll.id, Order.poll_id).label("poll_id"),
    Notification.option_id,
    Notification.order_id,
    DEADLINE.label("deadline"),
    Restaurant.id.label("restaurant_id"),
    Restaurant.name.label("restaurant_name"),
    _has_previous_items.label("has_previous_items"),
    OrderMessage.text.label("message_text"),
    Notification.payment_request_id,
    func.coalesce(PaymentRequest.amount_cents, Notification.amount_cents).label("amount_cents"),
)

_SELECT_APPLICABLE = (
    select(User, Group, Notification.expires_at, _DETAILS_COLUMNS)
    .select_from(Notification)
    .join(User, User.id == Notification.user_id)
    .join(Group, Group.id == Notification.group_id)
    .outerjoin(_actor, _actor.id == Notification.actor_id)
    .outerjoin(Poll, Poll.id == Notification.poll_id)
    .outerjoin(PollOption, PollOption.id == Notification.option_id)
    .outerjoin(Order, Order.id == Notification.order_id)
    .outerjoin(Restaurant, Restaurant.id == func.coalesce(Order.restaurant_id, PollOption.restaurant_id))
    .outerjoin(OrderMessage, OrderMessage.id == Notification.message_id)
    .outerjoin(PaymentRequest, PaymentRequest.id == Notification.payment_request_id)
    .where(IS_APPLICABLE)
    .order_by(Notification.created_at.desc())
)


async def list_applicable_notifications(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime, max_count: int
) -> list[StoredNotification]:
    """Return the newest notifications that match condition and still apply."""
    rows = await session.execute(_SELECT_APPLICABLE.where(condition).limit(max_count), {"now": now})
    return [
        StoredNotification(row.User, NotificationDetails(group=row.Group, **row.details._asdict()), row.expires_at)
        for row in rows
    ]
