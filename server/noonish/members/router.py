from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from noonish.auth.dependencies import CurrentUser, CurrentUserId, LockedUser
from noonish.dependencies import AppServices, Session
from noonish.groups.access import Authorizer, GroupContext, lock_group
from noonish.members import joining, queries, schemas, service
from noonish.rate_limits import RateLimit

router = APIRouter(tags=["members"])

# Each join request notifies the group's admins.
JOINS_PER_USER = RateLimit("joins_per_user", 50, timedelta(days=1))


@router.get("/groups")
async def list_groups(session: Session, user: CurrentUser) -> list[schemas.GroupSummary]:
    return await queries.list_own_groups(session, user.id)


@router.get("/groups/discoverable")
async def list_discoverable_groups(session: Session, user: CurrentUser) -> list[schemas.GroupSummary]:
    return await queries.list_discoverable_groups(session, user)


@router.post("/groups/invite-preview")
async def preview_invite(session: Session, user: CurrentUser, body: schemas.InviteInput) -> schemas.GroupSummary:
    group_id = await joining.get_invite_group_id(session, body.invite_token)
    return await queries.get_group_summary(session, user.id, group_id)


@router.post("/groups/join")
async def join_group(
    services: AppServices, session: Session, user: LockedUser, body: schemas.InviteInput
) -> schemas.GroupSummary:
    await JOINS_PER_USER.record_hit(services, user.id)
    group = await joining.join_by_invite(session, user, body.invite_token, services.clock())
    return await queries.get_group_summary(session, user.id, group.id)


@router.post("/groups/{group_id}/join-requests", status_code=201)
async def request_to_join(
    services: AppServices, session: Session, user: LockedUser, group_id: UUID
) -> schemas.GroupSummary:
    await JOINS_PER_USER.record_hit(services, user.id)
    await joining.request_to_join(session, user, group_id, services.clock())
    return await queries.get_group_summary(session, user.id, group_id)


@router.delete("/groups/{group_id}/membership", status_code=204)
async def leave_group(services: AppServices, session: Session, caller_id: CurrentUserId, group_id: UUID) -> None:
    """Leave the group, withdraw a join request, or dismiss a declined one."""
    context = GroupContext(session, await lock_group(session, group_id), services.clock(), caller_id)
    await service.leave_group(context, caller_id)


@router.get("/groups/{group_id}/members")
async def list_members(authorizer: Authorizer, group_id: UUID) -> list[schemas.Member]:
    return await queries.list_members(await authorizer.authorize_read(group_id))


@router.get("/groups/{group_id}/members/{user_id}")
async def get_member_profile(authorizer: Authorizer, group_id: UUID, user_id: UUID) -> schemas.MemberProfile:
    return await queries.get_member_profile(await authorizer.authorize_read(group_id, include_former=True), user_id)


@router.patch("/groups/{group_id}/members/{user_id}", status_code=204)
async def update_member(authorizer: Authorizer, group_id: UUID, user_id: UUID, body: schemas.MemberUpdate) -> None:
    await service.update_member(await authorizer.authorize_write(group_id), user_id, body)
