"""The `noonish` command. Each subcommand imports its own large libraries, so that the others do not load them."""

from pathlib import Path
from typing import Annotated, TypeVar

import typer
import uvicorn
from pydantic import ValidationError

from noonish.config import DatabaseSettings, Settings
from noonish.errors import ApiError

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


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    from noonish.migrations import upgrade_database

    upgrade_database(load_settings(DatabaseSettings).database_url)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API and run the periodic jobs."""
    load_settings(Settings)
    uvicorn.run(
        "noonish.app:create_production_app", factory=True, host=host, port=port, workers=workers, access_log=False
    )


@cli.command("extract-menu")
def print_menu(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Print the dishes in a web page, photo or PDF file as JSON."""
    from noonish.menu_import.extraction import extract_menu

    try:
        typer.echo(extract_menu(file.read_bytes()).model_dump_json(by_alias=True))
    except ApiError as error:
        raise SystemExit(f"{error.code}: {error.detail}") from error
