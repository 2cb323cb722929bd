"""Recognition of single text lines with the `tesseract` program."""

import csv
import io
import math
import os
import re
import subprocess
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from itertools import repeat
from statistics import fmean

from PIL import Image

_LINE_MODE = "7"
_WIDTH_PER_PROCESS = 8000
_MAX_PROCESS_COUNT = 3
_CORRECTIONS = {
    r"^(?!Il |\d+ )[\dIl|\\?%!{]{1,3} (?=[A-Z])": "",  # An illegible dish number
    r"(?<![\w,.])[@©®09OQD] (?=\d\d ?cm)": "",  # A diameter sign
    r"^(\d{1,2}) (\d\d ?€)$": r"\1,\2",  # Raised cents
    r"^[Il] ?[E€]$": "1€",  # Digit and euro sign read as letters
    r"(?<=\d[.,]\d\d)°": "€",  # A raised euro sign
    r"(\b0[.,]\d\d?|\d ?[cm])1\b(?! ?€)": r"\1l",  # The unit in "0,5l" and "25cl"
    "ı": "i",
}


@dataclass
class Reading:
    """A line's words, and their confidences from 0 to 100."""

    words: list[str] = field(default_factory=list)
    confidences: list[float] = field(default_factory=list)

    @property
    def text(self) -> str:
        text = " ".join(self.words)
        for pattern, replacement in _CORRECTIONS.items():
            text = re.sub(pattern, replacement, text)
        return text

    @property
    def confidence(self) -> float:
        return fmean(self.confidences, [len(word) for word in self.words]) if self.words else 0

    @property
    def number_confidence(self) -> float:
        """The lowest confidence among the words that contain a digit."""
        pairs = zip(self.words, self.confidences, strict=True)
        return min((confidence for word, confidence in pairs if any(map(str.isdigit, word))), default=0)


def recognize_lines(images: list[Image.Image], language: str) -> list[Reading]:
    """Distribute images round-robin over as many processes as their total width justifies."""
    process_count = min(math.ceil(sum(image.width for image in images) / _WIDTH_PER_PROCESS), _MAX_PROCESS_COUNT)
    batches = [images[offset::process_count] for offset in range(process_count)]
    with ThreadPoolExecutor(_MAX_PROCESS_COUNT) as executor:
        results = list(executor.map(_recognize_batch, batches, repeat(language)))
    return [results[index % process_count][index // process_count] for index in range(len(images))]


def _recognize_batch(images: list[Image.Image], language: str) -> list[Reading]:
    """Read images as the pages of one TIFF file, so that the language model loads once."""
    tiff = io.BytesIO()
    images[0].save(tiff, "TIFF", save_all=True, append_images=images[1:])
    output = subprocess.run(
        ["tesseract", "stdin", "stdout", "-l", language, "--psm", _LINE_MODE, "-c", "tessedit_do_invert=0", "tsv"],
        input=tiff.getvalue(),
        capture_output=True,
        check=True,
        # Tesseract's threads cost more CPU time than they save.
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
    ).stdout
    readings = [Reading() for _ in images]
    for row in csv.DictReader(output.decode().splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE):
        if word := row["text"].strip():
            reading = readings[int(row["page_num"]) - 1]
            reading.words.append(word)
            reading.confidences.append(float(row["conf"]))
    return readings
