from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from noonish.dependencies import AppServices
from noonish.groups.access import Authorizer
from noonish.rate_limits import RateLimit
from noonish.reports import queries, schemas, service
from noonish.reports.models import Report

router = APIRouter(tags=["reports"])

# Each report notifies the group's admins.
REPORTS_PER_USER = RateLimit("reports_per_user", 30, timedelta(days=1))


@router.post("/groups/{group_id}/reports", status_code=204)
async def create_report(
    services: AppServices, authorizer: Authorizer, group_id: UUID, body: schemas.ReportInput
) -> None:
    await REPORTS_PER_USER.record_hit(services, authorizer.user_id)
    await service.create_report(await authorizer.authorize_write(group_id), body)


@router.get("/groups/{group_id}/reports")
async def list_reports(authorizer: Authorizer, group_id: UUID) -> list[schemas.Report]:
    return await queries.list_reports(await authorizer.authorize_read(group_id))


@router.put("/reports/{report_id}/resolution", status_code=204)
async def resolve_report(authorizer: Authorizer, report_id: UUID, body: schemas.ResolutionInput) -> None:
    context = await authorizer.authorize_write(select(Report.group_id).filter_by(id=report_id).scalar_subquery())
    await service.resolve_report(context, report_id, body.resolution)
