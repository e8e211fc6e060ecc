"""The language of text that the server words itself, from the request's Accept-Language."""

import json
import re
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request

MAX_HEADER_LENGTH = 256
LANGUAGE_RANGE_PATTERN = re.compile(r"([a-z]+)(?:-[a-z0-9-]+)?(?:\s*;\s*q=([01](?:\.\d{0,3})?))?")


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


def parse_accept_language(header: str) -> Language:
    """The supported language with the highest weight, or English."""
    best_language, best_weight = Language.ENGLISH, 0.0
    for language_range in header[:MAX_HEADER_LENGTH].lower().split(","):
        match = LANGUAGE_RANGE_PATTERN.fullmatch(language_range.strip())
        if match and match[1] in list(Language) and float(match[2] or 1) > best_weight:
            best_language, best_weight = Language(match[1]), float(match[2] or 1)
    return best_language


async def get_request_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language", ""))


RequestLanguage = Annotated[Language, Depends(get_request_language)]


@cache
def load_catalogue(directory: Path, language: Language) -> dict[str, str]:
    """`<language>.json` in `directory` maps each English text to its translation."""
    if language is Language.ENGLISH:
        return {}
    catalogue: dict[str, str] = json.loads((directory / f"{language}.json").read_bytes())
    return catalogue


def translate_text(english_text: str, language: Language, directory: Path) -> str:
    return load_catalogue(directory, language).get(english_text, english_text)
