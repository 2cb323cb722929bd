from uuid import UUID

from fastapi import APIRouter

from noonish.groups.access import Authorizer
from noonish.orders.access import OrderReadContext, OrderWriteContext
from noonish.settlement import queries, schemas, service

router = APIRouter(tags=["settlement"])


@router.post("/orders/{order_id}/settlement/preview")
async def preview_settlement(context: OrderReadContext, body: schemas.SettlementTerms) -> schemas.Settlement:
    return service.preview_settlement(context, body)


@router.post("/orders/{order_id}/settlement")
async def settle_order(context: OrderWriteContext, body: schemas.SettlementInput) -> schemas.Settlement:
    return await service.settle_order(context, body)


@router.post("/orders/{order_id}/corrections", status_code=204)
async def add_correction(context: OrderWriteContext, body: schemas.CorrectionInput) -> None:
    await service.add_correction(context, body)


@router.get("/groups/{group_id}/monthly-spending")
async def list_monthly_spending(authorizer: Authorizer, group_id: UUID) -> list[schemas.MonthlySpending]:
    return await queries.list_monthly_spending(await authorizer.authorize_read(group_id, include_former=True))
