"""Hands pending pushes to the API processes, which send them on their users' sockets."""

from pydantic import BaseModel
from sqlalchemy import update
from sqlmodel import col, select

from crewmark.core.database import begin_transaction, fetch_rows
from crewmark.core.redis import get_redis
from crewmark.notifications.models import Notification
from crewmark.notifications.schemas import NotificationOutput

PUSH_CHANNEL = "crewmark:pushes"
PUSH_BATCH_SIZE = 500


class PushBatch(BaseModel):
    notifications: list[NotificationOutput]


async def publish_next_batch() -> int:
    """Return the batch's size. When publishing fails, its rows stay pending."""
    pending_ids = (
        select(Notification.id)
        .where(Notification.push_pending)
        .order_by(col(Notification.created_at))
        .limit(PUSH_BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    statement = (
        update(Notification)
        .where(col(Notification.id) == pending_ids.c.id)
        .values(push_pending=False)
        .returning(Notification)
    )
    async with begin_transaction() as db:
        rows = await fetch_rows(db, statement)
        if rows:
            batch = PushBatch(
                notifications=[NotificationOutput.model_validate(row) for row in rows]
            )
            await get_redis().publish(PUSH_CHANNEL, batch.model_dump_json())
    return len(rows)
