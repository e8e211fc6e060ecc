from uuid import UUID

from pydantic import Field

from crewmark.core.schemas import ApiModel
from crewmark.media.models import MediaKind


class MediaMetadata(ApiModel):
    id: UUID
    kind: MediaKind


class MediaOutput(MediaMetadata):
    mime: str
    byte_count: int = Field(alias="bytes")
    uploaded: bool


class UploadInput(MediaMetadata):
    byte_count: int = Field(alias="bytes", ge=1)


class UploadStatus(ApiModel):
    id: UUID
    received_bytes: int = Field(description="The offset of the next part.")
    uploaded: bool
