"""Loads the order of a request and checks the caller's rights on it."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ScalarSelect, Select, select
from sqlalchemy.orm import joinedload

from noonish.database import inline_enum_values
from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import Authorizer, GroupContext, MemberContext
from noonish.groups.memberships import require_active_member
from noonish.orders.models import PLACED_STATUSES, Order, OrderItem, OrderStatus
from noonish.users.service import require_existing_account


@dataclass(frozen=True)
class OrderContext(MemberContext):
    """A request on one order, which is loaded with its items and its handover."""

    order: Order

    @property
    def is_orderer(self) -> bool:
        return self.order.orderer_id == self.actor_id

    def require_orderer(self) -> None:
        if not self.is_orderer:
            raise ApiError(ErrorCode.ORDERER_REQUIRED, f"the caller is not the orderer of order {self.order.id}")

    def get_item(self, item_id: UUID) -> OrderItem:
        item = next((item for item in self.order.items if item.id == item_id), None)
        if item is None:
            raise ApiError(ErrorCode.ITEM_REMOVED, f"order {self.order.id} has no item {item_id}")
        return item


def require_status(order: Order, statuses: Collection[OrderStatus]) -> None:
    if order.status not in statuses:
        codes = {OrderStatus.SETTLED: ErrorCode.ORDER_SETTLED, OrderStatus.CANCELLED: ErrorCode.ORDER_CANCELLED}
        detail = f"order {order.id} has status {order.status}; expected one of: {', '.join(statuses)}"
        raise ApiError(codes.get(order.status, ErrorCode.ORDER_STATUS_INVALID), detail)


async def require_chargeable_user(context: OrderContext, user_id: UUID) -> None:
    """Check the target of the orderer's item or correction. A former member can target only the order's members."""
    if user_id in context.order.member_ids:
        await require_existing_account(context.session, user_id)
    else:
        context.require_active()
        await require_active_member(context, user_id)


def _select_orders() -> Select[Order]:
    return select(Order).options(joinedload(Order.items), joinedload(Order.handover))


async def list_orders_by_status(context: GroupContext, statuses: Collection[OrderStatus]) -> list[Order]:
    statement = _select_orders().where(
        Order.group_id == context.group.id, Order.status.in_(inline_enum_values(statuses))
    )
    return list((await context.session.scalars(statement)).unique())


def _select_order_group_id(order_id: UUID) -> ScalarSelect[UUID]:
    return select(Order.group_id).where(Order.id == order_id).scalar_subquery()


async def _build_order_context(context: MemberContext, order_id: UUID) -> OrderContext:
    order = (await context.session.scalars(_select_orders().where(Order.id == order_id))).unique().one()
    # A former member keeps access only to the placed orders that they are part of.
    if order.status not in PLACED_STATUSES or context.actor_id not in order.member_ids:
        context.require_active()
    return OrderContext(context.session, context.group, context.now, context.actor_id, context.membership, order)


async def authorize_order_read(authorizer: Authorizer, order_id: UUID) -> OrderContext:
    context = await authorizer.authorize_read(_select_order_group_id(order_id), include_former=True)
    return await _build_order_context(context, order_id)


async def authorize_order_write(authorizer: Authorizer, order_id: UUID) -> OrderContext:
    context = await authorizer.authorize_write(_select_order_group_id(order_id), include_former=True)
    return await _build_order_context(context, order_id)


OrderReadContext = Annotated[OrderContext, Depends(authorize_order_read)]
OrderWriteContext = Annotated[OrderContext, Depends(authorize_order_write)]
