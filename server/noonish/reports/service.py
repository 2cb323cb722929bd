from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupContext, MemberContext, build_not_found_error
from noonish.groups.memberships import get_admin_ids
from noonish.members.schemas import MemberUpdate
from noonish.members.service import update_member
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.reports.access import get_reviewer_ids, list_allowed_resolutions
from noonish.reports.models import Report, ReportResolution
from noonish.reports.schemas import ReportInput
from noonish.reports.targets import get_target, remove_content

RESOLVED_REPORT_LIFETIME = timedelta(days=30)


async def create_report(context: MemberContext, values: ReportInput) -> None:
    """Store a report, or update the caller's open report of the same text."""
    target = await get_target(context, values.target_type, values.target_id)
    if target.author_id == context.actor_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"targetId {values.target_id} is the caller or the caller's content")
    identity = {
        "group_id": context.group.id,
        "target_type": values.target_type,
        "target_id": values.target_id,
        "reported_text": target.text,
        "reporter_id": context.actor_id,
    }
    report = await context.session.scalar(select(Report).filter_by(**identity, resolution=None))
    if report is None:
        report = Report(**identity, reported_user_id=target.author_id, created_at=context.now)
        await _notify_reviewers(context, report)
    report.reason = values.reason
    report.comment = values.comment or report.comment
    context.session.add(report)


async def resolve_report(context: MemberContext, report_id: UUID, resolution: ReportResolution) -> None:
    """A removal also resolves the other open reports of the same text."""
    report = await _get_reviewed_report(context, report_id)
    if report.resolution == resolution:
        return
    _require_allowed_resolution(context, report, resolution)
    statement = update(Report).filter_by(
        group_id=report.group_id, target_id=report.target_id, reported_text=report.reported_text, resolution=None
    )
    if resolution == ReportResolution.DISMISSED:
        statement = statement.filter_by(id=report.id)
    else:
        await remove_content(context, report)
    if resolution == ReportResolution.MEMBER_REMOVED and report.reported_user_id:
        await update_member(context, report.reported_user_id, MemberUpdate(status="removed"))
    expires_at = context.now + RESOLVED_REPORT_LIFETIME
    await context.session.execute(statement.values(resolution=resolution, expires_at=expires_at))


async def _notify_reviewers(context: MemberContext, report: Report) -> None:
    recipient_ids = get_reviewer_ids(report, await get_admin_ids(context)) - {context.actor_id}
    # A notification's actor_id reaches its recipient, who can be the reported admin.
    anonymous_context = GroupContext(context.session, context.group, context.now, actor_id=None)
    enqueue_notification(anonymous_context, NotificationEvent.REPORT_CREATED, recipient_ids)


async def _get_reviewed_report(context: MemberContext, report_id: UUID) -> Report:
    context.require_admin()
    report = await context.session.get_one(Report, report_id)
    if context.actor_id not in get_reviewer_ids(report, await get_admin_ids(context)):
        raise build_not_found_error()
    return report


def _require_allowed_resolution(context: MemberContext, report: Report, resolution: ReportResolution) -> None:
    if report.resolution:
        raise ApiError(ErrorCode.REPORT_RESOLVED, f"report {report.id} already has resolution {report.resolution}")
    if resolution not in list_allowed_resolutions(report, context.actor_id):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"resolution {resolution} does not apply to report {report.id}")
