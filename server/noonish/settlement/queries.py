"""Queries on settled shares and their corrections."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.groups.access import MemberContext
from noonish.ledger.models import EntryKind, LedgerEntry
from noonish.orders.models import Order
from noonish.settlement.models import OrderShare
from noonish.settlement.schemas import Correction, MonthlySpending, Share

SPENDING_MONTH_COUNT = 6


async def get_shares_by_order(session: AsyncSession, orders: Sequence[Order]) -> defaultdict[UUID, list[Share]]:
    shares: defaultdict[UUID, list[Share]] = defaultdict(list)
    if orders:
        statement = select(OrderShare).where(OrderShare.order_id.in_([order.id for order in orders]))
        for share in await session.scalars(statement.order_by(OrderShare.user_id)):
            shares[share.order_id].append(Share.model_validate(share))
    return shares


async def get_corrections_by_order(
    session: AsyncSession, orders: Sequence[Order]
) -> defaultdict[UUID, list[Correction]]:
    corrections: defaultdict[UUID, list[Correction]] = defaultdict(list)
    if orders:
        rows = await session.execute(
            select(LedgerEntry, Order.id, Order.orderer_id)
            .join(Order)
            .where(Order.id.in_([order.id for order in orders]), LedgerEntry.kind == EntryKind.CORRECTION)
            .order_by(LedgerEntry.id)
        )
        for entry, order_id, orderer_id in rows:
            corrections[order_id].append(_build_correction(entry, is_charge=entry.creditor_id == orderer_id))
    return corrections


def build_own_total_column(user_id: UUID) -> ColumnElement[int | None]:
    """Build user_id's settled share plus corrections for the enclosing query's Order, or NULL if there is neither.

    The total paid does not change, so a refund to a member adds to the orderer's total.
    """
    share_cents = (
        select(OrderShare.total_cents)
        .where(OrderShare.order_id == Order.id, OrderShare.user_id == user_id)
        .scalar_subquery()
    )
    signed_cents = case((LedgerEntry.debtor_id == user_id, LedgerEntry.amount_cents), else_=-LedgerEntry.amount_cents)
    corrections_cents = (
        select(func.sum(signed_cents))
        .where(LedgerEntry.order_id == Order.id, LedgerEntry.kind == EntryKind.CORRECTION)
        .where(or_(LedgerEntry.debtor_id == user_id, LedgerEntry.creditor_id == user_id))
        .scalar_subquery()
    )
    return func.coalesce(share_cents + func.coalesce(corrections_cents, 0), corrections_cents)


async def list_monthly_spending(context: MemberContext) -> list[MonthlySpending]:
    """Return the caller's totals for the last SPENDING_MONTH_COUNT months, oldest first."""
    month_starts = _list_month_starts(context.local_date)
    rows = await context.session.execute(
        select(Order.date, build_own_total_column(context.actor_id)).where(
            Order.group_id == context.group.id, Order.date >= month_starts[0]
        )
    )
    totals: defaultdict[date, int] = defaultdict(int)
    for order_date, total_cents in rows:
        totals[order_date.replace(day=1)] += total_cents or 0
    return [MonthlySpending(month=f"{start:%Y-%m}", amount_cents=totals[start]) for start in month_starts]


def _list_month_starts(current_date: date) -> list[date]:
    month_starts = [current_date.replace(day=1)]
    while len(month_starts) < SPENDING_MONTH_COUNT:
        month_starts.insert(0, (month_starts[0] - timedelta(days=1)).replace(day=1))
    return month_starts


def _build_correction(entry: LedgerEntry, *, is_charge: bool) -> Correction:
    return Correction(
        id=entry.client_id,
        user_id=entry.debtor_id if is_charge else entry.creditor_id,
        amount_cents=entry.amount_cents if is_charge else -entry.amount_cents,
        note=entry.note,
        item_id=entry.item_id,
        created_at=entry.created_at,
    )
