"""Conversion of the dishes found in a page, photo or PDF into menu items."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace

from noonish.limits import MAX_AMOUNT_CENTS, MAX_MENU_ITEMS, MAX_NAME_LENGTH
from noonish.menu_import.schemas import ImportedMenuItem
from noonish.menu_import.text.names import clean_name, split_dish_number, strip_decoration
from noonish.menu_import.text.sizes import is_size, split_label_list, split_trailing_size
from noonish.menu_import.text.variants import Variant
from noonish.menu_import.text.vocabulary import has_word, is_charge, is_order_terms_heading

_MAX_LABEL_LENGTH = 40
_MAX_TEXT_LENGTH = 300
_MAX_UNLABELED_PRICE_COUNT = 5


@dataclass(frozen=True)
class Dish:
    """A dish as printed: text may still contain its number, allergen marks and description."""

    text: str
    variants: list[Variant]
    category: str | None = None
    number: str | None = None


def build_items(found_dishes: Iterable[Dish]) -> list[ImportedMenuItem]:
    """Build one item per dish and size, without duplicates."""
    dishes = [dish for dish in found_dishes if _is_plausible(dish)]
    leading_numbers = {split_dish_number(dish.text)[0] for dish in dishes} - {None}
    is_numbered = len(leading_numbers) > max(1, len(dishes) / 4)
    items = {
        (item.name.casefold(), item.price_cents, item.category, item.dish_number): item
        for dish in dishes
        for item in _build_dish_items(dish if dish.number else _extract_number(dish, is_numbered))
    }
    return list(items.values())[:MAX_MENU_ITEMS]


def _is_plausible(dish: Dish) -> bool:
    """Reject paragraphs, and a column of prices that belongs to several dishes."""
    unlabeled_count = sum(not variant.label for variant in dish.variants)
    return len(dish.text) <= _MAX_TEXT_LENGTH and unlabeled_count <= _MAX_UNLABELED_PRICE_COUNT


def _extract_number(dish: Dish, is_numbered: bool) -> Dish:
    number, text = split_dish_number(strip_decoration(dish.text), requires_delimiter=not is_numbered)
    return replace(dish, text=text, number=number)


def _build_dish_items(dish: Dish) -> Iterator[ImportedMenuItem]:
    text, labels = dish.text, [variant.label for variant in dish.variants]
    if len(labels) > 1 and labels[1] and not labels[0]:
        text, labels[0] = split_trailing_size(text)
    elif is_size(labels[0]):
        text = split_trailing_size(text)[0]
    elif len(labels) > 1 and not any(labels):
        text, labels = split_label_list(strip_decoration(text), len(labels))
    if not any(labels) and len({variant.price_cents for variant in dish.variants}) > 1:
        labels = [str(index + 1) for index in range(len(labels))]
    name, category = clean_name(text), clean_name((dish.category or "")[:MAX_NAME_LENGTH])
    if not has_word(name) or name.endswith("?") or is_charge(name) or is_order_terms_heading(category):
        return
    for variant, label in zip(dish.variants, labels, strict=True):
        if variant.price_cents == 0:
            continue
        yield ImportedMenuItem(
            name=_format_name(name, label),
            price_cents=variant.price_cents if (variant.price_cents or 0) <= MAX_AMOUNT_CENTS else None,
            category=category or None,
            dish_number=dish.number,
        )


def _format_name(name: str, label: str) -> str:
    label = strip_decoration(re.sub(r"[()]", "", label))[:_MAX_LABEL_LENGTH]
    suffix = f" ({label})" if label and label != name else ""
    return name[: MAX_NAME_LENGTH - len(suffix)].rstrip() + suffix
