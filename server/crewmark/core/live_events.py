"""Announces changes to the API processes, which pass them to the sockets that may read them."""

from collections.abc import Iterable
from enum import StrEnum
from functools import partial
from uuid import UUID

from pydantic import BaseModel
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import run_after_commit
from crewmark.core.redis import BatchPublisher

CHANGE_CHANNEL = "crewmark:change-batches"

publisher = BatchPublisher(CHANGE_CHANNEL)


class TargetType(StrEnum):
    """The kinds of record that a live event or a notification can name."""

    ACTION = "action"
    ARCHIVE = "archive"
    COMPANY = "company"
    DOCUMENT = "document"
    EMPLOYEE = "employee"
    EQUIPMENT = "equipment"
    FORM = "form"
    NEWS = "news"
    NOTIFICATION = "notification"
    SCHEDULE = "schedule"
    SITE = "site"
    SUBMISSION = "submission"
    USER = "user"


class Change(BaseModel):
    org_id: UUID
    target_type: TargetType
    target_id: UUID | None
    site_id: UUID | None
    user_ids: frozenset[UUID]


def announce_change(
    db: AsyncSession,
    org_id: UUID,
    target_type: TargetType,
    target_id: UUID | None = None,
    *,
    site_id: UUID | None = None,
    user_ids: Iterable[UUID] = (),
) -> None:
    """After `db` commits, make the apps that may read the record fetch it again.

    Pass `site_id` when only that site's users can read the record, and `user_ids` for those who
    read it because of who they are, such as a submitter or an assignee. Without `target_id` the
    event names no record. It then goes to `user_ids` if given, and otherwise to everyone at
    `site_id` or in the organisation.
    """
    change = Change(
        org_id=org_id,
        target_type=target_type,
        target_id=target_id,
        site_id=site_id,
        user_ids=frozenset(user_ids),
    )
    run_after_commit(db, partial(publisher.add_item, change.model_dump_json()))
