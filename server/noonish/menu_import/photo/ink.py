"""Separation of print from its background, for dark text on light and light text on dark."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

_BACKGROUND_WINDOW = 17
_BACKGROUND_SCALE = 0.25
_CONTRAST_WINDOW = 25
_MIN_CONTRAST = 18
_MIN_GLYPH_HEIGHT = 7
_MAX_GLYPH_HEIGHT = 160
_MIN_DOT_RADIUS = 0.35


@dataclass(frozen=True)
class Glyph:
    """The bounding box of a connected component with the proportions of one or a few letters."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def height(self) -> int:
        return self.bottom - self.top


def compute_ink_layers(gray: MatLike) -> list[MatLike]:
    """Return how much darker, and how much lighter, each pixel is than its local background."""
    thumbnail = cv2.resize(gray, None, fx=_BACKGROUND_SCALE, fy=_BACKGROUND_SCALE, interpolation=cv2.INTER_NEAREST)
    background = cv2.resize(cv2.medianBlur(thumbnail, _BACKGROUND_WINDOW), gray.shape[::-1])
    return [cv2.subtract(background, gray), cv2.subtract(gray, background)]


def find_glyphs(layers: list[MatLike]) -> list[list[Glyph]]:
    """Find each layer's glyphs. Rules, dots and most pictures do not qualify."""
    local_contrast = cv2.dilate(np.maximum(*layers), np.ones((_CONTRAST_WINDOW, _CONTRAST_WINDOW), np.uint8))
    threshold = np.maximum(cv2.convertScaleAbs(local_contrast, alpha=0.4), _MIN_CONTRAST)
    return [_find_components((layer > threshold).astype(np.uint8)) for layer in layers]


def _find_components(mask: MatLike) -> list[Glyph]:
    statistics = cv2.connectedComponentsWithStats(mask)[2][1:]
    lefts, tops, widths, heights, _ = statistics.T
    # A small bold letter fills its box as a dot does, but has background near its center.
    center_radii = cv2.distanceTransform(mask, cv2.DIST_L2, 3)[tops + heights // 2, lefts + widths // 2]
    is_dot = (center_radii > _MIN_DOT_RADIUS * heights) & (heights < 2 * _MIN_GLYPH_HEIGHT)
    is_glyph = (heights >= _MIN_GLYPH_HEIGHT) & (heights <= _MAX_GLYPH_HEIGHT) & (widths < 8 * heights) & ~is_dot
    return [Glyph(x, y, x + width, y + height) for x, y, width, height, _ in statistics[is_glyph].tolist()]
