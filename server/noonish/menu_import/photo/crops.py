"""Rendering of a detected line as Tesseract reads best: black on white, at a fixed size."""

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageDraw, ImageFont, ImageOps

from noonish.menu_import.photo.ink import Glyph
from noonish.menu_import.photo.lines import TextLine
from noonish.menu_import.photo.superscripts import find_raised_cents

_REFERENCE_WORD = "(Jpg)"
_PADDING = 0.3
_BORDER_WIDTH = 10
_MAX_CROP_WIDTH = 4000


def render_line(line: TextLine, cap_height: int) -> Image.Image:
    bounds = line.bounds
    padding = round(_PADDING * line.cap_height)
    top, left = max(bounds.top - padding, 0), max(bounds.left - padding, 0)
    ink = line.layer[top : bounds.bottom + padding, left : bounds.right + padding].copy()
    # The right padding is for a trailing comma or period; above them it would show the start of a superscript.
    ink[: max(round(line.baseline) - padding - top, 0), bounds.right - left + 1 :] = 0
    if cents := find_raised_cents(line):
        ink = _lower_cents(line, cents)
    scale = min(cap_height / line.cap_height, _MAX_CROP_WIDTH / ink.shape[1])
    ink = cv2.resize(ink, None, fx=scale, fy=scale, interpolation=cv2.INTER_CUBIC if scale > 1 else cv2.INTER_AREA)
    coverage = np.clip(1.2 * ink / max(float(np.percentile(line.ink, 98)), 1) - 0.15, 0, 1)
    return ImageOps.expand(Image.fromarray((255 * (1 - coverage)).astype(np.uint8)), _BORDER_WIDTH, fill=255)


def render_line_after_reference_word(line: TextLine, cap_height: int) -> Image.Image:
    """Prefix a word with ascenders and descenders. Without them Tesseract misjudges the scale, and reads 5 as 9."""
    crop = render_line(line, cap_height)
    font = ImageFont.load_default(1.4 * cap_height)
    image = ImageOps.expand(
        crop, (round(font.getlength(_REFERENCE_WORD)) + 2 * _BORDER_WIDTH, 0, 0, _BORDER_WIDTH), 255
    )
    baseline = _BORDER_WIDTH + (_PADDING + (line.baseline - line.bounds.top) / line.cap_height) * cap_height
    ImageDraw.Draw(image).text((_BORDER_WIDTH, baseline), _REFERENCE_WORD, fill=0, font=font, anchor="ls")
    return image


def _lower_cents(line: TextLine, cents: Glyph) -> MatLike:
    """Redraw `9⁵⁰` as `9.50`, because Tesseract reads raised digits as quotation marks."""
    height = line.bounds.height
    cents_ink = line.layer[cents.top : cents.bottom, cents.left : cents.right]
    enlarged_cents = cv2.resize(cents_ink, (round(cents_ink.shape[1] * height / cents.height), height))
    space = np.zeros((height, height // 2), np.uint8)
    radius = max(height // 10, 1)
    point = cv2.circle(space.copy(), (height // 4, height - radius - 1), radius, (int(line.ink.max()),), cv2.FILLED)
    euros_right = max(
        (glyph.right for glyph in line.glyphs if glyph.left + glyph.right < 2 * cents.left), default=cents.left
    )
    euros, currency = line.ink[:, : euros_right - line.bounds.left], line.ink[:, cents.right - line.bounds.left :]
    return np.pad(np.hstack([euros, point, enlarged_cents, space, currency]), height // 4)
