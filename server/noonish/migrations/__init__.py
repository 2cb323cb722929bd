import asyncio

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from noonish.database import Database


def upgrade_database(database_url: str) -> None:
    config = _build_config()
    config.attributes["database_url"] = database_url
    command.upgrade(config, "head")


def list_known_revisions() -> list[str]:
    """Return the revisions of this version of the server, the newest first."""
    return [script.revision for script in ScriptDirectory.from_config(_build_config()).walk_revisions()]


def read_database_revision(database_url: str) -> str | None:
    """Return None if no migration has run."""

    async def read_revision() -> str | None:
        database = Database(database_url)
        try:
            async with database.engine.connect() as connection:
                return await connection.run_sync(
                    lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
                )
        finally:
            await database.close()

    return asyncio.run(read_revision())


def _build_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "noonish:migrations")
    return config
