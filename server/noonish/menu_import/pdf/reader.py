"""Reading of a PDF file."""

import io

import pdfplumber
from pdfplumber.page import Page
from pdfplumber.utils.exceptions import MalformedPDFException, PdfminerException

from noonish.errors import ApiError, ErrorCode
from noonish.menu_import.dishes import Dish, build_items
from noonish.menu_import.layout.dishes import find_layout_dishes
from noonish.menu_import.pdf.text_layer import read_text_layer
from noonish.menu_import.photo.geometry import WORKING_SIZE
from noonish.menu_import.photo.reader import find_photo_dishes
from noonish.menu_import.results import ExtractionResult
from noonish.menu_import.text.prices import find_prices

MAX_PAGE_COUNT = 10
_POINTS_PER_INCH = 72


def read_pdf(content: bytes) -> ExtractionResult:
    try:
        return ExtractionResult(items=build_items(_find_dishes(_list_pages(content))))
    except (MalformedPDFException, PdfminerException) as error:
        raise ApiError(ErrorCode.MENU_UNSUPPORTED_FORMAT, "the PDF file is malformed or encrypted") from error


def _list_pages(content: bytes) -> list[Page]:
    try:
        return pdfplumber.open(io.BytesIO(content)).pages
    except TypeError as error:
        # pdfplumber raises TypeError for a page without a MediaBox.
        raise MalformedPDFException from error


def _find_dishes(pages: list[Page]) -> list[Dish]:
    """Read the text layers. Unless most of their prices have a name, the text is scanned or outlined: use OCR."""
    if len(pages) > MAX_PAGE_COUNT:
        raise ApiError(ErrorCode.MENU_TOO_MANY_PAGES, f"page count {len(pages)} exceeds the limit of {MAX_PAGE_COUNT}")
    dishes: list[Dish] = []
    price_count = 0
    for page in pages:
        boxes = read_text_layer(page)
        dishes += find_layout_dishes(boxes)
        price_count += sum(len(find_prices(box.text)) for box in boxes)
        page.close()
    if 2 * sum(len(dish.variants) for dish in dishes) > price_count:
        return dishes
    return max(dishes, [dish for page in pages for dish in _recognize_page(page)], key=len)


def _recognize_page(page: Page) -> list[Dish]:
    resolution = _POINTS_PER_INCH * WORKING_SIZE / max(page.width, page.height, 1)
    return find_photo_dishes(page.to_image(resolution=resolution, antialias=True).original)
