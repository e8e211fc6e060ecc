from datetime import datetime
from uuid import UUID

from sqlmodel import Field, Index, SQLModel

from crewmark.core.clock import get_now
from crewmark.core.encryption import EncryptedJson


class Comment(SQLModel, table=True):
    """Rows are immutable."""

    __tablename__ = "comments"
    __table_args__ = (Index(None, "submission_id", "created_at", "id"),)

    id: UUID = Field(primary_key=True)
    submission_id: UUID = Field(foreign_key="submissions.id")
    author_id: UUID = Field(foreign_key="users.id")
    is_from_client: bool
    body: str = Field(sa_type=EncryptedJson)
    created_at: datetime = Field(default_factory=get_now)
