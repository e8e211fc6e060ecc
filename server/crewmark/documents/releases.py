"""Makes a version current on its effective date and tells the audience."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_now
from crewmark.core.live_events import TargetType
from crewmark.documents.models import Document, DocumentVersion
from crewmark.documents.visibility import IS_AUDIENCE_MEMBER
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import Message, notify_users


def match_audience_users(document: Document) -> ColumnElement[bool]:
    return select(Document.id).where(Document.id == document.id, IS_AUDIENCE_MEMBER).exists()


async def notify_audience(db: AsyncSession, document: Document, actor_id: UUID | None) -> None:
    """A user is told of a version once, and once more if it later requires acknowledgement."""
    if document.archived or not document.released:
        return
    message = Message(
        type=NotificationType.DOCUMENT_PUBLISHED
        if document.requires_ack
        else NotificationType.DOCUMENT_SHARED,
        target_type=TargetType.DOCUMENT,
        target_id=document.id,
        subject=document.title,
        deduplication_key=f"document:{document.id}:{document.version}:{document.requires_ack}",
    )
    recipients = and_(match_audience_users(document), col(User.id).is_distinct_from(actor_id))
    await notify_users(db, document.org_id, recipients, message, push=document.requires_ack)


async def release_due_version(
    db: AsyncSession, document: Document, today: date, *, actor_id: UUID | None = None
) -> None:
    """Make the highest version dated `today` or earlier current. `document` must be locked."""
    statement = (
        select(DocumentVersion)
        .where(DocumentVersion.document_id == document.id, DocumentVersion.effective_on <= today)
        .where(DocumentVersion.version >= document.version)
        .order_by(col(DocumentVersion.version).desc())
        .limit(1)
    )
    due = (await db.exec(statement)).first()
    if due is None or due.released_at:
        return
    due.released_at = get_now()
    document.version = due.version
    document.released = True
    await notify_audience(db, document, actor_id)
