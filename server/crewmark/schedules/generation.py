"""Stores the occurrences of the periods that have begun."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, all_, and_, delete, func, literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import convert_to_utc
from crewmark.core.database import UUID_ARRAY
from crewmark.schedules.assignments import load_assignments
from crewmark.schedules.completions import select_completion, store_completions
from crewmark.schedules.models import Occurrence, Schedule
from crewmark.schedules.periods import Period, list_periods
from crewmark.schedules.record_sets import build_record_set
from crewmark.schedules.schemas import CompletionRule, Recurrence


def build_subjects(schedule: Schedule, assignments: dict[UUID, list[UUID]]) -> list[dict[str, Any]]:
    if schedule.completion is CompletionRule.EACH_PERSON:
        return [
            {"subject_id": user_id, "user_id": user_id, "site_ids": site_ids}
            for user_id, site_ids in assignments.items()
        ]
    return [
        {"subject_id": site_id, "user_id": None, "site_ids": [site_id]}
        for site_id in set[UUID]().union(*assignments.values())
    ]


async def insert_occurrences(
    db: AsyncSession,
    schedule: Schedule,
    subjects: list[dict[str, Any]],
    periods: list[Period],
    now: datetime,
) -> None:
    subject_set = build_record_set(subjects)
    period_set = build_record_set([period._asdict() for period in periods])
    columns: dict[str, Any] = {
        "id": func.gen_random_uuid(),
        "org_id": literal(schedule.org_id, Uuid),
        "schedule_id": literal(schedule.id, Uuid),
        "form_id": literal(schedule.form_id, Uuid),
        "company_id": literal(schedule.company_id, Uuid),
        "reminder_pending": period_set.c.ends_at > now,
        **dict(subject_set.c.items()),
        **dict(period_set.c.items()),
    }
    rows = select(*columns.values()).join_from(subject_set, period_set, true())
    statement = insert(Occurrence).from_select(list(columns), rows)
    # A person who moved since the period began owes the form at their new sites.
    new_site_ids = statement.excluded.site_ids
    has_moved = and_(col(Occurrence.filled_at).is_(None), col(Occurrence.site_ids) != new_site_ids)
    await db.exec(
        statement.on_conflict_do_update(
            "uq_occurrence", set_={"site_ids": new_site_ids}, where=has_moved
        )
    )
    since = min(period.starts_at for period in periods)
    await store_completions(db, schedule.id, since)
    schedule.recheck_since = min(since, schedule.recheck_since or since)


async def delete_occurrences(
    db: AsyncSession, schedule: Schedule, now: datetime, *conditions: ColumnElement[bool]
) -> None:
    """Delete within the current period only: the occurrences of ended periods are history."""
    await db.exec(
        delete(Occurrence).where(
            col(Occurrence.schedule_id) == schedule.id, col(Occurrence.ends_at) > now, *conditions
        )
    )


def match_incomplete() -> ColumnElement[bool]:
    return ~select_completion(Occurrence).exists()


async def generate_occurrences(
    db: AsyncSession, schedule: Schedule, timezone: str, now: datetime
) -> bool:
    """Catch up to `now`, and return whether a period began. The caller locks `schedule`.

    Until its due time, the current period follows the people who join and leave.
    """
    if schedule.recheck_since:
        await store_completions(db, schedule.id, schedule.recheck_since)
        schedule.recheck_since = None
    recurrence = Recurrence.model_validate(schedule.recurrence)
    previous_run = schedule.generated_until
    since = previous_run or convert_to_utc(recurrence.starts_on, timezone)
    schedule.generated_until = now
    periods = list_periods(recurrence, timezone, since, now)
    if not periods:
        return False
    new_periods = [item for item in periods if not previous_run or item.starts_at > previous_run]
    subjects = build_subjects(schedule, await load_assignments(db, schedule))
    subject_ids = literal([subject["subject_id"] for subject in subjects], UUID_ARRAY)
    is_unassigned = col(Occurrence.subject_id) != all_(subject_ids)
    await delete_occurrences(
        db, schedule, now, col(Occurrence.due_at) > now, is_unassigned, match_incomplete()
    )
    periods = [item for item in periods if item in new_periods or item.due_at > now]
    if subjects and periods:
        await insert_occurrences(db, schedule, subjects, periods, now)
    return bool(new_periods)


async def regenerate_current_period(
    db: AsyncSession, schedule: Schedule, timezone: str, now: datetime
) -> None:
    await delete_occurrences(db, schedule, now)
    periods = list_periods(Recurrence.model_validate(schedule.recurrence), timezone, now, now)
    subjects = build_subjects(schedule, await load_assignments(db, schedule))
    if subjects and periods:
        await insert_occurrences(db, schedule, subjects, periods, now)
