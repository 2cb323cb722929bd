"""What an HTML element's tag, classes and style say about its text."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from bs4 import Tag

_SKIPPED_TAGS = {"head", "script", "style", "template", "svg", "nav", "iframe", "textarea", "del", "s", "strike"}
INLINE_TAGS = {"a", "abbr", "b", "bdi", "big", "data", "em", "font", "i", "img", "ins", "label", "mark", "meta"}
INLINE_TAGS |= {"button", "small", "span", "strong", "sub", "sup", "td", "th", "u", "wbr"}
_SKIPPED_CLASS = re.compile(r"allerg|zusatzstoff|sr-only|visually-hidden|screen-reader|old-?price|price-+old")
_NON_HEADING_LEVEL = 7


class Role(Enum):
    """What the markup says about a text."""

    PLAIN = auto()
    TITLE = auto()
    BOLD = auto()
    DETAIL = auto()
    PRICE = auto()


# A class name's last word says what the element is: `price-list-title` is a title.
_ROLE_BY_CLASS = {
    re.compile(r"(?:price|preis|prix|precio|prezzo|prijs|amount|cost)\d?(?: |$)"): Role.PRICE,
    re.compile(
        r"(?:desc[a-z]*|beschreibung|schrijving|ingredi[a-z]+|zutaten|sub|sub-?title|note|extra|tag|badge|small)"
        r"(?: |$)"
    ): Role.DETAIL,
    re.compile(r"(?:name|naam|nom|nome|nombre|title|titel|titre|titulo|titolo|heading)(?: |$)"): Role.TITLE,
    re.compile(r"bold"): Role.BOLD,
}
_ROLE_BY_TAG = {
    **dict.fromkeys(["h1", "h2", "h3", "h4", "h5", "h6", "dt", "summary", "caption", "legend"], Role.TITLE),
    **dict.fromkeys(["b", "strong", "th"], Role.BOLD),
    **dict.fromkeys(["em", "i", "small"], Role.DETAIL),
}


@dataclass(frozen=True)
class Markup:
    """The context of a text. Texts with equal selectors have the same function on the page."""

    role: Role = Role.PLAIN
    selector: tuple[str, ...] = ()
    heading_level: int = _NON_HEADING_LEVEL
    table_column: int | None = None
    depth: int = 1

    @property
    def is_heading(self) -> bool:
        return self.heading_level < _NON_HEADING_LEVEL

    @property
    def is_emphasized(self) -> bool:
        return self.role in (Role.TITLE, Role.BOLD)


def _get_class_names(tag: Tag) -> str:
    return " ".join([*tag.get_attribute_list("class"), *tag.get_attribute_list("itemprop")]).lower()


def is_skipped(tag: Tag) -> bool:
    if tag.name in INLINE_TAGS:
        return bool(_SKIPPED_CLASS.search(_get_class_names(tag)))
    is_page_footer = tag.name == "footer" and tag.parent is not None and tag.parent.name == "body"
    return is_page_footer or tag.name in _SKIPPED_TAGS


def is_formatting_only(tag: Tag) -> bool:
    """Whether tag is of the kind that visual editors wrap around parts of a word or a price."""
    is_styled_span = tag.name == "span" and bool(tag.attrs) and tag.attrs.keys() <= {"style", "lang"}
    return tag.name in ("font", "u", "wbr") or (is_styled_span and not re.search("float|weight|italic", str(tag.attrs)))


def _find_role(tag: Tag, class_names: str) -> Role | None:
    for pattern, role in _ROLE_BY_CLASS.items():
        if pattern.search(class_names):
            return role
    if re.search(r"font-weight: ?(?:bold|[6-9]00)", str(tag.get("style", ""))):
        return Role.BOLD
    return _ROLE_BY_TAG.get(tag.name)


def derive_markup(tag: Tag, parent: Markup, table_column: int | None) -> Markup:
    class_names = _get_class_names(tag)
    role = _find_role(tag, class_names) or parent.role
    first_class = re.sub(r"\d", "", class_names.partition(" ")[0])
    return Markup(
        role=Role.TITLE if role is Role.BOLD and parent.role is Role.TITLE else role,
        selector=(*parent.selector[-1:], f"{tag.name}.{first_class}"),
        heading_level=int(tag.name[1]) if re.fullmatch(r"h[1-6]", tag.name) else parent.heading_level,
        table_column=table_column,
        depth=parent.depth + 1,
    )
