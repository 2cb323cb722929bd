"""Correction of a photo's size, rotation and perspective."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from noonish.menu_import.photo.lines import TextLine, find_lines

WORKING_SIZE = 2400
_WORKING_PIXEL_COUNT = 4_100_000
_MAX_SIDE_LENGTH = 8000
_MIN_SIDE_LENGTH = 16
_MIN_SLOPE = 0.002
_MIN_FIT_LINE_COUNT = 10


def compute_working_size(image: Image.Image) -> int:
    """Return the longer side's length for recognition. It exceeds WORKING_SIZE for a long screenshot."""
    length = math.isqrt(_WORKING_PIXEL_COUNT * max(image.size) // min(image.size))
    return WORKING_SIZE if length < 1.2 * WORKING_SIZE else min(length, _MAX_SIDE_LENGTH)


def convert_to_gray(image: Image.Image) -> MatLike:
    """Return image in gray levels, scaled to its working size."""
    gray = image.convert("L")
    scale = compute_working_size(image) / max(gray.size)
    width, height = (max(round(length * scale), _MIN_SIDE_LENGTH) for length in gray.size)
    return np.asarray(gray.resize((width, height), Image.Resampling.BICUBIC))


def find_level_lines(gray: MatLike) -> list[TextLine]:
    """Find the lines of gray after making them horizontal. They may still be upside down."""
    lines = find_lines(gray)
    if 2 * _count_long_line_glyphs(lines) < sum(len(line.glyphs) for line in lines):
        rotated = cv2.rotate(gray, cv2.ROTATE_90_CLOCKWISE)
        rotated_lines = find_lines(rotated)
        if _count_long_line_glyphs(rotated_lines) > _count_long_line_glyphs(lines):
            gray, lines = rotated, rotated_lines
    top_slope, bottom_slope = _fit_slopes([line for line in lines if line.is_long], gray.shape[0])
    if max(abs(top_slope), abs(bottom_slope)) < _MIN_SLOPE:
        return lines
    return find_lines(_warp_level(gray, top_slope, bottom_slope))


def _count_long_line_glyphs(lines: list[TextLine]) -> int:
    """Count the glyphs in long lines that are taller than wide, as most upright letters are."""
    return sum(glyph.height > glyph.right - glyph.left for line in lines if line.is_long for glyph in line.glyphs)


def _fit_slopes(lines: list[TextLine], image_height: int) -> tuple[float, float]:
    """Estimate the baselines' slope at the top and the bottom edge. Under perspective the two differ."""
    if not lines:
        return 0, 0
    longest_lines = lines[: max(len(lines) // 2, _MIN_FIT_LINE_COUNT)]
    slopes = np.array([_fit_baseline_slope(line) for line in longest_lines])
    positions = np.array([line.baseline / image_height for line in longest_lines])
    change = _fit_median_slope(positions, slopes) if len(lines) >= _MIN_FIT_LINE_COUNT else 0
    top_slope = float(np.median(slopes - change * positions))
    return top_slope, top_slope + change


def _fit_baseline_slope(line: TextLine) -> float:
    return _fit_median_slope(*np.array([(glyph.left, glyph.bottom) for glyph in line.glyphs[:200]]).T)


def _fit_median_slope(x_values: MatLike, y_values: MatLike) -> float:
    """Take the median slope between distant points (Theil-Sen), which descenders and ornaments do not affect."""
    x_distances, y_distances = np.subtract.outer(x_values, x_values), np.subtract.outer(y_values, y_values)
    is_distant = x_distances > x_distances.max() / 3
    return float(np.median(y_distances[is_distant] / x_distances[is_distant])) if is_distant.any() else 0


def _warp_level(gray: MatLike, top_slope: float, bottom_slope: float) -> MatLike:
    height, width = gray.shape
    half_width, shear = width / 2, height * (top_slope + bottom_slope) / 4
    source = [
        (shear, -top_slope * half_width),
        (width + shear, top_slope * half_width),
        (width - shear, height + bottom_slope * half_width),
        (-shear, height - bottom_slope * half_width),
    ]
    margin = round(min(max(abs(top_slope), abs(bottom_slope)), 0.3) * max(width, height) / 2)
    target = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32) + margin
    matrix = cv2.getPerspectiveTransform(np.array(source, np.float32), target)
    size = (width + 2 * margin, height + 2 * margin)
    return cv2.warpPerspective(gray, matrix, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
