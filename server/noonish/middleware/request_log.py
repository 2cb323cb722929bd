"""Gives each request an id, which its log lines and its response carry, and logs the response."""

import logging
import secrets
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

# A standard logger is silent until configure_logging runs, so the development console has no line per request.
logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        request_id = secrets.token_hex(8)
        # Stays bound for the request's task, in which uvicorn logs an unhandled exception.
        bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
                # Polls of an unchanged Today are most of the traffic.
                if message["status"] != HTTPStatus.NOT_MODIFIED:
                    _log_response(scope, message["status"], time.perf_counter() - start_time)
            await send(message)

        return await self._app(scope, receive, send_and_log)


def _log_response(scope: Scope, status: int, duration_seconds: float) -> None:
    fields = {
        "method": scope["method"],
        # The route's template, because a path can contain an invite, unsubscribe or device token.
        "route": getattr(scope.get("route"), "path", None),
        "status": status,
        "duration_ms": round(duration_seconds * 1000, 1),
    }
    logger.info("request", extra=fields)
