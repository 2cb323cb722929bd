"""Writes openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from noonish.api import build_openapi_document

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n", encoding="utf-8")
