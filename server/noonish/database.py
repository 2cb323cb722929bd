from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Enum, MetaData, SmallInteger, Text, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

TRANSACTION_POOL_SIZE = 15
AUTOCOMMIT_POOL_SIZE = 5


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store enum values as text, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=lambda members: list(map(str, members)))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[int]: ARRAY(SmallInteger),
        StrEnum: build_enum_type(StrEnum),
    }


def build_asyncpg_url(database_url: str) -> URL:
    """Convert a libpq URL for SQLAlchemy's asyncpg driver, which names the sslmode parameter ssl."""
    url = make_url(database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


class Database:
    def __init__(self, database_url: str) -> None:
        url = build_asyncpg_url(database_url)
        self.engine = create_async_engine(url, pool_size=TRANSACTION_POOL_SIZE, max_overflow=0, hide_parameters=True)
        # A separate pool: a request that holds a transaction never waits for a second connection of its own pool.
        self.autocommit_engine = create_async_engine(
            url, pool_size=AUTOCOMMIT_POOL_SIZE, max_overflow=0, hide_parameters=True, isolation_level="AUTOCOMMIT"
        )
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.snapshot_session_factory = async_sessionmaker(
            self.engine.execution_options(isolation_level="REPEATABLE READ")
        )

    async def close(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()
