from dataclasses import dataclass

from anyio import to_thread
from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.errors import InvalidInputError
from crewmark.core.principal import Principal
from crewmark.core.schemas import MAX_LINE_LENGTH
from crewmark.imports.columns import COLUMN_SPECS, match_headers
from crewmark.imports.dates import detect_date_order
from crewmark.imports.plan import Plan
from crewmark.imports.rows import DATE_FIELDS, ImportRow, get_cell, parse_rows
from crewmark.imports.schemas import (
    DateOrder,
    ImportColumn,
    ImportField,
    ImportKind,
    ImportMatch,
    ImportPreview,
)
from crewmark.imports.spreadsheet import Sheet, read_spreadsheet
from crewmark.imports.storage import build_plan, write_plan

MAX_LISTED_PROBLEMS = 200
MAX_LISTED_CHANGES = 50
AUDIT_RESOURCES = {
    ImportKind.EMPLOYEES: AuditResource.EMPLOYEE,
    ImportKind.TRAINING: AuditResource.TRAINING,
    ImportKind.EQUIPMENT: AuditResource.EQUIPMENT,
}


@dataclass(frozen=True)
class ImportRequest:
    kind: ImportKind
    content: bytes
    matches: dict[ImportField, int] | None
    """None to match columns by their headers."""
    date_order: DateOrder | None


@dataclass(frozen=True)
class ParsedFile:
    columns: list[ImportColumn]
    matches: list[ImportMatch]
    ambiguous_date: str | None
    rows: list[ImportRow]
    """Empty until every required column is matched and the date order is known."""


def describe_column(sheet: Sheet, index: int) -> ImportColumn:
    example = next((cell for row in sheet.rows if (cell := get_cell(row, index))), "")
    return ImportColumn(
        header=sheet.headers[index][:MAX_LINE_LENGTH], example=example[:MAX_LINE_LENGTH]
    )


def parse_file(request: ImportRequest) -> ParsedFile:
    sheet = read_spreadsheet(request.kind, request.content)
    indexes = request.matches or match_headers(request.kind, sheet.headers)
    indexes = {name: index for name, index in indexes.items() if index < len(sheet.headers)}
    matches = [
        ImportMatch(field=spec.field, required=spec.required, column_index=indexes.get(spec.field))
        for spec in COLUMN_SPECS[request.kind]
    ]
    date_order, ambiguous_date = request.date_order, None
    if date_order is None:
        dates = [get_cell(row, indexes.get(name)) for row in sheet.rows for name in DATE_FIELDS]
        date_order, ambiguous_date = detect_date_order(dates)
    is_ready = not ambiguous_date and all(
        item.field in indexes for item in matches if item.required
    )
    return ParsedFile(
        columns=[describe_column(sheet, index) for index in range(len(sheet.headers))],
        matches=matches,
        ambiguous_date=ambiguous_date,
        rows=parse_rows(request.kind, sheet, indexes, date_order) if is_ready else [],
    )


async def prepare_import(
    db: AsyncSession, admin: Principal, request: ImportRequest
) -> tuple[Plan, ImportPreview]:
    parsed = await to_thread.run_sync(parse_file, request)
    plan = await build_plan(
        db, admin, request.kind, [row for row in parsed.rows if not row.problems]
    )
    problems = [problem for row in parsed.rows for problem in row.problems]
    updates_first = sorted(plan.changes, key=lambda change: change.is_new)
    return plan, ImportPreview(
        columns=parsed.columns,
        matches=parsed.matches,
        ambiguous_date=parsed.ambiguous_date,
        can_apply=bool(parsed.rows) and not problems,
        added_count=len(plan.inserts),
        updated_count=len(plan.updates),
        unchanged_count=plan.unchanged_count,
        problem_count=len(problems),
        problems=problems[:MAX_LISTED_PROBLEMS],
        changes=updates_first[:MAX_LISTED_CHANGES],
    )


async def apply_import(db: AsyncSession, admin: Principal, request: ImportRequest) -> ImportPreview:
    # Without the lock, two concurrent imports of one file would each add every row.
    await db.exec(select(func.pg_advisory_xact_lock(func.hashtext(f"import:{admin.org_id}"))))
    plan, preview = await prepare_import(db, admin, request)
    if not preview.can_apply:
        raise InvalidInputError(
            "import_has_problems",
            "nothing was imported; the preview names what is missing or wrong",
        )
    await write_plan(db, admin.org_id, request.kind, plan)
    changed_count = len(plan.changes)
    record_audit_entry(
        db, admin, AUDIT_RESOURCES[request.kind], AuditVerb.IMPORTED, str(changed_count)
    )
    return preview
