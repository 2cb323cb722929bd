import pytest

from tests.support.api_client import expect_error


@pytest.mark.parametrize("field_name", ["biometricEnabled", "analyticsEnabled", "crashReportsEnabled"])
async def test_toggle_is_off_for_a_new_account(office, field_name):
    assert (await office.ben.get("/me"))[field_name] is False


async def test_new_name_round_trips_to_a_cached_today(office):
    await office.get_today()

    await office.ben.patch("/me", {"displayName": " Zoë  ❤️ "})

    assert "Zoë ❤️" in [member["displayName"] for member in (await office.get_today())["members"]]


async def test_update_keeps_the_fields_that_it_does_not_name(office):
    await office.ben.patch("/me", {"theme": "retro"})

    user = await office.ben.patch("/me", {"locale": "nl"})

    assert (user["theme"], user["locale"]) == ("retro", "nl")


async def test_null_clears_the_theme(office):
    await office.ben.patch("/me", {"theme": "retro"})

    assert (await office.ben.patch("/me", {"theme": None}))["theme"] is None


@pytest.mark.parametrize(
    "changes", [{"displayName": " "}, {"displayName": "x" * 121}, {"locale": "pl"}, {"email": "other@acme.example"}]
)
async def test_invalid_update_is_refused(office, changes):
    with expect_error("invalid_request"):
        await office.ben.patch("/me", changes)
