from dataclasses import replace

import httpx
import pytest

from noonish.auth import router
from tests.auth.sign_in_flow import SignInFlow
from tests.support.api_client import expect_error

CODE_REQUEST = {"email": "anna@example.com", "ageConfirmed": True}


@pytest.fixture
async def exhausted_code_limit(flow):
    for _ in range(5):
        await flow.request_code()


@pytest.fixture
async def exhausted_failure_limit(flow, clock):
    for _ in range(6):
        await flow.submit_wrong_codes(await flow.request_code(), 5)
        clock.advance_time(minutes=15)


@pytest.fixture
async def exhausted_ip_limit(sign_in, monkeypatch):
    monkeypatch.setattr(router, "REQUESTS_PER_IP", replace(router.REQUESTS_PER_IP, max_hit_count=2))
    await sign_in("ben@example.com")


@pytest.mark.usefixtures("exhausted_code_limit")
class TestCodesPerAddress:
    async def test_sixth_code_returns_429_with_retry_after(self, http_client, clock):
        clock.advance_time(minutes=14)

        response = await http_client.post("/auth/code", json=CODE_REQUEST)

        assert (response.status_code, response.headers["Retry-After"]) == (429, "60")

    async def test_limit_ignores_the_case_of_the_address(self, flow):
        with expect_error("rate_limited"):
            await flow.request_code(email="ANNA@example.com")

    async def test_rejected_request_leaves_the_last_code_valid(self, flow, mailer):
        with expect_error("rate_limited"):
            await flow.request_code()

        assert (await flow.verify_code(mailer.get_last_code(flow.email)))["user"]["email"] == flow.email

    async def test_limit_resets_after_15_minutes(self, flow, clock):
        clock.advance_time(minutes=15)

        assert (await flow.create_session())["user"]["email"] == flow.email

    async def test_other_addresses_are_unaffected(self, sign_in):
        assert (await sign_in("ben@example.com")).email == "ben@example.com"


@pytest.mark.usefixtures("exhausted_failure_limit")
class TestFailuresPerAddress:
    async def test_correct_code_is_rejected_after_30_failures(self, flow):
        code = await flow.request_code()

        with expect_error("rate_limited"):
            await flow.verify_code(code)

    async def test_limit_resets_after_a_day(self, flow, clock):
        clock.advance_time(days=1)

        assert (await flow.create_session())["user"]["email"] == flow.email


@pytest.mark.usefixtures("exhausted_ip_limit")
class TestRequestsPerIp:
    async def test_limit_spans_addresses(self, flow):
        with expect_error("rate_limited"):
            await flow.request_code()

    async def test_other_ip_addresses_are_unaffected(self, app):
        transport = httpx.ASGITransport(app, client=("192.0.2.1", 50000))
        async with httpx.AsyncClient(transport=transport, base_url="https://noonish.example") as other_client:
            response = await other_client.post("/auth/code", json=CODE_REQUEST)

        assert response.status_code == 204


async def test_ip_limit_admits_200_users_with_one_wrong_code_each_in_one_window(anonymous):
    for index in range(200):
        flow = SignInFlow(anonymous, f"user{index}@acme.example")
        code = await flow.request_code()
        await flow.submit_wrong_codes(code, 1)

        assert (await flow.verify_code(code))["user"]["email"] == flow.email
