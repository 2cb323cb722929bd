from unittest.mock import Mock

import asyncpg
import pytest

from dev.check_database import require_database


def get_exit_message(database_url):
    with pytest.raises(SystemExit) as exit_info:
        require_database(database_url)
    [line] = str(exit_info.value).splitlines()
    return line


def test_unreachable_server_asks_to_start_it(tmp_path):
    assert "start it" in get_exit_message(f"postgresql:///lunch?host={tmp_path}")


def test_message_omits_the_password(tmp_path):
    assert "secret" not in get_exit_message(f"postgresql://anna:secret@/lunch?host={tmp_path}")


@pytest.mark.parametrize("database_url", ["lunch", "sqlite:///lunch.db"])
def test_invalid_url_shows_the_expected_format(database_url):
    assert "not a PostgreSQL URL: set DATABASE_URL=postgresql://" in get_exit_message(database_url)


@pytest.mark.parametrize(
    ("error_type", "expected_text"),
    [
        (asyncpg.InvalidPasswordError, "password of role anna"),
        (asyncpg.InvalidAuthorizationSpecificationError, "createuser --createdb anna"),
        (asyncpg.InsufficientPrivilegeError, 'ALTER ROLE "anna" CREATEDB'),
    ],
)
def test_refusal_names_the_remedy(monkeypatch, error_type, expected_text):
    monkeypatch.setattr(asyncpg, "connect", Mock(side_effect=error_type("refused")))

    assert expected_text in get_exit_message("postgresql://anna@/lunch")
