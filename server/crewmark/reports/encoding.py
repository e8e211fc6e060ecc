"""Encodes a report's rows as CSV or JSON, one chunk per batch.

CSV is formatted a column at a time, because `csv.writer` inspects every character and would take
a third of an export's time.

Programs read the English CSV, so its headers come from the column keys and its fixed values are
those of the JSON. In another language it has the app's names. Numbers and dates never vary.
"""

from codecs import BOM_UTF8
from collections import Counter
from collections.abc import AsyncGenerator, Iterable, Sequence
from contextlib import aclosing
from typing import Any

import orjson
from pydantic.alias_generators import to_snake
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.language import Language, TextContext, get_translation
from crewmark.reports.columns import Column
from crewmark.reports.names import get_column_name, get_option_names
from crewmark.reports.rows import Report, RowReader
from crewmark.reports.schemas import ColumnType

# A spreadsheet evaluates a cell that starts with one of these, unless an apostrophe precedes it.
FORMULA_PREFIXES = frozenset("=+-@\t\r")
QUOTE, ESCAPED_QUOTE = '"', '""'
LOCAL_TIME_LENGTH = len("YYYY-MM-DDTHH:MM:SS")


def format_value(value: Any, language: Language) -> str:
    if isinstance(value, bool):
        return get_translation(str(value).lower(), language, TextContext.REPORT_VALUE)
    return "; ".join(value) if isinstance(value, list) else str(value)


def quote_text(text: str) -> str:
    guard = "'" if text[:1] in FORMULA_PREFIXES else ""
    return f'"{guard}{text.replace(QUOTE, ESCAPED_QUOTE)}"'


def format_csv_cell(cell: Any, language: Language, *, is_repeated: bool = False) -> str:
    """A repeating group's cell has one numbered line per answered row."""
    if cell is None:
        return ""
    if isinstance(cell, int | float):
        return format_value(cell, language)
    if is_repeated and isinstance(cell, list):
        rows = enumerate(cell, 1)
        lines = (
            f"{number}: {format_value(value, language)}"
            for number, value in rows
            if value is not None
        )
        return quote_text("\n".join(lines))
    return quote_text(format_value(cell, language))


def format_csv_column(column: Column, cells: Sequence[Any], language: Language) -> list[str]:
    """Text is always quoted. No other type can hold a comma, a quote or a line break."""
    if column.is_repeated:
        return [format_csv_cell(cell, language, is_repeated=True) for cell in cells]
    if column.type is ColumnType.NUMBER:
        return orjson.dumps(cells).decode()[1:-1].replace("null", "").split(",")
    if column.type is ColumnType.BOOLEAN:
        texts = {cell: format_csv_cell(cell, language) for cell in (True, False, None)}
        return [texts[cell] for cell in cells]
    if column.type is ColumnType.ENUM and language is not Language.ENGLISH:
        names = get_option_names(column, language)
        return [names[cell] if cell else "" for cell in cells]
    if column.type in (ColumnType.DATE, ColumnType.ENUM):
        return [cell or "" for cell in cells]
    if column.type is ColumnType.DATE_TIME:
        # Spreadsheets recognise a local time with a space and no offset.
        return [cell[:LOCAL_TIME_LENGTH].replace("T", " ") if cell else "" for cell in cells]
    return [
        f'"{cell}"'
        if type(cell) is str and QUOTE not in cell and cell[:1] not in FORMULA_PREFIXES
        else format_csv_cell(cell, language)
        for cell in cells
    ]


def get_csv_title(column: Column, language: Language) -> str:
    if language is Language.ENGLISH:
        return column.label or to_snake(column.key).replace("_", " ").capitalize()
    return get_column_name(column, language)


def build_csv_header(columns: list[Column], language: Language) -> list[str]:
    """An answer's label, followed by its key when two columns have the same title."""
    titles = [get_csv_title(column, language) for column in columns]
    counts = Counter(titles)
    return [
        quote_text(f"{title} ({column.key})" if column.label and counts[title] > 1 else title)
        for title, column in zip(titles, columns, strict=True)
    ]


def encode_csv_rows(rows: Iterable[Iterable[str]]) -> bytes:
    # Parsers skip an empty line, so a row of one blank cell is written as quotes.
    return b"".join([f"{','.join(row) or 2 * QUOTE}\r\n".encode() for row in rows])


async def stream_csv(db: AsyncSession, report: Report, language: Language) -> AsyncGenerator[bytes]:
    """RFC 4180 in UTF-8. The BOM makes Excel read it as UTF-8."""
    yield BOM_UTF8 + encode_csv_rows([build_csv_header(report.columns, language)])
    async with aclosing(RowReader(db, report, report.columns).iterate_batches()) as batches:
        async for batch in batches:
            cells = [
                format_csv_column(column, batch[column.key], language) for column in report.columns
            ]
            yield encode_csv_rows(zip(*cells, strict=True))


async def stream_json(db: AsyncSession, report: Report) -> AsyncGenerator[bytes]:
    """An array with one object per row, keyed by column key."""
    keys = [column.key for column in report.columns]
    separator = b""
    yield b"["
    async with aclosing(RowReader(db, report, report.columns).iterate_batches()) as batches:
        async for batch in batches:
            rows = zip(*(batch[key] for key in keys), strict=True)
            yield (
                separator + orjson.dumps([dict(zip(keys, row, strict=True)) for row in rows])[1:-1]
            )
            separator = b","
    yield b"]"
