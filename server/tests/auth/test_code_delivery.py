import asyncio
from unittest.mock import AsyncMock

import pytest
from structlog.testing import capture_logs

from noonish.auth import code_delivery
from tests.support.api_client import expect_error


async def test_email_uses_the_requested_locale(flow, mailer):
    code = await flow.request_code(locale="de")

    assert mailer.messages[0]["Subject"] == f"{code} ist dein Noonish-Code"


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_email_body_contains_the_code(flow, mailer, subtype):
    code = await flow.request_code()

    assert code in mailer.messages[0].get_body([subtype]).get_content()


async def test_international_domain_is_addressed_in_ascii(anonymous, mailer):
    await anonymous.post("/auth/code", {"email": "anna@büro.example", "ageConfirmed": True})

    assert mailer.messages[0]["To"] == "anna@xn--bro-hoa.example"


async def test_delivery_failure_is_reported_to_the_caller(flow, mailer):
    mailer.send_message = AsyncMock(side_effect=ConnectionRefusedError)

    with expect_error("email_not_sent"):
        await flow.request_code()


async def test_delivery_failure_is_logged_without_the_address(flow, mailer):
    mailer.send_message = AsyncMock(side_effect=OSError(f"{flow.email}: mailbox unavailable"))

    with capture_logs() as log_entries, expect_error("email_not_sent"):
        await flow.request_code()

    assert log_entries == [{"event": "code_delivery_failed", "error_type": "OSError", "log_level": "error"}]


async def test_delivery_continues_after_the_response_timeout(flow, mailer, monkeypatch):
    send_message = mailer.send_message

    async def send_delayed_message(message):
        await asyncio.sleep(0.01)
        await send_message(message)

    mailer.send_message = send_delayed_message
    monkeypatch.setattr(code_delivery, "RESPONSE_TIMEOUT_SECONDS", 0)

    assert (await flow.create_session())["user"]["email"] == flow.email
