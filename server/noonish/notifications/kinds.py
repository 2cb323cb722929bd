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
