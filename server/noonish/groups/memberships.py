"""Membership queries that several features share."""

from uuid import UUID

from sqlalchemy import ScalarSelect, Select, func, select
from sqlalchemy.orm import aliased

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupContext
from noonish.groups.models import Group, Membership, MembershipStatus, Role


def select_active_user_ids(group_id: UUID) -> Select[UUID]:
    return select(Membership.user_id).where(
        Membership.group_id == group_id, Membership.status == MembershipStatus.ACTIVE
    )


def select_member_count() -> ScalarSelect[int]:
    """Build a subquery that counts the active members of the enclosing query's Group."""
    member = aliased(Membership)
    return (
        select(func.count())
        .where(member.group_id == Group.id, member.status == MembershipStatus.ACTIVE)
        .scalar_subquery()
    )


async def get_active_user_ids(context: GroupContext) -> set[UUID]:
    return set(await context.session.scalars(select_active_user_ids(context.group.id)))


async def get_admin_ids(context: GroupContext) -> set[UUID]:
    statement = select_active_user_ids(context.group.id).where(Membership.role == Role.ADMIN)
    return set(await context.session.scalars(statement))


async def find_membership(context: GroupContext, user_id: UUID) -> Membership | None:
    return await context.session.get(Membership, (context.group.id, user_id))


async def require_active_member(context: GroupContext, user_id: UUID) -> None:
    membership = await find_membership(context, user_id)
    if membership is None or not membership.is_active:
        raise ApiError(ErrorCode.MEMBER_INACTIVE, f"user {user_id} is not an active member of the group")
