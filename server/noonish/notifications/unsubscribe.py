"""The page behind an e-mail's unsubscribe link. GET changes nothing, because mail scanners follow links."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from noonish.auth.dependencies import lock_current_user
from noonish.auth.tokens import decode_token, encode_token
from noonish.dependencies import AppServices, Services, Session
from noonish.errors import ApiError
from noonish.localization import Locale, translate_text
from noonish.mail.messages import render_template
from noonish.notifications.kinds import NotificationKind
from noonish.users.models import User

UNSUBSCRIBE_AUDIENCE = "unsubscribe"
TOKEN_LIFETIME = timedelta(days=365)

router = APIRouter(include_in_schema=False)


@dataclass(frozen=True)
class Subscription:
    user: User
    kind: NotificationKind


def build_unsubscribe_url(services: Services, user: User, kind: NotificationKind) -> str:
    token = encode_token(services, UNSUBSCRIBE_AUDIENCE, TOKEN_LIFETIME, sub=str(user.id), kind=kind)
    # The language is outside the token, so that the page for an expired token is translated too.
    return services.settings.build_public_url(f"/unsubscribe/{user.locale}/{token}")


async def find_subscription(services: AppServices, session: Session, token: str) -> Subscription | None:
    try:
        claims = decode_token(services, UNSUBSCRIBE_AUDIENCE, token)
        return Subscription(await lock_current_user(session, UUID(claims["sub"])), NotificationKind(claims["kind"]))
    except ApiError:
        return None


TokenSubscription = Annotated[Subscription | None, Depends(find_subscription)]


@router.get("/unsubscribe/{locale}/{token}")
async def show_unsubscribe_form(locale: Locale, subscription: TokenSubscription) -> HTMLResponse:
    return _render_page(locale, "form", subscription.kind) if subscription else _render_page(locale, "invalid")


@router.post("/unsubscribe/{locale}/{token}")
async def unsubscribe_from_emails(locale: Locale, subscription: TokenSubscription) -> HTMLResponse:
    if subscription is None:
        return _render_page(locale, "invalid")
    subscription.user.email_kinds = [kind for kind in subscription.user.email_kinds if kind != subscription.kind]
    return _render_page(locale, "done", subscription.kind)


def _render_page(
    locale: Locale, page_name: Literal["form", "done", "invalid"], kind: NotificationKind | None = None
) -> HTMLResponse:
    kind_name = kind and translate_text(locale, f"kind.{kind}")
    html = render_template(
        "unsubscribe.html",
        locale=locale,
        heading=translate_text(locale, f"unsubscribe.{page_name}.heading"),
        body=translate_text(locale, f"unsubscribe.{page_name}.body", kind=kind_name),
        has_form=page_name == "form",
        unsubscribe_label=translate_text(locale, "unsubscribe.button"),
        app_label=translate_text(locale, "email.open"),
    )
    return HTMLResponse(html, HTTPStatus.NOT_FOUND if page_name == "invalid" else HTTPStatus.OK)
