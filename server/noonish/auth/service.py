from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.auth.codes import consume_code
from noonish.auth.models import AuthSession
from noonish.auth.schemas import AuthResult, CodeVerification, SignInVerification
from noonish.auth.tokens import ACCESS_AUDIENCE, REFRESH_AUDIENCE, decode_token, encode_token
from noonish.dependencies import Services
from noonish.errors import ApiError, ErrorCode
from noonish.limits import MAX_NAME_LENGTH
from noonish.users import schemas as user_schemas
from noonish.users.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)
SIGN_IN_PURPOSE = "sign_in"


def get_email_change_purpose(user_id: UUID) -> str:
    return f"email_change:{user_id}"


async def sign_in_user(services: Services, session: AsyncSession, verification: SignInVerification) -> AuthResult:
    """Start a session for the address's account, which the first sign-in creates."""
    email, now = verification.email, services.clock()
    await consume_code(services, session, email, SIGN_IN_PURPOSE, verification.code)
    user = await session.scalar(select(User).where(User.email == email))
    if user is None:
        display_name = email.rpartition("@")[0][:MAX_NAME_LENGTH]
        user = User(email=email, display_name=display_name, locale=verification.locale, created_at=now)
        session.add(user)
        await session.flush()
    auth_session = AuthSession(id=uuid4(), user_id=user.id, generation=0, expires_at=now + REFRESH_TOKEN_LIFETIME)
    session.add(auth_session)
    return _issue_tokens(services, user, auth_session)


async def rotate_tokens(services: Services, session: AsyncSession, refresh_token: str) -> AuthResult:
    """Issue the successor of refresh_token, which stays valid until that successor is first used."""
    claims = decode_token(services, REFRESH_AUDIENCE, refresh_token)
    auth_session = await session.scalar(
        update(AuthSession)
        .where(AuthSession.id == UUID(claims["sid"]), AuthSession.generation <= claims["generation"])
        .values(generation=claims["generation"], expires_at=services.clock() + REFRESH_TOKEN_LIFETIME)
        .returning(AuthSession)
    )
    if auth_session is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "refresh token was revoked or replaced")
    return _issue_tokens(services, await session.get_one(User, auth_session.user_id), auth_session)


async def revoke_session(services: Services, session: AsyncSession, refresh_token: str) -> None:
    claims = decode_token(services, REFRESH_AUDIENCE, refresh_token)
    await session.execute(delete(AuthSession).where(AuthSession.id == UUID(claims["sid"])))


async def change_email(services: Services, session: AsyncSession, user: User, verification: CodeVerification) -> None:
    if verification.email == user.email:
        return  # A repeated request succeeds.
    await consume_code(services, session, verification.email, get_email_change_purpose(user.id), verification.code)
    # Checked after the code, so that only the address's owner learns that it has an account.
    if await session.scalar(select(exists().where(User.email == verification.email, User.id != user.id))):
        raise ApiError(ErrorCode.EMAIL_IN_USE, "email belongs to another account")
    user.email = verification.email


def create_access_token(services: Services, user_id: UUID) -> str:
    return encode_token(services, ACCESS_AUDIENCE, ACCESS_TOKEN_LIFETIME, sub=str(user_id))


def _issue_tokens(services: Services, user: User, auth_session: AuthSession) -> AuthResult:
    refresh_token = encode_token(
        services,
        REFRESH_AUDIENCE,
        REFRESH_TOKEN_LIFETIME,
        sid=str(auth_session.id),
        generation=auth_session.generation + 1,
    )
    return AuthResult(
        access_token=create_access_token(services, user.id),
        refresh_token=refresh_token,
        user=user_schemas.User.model_validate(user),
    )
