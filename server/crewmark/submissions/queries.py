"""Lists and details of submissions."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.database import fetch_rows
from crewmark.core.errors import NotFoundError
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal, Role
from crewmark.core.schemas import Timestamp
from crewmark.forms.models import FormTemplate
from crewmark.forms.queries import get_form_definition
from crewmark.organisations.models import Site
from crewmark.submissions.models import (
    Submission,
    SubmissionDecision,
    SubmissionRevision,
    SubmissionStatus,
)
from crewmark.submissions.review import is_reviewer
from crewmark.submissions.schemas import HistoryEntry, SubmissionDetail, SubmissionSummary
from crewmark.submissions.visibility import select_visible_submissions

NEWEST_FIRST = Keyset(
    Submission.submitted_at, Submission.id, value_types=tuple[Timestamp, UUID], descending=True
)
IS_CURRENT_REJECTION = and_(
    col(SubmissionDecision.submission_id) == Submission.id,
    col(SubmissionDecision.revision) == Submission.revision,
    col(SubmissionDecision.status) == SubmissionStatus.REJECTED,
)


@dataclass(frozen=True)
class SubmissionFilter:
    status: SubmissionStatus | None = None
    site_id: UUID | None = None
    user_id: UUID | None = None
    search: str = ""


def select_summaries(principal: Principal) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_submissions(principal)
        .join(FormTemplate, col(FormTemplate.id) == Submission.template_id)
        .join(Site, col(Site.id) == Submission.site_id)
        .join(User, col(User.id) == Submission.user_id)
        .outerjoin(SubmissionDecision, IS_CURRENT_REJECTION)
        .add_columns(
            col(FormTemplate.title),
            col(Site.name).label("site_name"),
            col(User.name).label("user_name"),
            col(SubmissionDecision.reason).label("reject_reason"),
        )
    )


async def list_submissions(
    db: AsyncSession, principal: Principal, filters: SubmissionFilter, paging: PageRequest
) -> Page[SubmissionSummary]:
    statement = select_summaries(principal)
    for name in ("status", "site_id", "user_id"):
        if value := getattr(filters, name):
            statement = statement.where(getattr(Submission, name) == value)
    if filters.search:
        names = (FormTemplate.title, Site.name, User.name)
        statement = statement.where(
            or_(*(col(name).icontains(filters.search, autoescape=True) for name in names))
        )
    return await fetch_page(
        db, statement, keyset=NEWEST_FIRST, paging=paging, item_type=SubmissionSummary
    )


async def list_decisions(db: AsyncSession, submission_id: UUID) -> list[HistoryEntry]:
    statement = (
        select(SubmissionDecision, User.name)
        .join(User, col(User.id) == SubmissionDecision.user_id)
        .where(SubmissionDecision.submission_id == submission_id)
    )
    return [
        HistoryEntry(
            revision=decision.revision,
            status=decision.status,
            user_name=user_name,
            reason=decision.reason,
            at=decision.decided_at,
        )
        for decision, user_name in await db.exec(statement)
    ]


async def get_submission(
    db: AsyncSession, principal: Principal, submission_id: UUID
) -> SubmissionDetail:
    rows = await fetch_rows(
        db, select_summaries(principal).where(col(Submission.id) == submission_id)
    )
    if not rows:
        raise NotFoundError("Submission")
    summary = SubmissionSummary.model_validate(rows[0])
    statement = select(SubmissionRevision).where(SubmissionRevision.submission_id == submission_id)
    revisions = {revision.revision: revision for revision in await db.exec(statement)}
    current = revisions[summary.revision]
    history = await list_decisions(db, submission_id) + [
        HistoryEntry(
            revision=revision.revision,
            status=SubmissionStatus.SUBMITTED,
            user_name=summary.user_name,
            reason=None,
            at=revision.received_at,
        )
        for revision in revisions.values()
    ]
    if principal.role is Role.CLIENT:
        history = [entry for entry in history if entry.revision == summary.revision]
    definition = await get_form_definition(
        db,
        org_id=principal.org_id,
        template_id=summary.template_id,
        version=summary.template_version,
    )
    return SubmissionDetail(
        **summary.model_dump(exclude={"title"}),
        title=definition.title,
        fields=definition.fields,
        answers=current.answers,
        started_at=current.started_at,
        sent_at=current.sent_at,
        received_at=current.received_at,
        history=sorted(history, key=lambda entry: entry.at),
        can_review=summary.status is SubmissionStatus.SUBMITTED
        and is_reviewer(principal, summary.user_id),
    )
