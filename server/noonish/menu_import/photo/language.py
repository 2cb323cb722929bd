"""Selection of a Tesseract language. Reading with all six takes several times as long as with one."""

import re

_COMMON_WORDS = {
    "eng": "with and the of served chicken cheese fries beef fresh onions? salad cream",
    "deu": r"mit und vom der auf dazu oder \w*salat \w*k[aä]se zwiebeln \w*schinken \w*fleisch \w*suppe \w*schnitzel",
    "fra": "avec et aux? du le les de frites fromages? poulet jambon salade maison oignons? cr[eèé]me",
    "spa": "con y de del los las queso pollo jam[oóé]n patatas ensalada cebolla casa",
    "ita": "con e di alla al ai della pomodor[oi] formaggio? patate olio pollo casa",
    "nld": r"met en van het een \w*kaas kip\w* \w*saus \w*kroket friet broodjes? ui speciaal",
}


def detect_language(text: str) -> str:
    def count_common_words(language: str) -> int:
        return len(re.findall(rf"\b(?:{_COMMON_WORDS[language].replace(' ', '|')})\b", text, re.IGNORECASE))

    return max(_COMMON_WORDS, key=count_common_words)
