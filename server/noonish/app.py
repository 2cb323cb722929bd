import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.middleware.errors import ServerErrorMiddleware
from starlette.middleware.gzip import GZipMiddleware

from noonish import api, app_links, web_app
from noonish.clock import Clock, get_system_time
from noonish.config import Settings
from noonish.database import Database
from noonish.dependencies import Services
from noonish.error_handlers import handle_unexpected_error, register_error_handlers
from noonish.log_config import configure_logging
from noonish.mail.mailer import Mailer, SmtpMailer
from noonish.menu_import.fetcher import MenuFetcher
from noonish.menu_import.service import MenuImporter
from noonish.middleware.body_limit import BodyLimitMiddleware
from noonish.middleware.concurrency_limit import ConcurrencyLimitMiddleware
from noonish.middleware.request_log import RequestLogMiddleware
from noonish.middleware.response_headers import ResponseHeadersMiddleware
from noonish.notifications.push_sender import GorushPushSender, PushSender
from noonish.scheduler import run_scheduler

# A collection stalls the event loop. These keep the young generations small, and make full collections rare: with
# 1,500 connections, one takes about 0.3 s.
GC_THRESHOLDS = (2_000, 5, 100)

# From the outermost to the innermost.
MIDDLEWARE = [
    Middleware(RequestLogMiddleware),
    Middleware(ResponseHeadersMiddleware),
    # FastAPI's own instance is outside this list, so its 500 would lack the headers and the log line.
    Middleware(ServerErrorMiddleware, handler=handle_unexpected_error),
    Middleware(ConcurrencyLimitMiddleware),
    Middleware(BodyLimitMiddleware),
    Middleware(GZipMiddleware, minimum_size=4096, compresslevel=4),
]


def create_app(settings: Settings, mailer: Mailer, push_sender: PushSender | None, clock: Clock) -> FastAPI:
    services = Services(settings, Database(settings.database_url), mailer, push_sender, clock)

    @asynccontextmanager
    async def run_services(_app: FastAPI) -> AsyncIterator[None]:
        async with run_scheduler(services):
            yield
        await services.database.close()

    app = FastAPI(
        lifespan=run_services,
        middleware=MIDDLEWARE,
        openapi_url=None,
        # Otherwise every request looks for OpenTelemetry providers.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.services = services
    app.state.menu_importer = MenuImporter(MenuFetcher())
    register_error_handlers(app)
    api.include_api_routers(app.router)
    app.include_router(web_app.router)
    app.include_router(app_links.router)
    if settings.web_build_directory:
        app.frontend("/app", directory=settings.web_build_directory, fallback="index.html")
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    gc.set_threshold(*GC_THRESHOLDS)
    push_sender = None
    if settings.push_relay_url:
        push_sender = GorushPushSender(httpx.AsyncClient(base_url=str(settings.push_relay_url)), settings.ios_bundle_id)
    return create_app(settings, SmtpMailer(settings), push_sender, get_system_time)
