from dataclasses import dataclass

from tests.support.api_client import ApiClient, expect_error


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@dataclass
class SignInFlow:
    """The sign-in requests for one address."""

    client: ApiClient
    email: str

    async def request_code(self, **fields):
        """Return the code in the e-mail that the request sent."""
        await self.client.post("/auth/code", {"email": self.email, "ageConfirmed": True, **fields})
        return self.client.services.mailer.get_last_code(self.email)

    async def verify_code(self, code, **fields):
        return await self.client.post("/auth/verify", {"email": self.email, "code": code, **fields})

    async def create_session(self, **fields):
        return await self.verify_code(await self.request_code(), **fields)

    async def submit_wrong_codes(self, code, attempt_count):
        for _ in range(attempt_count):
            with expect_error("code_invalid"):
                await self.verify_code(build_wrong_code(code))

    async def refresh_tokens(self, tokens):
        return await self.client.post("/auth/refresh", {"refreshToken": tokens["refreshToken"]})
