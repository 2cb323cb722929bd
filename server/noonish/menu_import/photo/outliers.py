"""Removal of recognized prices that do not fit the rest of the menu, although all readings agree on them."""

from collections.abc import Iterator
from dataclasses import replace

from noonish.menu_import.dishes import Dish

_MAX_UPPER_QUARTILE_RATIO = 4
_MIN_COMPARISON_COUNT = 2
_CENT_STEP = 5


def clear_outlier_prices(dishes: list[Dish]) -> Iterator[Dish]:
    for dish in dishes:
        others = [other for other in dishes if other is not dish]
        section = [other for other in others if other.category == dish.category]
        variants = [
            replace(variant, price_cents=None)
            if (cents := variant.price_cents) and (_is_too_high(cents, section) or _has_unusual_cents(cents, others))
            else variant
            for variant in dish.variants
        ]
        yield replace(dish, variants=variants)


def _is_too_high(cents: int, section: list[Dish]) -> bool:
    """Whether cents suggests a lost decimal separator, as in 19 for `1,9`. Each dish counts with its largest size."""
    prices = sorted(max(dish_prices) for dish in section if (dish_prices := _list_prices(dish)))
    return len(prices) >= _MIN_COMPARISON_COUNT and cents > _MAX_UPPER_QUARTILE_RATIO * prices[3 * len(prices) // 4]


def _has_unusual_cents(cents: int, others: list[Dish]) -> bool:
    """Whether cents suggests a misread digit, as 3.09 does on a menu of round prices."""
    prices = [price for dish in others for price in _list_prices(dish)]
    is_round_menu = len(prices) >= _MIN_COMPARISON_COUNT and all(price % _CENT_STEP == 0 for price in prices)
    return is_round_menu and cents % _CENT_STEP != 0


def _list_prices(dish: Dish) -> list[int]:
    return [variant.price_cents for variant in dish.variants if variant.price_cents]
