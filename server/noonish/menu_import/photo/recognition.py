"""Positioned text in a photo."""

import re

import cv2
from PIL import Image

from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.photo.crops import render_line
from noonish.menu_import.photo.geometry import convert_to_gray, find_level_lines
from noonish.menu_import.photo.language import detect_language
from noonish.menu_import.photo.lines import TextLine
from noonish.menu_import.photo.superscripts import split_at_superscripts
from noonish.menu_import.photo.tesseract import Reading, recognize_lines
from noonish.menu_import.photo.verification import find_confirmed_reading, reread_prices
from noonish.menu_import.text.prices import find_prices

_CAP_HEIGHT = 30
_SAMPLE_LINE_COUNT = 10
_MIN_UPRIGHT_CONFIDENCE = 60
_MIN_TEXT_CONFIDENCE = 45
_MIN_CHARACTER_CONFIDENCE = 85


def recognize_photo(image: Image.Image) -> list[TextBox]:
    whole_lines, sample = _find_upright_lines(image)
    lines = [part for line in whole_lines for part in split_at_superscripts(line)]
    language = detect_language(sample.text)
    readings = reread_prices(_read_lines(lines, language))
    return [box for line in lines if (box := _build_box(line, readings[line]))]


def _read_lines(lines: list[TextLine], language: str) -> dict[TextLine, Reading]:
    return dict(zip(lines, recognize_lines([render_line(line, _CAP_HEIGHT) for line in lines], language), strict=True))


def _read_sample(lines: list[TextLine]) -> Reading:
    sample = Reading()
    for reading in _read_lines(lines[:_SAMPLE_LINE_COUNT], "eng").values():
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
    rotated_lines = find_level_lines(cv2.rotate(gray, cv2.ROTATE_180))
    rotated_sample = _read_sample(rotated_lines)
    return (rotated_lines, rotated_sample) if rotated_sample.confidence > sample.confidence else (lines, sample)


def _build_box(line: TextLine, readings: list[Reading]) -> TextBox | None:
    confirmed_reading = find_confirmed_reading(line, readings)
    reading = confirmed_reading or next((other for other in readings if find_prices(other.text)), readings[0])
    is_plausible = confirmed_reading or re.search(r"\d\d|^[A-Z][a-zà-ÿ]{4}", reading.text)
    min_confidence = _MIN_TEXT_CONFIDENCE if len(reading.text) > 2 else _MIN_CHARACTER_CONFIDENCE
    if reading.confidence < min_confidence and not is_plausible:
        return None
    font_size = line.estimate_font_size(reading.text)
    return TextBox(
        text=reading.text,
        left=line.bounds.left,
        top=line.baseline - 0.8 * font_size,
        right=line.bounds.right,
        bottom=line.baseline + 0.2 * font_size,
        stroke_width=line.measure_stroke_width(),
        is_price_certain=confirmed_reading is not None,
    )
