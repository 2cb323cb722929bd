"""Size labels that tell a dish's prices apart: `small`, `26 cm`, `0,5 l`, `Glas`."""

import re

from noonish.menu_import.text.prices import UNIT
from noonish.menu_import.text.vocabulary import has_word

_SIZE_WORDS = (
    r"small|medium|large|regular|half|whole|full|single|double|glass|bottle|pint|family|party|jumbo|mini|maxi|mega|"
    r"kleine?|mittel|gro(?:ß|ss)e?|normale?|familie|glas|flasche|karaffe|tasse|kännchen|kl\.|gr\.|"
    r"petite?|moyen(?:ne)?|grande?|demi(?:e|-\w+)?|junior|s[eé]nior|méga|familiale|simple|seul|verre|bouteille|pichet|carafe|"
    r"peque[ñn][oa]|median[oa]|familiar|tapa|medi[ao]|(?:1/2 |½ )?raci[oó]n|enter[oa]|copa|botella|jarra|"
    r"piccol[oa]|baby|calice|bicchiere|bottiglia|caraffa|"
    r"middel|groot|normaal|fles|karaf"
)
_MEASURE = rf"(?:[øØ⌀] ?)?(?:\d{{1,2}} ?x ?)?\d{{1,4}}(?:[.,/]\d{{1,3}})? ?(?:{UNIT}\.?|[\"″])"
_SIZE_WORD = rf"(?:{_SIZE_WORDS}|(?-i:X{{0,2}}L|[SM]))"
SIZE = re.compile(
    rf"(?<![\w'’])(?:(?:media )?{_SIZE_WORD}(?: ?\({_MEASURE}\)| {_MEASURE})?|{_MEASURE}|0[.,]\d\d?|[øØ⌀] ?\d\d)"
    r"(?![\w'’-])",
    re.IGNORECASE,
)
_LABEL_SEPARATOR = r"(?: [-–|/] |, |(?<!\b1)/)"
_LABEL_LIST = re.compile(
    rf"(?:\((?:(?!, )[^()])+\)|{SIZE.pattern}(?:{_LABEL_SEPARATOR}{SIZE.pattern})+)$", re.IGNORECASE
)
_MAX_LABEL_LENGTH = 24


def is_size(text: str) -> bool:
    remainder, size_count = SIZE.subn("", text)
    return size_count > 0 and not re.search(r"\w", remainder)


def split_trailing_size(text: str) -> tuple[str, str]:
    """Split `Cola 0,3 l` into `Cola` and `0,3 l`. The size is empty when text ends in none."""
    for match in SIZE.finditer(text):
        if not text[match.end() :].strip(" :.)-–"):
            return text[: match.start()].rstrip(" (,"), match[0]
    return text, ""


def split_label_list(text: str, label_count: int) -> tuple[str, list[str]]:
    """Split `Lager 0,3 / 0,5` or `Gratin (adult - child)`. The labels are empty unless text lists label_count."""
    match = _LABEL_LIST.search(text)
    labels = re.split(_LABEL_SEPARATOR, match[0].strip("()")) if match else []
    if match and len(labels) == label_count and all(has_word(label) or is_size(label) for label in labels):
        return text[: match.start()], labels
    return text, [""] * label_count


def find_size_labels(text: str) -> list[str]:
    """List the labels of a header such as `small 26 cm  large 32 cm` or `Slice | Large`."""
    labels = SIZE.findall(text)
    parts = re.split(r" ?\| ?| / ", text.strip(" |/"))
    if 0 < len(labels) < len(parts) and all(len(part) <= _MAX_LABEL_LENGTH for part in parts):
        return parts
    return labels
