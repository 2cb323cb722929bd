import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from typing import Protocol

from noonish.config import Settings

SMTP_TIMEOUT_SECONDS = 15
SMTP_THREAD_COUNT = 16


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver message, or raise OSError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # A dedicated pool: an unresponsive mail server cannot occupy the threads that requests use.
        self._executor = ThreadPoolExecutor(SMTP_THREAD_COUNT, thread_name_prefix="smtp")

    async def send_message(self, message: EmailMessage) -> None:
        await asyncio.get_running_loop().run_in_executor(self._executor, self._send_blocking, message)

    def _send_blocking(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context())
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
