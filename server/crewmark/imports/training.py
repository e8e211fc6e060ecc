"""Plans an import of training. A record is identified by employee, course and completion date."""

from datetime import date

from crewmark.imports.names import build_name_key
from crewmark.imports.plan import Plan, Record, group_items, report_repeats
from crewmark.imports.rows import ImportRow
from crewmark.imports.schemas import ImportField, ImportProblemCode
from crewmark.roster.compliance import normalise_name
from crewmark.tags.service import normalise_tag


def match_employees(rows: list[ImportRow], employees: list[Record]) -> dict[int, Record]:
    """Return employees by row number. A badge tag tells apart people with the same name."""
    by_name = group_items(employees, lambda employee: build_name_key(employee["name"]))
    matches = {}
    for row in rows:
        candidates = by_name[build_name_key(row.texts[ImportField.EMPLOYEE])]
        if tag_key := normalise_tag(row.texts.get(ImportField.TAG, "")):
            by_tag = group_items(candidates, lambda item: normalise_tag(item["badge_tag"] or ""))
            candidates = by_tag[tag_key] or by_tag[""]
        if len(candidates) == 1:
            matches[row.number] = candidates[0]
        else:
            code = ImportProblemCode.AMBIGUOUS if candidates else ImportProblemCode.UNKNOWN_EMPLOYEE
            row.add_problem(ImportField.EMPLOYEE, code)
    return matches


def check_dates(row: ImportRow, today: date) -> None:
    completed_on = row.texts[ImportField.COMPLETED_ON]
    if completed_on > today.isoformat():
        row.add_problem(ImportField.COMPLETED_ON, ImportProblemCode.COMPLETED_IN_FUTURE)
    if row.texts.get(ImportField.EXPIRES_ON, completed_on) < completed_on:
        row.add_problem(ImportField.EXPIRES_ON, ImportProblemCode.EXPIRES_BEFORE_COMPLETED)


def build_training_plan(
    rows: list[ImportRow], employees: list[Record], records: list[Record], today: date
) -> Plan:
    holders = match_employees(rows, employees)
    rows = [row for row in rows if row.number in holders]
    stored_records = {
        (record["employee_id"], record["course_key"], record["completed_on"]): record
        for record in records
    }

    def get_identity(row: ImportRow) -> tuple[object, str, date | None]:
        course_key = normalise_name(row.texts[ImportField.COURSE])
        return holders[row.number]["id"], course_key, row.get_date(ImportField.COMPLETED_ON)

    report_repeats(rows, ImportField.COURSE, get_identity)
    plan = Plan()
    for row in rows:
        check_dates(row, today)
        if row.problems:
            continue
        stored = stored_records.get(get_identity(row))
        course_name = stored["course_name"] if stored else row.texts[ImportField.COURSE]
        columns = {
            ImportField.EMPLOYEE: ("employee_id", holders[row.number]["id"]),
            ImportField.COURSE: ("course_name", course_name),
            ImportField.COMPLETED_ON: ("completed_on", row.get_date(ImportField.COMPLETED_ON)),
            ImportField.EXPIRES_ON: ("expires_on", row.get_date(ImportField.EXPIRES_ON)),
        }
        plan.add_row(row, holders[row.number]["name"], stored, columns)
    for record in plan.inserts:
        record["course_key"] = normalise_name(record["course_name"])
    return plan
