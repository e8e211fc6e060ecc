from datetime import date, datetime
from uuid import UUID, uuid4

from sqlmodel import Field, ForeignKeyConstraint, Index, SQLModel

from crewmark.core.clock import get_now
from crewmark.core.database import UUID_ARRAY


class Document(SQLModel, table=True):
    __tablename__ = "documents"
    __table_args__ = (Index(None, "org_id", "title", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    title: str
    # Segments joined by "/"; empty at the root.
    folder: str
    requires_ack: bool
    # Empty means all staff.
    audience_site_ids: list[UUID] = Field(sa_type=UUID_ARRAY)
    audience_company_ids: list[UUID] = Field(sa_type=UUID_ARRAY)
    # The current version, or 1 while `released` is false.
    version: int = 1
    # False until the first version takes effect.
    released: bool = False
    archived: bool = False


class DocumentVersion(SQLModel, table=True):
    __tablename__ = "document_versions"

    document_id: UUID = Field(foreign_key="documents.id", primary_key=True)
    version: int = Field(primary_key=True)
    media_id: UUID = Field(foreign_key="media.id", index=True)
    effective_on: date
    change_note: str
    author_id: UUID = Field(foreign_key="users.id")
    created_at: datetime = Field(default_factory=get_now)
    # Null while the version is scheduled, and when a later version took effect first.
    released_at: datetime | None = None


class Acknowledgement(SQLModel, table=True):
    __tablename__ = "acknowledgements"
    __table_args__ = (
        ForeignKeyConstraint(
            ["document_id", "document_version"],
            ["document_versions.document_id", "document_versions.version"],
        ),
    )

    document_id: UUID = Field(primary_key=True)
    document_version: int = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    # The device's time, which precedes `received_at` when the device was offline.
    at: datetime
    received_at: datetime
