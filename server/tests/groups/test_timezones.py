from zoneinfo import available_timezones

import pytest


async def get_options_by_id(user, locale):
    return {option["id"]: option for option in await user.get(f"/timezones?locale={locale}")}


async def test_names_are_in_the_requested_language(office):
    option = (await get_options_by_id(office.anna, "de"))["Europe/Vienna"]

    assert (option["city"], option["country"]) == ("Wien", "Österreich")


async def test_city_name_excludes_the_region_of_a_three_part_identifier(office):
    option = (await get_options_by_id(office.anna, "en"))["America/Argentina/Salta"]

    assert option["city"] == "Salta"


@pytest.mark.parametrize(
    ("timezone", "instant", "expected_offset"),
    [
        ("Europe/Berlin", "2027-01-11T08:00:00Z", "+01:00"),
        ("Europe/Berlin", "2027-07-12T08:00:00Z", "+02:00"),
        ("America/St_Johns", "2027-01-11T08:00:00Z", "-03:30"),
    ],
)
async def test_offset_is_the_current_one(office, clock, timezone, instant, expected_offset):
    clock.set_time(instant)

    assert (await get_options_by_id(office.anna, "en"))[timezone]["utcOffset"] == expected_offset


async def test_every_option_is_a_valid_timezone(office):
    assert (await get_options_by_id(office.anna, "en")).keys() <= available_timezones()
