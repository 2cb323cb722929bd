"""Dishes in a page's schema.org data, as JSON-LD or microdata."""

import json
from collections.abc import Iterator
from contextlib import suppress
from html import unescape

from bs4 import Tag

from noonish.menu_import.dishes import Dish
from noonish.menu_import.text.names import normalize_text
from noonish.menu_import.text.prices import find_prices
from noonish.menu_import.text.variants import Variant


def find_structured_dishes(document: Tag) -> list[Dish]:
    dishes: list[Dish] = []
    for script in document.find_all("script", type="application/ld+json"):
        # Invalid JSON is common, and the visible menu is still worth reading.
        with suppress(ValueError, RecursionError):
            dishes.extend(_read_json_node(json.loads(script.get_text(), strict=False), None))
    for element in document.find_all(itemtype=["http://schema.org/MenuItem", "https://schema.org/MenuItem"]):
        name, price = _read_property(element, "name"), _read_property(element, "price")
        dishes.append(Dish(name, [Variant(_parse_price(price))]))
    return dishes


def _read_json_node(node: object, category: str | None) -> Iterator[Dish]:
    if isinstance(node, list):
        for child in node:
            yield from _read_json_node(child, category)
    elif isinstance(node, dict):
        node_type, name = str(node.get("@type")), _read_text(node.get("name"))
        if "MenuItem" in node_type or "Product" in node_type:
            yield Dish(name, _read_offers(node.get("offers", {"price": node.get("price")})), category)
        else:
            yield from _read_json_node(list(node.values()), name if "MenuSection" in node_type else category)


def _read_offers(offers: object) -> list[Variant]:
    return [
        Variant(_parse_price(_read_text(offer.get("price"))), _read_text(offer.get("name")))
        for offer in (offers if isinstance(offers, list) else [offers])
        if isinstance(offer, dict)
    ] or [Variant(None)]


def _read_property(element: Tag, property_name: str) -> str:
    child = element.find(itemprop=property_name)
    return _read_text(child.get("content") or child.get_text()) if isinstance(child, Tag) else ""


def _read_text(value: object) -> str:
    return normalize_text(unescape(str(value))) if isinstance(value, str | int | float) else ""


def _parse_price(text: str) -> int | None:
    prices = find_prices(f"€{text}")
    return prices[0].cents if len(prices) == 1 else None
