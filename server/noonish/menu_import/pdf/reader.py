"""Reading of a PDF file."""

import io

import pdfplumber
from pdfplumber.page import Page
from pdfplumber.utils.exceptions import MalformedPDFException, PdfminerException

from noonish.errors import ApiError, ErrorCode
from noonish.menu_import.dishes import Dish, build_items
from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.layout.dishes import find_layout_dishes
from noonish.menu_import.pdf.text_layer import read_text_layer
from noonish.menu_import.photo.geometry import WORKING_SIZE
from noonish.menu_import.photo.recognition import recognize_photo
from noonish.menu_import.results import ExtractionResult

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
    """Read the text layers. If they hold no dishes, the pages are scans or outlines, and are read like photos."""
    if len(pages) > MAX_PAGE_COUNT:
        raise ApiError(ErrorCode.MENU_TOO_MANY_PAGES, f"page count {len(pages)} exceeds the limit of {MAX_PAGE_COUNT}")
    dishes: list[Dish] = []
    for page in pages:
        dishes += find_layout_dishes(read_text_layer(page))
        page.close()
    return dishes or [dish for page in pages for dish in find_layout_dishes(_recognize_page(page))]


def _recognize_page(page: Page) -> list[TextBox]:
    resolution = _POINTS_PER_INCH * WORKING_SIZE / max(page.width, page.height, 1)
    return recognize_photo(page.to_image(resolution=resolution, antialias=True).original)
