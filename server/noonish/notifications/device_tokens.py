from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from noonish.notifications.models import DeviceToken

# The app registers its token again at each start.
TOKEN_LIFETIME = timedelta(days=180)
MAX_TOKENS_PER_USER = 10


async def save_device_token(session: AsyncSession, user_id: UUID, token: str, now: datetime) -> None:
    # Deleting another account's row also deletes that account's pending deliveries to this phone.
    await session.execute(delete(DeviceToken).where(DeviceToken.token == token, DeviceToken.user_id != user_id))
    values = {"user_id": user_id, "expires_at": now + TOKEN_LIFETIME}
    await session.execute(
        insert(DeviceToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
    newest_first = select(DeviceToken.token).filter_by(user_id=user_id).order_by(DeviceToken.expires_at.desc())
    await session.execute(delete(DeviceToken).where(DeviceToken.token.in_(newest_first.offset(MAX_TOKENS_PER_USER))))


async def delete_device_token(session: AsyncSession, user_id: UUID, token: str) -> None:
    await session.execute(delete(DeviceToken).filter_by(token=token, user_id=user_id))
