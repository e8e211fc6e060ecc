from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import get_now
from crewmark.core.database import fetch_rows
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import Principal
from crewmark.notifications.models import Notification, NotificationType


async def mark_targets_read(
    db: AsyncSession, user: Principal, target_ids: Collection[UUID]
) -> None:
    """Mark `user`'s notifications read once they have dealt with the records that those name.

    A comment's notification stays unread, because a decision does not show the comment.
    """
    statement = (
        update(Notification)
        .where(col(Notification.user_id) == user.id, col(Notification.read_at).is_(None))
        .where(col(Notification.target_id).in_(target_ids))
        .where(col(Notification.type) != NotificationType.COMMENT_ADDED)
        .values(read_at=get_now())
    )
    if await fetch_rows(db, statement.returning(col(Notification.id))):
        announce_change(db, user.org_id, TargetType.NOTIFICATION, user_ids=[user.id])
