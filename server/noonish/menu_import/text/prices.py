"""Prices as menus print them in the six languages: `7,50`, `7,-`, `7€50`, `€ 7.5`."""

import re
from dataclasses import dataclass

# "¤" is the euro sign of ISO 8859-15, decoded as Windows-1252.
CURRENCY = r"(?:[€¤£$]|(?<![a-z])(?:euros?|eur|chf)(?![a-z]))"
UNIT = (
    r"(?:cm|[cmd]l|l|ltr?|lit(?:er|re|ro)s?|k?g|grs?|gramm?|oz|inch|stk?|stück|stuks?|pcs?|pi[eè]ces?|pz|pezzi|"
    r"piezas|uds?|unidades|pers(?:onen|onnes|onas|one|ons)?)(?![\w'’-])"
)

# The letter O is a common substitute for a zero, typed or recognized.
_DECIMAL = r"(?:\d{1,2}\.\d{3},\d\d|\d{1,4}[.,'’](?:[\dO]{2}|[-–—]+))"
_AMOUNT = rf"(?:{_DECIMAL}|\d{{1,4}}(?:[.,'’]\d)?)(?![.,]?\d)"
_START = r"(?<!\d)(?<!\d[.,:])"
_MARKET_PRICE = (
    r"\b(?:market price|tagespreis|preis auf anfrage|selon arrivage|seg[uú]n mercado|secondo mercato|dagprijs)\b"
)
_PRICE = re.compile(
    rf"""{_START}\d{{1,3}}(?:€\d\d(?![.,]?\d|\ ?{UNIT})|\ ?€\ ?\d\d$)
    | ^\d\d?[.,]\ \d\d\ ?€
    | {CURRENCY}\ ?{_AMOUNT}
    | {_START}{_AMOUNT}\ ?{CURRENCY}(?!\ ?{_DECIMAL}(?!\ ?(?:{CURRENCY}|{UNIT})))
    | {_START}{_DECIMAL}(?![.,]?\d|\ ?(?:%|°|{UNIT})|[a-z])
    | {_MARKET_PRICE}""",
    re.IGNORECASE | re.VERBOSE,
)
_TIME = r"(?<![\d€])(?<!€ )[012]?\d[.:][0-5]\d"
_OPENING_HOURS = re.compile(
    rf"{_TIME} ?(?:[-–]|bis|to|tot|à|a|alle) ?{_TIME}(?! ?€)|{_TIME} ?(?:uhr|uur|h|am|pm)\b", re.IGNORECASE
)
_VOLUME = re.compile(r"0[.,](?:[1-57]0?|25|33|66|75)")
_BARE_AMOUNT = re.compile(r"(?:0(?=[.,])|[1-9]\d?)(?:[.,]\d\d?)?")
_TRAILING_AMOUNTS = re.compile(rf"(?<!\S){_BARE_AMOUNT.pattern}(?: [/|] {_BARE_AMOUNT.pattern}){{0,3}}$")
_MIN_BARE_PRICE_COUNT = 4


@dataclass(frozen=True)
class Price:
    """A price at text[start:end]. cents is None when the menu states no amount."""

    cents: int | None
    start: int
    end: int
    is_surcharge: bool = False


def find_prices(text: str) -> list[Price]:
    masked_text = _OPENING_HOURS.sub(lambda match: "#" * len(match[0]), text)
    matches = list(_PRICE.finditer(masked_text))
    if len(matches) > 1 and all(is_bare_volume(match[0]) for match in matches):
        return []
    return [
        Price(_parse_cents(match[0]), *match.span(), is_surcharge=text.endswith(("+", "+ "), 0, match.start()))
        for match in matches
        if match is matches[-1] or not is_bare_volume(match[0])
    ]


def is_bare_volume(text: str) -> bool:
    """Whether text, such as `0,33`, is a drink's size in liters when another price follows it."""
    return bool(_VOLUME.fullmatch(text))


def find_bare_prices(text: str) -> list[Price]:
    """Find a trailing `12`, `12.5` or `9 / 45`, which only the caller's context identifies as prices."""
    amounts = _TRAILING_AMOUNTS.search(text)
    if not amounts:
        return []
    return [Price(_parse_cents(match[0]), *match.span()) for match in _BARE_AMOUNT.finditer(text, amounts.start())]


def uses_bare_prices(line_ends: list[str], explicit_price_count: int) -> bool:
    """Whether a menu prints its prices without currency and cents."""
    bare_price_count = sum(not find_prices(text) for text in line_ends if find_bare_prices(text))
    return bare_price_count >= _MIN_BARE_PRICE_COUNT + explicit_price_count


def _parse_cents(price_text: str) -> int | None:
    amount = re.sub(CURRENCY, " ", price_text, flags=re.IGNORECASE)
    if not re.search(r"\d", amount):
        return None
    euros, *fraction = re.findall(r"\d+", re.sub(r"\.(?=\d{3})", "", amount.upper().replace("O", "0")))
    return int(euros) * 100 + int("".join(fraction).ljust(2, "0"))
