from uuid import uuid4

import pytest

from tests.support.api_client import expect_error
from tests.support.members import get_discoverable_names, update_member

NEW_GROUP = {"name": "Design team", "timezone": "Europe/Berlin"}


async def test_creator_is_the_only_member_and_an_admin(sign_in):
    anna = await sign_in("anna@acme.com")

    await anna.post("/groups", NEW_GROUP)

    [group] = await anna.get("/groups")
    assert (group["status"], group["role"], group["memberCount"]) == ("active", "admin", 1)


async def test_repeated_request_creates_one_group(sign_in):
    anna = await sign_in("anna@acme.com")
    body = NEW_GROUP | {"clientId": str(uuid4())}
    group = await anna.post("/groups", body)

    assert await anna.post("/groups", body) == group


async def test_client_id_does_not_return_a_group_to_its_former_member(office):
    await update_member(office, office.ben, status="removed")

    with expect_error("conflict"):
        await office.ben.post("/groups", NEW_GROUP | {"clientId": office.group["id"]})


@pytest.mark.parametrize(("fields", "expected_names"), [({}, []), ({"domainDiscovery": True}, ["Design team"])])
async def test_new_group_is_discoverable_only_on_request(sign_in, fields, expected_names):
    anna = await sign_in("anna@acme.com")

    await anna.post("/groups", NEW_GROUP | fields)

    assert await get_discoverable_names(await sign_in("nora@acme.com")) == expected_names


@pytest.mark.parametrize("fields", [{"name": "  "}, {"name": "x" * 121}, {"timezone": "Europe/Atlantis"}])
async def test_invalid_group_is_refused(office, fields):
    with expect_error("invalid_request"):
        await office.anna.post("/groups", NEW_GROUP | fields)


@pytest.mark.parametrize("timezone", ["UTC", "Europe/Kiev", "Asia/Calcutta"])
async def test_timezone_alias_of_a_device_is_accepted(office, timezone):
    group = await office.anna.post("/groups", NEW_GROUP | {"timezone": timezone})

    assert group["timezone"] == timezone


async def test_name_and_delivery_address_reach_today(office):
    await office.anna.patch(office.path, {"name": " Büro/2 ❤️ ", "deliveryAddress": "Hafenstraße 4\n3rd floor"})

    today = await office.get_today()
    assert (today["groupName"], today["deliveryAddress"]) == ("Büro/2 ❤️", "Hafenstraße 4\n3rd floor")


async def test_update_keeps_the_omitted_settings(office):
    previous_group = await office.anna.patch(office.path, {"deliveryAddress": "Hafenstraße 4", "domainDiscovery": True})

    assert await office.anna.patch(office.path, {"name": "Nord"}) == previous_group | {"name": "Nord"}


async def test_blank_delivery_address_clears_it(office):
    await office.anna.patch(office.path, {"deliveryAddress": "Hafenstraße 4"})

    assert (await office.anna.patch(office.path, {"deliveryAddress": " "}))["deliveryAddress"] is None


async def test_refused_update_changes_nothing(office):
    with expect_error("schedule_deadline_too_early"):
        await office.anna.patch(office.path, {"name": "Nord", "domainDiscovery": True, "deadlineTime": "09:00"})

    assert await office.anna.get(office.path) == office.group
