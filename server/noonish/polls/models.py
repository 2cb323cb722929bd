import datetime as dt
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from noonish.database import Base
from noonish.groups.models import VoteMode
from noonish.restaurants.models import Restaurant


class PollStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class Vote(Base):
    __tablename__ = "votes"

    option_id: Mapped[UUID] = mapped_column(ForeignKey("poll_options.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


class PollOption(Base):
    __tablename__ = "poll_options"
    __table_args__ = (UniqueConstraint("poll_id", "restaurant_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id"))
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"))
    sort_index: Mapped[int]
    volunteer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    restaurant: Mapped[Restaurant] = relationship(lazy="raise")
    votes: Mapped[list[Vote]] = relationship(lazy="raise", cascade="all, delete-orphan")

    @property
    def voter_ids(self) -> list[UUID]:
        return sorted(vote.user_id for vote in self.votes)


class Poll(Base):
    """A group has at most one open poll."""

    __tablename__ = "polls"
    __table_args__ = (Index(None, "group_id", "sequence_number"), Index(None, "status", "deadline"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    date: Mapped[dt.date]
    created_at: Mapped[dt.datetime]
    deadline: Mapped[dt.datetime]
    status: Mapped[PollStatus] = mapped_column(default=PollStatus.OPEN)
    # The group's mode when the poll opened, so that a change of settings invalidates no votes.
    vote_mode: Mapped[VoteMode]

    options: Mapped[list[PollOption]] = relationship(lazy="raise", order_by=PollOption.sort_index)

    def is_open(self, now: dt.datetime) -> bool:
        """Compare the deadline as well as the status, which a job updates a few seconds later."""
        return self.status == PollStatus.OPEN and now < self.deadline
