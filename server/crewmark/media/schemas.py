from uuid import UUID

from pydantic import Field

from crewmark.core.schemas import ApiModel
from crewmark.media.models import MediaKind


class MediaMetadata(ApiModel):
    id: UUID
    kind: MediaKind


class MediaOutput(MediaMetadata):
    mime: str
    byte_count: int = Field(serialization_alias="bytes")
    uploaded: bool
