"""Raised glyphs: a price's cents, and allergen marks, which Tesseract would read as part of the name."""

from collections.abc import Iterator

import cv2
import numpy as np

from noonish.menu_import.photo.ink import Glyph
from noonish.menu_import.photo.lines import TextLine

_MAX_PRICE_GLYPH_COUNT = 6
_MAX_EURO_GLYPH_COUNT = 3
_MIN_RISE = 0.2


def find_raised_cents(line: TextLine) -> Glyph | None:
    """In a line as short as a price, find ink above the baseline that is as wide as two digits."""
    if len(line.glyphs) > _MAX_PRICE_GLYPH_COUNT:
        return None
    first = line.glyphs[0]
    for glyph in line.glyphs[1 : _MAX_EURO_GLYPH_COUNT + 1]:
        cents = _measure_raised_ink(line, glyph.left, round(first.bottom - _MIN_RISE * first.height))
        if cents and cents.height > 0.4 * first.height and 1.1 < (cents.right - cents.left) / cents.height < 2.2:
            return cents if line.bounds.right - cents.right < 1.5 * first.height else None
    return None


def _measure_raised_ink(line: TextLine, left: int, max_bottom: int) -> Glyph | None:
    """Bound the ink from left on that stays above max_bottom. It goes by pixel columns, as cents can touch the `€`."""
    top = line.bounds.top
    mask = np.pad(line.ink[:, left - line.bounds.left :] > 0.5 * line.ink.max(), ((0, 0), (0, 1)))
    low_columns = np.flatnonzero(mask[max_bottom - top :].any(axis=0))
    column_sums = mask[:, : min(low_columns, default=mask.shape[1])].sum(axis=0)
    if not column_sums.any():
        return None
    width = len(column_sums) - int(column_sums[::-1][: len(column_sums) // 3 + 1].argmin())
    x, y, width, height = cv2.boundingRect(mask[:, :width].astype(np.uint8))
    return Glyph(left + x, top + y, left + x + width, top + y + height)


def split_at_superscripts(line: TextLine) -> Iterator[TextLine]:
    """Yield the parts of line around its allergen marks. A single raised glyph inside a line is an apostrophe."""
    if find_raised_cents(line):
        yield line
        return
    part: list[Glyph] = []
    raised_width = 0
    for glyph in line.glyphs:
        if len(part) > 2 and _is_raised(glyph, part[-6:]):
            raised_width += glyph.right - glyph.left
            continue
        if raised_width > line.cap_height:
            yield TextLine(part, line.layer)
            part = []
        part.append(glyph)
        raised_width = 0
    yield TextLine(part, line.layer)


def _is_raised(glyph: Glyph, previous_glyphs: list[Glyph]) -> bool:
    min_letter_height = 0.55 * max(previous.height for previous in previous_glyphs)
    # A median would be too low where most letters have descenders, as in "papp".
    baseline = min(previous.bottom for previous in previous_glyphs if previous.height > min_letter_height)
    height = baseline - min(previous.top for previous in previous_glyphs)
    return baseline - glyph.bottom > _MIN_RISE * height and baseline - glyph.top > 0.85 * height
