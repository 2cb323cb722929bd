"""Grouping of elements into rows, each within one column of the menu."""

from dataclasses import dataclass, replace

from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.layout.elements import Element
from noonish.menu_import.text.segments import Kind

_MAX_BASELINE_OFFSET = 0.85
_MIN_COLUMN_SIZE = 3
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
    prices = [price for row in rows for price in row.prices]
    for row in rows:
        _remove_unaligned_prices(row, prices)
    _link_adjacent_rows(rows)
    return rows


def _remove_unaligned_prices(row: Row, all_prices: list[Element]) -> None:
    """Remove what precedes a row's last price without being in a price column, such as the allergen marks `2,17`."""
    if row.has_text and row.elements[0].kind is row.elements[-1].kind is Kind.PRICE:
        del row.elements[0]
    for price in row.prices[:-1]:
        box = price.box
        column_size = sum(
            abs(other.box.right - box.right) < box.height and other.box.is_within_lines(box, 8) for other in all_prices
        )
        lacks_currency = "€" in row.prices[-1].box.text and "€" not in box.text
        is_distant = row.prices[-1].box.left - box.right > _MAX_WORD_GAP * box.height
        if column_size < _MIN_COLUMN_SIZE and (price.cents is None or (lacks_currency and is_distant)):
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
    column_rows = [row for row, last_box in last_boxes.items() if last_box.right >= nearest_box.left]
    return min(column_rows, key=lambda row: abs(row.lead.center_y + last_boxes[row].center_y - 2 * box.center_y))


def _continues_row(row: Row, element: Element, elements: list[Element]) -> bool:
    box, last_box = element.box, row.elements[-1].box
    gap = (box.left - last_box.right) / box.height
    if row.prices and element.kind is Kind.TEXT:
        return not row.has_text and gap < _MAX_LEADING_PRICE_GAP and len(row.elements) == 1
    if gap < _MAX_WORD_GAP:
        return True
    if element.kind is Kind.TEXT:
        return _is_description_cell(box, last_box, [other.box for other in elements if other.kind is Kind.PRICE])
    texts = [other.box for other in elements if other.kind is Kind.TEXT and other.box.left > last_box.right]
    if row.prices and any(text.left < box.left - box.height and text.is_within_lines(box, 2.5) for text in texts):
        return False
    return not any(_is_aligned_below(element, text) for text in texts)


def _is_description_cell(text: TextBox, name: TextBox, prices: list[TextBox]) -> bool:
    """Whether text describes the name to its left. Stacked prices between the two mark the end of a menu column."""
    is_level = name.is_within_lines(text, 0.25) and not text.is_more_prominent(name)
    price_tops = [
        price.top
        for price in prices
        if name.left - name.height < price.right and price.center_x < text.left and price.is_within_lines(text, 12)
    ]
    has_price_column = max(price_tops, default=0) - min(price_tops, default=0) > name.height / 2
    return (is_level or name.is_more_prominent(text)) and not has_price_column


def _is_aligned_below(element: Element, text: TextBox) -> bool:
    """Whether a price or label is aligned under text, as the last line of a dish in text's column."""
    box = element.box
    is_aligned = min(abs(text.left - box.left), abs(text.center_x - box.center_x)) < box.height
    is_wider = text.right - text.left > 1.5 * (box.right - box.left)
    return is_aligned and is_wider and text.center_y < box.top and text.is_within_lines(box, 4)


def _link_adjacent_rows(rows: list[Row]) -> None:
    bounds = [row.bounds for row in rows]
    for index, row in enumerate(rows):
        above_indices = (other for other in reversed(range(index)) if bounds[index].is_directly_below(bounds[other]))
        if (above_index := next(above_indices, None)) is not None:
            row.above = rows[above_index]
            row.above.below = row.above.below or row
