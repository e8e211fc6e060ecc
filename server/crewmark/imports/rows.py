"""Turns the cells of a sheet into checked values."""

import re
from dataclasses import dataclass, field
from datetime import date
from typing import Any

from crewmark.core.schemas import MAX_LINE_LENGTH
from crewmark.imports.columns import COLUMN_SPECS
from crewmark.imports.dates import parse_date
from crewmark.imports.schemas import (
    DateOrder,
    ImportField,
    ImportKind,
    ImportProblem,
    ImportProblemCode,
)
from crewmark.imports.spreadsheet import Sheet, SheetRow

DATE_FIELDS = (ImportField.HIRED_ON, ImportField.COMPLETED_ON, ImportField.EXPIRES_ON)
ID_FIELDS = (ImportField.TAG, ImportField.SERIAL)
BLANK_MARKERS = {"-", "\u2013", "\u2014", "n/a", "na", "none", "null", "never"}
# A spreadsheet saves a long numeric id as 1.23457E+11, which has lost its last digits.
ROUNDED_ID_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# Control characters, and spreadsheet error values such as #REF!.
INVALID_TEXT_PATTERN = re.compile(r"[\x00-\x1f\x7f]|^#[A-Z/0]+[!?A]$")


@dataclass
class ImportRow:
    """`texts` holds the non-blank cells, with dates in ISO form."""

    number: int
    texts: dict[ImportField, str] = field(default_factory=dict)
    problems: list[ImportProblem] = field(default_factory=list)

    def add_problem(
        self, name: ImportField | None, code: ImportProblemCode, **details: Any
    ) -> None:
        value = self.texts.get(name, "")[:MAX_LINE_LENGTH] if name else ""
        self.problems.append(
            ImportProblem(row=self.number, field=name, code=code, value=value, **details)
        )

    def get_date(self, name: ImportField) -> date | None:
        return date.fromisoformat(self.texts[name]) if name in self.texts else None


def get_cell(row: SheetRow, index: int | None) -> str:
    return row.cells[index] if index is not None and index < len(row.cells) else ""


def check_cell(row: ImportRow, name: ImportField, date_order: DateOrder | None) -> None:
    text = row.texts[name]
    if len(text) > MAX_LINE_LENGTH:
        row.add_problem(name, ImportProblemCode.TOO_LONG)
    elif INVALID_TEXT_PATTERN.search(text):
        row.add_problem(name, ImportProblemCode.INVALID_TEXT)
    elif name in ID_FIELDS and ROUNDED_ID_PATTERN.fullmatch(text):
        row.add_problem(name, ImportProblemCode.ROUNDED_ID)
    elif name in DATE_FIELDS:
        if parsed := parse_date(text, date_order):
            row.texts[name] = parsed.isoformat()
        else:
            row.add_problem(name, ImportProblemCode.INVALID_DATE)


def parse_rows(
    kind: ImportKind, sheet: Sheet, matches: dict[ImportField, int], date_order: DateOrder | None
) -> list[ImportRow]:
    rows = []
    for sheet_row in sheet.rows:
        row = ImportRow(sheet_row.number)
        rows.append(row)
        # Usually an unquoted separator, which has shifted the row's other cells.
        if len(sheet_row.cells) > len(sheet.headers):
            row.add_problem(None, ImportProblemCode.EXTRA_CELLS)
            continue
        for name, is_required, _ in COLUMN_SPECS[kind]:
            text = get_cell(sheet_row, matches.get(name))
            if text and (is_required or text.lower() not in BLANK_MARKERS):
                row.texts[name] = text
                check_cell(row, name, date_order)
            elif is_required:
                row.add_problem(name, ImportProblemCode.REQUIRED)
    return rows
