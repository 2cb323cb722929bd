from uuid import UUID

from sqlalchemy import select

from noonish.groups.access import MemberContext
from noonish.groups.memberships import get_admin_ids
from noonish.reports import schemas
from noonish.reports.access import get_reviewer_ids, list_allowed_resolutions
from noonish.reports.models import Report
from noonish.users.schemas import UserSummary
from noonish.users.service import get_user_summaries

# Further open reports are listed as these are resolved.
MAX_LISTED_REPORTS = 200


async def list_reports(context: MemberContext) -> list[schemas.Report]:
    """List the reports that the caller reviews: the open ones, then the resolved ones, each newest first."""
    context.require_admin()
    admin_ids = await get_admin_ids(context)
    group_reports = await context.session.scalars(
        select(Report)
        .filter_by(group_id=context.group.id)
        .order_by(Report.resolution.is_not(None), Report.created_at.desc(), Report.id)
        .limit(MAX_LISTED_REPORTS)
    )
    reports = [report for report in group_reports if context.actor_id in get_reviewer_ids(report, admin_ids)]
    user_ids = {report.reported_user_id for report in reports if report.reported_user_id}
    users = await get_user_summaries(context.session, user_ids)
    return [_serialize_report(report, users, context.actor_id) for report in reports]


def _serialize_report(report: Report, users: dict[UUID, UserSummary], reviewer_id: UUID) -> schemas.Report:
    return schemas.Report(
        id=report.id,
        target_type=report.target_type,
        target_id=report.target_id,
        reported_text=report.reported_text,
        reported_user=users[report.reported_user_id] if report.reported_user_id else None,
        reason=report.reason,
        comment=None if report.reported_user_id == reviewer_id else report.comment,
        created_at=report.created_at,
        resolution=report.resolution,
        allowed_resolutions=list_allowed_resolutions(report, reviewer_id),
    )
