"""Selection of the rows that hold the name for a row's prices."""

from noonish.menu_import.layout.rows import Row
from noonish.menu_import.text.names import split_dish_number
from noonish.menu_import.text.vocabulary import ends_mid_phrase, is_description

_MAX_BLOCK_ROW_COUNT = 5
_MIN_WRAPPED_LINE_FILL = 0.8


def find_name_rows(priced_rows: list[Row]) -> dict[Row, list[Row]]:
    """Map each priced row to the rows of its name, which can wrap, and can stand above a description."""
    titles = {row: _find_title_above(row) for row in priced_rows}
    are_prices_below_names = 2 * sum(title is not None for title in titles.values()) > len(priced_rows)
    name_rows: dict[Row, list[Row]] = {}
    for row, title in titles.items():
        if title and (are_prices_below_names or not row.has_text or _is_priced_description(row)):
            name_rows[row] = _extend_upward(title)
        elif row.has_text and not _is_remark(row):
            name_rows[row] = _extend_upward(row)

    claimed_rows = {row for rows in name_rows.values() for row in rows}
    for row, rows in name_rows.items():
        while (below := rows[-1].below) and below not in claimed_rows and _wraps_into(rows[-1], below, row):
            rows.append(below)
    return name_rows


def _has_number(row: Row) -> bool:
    return split_dish_number(row.lead.text)[0] is not None


def _list_unpriced_rows_above(row: Row) -> list[Row]:
    block: list[Row] = []
    while row.above and row.above.has_text and not row.above.prices and len(block) < _MAX_BLOCK_ROW_COUNT:
        row = row.above
        block.append(row)
    return block


def _find_title_above(row: Row) -> Row | None:
    """Find the nearest row above that stands out from the text next to the price."""
    block = ([row] if row.has_text else []) + _list_unpriced_rows_above(row)
    if not block:
        return None
    reference = block[0]
    for candidate in block:
        is_plain_name = is_description(reference.lead.text) and not is_description(candidate.lead.text)
        is_complete = not ends_mid_phrase(candidate.lead.text)
        if (
            _has_number(candidate)
            or candidate.lead.is_more_prominent(reference.lead)
            or (is_plain_name and is_complete)
        ):
            return None if candidate is row else candidate
    return None if row.has_text else block[-1]


def _is_priced_description(row: Row) -> bool:
    is_in_list = row.below is not None and bool(row.below.prices) and row.below.lead.has_same_style(row.lead)
    return is_description(row.lead.text) and not is_in_list


def _is_remark(row: Row) -> bool:
    """Whether row's price is part of the running text of another dish's description."""
    block = _list_unpriced_rows_above(row)
    dish_row = (block[-1] if block else row).above
    is_running_text = abs(row.prices[0].box.left - row.lead.right) < row.lead.height / 2
    return is_running_text and dish_row is not None and dish_row.has_text and dish_row.lead.is_more_prominent(row.lead)


def _extend_upward(row: Row) -> list[Row]:
    rows = [row]
    for above in _list_unpriced_rows_above(row):
        lead = rows[0].lead
        is_continued = lead.text[0].islower() or _has_number(above)
        if _has_number(rows[0]) or not (
            ends_mid_phrase(above.lead.text) or (is_continued and above.lead.has_same_style(lead))
        ):
            break
        rows.insert(0, above)
    return rows


def _wraps_into(row: Row, below: Row, priced_row: Row) -> bool:
    """Whether below continues the name in row, because its first word did not fit before the price."""
    text, next_text = row.lead, below.lead
    is_other_dish = _has_number(below) or (bool(below.prices) and below is not priced_row)
    if is_other_dish or not below.has_text or not text.has_same_style(next_text):
        return False
    required_width = text.interpolate_x(len(text.text) + 1 + len(next_text.text.split()[0])) - text.left
    is_full = required_width > _MIN_WRAPPED_LINE_FILL * (priced_row.prices[0].box.left - text.left) > 0
    return ends_mid_phrase(text.text) or (is_full and (next_text.text[0].islower() or next_text.text.isupper()))
