"""Runs `noonish migrate` and `noonish serve ARGUMENTS` on a temporary database, for the browser tests.

It stops when standard input closes, so a test run that is killed leaves no process and no database behind.
"""

import os
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

from dev.database import create_empty_database

NOONISH_COMMAND = Path(sys.executable).with_name("noonish")


def serve_until_input_closes(serve_arguments: list[str]) -> None:
    with create_empty_database("noonish_e2e") as database_url:
        environment = os.environ | {"DATABASE_URL": database_url}
        subprocess.run([NOONISH_COMMAND, "migrate"], env=environment, check=True)
        with subprocess.Popen([NOONISH_COMMAND, "serve", *serve_arguments], env=environment) as server:
            try:
                sys.stdin.read()
            finally:
                server.terminate()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        serve_until_input_closes(sys.argv[1:])
