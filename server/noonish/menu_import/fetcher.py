"""Download of a menu from a public address."""

import asyncio
import ssl
import zlib
from contextlib import aclosing
from dataclasses import dataclass, field

import httpx

from noonish.errors import ApiError, ErrorCode
from noonish.limits import MAX_UPLOAD_BYTES
from noonish.menu_import.addresses import Resolver, has_scheme, parse_url, resolve_host, resolve_public_address

MAX_REDIRECT_COUNT = 5
_TIMEOUT = httpx.Timeout(15, connect=5)
_HEADERS = {
    "Accept": "text/html, application/pdf, image/jpeg, image/png, image/webp, */*;q=0.5",
    "Accept-Encoding": "identity",
    "User-Agent": "Mozilla/5.0 (compatible; Noonish menu import)",
}


@dataclass(frozen=True)
class Download:
    url: httpx.URL
    content: bytes


def _create_transport() -> httpx.AsyncBaseTransport:
    # The pool is keyed by IP address, so a reused connection would skip the next host's certificate check.
    return httpx.AsyncHTTPTransport(limits=httpx.Limits(max_keepalive_connections=0))


@dataclass(frozen=True)
class MenuFetcher:
    resolver: Resolver = resolve_host
    transport: httpx.AsyncBaseTransport = field(default_factory=_create_transport)

    async def fetch_address(self, address: str) -> Download:
        """Fetch an address as a user typed it. Without a scheme, try https and then http, as browsers do."""
        if has_scheme(address):
            return await self.fetch_url(parse_url(address))
        try:
            return await self.fetch_url(parse_url(f"https://{address}"))
        except ApiError as error:
            if not isinstance(error.__cause__, httpx.ConnectError | httpx.ConnectTimeout):
                raise
        return await self.fetch_url(parse_url(f"http://{address}"))

    async def fetch_url(self, url: httpx.URL) -> Download:
        try:
            for _ in range(MAX_REDIRECT_COUNT + 1):
                async with aclosing(await self._send_request(url)) as response:
                    if not response.has_redirect_location:
                        return Download(url, await _read_content(response))
                    url = parse_url(response.headers["Location"], url)
        # httpx converts an SSLError only during the handshake.
        except (httpx.HTTPError, ssl.SSLError, zlib.error) as error:
            raise ApiError(ErrorCode.MENU_UNREACHABLE, f"download from {url.host} failed") from error
        raise ApiError(ErrorCode.MENU_TOO_MANY_REDIRECTS, f"redirect count exceeds the limit of {MAX_REDIRECT_COUNT}")

    async def _send_request(self, url: httpx.URL) -> httpx.Response:
        """Connect to the checked IP address, because a second DNS lookup could return a private one."""
        request = httpx.Request(
            "GET",
            url.copy_with(host=await resolve_public_address(url, self.resolver)),
            headers={**_HEADERS, "Host": url.netloc.decode()},
            extensions={"sni_hostname": url.raw_host.decode(), "timeout": _TIMEOUT.as_dict()},
        )
        return await self.transport.handle_async_request(request)


async def _read_content(response: httpx.Response) -> bytes:
    if not response.is_success:
        raise ApiError(ErrorCode.MENU_UNREACHABLE, f"the website responded with status {response.status_code}")
    if (declared_length := response.headers.get("Content-Length", "")).isdecimal():
        _require_size_within_limit(int(declared_length))
    content = bytearray()
    async for chunk in response.aiter_raw():
        content += chunk
        _require_size_within_limit(len(content))
    if response.headers.get("Content-Encoding") != "gzip":
        return bytes(content)
    # Static hosts send precompressed files regardless of Accept-Encoding, and httpx decompresses without a limit.
    decompressed = await asyncio.to_thread(zlib.decompressobj(wbits=31).decompress, content, MAX_UPLOAD_BYTES + 1)
    _require_size_within_limit(len(decompressed))
    return decompressed


def _require_size_within_limit(byte_count: int) -> None:
    if byte_count > MAX_UPLOAD_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"menu size exceeds the limit of {MAX_UPLOAD_BYTES} bytes")
