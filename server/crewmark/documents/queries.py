from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, case, func, not_, or_, select
from sqlmodel import SQLModel, col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.database import fetch_record, fetch_rows
from crewmark.core.errors import NotFoundError
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Line, Ordinal
from crewmark.documents.models import Acknowledgement, Document, DocumentVersion
from crewmark.documents.schemas import DocumentOutput, DocumentVersionOutput, DocumentVersionStatus
from crewmark.documents.visibility import (
    IS_CURRENT_VERSION,
    IS_IN_FORCE,
    match_audience,
    match_current_acknowledgement,
    select_visible_documents,
)
from crewmark.media.models import Media

BY_TITLE = Keyset(Document.title, Document.id, value_types=tuple[Line, UUID])
LATEST_FIRST = Keyset(DocumentVersion.version, value_types=tuple[Ordinal], descending=True)
IS_SCHEDULED = or_(not_(col(Document.released)), col(DocumentVersion.version) > Document.version)


async def fetch_document(db: AsyncSession, principal: Principal, document_id: UUID) -> Document:
    statement = select_visible_documents(principal).where(Document.id == document_id)
    return await fetch_record(db, statement)


def select_document_outputs(principal: Principal) -> Select[*tuple[Any, ...]]:
    is_requested = and_(col(Document.requires_ack), IS_IN_FORCE, match_audience(principal))
    return (
        select_visible_documents(principal)
        .with_only_columns(
            *SQLModel.metadata.tables["documents"].columns,
            col(DocumentVersion.effective_on),
            col(DocumentVersion.change_note),
            col(DocumentVersion.media_id),
            col(Media.mime),
            col(Acknowledgement.at).is_not(None).label("acknowledged"),
            col(Acknowledgement.at).label("acknowledged_at"),
            is_requested.label("ack_requested"),
        )
        .join_from(Document, DocumentVersion, IS_CURRENT_VERSION)
        .join(Media, col(Media.id) == DocumentVersion.media_id)
        .outerjoin(Acknowledgement, match_current_acknowledgement(principal.id))
    )


async def list_documents(
    db: AsyncSession, principal: Principal, paging: PageRequest, *, include_archived: bool
) -> Page[DocumentOutput]:
    statement = select_document_outputs(principal)
    if not include_archived:
        statement = statement.where(not_(col(Document.archived)))
    return await fetch_page(db, statement, keyset=BY_TITLE, paging=paging, item_type=DocumentOutput)


async def get_document(db: AsyncSession, principal: Principal, document_id: UUID) -> DocumentOutput:
    statement = select_document_outputs(principal).where(col(Document.id) == document_id)
    rows = await fetch_rows(db, statement)
    if not rows:
        raise NotFoundError("Document")
    return DocumentOutput.model_validate(rows[0]._asdict())


async def list_versions(
    db: AsyncSession, admin: Principal, document_id: UUID, paging: PageRequest
) -> Page[DocumentVersionOutput]:
    await fetch_document(db, admin, document_id)
    status = case(
        (IS_SCHEDULED, DocumentVersionStatus.SCHEDULED.value),
        (IS_CURRENT_VERSION, DocumentVersionStatus.CURRENT.value),
        else_=DocumentVersionStatus.REPLACED.value,
    )
    acknowledgement_count = select(func.count()).where(
        col(Acknowledgement.document_id) == DocumentVersion.document_id,
        col(Acknowledgement.document_version) == DocumentVersion.version,
    )
    statement = (
        select(
            *SQLModel.metadata.tables["document_versions"].columns,
            status.label("status"),
            col(User.name).label("author_name"),
            acknowledgement_count.scalar_subquery().label("acknowledgement_count"),
        )
        .join_from(DocumentVersion, Document, col(Document.id) == DocumentVersion.document_id)
        .join(User, col(User.id) == DocumentVersion.author_id)
        .where(col(Document.id) == document_id)
    )
    return await fetch_page(
        db, statement, keyset=LATEST_FIRST, paging=paging, item_type=DocumentVersionOutput
    )
