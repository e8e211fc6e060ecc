"""Who may read a document, who is asked to acknowledge it, and who may see their answers."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, not_, or_, true
from sqlalchemy import select as select_columns
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.accounts.models import User
from crewmark.core.principal import STAFF_ROLES, Principal, Role
from crewmark.documents.models import Acknowledgement, Document, DocumentVersion
from crewmark.organisations.models import Company
from crewmark.organisations.visibility import select_visible_companies

IS_IN_FORCE = and_(col(Document.released), not_(col(Document.archived)))
IS_FOR_ALL_STAFF = func.cardinality(col(Document.audience_site_ids)) == 0
IS_CURRENT_VERSION = and_(
    col(DocumentVersion.document_id) == Document.id,
    col(DocumentVersion.version) == Document.version,
)
# Relates a `User` row to a `Document` row. `match_audience` is its form for a principal.
IS_AUDIENCE_MEMBER = and_(
    col(User.org_id) == Document.org_id,
    col(User.active),
    or_(
        and_(
            col(User.role).in_(STAFF_ROLES),
            or_(IS_FOR_ALL_STAFF, col(User.site_ids).bool_op("&&")(Document.audience_site_ids)),
        ),
        col(User.company_id) == func.any(col(Document.audience_company_ids)),
    ),
)


def match_audience(principal: Principal) -> ColumnElement[bool]:
    if principal.role not in STAFF_ROLES:
        return col(Document.audience_company_ids).bool_op("&&")([principal.company_id])
    return or_(IS_FOR_ALL_STAFF, col(Document.audience_site_ids).bool_op("&&")(principal.site_ids))


def match_current_acknowledgement(user_id: Any) -> ColumnElement[bool]:
    return and_(
        col(Acknowledgement.document_id) == Document.id,
        col(Acknowledgement.document_version) == Document.version,
        col(Acknowledgement.user_id) == user_id,
    )


def select_addressed_documents(principal: Principal) -> SelectOfScalar[Document]:
    """Includes archived documents, so that a late acknowledgement is still recorded."""
    is_addressed = true() if principal.role is Role.ADMIN else match_audience(principal)
    return select(Document).where(Document.org_id == principal.org_id, is_addressed)


def select_visible_documents(principal: Principal) -> SelectOfScalar[Document]:
    statement = select_addressed_documents(principal)
    return statement if principal.role is Role.ADMIN else statement.where(IS_IN_FORCE)


def match_document_media(principal: Principal, media_id: UUID) -> ColumnElement[bool]:
    """Only an admin reads the file of an earlier or a scheduled version."""
    is_readable = (
        col(DocumentVersion.document_id) == Document.id
        if principal.role is Role.ADMIN
        else IS_CURRENT_VERSION
    )
    statement = select_visible_documents(principal).join(DocumentVersion, is_readable)
    return statement.where(DocumentVersion.media_id == media_id).exists()


def match_supervised_users(principal: Principal) -> ColumnElement[bool]:
    if principal.role is Role.ADMIN:
        return true()
    if principal.role is not Role.SUPERVISOR:
        return col(User.id) == principal.id
    company_ids = select_visible_companies(principal).with_only_columns(col(Company.id))
    return or_(
        col(User.site_ids).bool_op("&&")(principal.site_ids), col(User.company_id).in_(company_ids)
    )


def select_acknowledgement_statuses(principal: Principal) -> Select[*tuple[Any, ...]]:
    """One row per document that requires acknowledgement and audience member `principal` may see.

    `acknowledged_at` is null until the member has acknowledged the current version. Callers can
    filter on, or add columns of, `Document`, `DocumentVersion`, `User` and `Acknowledgement`.
    """
    inactive_company_ids = select(Company.id).where(
        Company.org_id == principal.org_id, not_(col(Company.active))
    )
    return (
        select_columns(
            col(Document.id).label("document_id"),
            col(Document.title),
            col(Document.folder),
            col(Document.version),
            col(DocumentVersion.effective_on),
            col(User.id).label("user_id"),
            col(User.name).label("user_name"),
            col(User.role),
            col(User.site_ids),
            col(Acknowledgement.at).label("acknowledged_at"),
        )
        .join_from(Document, DocumentVersion, IS_CURRENT_VERSION)
        .join(User, IS_AUDIENCE_MEMBER)
        .outerjoin(Acknowledgement, match_current_acknowledgement(User.id))
        .where(
            col(Document.org_id) == principal.org_id,
            col(Document.requires_ack),
            IS_IN_FORCE,
            true() if principal.role is Role.ADMIN else match_audience(principal),
            match_supervised_users(principal),
            or_(col(User.company_id).is_(None), col(User.company_id).not_in(inactive_company_ids)),
        )
    )
