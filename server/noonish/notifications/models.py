from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base
from noonish.notifications.kinds import NotificationEvent, NotificationKind


class Channel(StrEnum):
    EMAIL = auto()
    PUSH = auto()


class Notification(Base):
    """One event for one recipient. It holds references, not names or texts, which are read at delivery."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "created_at", postgresql_where=text("NOT is_dispatched")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    event: Mapped[NotificationEvent]
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    poll_id: Mapped[UUID | None]
    option_id: Mapped[UUID | None]
    order_id: Mapped[UUID | None]
    message_id: Mapped[UUID | None]
    payment_request_id: Mapped[UUID | None]
    amount_cents: Mapped[int | None] = mapped_column(BigInteger)
    # True once its Delivery rows have been created.
    is_dispatched: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DeviceToken(Base):
    """The APNs token of a phone. It belongs to the account that registered it last."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Delivery(Base):
    """A notification that has yet to reach one mailbox or one phone. It is deleted once sent or dropped."""

    __tablename__ = "notification_deliveries"
    __table_args__ = (Index(None, "channel", "due_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    notification_id: Mapped[UUID] = mapped_column(ForeignKey("notifications.id", ondelete="CASCADE"), index=True)
    channel: Mapped[Channel]
    device_token: Mapped[str | None] = mapped_column(ForeignKey("device_tokens.token", ondelete="CASCADE"), index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime]


class RemindedDeadline(Base):
    """Records that a group's reminders for one deadline have been enqueued. expires_at is that deadline."""

    __tablename__ = "reminded_deadlines"

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(primary_key=True)
