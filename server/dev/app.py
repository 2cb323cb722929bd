import os
from email.message import EmailMessage

from fastapi import FastAPI

from dev.database import get_database_url
from noonish.app import create_app
from noonish.clock import get_system_time
from noonish.config import Settings


class ConsoleMailer:
    async def send_message(self, message: EmailMessage) -> None:
        text_part = message.get_body(("plain",))
        text = text_part.get_content().strip() if text_part else ""
        print(f"\nTo: {message['To']}\nSubject: {message['Subject']}\n\n{text}\n", flush=True)


def get_api_port() -> int:
    return int(os.environ.get("API_PORT") or 8000)


def build_dev_settings() -> Settings:
    return Settings(
        database_url=get_database_url(),
        # Constant, so that a restart signs nobody out.
        jwt_secret="secret-of-the-local-development-server",
        # The browser version's dev server, which proxies the API.
        public_url=f"http://localhost:{os.environ.get('WEB_PORT') or 5173}",
        smtp_host="localhost",
        mail_from="Noonish <lunch@noonish.example>",
    )


def create_dev_app() -> FastAPI:
    return create_app(build_dev_settings(), ConsoleMailer(), push_sender=None, clock=get_system_time)
