"""What a user has to finish before their account can be deleted."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, exists, or_
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.account.schemas import DeletionBlockers, OpenBalance, UnsettledOrder
from noonish.account.statements import select_balances, select_orders
from noonish.ledger.models import PairBalance, PaymentRequest, PaymentRequestStatus
from noonish.orders.history import build_order_member_condition
from noonish.orders.models import Order, OrderStatus
from noonish.restaurants.models import Restaurant
from noonish.users.models import User


async def get_deletion_blockers(session: AsyncSession, user_id: UUID, now: datetime) -> DeletionBlockers:
    return DeletionBlockers(
        balances=await _list_open_balances(session, user_id),
        orders=await _list_unsettled_orders(session, user_id, now),
    )


async def _list_open_balances(session: AsyncSession, user_id: UUID) -> list[OpenBalance]:
    """A balance of 0 is open while a payment awaits confirmation, because confirming it changes the balance."""
    pair_ids = [PairBalance.user_id, PairBalance.counterpart_id]
    has_unconfirmed_payment = exists().where(
        PaymentRequest.group_id == PairBalance.group_id,
        PaymentRequest.status == PaymentRequestStatus.MARKED_PAID,
        PaymentRequest.creditor_id.in_(pair_ids),
        PaymentRequest.debtor_id.in_(pair_ids),
    )
    rows = await session.execute(
        select_balances(user_id)
        .add_columns(PairBalance.group_id, User.id.label("user_id"), User.display_name)
        .add_columns(has_unconfirmed_payment.label("has_unconfirmed_payment"))
        .where(or_(PairBalance.amount_cents != 0, has_unconfirmed_payment))
    )
    return [OpenBalance.model_validate(row) for row in rows]


async def _list_unsettled_orders(session: AsyncSession, user_id: UUID, now: datetime) -> list[UnsettledOrder]:
    """A locked order is included, because the orderer may have placed it without changing its status."""
    is_closed = or_(
        Order.status.in_([OrderStatus.LOCKED, OrderStatus.ORDERED, OrderStatus.DELIVERED]),
        and_(Order.status == OrderStatus.COLLECTING, Order.deadline <= now),
    )
    statement = select_orders(Order.group_id, Restaurant.cuisine)
    rows = await session.execute(statement.where(is_closed, build_order_member_condition(user_id)))
    return [UnsettledOrder.model_validate(row) for row in rows]
