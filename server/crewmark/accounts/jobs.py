from typing import Any

from arq import cron
from sqlalchemy import delete
from sqlmodel import col

from crewmark.accounts.models import AuthSession, PasswordReset
from crewmark.core.clock import get_now
from crewmark.core.database import begin_transaction


async def delete_expired_credentials(ctx: dict[Any, Any]) -> None:
    async with begin_transaction() as db:
        await db.exec(delete(AuthSession).where(col(AuthSession.expires_at) < get_now()))
        await db.exec(delete(PasswordReset).where(col(PasswordReset.expires_at) < get_now()))


CRON_JOBS = [cron(delete_expired_credentials, minute=7)]
