from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base


class ReportTargetType(StrEnum):
    MESSAGE = auto()
    # The note of an order item, of a receipt difference or of a correction.
    NOTE = auto()
    MEMBER = auto()
    RESTAURANT = auto()


class ReportReason(StrEnum):
    OFFENSIVE = auto()
    HARASSMENT = auto()
    SPAM = auto()
    FRAUD = auto()
    OTHER = auto()


class ReportResolution(StrEnum):
    DISMISSED = auto()
    CONTENT_REMOVED = auto()
    MEMBER_REMOVED = auto()


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # A copy, which outlasts an edit of the target.
    reported_text: Mapped[str]
    # None for a restaurant, which has no single author.
    reported_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # None once the reporter's account is deleted.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]
    # Both are None while the report is open.
    resolution: Mapped[ReportResolution | None]
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
