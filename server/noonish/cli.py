"""The `noonish` command. Each subcommand imports its own large libraries, so that the others do not load them."""

from pathlib import Path
from typing import Annotated, TypeVar

import typer
import uvicorn
from pydantic import ValidationError

from noonish.config import DatabaseSettings, Settings
from noonish.errors import ApiError
from noonish.log_config import configure_logging

# Longer than a menu import, the slowest request.
REQUEST_SHUTDOWN_TIMEOUT_SECONDS = 35
# Longer than a proxy keeps an idle connection, so that it never sends a request on one that is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 130

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)

cli = typer.Typer(
    help="The Noonish server.", add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False
)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the settings, or exit with one line for each missing or invalid environment variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        raise SystemExit("\n".join(lines)) from error


def is_database_current(database_url: str) -> bool:
    """Return whether all migrations have run. Exit with one line if the database is unreachable or too new."""
    from noonish.database import DatabaseUnavailableError
    from noonish.migrations import list_known_revisions, read_database_revision

    try:
        revision = read_database_revision(database_url)
    except DatabaseUnavailableError as error:
        raise SystemExit(f"DATABASE_URL: cannot connect: {error}") from error
    known_revisions = list_known_revisions()
    if revision and revision not in known_revisions:
        raise SystemExit(f"DATABASE_URL: schema revision {revision} belongs to a newer version of Noonish")
    return revision == known_revisions[0]


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    from noonish.migrations import upgrade_database

    database_url = load_settings(DatabaseSettings).database_url
    if not is_database_current(database_url):
        upgrade_database(database_url)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API and run the periodic jobs."""
    settings = load_settings(Settings)
    if not is_database_current(settings.database_url):
        raise SystemExit("DATABASE_URL: the schema is not current; run `noonish migrate`")
    configure_logging(settings.log_level)
    uvicorn.run(
        "noonish.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        timeout_graceful_shutdown=REQUEST_SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        log_config=None,
        access_log=False,
        server_header=False,
        ws="none",
    )


@cli.command("extract-menu")
def print_menu(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Print the dishes in a web page, photo or PDF file as JSON."""
    from noonish.menu_import.extraction import extract_menu

    try:
        typer.echo(extract_menu(file.read_bytes()).model_dump_json(by_alias=True))
    except ApiError as error:
        raise SystemExit(f"{error.code}: {error.detail}") from error
