import asyncio

import pytest
from cachetools import LRUCache

from tests.support.database import record_statements
from tests.support.office import create_office
from tests.support.polls import OPEN_TIME, run_poll_jobs, set_schedule


async def request_today(office, member, etag=""):
    return await member.http_client.get(f"{office.path}/today", headers=member.headers | {"If-None-Match": etag})


@pytest.fixture
async def etag(office):
    """The ETag of a response that is now in the cache."""
    return (await request_today(office, office.anna)).headers["ETag"]


async def test_response_must_be_revalidated(office):
    response = await request_today(office, office.ben)

    assert response.headers["Cache-Control"] == "private, no-cache"


@pytest.mark.parametrize("prefix", ["", "W/"])
async def test_unchanged_today_returns_304_after_one_statement(office, etag, prefix):
    with record_statements() as statements:
        response = await request_today(office, office.ben, prefix + etag)

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)
    assert len(statements) == 1


async def test_other_member_gets_the_cached_payload_after_one_statement(office):
    first_response = await request_today(office, office.anna)

    with record_statements() as statements:
        response = await request_today(office, office.ben)

    assert response.content == first_response.content
    assert len(statements) == 1


async def test_concurrent_misses_build_the_payload_once(office):
    await office.start_order(office.anna)

    with record_statements() as statements:
        await asyncio.gather(*(request_today(office, member) for member in (office.anna, office.ben, office.cara)))

    assert sum("FROM day_opt_outs" in statement for statement in statements) == 1


@pytest.mark.parametrize("encoding", ["gzip", "identity"])
async def test_cached_payload_has_the_accepted_encoding(office, etag, http_client, encoding):
    response = await http_client.get(f"{office.path}/today", headers=office.ben.headers | {"Accept-Encoding": encoding})

    assert response.headers.get("Content-Encoding", "identity") == encoding
    assert response.json()["groupId"] == office.group["id"]


async def test_write_invalidates_the_etag(office, etag):
    await office.start_order(office.anna)

    assert len((await request_today(office, office.ben, etag)).json()["orders"]) == 1


async def test_job_invalidates_the_etag(office, services):
    await set_schedule(office)
    etag = (await request_today(office, office.ben)).headers["ETag"]

    await run_poll_jobs(services, OPEN_TIME)

    assert (await request_today(office, office.ben, etag)).json()["poll"]["status"] == "open"


async def test_renaming_a_member_invalidates_the_etag(office, etag):
    await office.cara.patch("/me", {"displayName": "Zoë ❤️"})

    assert (await request_today(office, office.ben, etag)).json()["members"][-1]["displayName"] == "Zoë ❤️"


async def test_local_midnight_invalidates_the_etag(office, etag, clock):
    clock.set_time("2027-01-11T22:59:59Z")
    assert (await request_today(office, office.ben, etag)).status_code == 304

    clock.advance_time(seconds=1)

    assert (await request_today(office, office.ben, etag)).json()["date"] == "2027-01-12"


async def test_server_upgrade_invalidates_the_etag(office, etag, monkeypatch):
    monkeypatch.setattr("noonish.today.cache.SERVER_VERSION", "99.0.0")

    assert (await request_today(office, office.ben, etag)).status_code == 200


async def test_groups_with_equal_etags_do_not_share_a_payload(office, etag, sign_in):
    other_office = await create_office(sign_in, "other.example")

    response = await request_today(other_office, other_office.anna)

    assert response.headers["ETag"] == etag
    assert response.json()["groupId"] == other_office.group["id"]


async def test_cached_payload_is_not_served_to_a_non_member(office, etag, sign_in):
    non_member = await sign_in("nora@other.example")

    assert (await request_today(office, non_member)).status_code == 404
    assert (await request_today(office, non_member, etag)).status_code == 404


async def test_cached_payload_is_not_served_to_a_former_member(office):
    await office.ben.delete(f"{office.path}/membership")
    await request_today(office, office.anna)

    assert (await request_today(office, office.ben)).status_code == 404


async def test_payload_larger_than_the_cache_is_served(office, monkeypatch):
    monkeypatch.setattr("noonish.today.cache._payloads_by_group", LRUCache(maxsize=0))

    assert (await request_today(office, office.ben)).status_code == 200
