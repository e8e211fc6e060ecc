"""The language of text that the server words itself, from the request's Accept-Language.

`locales/<language>.json` maps each English text to its translation, within a `TextContext`.
"""

import json
import re
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request, Response

CATALOGUE_DIRECTORY = Path(__file__).parents[1] / "locales"
VARY_HEADERS = {"Vary": "Accept-Language"}
MAX_HEADER_LENGTH = 256
LANGUAGE_RANGE_PATTERN = re.compile(
    r"(?P<language>[a-z]+)(?:-[a-z]{4})?(?:-(?P<region>[a-z]{2}|[0-9]{3}))?(?:-[a-z0-9-]+)?"
    r"(?:\s*;\s*q=(?P<weight>[01](?:\.\d{0,3})?))?"
)
# From CLDR, as in the app. Spanish has a decimal comma in every other region, and without one.
SPANISH_DECIMAL_POINT_REGIONS = frozenset(
    {"419", "BR", "BZ", "CU", "DO", "GT", "HN", "MX", "NI", "PA", "PE", "PR", "SV", "US"}
)
SWAPPED_SEPARATORS = str.maketrans(".,", ",.")


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class TextContext(StrEnum):
    """A section of the catalogue. One English text can have another translation in each."""

    ARCHIVE = "archive"
    COMPASS = "compass"
    LABEL_SHEET = "labelSheet"
    MAIL = "mail"
    PDF = "pdf"
    REPORT_COLUMN = "reportColumn"
    REPORT_VALUE = "reportValue"
    STARTER_FORM = "starterForm"


@dataclass(frozen=True)
class Locale:
    language: Language = Language.ENGLISH
    region: str | None = None

    @property
    def tag(self) -> str:
        """Such as `es-AR`. `parse_accept_language` reads it back."""
        return f"{self.language}-{self.region}" if self.region else self.language.value

    def format_number(self, value: float | Decimal, format_spec: str) -> str:
        text = format(value, format_spec)
        if self.language is Language.SPANISH and self.region not in SPANISH_DECIMAL_POINT_REGIONS:
            return text.translate(SWAPPED_SEPARATORS)
        return text


def parse_accept_language(header: str) -> Locale:
    """The supported language with the highest weight, or English."""
    best_locale, best_weight = Locale(), 0.0
    for language_range in header[:MAX_HEADER_LENGTH].lower().split(","):
        match = LANGUAGE_RANGE_PATTERN.fullmatch(language_range.strip())
        if not match or match["language"] not in list(Language):
            continue
        if (weight := float(match["weight"] or 1)) > best_weight:
            region = match["region"] and match["region"].upper()
            best_locale, best_weight = Locale(Language(match["language"]), region), weight
    return best_locale


async def get_request_locale(request: Request, response: Response) -> Locale:
    """A route that returns its own `Response` must add VARY_HEADERS to it."""
    response.headers.update(VARY_HEADERS)
    return parse_accept_language(request.headers.get("accept-language", ""))


RequestLocale = Annotated[Locale, Depends(get_request_locale)]


async def get_request_language(locale: RequestLocale) -> Language:
    return locale.language


RequestLanguage = Annotated[Language, Depends(get_request_language)]


@cache
def load_translations(language: Language) -> dict[str, dict[str, str]]:
    catalogue: dict[str, dict[str, str]] = json.loads(
        (CATALOGUE_DIRECTORY / f"{language}.json").read_bytes()
    )
    return catalogue


def get_translation(english_text: str, language: Language, context: TextContext) -> str:
    if language is Language.ENGLISH:
        return english_text
    return load_translations(language)[context].get(english_text, english_text)
