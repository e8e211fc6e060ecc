from uuid import UUID

from sqlalchemy import literal, not_, select
from sqlmodel import col

from crewmark.api_keys.dependencies import Reader
from crewmark.core.live_events import TargetType
from crewmark.core.pagination import Keyset
from crewmark.core.schemas import Timestamp
from crewmark.forms.models import FormTemplate
from crewmark.reports.columns import Column, Source, build_enum_column
from crewmark.reports.schemas import ColumnType
from crewmark.schedules.models import Occurrence
from crewmark.schedules.occurrences import OccurrenceFilter, select_occurrences
from crewmark.schedules.schemas import OccurrenceStatus
from crewmark.submissions.models import Submission


def build_scheduled_forms_source(reader: Reader) -> Source:
    """One row per form that was owed for a period. It opens the submission that answered it."""
    occurrences = select_occurrences(reader.principal, OccurrenceFilter())
    if reader.is_api_key:
        # A submission stays confidential after its form no longer is.
        confidential_answer = select(col(Submission.id)).where(
            col(Submission.id) == Occurrence.submission_id, col(Submission.confidential)
        )
        occurrences = occurrences.where(
            not_(col(FormTemplate.confidential)), ~confidential_answer.exists()
        )
    rows = occurrences.subquery()
    return Source(
        statement=select(rows),
        columns=[
            Column("form", ColumnType.FORM, rows.c.form_title, id_expression=rows.c.form_id),
            Column("dueAt", ColumnType.DATE_TIME, rows.c.due_at),
            Column("site", ColumnType.SITE, rows.c.site_name, id_expression=rows.c.site_id),
            Column("assignee", ColumnType.TEXT, rows.c.assignee_name),
            build_enum_column("status", rows.c.status, OccurrenceStatus),
            Column("submittedAt", ColumnType.DATE_TIME, rows.c.filled_at),
        ],
        keyset=Keyset(
            rows.c.due_at, rows.c.id, value_types=tuple[Timestamp, UUID], descending=True
        ),
        target_type=literal(TargetType.SUBMISSION.value),
        target_id=rows.c.submission_id,
        date_column="dueAt",
    )
