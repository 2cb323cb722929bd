"""Positioned text in a photo."""

import re
from collections import Counter

import cv2
from PIL import Image

from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.photo.crops import render_line
from noonish.menu_import.photo.geometry import convert_to_gray, find_level_lines
from noonish.menu_import.photo.language import detect_language
from noonish.menu_import.photo.lines import TextLine
from noonish.menu_import.photo.tesseract import Reading, recognize_lines
from noonish.menu_import.text.prices import find_bare_price, find_prices

_CAP_HEIGHT = 30
_SAMPLE_LINE_COUNT = 10
_MIN_UPRIGHT_CONFIDENCE = 60
_MIN_TEXT_CONFIDENCE = 45
# Models and sizes that differ from the first reading make different mistakes.
_VERIFICATION_LANGUAGES = ("eng", "fra", "spa")
_VERIFICATION_CAP_HEIGHTS = (22, 40)


def recognize_photo(image: Image.Image) -> list[TextBox]:
    lines, sample = _find_upright_lines(image)
    language = detect_language(sample.text)
    readings = {line: [reading] for line, reading in _read_lines(lines, language, _CAP_HEIGHT).items()}
    other_languages = [other for other in _VERIFICATION_LANGUAGES if other != language]
    for other_language, cap_height in zip(other_languages, _VERIFICATION_CAP_HEIGHTS, strict=False):
        unconfirmed_lines = [line for line in lines if _needs_verification(readings[line])]
        for line, reading in _read_lines(unconfirmed_lines, other_language, cap_height).items():
            readings[line].append(reading)
    return [box for line in lines if (box := _build_box(line, readings[line]))]


def _read_lines(lines: list[TextLine], language: str, cap_height: int) -> dict[TextLine, Reading]:
    return dict(zip(lines, recognize_lines([render_line(line, cap_height) for line in lines], language), strict=True))


def _read_sample(lines: list[TextLine]) -> Reading:
    sample = Reading()
    for reading in _read_lines(lines[:_SAMPLE_LINE_COUNT], "eng", _CAP_HEIGHT).values():
        sample.words += reading.words
        sample.confidences += reading.confidences
    return sample


def _find_upright_lines(image: Image.Image) -> tuple[list[TextLine], Reading]:
    """Find the lines and read a sample of them. If it is illegible, try image upside down as well."""
    gray = convert_to_gray(image)
    lines = find_level_lines(gray)
    sample = _read_sample(lines)
    if sample.confidence >= _MIN_UPRIGHT_CONFIDENCE:
        return lines, sample
    turned_lines = find_level_lines(cv2.rotate(gray, cv2.ROTATE_180))
    turned_sample = _read_sample(turned_lines)
    return (turned_lines, turned_sample) if turned_sample.confidence > sample.confidence else (lines, sample)


def _list_amounts(reading: Reading) -> tuple[int | None, ...]:
    return tuple(price.cents for price in find_prices(reading.text) or [find_bare_price(reading.text)] if price)


def _find_confirmed_reading(readings: list[Reading]) -> Reading | None:
    """Find the first reading whose prices another reading repeats."""
    counts = Counter(amounts for reading in readings if (amounts := _list_amounts(reading)))
    return next((reading for reading in readings if counts[_list_amounts(reading)] > 1), None)


def _needs_verification(readings: list[Reading]) -> bool:
    may_have_price = bool(_list_amounts(readings[0]) or re.search(r"[\d€].?$", readings[0].text))
    return may_have_price and _find_confirmed_reading(readings) is None


def _build_box(line: TextLine, readings: list[Reading]) -> TextBox | None:
    confirmed_reading = _find_confirmed_reading(readings)
    reading = confirmed_reading or next(filter(_list_amounts, readings), readings[0])
    if reading.confidence < _MIN_TEXT_CONFIDENCE and not re.search(r"\d\d", reading.text):
        return None
    return TextBox(
        text=reading.text,
        left=line.bounds.left,
        top=line.baseline - 1.1 * line.cap_height,
        right=line.bounds.right,
        bottom=line.baseline + 0.3 * line.cap_height,
        stroke_width=line.measure_stroke_width(),
        is_price_certain=confirmed_reading is not None,
    )
