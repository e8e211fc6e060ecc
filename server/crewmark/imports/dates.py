"""Dates as people type them. The order of day and month is decided per file and never guessed."""

import re
from collections.abc import Collection
from datetime import date, datetime
from typing import Any

from dateutil import parser

from crewmark.imports.schemas import DateOrder

MONTH_COUNT = 12
YEAR_RANGE = range(1900, 2200)
TIME_SUFFIX = re.compile(r"[ T]\d{1,2}:\d\d.*$")
YEAR_FIRST = re.compile(r"(\d{4})([-/.]?)(\d{1,2})\2(\d{1,2})")
# With hyphens, a two-digit year could come first, so that spelling needs all four digits.
YEAR_LAST = re.compile(r"(\d{1,2})[-/.] ?(\d{1,2})(?:[-/.] ?(\d{4})|[/.](\d\d))")
SPANISH_MONTHS = (
    "ene enero, feb febrero, marzo, abr abril, mayo, junio, julio, ago agosto,"
    " set septiembre setiembre, octubre, noviembre, dic diciembre"
)
SPANISH_WEEKDAYS = "lunes martes miércoles jueves viernes sábado domingo"


class BilingualParserInfo(parser.parserinfo):
    """Adds Spanish to dateutil's English, as in "lunes, 4 de marzo de 2019"."""

    JUMP = [*parser.parserinfo.JUMP, "de", "del", *SPANISH_WEEKDAYS.split()]  # noqa: RUF012
    MONTHS: list[Any] = [  # noqa: RUF012
        (*english, *spanish.split())
        for english, spanish in zip(
            parser.parserinfo.MONTHS, SPANISH_MONTHS.split(","), strict=True
        )
    ]


PARSER_INFO = BilingualParserInfo(dayfirst=True)


def match_year_last(text: str) -> re.Match[str] | None:
    return YEAR_LAST.fullmatch(TIME_SUFFIX.sub("", text))


def detect_date_order(texts: Collection[str]) -> tuple[DateOrder | None, str | None]:
    """Return the order that the dates prove, or else one date that depends on the order."""
    matches = [match for text in texts if (match := match_year_last(text))]
    is_day_first = any(int(match[1]) > MONTH_COUNT for match in matches)
    is_month_first = any(int(match[2]) > MONTH_COUNT for match in matches)
    if is_day_first != is_month_first:
        return DateOrder.DAY_FIRST if is_day_first else DateOrder.MONTH_FIRST, None
    return None, next((match.string for match in matches if int(match[1]) != int(match[2])), None)


def parse_named_month(text: str) -> date:
    if not any(map(PARSER_INFO.month, re.findall("[A-Za-z]+", text))):
        raise ValueError(f"text={text!r} has no month name")
    # dateutil fills in missing parts from `default`, so two defaults expose them.
    defaults = (datetime(2000, 1, 1), datetime(2004, 3, 3))  # noqa: DTZ001
    first, second = (parser.parse(text, PARSER_INFO, default=value) for value in defaults)
    if first != second:
        raise ValueError(f"text={text!r} lacks a day or a year")
    return first.date()


def parse_date(text: str, order: DateOrder | None) -> date | None:
    text = TIME_SUFFIX.sub("", text)
    try:
        if (match := YEAR_FIRST.fullmatch(text)) and (match[2] or len(text) == len("YYYYMMDD")):
            parsed = date(int(match[1]), int(match[3]), int(match[4]))
        elif match := YEAR_LAST.fullmatch(text):
            day, month = match.group(2, 1) if order is DateOrder.MONTH_FIRST else match.group(1, 2)
            year = PARSER_INFO.convertyear(int(match[3] or match[4]))
            parsed = date(year, int(month), int(day))
        else:
            parsed = parse_named_month(text)
    except (ValueError, OverflowError):
        return None
    return parsed if parsed.year in YEAR_RANGE else None
