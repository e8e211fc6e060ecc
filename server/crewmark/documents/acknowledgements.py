"""Records acknowledgements, reports who has given one, and reminds those who have not."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func
from sqlalchemy import select as select_columns
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_now, get_today
from crewmark.core.database import fetch_record, fetch_rows
from crewmark.core.errors import ConflictError, NotFoundError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.name_search import match_name
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import MANAGER_ROLES, Principal
from crewmark.core.schemas import Line
from crewmark.documents.models import Acknowledgement, Document, DocumentVersion
from crewmark.documents.queries import fetch_document
from crewmark.documents.schemas import (
    AcknowledgementInput,
    AcknowledgementOutput,
    AcknowledgementProgress,
    AudienceMember,
    DocumentReminderReceipt,
)
from crewmark.documents.visibility import (
    select_acknowledgement_statuses,
    select_addressed_documents,
)
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import Message, match_recipients, notify_users
from crewmark.notifications.targets import mark_targets_read

BY_NAME = Keyset(User.name, User.id, value_types=tuple[Line, UUID])
IS_OUTSTANDING = col(Acknowledgement.at).is_(None)


async def announce_acknowledgement(db: AsyncSession, user: Principal, document: Document) -> None:
    """Only the user and their managers refetch, not the whole audience."""
    audience_site_ids = set(document.audience_site_ids or user.site_ids)
    site_ids = audience_site_ids.intersection(user.site_ids) or audience_site_ids
    recipients = match_recipients(user_ids=[user.id], roles=MANAGER_ROLES, site_ids=site_ids)
    user_ids = await db.exec(select(User.id).where(User.org_id == user.org_id, recipients))
    announce_change(db, user.org_id, TargetType.DOCUMENT, user_ids=user_ids)


async def record_acknowledgement(
    db: AsyncSession, principal: Principal, body: AcknowledgementInput
) -> AcknowledgementOutput:
    """A replaced version is accepted as evidence for that version. A repeat changes nothing."""
    document = await fetch_record(
        db, select_addressed_documents(principal).where(Document.id == body.document_id)
    )
    version = await db.get(DocumentVersion, (document.id, body.document_version))
    if version is None or version.released_at is None:
        raise ConflictError(
            "version_not_released", f"documentVersion={body.document_version} has not taken effect"
        )
    now = get_now()
    key = {"document_id": document.id, "document_version": version.version, "user_id": principal.id}
    # A wrong device clock must not date the evidence before the release or in the future.
    at = min(max(body.at or now, version.released_at), now)
    statement = insert(Acknowledgement).values(**key, at=at, received_at=now)
    if await fetch_rows(db, statement.on_conflict_do_nothing().returning(col(Acknowledgement.at))):
        await announce_acknowledgement(db, principal, document)
    if version.version == document.version:
        await mark_targets_read(db, principal, [document.id])
    stored = await db.get_one(Acknowledgement, key)
    return AcknowledgementOutput(id=body.id, **stored.model_dump())


def select_audience(manager: Principal, document: Document) -> Select[*tuple[Any, ...]]:
    return select_acknowledgement_statuses(manager).where(col(Document.id) == document.id)


async def list_audience(
    db: AsyncSession,
    manager: Principal,
    document_id: UUID,
    paging: PageRequest,
    *,
    acknowledged: bool | None,
    search: str,
) -> Page[AudienceMember]:
    document = await fetch_document(db, manager, document_id)
    statement = select_audience(manager, document).add_columns(col(User.id))
    if acknowledged is not None:
        statement = statement.where(~IS_OUTSTANDING if acknowledged else IS_OUTSTANDING)
    if search:
        statement = statement.where(match_name(User.name, search))
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=AudienceMember)


async def list_version_acknowledgements(
    db: AsyncSession,
    admin: Principal,
    document_id: UUID,
    version: int,
    paging: PageRequest,
    *,
    search: str,
) -> Page[AudienceMember]:
    """Includes users who have since been deactivated or left the audience."""
    document = await fetch_document(db, admin, document_id)
    if await db.get(DocumentVersion, (document.id, version)) is None:
        raise NotFoundError("DocumentVersion")
    statement: Select[*tuple[Any, ...]] = (
        select_columns(
            col(User.id),
            col(User.name).label("user_name"),
            col(User.role),
            col(User.site_ids),
            col(Acknowledgement.at).label("acknowledged_at"),
        )
        .join_from(Acknowledgement, User, col(User.id) == Acknowledgement.user_id)
        .where(
            col(Acknowledgement.document_id) == document.id,
            col(Acknowledgement.document_version) == version,
            match_name(User.name, search),
        )
    )
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=AudienceMember)


async def get_progress(
    db: AsyncSession, manager: Principal, document_id: UUID
) -> AcknowledgementProgress:
    audience = select_audience(manager, await fetch_document(db, manager, document_id)).subquery()
    statement = select(func.count(), func.count(audience.c.acknowledged_at))
    audience_count, acknowledged_count = (await db.exec(statement)).one()
    return AcknowledgementProgress(
        audience_count=audience_count, acknowledged_count=acknowledged_count
    )


async def send_reminders(
    db: AsyncSession, manager: Principal, document_id: UUID
) -> DocumentReminderReceipt:
    """A user gets at most one reminder a day per version."""
    document = await fetch_document(db, manager, document_id)
    outstanding = (
        select_audience(manager, document).where(IS_OUTSTANDING, col(User.id) != manager.id)
    ).subquery()
    today = get_today(manager.timezone)
    message = Message(
        type=NotificationType.DOCUMENT_REMINDER,
        target_type=TargetType.DOCUMENT,
        target_id=document.id,
        subject=document.title,
        person_name=manager.name,
        deduplication_key=f"document-reminder:{document.id}:{document.version}:{today}",
    )
    recipients = col(User.id).in_(select(outstanding.c.user_id))
    user_ids = await notify_users(db, manager.org_id, recipients, message)
    return DocumentReminderReceipt(reminded_count=len(user_ids))
