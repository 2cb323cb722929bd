"""The time zones that an admin can choose from. Hermes can neither list nor name them."""

from datetime import datetime
from zoneinfo import ZoneInfo

import babel
from babel.core import get_global
from babel.dates import get_timezone_location

from noonish.groups.schemas import TimezoneOption
from noonish.localization import Locale

# The CLDR territories "World" and "Unknown Region", which hold zones such as Etc/GMT+3.
_NON_COUNTRY_TERRITORIES = {"001", "ZZ"}


def _get_city_name(timezone: str, locale: Locale) -> str:
    # Without a CLDR name, Babel returns the identifier after its first slash: "Argentina/Salta".
    return get_timezone_location(ZoneInfo(timezone), locale, return_city=True).rpartition("/")[2]


def list_timezone_options(locale: Locale, now: datetime) -> list[TimezoneOption]:
    country_names = babel.Locale(locale).territories
    options = [
        TimezoneOption(
            id=timezone,
            city=_get_city_name(timezone, locale),
            country=country_names[territory],
            utc_offset=now.astimezone(ZoneInfo(timezone)).isoformat()[-len("+01:00") :],
        )
        for timezone, territory in get_global("zone_territories").items()
        if territory not in _NON_COUNTRY_TERRITORIES
    ]
    return sorted(options, key=lambda option: option.city)
