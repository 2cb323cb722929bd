from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from noonish.auth.dependencies import CurrentUserId, LockedUser
from noonish.config import Settings
from noonish.dependencies import AppServices, Session
from noonish.groups import schemas, service
from noonish.groups.access import Authorizer
from noonish.groups.models import Group, generate_invite_token
from noonish.groups.timezones import list_timezone_options
from noonish.localization import Locale
from noonish.rate_limits import RateLimit

router = APIRouter(tags=["groups"])

GROUPS_PER_USER = RateLimit("created_groups_per_user", 50, timedelta(days=1))


def serialize_group(group: Group, settings: Settings) -> schemas.Group:
    invite_url = settings.build_public_url(f"/j/{group.invite_token}")
    return schemas.Group(**dict(schemas.GroupSettings.model_validate(group)), invite_url=invite_url)


@router.post("/groups", status_code=201)
async def create_group(
    services: AppServices, session: Session, user: LockedUser, body: schemas.GroupCreate
) -> schemas.Group:
    await GROUPS_PER_USER.record_hit(services, user.id)
    return serialize_group(await service.create_group(session, user, body, services.clock()), services.settings)


@router.get("/groups/{group_id}")
async def get_group(services: AppServices, authorizer: Authorizer, group_id: UUID) -> schemas.Group:
    context = await authorizer.authorize_read(group_id)
    return serialize_group(context.group, services.settings)


@router.patch("/groups/{group_id}")
async def update_group(
    services: AppServices, authorizer: Authorizer, group_id: UUID, body: schemas.GroupUpdate
) -> schemas.Group:
    context = await authorizer.authorize_write(group_id)
    await service.update_group(context, body)
    return serialize_group(context.group, services.settings)


@router.post("/groups/{group_id}/invite-token")
async def regenerate_invite_token(services: AppServices, authorizer: Authorizer, group_id: UUID) -> schemas.Group:
    context = await authorizer.authorize_write(group_id)
    context.require_admin()
    context.group.invite_token = generate_invite_token()
    return serialize_group(context.group, services.settings)


# Synchronous, so that the time zone files are read off the event loop.
@router.get("/timezones")
def list_timezones(services: AppServices, _caller_id: CurrentUserId, locale: Locale) -> list[schemas.TimezoneOption]:
    return list_timezone_options(locale, services.clock())
