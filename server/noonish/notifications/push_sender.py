"""Sends push messages to iPhones through a self-hosted Gorush relay."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Protocol

import httpx
import structlog
from pydantic import BaseModel

from noonish.notifications.schemas import NotificationContent

# The default of Gorush's core.max_notification.
MAX_PUSH_BATCH_SIZE = 100
RELAY_TIMEOUT_SECONDS = 15
IOS_PLATFORM = 1
INVALID_TOKEN_REASONS = {"BadDeviceToken", "ExpiredToken", "Unregistered"}

logger = structlog.get_logger()


class SendResult(Enum):
    SENT = auto()
    FAILED = auto()
    INVALID_TOKEN = auto()


@dataclass(frozen=True)
class PushMessage:
    device_token: str
    content: NotificationContent
    expires_at: datetime


class PushSender(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> list[SendResult]:
        """Send at most MAX_PUSH_BATCH_SIZE messages, and return their results in the same order."""


class _RelayLogEntry(BaseModel):
    notif_id: str
    type: str
    error: str


class _RelayResponse(BaseModel):
    counts: int
    logs: list[_RelayLogEntry]


class GorushPushSender:
    def __init__(self, http_client: httpx.AsyncClient, bundle_id: str) -> None:
        """The base URL of http_client is the relay's address."""
        self._http_client = http_client
        self._bundle_id = bundle_id

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[SendResult]:
        try:
            log_entries = await self._post_messages(messages)
        except (httpx.HTTPError, ValueError) as error:
            logger.warning("push_relay_failed", error_type=type(error).__name__)
            return [SendResult.FAILED] * len(messages)
        # Gorush masks the tokens in its log, so notif_id identifies a failed message.
        reasons = {entry.notif_id: entry.error for entry in log_entries if entry.type == "failed-push"}
        return [_convert_failure_reason(reasons.get(str(index))) for index in range(len(messages))]

    async def _post_messages(self, messages: Sequence[PushMessage]) -> list[_RelayLogEntry]:
        body = {"notifications": [self._build_payload(index, message) for index, message in enumerate(messages)]}
        response = await self._http_client.post("/api/push", json=body, timeout=RELAY_TIMEOUT_SECONDS)
        result = _RelayResponse.model_validate_json(response.raise_for_status().content)
        # With ios.enabled off, Gorush discards the messages and logs no failure.
        if result.counts != len(messages):
            raise ValueError(f"the relay accepted {result.counts} of {len(messages)} messages")
        return result.logs

    def _build_payload(self, index: int, message: PushMessage) -> dict[str, object]:
        content = message.content
        return {
            "notif_id": str(index),
            "platform": IOS_PLATFORM,
            "tokens": [message.device_token],
            "topic": self._bundle_id,
            "title": content.title,
            "message": content.body,
            "category": content.category,
            "data": content.data,
            "sound": "default",
            # iOS uses this as the notification's id, so a repeated message replaces the first.
            "collapse_id": str(content.id),
            "expiration": int(message.expires_at.timestamp()),
        }


def _convert_failure_reason(reason: str | None) -> SendResult:
    if reason is None:
        return SendResult.SENT
    return SendResult.INVALID_TOKEN if reason in INVALID_TOKEN_REASONS else SendResult.FAILED
