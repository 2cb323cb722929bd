"""Blocking hides a user's messages and reminders in all groups. It has no effect on orders or debts."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import build_not_found_error
from noonish.groups.models import Membership
from noonish.users.models import User
from noonish.users.schemas import UserSummary


async def list_blocked_users(session: AsyncSession, user: User) -> list[UserSummary]:
    rows = await session.execute(
        select(User.id, User.display_name)
        .where(User.id.in_(user.blocked_user_ids), User.email.is_not(None))
        .order_by(func.lower(User.display_name), User.id)
    )
    return [UserSummary.model_validate(row) for row in rows]


async def block_user(session: AsyncSession, user: User, blocked_user_id: UUID) -> None:
    if blocked_user_id == user.id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "blocked_user_id is the caller")
    # Otherwise the list of blocked users would reveal the name behind any id.
    if not await _have_common_group(session, user.id, blocked_user_id):
        raise build_not_found_error()
    user.blocked_user_ids = sorted({*user.blocked_user_ids, blocked_user_id})


def unblock_user(user: User, blocked_user_id: UUID) -> None:
    user.blocked_user_ids = sorted({*user.blocked_user_ids} - {blocked_user_id})


async def _have_common_group(session: AsyncSession, user_id: UUID, other_user_id: UUID) -> bool:
    """Former memberships count; join requests do not."""
    group_ids = select(Membership.group_id).where(Membership.joined_at.is_not(None))
    common_group_ids = group_ids.filter_by(user_id=user_id).intersect(group_ids.filter_by(user_id=other_user_id))
    return (await session.scalars(select(exists(common_group_ids)))).one()
