from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, literal, select, union
from sqlmodel import col

from crewmark.accounts.models import User
from crewmark.api_keys.dependencies import Reader
from crewmark.core.live_events import TargetType
from crewmark.core.pagination import Keyset
from crewmark.core.principal import Role
from crewmark.core.schemas import Line, Ordinal
from crewmark.documents.models import Acknowledgement, Document
from crewmark.documents.visibility import (
    match_supervised_users,
    select_acknowledgement_statuses,
    select_addressed_documents,
)
from crewmark.organisations.models import Company
from crewmark.organisations.references import COMPANY_SITE_IDS
from crewmark.reports.columns import Column, Source, build_enum_column, join_site_names
from crewmark.reports.schemas import ColumnType

USER_SITE_IDS = func.array_cat(col(User.site_ids), COMPANY_SITE_IDS)


def match_site_members(site_id: UUID) -> ColumnElement[bool]:
    return literal(site_id) == func.any(USER_SITE_IDS)


def build_acknowledgements_source(reader: Reader) -> Source:
    """Every acknowledgement given, of any version, and those that a current version awaits."""
    principal = reader.principal
    awaited = select_acknowledgement_statuses(principal).with_only_columns(
        col(Document.id), col(Document.version), col(User.id)
    )
    given = (
        select_addressed_documents(principal)
        .join(Acknowledgement, col(Acknowledgement.document_id) == Document.id)
        .join(User, col(User.id) == Acknowledgement.user_id)
        .where(match_supervised_users(principal))
        .with_only_columns(col(Document.id), col(Acknowledgement.document_version), col(User.id))
    )
    keys = union(awaited, given).subquery()
    document_id, version, user_id = keys.c
    is_given = and_(
        col(Acknowledgement.document_id) == document_id,
        col(Acknowledgement.document_version) == version,
        col(Acknowledgement.user_id) == user_id,
    )
    status = case((col(Acknowledgement.at).is_(None), "outstanding"), else_="acknowledged")
    return Source(
        statement=select(keys)
        .join(Document, col(Document.id) == document_id)
        .join(User, col(User.id) == user_id)
        .outerjoin(Company, col(Company.id) == User.company_id)
        .outerjoin(Acknowledgement, is_given),
        columns=[
            Column("document", ColumnType.TEXT, Document.title),
            Column("person", ColumnType.TEXT, User.name),
            Column("documentVersion", ColumnType.NUMBER, version),
            build_enum_column("status", status, ["acknowledged", "outstanding"]),
            Column("acknowledgedAt", ColumnType.DATE_TIME, Acknowledgement.at),
            Column("current", ColumnType.BOOLEAN, version == Document.version),
            build_enum_column("role", User.role, Role),
            Column("company", ColumnType.TEXT, Company.name),
            Column("sites", ColumnType.TEXT, join_site_names(principal, USER_SITE_IDS)),
        ],
        keyset=Keyset(
            Document.title,
            document_id,
            User.name,
            user_id,
            version,
            value_types=tuple[Line, UUID, Line, UUID, Ordinal],
        ),
        target_type=literal(TargetType.DOCUMENT.value),
        target_id=document_id,
        date_column="acknowledgedAt",
    )
