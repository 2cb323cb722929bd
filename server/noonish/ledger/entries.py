"""Appends ledger entries, and keeps the pair balances and the payment requests consistent with them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.dialects.postgresql import insert

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupContext
from noonish.ledger.models import EntryKind, LedgerEntry, PairBalance, PaymentRequest, PaymentRequestStatus


def build_entry(
    kind: EntryKind, debtor_id: UUID, creditor_id: UUID, amount_cents: int, order_id: UUID | None = None
) -> LedgerEntry:
    """Build an entry for append_entries. A negative amount_cents swaps debtor and creditor."""
    if amount_cents < 0:
        debtor_id, creditor_id = creditor_id, debtor_id
    return LedgerEntry(
        kind=kind, debtor_id=debtor_id, creditor_id=creditor_id, amount_cents=abs(amount_cents), order_id=order_id
    )


async def append_entries(context: GroupContext, entries: Sequence[LedgerEntry]) -> None:
    """The only function that writes ledger entries and pair balances."""
    if not entries:
        return
    for entry in entries:
        entry.group_id = context.group.id
        entry.created_at = context.now
    context.session.add_all(entries)
    await _add_to_balances(context, entries)
    await sync_requested_amounts(context)
    mark_ledger_changed(context)


def mark_ledger_changed(context: GroupContext) -> None:
    """Advance Today's ledgerRevision, on which the apps fetch their balances again."""
    context.group.ledger_revision = context.group.revision


async def is_entry_recorded(context: GroupContext, entry: LedgerEntry) -> bool:
    """Detect a repeated request by entry.client_id, and reject a repetition whose parties or amount were edited."""
    statement = select(LedgerEntry.debtor_id, LedgerEntry.creditor_id, LedgerEntry.amount_cents)
    result = await context.session.execute(statement.filter_by(group_id=context.group.id, client_id=entry.client_id))
    recorded_values = result.first()
    if recorded_values and tuple(recorded_values) != (entry.debtor_id, entry.creditor_id, entry.amount_cents):
        raise ApiError(ErrorCode.ENTRY_ALREADY_RECORDED, f"clientId {entry.client_id} was recorded with other values")
    return recorded_values is not None


async def get_debt_cents(context: GroupContext, *, debtor_id: UUID, creditor_id: UUID) -> int:
    """Return the net amount that debtor_id owes creditor_id, which is negative if creditor_id owes."""
    statement = select(PairBalance.amount_cents).filter_by(
        group_id=context.group.id, user_id=creditor_id, counterpart_id=debtor_id
    )
    return await context.session.scalar(statement) or 0


async def sync_requested_amounts(context: GroupContext) -> None:
    """Set each request with status requested to the net debt, and close it if no debt is left."""
    is_same_pair = and_(
        PairBalance.group_id == PaymentRequest.group_id,
        PairBalance.user_id == PaymentRequest.creditor_id,
        PairBalance.counterpart_id == PaymentRequest.debtor_id,
    )
    rows = await context.session.execute(
        select(PaymentRequest, PairBalance.amount_cents)
        .join(PairBalance, is_same_pair)
        .where(PaymentRequest.group_id == context.group.id, PaymentRequest.status == PaymentRequestStatus.REQUESTED)
        .where(PaymentRequest.amount_cents != PairBalance.amount_cents)
    )
    for request, debt_cents in rows:
        if debt_cents > 0:
            request.amount_cents = debt_cents
        else:
            request.status = PaymentRequestStatus.CLOSED


async def _add_to_balances(context: GroupContext, entries: Sequence[LedgerEntry]) -> None:
    changes: defaultdict[tuple[UUID, UUID], int] = defaultdict(int)
    for entry in entries:
        changes[entry.creditor_id, entry.debtor_id] += entry.amount_cents
        changes[entry.debtor_id, entry.creditor_id] -= entry.amount_cents
    statement = insert(PairBalance).values(group_id=context.group.id, updated_at=context.now)
    await context.session.execute(
        statement.on_conflict_do_update(
            constraint="pk_pair_balances",
            set_={
                "amount_cents": PairBalance.amount_cents + statement.excluded.amount_cents,
                "updated_at": statement.excluded.updated_at,
            },
        ),
        [
            {"user_id": user_id, "counterpart_id": counterpart_id, "amount_cents": amount_cents}
            for (user_id, counterpart_id), amount_cents in changes.items()
        ],
    )
