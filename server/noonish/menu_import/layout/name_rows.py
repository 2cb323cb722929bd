"""Selection of the rows that hold the name for a row's prices."""

from noonish.menu_import.layout.rows import Row
from noonish.menu_import.text.names import split_dish_number
from noonish.menu_import.text.vocabulary import ends_mid_phrase, is_description, starts_with_connector

_MAX_BLOCK_ROW_COUNT = 5
_MAX_NAME_TO_PRICE_RATIO = 2
_MIN_WRAPPED_LINE_FILL = 0.8


def find_name_rows(priced_rows: list[Row]) -> dict[Row, list[Row]]:
    """Map each priced row to the rows of its name, which can wrap, and can stand above a description."""
    titles = {row: _find_title_above(row) for row in priced_rows}
    name_rows: dict[Row, list[Row]] = {}
    for row, title in titles.items():
        if _is_remark(row):
            continue
        if row.above in name_rows and is_variant_row(row):
            name_rows[row] = name_rows[row.above]
        elif title and (not row.has_text or _is_name_of(title, row, titles)):
            name_rows[row] = _extend_upward(title)
        elif row.has_text:
            name_rows[row] = _extend_upward(row)

    claimed_rows = {row for rows in name_rows.values() for row in rows}
    for row, rows in name_rows.items():
        while (below := rows[-1].below) and below not in claimed_rows and _wraps_into(rows[-1], below, row):
            rows.append(below)
    return name_rows


def is_variant_row(row: Row) -> bool:
    """Whether row prices a size or an option such as `with beef`, and has no name of its own."""
    has_label = starts_with_connector(row.lead.text) if row.has_text else len(row.elements) > len(row.prices)
    return bool(row.prices) and has_label


def _has_number(row: Row) -> bool:
    return split_dish_number(row.lead.text)[0] is not None


def _list_unpriced_rows_above(row: Row) -> list[Row]:
    block: list[Row] = []
    while row.above and row.above.has_text and not row.above.prices and len(block) < _MAX_BLOCK_ROW_COUNT:
        row = row.above
        block.append(row)
    return block


def _list_text_block(row: Row) -> list[Row]:
    return ([row] if row.has_text else []) + _list_unpriced_rows_above(row)


def _find_title_above(row: Row) -> Row | None:
    """Find the nearest row above that stands out from the text next to the price, by its style or its wording."""
    max_height = _MAX_NAME_TO_PRICE_RATIO * row.prices[0].box.height
    block = [other for other in _list_text_block(row) if other is row or other.lead.height < max_height]
    candidates = [
        other
        for other in block
        if _has_number(other) or other.lead.is_more_prominent(block[0].lead) or other.lead.is_more_prominent(row.lead)
    ]
    if block and is_description(block[0].lead.text):
        candidates += [other for other in block if not is_description(other.lead.text)]
    elif block and not block[-1].above and any(is_description(other.lead.text) for other in block[:-1]):
        candidates.append(block[-1])
    title = next(iter(candidates), None if row.has_text or not block else block[-1])
    return None if title is row else title


def _is_name_of(title: Row, row: Row, titles: dict[Row, Row | None]) -> bool:
    """Tell a name above its priced description from a heading above its first dish, by which style names more rows."""
    if row.lead.is_more_prominent(title.lead):
        return False
    if _has_number(title) or starts_with_connector(row.lead.text) or title.lead.has_same_style(row.lead):
        return True
    names = [
        (other_title or other).lead for other, other_title in titles.items() if other_title or not is_variant_row(other)
    ]
    return sum(map(title.lead.has_same_style, names)) > sum(map(row.lead.has_same_style, names))


def _is_remark(row: Row) -> bool:
    """Whether the only text for row's price is the description of another dish, around the price or above it."""
    block = _list_text_block(row)
    dish_row = block[-1].above if block else None
    has_own_name = row.has_text and abs(row.prices[0].box.left - row.lead.right) > row.lead.height / 2
    if not dish_row or not dish_row.has_text or has_own_name:
        return False
    return all(dish_row.lead.is_more_prominent(other.lead) for other in block)


def _extend_upward(row: Row) -> list[Row]:
    rows = [row]
    for above in _list_unpriced_rows_above(row):
        if not _continues_name(above, rows[0]):
            break
        rows.insert(0, above)
    return rows


def _continues_name(above: Row, row: Row) -> bool:
    if _has_number(row) or row.lead.is_more_prominent(above.lead):
        return False
    starts_mid_name = row.lead.text[0].islower() or _has_number(above)
    return ends_mid_phrase(above.lead.text) or (starts_mid_name and above.lead.has_same_style(row.lead))


def _wraps_into(row: Row, below: Row, priced_row: Row) -> bool:
    """Whether below continues the name in row, because its first word did not fit before the price."""
    text, next_text = row.lead, below.lead
    is_other_dish = _has_number(below) or (bool(below.prices) and below is not priced_row)
    if is_other_dish or not below.has_text or not text.has_same_style(next_text):
        return False
    required_width = text.interpolate_x(len(text.text) + 1 + len(next_text.text.split()[0])) - text.left
    is_full = required_width > _MIN_WRAPPED_LINE_FILL * (priced_row.prices[0].box.left - text.left) > 0
    return ends_mid_phrase(text.text) or (is_full and (next_text.text[0].islower() or next_text.text.isupper()))
