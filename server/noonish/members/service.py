"""Roles, removal and leaving. Ending a membership spans polls and orders, so this module is above their services."""

from uuid import UUID

from sqlalchemy import select

from noonish.errors import ApiError, ErrorCode
from noonish.groups.access import GroupContext, MemberContext, build_not_found_error
from noonish.groups.memberships import find_membership, get_active_user_ids, get_admin_ids, require_active_member
from noonish.groups.models import Membership, MembershipStatus, Role, generate_invite_token
from noonish.groups.opt_outs import remove_day_opt_out
from noonish.groups.schedule import update_next_open_at
from noonish.members.joining import decide_join_request
from noonish.members.schemas import MemberUpdate
from noonish.orders.handovers import release_orderer_roles
from noonish.orders.own_items import remove_items_from_collecting_orders
from noonish.polls.voting import withdraw_from_open_poll


async def update_member(context: MemberContext, user_id: UUID, changes: MemberUpdate) -> None:
    context.require_admin()
    membership = await _get_membership(context, user_id)
    if changes.status == "removed":
        await _remove_member(context, membership)
    elif changes.status:
        await decide_join_request(context, membership, MembershipStatus(changes.status))
    if changes.role:
        await require_active_member(context, user_id)
        membership.role = changes.role
    await _require_remaining_admin(context)


async def leave_group(context: GroupContext, user_id: UUID) -> None:
    """End an active membership, withdraw a join request, or dismiss a declined one."""
    membership = await _get_membership(context, user_id)
    if membership.is_active:
        await end_membership(context, membership)
        await _require_remaining_admin(context)
    elif membership.joined_at:
        membership.status = MembershipStatus.REMOVED
    else:
        await context.session.delete(membership)


async def end_membership(context: GroupContext, membership: Membership) -> None:
    """Remove an active member from the group and from lunches that are still open. Their debts stay."""
    membership.status = MembershipStatus.REMOVED
    membership.role = Role.MEMBER
    await withdraw_from_open_poll(context, membership.user_id)
    await remove_items_from_collecting_orders(context, membership.user_id)
    await release_orderer_roles(context, membership.user_id)
    await remove_day_opt_out(context, membership.user_id)
    if not await get_active_user_ids(context):
        await _close_empty_group(context)


async def _remove_member(context: MemberContext, membership: Membership) -> None:
    """Removing a user who has already left succeeds, and also makes their return depend on an approval."""
    if membership.joined_at is None:
        raise ApiError(ErrorCode.MEMBER_INACTIVE, f"user {membership.user_id} has never been an active member")
    await end_membership(context, membership)
    membership.removed_by_admin = membership.user_id != context.actor_id


async def _close_empty_group(context: GroupContext) -> None:
    """Stop the schedule and every way of joining, so that the group never has members without an admin."""
    group = context.group
    group.invite_token = generate_invite_token()
    group.domain_discovery = False
    group.delivery_address = None
    group.order_weekdays = []
    update_next_open_at(group, context.now)
    statement = select(Membership).filter_by(group_id=group.id, status=MembershipStatus.PENDING)
    for membership in await context.session.scalars(statement):
        await decide_join_request(context, membership, MembershipStatus.DECLINED)


async def _get_membership(context: GroupContext, user_id: UUID) -> Membership:
    membership = await find_membership(context, user_id)
    if membership is None:
        raise build_not_found_error()
    return membership


async def _require_remaining_admin(context: GroupContext) -> None:
    if not await get_admin_ids(context) and await get_active_user_ids(context):
        raise ApiError(ErrorCode.LAST_ADMIN, f"group {context.group.id} would have members but no admin")
