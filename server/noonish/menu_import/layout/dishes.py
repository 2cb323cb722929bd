"""Dishes in positioned text: the layout analysis that photos and PDF pages share."""

import re
from collections import defaultdict

from noonish.menu_import.dishes import Dish
from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.layout.elements import split_elements
from noonish.menu_import.layout.name_rows import find_name_rows, is_variant_row
from noonish.menu_import.layout.rows import Row, build_rows
from noonish.menu_import.text.segments import Kind
from noonish.menu_import.text.sizes import SIZE
from noonish.menu_import.text.variants import Variant, apply_header_labels, pair_variants
from noonish.menu_import.text.vocabulary import ends_mid_phrase, is_description

_MAX_HEADING_WORD_COUNT = 5
_MAX_SINGLE_SIZE_DISTANCE = 2


def find_layout_dishes(boxes: list[TextBox]) -> list[Dish]:
    """List a page's dishes, section by section."""
    rows = build_rows(split_elements(boxes))
    name_rows = find_name_rows([row for row in rows if row.prices])
    name_boxes = [names[0].lead for names in name_rows.values()]
    claimed_rows = {row for names in name_rows.values() for row in names}
    other_rows = [row for row in rows if not row.prices and row not in claimed_rows]
    sections: defaultdict[Row | None, list[Dish]] = defaultdict(list)
    for row, names in name_rows.items():
        rows_above = [other for other in reversed(other_rows) if other.lead.center_y < row.lead.center_y]
        variants = _read_variants(row, names, rows_above)
        if section_names := _list_section_names(row, name_boxes, other_rows):
            sections[row] += [Dish(name, variants, row.lead.text) for name in section_names]
        else:
            heading = next((other for other in rows_above if _is_heading(other, names[0].lead, row)), None)
            sections[heading].append(Dish(_join_name(names), variants, heading.lead.text if heading else None))
    return [dish for dishes in sections.values() for dish in dishes]


def _join_name(rows: list[Row]) -> str:
    return re.sub(r"(?<=[a-z])-\n(?=[a-z])", "", "\n".join(row.lead.text for row in rows)).replace("\n", " ")


def _list_section_names(row: Row, name_boxes: list[TextBox], unpriced_rows: list[Row]) -> list[str]:
    """List the unpriced dishes under row if it is a heading with a price, such as `Pizzas 9 €`."""
    if 2 * sum(map(row.lead.is_heading_size, name_boxes)) < len(name_boxes):
        return []
    names = []
    while row.below in unpriced_rows and not ends_mid_phrase(row.below.lead.text):
        row = row.below
        if 2 * sum(map(row.lead.has_same_style, name_boxes)) >= len(name_boxes) and not is_description(row.lead.text):
            names.append(row.lead.text)
    return names if len(names) > 1 else []


def _is_heading(row: Row, name: TextBox, priced_row: Row) -> bool:
    """Whether row is a short title above name that is larger, or stands out in another way."""
    text = row.lead
    is_in_column = text.right > name.left and text.left < max(name.right, priced_row.elements[-1].box.right)
    if not (is_in_column and row.has_text and text.center_y < name.top):
        return False
    is_short = len(text.text.split()) <= _MAX_HEADING_WORD_COUNT and not is_description(text.text)
    return is_short and (text.is_more_prominent(name) or text.is_heading_size(name))


def _read_variants(row: Row, names: list[Row], rows_above: list[Row]) -> list[Variant]:
    variants = pair_variants([(element.kind, element.box.text, element.cents) for element in row.elements])
    has_sibling = bool(row.above and row.above.prices) or bool(row.below and is_variant_row(row.below))
    if row.has_text and row not in names and is_variant_row(row) and has_sibling:
        variants = apply_header_labels(variants, [row.lead.text])
    header_labels = (_read_header_labels(header, [price.box for price in row.prices]) for header in rows_above)
    return apply_header_labels(variants, next((labels for labels in header_labels if labels), []))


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
    if len(label_by_x) < len(prices) or (len(prices) == 1 and not is_near):
        return []
    nearest = [min((abs(x - price.center_x) / price.height, x) for x in label_by_x) for price in prices]
    positions = list(dict.fromkeys(x for distance, x in nearest if distance < 3))
    return [label_by_x[x] for x in positions] if len(positions) == len(prices) else []
