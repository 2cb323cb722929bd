"""Reading of an HTML page."""

import re
import warnings

from bs4 import BeautifulSoup, Tag, UnicodeDammit, UnusualUsageWarning

from noonish.errors import ApiError, ErrorCode
from noonish.limits import MAX_MENU_ITEMS
from noonish.menu_import.dishes import Dish, build_items
from noonish.menu_import.page.cells import read_cells
from noonish.menu_import.page.dishes import find_page_dishes
from noonish.menu_import.page.links import find_menu_links
from noonish.menu_import.page.structured_data import find_structured_dishes
from noonish.menu_import.page.tokens import tokenize_cells
from noonish.menu_import.results import ExtractionResult
from noonish.menu_import.text.names import clean_name, split_dish_number

# The parsed tree takes about 1 kB per tag.
_MAX_TAG_COUNT = 200_000
_MAX_SHELL_TEXT_LENGTH = 200
_EMPTY_MENU_SELECTOR = (
    ":is(div, main, section, ul):is(#root, #app, #__next, [id^=menu], [id^=speise], [id^=cart]):empty"
)


def read_page(content: bytes) -> ExtractionResult:
    document = _parse_html(content)
    cells = read_cells(document)
    dishes = _merge_dishes(list(find_page_dishes(tokenize_cells(cells))), find_structured_dishes(document))
    items = build_items(dishes)
    text_length = sum(len(cell.text.strip()) for cell in cells)
    return ExtractionResult(
        items=items,
        menu_links=find_menu_links(document),
        needs_javascript=not items and _is_script_shell(document, text_length),
    )


def _parse_html(content: bytes) -> BeautifulSoup:
    html = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"], is_html=True).unicode_markup or ""
    if "\0" in html[:1024]:
        raise ApiError(ErrorCode.MENU_UNSUPPORTED_FORMAT, "content is not a web page, an image or a PDF file")
    if html.count("<") > _MAX_TAG_COUNT:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"tag count exceeds the limit of {_MAX_TAG_COUNT}")
    with warnings.catch_warnings(action="ignore", category=UnusualUsageWarning):
        return BeautifulSoup(html, "lxml")


def _merge_dishes(visible_dishes: list[Dish], structured_dishes: list[Dish]) -> list[Dish]:
    """Add the dishes that only the structured data has. It is outdated more often than the visible text."""
    visible_names = "\n".join(_fold_text(dish.text) for dish in visible_dishes[:MAX_MENU_ITEMS])
    return visible_dishes + [
        dish
        for dish in structured_dishes
        if _get_comparable_name(dish) not in visible_names and (dish.variants[0].price_cents or not visible_dishes)
    ]


def _get_comparable_name(dish: Dish) -> str:
    return _fold_text(clean_name(split_dish_number(dish.text.partition("(")[0])[1]))


def _fold_text(text: str) -> str:
    return re.sub(r"\W", "", text).casefold()


def _is_script_shell(document: Tag, text_length: int) -> bool:
    is_unfilled = text_length < _MAX_SHELL_TEXT_LENGTH or document.select_one(_EMPTY_MENU_SELECTOR) is not None
    return is_unfilled and document.find("script") is not None
