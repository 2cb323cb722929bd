from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base
from noonish.notifications.kinds import NotificationEvent


class Notification(Base):
    """One event for one recipient. It holds references, not names or texts, which are read at delivery."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    event: Mapped[NotificationEvent]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    poll_id: Mapped[UUID | None]
    order_id: Mapped[UUID | None]
    message_id: Mapped[UUID | None]
    payment_request_id: Mapped[UUID | None]
    amount_cents: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
