"""Positioned text, as photos and PDF pages provide it."""

from dataclasses import dataclass

_SIZE_TOLERANCE = 1.17
_STROKE_TOLERANCE = 1.2
_HEADING_SIZE_RATIO = 1.3


@dataclass(frozen=True)
class TextBox:
    """A run of text on one baseline. Its height is the font size, the unit of all layout distances."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    stroke_width: float
    font_name: str = ""
    is_price_certain: bool = True

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def interpolate_x(self, character_index: int) -> float:
        return self.left + (self.right - self.left) * character_index / len(self.text)

    def overlaps_horizontally(self, other: "TextBox") -> bool:
        return self.left < other.right and other.left < self.right

    def is_within_lines(self, other: "TextBox", line_count: float) -> bool:
        return abs(self.center_y - other.center_y) < line_count * min(self.height, other.height)

    def is_below(self, other: "TextBox", max_gap: float) -> bool:
        return other.center_y < self.top < other.bottom + max_gap * self.height and self.overlaps_horizontally(other)

    def is_heading_size(self, name: "TextBox") -> bool:
        return self.height > _HEADING_SIZE_RATIO * name.height

    def is_more_prominent(self, other: "TextBox") -> bool:
        """Compare by stroke width, then by font size, then by capitals."""
        for ratio, tolerance in (
            (self.stroke_width / other.stroke_width, _STROKE_TOLERANCE),
            (self.height / other.height, _SIZE_TOLERANCE),
        ):
            if not 1 / tolerance < ratio < tolerance:
                return ratio > 1
        return self.text.isupper() and not other.text.isupper()

    def has_same_style(self, other: "TextBox") -> bool:
        return self.font_name == other.font_name and not (
            self.is_more_prominent(other) or other.is_more_prominent(self)
        )
