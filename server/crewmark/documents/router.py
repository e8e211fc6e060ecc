from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewmark.accounts.dependencies import CurrentAdmin, CurrentManager, CurrentUser
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.core.schemas import OptionalLine, Ordinal
from crewmark.documents import acknowledgements, queries, service
from crewmark.documents.schemas import (
    AcknowledgementInput,
    AcknowledgementOutput,
    AcknowledgementProgress,
    AudienceMember,
    DocumentInput,
    DocumentOutput,
    DocumentReminderReceipt,
    DocumentSettings,
    DocumentVersionInput,
    DocumentVersionOutput,
)

router = APIRouter(tags=["documents"])


@router.get("/documents")
async def list_documents(
    db: Database,
    principal: CurrentUser,
    paging: Paging,
    include_archived: Annotated[bool, Query(alias="includeArchived")] = False,
) -> Page[DocumentOutput]:
    """Only an admin sees archived documents, and those that have not taken effect."""
    return await queries.list_documents(db, principal, paging, include_archived=include_archived)


@router.post("/documents", status_code=201)
async def create_document(db: Database, admin: CurrentAdmin, body: DocumentInput) -> DocumentOutput:
    document = await service.create_document(db, admin, body)
    record_audit_entry(db, admin, AuditResource.DOCUMENT, AuditVerb.CREATED, document.title)
    return document


@router.get("/documents/{id}")
async def get_document(db: Database, principal: CurrentUser, id: UUID) -> DocumentOutput:
    return await queries.get_document(db, principal, id)


@router.put("/documents/{id}")
async def update_document(
    db: Database, admin: CurrentAdmin, id: UUID, body: DocumentSettings
) -> DocumentOutput:
    document = await service.update_document(db, admin, id, body)
    record_audit_entry(db, admin, AuditResource.DOCUMENT, AuditVerb.UPDATED, document.title)
    return document


@router.post("/documents/{id}/archive")
async def archive_document(db: Database, admin: CurrentAdmin, id: UUID) -> DocumentOutput:
    document = await service.set_archived(db, admin, id, archived=True)
    record_audit_entry(db, admin, AuditResource.DOCUMENT, AuditVerb.DEACTIVATED, document.title)
    return document


@router.post("/documents/{id}/restore")
async def restore_document(db: Database, admin: CurrentAdmin, id: UUID) -> DocumentOutput:
    document = await service.set_archived(db, admin, id, archived=False)
    record_audit_entry(db, admin, AuditResource.DOCUMENT, AuditVerb.RESTORED, document.title)
    return document


@router.get("/documents/{id}/versions")
async def list_document_versions(
    db: Database, admin: CurrentAdmin, id: UUID, paging: Paging
) -> Page[DocumentVersionOutput]:
    return await queries.list_versions(db, admin, id, paging)


@router.post("/documents/{id}/versions", status_code=201)
async def publish_document_version(
    db: Database, admin: CurrentAdmin, id: UUID, body: DocumentVersionInput
) -> DocumentOutput:
    """Returns the document, whose `version` changes only once `effectiveOn` is reached."""
    document = await service.publish_version(db, admin, id, body)
    record_audit_entry(db, admin, AuditResource.DOCUMENT, AuditVerb.PUBLISHED, document.title)
    return document


@router.get("/documents/{id}/versions/{version}/acknowledgements")
async def list_version_acknowledgements(
    db: Database,
    admin: CurrentAdmin,
    id: UUID,
    version: Ordinal,
    paging: Paging,
    *,
    search: OptionalLine = "",
) -> Page[AudienceMember]:
    return await acknowledgements.list_version_acknowledgements(
        db, admin, id, version, paging, search=search
    )


@router.get("/documents/{id}/audience")
async def list_document_audience(
    db: Database,
    manager: CurrentManager,
    id: UUID,
    paging: Paging,
    *,
    acknowledged: bool | None = None,
    search: OptionalLine = "",
) -> Page[AudienceMember]:
    return await acknowledgements.list_audience(
        db, manager, id, paging, acknowledged=acknowledged, search=search
    )


@router.get("/documents/{id}/progress")
async def get_acknowledgement_progress(
    db: Database, manager: CurrentManager, id: UUID
) -> AcknowledgementProgress:
    return await acknowledgements.get_progress(db, manager, id)


@router.post("/documents/{id}/reminders")
async def send_document_reminders(
    db: Database, manager: CurrentManager, id: UUID
) -> DocumentReminderReceipt:
    return await acknowledgements.send_reminders(db, manager, id)


@router.post("/acks", status_code=201)
async def acknowledge_document(
    db: Database, principal: CurrentUser, body: AcknowledgementInput
) -> AcknowledgementOutput:
    """Idempotent per user, document and version."""
    return await acknowledgements.record_acknowledgement(db, principal, body)
