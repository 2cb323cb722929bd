import asyncio

import pytest
from fastapi import BackgroundTasks


@pytest.fixture
async def occupy_server(create_client, monkeypatch):
    """Start a request that blocks in the named phase, on a server with a limit of one request, and return a client."""
    monkeypatch.setattr("noonish.middleware.concurrency_limit.MAX_ACTIVE_REQUESTS", 1)
    is_blocked, is_released = asyncio.Event(), asyncio.Event()
    tasks = []

    async def wait_for_release():
        is_blocked.set()
        await is_released.wait()

    async def start_background_task(background_tasks: BackgroundTasks):
        background_tasks.add_task(wait_for_release)

    async def stream_body():
        await wait_for_release()
        yield b"{}"

    client = create_client({"/route": wait_for_release, "/background": start_background_task})

    async def start_request(phase):
        request = client.post("/auth/code", content=stream_body()) if phase == "body" else client.get(f"/{phase}")
        tasks.append(asyncio.create_task(request))
        await is_blocked.wait()
        return client

    yield start_request
    is_released.set()
    await asyncio.gather(*tasks)


async def test_request_over_the_limit_is_refused_with_retry_after(occupy_server):
    client = await occupy_server("route")

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"], response.headers["Retry-After"]) == (503, "server_busy", "5")


@pytest.mark.parametrize("phase", ["body", "background"])
async def test_slow_client_or_background_task_does_not_count(occupy_server, phase):
    client = await occupy_server(phase)

    assert (await client.get("/health")).status_code == 200


async def test_failed_request_does_not_count(create_client, monkeypatch):
    monkeypatch.setattr("noonish.middleware.concurrency_limit.MAX_ACTIVE_REQUESTS", 1)
    client = create_client({"/failure": lambda: 1 / 0})
    await client.get("/failure")

    assert (await client.get("/health")).status_code == 200
