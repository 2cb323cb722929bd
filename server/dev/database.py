"""Creates the databases of development, tests and benchmarks on the server at DATABASE_URL."""

import asyncio
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
from sqlalchemy import make_url

from noonish.migrations import upgrade_database

# The local server's socket, as the current operating system user.
DEFAULT_DATABASE_URL = "postgresql:///noonish_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_missing_database(database_url: str) -> None:
    try:
        asyncio.run(_execute_statement(database_url, "SELECT 1"))
    except asyncpg.InvalidCatalogNameError:
        _execute_on_server(database_url, f'CREATE DATABASE "{make_url(database_url).database}"')


@contextmanager
def create_empty_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new database without tables, and drop it afterwards."""
    name = f"{name_prefix}_{secrets.token_hex(4)}"
    database_url = _replace_database_name(get_database_url(), name)
    _execute_on_server(database_url, f'CREATE DATABASE "{name}"')
    try:
        yield database_url
    finally:
        _execute_on_server(database_url, f'DROP DATABASE "{name}" WITH (FORCE)')


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    with create_empty_database(name_prefix) as database_url:
        upgrade_database(database_url)
        yield database_url


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _execute_on_server(database_url: str, statement: str) -> None:
    asyncio.run(_execute_statement(_replace_database_name(database_url, "postgres"), statement))


async def _execute_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()
