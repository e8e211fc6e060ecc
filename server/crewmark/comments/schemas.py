from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from crewmark.core.schemas import ApiModel, Text


class CommentInput(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry idempotent.")
    body: Text


class CommentOutput(ApiModel):
    id: UUID
    author_id: UUID
    author_name: str
    is_from_client: bool
    body: str
    created_at: datetime
