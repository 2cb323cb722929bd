"""A resolver and a transport that serve websites from memory and open no socket."""

import socket

import httpx

from noonish.menu_import.fetcher import MenuFetcher

PUBLIC_ADDRESS = "93.184.216.34"


class FakeInternet:
    def __init__(self):
        self.addresses = {"pizza.example": [PUBLIC_ADDRESS]}
        self.requests = []
        self.refused_schemes = set()
        self.fetcher = MenuFetcher(self._resolve_host, httpx.MockTransport(self._handle_request))
        self._responses = {}

    def add_response(self, path, content=b"", status=200, headers=None):
        """content is text, bytes, or an asynchronous iterator of chunks."""
        self._responses[path] = (status, headers, content.encode() if isinstance(content, str) else content)

    def add_redirect(self, path, location):
        self.add_response(path, status=302, headers={"Location": location})

    async def _resolve_host(self, host):
        if host not in self.addresses:
            raise socket.gaierror
        return self.addresses[host]

    def _handle_request(self, request):
        self.requests.append(request)
        if request.url.scheme in self.refused_schemes:
            raise httpx.ConnectError("connection refused")
        status, headers, content = self._responses.get(request.url.path, (404, None, b""))
        if isinstance(content, bytes):
            return httpx.Response(status, headers=headers, stream=httpx.ByteStream(content))
        return httpx.Response(status, headers=headers, content=content)
