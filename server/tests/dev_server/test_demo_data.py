from contextlib import aclosing

import pytest

from dev.app import build_dev_settings
from dev.database import create_temporary_database
from dev.demo.client import DemoClient
from dev.demo.data import load_office_data
from dev.demo.seed import load_demo_ids, seed_database
from tests.support.fakes import FakeClock

# The tests share one seeded database, so they run in one process. Each moves the clock to a date of its own.
pytestmark = pytest.mark.xdist_group("demo_data")


def build_settings(database_url):
    return build_dev_settings().model_copy(update={"database_url": database_url})


@pytest.fixture(scope="module")
def demo_settings():
    with create_temporary_database("noonish_demo") as database_url:
        yield build_settings(database_url)


@pytest.fixture(scope="module")
def demo_clock():
    return FakeClock()


@pytest.fixture
async def demo_client(demo_settings, demo_clock):
    demo_clock.advance_time(days=1)
    await seed_database(demo_settings, demo_clock)
    async with aclosing(DemoClient(demo_settings, demo_clock())) as client:
        await load_demo_ids(client, load_office_data())
        yield client


@pytest.fixture
def restart_server(demo_settings, demo_clock, demo_client):
    async def restart_and_get_today():
        await seed_database(demo_settings, demo_clock)
        demo_client.now = demo_clock()
        return await demo_client.get("mia", f"{demo_client.group_path}/today")

    return restart_and_get_today


async def test_history_ends_with_open_balances(demo_client):
    response = await demo_client.get("mia", f"{demo_client.group_path}/balances")

    amounts = {balance["displayName"]: balance["amountCents"] for balance in response["balances"]}
    assert amounts == {"Jonas Weber": -1025, "Léa Fournier": -640, "Priya Nair": 1280, "Omar Haddad": 960}


async def test_history_ends_with_open_payment_requests(demo_client):
    response = await demo_client.get("mia", f"{demo_client.group_path}/balances")

    assert sorted(request["status"] for request in response["paymentRequests"]) == ["marked_paid", "requested"]


async def test_restart_keeps_the_lunch_in_progress(demo_client, restart_server):
    today = await demo_client.get("mia", f"{demo_client.group_path}/today")

    assert await restart_server() == today


@pytest.mark.parametrize(
    ("weekday", "utc_hour", "minute"),
    [(2, 9, 15), (2, 14, 0), (6, 2, 0), (3, 22, 59)],
    ids=["during_scheduled_poll", "after_scheduled_poll", "weekend_night", "before_midnight"],
)
async def test_start_opens_a_poll_and_an_order(demo_clock, restart_server, weekday, utc_hour, minute):
    demo_clock.advance_time(days=7 + weekday - demo_clock.now.isoweekday())
    demo_clock.now = demo_clock.now.replace(hour=utc_hour, minute=minute)

    today = await restart_server()

    assert today["poll"]["status"] == "open"
    assert any(option["voterIds"] for option in today["poll"]["options"])
    assert [order["status"] for order in today["orders"]] == ["collecting"]


async def test_interrupted_seeding_leaves_no_accounts(services, monkeypatch):
    async def raise_error(*_arguments, **_options):
        raise InterruptedError

    monkeypatch.setattr("dev.demo.seed.create_history", raise_error)

    with pytest.raises(InterruptedError):
        await seed_database(services.settings)

    async with aclosing(DemoClient(services.settings, services.clock())) as client:
        await load_demo_ids(client, load_office_data())
    assert client.user_ids == {}


async def test_database_with_other_accounts_is_not_seeded(services, office, capsys):
    today = await office.get_today()

    await seed_database(services.settings, services.clock)

    assert await office.get_today() == today
    assert "drop the database" in capsys.readouterr().out
