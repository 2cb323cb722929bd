"""Selection of each card's name, sizes and category."""

from collections.abc import Iterator

from noonish.menu_import.dishes import Dish
from noonish.menu_import.page.cards import Card, find_cards, find_category_indices
from noonish.menu_import.page.markup import Role
from noonish.menu_import.page.tokens import Token
from noonish.menu_import.page.variants import SizeHeader, read_variants
from noonish.menu_import.text.names import parse_dish_number, split_dish_number
from noonish.menu_import.text.segments import Kind
from noonish.menu_import.text.vocabulary import is_description, is_set_menu

_NAME_RANK_BY_ROLE = {Role.TITLE: 3, Role.BOLD: 2, Role.PLAIN: 1, Role.PRICE: 1, Role.DETAIL: 0}
_MAX_PRECEDING_TEXT_COUNT = 4


def find_page_dishes(tokens: list[Token]) -> Iterator[Dish]:
    cards = find_cards(tokens)
    category_indices = find_category_indices(tokens, cards)
    category: str | None = None
    header = SizeHeader()
    for card_index, card in enumerate(cards):
        start = cards[card_index - 1].indices.stop if card_index else 0
        stop = cards[card_index + 1].indices.start if card_index + 1 < len(cards) else len(tokens)
        name_index = _select_name_index(tokens, card, start, category_indices)
        if name_index is None:
            continue
        for index in range(start, name_index):
            if index in category_indices and not _is_column_title(tokens, index):
                category = tokens[index].text
        header.update(tokens[start:name_index])
        variants = read_variants(tokens[card.price_indices.start : card.price_indices.stop], header)
        name = tokens[name_index]
        is_priced_heading = name.markup.is_heading and tokens[card.price_indices.start].line_index == name.line_index
        section_names = []
        if (is_priced_heading or name_index in category_indices) and not is_set_menu(name.text):
            section_names = _find_section_names(name, tokens[max(card.price_indices.stop, name_index + 1) : stop])
        if section_names:
            yield from (Dish(section_name, variants, name.text) for section_name in section_names)
        else:
            yield Dish(name.text, variants, category, _find_number(tokens, card, name_index))


def _select_name_index(tokens: list[Token], card: Card, start: int, category_indices: set[int]) -> int | None:
    """Select the most name-like text of card, or a better one between index start and card."""

    def rank_name(index: int) -> tuple[bool, int, bool, bool]:
        token = tokens[index]
        has_number = split_dish_number(token.text, requires_delimiter=True)[0] is not None
        role_rank = _NAME_RANK_BY_ROLE[token.markup.role]
        return index not in category_indices, role_rank, has_number, not is_description(token.text)

    inner_indices = [index for index in card.indices if tokens[index].kind is Kind.TEXT]
    inner_index = max(inner_indices, key=lambda index: rank_name(index)[:3], default=None)
    outer_indices = _list_preceding_texts(tokens, range(start, card.indices.start), category_indices)
    outer_index = max(outer_indices, key=rank_name, default=None)
    if inner_index is None or outer_index is None:
        return outer_index if inner_index is None else inner_index
    inner, outer = tokens[inner_index], tokens[outer_index]
    is_candidate = outer.markup.is_emphasized or (is_description(inner.text) and not is_description(outer.text))
    is_better = not inner.markup.is_emphasized and is_candidate and rank_name(outer_index) > rank_name(inner_index)
    return outer_index if is_better else inner_index


def _list_preceding_texts(tokens: list[Token], indices: range, category_indices: set[int]) -> list[int]:
    """List the last few text indices, from the last title on."""
    text_indices = [index for index in indices if tokens[index].kind is Kind.TEXT][-_MAX_PRECEDING_TEXT_COUNT:]
    titles = [index for index in text_indices if index in category_indices or tokens[index].markup.role is Role.TITLE]
    return [index for index in text_indices if index >= max(titles, default=0) and not _is_column_title(tokens, index)]


def _is_column_title(tokens: list[Token], index: int) -> bool:
    token = tokens[index]
    return any(part.startswith("th.") for part in token.markup.selector) and any(
        neighbor.line_index == token.line_index and neighbor.markup.table_column != token.markup.table_column
        for neighbor in tokens[max(index - 1, 0) : index + 2]
        if neighbor.kind is Kind.TEXT
    )


def _find_number(tokens: list[Token], card: Card, name_index: int) -> str | None:
    previous = tokens[max(name_index - 1, 0)]
    is_adjacent = name_index - 1 in card.indices or previous.line_index == tokens[name_index].line_index
    return parse_dish_number(previous.text) if previous.kind is Kind.NUMBER and is_adjacent else None


def _find_section_names(heading: Token, following_tokens: list[Token]) -> list[str]:
    """List the unpriced dishes under a heading such as `Pizzas 9 €`: repeated titles or list items."""
    candidates = []
    for token in following_tokens:
        is_next_heading = token.markup.is_heading and token.markup.heading_level <= heading.markup.heading_level
        if is_next_heading or token.cohesion[0] < heading.cohesion[0]:
            break
        if token.kind is Kind.TEXT and (token.markup.is_emphasized or token.markup.selector[-1].startswith("li.")):
            candidates.append(token)
    names = [token.text for token in candidates if token.markup.selector == candidates[0].markup.selector]
    return names if len(names) > 1 else []
