import datetime as dt
from enum import StrEnum, auto

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base


class UsageEvent(StrEnum):
    """The app's privacy page and docs/privacy.md list these events."""

    APP_OPENED = auto()
    VOTE_ADDED = auto()
    ITEM_ADDED = auto()
    ORDER_STARTED = auto()
    ORDER_SETTLED = auto()
    MENU_IMPORTED = auto()


class UsageCounter(Base):
    """How often an event occurred on one UTC date, among all users who enabled usage statistics."""

    __tablename__ = "usage_counters"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    event: Mapped[UsageEvent] = mapped_column(primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)
