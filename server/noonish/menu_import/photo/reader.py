"""Reading of a photo, scan or screenshot."""

from PIL import Image

from noonish.images import decode_image
from noonish.menu_import.dishes import Dish, build_items
from noonish.menu_import.layout.dishes import find_layout_dishes
from noonish.menu_import.photo.geometry import WORKING_SIZE, compute_working_size
from noonish.menu_import.photo.outliers import clear_outlier_prices
from noonish.menu_import.photo.recognition import recognize_photo
from noonish.menu_import.results import ExtractionResult


def read_photo(content: bytes) -> ExtractionResult:
    image = decode_image(content, WORKING_SIZE)
    if (working_size := compute_working_size(image)) > WORKING_SIZE:
        image = decode_image(content, working_size)
    return ExtractionResult(items=build_items(find_photo_dishes(image)))


def find_photo_dishes(image: Image.Image) -> list[Dish]:
    return list(clear_outlier_prices(find_layout_dishes(recognize_photo(image))))
