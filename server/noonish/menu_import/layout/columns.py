"""Evidence that two elements on one baseline are in different columns of the menu."""

from noonish.menu_import.layout.boxes import TextBox

_MIN_COLUMN_SIZE = 3


def is_in_price_column(box: TextBox, prices: list[TextBox]) -> bool:
    column_size = sum(abs(price.right - box.right) < box.height and price.is_within_lines(box, 8) for price in prices)
    return column_size >= _MIN_COLUMN_SIZE


def has_price_column(name: TextBox, max_x: float, prices: list[TextBox]) -> bool:
    """Whether a column of prices passes between name and max_x."""
    inner_prices = [price for price in prices if name.right < price.center_x < max_x and price.is_within_lines(name, 4)]
    return any(is_in_price_column(price, prices) for price in inner_prices)


def is_description_cell(text: TextBox, name: TextBox, prices: list[TextBox]) -> bool:
    """Whether text describes the name to its left. Stacked prices between the two mark the end of a menu column."""
    is_level = name.is_within_lines(text, 0.25) and not text.is_more_prominent(name)
    price_tops = [
        price.top
        for price in prices
        if name.left - name.height < price.right and price.center_x < text.left and price.is_within_lines(text, 12)
    ]
    has_stacked_prices = max(price_tops, default=0) - min(price_tops, default=0) > name.height / 2
    return (is_level or name.is_more_prominent(text)) and not has_stacked_prices


def is_aligned_below(box: TextBox, text: TextBox) -> bool:
    """Whether the price or label in box is aligned under text, as the last line of a dish in text's column."""
    is_aligned = min(abs(text.left - box.left), abs(text.center_x - box.center_x)) < box.height
    is_wider = text.right - text.left > 1.5 * (box.right - box.left)
    return is_aligned and is_wider and text.center_y < box.top and text.is_within_lines(box, 4)


def has_adjacent_price(box: TextBox, prices: list[TextBox]) -> bool:
    """Whether another price is so close above or below box that no name fits between the two."""
    return any(
        price != box and price.overlaps_horizontally(box) and price.is_within_lines(box, 1.8) for price in prices
    )
