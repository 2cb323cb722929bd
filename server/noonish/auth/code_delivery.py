"""Sends a code by e-mail."""

import asyncio
from email.message import EmailMessage

import structlog
from fastapi import BackgroundTasks

from noonish.auth.codes import CODE_LIFETIME_MINUTES
from noonish.dependencies import Services
from noonish.errors import ApiError, ErrorCode
from noonish.localization import Locale, translate_text
from noonish.mail.mailer import Mailer
from noonish.mail.messages import build_email

RESPONSE_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


async def send_code(
    services: Services, background_tasks: BackgroundTasks, email: str, locale: Locale, code: str
) -> None:
    """Raise email_not_sent if delivery fails within RESPONSE_TIMEOUT_SECONDS. A slower one ends after the response."""
    message = build_email(
        services.settings,
        recipient=email,
        subject=translate_text(locale, "code.subject", code=code),
        template_name="code",
        locale=locale,
        code=code,
        heading=translate_text(locale, "code.heading"),
        body=translate_text(locale, "code.body", minutes=CODE_LIFETIME_MINUTES),
        footer=translate_text(locale, "code.footer"),
    )
    delivery = asyncio.create_task(_deliver_message(services.mailer, message))
    await asyncio.wait([delivery], timeout=RESPONSE_TIMEOUT_SECONDS)
    if not delivery.done():
        background_tasks.add_task(asyncio.wait, [delivery])
    elif not delivery.result():
        raise ApiError(ErrorCode.EMAIL_NOT_SENT, "the mail server did not accept the message with the code")


async def _deliver_message(mailer: Mailer, message: EmailMessage) -> bool:
    """Return whether the mail server accepted message."""
    try:
        await mailer.send_message(message)
    except OSError as error:
        # The text of an SMTP error can contain the address.
        logger.error("code_delivery_failed", error_type=type(error).__name__)
        return False
    return True
