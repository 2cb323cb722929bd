"""Fixed-window counters in PostgreSQL, exact across processes.

They commit outside the request's transaction, which an error response rolls back.
"""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from noonish.database import Base
from noonish.dependencies import Services
from noonish.errors import ApiError, ErrorCode


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta

    async def record_hit(self, services: Services, subject: object) -> None:
        """Count one hit for subject, and raise rate_limited if it exceeds max_hit_count."""
        now = services.clock()
        is_expired = RateLimitCounter.expires_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(key=self._build_key(subject), hit_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                    "expires_at": case((is_expired, now + self.window), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
        )
        async with services.database.autocommit_engine.connect() as connection:
            hit_count, expires_at = (await connection.execute(statement)).one()
        if hit_count > self.max_hit_count:
            raise self._build_error(expires_at - now)

    async def require_capacity(self, services: Services, subject: object) -> None:
        """Raise rate_limited if subject has reached max_hit_count, without counting a hit."""
        now = services.clock()
        statement = select(RateLimitCounter.expires_at).where(
            RateLimitCounter.key == self._build_key(subject),
            RateLimitCounter.hit_count >= self.max_hit_count,
            RateLimitCounter.expires_at > now,
        )
        async with services.database.autocommit_engine.connect() as connection:
            expires_at = await connection.scalar(statement)
        if expires_at:
            raise self._build_error(expires_at - now)

    def _build_key(self, subject: object) -> str:
        # Subjects include e-mail and IP addresses, which are not stored as text.
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()

    def _build_error(self, retry_after: timedelta) -> ApiError:
        detail = f"{self.name} is limited to {self.max_hit_count} per {self.window.total_seconds():.0f} seconds"
        return ApiError(ErrorCode.RATE_LIMITED, detail, math.ceil(retry_after.total_seconds()))
