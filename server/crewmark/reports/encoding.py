"""Encodes a report's rows as CSV or JSON, one chunk per batch."""

import csv
import io
from codecs import BOM_UTF8
from collections import Counter
from collections.abc import AsyncGenerator, Iterable, Sequence
from contextlib import aclosing
from typing import Any

import orjson
from pydantic.alias_generators import to_snake
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.reports.columns import Column
from crewmark.reports.rows import Report, RowReader
from crewmark.reports.schemas import ColumnType

# A spreadsheet evaluates a cell that starts with one of these, unless an apostrophe precedes it.
FORMULA_PREFIXES = frozenset("=+-@\t\r")
LOCAL_TIME_LENGTH = len("YYYY-MM-DDTHH:MM:SS")


def format_value(value: Any) -> str:
    if isinstance(value, list):
        return "; ".join(value)
    return str(value).lower() if isinstance(value, bool) else str(value)


def format_csv_cell(cell: Any, *, is_repeated: bool = False) -> Any:
    """A repeating group's cell has one numbered line per answered row."""
    if cell is None or type(cell) in (int, float):
        return cell
    if is_repeated and isinstance(cell, list):
        rows = enumerate(cell, 1)
        return "\n".join(f"{n}: {format_value(value)}" for n, value in rows if value is not None)
    text = format_value(cell)
    return f"'{text}" if text[:1] in FORMULA_PREFIXES else text


def format_csv_column(column: Column, cells: Sequence[Any]) -> Sequence[Any]:
    if column.is_repeated:
        return [format_csv_cell(cell, is_repeated=True) for cell in cells]
    if column.type in (ColumnType.NUMBER, ColumnType.DATE, ColumnType.ENUM):
        return cells
    if column.type is ColumnType.DATE_TIME:
        # Spreadsheets recognise a local time with a space and no offset.
        return [cell and cell[:LOCAL_TIME_LENGTH].replace("T", " ") for cell in cells]
    # Ordinary text is nearly every cell, and skips the function call.
    return [
        cell if type(cell) is str and cell[:1] not in FORMULA_PREFIXES else format_csv_cell(cell)
        for cell in cells
    ]


def build_csv_header(columns: list[Column]) -> list[str]:
    """An answer's label, followed by its key when two columns have the same title."""
    titles = [item.label or to_snake(item.key).replace("_", " ").capitalize() for item in columns]
    counts = Counter(titles)
    return [
        format_csv_cell(f"{title} ({column.key})" if column.label and counts[title] > 1 else title)
        for title, column in zip(titles, columns, strict=True)
    ]


def encode_csv_rows(rows: Iterable[Iterable[Any]]) -> bytes:
    output = io.StringIO(newline="")
    csv.writer(output).writerows(rows)
    return output.getvalue().encode()


async def stream_csv(db: AsyncSession, report: Report) -> AsyncGenerator[bytes]:
    """RFC 4180 in UTF-8. The BOM makes Excel read it as UTF-8."""
    yield BOM_UTF8 + encode_csv_rows([build_csv_header(report.columns)])
    async with aclosing(RowReader(db, report, report.columns).iterate_batches()) as batches:
        async for batch in batches:
            cells = [format_csv_column(column, batch[column.key]) for column in report.columns]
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
