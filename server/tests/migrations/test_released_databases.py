"""Upgrades a database of each release. The dumps in releases/ have rows in every table, and are never edited."""

import asyncio
from pathlib import Path

import asyncpg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, select

from dev.database import create_empty_database
from noonish.database import Base, Database
from noonish.migrations import upgrade_database

DUMP_PATHS = sorted((Path(__file__).parent / "releases").glob("*.sql"))


@pytest.fixture
def released_url():
    with create_empty_database("noonish_test") as url:
        yield url


@pytest.fixture(params=DUMP_PATHS, ids=lambda path: path.stem)
async def connection(request, released_url):
    async with asyncpg.create_pool(released_url, min_size=0) as pool:
        await pool.execute(request.param.read_text("utf-8"))
    database = Database(released_url)
    async with database.autocommit_engine.connect() as connection:
        yield connection
    await database.close()


async def read_rows(connection, metadata):
    return {
        name: (await connection.execute(select(table).order_by(*table.primary_key))).all()
        for name, table in metadata.tables.items()
    }


async def reflect_tables(connection):
    metadata = MetaData()
    await connection.run_sync(metadata.reflect, only=lambda name, _metadata: name != "alembic_version")
    return metadata


async def test_upgrade_results_in_the_schema_of_the_models(connection, released_url):
    await asyncio.to_thread(upgrade_database, released_url)

    differences = await connection.run_sync(
        lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
    )
    assert differences == []


async def test_upgrade_keeps_every_stored_value(connection, released_url):
    released_metadata = await reflect_tables(connection)
    expected_rows = await read_rows(connection, released_metadata)

    await asyncio.to_thread(upgrade_database, released_url)

    assert await read_rows(connection, released_metadata) == expected_rows


async def test_models_read_the_rows_of_every_released_table(connection, released_url):
    released_metadata = await reflect_tables(connection)

    await asyncio.to_thread(upgrade_database, released_url)

    rows = await read_rows(connection, Base.metadata)
    assert [name for name in released_metadata.tables if not rows[name]] == []
