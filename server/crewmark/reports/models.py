from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, Index, SQLModel

from crewmark.core.clock import get_now
from crewmark.core.database import UUID_ARRAY, create_enum_type
from crewmark.core.encryption import EncryptedBytes, EncryptedJson


class SavedReport(SQLModel, table=True):
    __tablename__ = "saved_reports"
    __table_args__ = (Index(None, "org_id", "name", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    name: str
    form_id: UUID | None = Field(foreign_key="form_templates.id")
    # A `ReportQuery`. Its filter values can quote answers.
    query: dict[str, Any] = Field(sa_type=EncryptedJson)
    shared_with_supervisors: bool
    shared_client_ids: list[UUID] = Field(sa_type=UUID_ARRAY)
    updated_at: datetime


class ArchiveStatus(StrEnum):
    QUEUED = "queued"
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"
    EXPIRED = "expired"


class Archive(SQLModel, table=True):
    __tablename__ = "archives"
    __table_args__ = (Index(None, "org_id", "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    site_id: UUID = Field(foreign_key="sites.id")
    requester_id: UUID = Field(foreign_key="users.id")
    date_from: date
    date_to: date
    # The `Locale.tag` of the request.
    locale: str = Field(sa_column_kwargs={"server_default": "en"})
    status: ArchiveStatus = Field(
        default=ArchiveStatus.QUEUED, sa_type=create_enum_type(ArchiveStatus), index=True
    )
    submission_count: int
    rendered_count: int = 0
    attempt_count: int = 0
    byte_count: int | None = Field(default=None, sa_type=BigInteger)
    # Each attempt writes its own file.
    storage_key: UUID | None = None
    file_key: bytes | None = Field(default=None, sa_type=EncryptedBytes)
    created_at: datetime = Field(default_factory=get_now)
    # The last sign of life from the worker.
    updated_at: datetime = Field(default_factory=get_now)
    expires_at: datetime | None = None
