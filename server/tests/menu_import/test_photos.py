import pytest
from PIL import ExifTags, Image

from noonish.errors import ApiError
from tests.menu_import.documents import TWO_COLUMN_PRICES, TWO_COLUMN_TEXTS, draw_flyer, encode_image, extract_prices


@pytest.mark.parametrize(("background", "foreground"), [("white", "black"), ("#202020", "ivory"), ("gold", "darkred")])
def test_two_columns_on_any_background(background, foreground):
    assert extract_prices(encode_image(draw_flyer(TWO_COLUMN_TEXTS, background, foreground))) == TWO_COLUMN_PRICES


@pytest.mark.parametrize("degrees", [-7, 4, 90, 180])
def test_rotated_photo(degrees):
    photo = draw_flyer(TWO_COLUMN_TEXTS).rotate(degrees, Image.Resampling.BICUBIC, expand=True, fillcolor="gray")

    assert extract_prices(encode_image(photo)) == TWO_COLUMN_PRICES


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 5
    photo = draw_flyer(TWO_COLUMN_TEXTS).transpose(Image.Transpose.TRANSPOSE)

    assert extract_prices(encode_image(photo, exif=exif)) == TWO_COLUMN_PRICES


def test_long_screenshot_stays_legible():
    screenshot = Image.new("RGB", (1200, 9000), "white")
    screenshot.paste(draw_flyer(TWO_COLUMN_TEXTS))

    assert extract_prices(encode_image(screenshot, "PNG")) == TWO_COLUMN_PRICES


def extract_added_prices(*texts):
    prices = extract_prices(encode_image(draw_flyer([*TWO_COLUMN_TEXTS, *texts]), "PNG"))
    return {name: cents for name, cents in prices.items() if name not in TWO_COLUMN_PRICES}


def test_raised_cents_are_part_of_the_price():
    assert extract_added_prices((40, 210, 14, "Nachos"), (220, 210, 18, "8"), (232, 205, 11, "60")) == {"Nachos": 860}


def test_raised_allergen_marks_are_not_part_of_the_name():
    prices = extract_added_prices((40, 210, 14, "Nachos"), (91, 204, 8, "A,C,12"), (220, 210, 14, "8.60"))

    assert prices == {"Nachos": 860}


def test_price_without_its_decimal_separator_is_null():
    assert extract_added_prices((40, 210, 14, "Nachos"), (220, 210, 14, "860")) == {"Nachos": None}


@pytest.mark.parametrize("size", [(800, 600), (1, 1), (5000, 2)])
def test_blank_image_has_no_menu(size):
    with pytest.raises(ApiError, match="menu_not_found"):
        extract_prices(encode_image(Image.new("RGB", size, "white")))
