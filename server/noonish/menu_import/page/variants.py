"""Pairing of a card's prices with their labels, from the card itself or from a header above it."""

from collections import Counter
from dataclasses import dataclass, field
from itertools import chain, groupby, pairwise

from noonish.menu_import.page.cards import Card
from noonish.menu_import.page.markup import Role
from noonish.menu_import.page.tokens import Token
from noonish.menu_import.text.segments import Kind
from noonish.menu_import.text.sizes import SIZE, find_size_labels, is_size
from noonish.menu_import.text.variants import Variant, apply_header_labels, pair_variants
from noonish.menu_import.text.vocabulary import starts_with_connector

_MIN_REPEAT_COUNT = 3
_MAX_VARIANT_COUNT = 7


@dataclass
class SizeHeader:
    """The most recent list of sizes, and the most recent titles of table columns."""

    labels: list[str] = field(default_factory=list)
    label_by_column: dict[int | None, str] = field(default_factory=dict)

    def update(self, tokens: list[Token]) -> None:
        """Take the labels from tokens, which lie between two dishes."""
        for _, adjacent_labels in groupby((find_size_labels(token.text) for token in tokens), key=bool):
            labels = list(dict.fromkeys(chain.from_iterable(adjacent_labels)))
            if len(labels) > 1:
                self.labels = labels
        label_by_column = {token.markup.table_column: token.text for token in tokens}
        if None in label_by_column or len(label_by_column) > 1:
            self.label_by_column = label_by_column | {None: ""}

    def get_labels(self, prices: list[Token]) -> list[str]:
        column_labels = [self.label_by_column.get(price.markup.table_column, "") for price in prices]
        if len(prices) == 1:
            return column_labels if is_size(column_labels[0]) else []
        return column_labels if len(set(column_labels)) == len(prices) else self.labels


def mark_variant_labels(tokens: list[Token]) -> None:
    """Mark the texts that name a variant and are no size: `with beef`, or options that recur under many dishes."""
    price_lists = _find_price_lists(tokens)
    repeat_counts = Counter(entry.text for entries in price_lists for entry in entries)
    for entries in price_lists:
        are_options = all(
            repeat_counts[entry.text] >= _MIN_REPEAT_COUNT or starts_with_connector(entry.text) for entry in entries
        )
        is_variant_list = 1 < len(entries) <= _MAX_VARIANT_COUNT and (are_options or entries[0].kind is Kind.LABEL)
        for entry in entries:
            if is_variant_list or (entry is not entries[0] and starts_with_connector(entry.text)):
                entry.kind = Kind.LABEL


def _find_price_lists(tokens: list[Token]) -> list[list[Token]]:
    """Find runs of lines that consist of an untitled text and a price, and return their texts."""
    price_lists: list[list[Token]] = []
    for index, (token, price) in enumerate(pairwise(tokens)):
        starts_line = index == 0 or tokens[index - 1].line_index != token.line_index
        is_entry = starts_line and price.kind is Kind.PRICE and price.line_index == token.line_index
        if not is_entry or token.kind not in (Kind.TEXT, Kind.LABEL) or token.markup.role is Role.TITLE:
            continue
        if price_lists and price_lists[-1][-1] is tokens[index - 2]:
            price_lists[-1].append(token)
        elif token.kind is Kind.TEXT or tokens[index - 1].kind is not Kind.PRICE:
            price_lists.append([token])
    return price_lists


def read_variants(tokens: list[Token], card: Card, header: SizeHeader) -> list[Variant]:
    """Take the labels next to card's prices, else those of header, else the sizes that its description lists."""
    run = [tokens[index] for index in card.price_indices]
    variants = pair_variants([(token.kind, token.text, token.cents) for token in run])
    variants = apply_header_labels(variants, header.get_labels([token for token in run if token.kind is Kind.PRICE]))
    for index in card.indices:
        if len(variants) > 1 and tokens[index].markup.role is Role.DETAIL:
            variants = apply_header_labels(variants, SIZE.findall(tokens[index].text))
    return variants
