"""The group lock and the membership checks.

Every write to a group's data starts with lock_group. Its row lock serializes the group's writes, and its new
revision invalidates the cached Today. Load ORM objects only after taking the lock.
"""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ScalarSelect, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.auth.dependencies import CurrentUserId
from noonish.clock import Clock
from noonish.dependencies import AppServices, Session
from noonish.errors import ApiError, ErrorCode
from noonish.groups.models import Group, Membership, get_local_date

# A subquery selects the group of a restaurant, poll, order or payment request without another round trip.
GroupIdSource = UUID | ScalarSelect[UUID]


@dataclass(frozen=True)
class GroupContext:
    """One transaction on one group. actor_id is None in a job."""

    session: AsyncSession
    group: Group
    now: datetime
    actor_id: UUID | None

    @property
    def local_date(self) -> date:
        return get_local_date(self.now, self.group.timezone)


@dataclass(frozen=True)
class MemberContext(GroupContext):
    """The transaction of a request, whose caller passed the membership check."""

    actor_id: UUID
    membership: Membership

    def require_active(self) -> None:
        if not self.membership.is_active:
            raise build_not_found_error()

    def require_admin(self) -> None:
        if not self.membership.is_admin:
            raise ApiError(ErrorCode.ADMIN_REQUIRED, f"the caller is not an admin of group {self.group.id}")


def build_not_found_error() -> ApiError:
    """One error for missing and for inaccessible data, so that a response does not reveal which groups exist."""
    return ApiError(ErrorCode.NOT_FOUND, "the resource does not exist or is not accessible to the caller")


async def lock_group(session: AsyncSession, group_id: GroupIdSource) -> Group:
    statement = update(Group).where(Group.id == group_id).values(revision=Group.revision + 1).returning(Group)
    group = await session.scalar(statement, execution_options={"synchronize_session": False, "populate_existing": True})
    if group is None:
        raise build_not_found_error()
    return group


async def lock_user_groups(session: AsyncSession, user_id: UUID) -> list[Group]:
    """Lock the groups of all memberships of user_id, in ascending id order to prevent deadlocks."""
    group_ids = await session.scalars(
        select(Membership.group_id).where(Membership.user_id == user_id).order_by(Membership.group_id)
    )
    return [await lock_group(session, group_id) for group_id in group_ids]


@dataclass(frozen=True)
class GroupAuthorizer:
    """Checks the caller's membership. include_former also admits users who left or were removed."""

    session: AsyncSession
    user_id: UUID
    clock: Clock

    async def authorize_read(self, group_id: GroupIdSource, *, include_former: bool = False) -> MemberContext:
        statement = select(Group, Membership).join(Membership)
        result = await self.session.execute(statement.where(Group.id == group_id, Membership.user_id == self.user_id))
        row = result.first()
        if row is None:
            raise build_not_found_error()
        return self._build_context(row.Group, row.Membership, include_former)

    async def authorize_write(self, group_id: GroupIdSource, *, include_former: bool = False) -> MemberContext:
        return await self.authorize_locked(await lock_group(self.session, group_id), include_former=include_former)

    async def authorize_locked(self, group: Group, *, include_former: bool = False) -> MemberContext:
        membership = await self.session.get(Membership, (group.id, self.user_id))
        return self._build_context(group, membership, include_former)

    def _build_context(self, group: Group, membership: Membership | None, include_former: bool) -> MemberContext:
        if membership is None or not (membership.is_active or (include_former and membership.joined_at)):
            raise build_not_found_error()
        return MemberContext(self.session, group, self.clock(), self.user_id, membership)


async def get_authorizer(services: AppServices, session: Session, caller_id: CurrentUserId) -> GroupAuthorizer:
    return GroupAuthorizer(session, caller_id, services.clock)


Authorizer = Annotated[GroupAuthorizer, Depends(get_authorizer)]
