"""Prices in positioned text, including the numbers that only their position identifies as prices."""

import re

from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.text.prices import Price, find_bare_prices, find_prices, uses_bare_prices
from noonish.menu_import.text.sizes import is_size
from noonish.menu_import.text.vocabulary import has_word

_MAX_COLUMN_GAP = 12
_MAX_HEIGHT_RATIO = 1.3


def find_box_prices(boxes: list[TextBox]) -> dict[TextBox, list[Price]]:
    prices_by_box = {box: find_prices(box.text) for box in boxes}
    price_boxes = [box for box, prices in prices_by_box.items() if prices and not has_word(box.text)]
    if uses_bare_prices([box.text for box in boxes], sum(map(len, prices_by_box.values()))):
        prices_by_box |= {
            box: prices_by_box[box] or find_bare_prices(box.text) for box in _list_bare_price_boxes(boxes)
        }
    return {box: prices or _find_implied_prices(box, price_boxes) for box, prices in prices_by_box.items()}


def _list_bare_price_boxes(boxes: list[TextBox]) -> list[TextBox]:
    """Where most bare numbers form columns, the others are part of a name or of a picture."""
    candidates = [box for box in boxes if find_bare_prices(box.text)]
    number_boxes = [box for box in candidates if not has_word(box.text)]
    column_boxes = [box for box in candidates if _list_column(box, number_boxes)]
    return column_boxes if 2 * len(column_boxes) > len(candidates) else candidates


def _find_implied_prices(box: TextBox, price_boxes: list[TextBox]) -> list[Price]:
    """Digits in a column of prices are a bare price or, where the others have a euro sign, an unreadable one."""
    if has_word(box.text) or is_size(box.text) or not re.match(r"[^(]*\d", box.text):
        return []
    column = _list_column(box, price_boxes)
    if not column:
        return []
    bare_prices = [] if any("€" in other.text for other in column) else find_bare_prices(box.text)
    return bare_prices or [Price(None, 0, len(box.text))]


def _list_column(box: TextBox, others: list[TextBox]) -> list[TextBox]:
    """List the others that have box's font size and are aligned with it on either side."""
    return [
        other
        for other in others
        if other is not box
        and min(abs(other.left - box.left), abs(other.right - box.right)) < box.height
        and 1 / _MAX_HEIGHT_RATIO < other.height / box.height < _MAX_HEIGHT_RATIO
        and other.is_within_lines(box, _MAX_COLUMN_GAP)
    ]
