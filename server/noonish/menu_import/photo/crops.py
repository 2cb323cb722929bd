"""Rendering of a detected line as Tesseract reads best: black on white, at a fixed size."""

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageOps

from noonish.menu_import.photo.ink import Glyph
from noonish.menu_import.photo.lines import TextLine, merge_glyphs

_BORDER_WIDTH = 10
_MAX_PRICE_GLYPH_COUNT = 6
_MAX_CROP_WIDTH = 4000


def render_line(line: TextLine, cap_height: int) -> Image.Image:
    bounds = line.bounds
    padding = round(0.3 * line.cap_height)
    top, left = max(bounds.top - padding, 0), max(bounds.left - padding, 0)
    ink = line.layer[top : bounds.bottom + padding, left : bounds.right + padding]
    if cents := _find_raised_cents(line):
        ink = _lower_cents(line, cents)
    scale = min(cap_height / line.cap_height, _MAX_CROP_WIDTH / ink.shape[1])
    ink = cv2.resize(ink, None, fx=scale, fy=scale, interpolation=cv2.INTER_CUBIC if scale > 1 else cv2.INTER_AREA)
    coverage = np.clip(1.2 * ink / max(float(np.percentile(line.ink, 98)), 1) - 0.15, 0, 1)
    return ImageOps.expand(Image.fromarray((255 * (1 - coverage)).astype(np.uint8)), _BORDER_WIDTH, fill=255)


def _find_raised_cents(line: TextLine) -> Glyph | None:
    """Find two adjacent glyphs above the baseline in a line as short as a price."""
    if len(line.glyphs) > _MAX_PRICE_GLYPH_COUNT:
        return None
    first = line.glyphs[0]
    indices = [index for index, glyph in enumerate(line.glyphs) if first.bottom - glyph.bottom > 0.22 * first.height]
    if len(indices) != 2 or indices[1] != indices[0] + 1:
        return None
    return merge_glyphs([line.glyphs[index] for index in indices])


def _lower_cents(line: TextLine, cents: Glyph) -> MatLike:
    """Redraw `9⁵⁰` as `9.50`, because Tesseract reads raised digits as quotation marks."""
    height = line.bounds.height
    cents_ink = line.layer[cents.top : cents.bottom, cents.left : cents.right]
    enlarged_cents = cv2.resize(cents_ink, (round(cents_ink.shape[1] * height / cents.height), height))
    space = np.zeros((height, height // 2), np.uint8)
    radius = max(height // 10, 1)
    point = cv2.circle(space.copy(), (height // 4, height - radius - 1), radius, (int(line.ink.max()),), cv2.FILLED)
    euros_right = max((glyph.right for glyph in line.glyphs if glyph.left < cents.left), default=cents.left)
    euros, currency = line.ink[:, : euros_right - line.bounds.left], line.ink[:, cents.right - line.bounds.left :]
    return np.pad(np.hstack([euros, point, enlarged_cents, space, currency]), height // 4)
