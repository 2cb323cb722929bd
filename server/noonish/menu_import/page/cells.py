"""Flattening of an HTML document into text cells that remember their markup."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from bs4.element import NavigableString, PageElement, Tag

from noonish.menu_import.page.markup import INLINE_TAGS, Markup, derive_markup, is_formatting_only, is_skipped


@dataclass
class Cell:
    """A run of text.

    cohesion orders how closely it is tied to the previous cell: by the depth of their lowest common ancestor, then by
    the negated count of line breaks between them.
    """

    text: str
    markup: Markup
    line_index: int
    cohesion: tuple[int, int]


def read_cells(document: Tag) -> list[Cell]:
    """Walk document without recursion, because unclosed tags can nest thousands of levels deep."""
    writer = _CellWriter()
    stack: list[tuple[Tag, Markup, Iterator[PageElement]]] = [(document, Markup(), iter(document.children))]
    while stack:
        tag, markup, children = stack[-1]
        child = next(children, None)
        if child is None:
            stack.pop()
            writer.write_boundary(tag, len(stack))
        elif type(child) is NavigableString and tag.name == "pre":
            for line in child.splitlines():
                writer.write_text(line, markup, len(stack))
                writer.write_boundary(tag, len(stack))
        elif type(child) is NavigableString:
            writer.write_text(child, markup, len(stack))
        elif isinstance(child, Tag) and child.name == "br":
            writer.write_boundary(child, len(stack))
        elif isinstance(child, Tag) and child.name == "sup":
            writer.write_superscript(child.get_text().strip())
        elif isinstance(child, Tag) and not is_skipped(child):
            writer.write_boundary(child, len(stack))
            child_markup = derive_markup(child, markup, writer.advance_column(child, markup))
            stack.append((child, child_markup, iter(child.children)))
    return writer.cells


class _CellWriter:
    def __init__(self) -> None:
        self.cells: list[Cell] = []
        self._is_cell_open = False
        self._line_index = 0
        self._break_count = 0
        self._common_depth = 0
        self._next_column = 0

    def write_text(self, text: str, markup: Markup, depth: int) -> None:
        if self._is_cell_open:
            self.cells[-1].text += text
        elif text.strip():
            self.cells.append(Cell(str(text), markup, self._line_index, (self._common_depth, -self._break_count)))
            self._is_cell_open, self._break_count, self._common_depth = True, 0, depth

    def write_superscript(self, text: str) -> None:
        """Keep raised cents and currency signs. Other superscripts are allergen marks."""
        if self.cells and re.search(r"\d[.,€]?\s*$", self.cells[-1].text) and re.fullmatch(r"[.,]?\d\d ?€?|€", text):
            euros = self.cells[-1].text.rstrip().rstrip(".,€")
            self.cells[-1].text = f"{euros}€" if text == "€" else f"{euros},{text.lstrip('.,')}"

    def write_boundary(self, tag: Tag, depth: int) -> None:
        self._common_depth = min(self._common_depth, depth)
        if not is_formatting_only(tag):
            self._is_cell_open = False
        if tag.name not in INLINE_TAGS:
            self._break_count = min(self._break_count + 1, 2) if tag.name == "br" else 1
            self._line_index += 1

    def advance_column(self, tag: Tag, markup: Markup) -> int | None:
        """Return the index of the table column that contains tag."""
        if tag.name == "tr":
            self._next_column = 0
        if tag.name not in ("td", "th"):
            return markup.table_column
        column, span = self._next_column, str(tag.get("colspan", ""))
        self._next_column += int(span) if re.fullmatch(r"\d\d?", span) else 1
        return column
