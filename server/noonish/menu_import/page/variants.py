"""Pairing of a card's prices with their labels, from the card itself or from a header above it."""

from dataclasses import dataclass, field

from noonish.menu_import.page.tokens import Token
from noonish.menu_import.text.segments import Kind
from noonish.menu_import.text.sizes import find_size_labels, is_size
from noonish.menu_import.text.variants import Variant, apply_header_labels, pair_variants


@dataclass
class SizeHeader:
    """The most recent list of sizes, and the most recent titles of table columns."""

    labels: list[str] = field(default_factory=list)
    label_by_column: dict[int | None, str] = field(default_factory=dict)

    def update(self, tokens: list[Token]) -> None:
        """Take the labels from tokens, which lie between two dishes."""
        labels = list(dict.fromkeys(label for token in tokens for label in find_size_labels(token.text)))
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


def read_variants(tokens: list[Token], header: SizeHeader) -> list[Variant]:
    variants = pair_variants([(token.kind, token.text, token.cents) for token in tokens])
    return apply_header_labels(variants, header.get_labels([token for token in tokens if token.kind is Kind.PRICE]))
