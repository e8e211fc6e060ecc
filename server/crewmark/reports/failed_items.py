"""Finds the questions that have a flagged answer in the most submissions."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field, replace
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_rows
from crewmark.forms.models import FormTemplate
from crewmark.reports.columns import AnswerColumn, flatten_cell
from crewmark.reports.rows import (
    ANSWER_EXPRESSIONS,
    ANSWERS,
    VERSION,
    Batch,
    Report,
    RowReader,
    check_scanned_row_count,
)
from crewmark.reports.schemas import ColumnType
from crewmark.reports.sources.submissions import load_answer_columns
from crewmark.submissions.models import Submission

MAX_FAILED_ITEM_COUNT = 5
FORM_ID = "_form_id"


@dataclass
class FlaggedForm:
    id: UUID
    title: str
    columns: list[AnswerColumn]
    """Its choice fields that have a flagged option."""
    failure_counts: Counter[AnswerColumn] = field(default_factory=Counter)

    def count_failures(self, batch: Batch, row_indexes: list[int]) -> None:
        versions = [batch[VERSION][index] for index in row_indexes]
        answer_maps = [batch[ANSWERS][index] for index in row_indexes]
        for column in self.columns:
            flagged = set(column.flagged_options)
            self.failure_counts[column] += sum(
                not flagged.isdisjoint(flatten_cell(cell))
                for cell in column.read_cells(versions, answer_maps)
            )


async def load_flagged_forms(db: AsyncSession, report: Report) -> dict[UUID, FlaggedForm]:
    """The forms of `report`'s rows, from the one with the most rows."""
    form_id, row_count = col(FormTemplate.id), func.count().label("row_count")
    selected = (form_id, col(FormTemplate.title), col(FormTemplate.version), row_count)
    statement = report.statement.with_only_columns(*selected, maintain_column_froms=True)
    rows = await fetch_rows(db, statement.group_by(form_id).order_by(row_count.desc(), form_id))
    check_scanned_row_count(sum(row.row_count for row in rows))
    forms = {}
    for row in rows:
        columns = await load_answer_columns(db, report.principal.org_id, row.id, row.version)
        choices = [item for item in columns if item.type is ColumnType.CHOICE]
        forms[row.id] = FlaggedForm(
            row.id, row.title, [item for item in choices if item.flagged_options]
        )
    return forms


async def list_top_failures(
    db: AsyncSession, submissions: Report
) -> list[tuple[FlaggedForm, AnswerColumn, int]]:
    """Decrypts the flagged ones of `submissions` in one pass, whatever their forms."""
    # The predicate of ix_submissions_flagged. A report filter compares floats, and cannot use it.
    is_flagged = col(Submission.flag_count) > 0
    report = replace(submissions, statement=submissions.statement.where(is_flagged))
    forms = await load_flagged_forms(db, report)
    extras = {**ANSWER_EXPRESSIONS, FORM_ID: col(Submission.template_id)}
    async for batch in RowReader(db, report, [], extras).iterate_batches():
        row_indexes = defaultdict(list)
        for index, form_id in enumerate(batch[FORM_ID]):
            row_indexes[form_id].append(index)
        for form_id, indexes in row_indexes.items():
            forms[form_id].count_failures(batch, indexes)
    failures = [
        (form, column, count)
        for form in forms.values()
        for column, count in (+form.failure_counts).most_common(MAX_FAILED_ITEM_COUNT)
    ]
    failures.sort(key=lambda failure: (-failure[2], failure[1].label))
    return failures[:MAX_FAILED_ITEM_COUNT]
