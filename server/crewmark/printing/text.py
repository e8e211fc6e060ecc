"""Prepares users' text for the bundled font and for ReportLab's paragraph markup."""

import re
import unicodedata
from typing import cast
from xml.sax.saxutils import escape

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from crewmark.printing.style import REGULAR_FONT

PRINTABLE_CODE_POINTS = frozenset(cast(TTFont, pdfmetrics.getFont(REGULAR_FONT)).face.charToGlyph)
CODE_POINT_PATTERN = re.compile(r"\[U\+[0-9A-F]{4,6}\]")


def convert_character(character: str) -> str:
    if character.isspace():
        return character if character == "\n" else " "
    if ord(character) in PRINTABLE_CODE_POINTS and unicodedata.category(character) != "Cc":
        return character
    return f"[U+{ord(character):04X}]"


def replace_missing_glyphs(text: str) -> str:
    """Writes a character that the font lacks as its code point, such as `[U+674E]`."""
    return "".join(map(convert_character, unicodedata.normalize("NFC", text)))


def escape_markup(text: str) -> str:
    """The markup of a ReportLab paragraph that shows `text` literally, with its line breaks."""
    return escape(replace_missing_glyphs(text)).replace("\n", "<br/>")
