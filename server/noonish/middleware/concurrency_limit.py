"""Answers 503 at once while a process is working on too many requests.

uvicorn's limit_concurrency also counts idle keep-alive connections and background tasks.
"""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from noonish.error_handlers import build_busy_response

# Above the 200 sign-ins that one office can start together.
MAX_ACTIVE_REQUESTS = 256


class ConcurrencyLimitMiddleware:
    """A request is active until its response starts, except while it waits for its body.

    Slow clients, and background tasks that wait for the mail server, therefore do not count.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._active_requests: set[object] = set()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        if len(self._active_requests) >= MAX_ACTIVE_REQUESTS:
            response = build_busy_response(f"the process has reached its limit of {MAX_ACTIVE_REQUESTS} requests")
            return await response(scope, receive, send)
        request_key = object()

        async def receive_while_inactive() -> Message:
            self._active_requests.discard(request_key)
            message = await receive()
            self._active_requests.add(request_key)
            return message

        async def send_while_inactive(message: Message) -> None:
            self._active_requests.discard(request_key)
            await send(message)

        self._active_requests.add(request_key)
        try:
            return await self._app(scope, receive_while_inactive, send_while_inactive)
        finally:
            self._active_requests.discard(request_key)
