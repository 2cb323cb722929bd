"""Payment requests: requested -> marked_paid -> confirmed. Only the creditor's confirmation changes a balance."""

from uuid import UUID, uuid4

from sqlalchemy import select

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupContext, MemberContext, build_not_found_error
from noonish.ledger.entries import (
    append_entries,
    build_entry,
    get_debt_cents,
    is_entry_recorded,
    mark_ledger_changed,
    sync_requested_amounts,
)
from noonish.ledger.models import OPEN_REQUEST_STATUSES, EntryKind, PairBalance, PaymentRequest, PaymentRequestStatus
from noonish.ledger.schemas import DebtReductionInput, PaymentInput, PaymentStatusInput
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.users.service import require_existing_account


async def request_payments(context: MemberContext, debtor_ids: list[UUID]) -> list[PaymentRequest]:
    """Return an open request for each of debtor_ids who owes the caller, and create those that do not exist."""
    rows = await context.session.execute(
        select(PairBalance.counterpart_id, PairBalance.amount_cents)
        .filter_by(group_id=context.group.id, user_id=context.actor_id)
        .where(PairBalance.counterpart_id.in_(debtor_ids), PairBalance.amount_cents > 0)
    )
    debts = rows.all()
    if not debts:
        raise ApiError(ErrorCode.NO_DEBT, "none of debtorIds owes the caller")
    requests = await _get_open_requests_by_debtor(context, creditor_id=context.actor_id)
    for debtor_id, debt_cents in debts:
        if debtor_id not in requests:
            requests[debtor_id] = _create_request(context, context.actor_id, debtor_id, debt_cents)
            _notify_other_party(context, NotificationEvent.PAYMENT_REQUESTED, requests[debtor_id])
        requests[debtor_id].was_requested = True
    await context.session.flush()
    return [requests[debtor_id] for debtor_id, _ in debts]


async def report_payment(context: MemberContext, values: PaymentInput) -> PaymentRequest:
    """Mark the creditor's request as paid, or create a paid request if the creditor made none."""
    if not await context.session.get(PairBalance, (context.actor_id, context.group.id, values.creditor_id)):
        raise ApiError(ErrorCode.NO_DEBT, f"the caller has no ledger entry with user {values.creditor_id}")
    await require_existing_account(context.session, values.creditor_id)
    if resolved_request := await _find_resolved_request(context, values):
        return resolved_request
    request = (await _get_open_requests_by_debtor(context, values.creditor_id)).get(context.actor_id)
    request = request or _create_request(context, values.creditor_id, context.actor_id, values.amount_cents)
    _mark_paid(context, request, values.amount_cents)
    request.client_id = values.client_id
    await context.session.flush()
    return request


async def set_request_status(context: MemberContext, request_id: UUID, values: PaymentStatusInput) -> PaymentRequest:
    request = await context.session.get_one(PaymentRequest, request_id)
    if context.actor_id not in (request.debtor_id, request.creditor_id):
        raise build_not_found_error()
    if context.actor_id != (request.debtor_id if values.status == "withdrawn" else request.creditor_id):
        raise ApiError(ErrorCode.FORBIDDEN, f"only the other party can set status {values.status}")
    match values.status:
        case "withdrawn":
            await _withdraw_payment(context, request, values.amount_cents)
        case "confirmed":
            await _confirm_payment(context, request, values.amount_cents)
        case "rejected":
            await _reject_payment(context, request, values.amount_cents)
    return request


async def reduce_debt(context: MemberContext, kind: EntryKind, values: DebtReductionInput) -> None:
    """Record the caller's cash receipt or write-off, and close the open request so that nothing counts twice."""
    entry = build_entry(kind, values.debtor_id, context.actor_id, -values.amount_cents)
    entry.client_id = values.client_id
    if await is_entry_recorded(context, entry):
        return
    debt_cents = await get_debt_cents(context, debtor_id=values.debtor_id, creditor_id=context.actor_id)
    if values.amount_cents > debt_cents:
        raise ApiError(
            ErrorCode.AMOUNT_EXCEEDS_DEBT, f"amountCents {values.amount_cents} exceeds the debt {debt_cents}"
        )
    if request := (await _get_open_requests_by_debtor(context, creditor_id=context.actor_id)).get(values.debtor_id):
        _set_status(context, request, PaymentRequestStatus.CLOSED)
    await append_entries(context, [entry])


def _mark_paid(context: MemberContext, request: PaymentRequest, amount_cents: int) -> None:
    """amount_cents may exceed the debt, which another lunch can reduce while the debtor makes the transfer."""
    if request.status == PaymentRequestStatus.MARKED_PAID:
        if request.amount_cents != amount_cents:
            detail = f"a payment of {request.amount_cents} cents is already waiting for confirmation"
            raise ApiError(ErrorCode.PAYMENT_ALREADY_MARKED, detail)
        return
    request.amount_cents = amount_cents
    request.was_rejected = False
    _set_status(context, request, PaymentRequestStatus.MARKED_PAID)
    _notify_other_party(context, NotificationEvent.PAYMENT_MARKED_PAID, request)


async def _withdraw_payment(context: MemberContext, request: PaymentRequest, amount_cents: int) -> None:
    _require_marked_paid(request, amount_cents)
    status = PaymentRequestStatus.REQUESTED if request.was_requested else PaymentRequestStatus.CLOSED
    _set_status(context, request, status)
    await sync_requested_amounts(context)


async def _confirm_payment(context: MemberContext, request: PaymentRequest, amount_cents: int) -> None:
    if request.status == PaymentRequestStatus.CONFIRMED:
        return
    _require_marked_paid(request, amount_cents)
    _set_status(context, request, PaymentRequestStatus.CONFIRMED)
    await append_entries(
        context, [build_entry(EntryKind.PAYMENT, request.debtor_id, request.creditor_id, -amount_cents)]
    )


async def _reject_payment(context: MemberContext, request: PaymentRequest, amount_cents: int) -> None:
    _require_marked_paid(request, amount_cents)
    request.was_rejected = request.was_requested = True
    _set_status(context, request, PaymentRequestStatus.REQUESTED)
    await sync_requested_amounts(context)
    if request.status == PaymentRequestStatus.REQUESTED:
        _notify_other_party(context, NotificationEvent.PAYMENT_REJECTED, request)


def _require_marked_paid(request: PaymentRequest, amount_cents: int) -> None:
    if request.status != PaymentRequestStatus.MARKED_PAID or request.amount_cents != amount_cents:
        detail = f"payment request {request.id} has status {request.status} and amountCents {request.amount_cents}"
        raise ApiError(ErrorCode.PAYMENT_CHANGED, detail)


def _create_request(context: GroupContext, creditor_id: UUID, debtor_id: UUID, amount_cents: int) -> PaymentRequest:
    request = PaymentRequest(
        id=uuid4(), group_id=context.group.id, creditor_id=creditor_id, debtor_id=debtor_id, amount_cents=amount_cents
    )
    _set_status(context, request, PaymentRequestStatus.REQUESTED)
    context.session.add(request)
    return request


def _set_status(context: GroupContext, request: PaymentRequest, status: PaymentRequestStatus) -> None:
    request.status = status
    request.updated_at = context.now
    mark_ledger_changed(context)


async def _get_open_requests_by_debtor(context: GroupContext, creditor_id: UUID) -> dict[UUID, PaymentRequest]:
    requests = await context.session.scalars(
        select(PaymentRequest)
        .filter_by(group_id=context.group.id, creditor_id=creditor_id)
        .where(PaymentRequest.status.in_(OPEN_REQUEST_STATUSES))
    )
    return {request.debtor_id: request for request in requests}


async def _find_resolved_request(context: MemberContext, values: PaymentInput) -> PaymentRequest | None:
    """Detect a report that is repeated after its request was confirmed or closed."""
    return await context.session.scalar(
        select(PaymentRequest)
        .filter_by(group_id=context.group.id, debtor_id=context.actor_id, **values.model_dump())
        .where(PaymentRequest.status.not_in(OPEN_REQUEST_STATUSES))
    )


def _notify_other_party(context: MemberContext, event: NotificationEvent, request: PaymentRequest) -> None:
    party_ids = [request.creditor_id, request.debtor_id]
    enqueue_notification(context, event, party_ids, payment_request_id=request.id, amount_cents=request.amount_cents)
