"""Splitting of a line into prices, size labels, dish numbers and other text."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto

from noonish.menu_import.text.names import parse_dish_number
from noonish.menu_import.text.prices import Price
from noonish.menu_import.text.sizes import is_size
from noonish.menu_import.text.vocabulary import has_word, is_filler


class Kind(Enum):
    TEXT = auto()
    PRICE = auto()
    LABEL = auto()
    NUMBER = auto()


@dataclass(frozen=True)
class Segment:
    text: str
    kind: Kind
    start: int
    end: int
    cents: int | None = None


def split_segments(text: str, prices: list[Price]) -> Iterator[Segment]:
    """Split text at prices, leaving out surcharges, punctuation and filler words."""
    position = 0
    for price in [*prices, None]:
        end = price.start if price else len(text)
        part = text[position:end].strip()
        if kind := classify_text(part):
            yield Segment(part, kind, position, end)
        if price:
            position = price.end
            if not price.is_surcharge:
                yield Segment(text[price.start : price.end], Kind.PRICE, price.start, price.end, price.cents)


def classify_text(text: str) -> Kind | None:
    if is_size(text):
        return Kind.LABEL
    if parse_dish_number(text):
        return Kind.NUMBER
    return Kind.TEXT if has_word(text) and not is_filler(text) else None
