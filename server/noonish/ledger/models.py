from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base


class EntryKind(StrEnum):
    SHARE = auto()
    CORRECTION = auto()
    # The order's total, owed to a previous orderer who had paid the restaurant.
    REIMBURSEMENT = auto()
    PAYMENT = auto()
    WRITE_OFF = auto()


class PaymentRequestStatus(StrEnum):
    REQUESTED = auto()
    MARKED_PAID = auto()
    CONFIRMED = auto()
    # Ended without a confirmation: by netting, a cash payment or a write-off.
    CLOSED = auto()


OPEN_REQUEST_STATUSES = (PaymentRequestStatus.REQUESTED, PaymentRequestStatus.MARKED_PAID)


class LedgerEntry(Base):
    """Adds amount_cents to what debtor_id owes creditor_id. Amounts and parties never change.

    A payment or write-off is the reverse of the debt that it reduces: the member who paid is its creditor.
    """

    __tablename__ = "ledger_entries"
    __table_args__ = (
        CheckConstraint("amount_cents > 0 AND debtor_id <> creditor_id", name="positive_amount_between_two_users"),
        UniqueConstraint("client_id", "group_id"),
        Index(None, "group_id", "debtor_id", "id"),
        Index(None, "group_id", "creditor_id", "id"),
        Index(None, "debtor_id", "creditor_id", "id"),
        Index(None, "order_id", "kind"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    kind: Mapped[EntryKind]
    debtor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    creditor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    item_id: Mapped[UUID | None]
    note: Mapped[str | None]
    # Identifies a repeated request.
    client_id: Mapped[UUID | None]
    created_at: Mapped[datetime]


class PairBalance(Base):
    """The sum of two members' entries, stored once from each side. Positive: counterpart_id owes user_id."""

    __tablename__ = "pair_balances"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    counterpart_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]


class PaymentRequest(Base):
    __tablename__ = "payment_requests"
    __table_args__ = (
        Index(None, "group_id", "status"),
        Index(
            "uq_payment_requests_open_pair",
            "group_id",
            "creditor_id",
            "debtor_id",
            unique=True,
            postgresql_where=text("status IN ('requested', 'marked_paid')"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    creditor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    debtor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The net debt while requested, and the amount that the debtor paid from marked_paid on.
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[PaymentRequestStatus]
    # False while the request exists only because the debtor reported a payment.
    was_requested: Mapped[bool] = mapped_column(default=False)
    # The creditor did not receive the last payment that was marked as paid.
    was_rejected: Mapped[bool] = mapped_column(default=False)
    # The clientId of the debtor's last report of a payment.
    client_id: Mapped[UUID | None] = mapped_column(index=True)
    updated_at: Mapped[datetime]
