"""The lock-screen status: the state of the poll or order that a member takes part in."""

from datetime import datetime, timedelta

from noonish.groups.access import GroupContext, MemberContext
from noonish.localization import Locale, format_clock_time, translate_text
from noonish.notifications.content import build_link, format_group_time
from noonish.notifications.lunch import MAX_DELIVERY_DURATION, Lunch
from noonish.notifications.schemas import LunchStatus
from noonish.orders.models import Order, OrderMode, OrderStatus
from noonish.polls.models import Poll

DELIVERED_STATUS_LIFETIME = timedelta(minutes=20)


def find_status(context: MemberContext, lunch: Lunch, locale: Locale) -> LunchStatus | None:
    """Prefer the member's newest order to the poll that they answered, or to the order that came of their vote."""
    own_orders = [order for order in reversed(lunch.orders) if context.actor_id in order.member_ids]
    chosen_orders = [order for order in lunch.orders if _is_awaiting_items(context, lunch, order)]
    statuses = [_build_order_status(context, order, locale) for order in own_orders + chosen_orders]
    if lunch.poll and lunch.poll.is_open(context.now) and lunch.list_chosen_options(context.actor_id):
        statuses.append(_build_poll_status(context, lunch.poll, locale))
    return next((status for status in statuses if status.expires_at > context.now), None)


def _is_awaiting_items(context: MemberContext, lunch: Lunch, order: Order) -> bool:
    is_opted_out = context.actor_id in lunch.opted_out_user_ids or context.actor_id in order.opted_out_user_ids
    return order.is_collecting(context.now) and lunch.is_chosen_order(order, context.actor_id) and not is_opted_out


def _build_poll_status(context: GroupContext, poll: Poll, locale: Locale) -> LunchStatus:
    return LunchStatus(
        title=translate_text(locale, "poll_opened.title", group=context.group.name),
        body=translate_text(locale, "status.poll", time=format_group_time(poll.deadline, context.group, locale)),
        link=build_link("/poll", context.group.id),
        deadline=poll.deadline,
        expires_at=poll.deadline,
    )


def _build_order_status(context: GroupContext, order: Order, locale: Locale) -> LunchStatus:
    deadline_text = format_group_time(order.deadline, context.group, locale)
    phrases = [translate_text(locale, f"status.{order.status}", time=deadline_text)]
    if order.mode == OrderMode.PICKUP and order.pickup_time and order.status != OrderStatus.DELIVERED:
        phrases.append(translate_text(locale, "status.pickup", time=format_clock_time(order.pickup_time, locale)))
    return LunchStatus(
        title=order.restaurant.name,
        body=" · ".join(phrases),
        link=build_link(f"/orders/{order.id}", context.group.id),
        deadline=order.deadline if order.status == OrderStatus.COLLECTING else None,
        expires_at=_get_expiry(context, order),
    )


def _get_expiry(context: GroupContext, order: Order) -> datetime:
    if order.status == OrderStatus.COLLECTING:
        return order.deadline
    if order.delivered_at:
        return order.delivered_at + DELIVERED_STATUS_LIFETIME
    pickup_at = context.group.get_instant(order.date, order.pickup_time) if order.pickup_time else order.deadline
    # The orderer may never mark the order as delivered.
    return max(order.deadline, pickup_at) + MAX_DELIVERY_DURATION
