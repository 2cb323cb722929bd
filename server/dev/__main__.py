"""`python -m dev`: the development server, with demo data and e-mails on the console."""

import asyncio
import sys
from pathlib import Path

import uvicorn

from dev.app import build_dev_settings, get_api_port
from dev.check_database import require_database
from dev.database import get_database_url
from dev.demo.data import load_office_data
from dev.demo.seed import seed_database
from noonish.migrations import upgrade_database

SERVER_DIRECTORY = Path(__file__).parent.parent


def print_demo_logins() -> None:
    print("Demo logins (the sign-in code prints here):")
    for user in load_office_data().users.values():
        print(f"  {user.email:<28}{user.profile['displayName']}, {user.role}")
    sys.stdout.flush()


def run_dev_server() -> None:
    require_database(get_database_url())
    upgrade_database(get_database_url())
    asyncio.run(seed_database(build_dev_settings()))
    print_demo_logins()
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        port=get_api_port(),
        reload=True,
        reload_dirs=[str(SERVER_DIRECTORY / "noonish"), str(SERVER_DIRECTORY / "dev")],
        access_log=False,
    )


if __name__ == "__main__":
    run_dev_server()
