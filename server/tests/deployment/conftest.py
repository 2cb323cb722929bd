import json
import logging
from contextlib import AsyncExitStack

import httpx
import pytest
import structlog

from noonish.app import create_app
from noonish.config import Settings
from noonish.log_config import configure_logging


@pytest.fixture
async def create_client(services):
    """Return a client of a separate application, with changed settings and additional GET routes."""
    async with AsyncExitStack() as stack:

        def create_app_client(routes=None, **settings_changes):
            settings = Settings(**services.settings.model_dump() | settings_changes)
            app = create_app(settings, services.mailer, services.push_sender, services.clock)
            for path, endpoint in (routes or {}).items():
                app.add_api_route(path, endpoint)
            transport = httpx.ASGITransport(app, raise_app_exceptions=False)
            client = httpx.AsyncClient(transport=transport, base_url="https://noonish.example")
            stack.push_async_callback(app.state.services.database.close)
            stack.push_async_callback(client.aclose)
            return client

        yield create_app_client


@pytest.fixture
def read_log(monkeypatch, tmp_path):
    """Configure logging as in production, and return a function that parses the lines so far."""
    log_path = tmp_path / "server.log"
    root_level = logging.root.level
    monkeypatch.setattr(logging.root, "handlers", [])
    with log_path.open("w") as log_file:
        with monkeypatch.context() as patch:
            patch.setattr("sys.stderr", log_file)
            configure_logging("info")
        yield lambda: [json.loads(line) for line in log_path.read_text().splitlines()]
    logging.root.setLevel(root_level)
    logging.captureWarnings(False)
    structlog.reset_defaults()
