from sqlalchemy import delete

from noonish.auth.models import AuthSession, VerificationCode
from noonish.dependencies import Services
from noonish.notifications.models import DeviceToken, Notification, RemindedDeadline
from noonish.outbox.models import AcceptedOperation
from noonish.rate_limits import RateLimitCounter
from noonish.reports.models import Report

EXPIRING_MODELS = (
    VerificationCode,
    AuthSession,
    RateLimitCounter,
    AcceptedOperation,
    Notification,
    RemindedDeadline,
    DeviceToken,
    Report,
)


async def delete_expired_rows(services: Services) -> None:
    async with services.database.autocommit_engine.connect() as connection:
        for model in EXPIRING_MODELS:
            await connection.execute(delete(model).where(model.expires_at <= services.clock()))
