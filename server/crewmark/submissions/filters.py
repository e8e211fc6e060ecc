"""The filters of the submission list, as SQL conditions."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Annotated, Any, Literal
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, any_, false, func, literal, literal_column, or_, tuple_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import convert_to_utc
from crewmark.core.database import UUID_ARRAY, fetch_rows
from crewmark.core.name_search import match_name
from crewmark.core.principal import Principal
from crewmark.core.schemas import CalendarDate, OptionalLine
from crewmark.forms.models import FormTemplate
from crewmark.organisations.models import Site
from crewmark.submissions.models import Submission, SubmissionLink, SubmissionStatus
from crewmark.submissions.review import match_awaiting

# Each searched table, its text column, and the submission's reference to it.
SEARCH_TARGETS: list[tuple[Any, Any, Any]] = [
    (FormTemplate, FormTemplate.title, Submission.template_id),
    (Site, Site.name, Submission.site_id),
    (User, User.name, Submission.user_id),
]
# A literal, so that a prepared statement can use the partial index.
IS_FLAGGED = col(Submission.flag_count) > literal_column("0")


@dataclass(frozen=True)
class SubmissionFilter:
    status: SubmissionStatus | None
    site_id: UUID | None
    user_id: UUID | None
    template_id: UUID | None
    linked_record_id: UUID | None
    date_from: date | None
    date_to: date | None
    flagged: bool | None
    awaiting_me: bool
    search: str
    order: Literal["newest", "oldest"]


async def parse_submission_filter(
    status: SubmissionStatus | None = None,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    user_id: Annotated[UUID | None, Query(alias="userId")] = None,
    template_id: Annotated[UUID | None, Query(alias="templateId")] = None,
    linked_record_id: Annotated[UUID | None, Query(alias="linkedRecordId")] = None,
    date_from: Annotated[CalendarDate | None, Query(alias="dateFrom")] = None,
    date_to: Annotated[CalendarDate | None, Query(alias="dateTo")] = None,
    flagged: bool | None = None,
    awaiting_me: Annotated[bool, Query(alias="awaitingMe")] = False,
    search: OptionalLine = "",
    order: Literal["newest", "oldest"] = "newest",
) -> SubmissionFilter:
    return SubmissionFilter(
        status=status,
        site_id=site_id,
        user_id=user_id,
        template_id=template_id,
        linked_record_id=linked_record_id,
        date_from=date_from,
        date_to=date_to,
        flagged=flagged,
        awaiting_me=awaiting_me,
        search=search,
        order=order,
    )


async def match_search(db: AsyncSession, org_id: UUID, search: str) -> ColumnElement[bool]:
    """Resolves `search` to ids first. A text match across the joins would scan every submission."""
    id_arrays = [
        select(func.array_agg(table.id))
        .where(table.org_id == org_id, match_name(name, search))
        .scalar_subquery()
        for table, name, _ in SEARCH_TARGETS
    ]
    [matches] = await fetch_rows(db, select(*id_arrays))
    conditions = [
        reference == any_(literal(ids, UUID_ARRAY))
        for (_, _, reference), ids in zip(SEARCH_TARGETS, matches, strict=True)
        if ids
    ]
    return or_(false(), *conditions)


def match_linked_record(record_id: UUID) -> ColumnElement[bool]:
    """Only the links of the current revision count."""
    links = select(SubmissionLink.submission_id, SubmissionLink.revision).where(
        SubmissionLink.record_id == record_id
    )
    return tuple_(col(Submission.id), col(Submission.revision)).in_(links)


async def build_conditions(
    db: AsyncSession, principal: Principal, filters: SubmissionFilter
) -> list[ColumnElement[bool]]:
    """Both dates are included, and are days in the organisation's time zone."""
    conditions = [
        getattr(Submission, name) == value
        for name in ("status", "site_id", "user_id", "template_id")
        if (value := getattr(filters, name))
    ]
    submitted_at = col(Submission.submitted_at)
    if filters.date_from:
        conditions.append(submitted_at >= convert_to_utc(filters.date_from, principal.timezone))
    if filters.date_to:
        next_day = filters.date_to + timedelta(days=1)
        conditions.append(submitted_at < convert_to_utc(next_day, principal.timezone))
    if filters.flagged is not None:
        conditions.append(IS_FLAGGED if filters.flagged else ~IS_FLAGGED)
    if filters.awaiting_me:
        conditions.append(match_awaiting(principal))
    if filters.linked_record_id:
        conditions.append(match_linked_record(filters.linked_record_id))
    if filters.search:
        conditions.append(await match_search(db, principal.org_id, filters.search))
    return conditions
