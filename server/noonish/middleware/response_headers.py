"""Adds the security headers to every response, and Cache-Control to those whose route sets none."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        # react-native-web and the unsubscribe page use inline styles.
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' blob: data:",
        "object-src 'none'",
        "base-uri 'self'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
)
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    # The paths of invite and unsubscribe links contain a token.
    "Referrer-Policy": "no-referrer",
    # Browsers ignore this header over plain HTTP.
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}
# Vite puts a hash of its content in the name of each file here.
HASHED_ASSET_PREFIX = "/app/assets/"


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._security_headers = Headers(SECURITY_HEADERS).raw

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                route_headers = dict(message["headers"])
                message["headers"] = [*message["headers"], *self._security_headers]
                if b"cache-control" not in route_headers:
                    content_type = route_headers.get(b"content-type", b"")
                    cache_control = _get_cache_control(scope["path"], message["status"], content_type)
                    message["headers"].append((b"cache-control", cache_control))
            await send(message)

        await self._app(scope, receive, send_with_headers)


def _get_cache_control(path: str, status: int, content_type: bytes) -> bytes:
    # index.html is also the fallback for a missing file under HASHED_ASSET_PREFIX.
    is_found = status < HTTPStatus.BAD_REQUEST and not content_type.startswith(b"text/html")
    return b"public, max-age=31536000, immutable" if is_found and path.startswith(HASHED_ASSET_PREFIX) else b"no-store"
