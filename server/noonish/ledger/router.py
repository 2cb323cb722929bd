from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from noonish.groups.access import Authorizer
from noonish.ledger import payments, queries, schemas
from noonish.ledger.models import EntryKind, PaymentRequest
from noonish.pagination import Cursor

router = APIRouter(tags=["ledger"])


@router.get("/groups/{group_id}/balances")
async def get_balances(authorizer: Authorizer, group_id: UUID) -> schemas.Balances:
    return await queries.get_balances(await authorizer.authorize_read(group_id, include_former=True))


@router.get("/groups/{group_id}/ledger-entries")
async def list_ledger_entries(
    authorizer: Authorizer,
    group_id: UUID,
    counterpart_id: Annotated[UUID | None, Query(alias="counterpartId")] = None,
    cursor: Cursor = None,
) -> schemas.LedgerEntryPage:
    context = await authorizer.authorize_read(group_id, include_former=True)
    return await queries.get_entry_page(context, counterpart_id, cursor)


@router.post("/groups/{group_id}/payment-requests", status_code=201)
async def request_payments(
    authorizer: Authorizer, group_id: UUID, body: schemas.PaymentRequestsInput
) -> list[schemas.PaymentRequest]:
    context = await authorizer.authorize_write(group_id, include_former=True)
    requests = await payments.request_payments(context, body.debtor_ids)
    return [schemas.PaymentRequest.model_validate(request) for request in requests]


@router.post("/groups/{group_id}/payments", status_code=201)
async def report_payment(authorizer: Authorizer, group_id: UUID, body: schemas.PaymentInput) -> schemas.PaymentRequest:
    context = await authorizer.authorize_write(group_id, include_former=True)
    return schemas.PaymentRequest.model_validate(await payments.report_payment(context, body))


@router.put("/payment-requests/{request_id}/status")
async def set_payment_request_status(
    authorizer: Authorizer, request_id: UUID, body: schemas.PaymentStatusInput
) -> schemas.PaymentRequest:
    group_id = select(PaymentRequest.group_id).where(PaymentRequest.id == request_id).scalar_subquery()
    context = await authorizer.authorize_write(group_id, include_former=True)
    return schemas.PaymentRequest.model_validate(await payments.set_request_status(context, request_id, body))


@router.post("/groups/{group_id}/cash-payments", status_code=204)
async def record_cash_payment(authorizer: Authorizer, group_id: UUID, body: schemas.DebtReductionInput) -> None:
    context = await authorizer.authorize_write(group_id, include_former=True)
    await payments.reduce_debt(context, EntryKind.PAYMENT, body)


@router.post("/groups/{group_id}/write-offs", status_code=204)
async def write_off_debt(authorizer: Authorizer, group_id: UUID, body: schemas.DebtReductionInput) -> None:
    context = await authorizer.authorize_write(group_id, include_former=True)
    await payments.reduce_debt(context, EntryKind.WRITE_OFF, body)
