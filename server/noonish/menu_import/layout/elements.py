"""Splitting of text boxes into positioned prices, size labels and text."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.layout.joining import join_dish_numbers, join_spaced_words
from noonish.menu_import.text.names import normalize_text
from noonish.menu_import.text.prices import Price, find_bare_price, find_prices, uses_bare_prices
from noonish.menu_import.text.segments import Kind, split_segments
from noonish.menu_import.text.sizes import is_size
from noonish.menu_import.text.vocabulary import has_word


@dataclass(frozen=True)
class Element:
    box: TextBox
    kind: Kind
    cents: int | None = None


def split_elements(raw_boxes: list[TextBox]) -> list[Element]:
    boxes = join_dish_numbers(join_spaced_words([replace(box, text=normalize_text(box.text)) for box in raw_boxes]))
    prices_by_box = {box: find_prices(box.text) for box in boxes}
    price_boxes = [box for box, prices in prices_by_box.items() if prices and not has_word(box.text)]
    has_bare_prices = uses_bare_prices([box.text for box in boxes], sum(map(len, prices_by_box.values())))
    elements: list[Element] = []
    for box, prices in prices_by_box.items():
        elements.extend(_split_box(box, prices or _find_implied_prices(box, price_boxes, has_bare_prices)))
    return [element for element in elements if element.kind is not Kind.NUMBER]


def _find_implied_prices(box: TextBox, price_boxes: list[TextBox], has_bare_prices: bool) -> list[Price]:
    """Accept a bare number on a menu of bare prices. Other digits in a column of prices are an unreadable price."""
    if has_bare_prices and (bare_price := find_bare_price(box.text)):
        return [bare_price]
    if has_word(box.text) or is_size(box.text) or not re.match(r"[^(]*\d", box.text):
        return []
    column = [other for other in price_boxes if box.overlaps_horizontally(other) and box.is_within_lines(other, 8)]
    if not column:
        return []
    bare_price = None if any("€" in other.text for other in column) else find_bare_price(box.text)
    return [bare_price or Price(None, 0, len(box.text))]


def _split_box(box: TextBox, prices: list[Price]) -> Iterator[Element]:
    for segment in split_segments(box.text, prices):
        left, right = box.interpolate_x(segment.start), box.interpolate_x(segment.end)
        cents = segment.cents if box.is_price_certain else None
        yield Element(replace(box, text=segment.text, left=left, right=right), segment.kind, cents)
