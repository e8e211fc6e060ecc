from uuid import UUID

from sqlalchemy import func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.clock import get_today
from crewmark.core.database import add_record, fetch_record
from crewmark.core.errors import ConflictError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import Principal, Role
from crewmark.documents.models import Document, DocumentVersion
from crewmark.documents.queries import get_document
from crewmark.documents.releases import match_audience_users, notify_audience, release_due_version
from crewmark.documents.schemas import (
    DocumentInput,
    DocumentOutput,
    DocumentSettings,
    DocumentVersionInput,
)
from crewmark.documents.visibility import select_visible_documents
from crewmark.media.models import MediaKind
from crewmark.media.service import MediaReference, attach_media
from crewmark.organisations.models import Company
from crewmark.organisations.references import build_reference_error, check_site_ids

AUDIENCE_FIELDS = {"requires_ack", "audience_site_ids", "audience_company_ids"}


async def lock_document(db: AsyncSession, admin: Principal, document_id: UUID) -> Document:
    statement = select_visible_documents(admin).where(Document.id == document_id)
    return await fetch_record(db, statement.with_for_update())


async def check_audience(db: AsyncSession, org_id: UUID, body: DocumentSettings) -> None:
    await check_site_ids(db, org_id, body.audience_site_ids, field="audienceSiteIds")
    company_ids = set(body.audience_company_ids)
    statement = select(Company.id).where(Company.org_id == org_id, col(Company.id).in_(company_ids))
    if company_ids and set(await db.exec(statement)) != company_ids:
        raise build_reference_error("audienceCompanyIds")


async def announce_to_present_readers(db: AsyncSession, document: Document) -> None:
    """Call before a change that can take access away, which an event with an id would miss."""
    statement = select(User.id).where(
        User.org_id == document.org_id,
        or_(col(User.role) == Role.ADMIN, match_audience_users(document)),
    )
    announce_change(db, document.org_id, TargetType.DOCUMENT, user_ids=await db.exec(statement))


async def announce_document(
    db: AsyncSession, admin: Principal, document_id: UUID
) -> DocumentOutput:
    announce_change(db, admin.org_id, TargetType.DOCUMENT, document_id)
    return await get_document(db, admin, document_id)


async def add_version(
    db: AsyncSession, admin: Principal, document: Document, version: int, body: DocumentVersionInput
) -> None:
    today = get_today(admin.timezone)
    await attach_media(db, admin, {"mediaId": MediaReference(body.media_id, MediaKind.DOCUMENT)})
    record = DocumentVersion(
        document_id=document.id,
        version=version,
        media_id=body.media_id,
        effective_on=body.effective_on or today,
        change_note=body.change_note,
        author_id=admin.id,
    )
    await add_record(db, record)
    await release_due_version(db, document, today, actor_id=admin.id)


async def create_document(
    db: AsyncSession, admin: Principal, body: DocumentInput
) -> DocumentOutput:
    await check_audience(db, admin.org_id, body)
    settings = body.model_dump(include=set(DocumentSettings.model_fields))
    document = await add_record(db, Document(org_id=admin.org_id, **settings))
    await add_version(db, admin, document, 1, body)
    return await announce_document(db, admin, document.id)


async def publish_version(
    db: AsyncSession, admin: Principal, document_id: UUID, body: DocumentVersionInput
) -> DocumentOutput:
    document = await lock_document(db, admin, document_id)
    if document.archived:
        raise ConflictError("document_archived", f"document id={document_id} is archived")
    statement = select(func.max(DocumentVersion.version)).where(
        DocumentVersion.document_id == document_id
    )
    await add_version(db, admin, document, (await db.exec(statement)).one() + 1, body)
    return await announce_document(db, admin, document_id)


async def update_document(
    db: AsyncSession, admin: Principal, document_id: UUID, body: DocumentSettings
) -> DocumentOutput:
    document = await lock_document(db, admin, document_id)
    await check_audience(db, admin.org_id, body)
    changes_audience = any(getattr(document, key) != getattr(body, key) for key in AUDIENCE_FIELDS)
    if changes_audience:
        await announce_to_present_readers(db, document)
    document.sqlmodel_update(body.model_dump())
    if changes_audience and document.requires_ack:
        await notify_audience(db, document, admin.id)
    return await announce_document(db, admin, document_id)


async def set_archived(
    db: AsyncSession, admin: Principal, document_id: UUID, *, archived: bool
) -> DocumentOutput:
    document = await lock_document(db, admin, document_id)
    document.archived = archived
    if archived:
        await announce_to_present_readers(db, document)
    else:
        await release_due_version(db, document, get_today(admin.timezone), actor_id=admin.id)
    return await announce_document(db, admin, document_id)
