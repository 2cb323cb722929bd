from datetime import datetime
from uuid import UUID

from pydantic import Field

from noonish.orders.models import DiffMode, SplitMode
from noonish.schemas import ApiModel, Cents, Note, OptionalNote, SignedCents


class SettlementTerms(ApiModel):
    delivery_fee_cents: Cents
    service_fee_cents: Cents
    tip_cents: Cents
    discount_cents: Cents
    split_mode: SplitMode
    receipt_total_cents: Cents | None = Field(None, description="The total paid, including the tip")
    diff_mode: DiffMode = DiffMode.SPLIT


class SettlementInput(SettlementTerms):
    items_version: int = Field(strict=True, description="itemsVersion of the preview that the orderer saw")
    diff_note: OptionalNote = None


class Share(ApiModel):
    """totalCents = itemsCents + feesCents + differenceCents."""

    user_id: UUID
    items_cents: int
    fees_cents: int = Field(description="The part of delivery + service + tip - discount")
    discount_cents: int = Field(description="The part of the discount, which feesCents already includes")
    difference_cents: int
    total_cents: int


class Settlement(ApiModel):
    items_version: int
    items_cents: int = Field(description="The price of the arrived and the unchecked units")
    missing_items_cents: int
    fees_cents: int
    expected_total_cents: int = Field(description="itemsCents + feesCents")
    difference_cents: int = Field(description="receiptTotalCents - expectedTotalCents, or 0 without a receipt total")
    total_cents: int
    shares: list[Share]


class CorrectionInput(ApiModel):
    client_id: UUID
    user_id: UUID
    amount_cents: SignedCents = Field(description="Positive: the member owes more")
    note: Note
    item_id: UUID | None = Field(None, description="The item of which the correction refunds one unit")


class Correction(ApiModel):
    id: UUID = Field(description="The clientId of the request that added the correction")
    user_id: UUID
    amount_cents: int = Field(description="Positive: the member owes more")
    note: str | None
    item_id: UUID | None
    created_at: datetime


class MonthlySpending(ApiModel):
    month: str = Field(description="YYYY-MM")
    amount_cents: int
