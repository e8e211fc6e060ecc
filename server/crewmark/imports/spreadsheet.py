"""Reads a CSV or XLSX file into a header and rows of text.

The parsers are imported on first use: they take 6 MiB of each process that loads them.
"""

import csv
import re
import unicodedata
from collections.abc import Iterable, Iterator
from datetime import date
from io import BytesIO, StringIO
from itertools import chain, islice
from typing import Any, NamedTuple
from zipfile import ZipFile

from crewmark.core.errors import DomainError, InvalidInputError, TooLargeError, UnsupportedTypeError
from crewmark.imports.columns import match_headers
from crewmark.imports.schemas import ImportKind

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNZIPPED_BYTES = 50 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
# Includes empty rows, of which a spreadsheet can declare a million.
MAX_SCANNED_ROW_COUNT = 100_000
HEADER_SEARCH_ROW_COUNT = 30
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
ZIP_MAGIC = b"PK\x03\x04"
# Old Excel workbooks, password-protected ones, and PDFs.
UNSUPPORTED_MAGIC = (b"\xd0\xcf\x11\xe0", b"%PDF")


class SheetRow(NamedTuple):
    number: int
    """As the spreadsheet shows it, from 1."""
    cells: list[str]


class Sheet(NamedTuple):
    headers: list[str]
    rows: list[SheetRow]


def build_row_limit_error() -> TooLargeError:
    return TooLargeError("import_too_many_rows", f"the file has over {MAX_ROW_COUNT} rows")


def clean_cell(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).replace("\u200b", "").split())


def number_rows(records: Iterable[list[str]]) -> Iterator[SheetRow]:
    """Skips empty rows and drops each row's empty trailing cells."""
    for number, record in enumerate(records, start=1):
        if number > MAX_SCANNED_ROW_COUNT:
            raise build_row_limit_error()
        cells = [clean_cell(cell) for cell in record[:MAX_COLUMN_COUNT]]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield SheetRow(number, cells)


def score_header(kind: ImportKind, cells: list[str]) -> tuple[int, int]:
    return len(match_headers(kind, cells[:MAX_COLUMN_COUNT])), sum(map(bool, cells))


def split_header(kind: ImportKind, rows: Iterator[SheetRow]) -> Sheet:
    """The header is the first of the leading rows that looks most like one; titles precede it."""
    leading = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    if not leading:
        raise InvalidInputError("import_empty", "the file has no rows")
    header = max(leading, key=lambda row: score_header(kind, row.cells))
    following = chain(leading[leading.index(header) + 1 :], rows)
    body = list(islice((row for row in following if row.cells != header.cells), MAX_ROW_COUNT + 1))
    if len(body) > MAX_ROW_COUNT:
        raise build_row_limit_error()
    if not body:
        raise InvalidInputError("import_empty", "the file has no rows below its header")
    return Sheet(header.cells, body)


def read_csv(kind: ImportKind, content: bytes) -> Sheet:
    from charset_normalizer import from_bytes

    decoded = from_bytes(content, cp_isolation=ENCODINGS).best()
    if decoded is None:
        raise UnsupportedTypeError("import_encoding", f"the file is not text in {ENCODINGS}")
    source = StringIO(str(decoded), newline=None)
    lines = list(islice(source, HEADER_SEARCH_ROW_COUNT))
    delimiter = max(
        DELIMITERS,
        key=lambda candidate: max(
            (score_header(kind, line.split(candidate)) for line in lines), default=(0, 0)
        ),
    )
    reader = csv.reader(
        chain(lines, source), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        return split_header(kind, number_rows(reader))
    except csv.Error as error:
        raise InvalidInputError("import_quotes", f"line {reader.line_num}: {error}") from error


def format_cell(cell: Any) -> str:
    """The text that the spreadsheet shows, with dates in ISO form."""
    value = cell.value
    if isinstance(value, date):
        return value.isoformat()[:10]
    if type(value) in (int, float) and value == int(value):
        # A format such as 000000 is how a spreadsheet keeps the leading zeros of an id.
        width = len(cell.number_format) if re.fullmatch("0+", cell.number_format) else 0
        return str(int(value)).zfill(width)
    return "" if value is None else str(value)


def read_workbook(kind: ImportKind, content: bytes) -> Sheet:
    """Reads the visible sheet whose header matches best."""
    from openpyxl import load_workbook

    with ZipFile(BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNZIPPED_BYTES:
            raise TooLargeError("import_too_large", f"over {MAX_UNZIPPED_BYTES} bytes unzipped")
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)

    def iterate_records(worksheet: Any) -> Iterator[list[str]]:
        # The size that a file declares can be wrong, which would cut off rows.
        worksheet.reset_dimensions()
        for cells in worksheet.iter_rows():
            yield [format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]

    def score_worksheet(worksheet: Any) -> int:
        records = islice(iterate_records(worksheet), HEADER_SEARCH_ROW_COUNT)
        return max((len(match_headers(kind, cells)) for cells in records), default=-1)

    visible = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return split_header(kind, number_rows(iterate_records(max(visible, key=score_worksheet))))


def read_spreadsheet(kind: ImportKind, content: bytes) -> Sheet:
    """Blocks; call it in a thread."""
    unsupported = UnsupportedTypeError("import_unreadable", "the file is not CSV or XLSX")
    if content.startswith(UNSUPPORTED_MAGIC):
        raise unsupported
    if not content.startswith(ZIP_MAGIC):
        return read_csv(kind, content)
    try:
        return read_workbook(kind, content)
    except DomainError:
        raise
    except Exception as error:
        # openpyxl has no exception type of its own for a damaged workbook.
        raise unsupported from error
