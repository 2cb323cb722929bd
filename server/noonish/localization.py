"""Texts that the server writes for users, from locales/<locale>.json."""

import json
from datetime import time
from decimal import Decimal
from enum import StrEnum, auto
from functools import cache
from importlib.resources import files

from babel.dates import format_time
from babel.numbers import format_currency


class Locale(StrEnum):
    EN = auto()
    DE = auto()
    FR = auto()
    ES = auto()
    IT = auto()
    NL = auto()


@cache
def load_catalog(locale: Locale) -> dict[str, str]:
    catalog: dict[str, str] = json.loads((files("noonish") / "locales" / f"{locale}.json").read_bytes())
    return catalog


def translate_text(locale: Locale, key: str, **parameters: object) -> str:
    return load_catalog(locale)[key].format_map(parameters)


def format_amount(cents: int, locale: Locale) -> str:
    return format_currency(Decimal(cents) / 100, "EUR", locale=_get_babel_locale(locale))


def format_clock_time(value: time, locale: Locale) -> str:
    return format_time(value, "short", locale=_get_babel_locale(locale))


def _get_babel_locale(locale: Locale) -> str:
    # As in the app, English uses the 24-hour clock.
    return "en_GB" if locale == Locale.EN else locale.value
