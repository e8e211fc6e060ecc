"""Sends one reminder for each occurrence that has become overdue."""

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import any_, literal, update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.database import UUID_ARRAY, fetch_rows
from crewmark.core.live_events import TargetType
from crewmark.forms.models import FormTemplate
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import Message, notify_users
from crewmark.schedules.assignments import load_assignments
from crewmark.schedules.generation import match_incomplete
from crewmark.schedules.models import Occurrence, Schedule

# Covers a form due at 23:59, whose period can end before the next run of the job.
REMINDER_GRACE_PERIOD = timedelta(minutes=10)


async def send_reminders(db: AsyncSession, schedule: Schedule, now: datetime) -> None:
    """The update claims each occurrence, so a concurrent worker finds none of them pending."""
    claim = (
        update(Occurrence)
        .where(
            col(Occurrence.schedule_id) == schedule.id,
            col(Occurrence.reminder_pending),
            col(Occurrence.due_at) < now,
        )
        .values(reminder_pending=False)
        .returning(
            col(Occurrence.subject_id),
            col(Occurrence.starts_at),
            col(Occurrence.ends_at),
            match_incomplete().label("is_incomplete"),
        )
    )
    subject_ids: dict[datetime, set[UUID]] = defaultdict(set)
    for row in await fetch_rows(db, claim):
        if row.is_incomplete and row.ends_at + REMINDER_GRACE_PERIOD > now:
            subject_ids[row.starts_at].add(row.subject_id)
    if not subject_ids:
        return
    assignments = await load_assignments(db, schedule)
    form = await db.get_one(FormTemplate, schedule.form_id)
    for starts_at, overdue_ids in subject_ids.items():
        user_ids = [
            user_id
            for user_id, site_ids in assignments.items()
            if not overdue_ids.isdisjoint([user_id, *site_ids])
        ]
        message = Message(
            type=NotificationType.FORM_OVERDUE,
            target_type=TargetType.SCHEDULE,
            target_id=schedule.id,
            subject=form.title,
            # An edit recreates the current period's occurrences, and must not remind again.
            deduplication_key=f"overdue:{schedule.id}:{starts_at.timestamp():.0f}",
        )
        recipients = col(User.id) == any_(literal(user_ids, UUID_ARRAY))
        await notify_users(db, schedule.org_id, recipients, message)
