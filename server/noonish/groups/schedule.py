"""When a group's scheduled lunches open. The schedule's times are wall-clock times in the group's time zone."""

import datetime as dt
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import count
from uuid import UUID

from noonish.errors import ApiError, ErrorCode
from noonish.groups.models import Group, get_local_date

MAX_DEADLINE_DISTANCE = dt.timedelta(hours=24)
MINUTES_PER_DAY = 24 * 60


@dataclass(frozen=True)
class Occurrence:
    """One scheduled lunch: a poll, or an order if fixed_restaurant_id is set."""

    date: dt.date
    opens_at: dt.datetime
    deadline: dt.datetime
    fixed_restaurant_id: UUID | None


def iterate_occurrences(group: Group, now: dt.datetime) -> Iterator[Occurrence]:
    """Yield, without end, the occurrences that have not been opened and whose deadline is after now."""
    if not group.order_weekdays:
        return
    first_date = get_local_date(now, group.timezone)
    for day_offset in count():
        date = first_date + dt.timedelta(days=day_offset)
        deadline = group.get_instant(date, group.deadline_time)
        is_order_day = date.isoweekday() in group.order_weekdays and date not in group.skipped_dates
        is_opened = group.last_opened_date is not None and date <= group.last_opened_date
        if is_order_day and not is_opened and deadline > now:
            is_fixed = date.isoweekday() in get_fixed_weekdays(group)
            opens_at = group.get_instant(date, group.poll_open_time)
            yield Occurrence(date, opens_at, deadline, group.fixed_restaurant_id if is_fixed else None)


def get_next_occurrence(group: Group, now: dt.datetime) -> Occurrence | None:
    return next(iterate_occurrences(group, now), None)


def update_next_open_at(group: Group, now: dt.datetime) -> None:
    occurrence = get_next_occurrence(group, now)
    group.next_open_at = occurrence.opens_at if occurrence else None


def mark_occurrence_opened(group: Group, occurrence: Occurrence, now: dt.datetime) -> None:
    group.last_opened_date = occurrence.date
    update_next_open_at(group, now)


def get_fixed_weekdays(group: Group) -> set[int]:
    return set(group.fixed_weekdays or group.order_weekdays) if group.fixed_restaurant_id else set()


def validate_schedule(group: Group, fixed_restaurant_closed_weekdays: list[int]) -> None:
    if group.deadline_time <= group.poll_open_time:
        detail = f"deadlineTime {group.deadline_time} is not after pollOpenTime {group.poll_open_time}"
        raise ApiError(ErrorCode.SCHEDULE_DEADLINE_TOO_EARLY, detail)
    if group.deadline_time.hour * 60 + group.deadline_time.minute + group.order_window_minutes >= MINUTES_PER_DAY:
        detail = f"deadlineTime plus orderWindowMinutes {group.order_window_minutes} is not before midnight"
        raise ApiError(ErrorCode.SCHEDULE_PAST_MIDNIGHT, detail)
    if extra_weekdays := get_fixed_weekdays(group) - set(group.order_weekdays):
        detail = f"fixedWeekdays {sorted(extra_weekdays)} are not in orderWeekdays"
        raise ApiError(ErrorCode.SCHEDULE_FIXED_WEEKDAY_INVALID, detail)
    if closed_weekdays := get_fixed_weekdays(group) & set(fixed_restaurant_closed_weekdays):
        detail = f"the fixed restaurant is closed on weekdays {sorted(closed_weekdays)}"
        raise ApiError(ErrorCode.SCHEDULE_RESTAURANT_CLOSED, detail)


def validate_deadline(deadline: dt.datetime, now: dt.datetime) -> None:
    """Check a deadline that a member chose for a poll or an order."""
    if not now < deadline <= now + MAX_DEADLINE_DISTANCE:
        raise ApiError(ErrorCode.DEADLINE_INVALID, f"deadline {deadline.isoformat()} is not within the next 24 hours")
