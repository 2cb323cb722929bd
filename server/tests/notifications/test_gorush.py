"""The responses follow Gorush's router/server.go and logx/log.go."""

import json
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from noonish.notifications.push_sender import GorushPushSender, PushMessage, SendResult
from noonish.notifications.schemas import NotificationContent

DEADLINE = datetime(2027, 1, 11, 10, 30, tzinfo=UTC)
CONTENT = NotificationContent(
    id=uuid4(),
    kind="poll_start",
    category="poll",
    title="Poll",
    body="Vote",
    due_at=DEADLINE,
    data={"link": "/app/poll"},
)


async def send_messages(handle_request, message_count=1):
    messages = [PushMessage(f"token{index}", CONTENT, DEADLINE) for index in range(message_count)]
    async with httpx.AsyncClient(transport=httpx.MockTransport(handle_request), base_url="http://relay.test") as client:
        return await GorushPushSender(client, "app.noonish").send_messages(messages)


def build_response(count, logs=()):
    return httpx.Response(200, json={"success": "ok", "counts": count, "logs": logs})


def build_failure(notif_id, error):
    return {
        "notif_id": notif_id,
        "type": "failed-push",
        "platform": "ios",
        "token": "***",
        "message": "",
        "error": error,
    }


async def test_request_has_the_format_of_the_relay():
    requests = []
    await send_messages(lambda request: requests.append(request) or build_response(1))
    assert requests[0].url == "http://relay.test/api/push"
    assert json.loads(requests[0].content)["notifications"] == [
        {
            "notif_id": "0",
            "platform": 1,
            "tokens": ["token0"],
            "topic": "app.noonish",
            "title": "Poll",
            "message": "Vote",
            "category": "poll",
            "data": {"link": "/app/poll"},
            "sound": "default",
            "collapse_id": str(CONTENT.id),
            "expiration": DEADLINE.timestamp(),
        }
    ]


async def test_failures_in_a_200_response_are_assigned_to_their_messages():
    logs = [build_failure("2", "Unregistered"), build_failure("0", "ServiceUnavailable")]
    results = await send_messages(lambda _request: build_response(3, logs), message_count=3)
    assert results == [SendResult.FAILED, SendResult.SENT, SendResult.INVALID_TOKEN]


@pytest.mark.parametrize(
    "response",
    [httpx.Response(502), httpx.Response(200, text="<html>"), build_response(0)],
    ids=["error status", "not JSON", "iOS disabled"],
)
async def test_unusable_response_fails_the_batch(response):
    assert await send_messages(lambda _request: response) == [SendResult.FAILED]


async def test_timeout_fails_the_batch():
    def raise_timeout(_request):
        raise httpx.ReadTimeout("no response")

    assert await send_messages(raise_timeout) == [SendResult.FAILED]
