import asyncio
from dataclasses import replace

from pydantic import SecretStr

from noonish.auth.service import create_access_token
from tests.support.api_client import expect_error


async def get_profile_status(http_client, token):
    return (await http_client.get("/me", headers={"Authorization": f"Bearer {token}"})).status_code


async def test_access_token_lasts_15_minutes(flow, http_client, clock):
    access_token = (await flow.create_session())["accessToken"]

    clock.advance_time(minutes=14, seconds=59)
    assert await get_profile_status(http_client, access_token) == 200
    clock.advance_time(seconds=1)
    assert await get_profile_status(http_client, access_token) == 401


async def test_request_without_a_token_is_unauthorized(anonymous):
    with expect_error("unauthorized"):
        await anonymous.get("/me")


async def test_token_signed_with_another_secret_is_unauthorized(flow, http_client, services):
    user = (await flow.create_session())["user"]
    settings = services.settings.model_copy(update={"jwt_secret": SecretStr("x" * 32)})

    access_token = create_access_token(replace(services, settings=settings), user["id"])

    assert await get_profile_status(http_client, access_token) == 401


async def test_refresh_token_is_not_an_access_token(flow, http_client):
    tokens = await flow.create_session()

    assert await get_profile_status(http_client, tokens["refreshToken"]) == 401


async def test_access_token_is_not_a_refresh_token(flow):
    tokens = await flow.create_session()

    with expect_error("unauthorized"):
        await flow.refresh_tokens({"refreshToken": tokens["accessToken"]})


async def test_refresh_rotates_both_tokens(flow, http_client, clock):
    tokens = await flow.create_session()
    clock.advance_time(hours=1)

    rotated_tokens = await flow.refresh_tokens(tokens)

    assert rotated_tokens["refreshToken"] != tokens["refreshToken"]
    assert await get_profile_status(http_client, rotated_tokens["accessToken"]) == 200


async def test_rotated_token_stays_valid_while_its_successor_is_unused(flow):
    tokens = await flow.create_session()
    await flow.refresh_tokens(tokens)

    assert (await flow.refresh_tokens(tokens))["user"] == tokens["user"]


async def test_rotated_token_is_invalid_once_its_successor_is_used(flow):
    tokens = await flow.create_session()
    await flow.refresh_tokens(await flow.refresh_tokens(tokens))

    with expect_error("unauthorized"):
        await flow.refresh_tokens(tokens)


async def test_concurrent_refreshes_both_return_a_valid_successor(flow):
    tokens = await flow.create_session()

    successors = await asyncio.gather(flow.refresh_tokens(tokens), flow.refresh_tokens(tokens))

    for successor in successors:
        assert (await flow.refresh_tokens(successor))["user"] == tokens["user"]


async def test_unused_refresh_token_expires_after_180_days(flow, clock):
    tokens = await flow.create_session()
    clock.advance_time(days=180)

    with expect_error("unauthorized"):
        await flow.refresh_tokens(tokens)


async def test_refresh_extends_the_session(flow, clock):
    tokens = await flow.create_session()
    clock.advance_time(days=179)
    rotated_tokens = await flow.refresh_tokens(tokens)
    clock.advance_time(days=179)

    assert (await flow.refresh_tokens(rotated_tokens))["user"] == tokens["user"]


async def test_logout_revokes_every_token_of_the_session(flow, anonymous):
    tokens = await flow.create_session()
    rotated_tokens = await flow.refresh_tokens(tokens)

    await anonymous.post("/auth/logout", {"refreshToken": rotated_tokens["refreshToken"]})

    for revoked_tokens in (tokens, rotated_tokens):
        with expect_error("unauthorized"):
            await flow.refresh_tokens(revoked_tokens)


async def test_logout_keeps_the_sessions_of_other_devices(flow, anonymous):
    phone_tokens, tablet_tokens = await flow.create_session(), await flow.create_session()

    await anonymous.post("/auth/logout", {"refreshToken": phone_tokens["refreshToken"]})

    assert (await flow.refresh_tokens(tablet_tokens))["user"] == tablet_tokens["user"]
