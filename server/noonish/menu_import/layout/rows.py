"""Grouping of elements into rows, each within one column of the menu."""

from dataclasses import dataclass, replace

from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.layout.columns import (
    has_adjacent_price,
    has_price_column,
    is_aligned_below,
    is_description_cell,
    is_in_price_column,
)
from noonish.menu_import.layout.elements import Element
from noonish.menu_import.text.segments import Kind

_MAX_BASELINE_OFFSET = 0.85
_MAX_WORD_GAP = 1.5
_MAX_LINE_GAP = 1
_MAX_TITLE_GAP = 1.4
_MAX_TITLE_SIZE_RATIO = 1.7
_MAX_PRICE_LINE_GAP = 2.5
_MAX_LEADING_PRICE_GAP = 4
_MIN_LEADING_PRICE_SHARE = 0.25


@dataclass(eq=False)
class Row:
    elements: list[Element]
    above: "Row | None" = None
    below: "Row | None" = None

    @property
    def lead(self) -> TextBox:
        """The first text, or the first element of a row without text."""
        return next((element.box for element in self.elements if element.kind is Kind.TEXT), self.elements[0].box)

    @property
    def bounds(self) -> TextBox:
        return replace(self.lead, left=self.elements[0].box.left, right=self.elements[-1].box.right)

    @property
    def has_text(self) -> bool:
        return any(element.kind is Kind.TEXT for element in self.elements)

    @property
    def prices(self) -> list[Element]:
        return [element for element in self.elements if element.kind is Kind.PRICE]


def build_rows(elements: list[Element]) -> list[Row]:
    """Build rows from top to bottom, each linked to the rows directly above and below it."""
    rows = _group_elements(elements, has_leading_prices=True)
    leading_prices = [row.elements[0].kind is Kind.PRICE for row in rows if row.has_text and row.prices]
    if sum(leading_prices) < _MIN_LEADING_PRICE_SHARE * len(leading_prices):
        # The few prices before a name belong to the previous column.
        rows = _group_elements(elements, has_leading_prices=False)
    prices = [price.box for row in rows for price in row.prices]
    for row in rows:
        _remove_unaligned_prices(row, prices)
    _link_adjacent_rows(rows)
    return rows


def _group_elements(elements: list[Element], *, has_leading_prices: bool) -> list[Row]:
    rows: list[Row] = []
    for element in sorted(elements, key=lambda element: element.box.left):
        row = _find_left_row(element.box, rows)
        starts_column = row and row.prices and element.kind is Kind.TEXT and not has_leading_prices
        if row and not starts_column and _continues_row(row, element, elements):
            row.elements.append(element)
        else:
            rows.append(Row([element]))
    return sorted(rows + _detach_headings(rows), key=lambda row: row.lead.center_y)


def _detach_headings(rows: list[Row]) -> list[Row]:
    """Move a heading of the previous column, which precedes a text in the style of most names, to its own row."""
    names = [row.lead for row in rows if row.has_text and row.prices]
    headings = []
    for row in rows:
        if [element.kind for element in row.elements[:2]] == [Kind.TEXT, Kind.TEXT]:
            text = row.elements[1].box
            if row.lead.is_heading_size(text) and 2 * sum(map(text.has_same_style, names)) > len(names):
                headings.append(Row([row.elements.pop(0)]))
    return headings


def _remove_unaligned_prices(row: Row, all_prices: list[TextBox]) -> None:
    """Remove what precedes a row's last price without being in a price column, such as the allergen marks `2,17`."""
    if row.has_text and row.elements[0].kind is row.elements[-1].kind is Kind.PRICE:
        del row.elements[0]
    for price in row.prices[:-1]:
        box = price.box
        lacks_currency = "€" in row.prices[-1].box.text and "€" not in box.text
        is_distant = row.prices[-1].box.left - box.right > _MAX_WORD_GAP * box.height
        if (price.cents is None or (lacks_currency and is_distant)) and not is_in_price_column(box, all_prices):
            row.elements.remove(price)


def _find_left_row(box: TextBox, rows: list[Row]) -> Row | None:
    """In the nearest column to the left of box, find the row closest to its baseline."""
    last_boxes = {
        row: last_box
        for row in rows
        if (last_box := row.elements[-1].box).right < box.center_x
        and last_box.is_within_lines(box, _MAX_BASELINE_OFFSET)
    }
    if not last_boxes:
        return None
    nearest_box = max(last_boxes.values(), key=lambda last_box: last_box.right)
    column_rows = [row for row, other in last_boxes.items() if other is nearest_box or other.right > nearest_box.left]
    return min(column_rows, key=lambda row: abs(row.lead.center_y + last_boxes[row].center_y - 2 * box.center_y))


def _continues_row(row: Row, element: Element, elements: list[Element]) -> bool:
    box, last_box = element.box, row.elements[-1].box
    gap = (box.left - last_box.right) / box.height
    if row.prices and element.kind is Kind.TEXT:
        return not row.has_text and gap < _MAX_LEADING_PRICE_GAP and len(row.elements) == 1
    if gap < _MAX_WORD_GAP:
        return True
    prices = [other.box for other in elements if other.kind is Kind.PRICE]
    if element.kind is Kind.TEXT:
        return is_description_cell(box, last_box, prices)
    texts = [other.box for other in elements if other.kind is Kind.TEXT and other.box.left > last_box.right]
    inner_lefts = [text.left for text in texts if text.left < box.left - box.height and text.is_within_lines(box, 2.5)]
    if inner_lefts and (row.prices or has_price_column(last_box, max(inner_lefts), prices)):
        # The texts after a column of prices start the next column of the menu, and element is part of that.
        return False
    return has_adjacent_price(box, prices) or not any(is_aligned_below(box, text) for text in texts)


def _link_adjacent_rows(rows: list[Row]) -> None:
    bounds = [row.bounds for row in rows]
    for index, row in enumerate(rows):
        above_indices = (
            other for other in reversed(range(index)) if _is_directly_below(row, bounds[index], bounds[other])
        )
        if (above_index := next(above_indices, None)) is not None:
            row.above = rows[above_index]
            row.above.below = row.above.below or row


def _is_directly_below(row: Row, bounds: TextBox, upper_bounds: TextBox) -> bool:
    """A description can be farther from its title than the lines of a paragraph are, and a price farther still."""
    if not row.has_text:
        return bounds.is_below(upper_bounds, _MAX_PRICE_LINE_GAP)
    is_title = upper_bounds.is_more_prominent(bounds) and upper_bounds.height < _MAX_TITLE_SIZE_RATIO * bounds.height
    return bounds.is_below(upper_bounds, _MAX_TITLE_GAP if is_title else _MAX_LINE_GAP)
