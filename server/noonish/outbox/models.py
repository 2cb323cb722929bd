from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base


class AcceptedOperation(Base):
    """The clientId of an applied outbox operation. A rejected operation rolls its row back."""

    __tablename__ = "accepted_operations"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    group_id: Mapped[UUID] = mapped_column(primary_key=True)
    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
