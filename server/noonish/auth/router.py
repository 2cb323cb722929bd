from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Cookie, Depends, Request, Response

from noonish.auth import codes, schemas, service
from noonish.auth.code_delivery import send_code
from noonish.auth.dependencies import CurrentUser, LockedUser
from noonish.config import Settings
from noonish.dependencies import AppServices, Session
from noonish.rate_limits import RateLimit
from noonish.users.schemas import User

router = APIRouter(tags=["auth"])

COOKIE_NAME = "noonish_refresh_token"
COOKIE_PATH = "/auth"
# An office of 200 behind one IP address can request and enter several codes each.
REQUESTS_PER_IP = RateLimit("code_requests_per_ip", 1_500, timedelta(minutes=15))

RefreshCookie = Annotated[str, Cookie(alias=COOKIE_NAME, include_in_schema=False)]


async def limit_requests_per_ip(request: Request, services: AppServices) -> None:
    await REQUESTS_PER_IP.record_hit(services, request.client and request.client.host)


def move_token_to_cookie(result: schemas.AuthResult, response: Response, settings: Settings) -> None:
    response.set_cookie(
        COOKIE_NAME,
        result.refresh_token or "",
        max_age=int(service.REFRESH_TOKEN_LIFETIME.total_seconds()),
        path=COOKIE_PATH,
        secure=settings.public_url.scheme == "https",
        httponly=True,
        samesite="strict",
    )
    result.refresh_token = None


def clear_browser_session(response: Response) -> None:
    response.delete_cookie(COOKIE_NAME, path=COOKIE_PATH)
    # The HTTP cache holds each group's last Today.
    response.headers["Clear-Site-Data"] = '"cache"'


@router.post("/auth/code", status_code=204, dependencies=[Depends(limit_requests_per_ip)])
async def request_sign_in_code(
    services: AppServices, background_tasks: BackgroundTasks, body: schemas.SignInCodeRequest
) -> None:
    code = await codes.create_code(services, body.email, service.SIGN_IN_PURPOSE)
    await send_code(services, background_tasks, body.email, body.locale, code)


@router.post("/auth/verify", dependencies=[Depends(limit_requests_per_ip)])
async def verify_sign_in_code(
    services: AppServices, session: Session, response: Response, body: schemas.SignInVerification
) -> schemas.AuthResult:
    result = await service.sign_in_user(services, session, body)
    if body.use_cookie:
        move_token_to_cookie(result, response, services.settings)
    return result


@router.post("/auth/refresh")
async def refresh_tokens(
    services: AppServices,
    session: Session,
    response: Response,
    body: schemas.RefreshTokenInput,
    cookie_token: RefreshCookie = "",
) -> schemas.AuthResult:
    result = await service.rotate_tokens(services, session, body.refresh_token or cookie_token)
    if not body.refresh_token:
        move_token_to_cookie(result, response, services.settings)
    return result


@router.post("/auth/logout", status_code=204)
async def revoke_session(
    services: AppServices,
    session: Session,
    response: Response,
    body: schemas.RefreshTokenInput,
    cookie_token: RefreshCookie = "",
) -> None:
    await service.revoke_session(services, session, body.refresh_token or cookie_token)
    clear_browser_session(response)


@router.post("/me/email/code", status_code=204, dependencies=[Depends(limit_requests_per_ip)])
async def request_email_change_code(
    services: AppServices,
    session: Session,
    user: CurrentUser,
    background_tasks: BackgroundTasks,
    body: schemas.CodeRequest,
) -> None:
    # Returns the connection that loaded user to the pool, before the wait for the mail server.
    await session.close()
    code = await codes.create_code(services, body.email, service.get_email_change_purpose(user.id))
    await send_code(services, background_tasks, body.email, user.locale, code)


@router.put("/me/email", dependencies=[Depends(limit_requests_per_ip)])
async def change_email(
    services: AppServices, session: Session, user: LockedUser, body: schemas.CodeVerification
) -> User:
    await service.change_email(services, session, user, body)
    return User.model_validate(user)
