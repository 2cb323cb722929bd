"""Checks that keep menu downloads away from the server's own network."""

import asyncio
import re
import socket
from collections.abc import Awaitable, Callable
from contextlib import suppress
from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network, ip_address

import httpx

from noonish.errors import ApiError, ErrorCode

Resolver = Callable[[str], Awaitable[list[str]]]

_IPV4_PROTOCOL_ASSIGNMENTS = IPv4Network("192.0.0.0/24")
_IPV6_GLOBAL_UNICAST = IPv6Network("2000::/3")


async def resolve_host(host: str) -> list[str]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


def has_scheme(address: str) -> bool:
    """Tell `mailto:x` and `https://x` from `example.com:8080`."""
    return bool(re.match(r"[a-z][a-z0-9+.-]*:(?!\d)", address, re.IGNORECASE))


def parse_url(reference: str, base_url: httpx.URL | None = None) -> httpx.URL:
    error = ApiError(ErrorCode.MENU_URL_INVALID, "url must be an http or https URL with a host and no credentials")
    try:
        url = base_url.join(reference) if base_url else httpx.URL(reference)
        has_valid_host = bool(url.host) and "%" not in url.host
    except (httpx.InvalidURL, ValueError) as cause:
        raise error from cause
    if url.scheme not in ("http", "https") or not has_valid_host or url.userinfo or not 0 <= (url.port or 0) < 2**16:
        raise error
    return url.copy_with(fragment=None)


async def resolve_public_address(url: httpx.URL, resolver: Resolver) -> str:
    """Return an IP address of url's host, preferring IPv4, provided that all of its addresses are public."""
    host = url.raw_host.decode()
    addresses = await _list_addresses(host, resolver)
    if not all(map(_is_public, addresses)):
        raise ApiError(ErrorCode.MENU_URL_FORBIDDEN, f"host {host} has a non-public IP address")
    return str(min(addresses, key=lambda address: address.version))


async def _list_addresses(host: str, resolver: Resolver) -> list[IPv4Address | IPv6Address]:
    with suppress(ValueError):
        return [ip_address(host)]
    try:
        return [ip_address(address) for address in await resolver(host)]
    except (OSError, UnicodeError) as error:
        raise ApiError(ErrorCode.MENU_UNREACHABLE, f"host {host} does not resolve") from error


def _is_public(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv6Address):
        # Mapped, NAT64 and 6to4 addresses embed an IPv4 address, which may be private.
        return address.is_global and address in _IPV6_GLOBAL_UNICAST and address.sixtofour is None
    return address.is_global and not address.is_multicast and address not in _IPV4_PROTOCOL_ASSIGNMENTS
