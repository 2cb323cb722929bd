"""When a stored notification still applies. The conditions refer to the tables that queries.py joins."""

from sqlalchemy import ColumnElement, and_, any_, bindparam, case, exists, func, or_, true

from noonish.groups.models import DayOptOut, Membership, MembershipStatus, Role
from noonish.ledger.models import PaymentRequest, PaymentRequestStatus
from noonish.notifications.deadline_reminders import REMINDER_LEAD_TIME
from noonish.notifications.kinds import NotificationEvent, NotificationKind
from noonish.notifications.models import Notification
from noonish.orders.models import PLACED_STATUSES, Order, OrderHandover, OrderItem, OrderMessage, OrderStatus
from noonish.polls.models import Poll, PollOption, PollStatus, Vote
from noonish.users.models import User

_now = bindparam("now", type_=Notification.expires_at.type)

DEADLINE = func.coalesce(Order.deadline, Poll.deadline)

_is_poll_open = and_(Poll.status == PollStatus.OPEN, Poll.deadline > _now)
_is_collecting = and_(Order.status == OrderStatus.COLLECTING, Order.deadline > _now)
_is_deadline_unchanged = Notification.created_at + REMINDER_LEAD_TIME >= DEADLINE

_has_vote = (
    exists()
    .where(PollOption.poll_id == Poll.id, Vote.option_id == PollOption.id, Vote.user_id == User.id)
    .correlate(Poll, User)
)
_has_item = exists().where(OrderItem.order_id == Order.id, OrderItem.user_id == User.id)
_has_unchecked_item = _has_item.where(OrderItem.arrived_quantity.is_(None))
_has_handover_offer = exists().where(
    OrderHandover.order_id == Order.id, OrderHandover.recipient_id == User.id, OrderHandover.expires_at > _now
)
_has_day_opt_out = exists().where(
    DayOptOut.group_id == Notification.group_id,
    DayOptOut.date == func.coalesce(Order.date, Poll.date),
    DayOptOut.user_id == User.id,
)
_has_order_opt_out = (User.id == any_(Order.opted_out_user_ids)).is_(True)

_has_membership = exists().where(Membership.group_id == Notification.group_id)
_is_member = _has_membership.where(Membership.user_id == User.id, Membership.status == MembershipStatus.ACTIVE)
_is_admin = _is_member.where(Membership.role == Role.ADMIN)
_can_read_order = or_(_is_member, Order.status.in_(PLACED_STATUSES))
_is_actor_pending = _has_membership.where(
    Membership.user_id == Notification.actor_id, Membership.status == MembershipStatus.PENDING
)
_is_actor_blocked = Notification.actor_id == any_(User.blocked_user_ids)

_is_request_unchanged = PaymentRequest.updated_at <= Notification.created_at
_is_payment_requested = and_(PaymentRequest.status == PaymentRequestStatus.REQUESTED, _is_request_unchanged)
_is_payment_marked = and_(PaymentRequest.status == PaymentRequestStatus.MARKED_PAID, _is_request_unchanged)
_is_arrival_unchecked = and_(Order.status == OrderStatus.DELIVERED, _has_unchecked_item)

# An event without a condition applies until its notification expires.
_EVENT_CONDITIONS: dict[NotificationEvent, ColumnElement[bool]] = {
    NotificationEvent.POLL_OPENED: _is_poll_open & ~_has_vote,
    NotificationEvent.ORDER_OPENED: _is_collecting & ~_has_item,
    NotificationEvent.VOTE_MISSING: _is_poll_open & _is_deadline_unchanged & ~_has_vote,
    NotificationEvent.VOLUNTEER_MISSING: _is_poll_open & _is_deadline_unchanged & PollOption.volunteer_id.is_(None),
    NotificationEvent.ITEMS_MISSING: _is_collecting & _is_deadline_unchanged & ~_has_item,
    NotificationEvent.ORDERER_MISSING: _is_collecting & _is_deadline_unchanged & Order.orderer_id.is_(None),
    NotificationEvent.MINIMUM_NOT_REACHED: _is_collecting & _is_deadline_unchanged,
    NotificationEvent.ITEMS_REMINDER: _is_collecting & ~_has_item & ~_is_actor_blocked,
    NotificationEvent.ORDER_LOCKED: Order.status.in_([OrderStatus.LOCKED, OrderStatus.ORDERED]),
    NotificationEvent.ORDER_DELIVERED: Order.status.in_([OrderStatus.DELIVERED, OrderStatus.SETTLED]),
    NotificationEvent.ARRIVAL_REMINDER: _is_arrival_unchecked & ~_is_actor_blocked,
    NotificationEvent.ORDER_MESSAGE: OrderMessage.id.is_not(None) & _can_read_order & ~_is_actor_blocked,
    NotificationEvent.HANDOVER_OFFERED: _has_handover_offer,
    NotificationEvent.PAYMENT_REQUESTED: _is_payment_requested,
    NotificationEvent.PAYMENT_REMINDER: _is_payment_requested & ~_is_actor_blocked,
    NotificationEvent.PAYMENT_REJECTED: _is_payment_requested,
    NotificationEvent.PAYMENT_MARKED_PAID: _is_payment_marked,
    NotificationEvent.JOIN_REQUESTED: _is_admin & _is_actor_pending,
    NotificationEvent.JOIN_APPROVED: _is_member,
    NotificationEvent.JOIN_DECLINED: ~_is_member,
    NotificationEvent.REPORT_CREATED: _is_admin,
}

# An opt-out, or leaving the group, does not end a user's part in an order that is already locked or placed.
_is_participating = or_(_is_member & ~_has_day_opt_out & ~_has_order_opt_out, Order.orderer_id == User.id, _has_item)

IS_APPLICABLE = and_(
    Notification.expires_at > _now,
    User.email.is_not(None),
    or_(Notification.kind.in_([NotificationKind.PAYMENT_WAITING, NotificationKind.MEMBERSHIP]), _is_participating),
    case(_EVENT_CONDITIONS, value=Notification.event, else_=true()),
)
