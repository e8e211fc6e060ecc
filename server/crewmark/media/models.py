from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, SQLModel, text

from crewmark.core.clock import get_now
from crewmark.core.database import create_enum_type
from crewmark.core.encryption import EncryptedBytes


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    DOCUMENT = "document"
    SIGNATURE = "signature"


class Media(SQLModel, table=True):
    __tablename__ = "media"
    __table_args__ = (
        Index("ix_media_unused", "created_at", postgresql_where=text("NOT attached")),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    owner_id: UUID = Field(foreign_key="users.id")
    kind: MediaKind = Field(sa_type=create_enum_type(MediaKind))
    mime: str
    byte_count: int
    storage_key: UUID
    file_key: bytes = Field(sa_type=EncryptedBytes)
    # The progress of an upload in parts.
    received_bytes: int = 0
    uploaded: bool = True
    # True once a record refers to the file.
    attached: bool = False
    created_at: datetime = Field(default_factory=get_now)
