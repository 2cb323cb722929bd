from typing import Literal
from uuid import UUID

from pydantic import Field

from noonish.groups.models import MembershipStatus, Role
from noonish.schemas import ApiModel, Name
from noonish.users.schemas import PaymentDetails, UserSummary


class InviteInput(ApiModel):
    invite_token: Name


class MemberUpdate(ApiModel):
    status: Literal["active", "declined", "removed"] | None = Field(
        None, description="active or declined decides a join request; removed removes an active member"
    )
    role: Role | None = None


class GroupSummary(ApiModel):
    """All that a user who is not an active member learns of a group."""

    id: UUID
    name: str
    member_count: int
    status: MembershipStatus | None = Field(description="The status of the caller's membership")
    role: Role | None
    has_open_amounts: bool = Field(description="The caller has a balance, an open request or a placed, unsettled order")


class Member(UserSummary):
    role: Role
    status: MembershipStatus
    email: str | None = Field(description="Set for a pending member, whom only admins see")


class MemberProfile(UserSummary):
    role: Role | None = Field(description="null for a former member")
    balance_cents: int = Field(description="Positive: this user owes the caller")
    payment_details: PaymentDetails | None = Field(description="Set only while the caller owes this user")
