"""Expiry reminders, 30 days and 7 days before the day and on it."""

from dataclasses import replace
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import AnyRow, fetch_rows
from crewmark.core.live_events import TargetType
from crewmark.core.principal import Role
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import Message, match_recipients, notify_users
from crewmark.organisations.models import Company
from crewmark.roster.certifications import narrow_to_expiring
from crewmark.roster.models import Employee, TrainingRecord

REMINDER_DAY_COUNTS = (0, 7, 30)
# Bounds the catch-up, so that entering long-expired history sends nothing.
CATCH_UP_WINDOW = timedelta(days=30)


def match_holders(record: AnyRow) -> ColumnElement[bool]:
    return match_recipients(
        user_ids=[record.user_id] if record.user_id else [],
        company_ids=[record.company_id] if record.company_id else [],
    )


def match_managers(record: AnyRow) -> ColumnElement[bool]:
    """The supervisors of the holder's sites; for a vendor without sites, the admins."""
    site_ids = [record.site_id] if record.employee_id else record.vendor_site_ids
    return match_recipients(
        roles=[Role.SUPERVISOR if site_ids else Role.ADMIN],
        site_ids=site_ids,
        excluded_id=record.user_id,
    )


def build_reminder(record: AnyRow, today: date) -> Message:
    day_count = (record.expires_on - today).days
    return Message(
        type=NotificationType.CERTIFICATION_EXPIRING
        if day_count >= 0
        else NotificationType.CERTIFICATION_EXPIRED,
        target_type=TargetType.EMPLOYEE if record.employee_id else TargetType.COMPANY,
        target_id=record.employee_id or record.company_id,
        subject=record.course_name,
        person_name=record.holder_name,
        day_count=abs(day_count),
        deduplication_key=f"certification:{record.id}:{record.due_on}",
    )


async def send_due_reminders(db: AsyncSession, org_id: UUID, today: date) -> None:
    """Send each record's most recently due reminder, unless it has been sent.

    After missed runs only that one goes out. Rows that another worker has locked are skipped.
    """
    expires_on = col(TrainingRecord.expires_on)
    offsets = [timedelta(days=day_count) for day_count in REMINDER_DAY_COUNTS]
    due_on = case(*((expires_on <= today + offset, expires_on - offset.days) for offset in offsets))
    records = select(TrainingRecord).where(TrainingRecord.org_id == org_id)
    statement = (
        narrow_to_expiring(records, today - CATCH_UP_WINDOW, today + max(offsets))
        .add_columns(
            due_on.label("due_on"),
            col(Employee.user_id),
            col(Employee.site_id),
            col(Company.vendor_site_ids),
        )
        .where(col(TrainingRecord.last_reminder_on).is_distinct_from(due_on))
        .with_for_update(of=TrainingRecord, skip_locked=True)
    )
    rows = await fetch_rows(db, statement)
    for row in rows:
        reminder = build_reminder(row, today)
        await notify_users(db, org_id, match_holders(row), replace(reminder, person_name=None))
        await notify_users(db, org_id, match_managers(row), reminder)
    is_sent = col(TrainingRecord.id).in_([row.id for row in rows])
    await db.exec(update(TrainingRecord).where(is_sent).values(last_reminder_on=due_on))
