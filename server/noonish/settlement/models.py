from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base


class OrderShare(Base):
    """A member's share as it was settled. Its fields are those of schemas.Share."""

    __tablename__ = "order_shares"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    items_cents: Mapped[int] = mapped_column(BigInteger)
    fees_cents: Mapped[int]
    discount_cents: Mapped[int]
    difference_cents: Mapped[int] = mapped_column(BigInteger)
    total_cents: Mapped[int] = mapped_column(BigInteger)
