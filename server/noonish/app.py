from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import FastAPI

from noonish import api, web_app
from noonish.clock import Clock, get_system_time
from noonish.config import Settings
from noonish.database import Database
from noonish.dependencies import Services
from noonish.error_handlers import register_error_handlers
from noonish.mail.mailer import Mailer, SmtpMailer
from noonish.menu_import.fetcher import MenuFetcher
from noonish.menu_import.service import MenuImporter
from noonish.notifications.push_sender import GorushPushSender, PushSender
from noonish.scheduler import create_scheduler


def create_app(settings: Settings, mailer: Mailer, push_sender: PushSender | None, clock: Clock) -> FastAPI:
    services = Services(settings, Database(settings.database_url), mailer, push_sender, clock)

    @asynccontextmanager
    async def run_services(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(services)
        scheduler.start()
        yield
        scheduler.shutdown()
        await services.database.close()

    app = FastAPI(lifespan=run_services, openapi_url=None)
    app.state.services = services
    app.state.menu_importer = MenuImporter(MenuFetcher())
    register_error_handlers(app)
    app.include_router(api.router)
    app.include_router(web_app.router)
    if settings.web_build_directory:
        app.frontend("/app", directory=settings.web_build_directory, fallback="index.html")
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    push_sender = None
    if settings.push_relay_url:
        push_sender = GorushPushSender(httpx.AsyncClient(base_url=str(settings.push_relay_url)), settings.ios_bundle_id)
    return create_app(settings, SmtpMailer(settings), push_sender, get_system_time)
