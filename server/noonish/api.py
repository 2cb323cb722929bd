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

# A route's function name is its operation id, which names the endpoint in the generated client.
router = APIRouter(responses={"default": {"model": Problem}}, generate_unique_id_function=lambda route: route.name)

# Routes are matched in order. The most frequent come first, and /groups/discoverable precedes /groups/{group_id}.
router.include_router(today_router)
router.include_router(outbox_router)
router.include_router(notifications_router)
router.include_router(ledger_router)
router.include_router(orders_router)
router.include_router(settlement_router)
router.include_router(members_router)
router.include_router(groups_router)
router.include_router(polls_router)
router.include_router(restaurants_router)
router.include_router(menu_import_router)
router.include_router(auth_router)
router.include_router(users_router)
router.include_router(account_router)
router.include_router(reports_router)
router.include_router(usage_router)
router.include_router(unsubscribe.router)
router.include_router(health.router)


def build_openapi_document() -> dict[str, Any]:
    document = get_openapi(title="Noonish", version=version("noonish"), routes=router.routes)
    document["info"]["x-limits"] = CLIENT_LIMITS
    return document
