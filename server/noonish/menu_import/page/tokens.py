"""Splitting of a page's cells into prices, size labels, dish numbers and other text."""

import re
from dataclasses import dataclass, replace

from noonish.menu_import.page.cells import Cell
from noonish.menu_import.page.markup import Role
from noonish.menu_import.text.names import normalize_text
from noonish.menu_import.text.prices import Price, find_bare_prices, find_prices, uses_bare_prices
from noonish.menu_import.text.segments import Kind, classify_text, split_segments
from noonish.menu_import.text.vocabulary import is_charge

# Matches two cells, joined by a newline, of a price such as `<i>€</i><b>7</b><small>,50</small>`.
_SPLIT_PRICE = re.compile(r"€\n\d.*|€?[\d.,]+\n€|€? ?\d+(?:\n[.,]|[.,]\n)[\d-]+ ?€?")


@dataclass
class Token(Cell):
    kind: Kind
    cents: int | None

    @property
    def is_major_heading(self) -> bool:
        return self.kind is Kind.TEXT and self.markup.is_emphasized and self.markup.heading_level <= 2


def tokenize_cells(raw_cells: list[Cell]) -> list[Token]:
    cells = _join_split_cells([replace(cell, text=normalize_text(cell.text)) for cell in raw_cells])
    cell_prices = list(zip(cells, _find_cell_prices(cells), strict=True))
    is_inline = [_is_inline_price(cell, prices[0]) for cell, prices in cell_prices if prices]
    has_price_elements = sum(is_inline) < len(is_inline) / 3

    tokens: list[Token] = []
    cohesions: list[tuple[int, int]] = []
    for cell, prices in cell_prices:
        cohesions.append(cell.cohesion)
        if prices and _is_remark(cell, prices, has_price_elements):
            continue
        for segment in split_segments(cell.text, prices):
            cohesion = min(cohesions, default=(cell.markup.depth, 0))
            tokens.append(Token(segment.text, cell.markup, cell.line_index, cohesion, segment.kind, segment.cents))
            cohesions.clear()
    return tokens


def _join_split_cells(cells: list[Cell]) -> list[Cell]:
    joined_cells = cells[:1]
    for cell in cells[1:]:
        previous = joined_cells[-1]
        is_same_line = previous.line_index == cell.line_index
        if is_same_line and _SPLIT_PRICE.fullmatch(f"{previous.text}\n{cell.text}"):
            previous.text += cell.text
        elif is_same_line and _continues_title(previous, cell):
            previous.text += f" {cell.text}"
        else:
            joined_cells.append(cell)
    return joined_cells


def _continues_title(title: Cell, cell: Cell) -> bool:
    """Whether cell is only a typographic accent: `Curry <i>(vegan)</i>`, `<h2>Our <em>Classics</em></h2>`."""
    if cell.markup.depth <= title.markup.depth or cell.markup.selector[-1] not in ("em.", "i.", "span."):
        return False
    return bool(re.fullmatch(r"\(\D+\)|[^\W\d]+" if title.markup.is_heading else r"\(\D+\)", cell.text))


def _find_cell_prices(cells: list[Cell]) -> list[list[Price]]:
    """Accept a bare `12` in a price element, or at a line's end on a page that prints its prices that way."""
    explicit_prices = [find_prices(cell.text) for cell in cells]
    last_cells = {cell.line_index: cell for cell in cells}
    has_bare_prices = uses_bare_prices([cell.text for cell in last_cells.values()], sum(map(len, explicit_prices)))
    for cell, prices in zip(cells, explicit_prices, strict=True):
        accepts_bare_price = cell.markup.role is Role.PRICE or (has_bare_prices and last_cells[cell.line_index] is cell)
        if accepts_bare_price and len(bare_prices := find_bare_prices(cell.text)) > len(prices):
            prices[:] = bare_prices
    return explicit_prices


def _is_inline_price(cell: Cell, price: Price) -> bool:
    return classify_text(cell.text[: price.start].strip()) is Kind.TEXT and not price.is_surcharge


def _is_remark(cell: Cell, prices: list[Price], has_price_elements: bool) -> bool:
    """Whether cell mentions an amount without offering a dish for it."""
    if all(price.is_surcharge for price in prices):
        return not cell.markup.is_emphasized
    is_detail = has_price_elements and cell.markup.role is Role.DETAIL and _is_inline_price(cell, prices[0])
    return is_detail or is_charge(cell.text[: prices[0].start].partition("(")[0])
