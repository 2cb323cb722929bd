"""Dishes in positioned text: the layout analysis that photos and PDF pages share."""

import re

from noonish.menu_import.dishes import Dish, Variant
from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.layout.elements import split_elements
from noonish.menu_import.layout.name_rows import find_name_rows
from noonish.menu_import.layout.rows import Row, build_rows
from noonish.menu_import.text.segments import Kind, list_price_labels
from noonish.menu_import.text.sizes import SIZE
from noonish.menu_import.text.vocabulary import is_description

_MAX_HEADING_WORD_COUNT = 5
_MAX_SINGLE_SIZE_DISTANCE = 2


def find_layout_dishes(boxes: list[TextBox]) -> list[Dish]:
    """List a page's dishes, section by section."""
    rows = build_rows(split_elements(boxes))
    name_rows = find_name_rows([row for row in rows if row.prices])
    claimed_rows = {row for claimed in name_rows.values() for row in claimed}
    other_rows = [row for row in rows if not row.prices and row not in claimed_rows]
    sections: dict[Row | None, list[Dish]] = {}
    for row, names in name_rows.items():
        rows_above = [other for other in reversed(other_rows) if other.lead.center_y < row.lead.center_y]
        heading = next((other for other in rows_above if _is_heading(other, names[0].lead, row)), None)
        text = re.sub(r"(?<=[a-z])-\n(?=[a-z])", "", "\n".join(name.lead.text for name in names)).replace("\n", " ")
        dish = Dish(text, _read_variants(row, rows_above), heading.lead.text if heading else None)
        sections.setdefault(heading, []).append(dish)
    return [dish for dishes in sections.values() for dish in dishes]


def _is_heading(row: Row, name: TextBox, priced_row: Row) -> bool:
    """Whether row is a short title above name that is larger, or stands out in another way."""
    text = row.lead
    is_in_column = text.right > name.left and text.left < max(name.right, priced_row.elements[-1].box.right)
    if not (is_in_column and row.has_text and text.center_y < name.top):
        return False
    is_short = len(text.text.split()) <= _MAX_HEADING_WORD_COUNT and not is_description(text.text)
    return is_short and (text.is_more_prominent(name) or text.height > 1.3 * name.height)


def _read_variants(row: Row, rows_above: list[Row]) -> list[Variant]:
    labels = list_price_labels(
        (element.kind, element.box.text) for element in row.elements if element.kind is not Kind.TEXT
    )
    if not any(labels):
        header_labels = (_read_header_labels(header, [price.box for price in row.prices]) for header in rows_above)
        labels = next(filter(None, header_labels), labels)
    return [Variant(price.cents, label) for price, label in zip(row.prices, labels, strict=True)]


def _read_header_labels(header: Row, prices: list[TextBox]) -> list[str]:
    """List the size that header prints above each of prices, or nothing if one has none."""
    label_by_x = {
        element.box.interpolate_x((match.start() + match.end()) // 2): match[0]
        for element in header.elements
        if element.box.right > prices[0].left
        for match in SIZE.finditer(element.box.text)
    }
    is_near = header.elements[-1].kind is Kind.LABEL and header.lead.is_within_lines(
        prices[0], _MAX_SINGLE_SIZE_DISTANCE
    )
    if len(label_by_x) < (1 if is_near else 2):
        return []
    nearest = [min((abs(x - price.center_x) / price.height, x) for x in label_by_x) for price in prices]
    positions = list(dict.fromkeys(x for distance, x in nearest if distance < 3))
    return [label_by_x[x] for x in positions] if len(positions) == len(prices) else []
