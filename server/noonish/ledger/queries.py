"""The caller's balances and the entries behind them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, desc, or_, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from noonish.database import inline_enum_values
from noonish.groups.access import MemberContext
from noonish.ledger import schemas
from noonish.ledger.models import OPEN_REQUEST_STATUSES, LedgerEntry, PairBalance, PaymentRequest
from noonish.orders.models import Order
from noonish.pagination import PAGE_QUERY_LIMIT, split_page
from noonish.restaurants.models import Restaurant
from noonish.users.models import User
from noonish.users.schemas import UserSummary


async def get_balances(context: MemberContext) -> schemas.Balances:
    requests = (
        await context.session.scalars(
            select(PaymentRequest)
            .where(PaymentRequest.group_id == context.group.id)
            .where(PaymentRequest.status.in_(inline_enum_values(OPEN_REQUEST_STATUSES)))
            .where(or_(PaymentRequest.creditor_id == context.actor_id, PaymentRequest.debtor_id == context.actor_id))
            .order_by(PaymentRequest.updated_at.desc())
        )
    ).all()
    request_user_ids = {user_id for request in requests for user_id in (request.creditor_id, request.debtor_id)}
    rows = await context.session.execute(
        select(PairBalance.counterpart_id, User.display_name, PairBalance.amount_cents, PairBalance.updated_at)
        .join(User, User.id == PairBalance.counterpart_id)
        .where(PairBalance.group_id == context.group.id, PairBalance.user_id == context.actor_id)
        .order_by(PairBalance.amount_cents, PairBalance.counterpart_id)
    )
    return schemas.Balances(
        balances=[
            schemas.Balance(
                user_id=user_id, display_name=display_name, amount_cents=amount_cents, updated_at=updated_at
            )
            for user_id, display_name, amount_cents, updated_at in rows
            if amount_cents != 0 or user_id in request_user_ids
        ],
        payment_requests=[schemas.PaymentRequest.model_validate(request) for request in requests],
    )


async def get_entry_page(
    context: MemberContext, counterpart_id: UUID | None, cursor: int | None
) -> schemas.LedgerEntryPage:
    """List the caller's entries, newest first, with one counterpart or with all."""

    def select_one_direction(
        caller_column: InstrumentedAttribute[UUID], counterpart_column: InstrumentedAttribute[UUID]
    ) -> Select[*tuple[Any, ...]]:
        statement = select(*LedgerEntry.__table__.columns, counterpart_column.label("counterpart_id"))
        statement = statement.where(LedgerEntry.group_id == context.group.id, caller_column == context.actor_id)
        if counterpart_id is not None:
            statement = statement.where(counterpart_column == counterpart_id)
        if cursor is not None:
            statement = statement.where(LedgerEntry.id < cursor)
        return statement.order_by(LedgerEntry.id.desc()).limit(PAGE_QUERY_LIMIT)

    # Each direction reads one page from its own index. An OR would sort the caller's whole history.
    both_directions = union_all(
        select_one_direction(LedgerEntry.creditor_id, LedgerEntry.debtor_id),
        select_one_direction(LedgerEntry.debtor_id, LedgerEntry.creditor_id),
    )
    # A limit before the joins halves their lookups, which PostgreSQL would otherwise replace with a scan of orders.
    entries = both_directions.order_by(desc("id")).limit(PAGE_QUERY_LIMIT).subquery()
    result = await context.session.execute(
        select(entries, User.display_name, Order.date, Restaurant.name, Restaurant.cuisine)
        .join_from(entries, User, User.id == entries.c.counterpart_id)
        .outerjoin(Order, Order.id == entries.c.order_id)
        .outerjoin(Restaurant, Restaurant.id == Order.restaurant_id)
        .order_by(entries.c.id.desc())
    )
    rows, next_cursor = split_page(result.all(), lambda row: row.id)
    return schemas.LedgerEntryPage(
        entries=[_serialize_entry(row, context.actor_id) for row in rows], next_cursor=next_cursor
    )


def _serialize_entry(row: Row[*tuple[Any, ...]], caller_id: UUID) -> schemas.LedgerEntry:
    order = None
    if row.order_id:
        order = schemas.LedgerEntryOrder(id=row.order_id, date=row.date, restaurant_name=row.name, cuisine=row.cuisine)
    return schemas.LedgerEntry(
        id=row.id,
        kind=row.kind,
        counterpart=UserSummary(id=row.counterpart_id, display_name=row.display_name),
        amount_cents=row.amount_cents if row.creditor_id == caller_id else -row.amount_cents,
        order=order,
        note=row.note,
        created_at=row.created_at,
    )
