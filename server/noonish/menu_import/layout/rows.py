"""Grouping of elements into rows, each within one column of the menu."""

from dataclasses import dataclass, replace

from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.layout.elements import Element
from noonish.menu_import.text.segments import Kind

_MAX_BASELINE_OFFSET = 0.85
_MAX_WORD_GAP = 1.5
_MAX_LEADING_PRICE_GAP = 4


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
    rows: list[Row] = []
    for element in sorted(elements, key=lambda element: element.box.left):
        row = _find_left_row(element.box, rows)
        if row and _continues_row(row, element, elements):
            row.elements.append(element)
        else:
            rows.append(Row([element]))
    rows.sort(key=lambda row: row.lead.center_y)
    _link_adjacent_rows(rows)
    return rows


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
    column_rows = [row for row, last_box in last_boxes.items() if last_box.right >= nearest_box.left]
    return min(column_rows, key=lambda row: abs(last_boxes[row].center_y - box.center_y))


def _continues_row(row: Row, element: Element, elements: list[Element]) -> bool:
    box, last_box = element.box, row.elements[-1].box
    gap = (box.left - last_box.right) / box.height
    if element.kind is Kind.TEXT and row.prices:
        return not row.has_text and gap < _MAX_LEADING_PRICE_GAP
    if gap < _MAX_WORD_GAP:
        return True
    if element.kind is Kind.TEXT:
        # A column of prices ends a column of the menu.
        prices = (other.box for other in elements if other.kind is Kind.PRICE)
        return not any(last_box.left < price.center_x < box.left and price.is_within_lines(box, 12) for price in prices)
    texts = [other.box for other in elements if other.kind is Kind.TEXT and other.box.is_within_lines(box, 2.5)]
    return not any(_starts_other_column(text, last_box, box) for text in texts)


def _starts_other_column(text: TextBox, last_box: TextBox, price: TextBox) -> bool:
    """Whether price stands under text, in a column to the right of last_box."""
    is_aligned = min(abs(text.left - price.left), abs(text.center_x - price.center_x)) < price.height
    is_wider = text.right - text.left > 2 * (price.right - price.left)
    return text.left > last_box.right and text.center_y < price.top and is_aligned and is_wider


def _link_adjacent_rows(rows: list[Row]) -> None:
    bounds = [row.bounds for row in rows]
    for index, row in enumerate(rows):
        above_indices = (other for other in reversed(range(index)) if bounds[index].is_directly_below(bounds[other]))
        if (above_index := next(above_indices, None)) is not None:
            row.above = rows[above_index]
            row.above.below = row.above.below or row
