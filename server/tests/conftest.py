from dataclasses import replace

import httpx
import hypothesis
import pytest
from argon2 import PasswordHasher, profiles
from sqlalchemy import delete, update

from dev.database import create_temporary_database
from noonish.app import create_app
from noonish.config import Settings
from noonish.database import Base
from noonish.groups.models import Group
from tests.support.api_client import ApiClient
from tests.support.fakes import FakeClock, FakeMailer, FakePushSender
from tests.support.office import create_office

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("noonish_test") as url:
        yield url


@pytest.fixture(scope="session")
async def shared_app(database_url):
    settings = Settings(
        database_url=database_url,
        jwt_secret="test-secret-with-at-least-32-characters",
        public_url="https://noonish.example",
        smtp_host="localhost",
        mail_from="Noonish <lunch@noonish.example>",
    )
    app = create_app(settings, FakeMailer(), FakePushSender(), FakeClock())
    yield app
    await app.state.services.database.close()


@pytest.fixture
async def app(shared_app, monkeypatch):
    """The application with an empty database and new fakes. Its scheduler does not run: tests call the jobs."""
    services = replace(shared_app.state.services, mailer=FakeMailer(), push_sender=FakePushSender(), clock=FakeClock())
    monkeypatch.setattr(shared_app.state, "services", services)
    monkeypatch.setattr("noonish.auth.codes._hasher", PasswordHasher.from_parameters(profiles.CHEAPEST))
    async with services.database.engine.begin() as connection:
        await connection.execute(update(Group).values(fixed_restaurant_id=None))
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(delete(table))
    yield shared_app
    shared_app.dependency_overrides.clear()


@pytest.fixture
def services(app):
    return app.state.services


@pytest.fixture
def clock(services):
    return services.clock


@pytest.fixture
def mailer(services):
    return services.mailer


@pytest.fixture
async def http_client(app):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://noonish.example") as client:
        yield client


@pytest.fixture
def anonymous(http_client, services):
    return ApiClient(http_client, services)


@pytest.fixture
def sign_in(anonymous, http_client, services):
    async def sign_in_user(email):
        await anonymous.post("/auth/code", {"email": email, "ageConfirmed": True})
        result = await anonymous.post(
            "/auth/verify", {"email": email, "code": services.mailer.get_last_code(email.lower())}
        )
        return ApiClient(http_client, services, result["user"])

    return sign_in_user


@pytest.fixture
async def office(sign_in):
    return await create_office(sign_in)
