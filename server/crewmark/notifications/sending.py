"""Writes notifications in the transaction of the change that causes them."""

import time
from collections.abc import Collection
from dataclasses import dataclass
from functools import lru_cache
from itertools import count
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    and_,
    bindparam,
    false,
    func,
    null,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_now
from crewmark.core.database import bind_columns, fetch_rows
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
    """Who acted; for a certification, whose it is, or None for the recipient's own."""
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


def build_notification_insert(recipients: ColumnElement[bool]) -> Executable:
    """The statement for `send_notifications`. A frequent caller builds it once."""
    columns: dict[str, Any] = bind_columns(Notification)
    columns |= {"id": func.gen_random_uuid(), "user_id": col(User.id), "read_at": null()}
    rows = select(*columns.values()).where(
        col(User.org_id) == bindparam("org_id"), col(User.active), recipients
    )
    statement = insert(Notification).from_select(list(columns), rows).on_conflict_do_nothing()
    return statement.returning(col(Notification.user_id))


async def send_notifications(
    db: AsyncSession,
    org_id: UUID,
    statement: Executable,
    message: Message,
    *,
    push: bool = True,
    **parameters: Any,
) -> list[UUID]:
    """`parameters` are the values of the named parameters in the recipients of `statement`."""
    parameters |= {**vars(message), "org_id": org_id, "push_pending": push, "created_at": get_now()}
    user_ids = [user_id for (user_id,) in await fetch_rows(db, statement, parameters)]
    if user_ids:
        announce_change(db, org_id, TargetType.NOTIFICATION, user_ids=user_ids)
        if push:
            send_after_commit(db, request_push_delivery)
    return user_ids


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
    statement = build_notification_insert(recipients)
    return await send_notifications(db, org_id, statement, message, push=push)
