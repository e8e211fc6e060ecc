"""Writes notifications in the transaction of the change that causes them."""

import time
from collections.abc import Collection
from dataclasses import asdict, dataclass
from functools import lru_cache
from itertools import count
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, func, literal, or_, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel, col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_now
from crewmark.core.database import fetch_rows
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import Role
from crewmark.core.redis import get_redis, send_after_commit
from crewmark.notifications.models import Notification, NotificationType

PUSH_BATCH_SECONDS = 0.25


@dataclass(frozen=True, kw_only=True)
class Message:
    type: NotificationType
    target_type: TargetType
    target_id: UUID
    subject: str
    """The target's title or name; for a certification, the course."""
    person_name: str | None = None
    """Who acted; for a certification, whose it is."""
    day_count: int | None = None
    deduplication_key: str | None = None
    """A user gets at most one notification per key."""


def match_recipients(
    *,
    user_ids: Collection[UUID] = (),
    roles: Collection[Role] = (),
    site_ids: Collection[UUID] = (),
    company_ids: Collection[UUID] = (),
    excluded_id: UUID | None = None,
) -> ColumnElement[bool]:
    """Match `user_ids`, the users of `company_ids`, and the users with one of `roles`.

    Non-empty `site_ids` narrows `roles` to admins and the staff of those sites.
    """
    is_at_site = or_(col(User.role) == Role.ADMIN, col(User.site_ids).bool_op("&&")(list(site_ids)))
    return and_(
        or_(
            col(User.id).in_(user_ids) if user_ids else false(),
            col(User.company_id).in_(company_ids) if company_ids else false(),
            and_(col(User.role).in_(roles), is_at_site if site_ids else true())
            if roles
            else false(),
        ),
        col(User.id) != excluded_id if excluded_id else true(),
    )


@lru_cache(maxsize=1)
def get_request_counter(_batch_index: int) -> "count[int]":
    return count()


async def request_push_delivery() -> None:
    """Enqueues one job per PUSH_BATCH_SECONDS, which runs when that interval has ended."""
    batch_index = int(time.time() / PUSH_BATCH_SECONDS)
    if next(get_request_counter(batch_index)) == 0:
        await get_redis().enqueue_job(
            "deliver_pushes", _job_id=f"push:{batch_index}", _defer_by=PUSH_BATCH_SECONDS
        )


async def notify_users(
    db: AsyncSession,
    org_id: UUID,
    recipients: ColumnElement[bool],
    message: Message,
    *,
    push: bool = True,
) -> list[UUID]:
    """Notify the active users that `recipients` matches, in one statement, and return their ids.

    `recipients` is any condition on `User`. It must match only users who may read the target.
    """
    table = SQLModel.metadata.tables["notifications"]
    values = {**asdict(message), "push_pending": push, "created_at": get_now()}
    rows = select(
        func.gen_random_uuid(),
        col(User.id),
        *(literal(value, table.c[name].type) for name, value in values.items()),
    ).where(col(User.org_id) == org_id, col(User.active), recipients)
    statement = insert(table).from_select(["id", "user_id", *values], rows).on_conflict_do_nothing()
    inserted = await fetch_rows(db, statement.returning(col(Notification.user_id)))
    user_ids = [row.user_id for row in inserted]
    if user_ids:
        announce_change(db, org_id, TargetType.NOTIFICATION, user_ids=user_ids)
        if push:
            send_after_commit(db, request_push_delivery)
    return user_ids
