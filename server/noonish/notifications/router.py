from uuid import UUID

from fastapi import APIRouter

from noonish.auth.dependencies import CurrentUser, LockedUser
from noonish.dependencies import AppServices, Session
from noonish.groups.access import Authorizer
from noonish.notifications import device_tokens, feed, member_reminders, schemas

router = APIRouter(tags=["notifications"])


@router.get("/me/notifications")
async def get_notification_feed(services: AppServices, session: Session, user: CurrentUser) -> schemas.NotificationFeed:
    return await feed.build_feed(services, session, user)


@router.put("/me/device-tokens/{token}", status_code=204)
async def register_device_token(
    services: AppServices, session: Session, user: LockedUser, token: schemas.DeviceTokenText
) -> None:
    await device_tokens.save_device_token(session, user.id, token, services.clock())


@router.delete("/me/device-tokens/{token}", status_code=204)
async def unregister_device_token(session: Session, user: CurrentUser, token: schemas.DeviceTokenText) -> None:
    await device_tokens.delete_device_token(session, user.id, token)


@router.post("/groups/{group_id}/reminders", status_code=204)
async def send_reminder(
    services: AppServices, authorizer: Authorizer, group_id: UUID, body: schemas.ReminderInput
) -> None:
    await member_reminders.send_reminder(services, authorizer, group_id, body)
