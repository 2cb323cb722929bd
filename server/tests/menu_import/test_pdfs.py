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


def test_scanned_page_is_recognized():
    assert extract_prices(encode_image(draw_flyer(TWO_COLUMN_TEXTS), "PDF")) == TWO_COLUMN_PRICES


def test_page_with_only_its_prices_in_the_text_layer_is_recognized():
    prices = [text for text in TWO_COLUMN_TEXTS if text[-1][0].isdigit()]
    scan = draw_flyer([text for text in TWO_COLUMN_TEXTS if text not in prices])

    assert extract_prices(build_pdf([*prices, (40, 300, 14, "Nachos 8.60")], background=scan)) == {
        **TWO_COLUMN_PRICES,
        "Nachos": 860,
    }


def test_ten_pages_are_accepted():
    assert extract_prices(build_pdf(TWO_COLUMN_TEXTS, page_count=10)) == TWO_COLUMN_PRICES


def test_eleven_pages_are_refused():
    with pytest.raises(ApiError, match="menu_too_many_pages"):
        extract_items(build_pdf(TWO_COLUMN_TEXTS, page_count=11))


def test_page_without_dimensions_is_refused():
    with pytest.raises(ApiError, match="menu_unsupported_format"):
        extract_items(build_pdf(TWO_COLUMN_TEXTS).replace(b"MediaBox", b"OtherBox"))


def test_font_without_character_widths_is_read():
    content = build_pdf([(40, 100, 14, "Nachos"), (220, 100, 14, "8.60")]).replace(b"Helvetica", b"Undefined")

    assert extract_prices(content) == {"Nachos": 860}


def test_truncated_file_is_refused():
    with pytest.raises(ApiError, match="menu_unsupported_format"):
        extract_items(build_pdf(TWO_COLUMN_TEXTS)[:200])
