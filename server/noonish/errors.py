from enum import StrEnum
from typing import Self


class ErrorCode(StrEnum):
    """The stable identifier of an error. Clients translate errors by this code."""

    http_status: int

    def __new__(cls, value: str, http_status: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.http_status = http_status
        return member

    INVALID_REQUEST = "invalid_request", 422
    UNAUTHORIZED = "unauthorized", 401
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    CONFLICT = "conflict", 409
    LIMIT_EXCEEDED = "limit_exceeded", 422
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVER_BUSY = "server_busy", 503
    IMAGE_INVALID = "image_invalid", 422
    IMAGE_TOO_LARGE = "image_too_large", 413

    CODE_INVALID = "code_invalid", 401
    CODE_ATTEMPTS_EXCEEDED = "code_attempts_exceeded", 429
    EMAIL_NOT_SENT = "email_not_sent", 503
    EMAIL_IN_USE = "email_in_use", 409
    IBAN_INVALID = "iban_invalid", 422
    ACCOUNT_HOLDER_REQUIRED = "account_holder_required", 422
    PAY_LINK_INVALID = "pay_link_invalid", 422
    WALLET_PROVIDER_REQUIRED = "wallet_provider_required", 422
    OPEN_BALANCES = "open_balances", 409
    UNSETTLED_ORDERS = "unsettled_orders", 409
    ACCOUNT_DELETED = "account_deleted", 409

    ADMIN_REQUIRED = "admin_required", 403
    LAST_ADMIN = "last_admin", 409
    MEMBER_INACTIVE = "member_inactive", 409
    INVITE_INVALID = "invite_invalid", 404
    JOIN_REQUEST_RESOLVED = "join_request_resolved", 409
    REPORT_RESOLVED = "report_resolved", 409
    DOMAIN_MISMATCH = "domain_mismatch", 422
    DOMAIN_PUBLIC = "domain_public", 422
    SCHEDULE_DEADLINE_TOO_EARLY = "schedule_deadline_too_early", 422
    SCHEDULE_PAST_MIDNIGHT = "schedule_past_midnight", 422
    SCHEDULE_FIXED_WEEKDAY_INVALID = "schedule_fixed_weekday_invalid", 422
    SCHEDULE_RESTAURANT_CLOSED = "schedule_restaurant_closed", 422

    RESTAURANT_ARCHIVED = "restaurant_archived", 409
    WEBSITE_INVALID = "website_invalid", 422
    MENU_ITEM_UNAVAILABLE = "menu_item_unavailable", 409
    MENU_URL_INVALID = "menu_url_invalid", 422
    MENU_URL_FORBIDDEN = "menu_url_forbidden", 422
    MENU_UNREACHABLE = "menu_unreachable", 422
    MENU_TOO_MANY_REDIRECTS = "menu_too_many_redirects", 422
    MENU_TOO_MANY_PAGES = "menu_too_many_pages", 422
    MENU_NEEDS_JAVASCRIPT = "menu_needs_javascript", 422
    MENU_NOT_FOUND = "menu_not_found", 422
    MENU_UNSUPPORTED_FORMAT = "menu_unsupported_format", 422
    MENU_TIMEOUT = "menu_timeout", 422

    DEADLINE_INVALID = "deadline_invalid", 422
    POLL_CLOSED = "poll_closed", 409
    POLL_ALREADY_OPEN = "poll_already_open", 409
    ORDERER_ALREADY_SET = "orderer_already_set", 409
    ORDERER_REQUIRED = "orderer_required", 403
    ORDER_LOCKED = "order_locked", 409
    ORDER_CANCELLED = "order_cancelled", 409
    ORDER_SETTLED = "order_settled", 409
    ORDER_EMPTY = "order_empty", 409
    ORDER_STATUS_INVALID = "order_status_invalid", 409
    ITEM_REMOVED = "item_removed", 409
    HANDOVER_ALREADY_OPEN = "handover_already_open", 409
    HANDOVER_EXPIRED = "handover_expired", 409

    ITEMS_UNCHECKED = "items_unchecked", 409
    ITEMS_CHANGED = "items_changed", 409
    TOTAL_NEGATIVE = "total_negative", 422
    DIFFERENCE_NOTE_REQUIRED = "difference_note_required", 422
    ITEM_ALREADY_REFUNDED = "item_already_refunded", 409
    ENTRY_ALREADY_RECORDED = "entry_already_recorded", 409
    NO_DEBT = "no_debt", 409
    AMOUNT_EXCEEDS_DEBT = "amount_exceeds_debt", 409
    PAYMENT_ALREADY_MARKED = "payment_already_marked", 409
    PAYMENT_CHANGED = "payment_changed", 409
    REMINDER_NOT_NEEDED = "reminder_not_needed", 409


class ApiError(Exception):
    """Ends the request with a problem details response and rolls its transaction back."""

    def __init__(self, code: ErrorCode, detail: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(code, detail, retry_after_seconds)
        self.code = code
        self.detail = detail
        self.retry_after_seconds = retry_after_seconds


def require_within_limit(count: int, maximum: int, subject: str) -> None:
    if count > maximum:
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, f"{subject} count {count} exceeds the limit of {maximum}")
