from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import URL, BindParameter, DateTime, Enum, MetaData, SmallInteger, Text, bindparam, event, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.engine import Dialect, ExceptionContext
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

TRANSACTION_POOL_SIZE = 10
# Serves the polls of Today, which are most of the requests.
AUTOCOMMIT_POOL_SIZE = 15
POOL_TIMEOUT_SECONDS = 5
CONNECT_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_SECONDS = 10
# PostgreSQL ends the statements and releases the group locks of a connection that a process has abandoned.
SERVER_SETTINGS = {"statement_timeout": "30s", "idle_in_transaction_session_timeout": "30s"}


class DatabaseUnavailableError(Exception):
    """A connection could not be opened, was lost or timed out. The pool replaces it on the next use."""


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store enum values as text, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=lambda members: list(map(str, members)))


def inline_enum_values(values: Iterable[StrEnum]) -> BindParameter[Any]:
    """Write values into the SQL text of an IN clause.

    A prepared statement's generic plan cannot know that they are rare, and would read all rows of a group.
    """
    return bindparam(None, list(values), expanding=True, literal_execute=True)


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


def _open_connection(
    dialect: Dialect, _record: object, arguments: list[object], options: dict[str, object]
) -> DBAPIConnection:
    try:
        return dialect.connect(*arguments, **options)
    except (OSError, dialect.loaded_dbapi.Error) as error:
        raise DatabaseUnavailableError(str(error) or type(error).__name__) from error


def _convert_connection_error(context: ExceptionContext) -> None:
    error = context.original_exception
    # is_disconnect misses asyncpg's socket errors, and includes a task's cancellation, which has to propagate.
    if isinstance(error, OSError) or (context.is_disconnect and isinstance(error, Exception)):
        raise DatabaseUnavailableError("the connection was lost")


def _abort_timed_out_connection(_connection: object, entry: ConnectionPoolEntry, error: BaseException | None) -> None:
    # After a timeout, asyncpg's graceful close waits without limit for PostgreSQL to confirm the cancellation.
    if isinstance(error, TimeoutError) and entry.driver_connection:
        entry.driver_connection.terminate()


def _create_engine(database_url: str, pool_size: int, isolation_level: str) -> AsyncEngine:
    engine = create_async_engine(
        build_asyncpg_url(database_url),
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": STATEMENT_TIMEOUT_SECONDS,
            "server_settings": SERVER_SETTINGS,
        },
    )
    event.listen(engine.sync_engine, "do_connect", _open_connection)
    event.listen(engine.sync_engine, "handle_error", _convert_connection_error)
    event.listen(engine.sync_engine, "invalidate", _abort_timed_out_connection)
    return engine


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = _create_engine(database_url, TRANSACTION_POOL_SIZE, "READ COMMITTED")
        # A separate pool: a request that holds a transaction never waits for a second connection of its own pool.
        self.autocommit_engine = _create_engine(database_url, AUTOCOMMIT_POOL_SIZE, "AUTOCOMMIT")
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.snapshot_session_factory = async_sessionmaker(
            self.engine.execution_options(isolation_level="REPEATABLE READ")
        )

    async def close(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()
