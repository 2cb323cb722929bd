from contextlib import contextmanager
from functools import partialmethod

import pytest

from noonish.auth.service import create_access_token


class ProblemError(Exception):
    def __init__(self, response):
        super().__init__(f"{response.request.method} {response.url.path}: {response.status_code} {response.text}")
        self.status = response.status_code
        self.code = response.json()["code"]
        self.detail = response.json()["detail"]


@contextmanager
def expect_error(code):
    with pytest.raises(ProblemError) as error_info:
        yield error_info
    assert error_info.value.code == code, error_info.value


class ApiClient:
    """Returns a response's JSON body, and raises ProblemError for an error status."""

    def __init__(self, http_client, services, user=None):
        self.http_client = http_client
        self.services = services
        self.clock = services.clock
        self.id = user and user["id"]
        self.email = user and user["email"]

    @property
    def headers(self):
        # A new token for each request stays valid when a test advances the clock.
        return {"Authorization": f"Bearer {create_access_token(self.services, self.id)}"} if self.id else {}

    async def send_request(self, method, path, body=None, **options):
        response = await self.http_client.request(method, path, json=body, headers=self.headers, **options)
        if response.is_error:
            raise ProblemError(response)
        return response.json() if response.content else None

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")
