from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "noonish:migrations")
    command.upgrade(config, "head")
