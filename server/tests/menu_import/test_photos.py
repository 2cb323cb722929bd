import numpy as np
import pytest
from PIL import ExifTags, Image, ImageDraw

from noonish.errors import ApiError
from noonish.menu_import.photo.ink import compute_ink_layers, find_glyphs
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


def test_price_far_above_its_section_is_null():
    assert extract_added_prices((40, 210, 14, "Nachos"), (220, 210, 14, "86")) == {"Nachos": None}


def test_price_of_twice_its_section_is_kept():
    assert extract_added_prices((40, 210, 14, "Nachos"), (220, 210, 14, "14.50")) == {"Nachos": 1450}


def test_only_price_with_uneven_cents_is_null():
    assert extract_added_prices((40, 210, 14, "Nachos"), (220, 210, 14, "8.09")) == {"Nachos": None}


def test_recurring_uneven_cents_are_kept():
    prices = extract_added_prices((40, 210, 14, "Nachos 8.99"), (40, 240, 14, "Olives 3.49"))

    assert prices == {"Nachos": 899, "Olives": 349}


@pytest.mark.parametrize(("size", "expected_size"), [("0,51", "0,5l"), ("25c1", "25cl")])
def test_digit_one_after_a_volume_is_its_unit(size, expected_size):
    prices = extract_added_prices((40, 210, 14, f"Cider {size}"), (220, 210, 14, "4.20"))

    assert prices == {f"Cider {expected_size}": 420}


def test_letters_that_resemble_one_euro_are_a_price():
    assert extract_added_prices((40, 210, 14, "Butter"), (220, 210, 14, "IE")) == {"Butter": 100}


def test_degree_sign_after_cents_is_a_raised_euro_sign():
    assert extract_added_prices((40, 210, 14, "Nachos 8.60° each")) == {"Nachos": 860}


def test_letters_after_descenders_are_not_superscripts():
    assert extract_added_prices((40, 210, 14, "pappardelle"), (220, 210, 14, "8.60")) == {"pappardelle": 860}


@pytest.mark.parametrize(("fill", "expected_glyph_count"), [("white", 1), ("black", 0)])
def test_small_bold_letter_o_is_a_glyph_and_a_dot_is_not(fill, expected_glyph_count):
    image = Image.new("L", (200, 200), "white")
    ImageDraw.Draw(image).ellipse((100, 100, 112, 112), fill, "black", width=5)

    dark_glyphs, _ = find_glyphs(compute_ink_layers(np.asarray(image)))

    assert len(dark_glyphs) == expected_glyph_count


@pytest.mark.parametrize("size", [(800, 600), (1, 1), (5000, 2)])
def test_blank_image_has_no_menu(size):
    with pytest.raises(ApiError, match="menu_not_found"):
        extract_prices(encode_image(Image.new("RGB", size, "white")))
