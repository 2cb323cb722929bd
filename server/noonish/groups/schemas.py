from datetime import date
from typing import Annotated, ClassVar
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StrictBool

from noonish import limits
from noonish.groups.models import VoteMode
from noonish.schemas import ApiModel, ClockTime, IsoWeekdays, Name, OptionalNote, PatchModel, SortedUnique

_TIMEZONES = available_timezones()


def _validate_timezone(timezone: str) -> str:
    if timezone not in _TIMEZONES:
        raise ValueError("expected an IANA time zone such as Europe/Berlin")
    return timezone


Timezone = Annotated[str, AfterValidator(_validate_timezone)]
Domain = Annotated[Name, AfterValidator(lambda domain: domain.rpartition("@")[2].lower())]
OrderWindowMinutes = Annotated[
    int, Field(strict=True, ge=limits.MIN_ORDER_WINDOW_MINUTES, le=limits.MAX_ORDER_WINDOW_MINUTES)
]
SkippedDates = Annotated[list[date], Field(max_length=limits.MAX_SKIPPED_DATES), SortedUnique]


class GroupCreate(ApiModel):
    client_id: UUID = Field(default_factory=uuid4, description="The group's id. A repeated request returns that group")
    name: Name
    timezone: Timezone
    domain_discovery: StrictBool = False


class GroupUpdate(PatchModel):
    clearable_fields: ClassVar[set[str]] = {"delivery_address", "fixed_restaurant_id"}

    name: Name | None = None
    delivery_address: OptionalNote = None
    domain: Domain | None = None
    domain_discovery: StrictBool | None = None
    timezone: Timezone | None = None
    vote_mode: VoteMode | None = None
    order_weekdays: IsoWeekdays | None = None
    poll_open_time: ClockTime | None = None
    deadline_time: ClockTime | None = None
    order_window_minutes: OrderWindowMinutes | None = None
    skipped_dates: SkippedDates | None = None
    fixed_restaurant_id: UUID | None = None
    fixed_weekdays: IsoWeekdays | None = None


class GroupSettings(ApiModel):
    id: UUID
    name: str
    delivery_address: str | None
    invite_token: str
    domain: str | None
    domain_discovery: bool
    timezone: str
    vote_mode: VoteMode
    order_weekdays: list[int]
    poll_open_time: ClockTime
    deadline_time: ClockTime
    order_window_minutes: int
    skipped_dates: list[date]
    fixed_restaurant_id: UUID | None
    fixed_weekdays: list[int] = Field(description="Empty: the fixed restaurant applies to all orderWeekdays")


class Group(GroupSettings):
    invite_url: str


class TimezoneOption(ApiModel):
    id: str = Field(description="The IANA name")
    city: str
    country: str
    utc_offset: str = Field(description="The current offset in ISO 8601, such as +01:00")
