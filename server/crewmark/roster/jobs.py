from typing import Any
from zoneinfo import ZoneInfo

from arq import cron
from sqlmodel import select

from crewmark.core.clock import get_now
from crewmark.core.database import begin_transaction
from crewmark.organisations.models import Organisation
from crewmark.roster.reminders import send_due_reminders

# Local time; a push at midnight would wake its recipient.
FIRST_REMINDER_HOUR = 6


async def send_certification_reminders(ctx: dict[Any, Any]) -> None:
    """Runs hourly, because each organisation's day starts at a different time."""
    async with begin_transaction() as db:
        organisations = (await db.exec(select(Organisation.id, Organisation.timezone))).all()
    for org_id, timezone in organisations:
        local_time = get_now().astimezone(ZoneInfo(timezone))
        if local_time.hour >= FIRST_REMINDER_HOUR:
            async with begin_transaction() as db:
                await send_due_reminders(db, org_id, local_time.date())


CRON_JOBS = [cron(send_certification_reminders, minute=3, run_at_startup=True)]
