"""Verification of prices by reading them again. Other language models and sizes make other mistakes."""

import re
from collections import defaultdict

from noonish.menu_import.photo.crops import render_line_after_reference_word
from noonish.menu_import.photo.lines import TextLine
from noonish.menu_import.photo.tesseract import Reading, recognize_lines
from noonish.menu_import.text.prices import find_bare_prices, find_prices
from noonish.menu_import.text.vocabulary import has_word

_CAP_HEIGHT_BY_LANGUAGE = {"ita": 30, "fra": 36, "eng": 24}
_HIGH_CONFIDENCE = 85
_MIN_VOTE_WEIGHT = 30
_MIN_MAJORITY_RATIO = 1.25


def reread_prices(first_readings: dict[TextLine, Reading]) -> dict[TextLine, list[Reading]]:
    """Read each line that may hold a price until two confident readings agree, at most four times."""
    readings = {line: [reading] for line, reading in first_readings.items()}
    lines = [line for line, reading in first_readings.items() if _may_hold_price(reading.text)]
    for language, cap_height in _CAP_HEIGHT_BY_LANGUAGE.items():
        images = [render_line_after_reference_word(line, cap_height) for line in lines]
        for line, reading in zip(lines, recognize_lines(images, language), strict=True):
            readings[line].append(Reading(reading.words[1:], reading.confidences[1:]))
        lines = [line for line in lines if not _has_confident_majority(line, readings[line])]
    return readings


def find_confirmed_reading(line: TextLine, readings: list[Reading]) -> Reading | None:
    """Find a reading whose prices' digits another one repeats, if these clearly outweigh the readings that differ."""
    groups: defaultdict[str, list[Reading]] = defaultdict(list)
    for reading in readings:
        if (digits := re.sub(r"\D", "", _join_prices(reading))) and not _has_lost_digit(line, reading.text):
            groups[digits].append(reading)
    # Tesseract often reads "11" as "1", so one reading with both digits disqualifies those with one.
    for digits in [digits for digits in groups if "11" in digits]:
        groups.pop(digits.replace("11", "1", 1), None)
    majority = max(groups.values(), key=_weigh_votes, default=[])
    competing_weight = max((_weigh_votes(group) for group in groups.values() if group is not majority), default=0)
    if len(majority) < 2 or _weigh_votes(majority) < _MIN_MAJORITY_RATIO * competing_weight:
        return None
    # Tesseract drops decimal separators, and rarely invents one.
    reading = max(majority, key=lambda other: len(re.findall(r"\d+", _join_prices(other))))
    return None if re.search(r"\d{3}", _join_prices(reading)) else reading


def _join_prices(reading: Reading) -> str:
    prices = find_prices(reading.text) or find_bare_prices(reading.text)
    return " ".join(reading.text[price.start : price.end] for price in prices)


def _weigh_votes(readings: list[Reading]) -> float:
    return sum(max(reading.number_confidence, _MIN_VOTE_WEIGHT) for reading in readings)


def _may_hold_price(text: str) -> bool:
    return bool(find_prices(text) or re.search(r"[\d€].?$" if has_word(text) else r"\d", text))


def _has_confident_majority(line: TextLine, readings: list[Reading]) -> bool:
    confident_readings = [reading for reading in readings if reading.number_confidence >= _HIGH_CONFIDENCE]
    return find_confirmed_reading(line, confident_readings) is not None


def _has_lost_digit(line: TextLine, text: str) -> bool:
    """Whether a price has fewer characters than its line shows."""
    return "1" in text and not has_word(text) and len(re.sub(r"[ .,-]", "", text)) < line.count_tall_characters()
