from typing import Any

from arq import cron
from sqlalchemy import not_
from sqlmodel import col, select

from crewmark.accounts.models import User
from crewmark.actions.announcements import announce_action
from crewmark.actions.models import Action
from crewmark.actions.queries import match_overdue
from crewmark.core.database import begin_transaction
from crewmark.notifications.models import NotificationType
from crewmark.organisations.models import Organisation

BATCH_SIZE = 200


async def notify_overdue_batch(timezone: str) -> int:
    statement = (
        select(Action, User.name)
        .join(Organisation, col(Organisation.id) == Action.org_id)
        .join(User, col(User.id) == Action.assignee_id)
        .where(Organisation.timezone == timezone)
        .where(match_overdue(timezone), not_(col(Action.overdue_notified)))
        .limit(BATCH_SIZE)
        .with_for_update(of=Action, key_share=True, skip_locked=True)
    )
    async with begin_transaction() as db:
        rows = (await db.exec(statement)).all()
        for action, assignee_name in rows:
            action.overdue_notified = True
            await announce_action(
                db, action, NotificationType.ACTION_OVERDUE, person_name=assignee_name
            )
    return len(rows)


async def notify_overdue_actions(ctx: dict[Any, Any]) -> None:
    """Notifies once per due date and assignee, when that date has ended in the organisation."""
    async with begin_transaction() as db:
        timezones = (await db.exec(select(Organisation.timezone).distinct())).all()
    for timezone in timezones:
        while await notify_overdue_batch(timezone) == BATCH_SIZE:
            pass


CRON_JOBS = [cron(notify_overdue_actions, minute=11)]
