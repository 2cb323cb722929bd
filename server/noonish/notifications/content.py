"""Writes a notification's text, link and action arguments."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from noonish.groups.models import Group, get_local_date
from noonish.localization import Locale, format_amount, format_clock_time, translate_text
from noonish.notifications.details import NotificationDetails
from noonish.notifications.kinds import EVENT_DEFINITIONS, NotificationCategory, NotificationEvent
from noonish.notifications.schemas import NotificationContent


def build_content(details: NotificationDetails, locale: Locale) -> NotificationContent:
    parameters = {
        "group": details.group.name,
        "name": details.actor_name or translate_text(locale, "former_member"),
        "restaurant": details.restaurant_name,
        "message": details.message_text,
        "time": details.deadline and format_group_time(details.deadline, details.group, locale),
        "amount": details.amount_cents and format_amount(abs(details.amount_cents), locale),
    }
    return NotificationContent(
        id=details.stable_id,
        kind=details.kind,
        category=_get_category(details),
        title=translate_text(locale, f"{details.event}.title", **parameters),
        body=translate_text(locale, _get_body_key(details), **parameters),
        due_at=details.due_at,
        data=_build_data(details),
    )


def format_group_time(instant: datetime, group: Group, locale: Locale) -> str:
    return format_clock_time(instant.astimezone(ZoneInfo(group.timezone)).time(), locale)


def build_link(path: str, group_id: UUID) -> str:
    return f"/app{path}?groupId={group_id}"


def _get_body_key(details: NotificationDetails) -> str:
    if details.event != NotificationEvent.SHARE_CORRECTED:
        return f"{details.event}.body"
    if not details.amount_cents:
        return "share_corrected.body.zero"
    return "share_corrected.body.debt" if details.amount_cents > 0 else "share_corrected.body.credit"


def _get_category(details: NotificationDetails) -> NotificationCategory | None:
    category = EVENT_DEFINITIONS[details.event].category
    can_reorder = category == NotificationCategory.ORDER and details.has_previous_items
    return NotificationCategory.REORDER if can_reorder else category


def _get_link_path(details: NotificationDetails) -> str:
    path = EVENT_DEFINITIONS[details.event].link_path
    is_upcoming_order = "{order_id}" in path and details.order_id is None
    return "/today" if is_upcoming_order else path.format(order_id=details.order_id)


def _build_data(details: NotificationDetails) -> dict[str, str]:
    values = {
        "link": build_link(_get_link_path(details), details.group.id),
        "groupId": details.group.id,
        "date": get_local_date(details.due_at, details.group.timezone),
        "actorId": details.actor_id,
        "optionId": details.option_id,
        "orderId": details.order_id,
        "restaurantId": details.restaurant_id,
        "paymentRequestId": details.payment_request_id,
        "amountCents": details.amount_cents,
    }
    return {key: str(value) for key, value in values.items() if value is not None}
