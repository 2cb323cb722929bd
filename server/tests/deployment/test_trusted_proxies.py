import httpx
import pytest
from sqlalchemy import update

from benchmarks.server_process import ServerProcess
from noonish.auth.router import REQUESTS_PER_IP
from noonish.clock import get_system_time
from noonish.rate_limits import RateLimitCounter

FORWARDED_ADDRESS = "192.0.2.7"


@pytest.fixture
def server(database_url, trusted_proxies):
    with ServerProcess(database_url, environment={"TRUSTED_PROXIES": trusted_proxies}) as server:
        yield server


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_code"), [("192.0.2.1, 127.0.0.0/8", "rate_limited"), ("192.0.2.1", "code_invalid")]
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(services, clock, server, expected_code):
    clock.now = get_system_time()
    await REQUESTS_PER_IP.record_hit(services, FORWARDED_ADDRESS)
    async with services.database.engine.begin() as connection:
        await connection.execute(update(RateLimitCounter).values(hit_count=REQUESTS_PER_IP.max_hit_count))

    async with httpx.AsyncClient(headers={"X-Forwarded-For": FORWARDED_ADDRESS}, trust_env=False) as client:
        response = await client.post(f"{server.url}/auth/verify", json={"email": "anna@acme.example", "code": "123456"})

    assert response.json()["code"] == expected_code
