from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base


class VerificationCode(Base):
    """The latest code sent to an address for one purpose."""

    __tablename__ = "verification_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The generation of the last refresh token used. Tokens of earlier generations are invalid.
    generation: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
