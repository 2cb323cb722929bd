"""Builds the complete Order responses, with a number of statements that does not depend on their size."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from noonish.orders import schemas
from noonish.orders.models import UNSETTLED_STATUSES, Order, OrderStatus
from noonish.settlement.calculation import calculate_settlement
from noonish.settlement.queries import get_corrections_by_order, get_shares_by_order
from noonish.settlement.schemas import Correction, SettlementTerms
from noonish.users.service import get_user_summaries


async def get_order_document(session: AsyncSession, order_id: UUID) -> schemas.Order:
    [document] = await list_order_documents(session, Order.id == order_id)
    return document


async def list_order_documents(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[schemas.Order]:
    orders = await _load_orders(session, *conditions)
    settled_orders = [order for order in orders if order.status == OrderStatus.SETTLED]
    shares = await get_shares_by_order(session, settled_orders)
    corrections = await get_corrections_by_order(session, settled_orders)
    for order in orders:
        if order.status in UNSETTLED_STATUSES:
            shares[order.id] = calculate_settlement(order, SettlementTerms.model_validate(order)).shares
    user_ids = {order.id: _get_referenced_user_ids(order, corrections[order.id]) for order in orders}
    users = await get_user_summaries(session, set().union(*user_ids.values()))
    return [
        schemas.Order(
            **dict(schemas.OrderFields.model_validate(order)),
            shares=shares[order.id],
            corrections=corrections[order.id],
            users=[users[user_id] for user_id in sorted(user_ids[order.id])],
        )
        for order in orders
    ]


async def _load_orders(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Order]:
    statement = (
        select(Order)
        .where(*conditions)
        .order_by(Order.sequence_number)
        .options(
            joinedload(Order.restaurant, innerjoin=True),
            joinedload(Order.handover),
            joinedload(Order.receipts),
            selectinload(Order.items),
            selectinload(Order.item_changes),
            selectinload(Order.messages),
        )
        .execution_options(populate_existing=True)
    )
    return (await session.scalars(statement)).unique().all()


def _get_referenced_user_ids(order: Order, corrections: list[Correction]) -> set[UUID]:
    user_ids = order.member_ids
    user_ids.update(message.user_id for message in order.messages)
    user_ids.update(correction.user_id for correction in corrections)
    for change in order.item_changes:
        user_ids.update([change.user_id, change.actor_id])
    if order.handover:
        user_ids.update([order.handover.offered_by_id, order.handover.recipient_id])
    return user_ids
