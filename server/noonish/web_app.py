"""Redirects the public links to the browser version."""

from urllib.parse import quote

from fastapi import APIRouter
from fastapi.responses import RedirectResponse

router = APIRouter(include_in_schema=False)


@router.get("/")
async def redirect_to_app() -> RedirectResponse:
    return RedirectResponse("/app/")


@router.get("/j/{invite_token}")
async def redirect_to_invite(invite_token: str) -> RedirectResponse:
    return RedirectResponse(f"/app/j/{quote(invite_token, safe='')}")
