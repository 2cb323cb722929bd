from dataclasses import dataclass
from enum import StrEnum, auto


class NotificationKind(StrEnum):
    """What a user can switch on or off, for each channel."""

    POLL_START = auto()
    DEADLINE_REMINDER = auto()
    ORDER_CLOSED = auto()
    ORDER_UPDATE = auto()
    PAYMENT_WAITING = auto()
    MEMBERSHIP = auto()


class NotificationEvent(StrEnum):
    """What happened. The event selects a notification's kind, text, link and actions."""

    POLL_OPENED = auto()
    ORDER_OPENED = auto()
    VOTE_MISSING = auto()
    VOLUNTEER_MISSING = auto()
    ITEMS_MISSING = auto()
    ORDERER_MISSING = auto()
    MINIMUM_NOT_REACHED = auto()
    NO_ORDER = auto()
    ORDER_LOCKED = auto()
    ORDER_CANCELLED = auto()
    ORDER_DELIVERED = auto()
    ORDER_MESSAGE = auto()
    ITEM_CHANGED = auto()
    HANDOVER_OFFERED = auto()
    HANDOVER_ACCEPTED = auto()
    HANDOVER_NOT_ACCEPTED = auto()
    PAYMENT_REQUESTED = auto()
    PAYMENT_MARKED_PAID = auto()
    PAYMENT_REJECTED = auto()
    SHARE_CORRECTED = auto()
    JOIN_REQUESTED = auto()
    JOIN_APPROVED = auto()
    JOIN_DECLINED = auto()
    REPORT_CREATED = auto()
    # A member pressed "Remind".
    ITEMS_REMINDER = auto()
    ARRIVAL_REMINDER = auto()
    PAYMENT_REMINDER = auto()


class NotificationCategory(StrEnum):
    """A set of action buttons, which the app defines."""

    POLL = auto()
    ORDER = auto()
    REORDER = auto()
    VOLUNTEER = auto()
    HANDOVER = auto()
    ARRIVAL = auto()
    PAYMENT_REQUEST = auto()
    PAYMENT_CONFIRMATION = auto()
    JOIN_REQUEST = auto()


@dataclass(frozen=True)
class EventDefinition:
    kind: NotificationKind
    link_path: str
    category: NotificationCategory | None = None


Event, Kind, Category = NotificationEvent, NotificationKind, NotificationCategory

EVENT_DEFINITIONS = {
    Event.POLL_OPENED: EventDefinition(Kind.POLL_START, "/poll", Category.POLL),
    Event.ORDER_OPENED: EventDefinition(Kind.POLL_START, "/orders/{order_id}", Category.ORDER),
    Event.VOTE_MISSING: EventDefinition(Kind.DEADLINE_REMINDER, "/poll", Category.POLL),
    Event.VOLUNTEER_MISSING: EventDefinition(Kind.DEADLINE_REMINDER, "/poll", Category.VOLUNTEER),
    Event.ITEMS_MISSING: EventDefinition(Kind.DEADLINE_REMINDER, "/orders/{order_id}", Category.ORDER),
    Event.ORDERER_MISSING: EventDefinition(Kind.DEADLINE_REMINDER, "/orders/{order_id}", Category.VOLUNTEER),
    Event.MINIMUM_NOT_REACHED: EventDefinition(Kind.DEADLINE_REMINDER, "/orders/{order_id}"),
    Event.ITEMS_REMINDER: EventDefinition(Kind.DEADLINE_REMINDER, "/orders/{order_id}", Category.ORDER),
    Event.NO_ORDER: EventDefinition(Kind.ORDER_CLOSED, "/today"),
    Event.ORDER_LOCKED: EventDefinition(Kind.ORDER_CLOSED, "/orders/{order_id}"),
    Event.ORDER_CANCELLED: EventDefinition(Kind.ORDER_CLOSED, "/today"),
    Event.ORDER_DELIVERED: EventDefinition(Kind.ORDER_UPDATE, "/orders/{order_id}/arrival", Category.ARRIVAL),
    Event.ARRIVAL_REMINDER: EventDefinition(Kind.ORDER_UPDATE, "/orders/{order_id}/arrival", Category.ARRIVAL),
    Event.ORDER_MESSAGE: EventDefinition(Kind.ORDER_UPDATE, "/orders/{order_id}/messages"),
    Event.ITEM_CHANGED: EventDefinition(Kind.ORDER_UPDATE, "/orders/{order_id}"),
    Event.HANDOVER_OFFERED: EventDefinition(Kind.ORDER_UPDATE, "/orders/{order_id}", Category.HANDOVER),
    Event.HANDOVER_ACCEPTED: EventDefinition(Kind.ORDER_UPDATE, "/orders/{order_id}"),
    Event.HANDOVER_NOT_ACCEPTED: EventDefinition(Kind.ORDER_UPDATE, "/orders/{order_id}"),
    Event.PAYMENT_REQUESTED: EventDefinition(Kind.PAYMENT_WAITING, "/ledger", Category.PAYMENT_REQUEST),
    Event.PAYMENT_REMINDER: EventDefinition(Kind.PAYMENT_WAITING, "/ledger", Category.PAYMENT_REQUEST),
    Event.PAYMENT_REJECTED: EventDefinition(Kind.PAYMENT_WAITING, "/ledger", Category.PAYMENT_REQUEST),
    Event.PAYMENT_MARKED_PAID: EventDefinition(Kind.PAYMENT_WAITING, "/ledger", Category.PAYMENT_CONFIRMATION),
    Event.SHARE_CORRECTED: EventDefinition(Kind.PAYMENT_WAITING, "/orders/{order_id}/share"),
    Event.JOIN_REQUESTED: EventDefinition(Kind.MEMBERSHIP, "/members", Category.JOIN_REQUEST),
    Event.JOIN_APPROVED: EventDefinition(Kind.MEMBERSHIP, "/today"),
    Event.JOIN_DECLINED: EventDefinition(Kind.MEMBERSHIP, "/today"),
    Event.REPORT_CREATED: EventDefinition(Kind.MEMBERSHIP, "/reports"),
}
