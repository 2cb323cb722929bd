from uuid import uuid4

import pytest

from tests.support.api_client import expect_error
from tests.support.members import enable_discovery, get_discoverable_names, request_to_join, update_member
from tests.support.office import create_office

# The last one starts with a Cyrillic letter.
SIMILAR_DOMAINS = ["acme.com.example.org", "notacme.com", "sub.acme.com", "acme.co", "\u0430cme.com"]
PUBLIC_DOMAINS = ["gmail.com", "gmx.de", "web.de", "orange.fr", "libero.it", "ziggo.nl", "hotmail.es", "yahoo.co.uk"]


@pytest.fixture
async def office(sign_in):
    return await create_office(sign_in, "acme.com")


async def test_user_on_the_domain_sees_only_name_and_member_count(office, sign_in):
    await enable_discovery(office)
    nora = await sign_in("nora@acme.com")

    [group] = await nora.get("/groups/discoverable")

    assert {name: value for name, value in group.items() if value} == {
        "id": office.group["id"],
        "name": "Acme",
        "memberCount": 3,
    }


async def test_member_does_not_find_their_own_group(office):
    await enable_discovery(office)

    assert await get_discoverable_names(office.ben) == []


async def test_letter_case_of_the_address_is_ignored(office, sign_in):
    await enable_discovery(office)

    assert await get_discoverable_names(await sign_in("Nora@ACME.Com")) == ["Acme"]


@pytest.mark.parametrize("domain", SIMILAR_DOMAINS)
async def test_user_on_a_similar_domain_neither_finds_nor_requests_the_group(office, sign_in, domain):
    await enable_discovery(office)
    non_member = await sign_in(f"nora@{domain}")

    assert await get_discoverable_names(non_member) == []
    with expect_error("not_found"):
        await request_to_join(office, non_member)


async def test_hidden_group_answers_like_a_missing_group(office, sign_in):
    nora = await sign_in("nora@acme.com")

    with expect_error("not_found") as hidden_error:
        await request_to_join(office, nora)
    with expect_error("not_found") as missing_error:
        await nora.post(f"/groups/{uuid4()}/join-requests")

    assert hidden_error.value.detail == missing_error.value.detail


async def test_requesting_a_sign_in_code_reveals_no_group(office, anonymous):
    await enable_discovery(office)
    await anonymous.post("/auth/code", {"email": "nora@acme.com", "ageConfirmed": True})

    with expect_error("unauthorized"):
        await get_discoverable_names(anonymous)


async def test_new_address_counts_only_once_it_is_verified(office, sign_in, mailer):
    await enable_discovery(office)
    nora = await sign_in("nora@gmail.com")

    await nora.post("/me/email/code", {"email": "nora@acme.com"})
    assert await get_discoverable_names(nora) == []

    await nora.put("/me/email", {"email": "nora@acme.com", "code": mailer.get_last_code("nora@acme.com")})
    assert await get_discoverable_names(nora) == ["Acme"]


async def test_disabling_discovery_hides_the_group(office, sign_in):
    await enable_discovery(office)

    await office.anna.patch(office.path, {"domainDiscovery": False})

    assert await get_discoverable_names(await sign_in("nora@acme.com")) == []


@pytest.mark.parametrize("domain", ["acme.com", "@Acme.com", " ACME.COM ", "anna@acme.com"])
async def test_domain_is_accepted_as_typed(office, domain):
    group = await office.anna.patch(office.path, {"domainDiscovery": True, "domain": domain})

    assert group["domain"] == "acme.com"


@pytest.mark.parametrize("domain", SIMILAR_DOMAINS)
async def test_domain_other_than_the_admins_is_refused(office, domain):
    with expect_error("domain_mismatch"):
        await office.anna.patch(office.path, {"domainDiscovery": True, "domain": domain})


@pytest.mark.parametrize("is_enabled", [True, False])
async def test_changing_only_the_domain_is_checked_too(office, is_enabled):
    await office.anna.patch(office.path, {"domainDiscovery": is_enabled})

    with expect_error("domain_mismatch"):
        await office.anna.patch(office.path, {"domain": "notacme.com"})


@pytest.mark.parametrize("domain", PUBLIC_DOMAINS)
async def test_public_provider_is_refused(sign_in, domain):
    office = await create_office(sign_in, domain)

    with expect_error("domain_public"):
        await office.anna.patch(office.path, {"domainDiscovery": True, "domain": domain.upper()})


async def test_public_provider_is_refused_for_a_new_group(sign_in):
    anna = await sign_in("anna@gmail.com")

    with expect_error("domain_public"):
        await anna.post("/groups", {"name": "Flat", "timezone": "Europe/Berlin", "domainDiscovery": True})


@pytest.fixture
async def external_admin(office, sign_in):
    """An admin whose address is not on the group's domain."""
    await enable_discovery(office)
    admin = await office.add_member(await sign_in("omar@agency.example"))
    await update_member(office, admin, role="admin")
    return admin


async def test_admin_on_another_domain_can_save_with_discovery_unchanged(office, external_admin):
    group = await external_admin.patch(office.path, {"name": "Nord", "domainDiscovery": True, "domain": "acme.com"})

    assert (group["name"], group["domain"]) == ("Nord", "acme.com")


async def test_admin_on_another_domain_cannot_enable_the_stored_domain(office, external_admin):
    await external_admin.patch(office.path, {"domainDiscovery": False})

    with expect_error("domain_mismatch"):
        await external_admin.patch(office.path, {"domainDiscovery": True, "domain": "acme.com"})
