"""Which admins review a report, and how they can resolve it."""

from uuid import UUID

from noonish.reports.models import Report, ReportResolution, ReportTargetType


def get_reviewer_ids(report: Report, admin_ids: set[UUID]) -> set[UUID]:
    """A reported admin reviews the report only if the group has no other admin."""
    return admin_ids - {report.reported_user_id} or admin_ids


def list_allowed_resolutions(report: Report, reviewer_id: UUID) -> list[ReportResolution]:
    if report.resolution:
        return []
    resolutions = [ReportResolution.DISMISSED]
    if report.target_type != ReportTargetType.MEMBER:
        resolutions.append(ReportResolution.CONTENT_REMOVED)
    if report.reported_user_id not in (None, reviewer_id):
        resolutions.append(ReportResolution.MEMBER_REMOVED)
    return resolutions
