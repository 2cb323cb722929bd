from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param

from noonish.auth.tokens import ACCESS_AUDIENCE, decode_token
from noonish.dependencies import AppServices, Services, Session
from noonish.errors import ApiError, ErrorCode
from noonish.users.models import User


def authenticate_request(services: Services, request: Request) -> UUID:
    """Return the user id of the request's access token, or raise unauthorized."""
    _scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
    return UUID(decode_token(services, ACCESS_AUDIENCE, token)["sub"])


async def get_current_user_id(
    services: AppServices, request: Request, _scheme: Annotated[object, Depends(HTTPBearer())]
) -> UUID:
    """_scheme declares the bearer scheme in the OpenAPI document."""
    return authenticate_request(services, request)


# Checks only the token. Use it where a membership check follows: a deleted account has no memberships.
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


def _require_account(user: User | None) -> User:
    if user is None or user.is_deleted:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the access token's account does not exist")
    return user


async def load_current_user(session: Session, user_id: CurrentUserId) -> User:
    return _require_account(await session.get(User, user_id))


async def lock_current_user(session: Session, user_id: CurrentUserId) -> User:
    # FOR NO KEY UPDATE does not block other transactions' foreign key checks.
    return _require_account(await session.get(User, user_id, with_for_update={"key_share": True}))


CurrentUser = Annotated[User, Depends(load_current_user)]
# Serializes the writes to an account and the creation of its memberships. This lock comes before any group lock.
LockedUser = Annotated[User, Depends(lock_current_user)]
