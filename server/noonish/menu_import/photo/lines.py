"""Detection of text lines, so that columns, pictures and dot leaders never reach Tesseract."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property
from statistics import median

import cv2
import numpy as np
from cv2.typing import MatLike

from noonish.menu_import.photo.ink import Glyph, compute_ink_layers, find_glyphs

_LINK_DISTANCE = 0.7
_MAX_LINE_COUNT = 700


@dataclass(eq=False)
class TextLine:
    """Adjacent glyphs on one baseline, from left to right, and the ink layer that shows them."""

    glyphs: list[Glyph]
    layer: MatLike

    @cached_property
    def bounds(self) -> Glyph:
        return merge_glyphs(self.glyphs)

    @cached_property
    def cap_height(self) -> int:
        return sorted(glyph.height for glyph in self.glyphs)[int(0.85 * len(self.glyphs))]

    @cached_property
    def baseline(self) -> float:
        return median(glyph.bottom for glyph in self.glyphs)

    @property
    def ink(self) -> MatLike:
        return self.layer[self.bounds.top : self.bounds.bottom, self.bounds.left : self.bounds.right]

    @property
    def is_long(self) -> bool:
        return len(self.glyphs) >= 6 and self.bounds.right - self.bounds.left > 4 * self.cap_height

    def estimate_font_size(self, text: str) -> float:
        """Scale the height of the glyphs that text shows to be tall. A line such as `con carne` has none."""
        heights = sorted((glyph.height for glyph in self.glyphs), reverse=True)
        tall_count = sum(character.isupper() or character in "0123456789bdfghklpqyß" for character in text)
        index = tall_count * len(heights) // (2 * max(len(text), 1))
        return 1.4 * heights[index] if tall_count else 1.9 * median(heights)

    def count_tall_characters(self) -> int:
        """Count tall glyphs, taking those with no blank pixel column between them as one broken character."""
        blank_column_counts = np.cumsum(self.ink.max(axis=0) < 0.3 * self.ink.max())
        tall_glyphs = (glyph for glyph in self.glyphs if glyph.height > 0.75 * self.cap_height)
        return len({blank_column_counts[glyph.left - self.bounds.left] for glyph in tall_glyphs})

    def measure_stroke_width(self) -> float:
        """Divide the ink's area by half the length of its outline."""
        ink = np.pad(self.ink, 1).astype(np.float32)
        outline = np.hypot(np.diff(ink, axis=0)[:, 1:], np.diff(ink, axis=1)[1:])
        return float(2 * ink.sum() / outline.sum())


def merge_glyphs(glyphs: list[Glyph]) -> Glyph:
    return Glyph(
        min(glyph.left for glyph in glyphs),
        min(glyph.top for glyph in glyphs),
        max(glyph.right for glyph in glyphs),
        max(glyph.bottom for glyph in glyphs),
    )


def find_lines(gray: MatLike) -> list[TextLine]:
    """Find the lines in gray, longest first."""
    layers = compute_ink_layers(gray)
    lines = [
        line for layer, glyphs in zip(layers, find_glyphs(layers), strict=True) for line in _build_lines(glyphs, layer)
    ]
    text_height = median([line.cap_height for line in lines if line.is_long] or [0])
    lines = [line for line in lines if line.cap_height > 0.55 * text_height]
    return _remove_nested_lines(sorted(lines, key=lambda line: -len(line.glyphs))[:_MAX_LINE_COUNT], gray)


def _build_lines(glyphs: list[Glyph], layer: MatLike) -> list[TextLine]:
    """Link twice: the first pass shows which glyphs are far taller than their neighbors, as a paper edge is."""
    heights = sorted(glyph.height for glyph in glyphs)
    text_glyphs: list[Glyph] = []
    for line in _link_glyphs(glyphs, layer):
        max_height = max(2.2 * median(glyph.height for glyph in line.glyphs), 1.7 * heights[int(0.8 * len(heights))])
        text_glyphs += [glyph for glyph in line.glyphs if glyph.height < max_height]
    return _link_glyphs(text_glyphs, layer)


def _link_glyphs(glyphs: list[Glyph], layer: MatLike) -> list[TextLine]:
    """Group glyphs whose middle bands touch when widened by _LINK_DISTANCE times their height."""
    bands = np.zeros(layer.shape, np.uint8)
    for glyph in glyphs:
        margin, inset = round(_LINK_DISTANCE * glyph.height), round(0.3 * glyph.height)
        bands[glyph.top + inset : glyph.bottom - inset, max(glyph.left - margin, 0) : glyph.right + margin] = 1
    labels = cv2.connectedComponents(bands)[1]
    groups: defaultdict[int, list[Glyph]] = defaultdict(list)
    for glyph in sorted(glyphs, key=lambda glyph: glyph.left):
        groups[int(labels[(glyph.top + glyph.bottom) // 2, glyph.left])].append(glyph)
    return [TextLine(group, layer) for group in groups.values()]


def _remove_nested_lines(lines: list[TextLine], gray: MatLike) -> list[TextLine]:
    """Remove lines inside stronger ones: commas, accents, and the gaps between bold letters."""
    is_covered = np.zeros(gray.shape, bool)
    kept_lines = set()
    for line in sorted(lines, key=lambda line: -int(line.ink.sum())):
        region = is_covered[line.bounds.top : line.bounds.bottom, line.bounds.left : line.bounds.right]
        if region.mean() < 0.4:
            kept_lines.add(line)
            region |= line.bounds.height < 3 * line.cap_height
    return [line for line in lines if line in kept_lines]
