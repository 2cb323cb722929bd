import asyncio

import pytest
from sqlalchemy import select

from noonish.auth.models import VerificationCode
from noonish.cleanup import delete_expired_rows
from tests.support.api_client import ProblemError, expect_error


async def list_code_hashes(services):
    async with services.database.session_factory() as session:
        return list(await session.scalars(select(VerificationCode.code_hash)))


async def test_code_works_until_ten_minutes_have_passed(flow, clock):
    code = await flow.request_code()
    clock.advance_time(minutes=9, seconds=59)

    assert (await flow.verify_code(code))["user"]["email"] == flow.email


async def test_code_expires_after_ten_minutes(flow, clock):
    code = await flow.request_code()
    clock.advance_time(minutes=10)

    with expect_error("code_invalid"):
        await flow.verify_code(code)


async def test_second_use_of_a_code_returns_401(flow):
    code = await flow.request_code()
    await flow.verify_code(code)

    with expect_error("code_invalid") as error_info:
        await flow.verify_code(code)

    assert error_info.value.status == 401


async def test_one_of_concurrent_uses_of_a_code_succeeds(flow):
    code = await flow.request_code()

    results = await asyncio.gather(*(flow.verify_code(code) for _ in range(3)), return_exceptions=True)

    assert [result.code for result in results if isinstance(result, ProblemError)] == ["code_invalid"] * 2


async def test_fifth_attempt_succeeds(flow):
    code = await flow.request_code()
    await flow.submit_wrong_codes(code, 4)

    assert (await flow.verify_code(code))["user"]["email"] == flow.email


async def test_sixth_attempt_returns_429_for_the_correct_code(flow):
    code = await flow.request_code()
    await flow.submit_wrong_codes(code, 5)

    with expect_error("code_attempts_exceeded") as error_info:
        await flow.verify_code(code)

    assert error_info.value.status == 429


async def test_new_code_resets_the_attempt_count(flow):
    await flow.submit_wrong_codes(await flow.request_code(), 5)

    assert (await flow.create_session())["user"]["email"] == flow.email


async def test_new_code_invalidates_the_previous_code(flow, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    await flow.request_code()
    await flow.request_code()

    with expect_error("code_invalid"):
        await flow.verify_code("111111")


async def test_code_is_bound_to_its_address(flow):
    code = await flow.request_code()

    with expect_error("code_invalid"):
        await flow.verify_code(code, email="ben@example.com")


@pytest.mark.parametrize("code", ["12345", "1234567", "abcdef", 123456])
async def test_malformed_code_is_rejected(flow, code):
    with expect_error("invalid_request"):
        await flow.verify_code(code)


async def test_code_is_stored_as_an_argon2_hash(flow, services):
    code = await flow.request_code()

    [code_hash] = await list_code_hashes(services)
    assert code_hash.startswith("$argon2id$")
    assert code not in code_hash


async def test_cleanup_deletes_an_expired_code(flow, services, clock):
    await flow.request_code()
    clock.advance_time(minutes=10)

    await delete_expired_rows(services)

    assert await list_code_hashes(services) == []
