"""Grouping of a page's tokens into cards and category headings.

A card is the largest element, or line, that holds one dish's prices and no others: a table row, a list item, a tile.
"""

from bisect import bisect_left
from collections import Counter
from dataclasses import dataclass
from itertools import pairwise

from noonish.menu_import.page.tokens import Token
from noonish.menu_import.text.segments import Kind

_NO_COHESION = (0, 0)


@dataclass(frozen=True)
class Card:
    """Token indices of a card, and of the prices and labels in it."""

    indices: range
    price_indices: range


def find_cards(tokens: list[Token]) -> list[Card]:
    groups = _find_price_groups(tokens)
    if not groups:
        return []
    separations = [
        min(token.cohesion for token in tokens[previous.stop : following.start + 1])
        for previous, following in pairwise(groups)
    ]
    cards = []
    for group, limits in zip(groups, pairwise([_NO_COHESION, *separations, _NO_COHESION]), strict=True):
        start, stop = group.start, group.stop
        while start > 0 and tokens[start].cohesion > max(limits):
            start -= 1
        while stop < len(tokens) and tokens[stop].cohesion > max(limits):
            stop += 1
        cards.append(Card(range(start, stop), group))
    return cards


def find_category_indices(tokens: list[Token], cards: list[Card]) -> set[int]:
    """Find emphasized texts that head several cards, and those marked up like them."""
    card_indices = {index for card in cards for index in card.indices}
    price_starts = [card.price_indices.start for card in cards]
    titles = {
        index: token.markup
        for index, token in enumerate(tokens)
        if token.kind is Kind.TEXT and token.markup.is_emphasized and not _follows_text(tokens, index)
    }
    next_by_selector: dict[tuple[str, ...], int] = {}
    next_by_level: dict[int, int] = {}
    indices = set()
    for index, markup in reversed(titles.items()):
        outer_headings = [start for level, start in next_by_level.items() if level < markup.heading_level]
        section_stop = min([next_by_selector.get(markup.selector, len(tokens)), *outer_headings])
        next_by_selector[markup.selector] = index
        if index not in card_indices:
            next_by_level[markup.heading_level] = index
            if bisect_left(price_starts, section_stop) - bisect_left(price_starts, index) > 1:
                indices.add(index)

    title_counts = Counter(markup.selector for markup in titles.values())
    category_counts = Counter(titles[index].selector for index in indices)
    selectors = {selector for selector, count in category_counts.items() if 2 * count >= title_counts[selector]}
    return indices | {index for index, markup in titles.items() if markup.selector in selectors}


def _follows_text(tokens: list[Token], index: int) -> bool:
    previous = tokens[index - 1]
    return index > 0 and previous.kind is Kind.TEXT and previous.line_index == tokens[index].line_index


def _find_price_groups(tokens: list[Token]) -> list[range]:
    """Find the runs of prices and labels that contain a price."""
    runs: list[range] = []
    for index, token in enumerate(tokens):
        if token.kind not in (Kind.PRICE, Kind.LABEL):
            continue
        if runs and runs[-1].stop == index and not _leads_next_dish(tokens, index):
            runs[-1] = range(runs[-1].start, index + 1)
        else:
            runs.append(range(index, index + 1))
    return [_trim_run(tokens, run) for run in runs if any(tokens[index].kind is Kind.PRICE for index in run)]


def _trim_run(tokens: list[Token], run: range) -> range:
    """Drop labels on lines after the last price, which are a header, and above a sole price, which describe it."""
    prices = [tokens[index] for index in run if tokens[index].kind is Kind.PRICE]
    first_line_index = prices[0].line_index if len(prices) == 1 else 0
    name_line_index = tokens[run.start - 1].line_index
    indices = [
        index
        for index in run
        if first_line_index <= tokens[index].line_index <= prices[-1].line_index
        or tokens[index].line_index == name_line_index
    ]
    return range(indices[0], indices[-1] + 1)


def _leads_next_dish(tokens: list[Token], index: int) -> bool:
    """Whether tokens[index] starts a line that goes on with text, as the size in `0,3 l | Cola | 2,50` does."""
    return (
        index + 1 < len(tokens)
        and tokens[index + 1].kind is Kind.TEXT
        and tokens[index - 1].line_index != tokens[index].line_index == tokens[index + 1].line_index
    )
