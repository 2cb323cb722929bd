"""Positioned text in a PDF page's text layer."""

import re
from collections.abc import Iterator
from dataclasses import replace

from pdfplumber.page import Page

from noonish.menu_import.layout.boxes import TextBox

_STROKE_RATIO_BY_FONT = {"bold|black|heavy|demi": 1.5, "ital|obli|light|thin": 0.8, "medium": 1.25}


def read_text_layer(page: Page) -> list[TextBox]:
    return _join_runs(_read_runs(page))


def _read_runs(page: Page) -> Iterator[TextBox]:
    """Read the runs of text in one font. Where a file has space characters, wide gaps are letter spacing."""
    has_spaces = sum(character["text"] == " " for character in page.chars) > len(page.chars) / 30
    runs = page.extract_words(
        keep_blank_chars=True,
        use_text_flow=True,
        x_tolerance_ratio=0.5 if has_spaces else 0.15,
        extra_attrs=["fontname", "size"],
        return_chars=True,
    )
    for run in runs:
        if not run["upright"] or run["size"] <= 0:
            continue
        font_name = run["fontname"].rpartition("+")[2]
        characters = [character for character in run["chars"] if not character["text"].startswith("(cid:")]
        initials = "".join(character["text"][:1] or " " for character in characters)
        for match in re.finditer(r"\S+(?:\s{1,2}\S+)*", initials):
            part = characters[match.start() : match.end()]
            text = "".join(character["text"] for character in part)
            stroke_width = run["size"] * _estimate_stroke_ratio(font_name)
            yield TextBox(text, part[0]["x0"], run["top"], part[-1]["x1"], run["bottom"], stroke_width, font_name)


def _estimate_stroke_ratio(font_name: str) -> float:
    return next((ratio for name, ratio in _STROKE_RATIO_BY_FONT.items() if re.search(name, font_name.lower())), 1)


def _join_runs(runs: Iterator[TextBox]) -> list[TextBox]:
    boxes: list[TextBox] = []
    for run in runs:
        separator = _select_separator(boxes[-1], run) if boxes else None
        if separator is None:
            boxes.append(run)
        else:
            boxes[-1] = replace(boxes[-1], text=f"{boxes[-1].text}{separator}{run.text}", right=run.right)
    return boxes


def _select_separator(box: TextBox, run: TextBox) -> str | None:
    """Return the text that joins run to box, or None when run starts a new box."""
    gap = (run.left - box.right) / box.height
    if not (-0.3 < gap < 0.8 and box.top < run.center_y < box.bottom):
        return None
    is_raised = box.bottom - run.bottom > 0.25 * box.height
    if is_raised and run.text != "€":
        return "," if box.text[-1].isdigit() and re.fullmatch(r"\d\d ?€?", run.text) else None
    if gap < 0.1:
        return ""
    return " " if box.stroke_width == run.stroke_width or "€" in (box.text, run.text) else None
