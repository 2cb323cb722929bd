import datetime as dt
import secrets
from enum import StrEnum, auto
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, Date, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base


class VoteMode(StrEnum):
    SINGLE = auto()
    MULTI = auto()


class Role(StrEnum):
    ADMIN = auto()
    MEMBER = auto()


class MembershipStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    DECLINED = auto()
    REMOVED = auto()


def generate_invite_token() -> str:
    # Hexadecimal, because messengers cut a trailing "-" or "_" off a link.
    return secrets.token_hex(12)


def get_local_date(instant: dt.datetime, timezone: str) -> dt.date:
    return instant.astimezone(ZoneInfo(timezone)).date()


class Group(Base):
    __tablename__ = "groups"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    delivery_address: Mapped[str | None]
    invite_token: Mapped[str] = mapped_column(unique=True, default=generate_invite_token)
    domain: Mapped[str | None] = mapped_column(index=True)
    domain_discovery: Mapped[bool] = mapped_column(default=False)

    # Incremented by every write to the group's data; see access.lock_group.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # The revision of the last change to a balance or payment request.
    ledger_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    order_count: Mapped[int] = mapped_column(default=0)

    timezone: Mapped[str]
    vote_mode: Mapped[VoteMode] = mapped_column(default=VoteMode.SINGLE)
    order_weekdays: Mapped[list[int]] = mapped_column(default=list)
    poll_open_time: Mapped[dt.time] = mapped_column(default=dt.time(10, 0))
    deadline_time: Mapped[dt.time] = mapped_column(default=dt.time(11, 30))
    order_window_minutes: Mapped[int] = mapped_column(default=20)
    skipped_dates: Mapped[list[dt.date]] = mapped_column(ARRAY(Date), default=list)
    fixed_restaurant_id: Mapped[UUID | None] = mapped_column(ForeignKey("restaurants.id", use_alter=True))
    # Empty: the fixed restaurant applies to all order_weekdays.
    fixed_weekdays: Mapped[list[int]] = mapped_column(default=list)
    last_opened_date: Mapped[dt.date | None]
    next_open_at: Mapped[dt.datetime | None] = mapped_column(index=True)

    def get_instant(self, local_date: dt.date, local_time: dt.time) -> dt.datetime:
        return dt.datetime.combine(local_date, local_time, ZoneInfo(self.timezone)).astimezone(dt.UTC)

    def get_next_midnight(self, instant: dt.datetime) -> dt.datetime:
        return self.get_instant(get_local_date(instant, self.timezone) + dt.timedelta(days=1), dt.time.min)


class Membership(Base):
    __tablename__ = "memberships"

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    # The time of the last activation. A user with a value keeps access to their balances and placed orders.
    joined_at: Mapped[dt.datetime | None]
    # Makes an invite link create a join request instead of joining at once.
    removed_by_admin: Mapped[bool] = mapped_column(default=False)

    @property
    def is_active(self) -> bool:
        return self.status == MembershipStatus.ACTIVE

    @property
    def is_admin(self) -> bool:
        return self.is_active and self.role == Role.ADMIN


class DayOptOut(Base):
    """A member who takes no part in the group's poll and orders on one date."""

    __tablename__ = "day_opt_outs"

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
