from datetime import datetime
from typing import Any

from arq import cron
from sqlmodel import col, select

from crewmark.core.clock import get_now
from crewmark.core.database import begin_transaction, fetch_rows
from crewmark.organisations.models import Organisation
from crewmark.schedules.generation import generate_occurrences
from crewmark.schedules.models import Occurrence, Schedule
from crewmark.schedules.reminders import send_reminders
from crewmark.schedules.service import announce_schedules

IS_RUNNING = col(Schedule.stopped_at).is_(None)


async def advance_schedules(ctx: dict[Any, Any], now: datetime | None = None) -> None:
    """Store the occurrences of new periods, with one transaction for each schedule."""
    running = select(Schedule.id, Organisation.timezone).join(Organisation).where(IS_RUNNING)
    async with begin_transaction() as db:
        rows = await fetch_rows(db, running)
    for schedule_id, timezone in rows:
        async with begin_transaction() as db:
            statement = select(Schedule).where(Schedule.id == schedule_id, IS_RUNNING)
            locking = statement.with_for_update(key_share=True, skip_locked=True)
            schedule = (await db.exec(locking)).first()
            if schedule and await generate_occurrences(db, schedule, timezone, now or get_now()):
                announce_schedules(db, schedule.org_id)


async def remind_overdue_assignees(ctx: dict[Any, Any], now: datetime | None = None) -> None:
    now = now or get_now()
    pending = select(Occurrence.schedule_id).where(
        Occurrence.reminder_pending, Occurrence.due_at < now
    )
    async with begin_transaction() as db:
        schedule_ids = (await db.exec(pending.distinct())).all()
    for schedule_id in schedule_ids:
        async with begin_transaction() as db:
            # The lock keeps an edit from deleting the same occurrences in another order.
            lock = {"key_share": True}
            schedule = await db.get_one(Schedule, schedule_id, with_for_update=lock)
            await send_reminders(db, schedule, now)


CRON_JOBS = [
    cron(advance_schedules, minute=set(range(0, 60, 5)), run_at_startup=True),
    cron(remind_overdue_assignees, second=5),
]
