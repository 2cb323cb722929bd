from fastapi import APIRouter

from noonish.auth.dependencies import CurrentUser, LockedUser
from noonish.dependencies import Session
from noonish.users import schemas, service

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(user: CurrentUser) -> schemas.User:
    return schemas.User.model_validate(user)


@router.patch("/me")
async def update_current_user(session: Session, user: LockedUser, body: schemas.UserUpdate) -> schemas.User:
    await service.update_user(session, user, body)
    return schemas.User.model_validate(user)
