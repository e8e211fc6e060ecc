"""Substring search that ignores case and accents, without a PostgreSQL extension."""

import re
import unicodedata
from collections import defaultdict
from functools import cache
from itertools import chain
from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import col

LATIN_CODE_POINTS = (range(0x41, 0x250), range(0x1E00, 0x1F00))


def get_base_letter(character: str) -> str:
    return unicodedata.normalize("NFD", character)[0].lower()


@cache
def get_letter_variants() -> dict[str, str]:
    variants: dict[str, str] = defaultdict(str)
    for letter in filter(str.isalpha, map(chr, chain(*LATIN_CODE_POINTS))):
        variants[get_base_letter(letter)] += letter
    return dict(variants)


def match_name(column: Any, search: str) -> ColumnElement[bool]:
    """`jose` matches `José`. Every other character of `search` is literal."""
    variants = get_letter_variants()
    pattern = "".join(
        f"[{letters}]" if (letters := variants.get(get_base_letter(char))) else re.escape(char)
        for char in unicodedata.normalize("NFC", search)
    )
    return col(column).bool_op("~*")(pattern)
