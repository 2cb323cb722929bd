"""The routes of the API, and its OpenAPI document."""

from importlib.metadata import version
from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi

from noonish import health
from noonish.account.router import router as account_router
from noonish.auth.router import router as auth_router
from noonish.error_handlers import Problem
from noonish.groups.router import router as groups_router
from noonish.ledger.router import router as ledger_router
from noonish.limits import CLIENT_LIMITS
from noonish.members.router import router as members_router
from noonish.menu_import.router import router as menu_import_router
from noonish.notifications import unsubscribe
from noonish.notifications.router import router as notifications_router
from noonish.orders.router import router as orders_router
from noonish.outbox.router import router as outbox_router
from noonish.polls.router import router as polls_router
from noonish.reports.router import router as reports_router
from noonish.restaurants.router import router as restaurants_router
from noonish.settlement.router import router as settlement_router
from noonish.today.router import router as today_router
from noonish.usage.router import router as usage_router
from noonish.users.router import router as users_router

# Routes are matched in order. The most frequent come first, and /groups/discoverable precedes /groups/{group_id}.
ROUTERS = [
    today_router,
    outbox_router,
    notifications_router,
    ledger_router,
    orders_router,
    settlement_router,
    members_router,
    groups_router,
    polls_router,
    restaurants_router,
    menu_import_router,
    auth_router,
    users_router,
    account_router,
    reports_router,
    usage_router,
    unsubscribe.router,
    health.router,
]


def include_api_routers(parent: APIRouter) -> None:
    """Include each router directly, because FastAPI traverses nested routers on every request."""
    for router in ROUTERS:
        # A route's function name is its operation id, which names the endpoint in the generated client.
        parent.include_router(
            router, responses={"default": {"model": Problem}}, generate_unique_id_function=lambda route: route.name
        )


def build_openapi_document() -> dict[str, Any]:
    router = APIRouter()
    include_api_routers(router)
    document = get_openapi(title="Noonish", version=version("noonish"), routes=router.routes)
    document["info"]["x-limits"] = CLIENT_LIMITS
    return document
