"""Turns the cells of a sheet into checked values."""

import re
from dataclasses import dataclass, field
from datetime import date
from typing import Any

from crewmark.core.schemas import MAX_LINE_LENGTH
from crewmark.equipment.schemas import MAX_INSPECTION_INTERVAL_DAYS
from crewmark.imports.columns import COLUMN_SPECS, ColumnSpec
from crewmark.imports.dates import parse_date
from crewmark.imports.names import join_name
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
PERSON_FIELDS = {ImportKind.EMPLOYEES: ImportField.NAME, ImportKind.TRAINING: ImportField.EMPLOYEE}
LAST_NAME_FIELDS = (ImportField.LAST_NAME, ImportField.SECOND_LAST_NAME)
BLANK_MARKERS = {
    *("-", "\u2013", "\u2014", "n/a", "na", "none", "null", "never"),
    *("n/d", "s/n", "no aplica", "ninguno", "ninguna", "nunca", "no vence", "no caduca"),
}
# A spreadsheet saves a long numeric id as 1.23457E+11, which has lost its last digits.
ROUNDED_ID_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# Control characters, and spreadsheet error values such as #REF! and #¡VALOR!.
INVALID_TEXT_PATTERN = re.compile(r"[\x00-\x1f\x7f]|^#([¡¿]?[A-Z/0]+[!?]|N/[AD])$")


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

    def get_integer(self, name: ImportField) -> int | None:
        return int(self.texts[name]) if name in self.texts else None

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
    elif name is ImportField.INSPECTION_INTERVAL:
        if not (text.isdecimal() and 1 <= int(text) <= MAX_INSPECTION_INTERVAL_DAYS):
            row.add_problem(name, ImportProblemCode.INVALID_INTERVAL)
    elif name in DATE_FIELDS:
        if parsed := parse_date(text, date_order):
            row.texts[name] = parsed.isoformat()
        else:
            row.add_problem(name, ImportProblemCode.INVALID_DATE)


def is_blank(text: str, spec: ColumnSpec) -> bool:
    if spec.required or (spec.field in LAST_NAME_FIELDS and text.isalpha()):
        # "Na" is a surname.
        return not text
    return not text or text.lower() in BLANK_MARKERS


def merge_last_names(row: ImportRow, name: ImportField) -> None:
    last_names = [row.texts.pop(part) for part in LAST_NAME_FIELDS if part in row.texts]
    if last_names and not row.problems:
        row.texts[name] = join_name(row.texts[name], last_names)
        check_cell(row, name, None)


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
        for spec in COLUMN_SPECS[kind]:
            text = get_cell(sheet_row, matches.get(spec.field))
            if not is_blank(text, spec):
                row.texts[spec.field] = text
                check_cell(row, spec.field, date_order)
            elif spec.required:
                row.add_problem(spec.field, ImportProblemCode.REQUIRED)
        if kind in PERSON_FIELDS:
            merge_last_names(row, PERSON_FIELDS[kind])
    return rows
