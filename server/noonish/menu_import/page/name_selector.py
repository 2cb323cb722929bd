"""Selection of the text that names a card's dish."""

from noonish.menu_import.page.cards import Card
from noonish.menu_import.page.markup import Role
from noonish.menu_import.page.tokens import Token
from noonish.menu_import.text.names import split_dish_number
from noonish.menu_import.text.segments import Kind
from noonish.menu_import.text.vocabulary import is_description

_RANK_BY_ROLE = {Role.TITLE: 3, Role.BOLD: 2, Role.PLAIN: 1, Role.PRICE: 1, Role.DETAIL: 0}
_MAX_PRECEDING_TEXT_COUNT = 4


class NameSelector:
    """Selects names card by card, in document order."""

    def __init__(self, tokens: list[Token], category_indices: set[int]) -> None:
        self._tokens = tokens
        self._category_indices = category_indices
        self._previous_distance = 0

    def select_index(self, card: Card, start: int) -> int | None:
        """Select the most name-like text of card, or a better one between index start and card."""
        inner_index = max(self._list_texts(card.indices), key=self._rank_markup, default=None)
        outer_index = self._select_preceding_index(range(start, card.indices.start))
        if inner_index is None or (outer_index is not None and self._outranks_inner_text(outer_index, inner_index)):
            return outer_index
        return inner_index

    def _select_preceding_index(self, indices: range) -> int | None:
        """Select among the last few texts, from the last title on. Ties go to the previous name's position."""
        texts = self._list_texts(indices)[-_MAX_PRECEDING_TEXT_COUNT:]
        first_index = max(filter(self._is_title, texts), default=0)
        index = max(
            (index for index in texts if index >= first_index and not is_column_title(self._tokens, index)),
            key=lambda index: (self._rank_text(index), indices.stop - index == self._previous_distance),
            default=None,
        )
        if index is not None and (first_index or not self._previous_distance):
            self._previous_distance = indices.stop - index
        return index

    def _outranks_inner_text(self, outer_index: int, inner_index: int) -> bool:
        inner, outer = self._tokens[inner_index], self._tokens[outer_index]
        if inner.markup.is_emphasized or self._rank_text(outer_index) <= self._rank_text(inner_index):
            return False
        return is_description(inner.text) or (outer.markup.is_emphasized and not outer.is_major_heading)

    def _list_texts(self, indices: range) -> list[int]:
        return [index for index in indices if self._tokens[index].kind is Kind.TEXT]

    def _is_title(self, index: int) -> bool:
        """Whether a title starts at index. An element nested in a title, after its text, starts none."""
        previous, token = self._tokens[index - 1], self._tokens[index]
        is_nested = previous.markup.role is Role.TITLE and previous.line_index == token.line_index
        return index in self._category_indices or (token.markup.role is Role.TITLE and not is_nested)

    def _rank_markup(self, index: int) -> tuple[int, ...]:
        token = self._tokens[index]
        has_number = split_dish_number(token.text, requires_delimiter=True)[0] is not None
        return index not in self._category_indices, _RANK_BY_ROLE[token.markup.role], has_number

    def _rank_text(self, index: int) -> tuple[int, ...]:
        return *self._rank_markup(index), not is_description(self._tokens[index].text)


def is_column_title(tokens: list[Token], index: int) -> bool:
    token = tokens[index]
    return any(part.startswith("th.") for part in token.markup.selector) and any(
        neighbor.line_index == token.line_index and neighbor.markup.table_column != token.markup.table_column
        for neighbor in tokens[max(index - 1, 0) : index + 2]
        if neighbor.kind is Kind.TEXT
    )
