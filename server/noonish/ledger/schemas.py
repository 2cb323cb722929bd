import datetime as dt
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from noonish.ledger.models import EntryKind, PaymentRequestStatus
from noonish.limits import MAX_MEMBERS
from noonish.restaurants.models import Cuisine
from noonish.schemas import ApiModel, PositiveCents
from noonish.users.schemas import UserSummary


class PaymentRequestsInput(ApiModel):
    debtor_ids: list[UUID] = Field(min_length=1, max_length=MAX_MEMBERS)


class PaymentInput(ApiModel):
    client_id: UUID = Field(default_factory=uuid4, description="With amountCents, identifies a repeated request")
    creditor_id: UUID
    amount_cents: PositiveCents


class PaymentStatusInput(ApiModel):
    status: Literal["withdrawn", "confirmed", "rejected"]
    amount_cents: PositiveCents = Field(description="The reported amount, as the caller saw it")


class DebtReductionInput(ApiModel):
    client_id: UUID
    debtor_id: UUID
    amount_cents: PositiveCents


class PaymentRequest(ApiModel):
    id: UUID
    creditor_id: UUID
    debtor_id: UUID
    amount_cents: int
    status: PaymentRequestStatus
    was_rejected: bool
    updated_at: dt.datetime


class Balance(ApiModel):
    user_id: UUID
    display_name: str | None
    amount_cents: int = Field(description="Positive: this user owes the caller")
    updated_at: dt.datetime


class Balances(ApiModel):
    balances: list[Balance] = Field(description="The balances that are not 0 or have an open payment request")
    payment_requests: list[PaymentRequest] = Field(description="The caller's open requests, in both directions")


class LedgerEntryOrder(ApiModel):
    id: UUID
    date: dt.date
    restaurant_name: str
    cuisine: Cuisine


class LedgerEntry(ApiModel):
    id: int
    kind: EntryKind
    counterpart: UserSummary
    amount_cents: int = Field(description="The change of the balance. Positive: in the caller's favour")
    order: LedgerEntryOrder | None
    note: str | None
    created_at: dt.datetime


class LedgerEntryPage(ApiModel):
    entries: list[LedgerEntry]
    next_cursor: int | None
