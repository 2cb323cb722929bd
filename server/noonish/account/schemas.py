import datetime as dt
from typing import Any
from uuid import UUID

from pydantic import Field

from noonish.ledger.models import EntryKind
from noonish.orders.models import OrderStatus
from noonish.restaurants.models import Cuisine
from noonish.schemas import ApiModel


class OpenBalance(ApiModel):
    group_id: UUID
    group_name: str
    user_id: UUID
    display_name: str
    amount_cents: int = Field(description="Positive: this user owes the caller")
    has_unconfirmed_payment: bool


class OrderReference(ApiModel):
    order_id: UUID
    date: dt.date
    group_name: str
    restaurant_name: str
    order_status: OrderStatus


class UnsettledOrder(OrderReference):
    group_id: UUID
    cuisine: Cuisine


class DeletionBlockers(ApiModel):
    """The account can be deleted once both lists are empty."""

    balances: list[OpenBalance]
    orders: list[UnsettledOrder]


class ExportedOrderItem(OrderReference):
    name: str
    dish_number: str | None
    note: str | None
    quantity: int
    arrived_quantity: int | None
    unit_price_cents: int


class ExportedLedgerEntry(ApiModel):
    created_at: dt.datetime
    group_name: str
    counterpart_name: str | None = Field(description="null for a deleted account")
    kind: EntryKind
    amount_cents: int = Field(description="The change of the balance. Positive: in the caller's favour")
    note: str | None
    order_id: UUID | None


class ExportedReceipt(OrderReference):
    id: UUID
    created_at: dt.datetime


class ExportedPhoto(ApiModel):
    jpeg_base64: str


class DataExport(ApiModel):
    """Everything stored about the caller. Of other users it holds display names only."""

    profile: dict[str, Any]
    order_items: list[ExportedOrderItem]
    ledger_entries: list[ExportedLedgerEntry]
    receipts: list[ExportedReceipt] = Field(description="export_receipt returns each photo")
    other_records: dict[str, list[dict[str, Any]]] = Field(description="By collection name, in kebab case")
