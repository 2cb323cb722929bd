import datetime as dt
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, Uuid, and_, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from noonish.database import Base
from noonish.restaurants.models import Restaurant


class OrderStatus(StrEnum):
    COLLECTING = auto()
    LOCKED = auto()
    ORDERED = auto()
    DELIVERED = auto()
    SETTLED = auto()
    CANCELLED = auto()


UNPLACED_STATUSES = (OrderStatus.COLLECTING, OrderStatus.LOCKED)
PLACED_STATUSES = (OrderStatus.ORDERED, OrderStatus.DELIVERED, OrderStatus.SETTLED)
UNSETTLED_STATUSES = (*UNPLACED_STATUSES, OrderStatus.ORDERED, OrderStatus.DELIVERED)


class OrderMode(StrEnum):
    DELIVERY = auto()
    PICKUP = auto()


class SplitMode(StrEnum):
    PER_HEAD = auto()
    BY_VALUE = auto()


class DiffMode(StrEnum):
    """Who pays a difference between the receipt and the order: the participants, or the orderer."""

    SPLIT = auto()
    EXPLAIN = auto()


class ItemChangeKind(StrEnum):
    ADDED = auto()
    REMOVED = auto()
    PRICE_CHANGED = auto()


class OrderItem(Base):
    __tablename__ = "order_items"
    __table_args__ = (Index(None, "user_id", "restaurant_id", "sequence_number"),)

    # The clientId of the request that added the item.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # A copy of the order's value, so that one index finds a member's previous items from a restaurant.
    restaurant_id: Mapped[UUID]
    # None for a custom item.
    menu_item_id: Mapped[UUID | None] = mapped_column(ForeignKey("menu_items.id"))
    name: Mapped[str]
    dish_number: Mapped[str | None]
    unit_price_cents: Mapped[int]
    quantity: Mapped[int]
    note: Mapped[str | None]
    # None until the item is checked.
    arrived_quantity: Mapped[int | None]


class OrderItemChange(Base):
    """A change that the orderer made to an item. It outlasts the item."""

    __tablename__ = "order_item_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    item_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ItemChangeKind]
    item_name: Mapped[str]
    # For price_changed, the price before the change.
    unit_price_cents: Mapped[int]
    # For price_changed, the price after the change.
    corrected_price_cents: Mapped[int | None]


class OrderMessage(Base):
    __tablename__ = "order_messages"

    # The clientId of the request that added the message.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    created_at: Mapped[dt.datetime]


class OrderHandover(Base):
    """An open offer to become the orderer. Accepting, declining and expiry delete it."""

    __tablename__ = "order_handovers"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    offered_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    already_paid: Mapped[bool]
    expires_at: Mapped[dt.datetime] = mapped_column(index=True)


class OrderReceipt(Base):
    __tablename__ = "order_receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    jpeg_content: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    created_at: Mapped[dt.datetime]


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("group_id", "sequence_number"),
        Index(None, "group_id", "date"),
        Index(None, "group_id", "status"),
        Index(None, "restaurant_id", "sequence_number"),
        Index(None, "status", "deadline"),
        Index(None, "status", "date_ends_at", postgresql_where=text("orderer_id IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    # Counts the group's orders from 0.
    sequence_number: Mapped[int]
    poll_id: Mapped[UUID | None] = mapped_column(ForeignKey("polls.id"))
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"))
    orderer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # A previous orderer who paid the restaurant before handing the order over.
    paid_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.COLLECTING)
    mode: Mapped[OrderMode]
    pickup_time: Mapped[dt.time | None]
    opted_out_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Incremented by each change to items, arrivals or the orderer, which makes a settlement preview stale.
    items_version: Mapped[int] = mapped_column(default=0)

    date: Mapped[dt.date]
    # The group's first midnight after deadline.
    date_ends_at: Mapped[dt.datetime]
    deadline: Mapped[dt.datetime]
    created_at: Mapped[dt.datetime]
    delivered_at: Mapped[dt.datetime | None]

    delivery_fee_cents: Mapped[int] = mapped_column(default=0)
    service_fee_cents: Mapped[int] = mapped_column(default=0)
    tip_cents: Mapped[int] = mapped_column(default=0)
    discount_cents: Mapped[int] = mapped_column(default=0)
    split_mode: Mapped[SplitMode] = mapped_column(default=SplitMode.PER_HEAD)
    receipt_total_cents: Mapped[int | None]
    diff_mode: Mapped[DiffMode] = mapped_column(default=DiffMode.SPLIT)
    diff_note: Mapped[str | None]

    restaurant: Mapped[Restaurant] = relationship(lazy="raise")
    handover: Mapped[OrderHandover | None] = relationship(lazy="raise", cascade="all, delete-orphan")
    items: Mapped[list[OrderItem]] = relationship(
        lazy="raise", cascade="all, delete-orphan", order_by=OrderItem.sequence_number
    )
    # Without the changes to the orderer's own items, which nobody has to be told about.
    item_changes: Mapped[list[OrderItemChange]] = relationship(
        lazy="raise",
        viewonly=True,
        primaryjoin=and_(id == OrderItemChange.order_id, OrderItemChange.user_id != OrderItemChange.actor_id),
        order_by=OrderItemChange.id,
    )
    messages: Mapped[list[OrderMessage]] = relationship(lazy="raise", order_by=OrderMessage.sequence_number)
    receipts: Mapped[list[OrderReceipt]] = relationship(lazy="raise", order_by=OrderReceipt.created_at)

    @property
    def member_ids(self) -> set[UUID]:
        """The users who are part of the order: the owners of its items, its orderer and its payer."""
        user_ids = [self.orderer_id, self.paid_by_id, *(item.user_id for item in self.items)]
        return {user_id for user_id in user_ids if user_id}

    def is_collecting(self, now: dt.datetime) -> bool:
        """Compare the deadline as well as the status, which a job updates a few seconds later."""
        return self.status == OrderStatus.COLLECTING and now < self.deadline
