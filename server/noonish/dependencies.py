"""The process-wide services, and the FastAPI dependencies that hand them to routes."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.clock import Clock
from noonish.config import Settings
from noonish.database import Database
from noonish.mail.mailer import Mailer
from noonish.notifications.push_sender import PushSender


@dataclass(frozen=True)
class Services:
    settings: Settings
    database: Database
    mailer: Mailer
    # None if no relay is configured.
    push_sender: PushSender | None
    clock: Clock


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def get_session(services: AppServices) -> AsyncIterator[AsyncSession]:
    async with services.database.session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]
