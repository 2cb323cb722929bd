"""Texts that the server writes for users, from locales/<locale>.json."""

import json
from enum import StrEnum, auto
from functools import cache
from importlib.resources import files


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
