"""Reduction of a menu line to the dish's number and name."""

import re
import unicodedata

from noonish.menu_import.text.prices import UNIT
from noonish.menu_import.text.sizes import SIZE, is_size
from noonish.menu_import.text.vocabulary import has_word, is_description, strip_price_prefix

_NUMBER = r"(?:(?i:n[rlo°º])\.? ?|#)?([A-Z]{0,2}\d{1,3}[a-zA-Z]?)"
_COUNTED_NOUN = r"(?i:fromages|formaggi|quesos|käse|kazen|cheeses?|stagioni|saisons|estaciones|jahreszeiten|x|up)\b"
_LEADING_NUMBER = re.compile(
    rf"(?!\d+ ?(?:(?i:{UNIT})|{_COUNTED_NOUN})){_NUMBER}(?:(?P<delimiter> ?[.):](?!\d)| [-–|·]) ?| )(?=\S)"
)
_ALLERGEN = r"(?:\d{1,2}|[A-Za-z]\d?|VG|VE|GF|vg|ve|gf)"
_ALLERGEN_MARKS = re.compile(
    rf" ?[(\[]{_ALLERGEN}(?:[,./ ] ?{_ALLERGEN})*[)\]]| {_ALLERGEN}(?:, ?{_ALLERGEN})+\)?$|"
    r"(?<=[a-zß]{3})\d{1,2}(?:, ?\w{1,2})*$|[⁰¹²³⁴-⁹ᵃ-ᶻ][⁰¹²³⁴-⁹ᵃ-ᶻ,˒⁾]*"
)
_TRAILING_PARENTHESES = re.compile(r" ?\(([^()]*)\)?$")
_DECORATION = " .,:;…·•*_|/~=>»+-–—€‘"
_DROPPED_CATEGORIES = {"Cc", "Cf", "Cn", "Co", "Cs", "Mn", "So"}


def normalize_text(text: str) -> str:
    """Compose accents, expand ligatures, drop emoji and control characters, collapse whitespace and dot leaders."""
    text = re.sub("[ﬀ-ﬆ]", lambda match: unicodedata.normalize("NFKC", match[0]), text)
    visible_text = "".join(
        character
        for character in unicodedata.normalize("NFC", text)
        if character.isspace() or character in "°⌀" or unicodedata.category(character) not in _DROPPED_CATEGORIES
    )
    return " ".join(re.sub(r"(?:[.·_] ?){3,}|…+|-{4,}", " ", visible_text).split())


def parse_dish_number(text: str) -> str | None:
    """Return the number when text is nothing but a dish number, such as `32a.`."""
    match = re.fullmatch(rf"{_NUMBER}[.):]?", text)
    return match[1] if match else None


def split_dish_number(text: str, *, requires_delimiter: bool = False) -> tuple[str | None, str]:
    """Split `12. Salami`. With requires_delimiter, the number in `6 Nuggets` stays in the name."""
    match = _LEADING_NUMBER.match(text)
    if not match or (requires_delimiter and not match["delimiter"]):
        return None, text
    return match[1], text[match.end() :]


def strip_decoration(text: str) -> str:
    return text.strip(_DECORATION).rstrip(" (").lstrip(") ")


def clean_name(text: str) -> str:
    """Remove allergen marks, an appended description and decoration."""
    name = strip_decoration(strip_price_prefix(strip_decoration(text)))
    name = _remove_description(_remove_allergen_marks(name))
    return strip_decoration(_remove_allergen_marks(name))


def _remove_allergen_marks(text: str) -> str:
    return _ALLERGEN_MARKS.sub(lambda match: match[0] if is_size(match[0]) else "", text)


def _remove_description(text: str) -> str:
    match = _TRAILING_PARENTHESES.search(text)
    if match and has_word(text[: match.start()]) and _is_appended_description(match[1].strip()):
        text = text[: match.start()]
    name, *remainder = re.split(r" [-–—|] |: ", text, maxsplit=1)
    return name if remainder and has_word(name) and _is_appended_description(remainder[0]) else text


def _is_appended_description(text: str) -> bool:
    """Tell `tomato, basil` from a qualifier that belongs to the name, such as `vegan` or `red, 75 cl`."""
    words = [word for word in re.split(r"[ ,]", SIZE.sub("", text)) if has_word(word)]
    return len(words) > 2 or (len(words) == 2 and ("," in text or is_description(text)))
