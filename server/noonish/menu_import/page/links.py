"""Links from a restaurant's page to its menu."""

import re

from bs4 import Tag

_MENU_WORD = re.compile(
    r"speise|(?:mittags|wochen|menü|menu)ka+rt|mittagstisch|gerichte|gerechten|listino|"
    r"(?<![a-z])(?:men[uúùü]s?|karte|carte|carta|(?:lunch)?kaart|food)(?![a-z])",
    re.IGNORECASE,
)
_OTHER_TOPIC = re.compile(r"cadeau|gift|gutschein|anfahrt|maps|fid[eé]lit|allerg|cookie|logo|icon", re.IGNORECASE)
_MAX_LINK_COUNT = 10
_URL_ATTRIBUTE_BY_TAG = {"a": "href", "iframe": "src", "frame": "src", "embed": "src", "object": "data", "img": "src"}


def find_menu_links(document: Tag) -> list[str]:
    """List the URL references that probably lead to a menu, best first."""
    scores: dict[str, int] = {}
    for tag in document.find_all(list(_URL_ATTRIBUTE_BY_TAG)):
        reference = str(tag.get(_URL_ATTRIBUTE_BY_TAG[tag.name], "")).strip().partition("#")[0]
        has_other_scheme = re.match(r"(?!https?:)[a-z]+:", reference, re.IGNORECASE)
        if reference and not has_other_scheme and (score := _score_link(tag, reference)):
            scores[reference] = max(score, scores.get(reference, 0))
    return sorted(scores, key=lambda reference: -scores[reference])[:_MAX_LINK_COUNT]


def _score_link(tag: Tag, reference: str) -> int:
    label = f"{tag.get_text(' ')} {tag.get('title', '')} {tag.get('aria-label', '')} {tag.get('alt', '')}"
    path = re.sub(r"^(?:https?:)?//[^/]*", "", reference)
    if _OTHER_TOPIC.search(f"{label} {path}"):
        return 0
    score = 4 * bool(_MENU_WORD.search(label)) + 3 * bool(_MENU_WORD.search(path)) + 2 * (".pdf" in path.lower())
    return min(score, 1) if tag.name == "img" else score
