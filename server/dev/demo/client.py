"""An in-process client of the HTTP API, so that the demo data passes the product's own rules."""

import re
from datetime import datetime, timedelta
from email.message import EmailMessage
from uuid import UUID, uuid4

import httpx

from dev.demo.data import Json
from noonish.app import create_app
from noonish.auth.service import create_access_token
from noonish.config import Settings
from noonish.dependencies import Services


class DemoRequestError(Exception):
    pass


class CodeRecorder:
    def __init__(self) -> None:
        self.last_code = ""

    async def send_message(self, message: EmailMessage) -> None:
        self.last_code = re.sub(r"\D", "", message["Subject"])


class DemoClient:
    """Sends requests as any demo user. The application's clock returns self.now."""

    def __init__(self, settings: Settings, now: datetime) -> None:
        self.now = now
        self.user_ids: dict[str, str] = {}
        self.group_id = ""
        self._mailer = CodeRecorder()
        app = create_app(settings, self._mailer, push_sender=None, clock=lambda: self.now)
        self.services: Services = app.state.services
        self._http_client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=str(settings.public_url))

    @property
    def group_path(self) -> str:
        return f"/groups/{self.group_id}"

    def format_instant_after(self, minutes: int) -> str:
        return (self.now + timedelta(minutes=minutes)).replace(second=0, microsecond=0).isoformat()

    async def create_user(self, username: str, email: str) -> None:
        await self.send_request(None, "POST", "/auth/code", {"email": email, "ageConfirmed": True})
        result = await self.post(None, "/auth/verify", {"email": email, "code": self._mailer.last_code})
        self.user_ids[username] = result["user"]["id"]

    async def submit_operation(self, username: str, operation: Json) -> None:
        await self.post(username, "/outbox", {"clientId": str(uuid4()), "op": {"groupId": self.group_id, **operation}})

    async def get(self, username: str, path: str) -> Json:
        return dict((await self.send_request(username, "GET", path)).json())

    async def get_list(self, username: str, path: str) -> list[Json]:
        return list((await self.send_request(username, "GET", path)).json())

    async def post(self, username: str | None, path: str, body: Json | None = None) -> Json:
        response = await self.send_request(username, "POST", path, body)
        return dict(response.json()) if response.content else {}

    async def put(self, username: str, path: str, body: Json | None = None) -> None:
        await self.send_request(username, "PUT", path, body)

    async def patch(self, username: str, path: str, body: Json) -> None:
        await self.send_request(username, "PATCH", path, body)

    async def aclose(self) -> None:
        await self._http_client.aclose()
        await self.services.database.close()

    async def send_request(
        self, username: str | None, method: str, path: str, body: Json | None = None
    ) -> httpx.Response:
        headers = {}
        if username:
            if username not in self.user_ids:
                raise DemoRequestError(f"demo user {username} has no account")
            headers["Authorization"] = f"Bearer {create_access_token(self.services, UUID(self.user_ids[username]))}"
        response = await self._http_client.request(method, path, json=body, headers=headers)
        if response.is_error:
            raise DemoRequestError(f"{method} {path} as {username}: {response.text}")
        return response
