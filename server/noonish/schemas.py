"""Base classes and field types of the request and response schemas."""

from datetime import time
from typing import Annotated, ClassVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from noonish import limits


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True, extra="forbid")


class PatchModel(ApiModel):
    """A partial update. null clears a field in clearable_fields and leaves any other field unchanged."""

    clearable_fields: ClassVar[set[str]] = set()

    def apply_to(self, target: object, exclude: set[str] | None = None) -> None:
        for name in self.model_fields_set - (exclude or set()):
            value = getattr(self, name)
            if value is not None or name in self.clearable_fields:
                setattr(target, name, value)


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    """Trim the text, limit its length in code points, and reject control characters other than whitespace."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00-\x08\x0e-\x1f\x7f]*$"
    )


def _validate_clock_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("expected a local time in the format HH:MM")
    return value


def _reject_number(value: object) -> object:
    # pydantic would read a number as a Unix time.
    if isinstance(value, int | float):
        raise ValueError("expected an ISO 8601 instant with an offset")
    return value


SingleLine = AfterValidator(lambda text: " ".join(text.split()))
BlankAsNone = AfterValidator(lambda text: text or None)
SortedUnique = AfterValidator(lambda values: sorted(set(values)))

Name = Annotated[str, constrain_text(limits.MAX_NAME_LENGTH, min_length=1), SingleLine]
OptionalName = Annotated[Annotated[str, constrain_text(limits.MAX_NAME_LENGTH), SingleLine] | None, BlankAsNone]
Note = Annotated[str, constrain_text(limits.MAX_NOTE_LENGTH, min_length=1)]
OptionalNote = Annotated[Annotated[str, constrain_text(limits.MAX_NOTE_LENGTH)] | None, BlankAsNone]
MessageText = Annotated[str, constrain_text(limits.MAX_MESSAGE_LENGTH, min_length=1)]

Cents = Annotated[int, Field(strict=True, ge=0, le=limits.MAX_AMOUNT_CENTS)]
PositiveCents = Annotated[int, Field(strict=True, ge=1, le=limits.MAX_AMOUNT_CENTS)]
SignedCents = Annotated[int, Field(strict=True, ge=-limits.MAX_AMOUNT_CENTS, le=limits.MAX_AMOUNT_CENTS)]
Quantity = Annotated[int, Field(strict=True, ge=1, le=limits.MAX_QUANTITY)]

IsoWeekday = Annotated[int, Field(strict=True, ge=1, le=7)]
IsoWeekdays = Annotated[list[IsoWeekday], Field(max_length=7), SortedUnique]
Instant = Annotated[AwareDatetime, BeforeValidator(_reject_number)]
ClockTime = Annotated[
    time,
    AfterValidator(_validate_clock_time),
    PlainSerializer(lambda value: value.isoformat("minutes"), return_type=str, when_used="json"),
]
