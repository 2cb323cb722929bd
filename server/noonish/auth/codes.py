"""Six-digit codes that prove control of an e-mail address."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import and_, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.auth.models import VerificationCode
from noonish.dependencies import Services
from noonish.errors import ApiError, ErrorCode
from noonish.rate_limits import RateLimit

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=15))
FAILURES_PER_EMAIL = RateLimit("failed_attempts_per_email", 30, timedelta(days=1))

# OWASP's Argon2id parameters. Two threads bound the memory that simultaneous sign-ins use.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_hash_executor = ThreadPoolExecutor(2, thread_name_prefix="argon2")


async def create_code(services: Services, email: str, purpose: str) -> str:
    """Store the hash of a new code, replacing the previous code for email and purpose.

    It commits at once, so that the code is valid before its e-mail is sent.
    """
    await CODES_PER_EMAIL.record_hit(services, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": await asyncio.get_running_loop().run_in_executor(_hash_executor, _hasher.hash, code),
        "attempt_count": 0,
        "expires_at": services.clock() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with services.database.autocommit_engine.connect() as connection:
        await connection.execute(
            insert(VerificationCode)
            .values(email=email, purpose=purpose, **values)
            .on_conflict_do_update(index_elements=[VerificationCode.email, VerificationCode.purpose], set_=values)
        )
    return code


async def consume_code(services: Services, session: AsyncSession, email: str, purpose: str, code: str) -> None:
    """Delete the stored code if it matches code, and raise otherwise."""
    await FAILURES_PER_EMAIL.require_capacity(services, email)
    code_hash = await _record_attempt(services, email, purpose)
    try:
        await asyncio.get_running_loop().run_in_executor(_hash_executor, _hasher.verify, code_hash, code)
    except VerifyMismatchError as error:
        await FAILURES_PER_EMAIL.record_hit(services, email)
        raise _build_invalid_code_error() from error
    is_same_code = and_(VerificationCode.email == email, VerificationCode.code_hash == code_hash)
    if not await session.scalar(delete(VerificationCode).where(is_same_code).returning(VerificationCode.email)):
        raise _build_invalid_code_error()


async def _record_attempt(services: Services, email: str, purpose: str) -> str:
    """Count an attempt, outside the request's transaction, and return the code's hash."""
    statement = (
        update(VerificationCode)
        .filter_by(email=email, purpose=purpose)
        .where(VerificationCode.expires_at > services.clock())
        .values(attempt_count=VerificationCode.attempt_count + 1)
        .returning(VerificationCode.code_hash, VerificationCode.attempt_count)
    )
    async with services.database.autocommit_engine.connect() as connection:
        row = (await connection.execute(statement)).first()
    if row is None:
        raise _build_invalid_code_error()
    code_hash, attempt_count = row
    if attempt_count > MAX_ATTEMPTS_PER_CODE:
        raise ApiError(ErrorCode.CODE_ATTEMPTS_EXCEEDED, f"a code allows {MAX_ATTEMPTS_PER_CODE} attempts")
    return code_hash


def _build_invalid_code_error() -> ApiError:
    return ApiError(ErrorCode.CODE_INVALID, "code is wrong, expired or already used")
