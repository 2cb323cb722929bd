import asyncio

import asyncpg
import pytest
from typer.testing import CliRunner

from benchmarks.server_process import DEFAULT_ENVIRONMENT
from dev.database import create_empty_database
from noonish.cli import cli


@pytest.fixture
def empty_database_url():
    with create_empty_database("noonish_test") as url:
        yield url


def get_refusal(command, **variables):
    """Return the only line that the failing command prints."""
    addresses = {"DATABASE_URL": "postgresql:///unused", "PUBLIC_URL": "https://noonish.example"}
    result = CliRunner().invoke(cli, [command], env=DEFAULT_ENVIRONMENT | addresses | variables)
    assert result.exit_code == 1
    [line] = result.output.splitlines()
    return line


def test_serve_names_a_missing_secret():
    assert get_refusal("serve", JWT_SECRET="") == "JWT_SECRET: Field required"


def test_serve_does_not_print_a_short_secret():
    line = get_refusal("serve", JWT_SECRET="hunter2")

    assert line.startswith("JWT_SECRET:")
    assert "hunter2" not in line


@pytest.mark.parametrize(
    "name", ["TRUSTED_PROXIES", "APPLE_TEAM_ID", "ANDROID_CERTIFICATE_FINGERPRINTS", "WEB_BUILD_DIRECTORY", "LOG_LEVEL"]
)
def test_serve_names_an_invalid_setting(name):
    assert get_refusal("serve", **{name: "*"}).startswith(f"{name}:")


@pytest.mark.parametrize("name", ["SMTP_USERNAME", "SMTP_PASSWORD"])
def test_serve_refuses_smtp_credentials_that_are_not_ascii(name):
    assert get_refusal("serve", **{name: "büro"}).startswith(f"{name}:")


@pytest.mark.parametrize("sender", ["Noonish", "Noonish lunch@acme.example", "Acme, Inc. <lunch@acme.example>"])
def test_serve_refuses_a_sender_that_is_not_one_address(sender):
    assert get_refusal("serve", MAIL_FROM=sender).startswith("MAIL_FROM:")


def test_serve_refuses_an_unmigrated_database(empty_database_url):
    assert "run `noonish migrate`" in get_refusal("serve", DATABASE_URL=empty_database_url)


@pytest.mark.parametrize("command", ["serve", "migrate"])
def test_command_reports_an_unreachable_database(command, tmp_path):
    line = get_refusal(command, DATABASE_URL=f"postgresql://noonish:hunter2@/noonish?host={tmp_path}")

    assert line.startswith("DATABASE_URL: cannot connect")
    assert "hunter2" not in line


def test_serve_refuses_the_schema_of_a_newer_version(empty_database_url):
    async def write_revision():
        async with asyncpg.create_pool(empty_database_url, min_size=0) as pool:
            await pool.execute("CREATE TABLE alembic_version AS SELECT '9999' AS version_num")

    asyncio.run(write_revision())

    assert "newer version" in get_refusal("serve", DATABASE_URL=empty_database_url)
