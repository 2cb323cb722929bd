from datetime import datetime
from uuid import UUID

from pydantic import Field

from noonish.reports.models import ReportReason, ReportResolution, ReportTargetType
from noonish.schemas import ApiModel, OptionalNote
from noonish.users.schemas import UserSummary


class ReportInput(ApiModel):
    target_type: ReportTargetType
    target_id: UUID = Field(description="For a note, the id of its order item, order or correction")
    reason: ReportReason
    comment: OptionalNote = None


class ResolutionInput(ApiModel):
    resolution: ReportResolution = Field(description="member_removed also removes the reported message or note")


class Report(ApiModel):
    """No admin learns the reporter: the reported user can be an admin, or become one."""

    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reported_text: str = Field(description="The message, note or name at the time of the report")
    reported_user: UserSummary | None = Field(description="null for a restaurant")
    reason: ReportReason
    comment: str | None = Field(description="Hidden from reportedUser, because it can identify the reporter")
    created_at: datetime
    resolution: ReportResolution | None = Field(description="null while the report is open")
    allowed_resolutions: list[ReportResolution]
