import datetime as dt
from typing import Annotated, ClassVar
from uuid import UUID, uuid4

from pydantic import Field, StrictBool

from noonish import limits
from noonish.orders.models import DiffMode, ItemChangeKind, OrderMode, OrderStatus, SplitMode
from noonish.restaurants.schemas import RestaurantSummary
from noonish.schemas import ApiModel, Cents, ClockTime, Instant, MessageText, Name, OptionalNote, PatchModel, Quantity
from noonish.settlement.schemas import Correction, Share
from noonish.users.schemas import UserSummary


class OrderCreate(ApiModel):
    client_id: UUID = Field(default_factory=uuid4, description="The order's id. A repeated request returns that order")
    restaurant_id: UUID
    deadline: Instant
    mode: OrderMode
    pickup_time: ClockTime | None = None


class OrderUpdate(PatchModel):
    clearable_fields: ClassVar[set[str]] = {"pickup_time"}

    mode: OrderMode | None = None
    pickup_time: ClockTime | None = None
    delivery_fee_cents: Cents | None = None
    service_fee_cents: Cents | None = None
    tip_cents: Cents | None = None
    discount_cents: Cents | None = None
    split_mode: SplitMode | None = None


class OrderStatusInput(ApiModel):
    status: OrderStatus
    deadline: Instant | None = Field(None, description="Required for collecting, which extends or reopens")


class ItemInput(ApiModel):
    """Either menuItemId, or customName and unitPriceCents."""

    menu_item_id: UUID | None = None
    custom_name: Name | None = None
    unit_price_cents: Cents | None = None
    quantity: Quantity
    note: OptionalNote = None


class ItemUpdate(ApiModel):
    """customName and unitPriceCents apply only to a custom item."""

    quantity: Quantity
    note: OptionalNote
    custom_name: Name | None = None
    unit_price_cents: Cents | None = None


class MemberItemInput(ItemInput):
    client_id: UUID
    user_id: UUID


class ItemPriceInput(ApiModel):
    item_ids: list[UUID] = Field(min_length=1, max_length=limits.MAX_ORDER_ITEMS)
    unit_price_cents: Cents


class ItemArrival(ApiModel):
    item_id: UUID
    arrived_quantity: Annotated[int, Field(strict=True, ge=0, le=limits.MAX_QUANTITY)] | None


class ArrivalsInput(ApiModel):
    items: list[ItemArrival] = Field(max_length=limits.MAX_ORDER_ITEMS)


class HandoverInput(ApiModel):
    recipient_id: UUID
    already_paid: StrictBool = Field(False, description="Whether the current orderer has paid the restaurant")


class MessageInput(ApiModel):
    client_id: UUID
    text: MessageText


class PreviousItem(ApiModel):
    menu_item_id: UUID | None
    name: str
    dish_number: str | None
    unit_price_cents: int
    quantity: int
    note: str | None


class OrderItem(PreviousItem):
    id: UUID
    user_id: UUID
    arrived_quantity: int | None


class OrderItemChange(ApiModel):
    id: int
    item_id: UUID
    user_id: UUID
    actor_id: UUID
    kind: ItemChangeKind
    item_name: str
    unit_price_cents: int = Field(description="For price_changed, the price before the change")


class OrderMessage(ApiModel):
    id: UUID
    user_id: UUID
    text: str
    created_at: dt.datetime


class OrderHandover(ApiModel):
    offered_by_id: UUID
    recipient_id: UUID
    already_paid: bool
    expires_at: dt.datetime


class OrderReceipt(ApiModel):
    id: UUID


class ReceiptImage(ApiModel):
    data_url: str


class OrderFields(ApiModel):
    id: UUID
    group_id: UUID
    poll_id: UUID | None
    restaurant: RestaurantSummary
    orderer_id: UUID | None
    paid_by_id: UUID | None
    status: OrderStatus
    mode: OrderMode
    pickup_time: ClockTime | None
    date: dt.date
    deadline: dt.datetime
    delivered_at: dt.datetime | None
    opted_out_user_ids: list[UUID]
    items_version: int
    delivery_fee_cents: int
    service_fee_cents: int
    tip_cents: int
    discount_cents: int
    split_mode: SplitMode
    receipt_total_cents: int | None
    diff_mode: DiffMode
    diff_note: str | None
    items: list[OrderItem]
    item_changes: list[OrderItemChange]
    messages: list[OrderMessage]
    receipts: list[OrderReceipt]
    handover: OrderHandover | None


class Order(OrderFields):
    shares: list[Share] = Field(description="Final once settled; before that, unchecked items count in full")
    corrections: list[Correction]
    users: list[UserSummary] = Field(description="Every user that the order refers to")


class OrderHistoryItem(ApiModel):
    id: UUID
    date: dt.date
    status: OrderStatus
    restaurant: RestaurantSummary
    orderer: UserSummary | None
    member_count: int
    own_total_cents: int | None = Field(description="The caller's settled share, with corrections")


class OrderHistoryPage(ApiModel):
    orders: list[OrderHistoryItem]
    next_cursor: int | None
