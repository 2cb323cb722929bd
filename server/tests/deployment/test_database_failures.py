from contextlib import AsyncExitStack

from sqlalchemy import text

from noonish.database import AUTOCOMMIT_POOL_SIZE
from noonish.dependencies import AppServices, Session

BUSY = (503, "server_busy", "5")


def summarize_response(response):
    return response.status_code, response.json()["code"], response.headers.get("Retry-After")


async def execute_statement(session: Session, statement: str):
    await session.execute(text(statement))


async def send_statement(client, statement):
    return await client.get("/execute", params={"statement": statement})


async def test_unreachable_database_is_a_503(create_client, tmp_path):
    client = create_client(database_url=f"postgresql:///noonish?host={tmp_path}")

    assert summarize_response(await client.get("/health")) == BUSY


async def test_lost_connection_is_a_503(create_client):
    client = create_client({"/execute": execute_statement})

    assert summarize_response(await send_statement(client, "SELECT pg_terminate_backend(pg_backend_pid())")) == BUSY


async def test_lost_connection_is_replaced(create_client):
    client = create_client({"/execute": execute_statement})
    await send_statement(client, "SELECT pg_terminate_backend(pg_backend_pid())")

    assert (await send_statement(client, "SELECT 1")).status_code == 200


async def test_statement_timeout_is_a_503(create_client, monkeypatch):
    monkeypatch.setattr("noonish.database.STATEMENT_TIMEOUT_SECONDS", 0.2)
    client = create_client({"/execute": execute_statement})

    assert summarize_response(await send_statement(client, "SELECT pg_sleep(600)")) == BUSY


async def test_exhausted_pool_is_a_503(create_client, monkeypatch):
    async def exhaust_pool(services: AppServices):
        async with AsyncExitStack() as stack:
            for _ in range(AUTOCOMMIT_POOL_SIZE + 1):
                await stack.enter_async_context(services.database.autocommit_engine.connect())

    monkeypatch.setattr("noonish.database.POOL_TIMEOUT_SECONDS", 0)

    assert summarize_response(await create_client({"/exhaust": exhaust_pool}).get("/exhaust")) == BUSY


async def test_other_database_error_is_a_500_without_its_message(create_client):
    response = await send_statement(create_client({"/execute": execute_statement}), "SELECT 'secret'::int")

    assert summarize_response(response) == (500, "internal_error", None)
    assert response.headers["Content-Type"] == "application/problem+json"
    assert "secret" not in response.text
