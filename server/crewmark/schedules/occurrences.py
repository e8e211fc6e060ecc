"""Occurrences with their status, for the Schedules screen and for reports."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, case, false, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import convert_to_utc, get_now
from crewmark.core.database import fetch_rows
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal, Role
from crewmark.core.schemas import Timestamp
from crewmark.forms.models import FormTemplate
from crewmark.organisations.models import Company, Site
from crewmark.schedules.models import Occurrence
from crewmark.schedules.schemas import OccurrenceCounts, OccurrenceOutput, OccurrenceStatus
from crewmark.schedules.visibility import select_visible_occurrences

DUE_ORDER_COLUMNS = (col(Occurrence.due_at), col(Occurrence.id))
SOONEST_FIRST = Keyset(*DUE_ORDER_COLUMNS, value_types=tuple[Timestamp, UUID])
LATEST_FIRST = Keyset(*DUE_ORDER_COLUMNS, value_types=tuple[Timestamp, UUID], descending=True)


@dataclass(frozen=True, kw_only=True)
class OccurrenceFilter:
    """The dates apply to the due time, in the organisation's time zone, with both ends included."""

    date_from: date | None = None
    date_to: date | None = None
    form_id: UUID | None = None
    site_id: UUID | None = None


def select_occurrences(
    principal: Principal, filters: OccurrenceFilter, now: datetime | None = None
) -> Select[*tuple[Any, ...]]:
    """Select the occurrences that `principal` may see, with the columns of `OccurrenceOutput`.

    Only periods that have begun have occurrences. Use `.subquery()` to group or filter further.
    """
    filled_at, filled_site_id = col(Occurrence.filled_at), col(Occurrence.filled_site_id)
    is_visible_site = principal.match_sites(filled_site_id)
    first_site_id: Any = col(Occurrence.site_ids)[1]
    if filters.site_id:
        first_site_id = filters.site_id
    elif principal.role is not Role.ADMIN:
        candidate = func.unnest(Occurrence.site_ids).column_valued("candidate")
        candidates = select(candidate).where(candidate.in_(principal.site_ids))
        first_site_id = candidates.limit(1).correlate(Occurrence).scalar_subquery()
    site_id = func.coalesce(case((is_visible_site, filled_site_id)), first_site_id)
    status = case(
        (filled_at <= Occurrence.due_at, OccurrenceStatus.DONE.value),
        (filled_at.is_not(None), OccurrenceStatus.DONE_LATE.value),
        (col(Occurrence.ends_at) > (now or get_now()), OccurrenceStatus.DUE.value),
        else_=OccurrenceStatus.MISSED.value,
    )
    statement: Select[*tuple[Any, ...]] = (
        select_visible_occurrences(principal)
        .with_only_columns(
            col(Occurrence.id),
            col(Occurrence.schedule_id),
            col(Occurrence.form_id),
            col(FormTemplate.title).label("form_title"),
            site_id.label("site_id"),
            col(Site.name).label("site_name"),
            col(Occurrence.user_id).label("assignee_id"),
            func.coalesce(User.name, Company.name).label("assignee_name"),
            col(Occurrence.starts_at),
            col(Occurrence.due_at),
            col(Occurrence.ends_at),
            status.label("status"),
            case((is_visible_site, col(Occurrence.submission_id))).label("submission_id"),
            filled_at,
        )
        .select_from(Occurrence)
        # Outer joins on a primary key cost nothing in a query that does not read their columns.
        .outerjoin(FormTemplate, col(FormTemplate.id) == Occurrence.form_id)
        .outerjoin(Site, col(Site.id) == site_id)
        .outerjoin(User, col(User.id) == Occurrence.user_id)
        .outerjoin(Company, col(Company.id) == Occurrence.company_id)
    )
    if filters.date_from:
        start = convert_to_utc(filters.date_from, principal.timezone)
        statement = statement.where(col(Occurrence.due_at) >= start)
    if filters.date_to:
        end = convert_to_utc(filters.date_to + timedelta(days=1), principal.timezone)
        statement = statement.where(col(Occurrence.due_at) < end)
    if filters.form_id:
        statement = statement.where(col(Occurrence.form_id) == filters.form_id)
    if filters.site_id:
        is_at_site = any_(col(Occurrence.site_ids)) == filters.site_id
        statement = statement.where(is_at_site if principal.has_site(filters.site_id) else false())
    return statement


async def list_occurrences(
    db: AsyncSession,
    manager: Principal,
    filters: OccurrenceFilter,
    statuses: list[OccurrenceStatus],
    paging: PageRequest,
    *,
    soonest_first: bool,
) -> Page[OccurrenceOutput]:
    statement = select_occurrences(manager, filters)
    if statuses:
        values = [status.value for status in statuses]
        statement = statement.where(statement.selected_columns.status.in_(values))
    keyset = SOONEST_FIRST if soonest_first else LATEST_FIRST
    return await fetch_page(db, statement, keyset=keyset, paging=paging, item_type=OccurrenceOutput)


async def count_occurrences(
    db: AsyncSession, manager: Principal, filters: OccurrenceFilter
) -> OccurrenceCounts:
    status = select_occurrences(manager, filters).subquery().c.status
    rows = await fetch_rows(db, select(status, func.count()).group_by(status))
    return OccurrenceCounts.model_validate({row[0]: row[1] for row in rows})
