"""Joining of text boxes that belong to one name."""

import re
from dataclasses import replace

from noonish.menu_import.layout.boxes import TextBox
from noonish.menu_import.text.names import parse_dish_number
from noonish.menu_import.text.prices import find_prices
from noonish.menu_import.text.sizes import is_size
from noonish.menu_import.text.vocabulary import has_word

_MAX_SPACE_WIDTH = 1.5
_MAX_NUMBER_GAP = 4.5


def join_spaced_words(boxes: list[TextBox]) -> list[TextBox]:
    """Join the words of justified or monospaced text, whose spaces are as wide as some column gaps."""
    joined_boxes: list[TextBox] = []
    for box in sorted(boxes, key=lambda box: box.left):
        for index, previous in enumerate(joined_boxes):
            if _is_next_word(previous, box):
                joined_boxes[index] = replace(previous, text=f"{previous.text} {box.text}", right=box.right)
                break
        else:
            joined_boxes.append(box)
    return joined_boxes


def _is_next_word(previous: TextBox, box: TextBox) -> bool:
    return (
        0 < box.left - previous.right < _MAX_SPACE_WIDTH * box.height
        and box.is_within_lines(previous, 0.2)
        and box.has_same_style(previous)
        and not re.search(r"[\d€]", previous.text[-2:] + box.text)
        and not is_size(box.text)
    )


def join_dish_numbers(boxes: list[TextBox]) -> list[TextBox]:
    """Prefix each name with the number to its left, unless that is the bare price of the previous column."""
    joined_boxes = {box: box for box in boxes}
    numbers = {box: number for box in boxes if (number := parse_dish_number(box.text))}
    may_be_prices = len(numbers) > 2 * sum(bool(find_prices(box.text)) for box in boxes)
    for box, number in numbers.items():
        line = sorted((other for other in boxes if other.is_within_lines(box, 0.3)), key=lambda other: other.left)
        index = line.index(box)
        if index + 1 == len(line) or (may_be_prices and index > 0 and has_word(line[index - 1].text)):
            continue
        name = line[index + 1]
        if has_word(name.text) and name.left - box.right < _MAX_NUMBER_GAP * name.height:
            joined_boxes[name] = replace(name, text=f"{number}. {name.text}", left=box.left)
            del joined_boxes[box]
    return list(joined_boxes.values())
