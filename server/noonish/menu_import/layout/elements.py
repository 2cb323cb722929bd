"""Splitting of text boxes into positioned prices, size labels and text."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.layout.joining import join_dish_numbers, join_spaced_words
from noonish.menu_import.layout.prices import find_box_prices
from noonish.menu_import.text.names import normalize_text
from noonish.menu_import.text.prices import Price
from noonish.menu_import.text.segments import Kind, split_segments
from noonish.menu_import.text.vocabulary import is_charge


@dataclass(frozen=True)
class Element:
    box: TextBox
    kind: Kind
    cents: int | None = None


def split_elements(raw_boxes: list[TextBox]) -> list[Element]:
    boxes = join_dish_numbers(join_spaced_words([replace(box, text=normalize_text(box.text)) for box in raw_boxes]))
    elements = [element for box, prices in find_box_prices(boxes).items() for element in _split_box(box, prices)]
    return [element for element in elements if element.kind is not Kind.NUMBER]


def _split_box(box: TextBox, prices: list[Price]) -> Iterator[Element]:
    if prices and is_charge(box.text[: prices[0].start]):
        # The later amounts in a sentence about charges name no dishes.
        prices = prices[:1]
    for segment in split_segments(box.text, prices):
        left, right = box.interpolate_x(segment.start), box.interpolate_x(segment.end)
        cents = segment.cents if box.is_price_certain else None
        yield Element(replace(box, text=segment.text, left=left, right=right), segment.kind, cents)
