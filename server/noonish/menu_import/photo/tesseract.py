"""Recognition of single text lines with the `tesseract` program."""

import csv
import io
import os
import subprocess
from dataclasses import dataclass, field
from statistics import fmean

from PIL import Image

_RAW_LINE_MODE = "13"


@dataclass
class Reading:
    """A line's words, and their confidences from 0 to 100."""

    words: list[str] = field(default_factory=list)
    confidences: list[float] = field(default_factory=list)

    @property
    def text(self) -> str:
        return " ".join(self.words)

    @property
    def confidence(self) -> float:
        return fmean(self.confidences, [len(word) for word in self.words]) if self.words else 0


def recognize_lines(images: list[Image.Image], language: str) -> list[Reading]:
    """Read images as the pages of one TIFF file, so that the language model loads once."""
    if not images:
        return []
    tiff = io.BytesIO()
    images[0].save(tiff, "TIFF", save_all=True, append_images=images[1:])
    output = subprocess.run(
        ["tesseract", "stdin", "stdout", "-l", language, "--psm", _RAW_LINE_MODE, "-c", "tessedit_do_invert=0", "tsv"],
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
