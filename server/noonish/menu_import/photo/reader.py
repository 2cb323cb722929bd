"""Reading of a photo, scan or screenshot."""

from noonish.images import decode_image
from noonish.menu_import.dishes import build_items
from noonish.menu_import.layout.dishes import find_layout_dishes
from noonish.menu_import.photo.geometry import WORKING_SIZE
from noonish.menu_import.photo.recognition import recognize_photo
from noonish.menu_import.results import ExtractionResult


def read_photo(content: bytes) -> ExtractionResult:
    boxes = recognize_photo(decode_image(content, WORKING_SIZE))
    return ExtractionResult(items=build_items(find_layout_dishes(boxes)))
