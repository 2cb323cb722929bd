"""Limits the size of a request body before it is read.

Starlette's RequestBodyLimitMiddleware answers in plain text, which clients cannot translate.
"""

import re
from http import HTTPStatus

from fastapi import HTTPException, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from noonish.auth.dependencies import authenticate_request
from noonish.dependencies import get_services
from noonish.error_handlers import build_error_response
from noonish.errors import ApiError, ErrorCode
from noonish.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES

UPLOAD_PATH_PATTERN = re.compile(r"/menus/import|/orders/[^/]+/receipts")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        try:
            max_byte_count = await _validate_headers(Request(scope))
        except ApiError as error:
            return await build_error_response(error)(scope, receive, send)
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_byte_count:
                # FastAPI converts any other exception from reading a body to a 400.
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, _describe_limit(max_byte_count))
            return message

        return await self._app(scope, receive_within_limit, send)


async def _validate_headers(request: Request) -> int:
    """Return the limit of the request's body in bytes, or raise ApiError if its headers suffice to refuse it."""
    max_byte_count = MAX_JSON_BODY_BYTES
    if UPLOAD_PATH_PATTERN.fullmatch(request.scope["path"]):
        # FastAPI spools a form to disk before it runs the dependency that checks the token.
        authenticate_request(await get_services(request), request)
        max_byte_count = MAX_UPLOAD_BYTES
    # int() raises for more than 4,300 digits, which the HTTP parser admits as leading zeros.
    if float(request.headers.get("Content-Length", 0)) > max_byte_count:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, _describe_limit(max_byte_count))
    return max_byte_count


def _describe_limit(max_byte_count: int) -> str:
    return f"request body exceeds the limit of {max_byte_count} bytes"
