"""What the caller owes now and in the coming weeks, for Home."""

from collections import defaultdict
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.database import fetch_rows
from crewmark.core.principal import Principal
from crewmark.schedules.assignments import load_scope, match_assignees
from crewmark.schedules.completions import select_completion
from crewmark.schedules.generation import build_subjects
from crewmark.schedules.models import Schedule
from crewmark.schedules.periods import list_periods
from crewmark.schedules.record_sets import build_record_set
from crewmark.schedules.schemas import DuePeriod, DueSchedule, Recurrence

# A device that stays offline this long still shows each day's forms.
OFFLINE_HORIZON = timedelta(days=21)


async def find_done_sites(
    db: AsyncSession, occurrences: list[dict[str, Any]]
) -> dict[UUID, list[UUID]]:
    """Return the sites with a completing submission, by schedule id."""
    done_site_ids = defaultdict(list)
    if occurrences:
        records = build_record_set(occurrences)
        completion = select_completion(records.c).lateral()
        statement = select(records.c.schedule_id, completion.c.site_id)
        for row in await fetch_rows(db, statement.join_from(records, completion, true())):
            done_site_ids[row.schedule_id].append(row.site_id)
    return done_site_ids


async def list_due_schedules(
    db: AsyncSession, assignee: Principal, now: datetime
) -> list[DueSchedule]:
    statement = (
        select(Schedule)
        .join(User, match_assignees())
        .where(User.id == assignee.id, col(Schedule.stopped_at).is_(None))
    )
    schedules = (await db.exec(statement)).all()
    if not schedules:
        return []
    scope = await load_scope(db, assignee.org_id, [schedule.form_id for schedule in schedules])
    results, current_occurrences = [], []
    for schedule in schedules:
        recurrence = Recurrence.model_validate(schedule.recurrence)
        site_ids = scope.find_assigned_sites(schedule, assignee)
        periods = list_periods(recurrence, assignee.timezone, now, now + OFFLINE_HORIZON)
        if not site_ids or not periods:
            continue
        shared_columns = schedule.model_dump(include={"form_id", "company_id"})
        current_occurrences += [
            {"schedule_id": schedule.id, **shared_columns, **subject, **periods[0]._asdict()}
            for subject in build_subjects(schedule, {assignee.id: site_ids})
        ]
        results.append(
            DueSchedule(
                id=schedule.id,
                form_id=schedule.form_id,
                form_title=scope.forms[schedule.form_id].title,
                frequency=recurrence.frequency,
                completion=schedule.completion,
                site_ids=site_ids,
                periods=[DuePeriod(**period._asdict(), done_site_ids=[]) for period in periods],
            )
        )
    done_site_ids = await find_done_sites(db, current_occurrences)
    for result in results:
        result.periods[0].done_site_ids = done_site_ids[result.id]
    return results
