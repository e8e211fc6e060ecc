"""Submissions of every form, and of one form with its answers."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import String, and_, cast, literal
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.api_keys.dependencies import Reader
from crewmark.core.database import fetch_record
from crewmark.core.live_events import TargetType
from crewmark.core.pagination import Keyset
from crewmark.core.schemas import Timestamp
from crewmark.forms.models import FormTemplate
from crewmark.forms.queries import get_form_definition
from crewmark.organisations.models import Site
from crewmark.reports.answer_columns import build_answer_columns
from crewmark.reports.columns import (
    AnswerColumn,
    Column,
    Source,
    build_enum_column,
    build_site_column,
)
from crewmark.reports.schemas import ColumnType
from crewmark.reports.visibility import select_readable_submissions, select_reportable_forms
from crewmark.submissions.models import Submission, SubmissionRevision, SubmissionStatus

NEWEST_FIRST = Keyset(
    Submission.submitted_at, Submission.id, value_types=tuple[Timestamp, UUID], descending=True
)
IS_CURRENT_REVISION = and_(
    col(SubmissionRevision.submission_id) == Submission.id,
    col(SubmissionRevision.revision) == Submission.revision,
)
FORM_COLUMN = Column(
    "form", ColumnType.FORM, FormTemplate.title, id_expression=Submission.template_id
)
LEADING_COLUMNS = [
    Column("submittedAt", ColumnType.DATE_TIME, Submission.submitted_at),
    Column("submittedBy", ColumnType.TEXT, User.name),
    build_site_column(Submission.site_id),
]
TRAILING_COLUMNS = [
    Column("score", ColumnType.NUMBER, Submission.score, unit="%"),
    Column("flaggedAnswers", ColumnType.NUMBER, Submission.flag_count),
    build_enum_column("status", Submission.status, SubmissionStatus),
    Column("formVersion", ColumnType.NUMBER, Submission.template_version),
    Column("submissionId", ColumnType.TEXT, cast(Submission.id, String)),
]
RESERVED_KEYS = {column.key for column in (*LEADING_COLUMNS, *TRAILING_COLUMNS)}


def build_submissions_source(reader: Reader) -> Source:
    return Source(
        statement=select_readable_submissions(reader)
        .outerjoin(SubmissionRevision, IS_CURRENT_REVISION)
        .outerjoin(FormTemplate, col(FormTemplate.id) == Submission.template_id)
        .outerjoin(Site, col(Site.id) == Submission.site_id)
        .outerjoin(User, col(User.id) == Submission.user_id),
        columns=[FORM_COLUMN, *LEADING_COLUMNS, *TRAILING_COLUMNS],
        keyset=NEWEST_FIRST,
        target_type=literal(TargetType.SUBMISSION.value),
        target_id=Submission.id,
        date_column="submittedAt",
    )


async def load_answer_columns(
    db: AsyncSession, org_id: UUID, form_id: UUID, latest_version: int
) -> list[AnswerColumn]:
    definitions = {
        version: await get_form_definition(db, org_id=org_id, template_id=form_id, version=version)
        for version in range(1, latest_version + 1)
    }
    return build_answer_columns(definitions, RESERVED_KEYS)


async def load_form_source(db: AsyncSession, reader: Reader, form_id: UUID) -> Source:
    form = await fetch_record(db, select_reportable_forms(reader).where(FormTemplate.id == form_id))
    answer_columns = await load_answer_columns(db, form.org_id, form.id, form.version)
    source = build_submissions_source(reader)
    return replace(
        source,
        statement=source.statement.where(col(Submission.template_id) == form.id),
        columns=[*LEADING_COLUMNS, *answer_columns, *TRAILING_COLUMNS],
        title=form.title,
    )
