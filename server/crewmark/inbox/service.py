"""A user's notifications, joined with the records that they name."""

from uuid import UUID

from sqlalchemy import func, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.actions.models import Action
from crewmark.actions.visibility import select_visible_actions
from crewmark.core.clock import get_now
from crewmark.core.database import fetch_record, fetch_rows
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Timestamp
from crewmark.inbox.schemas import InboxItem, UnreadCount
from crewmark.notifications.models import Notification

# The bell shows "99+", so counting further would only cost time.
MAX_UNREAD_COUNT = 100
IS_UNREAD = col(Notification.read_at).is_(None)
NEWEST_FIRST = Keyset(
    Notification.created_at, Notification.id, value_types=tuple[Timestamp, UUID], descending=True
)


def select_visible_notifications(principal: Principal) -> SelectOfScalar[Notification]:
    return select(Notification).where(Notification.user_id == principal.id)


async def list_notifications(
    db: AsyncSession, principal: Principal, paging: PageRequest, *, unread_only: bool
) -> Page[InboxItem]:
    action_description = (
        select_visible_actions(principal)
        .where(Notification.target_type == TargetType.ACTION, Action.id == Notification.target_id)
        .with_only_columns(col(Action.description))
    )
    statement = select_visible_notifications(principal).add_columns(
        action_description.scalar_subquery().label("action_description")
    )
    if unread_only:
        statement = statement.where(IS_UNREAD)
    return await fetch_page(db, statement, keyset=NEWEST_FIRST, paging=paging, item_type=InboxItem)


async def count_unread(db: AsyncSession, principal: Principal) -> UnreadCount:
    unread = select_visible_notifications(principal).where(IS_UNREAD)
    statement = select(func.count()).select_from(unread.limit(MAX_UNREAD_COUNT).subquery())
    return UnreadCount(count=(await fetch_rows(db, statement))[0][0])


async def mark_read(db: AsyncSession, principal: Principal, notification_id: UUID) -> None:
    statement = select_visible_notifications(principal).where(Notification.id == notification_id)
    notification = await fetch_record(db, statement)
    notification.read_at = notification.read_at or get_now()
    announce_change(db, principal.org_id, TargetType.NOTIFICATION, user_ids=[principal.id])


async def mark_all_read(db: AsyncSession, principal: Principal) -> None:
    await db.exec(
        update(Notification)
        .where(col(Notification.user_id) == principal.id, IS_UNREAD)
        .values(read_at=get_now())
    )
    announce_change(db, principal.org_id, TargetType.NOTIFICATION, user_ids=[principal.id])
