"""Joining a group: by invite link, or by a request that an admin decides."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.errors import ApiError, ErrorCode, require_within_limit
from noonish.groups.access import GroupContext, build_not_found_error, lock_group
from noonish.groups.memberships import find_membership, get_active_user_ids, get_admin_ids
from noonish.groups.models import Group, Membership, MembershipStatus, Role
from noonish.limits import MAX_MEMBERS
from noonish.notifications.kinds import NotificationEvent
from noonish.notifications.queue import enqueue_notification
from noonish.users.models import User


async def get_invite_group_id(session: AsyncSession, invite_token: str) -> UUID:
    group_id = await session.scalar(select(Group.id).where(Group.invite_token == invite_token.lower()))
    if group_id is None:
        raise _build_invalid_invite_error()
    return group_id


async def join_by_invite(session: AsyncSession, user: User, invite_token: str, now: datetime) -> Group:
    group = await lock_group(session, await get_invite_group_id(session, invite_token))
    if group.invite_token != invite_token.lower():
        raise _build_invalid_invite_error()  # Regenerated while this request waited for the lock.
    context = GroupContext(session, group, now, user.id)
    membership = await _find_or_build_membership(context, user.id)
    if membership.removed_by_admin:
        await _create_join_request(context, membership)
    elif not membership.is_active:
        await _activate_membership(context, membership)
    return group


async def request_to_join(session: AsyncSession, user: User, group_id: UUID, now: datetime) -> None:
    group = await lock_group(session, group_id)
    if not group.domain_discovery or group.domain != user.company_domain:
        raise build_not_found_error()
    context = GroupContext(session, group, now, user.id)
    membership = await _find_or_build_membership(context, user.id)
    if not membership.is_active:
        await _create_join_request(context, membership)


async def decide_join_request(context: GroupContext, membership: Membership, decision: MembershipStatus) -> None:
    """Set a pending membership to decision, which is active or declined. Repeating a decision succeeds."""
    if membership.status == decision:
        return
    if membership.status != MembershipStatus.PENDING:
        raise ApiError(ErrorCode.JOIN_REQUEST_RESOLVED, f"the membership has status {membership.status}, not pending")
    if decision == MembershipStatus.ACTIVE:
        await _activate_membership(context, membership)
        enqueue_notification(context, NotificationEvent.JOIN_APPROVED, [membership.user_id])
    else:
        membership.status = MembershipStatus.DECLINED
        enqueue_notification(context, NotificationEvent.JOIN_DECLINED, [membership.user_id])


async def _find_or_build_membership(context: GroupContext, user_id: UUID) -> Membership:
    return await find_membership(context, user_id) or Membership(
        group_id=context.group.id, user_id=user_id, role=Role.MEMBER
    )


async def _create_join_request(context: GroupContext, membership: Membership) -> None:
    if membership.status != MembershipStatus.PENDING:
        membership.status = MembershipStatus.PENDING
        context.session.add(membership)
        enqueue_notification(context, NotificationEvent.JOIN_REQUESTED, await get_admin_ids(context))


async def _activate_membership(context: GroupContext, membership: Membership) -> None:
    require_within_limit(len(await get_active_user_ids(context)) + 1, MAX_MEMBERS, "member")
    membership.status = MembershipStatus.ACTIVE
    membership.joined_at = context.now
    membership.removed_by_admin = False
    context.session.add(membership)


def _build_invalid_invite_error() -> ApiError:
    return ApiError(ErrorCode.INVITE_INVALID, "inviteToken is not the current token of a group")
