import pytest

from noonish.errors import ApiError
from tests.menu_import.documents import (
    TWO_COLUMN_PRICES,
    TWO_COLUMN_TEXTS,
    build_pdf,
    draw_flyer,
    encode_image,
    extract_items,
    extract_prices,
)


def extract_row_prices(*rows):
    """Lay out rows of (font size, text, *prices) in one column."""
    texts = [
        (x, 40 + 16 * index, size, cell)
        for index, (size, *cells) in enumerate(rows)
        for x, cell in zip((40, 240, 300), cells, strict=False)
    ]
    return extract_prices(build_pdf(texts))


def test_columns_are_read_separately():
    assert extract_prices(build_pdf(TWO_COLUMN_TEXTS)) == TWO_COLUMN_PRICES


def test_category_is_the_heading_of_the_same_column():
    items = extract_items(build_pdf(TWO_COLUMN_TEXTS))

    assert [item.category for item in items] == ["Starters"] * 3 + ["Desserts"] * 2


def test_sizes_come_from_the_header_above_the_prices():
    prices = extract_row_prices((12, "", "26 cm", "32 cm"), (12, "Funghi", "7,50", "9,50"))

    assert prices == {"Funghi (26 cm)": 750, "Funghi (32 cm)": 950}


def test_sizes_on_their_own_rows_belong_to_the_dish_above():
    prices = extract_row_prices((12, "Fries"), (12, "small", "3,00"), (12, "large", "4,50"))

    assert prices == {"Fries (small)": 300, "Fries (large)": 450}


def test_second_size_replaces_the_size_in_the_name():
    prices = extract_row_prices((12, "Cola 0,2 l", "2,50"), (12, "0,4 l", "3,90"))

    assert prices == {"Cola 0,2 l": 250, "Cola (0,4 l)": 390}


def test_wrapped_name_is_joined():
    prices = extract_row_prices((12, "Braised lamb shoulder with", "18,00"), (12, "rosemary"), (12, "Risotto", "12,00"))

    assert prices == {"Braised lamb shoulder with rosemary": 1800, "Risotto": 1200}


def test_price_beside_a_description_belongs_to_the_name_above():
    prices = extract_row_prices(
        (14, "Ramen"), (10, "Pork broth", "12,00"), (14, "Udon"), (10, "Thick noodles", "11,00")
    )

    assert prices == {"Ramen": 1200, "Udon": 1100}


def test_price_in_a_heading_applies_to_each_dish():
    prices = extract_row_prices((12, "Curry", "9,00"), (17, "Soups", "5,00"), (12, "Lentil"), (12, "Onion"))

    assert prices == {"Curry": 900, "Lentil": 500, "Onion": 500}


def test_description_that_starts_with_a_count_does_not_name_the_next_dish():
    prices = extract_row_prices((14, "Omelette", "8,00"), (10, "3 eggs and herbs"), (14, "Porridge", "6,00"))

    assert prices == {"Omelette": 800, "Porridge": 600}


def test_unreadable_price_is_null():
    assert extract_row_prices((12, "Curry", "9,00"), (12, "Ramen", "1?,5#")) == {"Curry": 900, "Ramen": None}


def test_scanned_page_is_recognized():
    assert extract_prices(encode_image(draw_flyer(TWO_COLUMN_TEXTS), "PDF")) == TWO_COLUMN_PRICES


def test_ten_pages_are_accepted():
    assert extract_prices(build_pdf(TWO_COLUMN_TEXTS, page_count=10)) == TWO_COLUMN_PRICES


def test_eleven_pages_are_refused():
    with pytest.raises(ApiError, match="menu_too_many_pages"):
        extract_items(build_pdf(TWO_COLUMN_TEXTS, page_count=11))


def test_page_without_dimensions_is_refused():
    with pytest.raises(ApiError, match="menu_unsupported_format"):
        extract_items(build_pdf(TWO_COLUMN_TEXTS).replace(b"MediaBox", b"OtherBox"))


def test_truncated_file_is_refused():
    with pytest.raises(ApiError, match="menu_unsupported_format"):
        extract_items(build_pdf(TWO_COLUMN_TEXTS)[:200])
