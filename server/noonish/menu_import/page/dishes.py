"""Assembly of each card's name, sizes and category into a dish."""

from collections.abc import Iterator

from noonish.menu_import.dishes import Dish
from noonish.menu_import.page.cards import Card, find_cards, find_category_indices
from noonish.menu_import.page.markup import Role
from noonish.menu_import.page.name_selector import NameSelector, is_column_title
from noonish.menu_import.page.tokens import Token
from noonish.menu_import.page.variants import SizeHeader, mark_variant_labels, read_variants
from noonish.menu_import.text.names import parse_dish_number
from noonish.menu_import.text.segments import Kind
from noonish.menu_import.text.variants import Variant
from noonish.menu_import.text.vocabulary import is_set_menu

_MIN_PARALLEL_LINE_COUNT = 3


def find_page_dishes(tokens: list[Token]) -> Iterator[Dish]:
    mark_variant_labels(tokens)
    cards = find_cards(tokens)
    category_indices = find_category_indices(tokens, cards)
    selector = NameSelector(tokens, category_indices)
    category: str | None = None
    header = SizeHeader()
    for card_index, card in enumerate(cards):
        start = cards[card_index - 1].indices.stop if card_index else 0
        stop = cards[card_index + 1].indices.start if card_index + 1 < len(cards) else len(tokens)
        if (name_index := selector.select_index(card, start)) is None:
            continue
        for index in range(start, name_index):
            if (index in category_indices or tokens[index].is_major_heading) and not is_column_title(tokens, index):
                category = tokens[index].text
        header.update(tokens[start:name_index])
        variants = read_variants(tokens, card, header)
        name = tokens[name_index]
        following_tokens = tokens[max(card.price_indices.stop, name_index + 1) : stop]
        is_section = name_index in category_indices or name.is_major_heading
        if parallel_names := _find_parallel_names(tokens, card):
            for text, variant in zip(parallel_names, variants, strict=False):
                yield Dish(text, [Variant(variant.price_cents)], category)
        elif section_names := _find_section_names(name, following_tokens, is_section):
            yield from (Dish(section_name, variants, name.text) for section_name in section_names)
        else:
            yield Dish(name.text, variants, category, _find_number(tokens, card, name_index))


def _find_parallel_names(tokens: list[Token], card: Card) -> list[str]:
    """List the lines of a block of names that is followed by a block with as many lines of prices."""
    prices = tokens[card.price_indices.start : card.price_indices.stop]
    names = tokens[max(card.price_indices.start - len(prices), 0) : card.price_indices.start]
    for block, kind in ((names, Kind.TEXT), (prices, Kind.PRICE)):
        line_count = len({token.line_index for token in block if token.kind is kind})
        if line_count < max(len(prices), _MIN_PARALLEL_LINE_COUNT) or len({token.markup for token in block}) > 1:
            return []
    return [name.text for name in names] if names[0].cohesion < names[1].cohesion else []


def _find_number(tokens: list[Token], card: Card, name_index: int) -> str | None:
    previous = tokens[max(name_index - 1, 0)]
    is_adjacent = name_index - 1 in card.indices or previous.line_index == tokens[name_index].line_index
    return parse_dish_number(previous.text) if previous.kind is Kind.NUMBER and is_adjacent else None


def _find_section_names(heading: Token, following_tokens: list[Token], is_section: bool) -> list[str]:
    """List the unpriced dishes under a heading such as `Pizzas 9 €`.

    Unless is_section, only titles count, because a list under a dish holds its ingredients.
    """
    if is_set_menu(heading.text) or not (is_section or heading.markup.is_heading):
        return []
    candidates = []
    for token in following_tokens:
        markup = token.markup
        is_next_heading = markup.is_heading and markup.heading_level <= heading.markup.heading_level
        if is_next_heading or token.cohesion[0] < heading.cohesion[0]:
            break
        is_list_entry = markup.is_emphasized or markup.selector[-1].startswith("li.")
        if token.kind is Kind.TEXT and (markup.role is Role.TITLE or (is_section and is_list_entry)):
            candidates.append(token)
    names = [token.text for token in candidates if token.markup.selector == candidates[0].markup.selector]
    return names if len(names) > 1 else []
