import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from noonish.config import DatabaseSettings
from noonish.database import Base, build_asyncpg_url


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    async with create_async_engine(build_asyncpg_url(database_url), poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


# Importing the application registers every model in Base.metadata.
import_module("noonish.app")
asyncio.run(connect_and_run_migrations())
