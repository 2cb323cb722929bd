from uuid import UUID

from fastapi import APIRouter

from noonish.auth.dependencies import CurrentUser, LockedUser
from noonish.dependencies import Session
from noonish.users import blocking, schemas, service

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(user: CurrentUser) -> schemas.User:
    return schemas.User.model_validate(user)


@router.patch("/me")
async def update_current_user(session: Session, user: LockedUser, body: schemas.UserUpdate) -> schemas.User:
    await service.update_user(session, user, body)
    return schemas.User.model_validate(user)


@router.get("/me/blocked-users")
async def list_blocked_users(session: Session, user: CurrentUser) -> list[schemas.UserSummary]:
    return await blocking.list_blocked_users(session, user)


@router.put("/me/blocked-users/{blocked_user_id}", status_code=204)
async def block_user(session: Session, user: LockedUser, blocked_user_id: UUID) -> None:
    await blocking.block_user(session, user, blocked_user_id)


@router.delete("/me/blocked-users/{blocked_user_id}", status_code=204)
async def unblock_user(user: LockedUser, blocked_user_id: UUID) -> None:
    blocking.unblock_user(user, blocked_user_id)
