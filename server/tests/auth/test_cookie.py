from http.cookies import SimpleCookie

from tests.support.api_client import expect_error

COOKIE_NAME = "noonish_refresh_token"


async def test_phone_sign_in_sets_no_cookie(flow, http_client):
    await flow.create_session()

    assert COOKIE_NAME not in http_client.cookies


async def test_cookie_is_http_only_same_site_secure_and_limited_to_auth_routes(flow, http_client):
    body = {"email": flow.email, "code": await flow.request_code(), "useCookie": True}

    response = await http_client.post("/auth/verify", json=body)

    cookie = SimpleCookie(response.headers["Set-Cookie"])[COOKIE_NAME]
    assert (cookie["httponly"], cookie["samesite"], cookie["secure"], cookie["path"]) == (True, "strict", True, "/auth")


async def test_cookie_session_never_returns_the_refresh_token_in_a_body(flow, anonymous):
    sign_in_result = await flow.create_session(useCookie=True)
    refresh_result = await anonymous.post("/auth/refresh", {})

    assert (sign_in_result["refreshToken"], refresh_result["refreshToken"]) == (None, None)


async def test_refresh_rotates_the_cookie(flow, anonymous, http_client):
    await flow.create_session(useCookie=True)
    first_token = http_client.cookies[COOKIE_NAME]

    await anonymous.post("/auth/refresh", {})

    assert http_client.cookies[COOKIE_NAME] != first_token


async def test_refresh_without_a_cookie_or_token_is_unauthorized(anonymous):
    with expect_error("unauthorized"):
        await anonymous.post("/auth/refresh", {})


async def test_logout_deletes_the_cookie_and_revokes_its_token(flow, anonymous, http_client):
    await flow.create_session(useCookie=True)
    token = http_client.cookies[COOKIE_NAME]

    await anonymous.post("/auth/logout", {})

    assert COOKIE_NAME not in http_client.cookies
    with expect_error("unauthorized"):
        await flow.refresh_tokens({"refreshToken": token})
