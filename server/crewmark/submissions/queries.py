"""Lists and counts of submissions."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.database import fetch_rows
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Timestamp
from crewmark.forms.models import FormTemplate
from crewmark.forms.queries import BY_TITLE, select_organisation_forms
from crewmark.organisations.models import Site
from crewmark.submissions.filters import SubmissionFilter, build_conditions
from crewmark.submissions.models import Submission, SubmissionDecision, SubmissionStatus
from crewmark.submissions.review import match_awaiting
from crewmark.submissions.schemas import SubmissionCounts, SubmissionSummary, SubmittedForm
from crewmark.submissions.visibility import select_visible_submissions

NEWEST_FIRST = Keyset(
    Submission.submitted_at, Submission.id, value_types=tuple[Timestamp, UUID], descending=True
)
OLDEST_FIRST = Keyset(Submission.submitted_at, Submission.id, value_types=tuple[Timestamp, UUID])
IS_CURRENT_REJECTION = and_(
    col(SubmissionDecision.submission_id) == Submission.id,
    col(SubmissionDecision.revision) == Submission.revision,
    col(SubmissionDecision.status) == SubmissionStatus.REJECTED,
)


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
    statement = select_summaries(principal).where(*await build_conditions(db, principal, filters))
    keyset = OLDEST_FIRST if filters.order == "oldest" else NEWEST_FIRST
    return await fetch_page(
        db, statement, keyset=keyset, paging=paging, item_type=SubmissionSummary
    )


async def count_submissions(db: AsyncSession, principal: Principal) -> SubmissionCounts:
    visible = select_visible_submissions(principal)
    own_rejections = visible.with_only_columns(func.count(col(Submission.id))).where(
        col(Submission.user_id) == principal.id, col(Submission.status) == SubmissionStatus.REJECTED
    )
    statement = visible.where(match_awaiting(principal)).with_only_columns(
        func.count().label("awaiting_count"),
        func.min(col(Submission.submitted_at)).label("oldest_awaiting_at"),
        own_rejections.correlate(None).scalar_subquery().label("rejected_count"),
    )
    [row] = await fetch_rows(db, statement)
    return SubmissionCounts.model_validate(row)


async def list_submitted_forms(
    db: AsyncSession, principal: Principal, paging: PageRequest
) -> Page[SubmittedForm]:
    submissions = select_visible_submissions(principal).where(
        Submission.template_id == FormTemplate.id
    )
    statement = (
        select_organisation_forms(principal.org_id)
        .with_only_columns(col(FormTemplate.id), col(FormTemplate.title))
        .where(submissions.exists())
    )
    return await fetch_page(db, statement, keyset=BY_TITLE, paging=paging, item_type=SubmittedForm)
