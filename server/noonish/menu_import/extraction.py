"""Extraction of menu items from a web page, a photo or a PDF file.

The readers are imported on use, so that a process loads OpenCV or pdfplumber only to read a photo or a PDF.
"""

import re

from noonish.menu_import.results import ExtractionResult
from noonish.menu_import.schemas import ImportedMenu

_IMAGE_SIGNATURE = re.compile(rb"\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP", re.DOTALL)


def extract_menu(content: bytes) -> ImportedMenu:
    """Return the items in content, or raise an ApiError that says why there are none."""
    return read_document(content).require_menu()


def is_image(content: bytes) -> bool:
    return _IMAGE_SIGNATURE.match(content) is not None


def read_document(content: bytes) -> ExtractionResult:
    if is_image(content):
        from noonish.menu_import.photo.reader import read_photo

        return read_photo(content)
    if b"%PDF-" in content[:1024]:
        from noonish.menu_import.pdf.reader import read_pdf

        return read_pdf(content)
    from noonish.menu_import.page.reader import read_page

    return read_page(content)
