"""Creates the database at DATABASE_URL if needed, or exits with one line that names the remedy."""

import getpass
import os

import asyncpg
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from dev.database import create_missing_database, get_database_url

SET_URL_HINT = "set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/noonish_dev"


def require_database(database_url: str) -> None:
    try:
        url = make_url(database_url)
        role = url.username or os.environ.get("PGUSER") or getpass.getuser()
        create_missing_database(database_url)
    except (ArgumentError, ValueError):
        raise SystemExit(f"DATABASE_URL is not a PostgreSQL URL: {SET_URL_HINT}") from None
    except (OSError, asyncpg.CannotConnectNowError):
        raise SystemExit(f"PostgreSQL is not reachable at {url}: start it, or {SET_URL_HINT}") from None
    except asyncpg.InvalidPasswordError:
        raise SystemExit(f"PostgreSQL refused the password of role {role}: {SET_URL_HINT}") from None
    except asyncpg.InvalidAuthorizationSpecificationError:
        command = f"sudo -u postgres createuser --createdb {role}"
        raise SystemExit(f"PostgreSQL refused role {role}: run `{command}`, or {SET_URL_HINT}") from None
    except asyncpg.InsufficientPrivilegeError:
        command = f"""sudo -u postgres psql -c 'ALTER ROLE "{role}" CREATEDB'"""
        raise SystemExit(f"Role {role} may not create database {url.database}: run `{command}`") from None


if __name__ == "__main__":
    require_database(get_database_url())
