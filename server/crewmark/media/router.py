from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from crewmark.accounts.dependencies import CurrentUser, CurrentUserWithoutTransaction
from crewmark.core.database import Database
from crewmark.media import resumable, service
from crewmark.media.file_types import MAX_MEDIA_BYTES, MEBIBYTE
from crewmark.media.multipart import stream_body
from crewmark.media.schemas import MediaOutput, UploadInput, UploadStatus
from crewmark.media.storage import PART_BYTES

router = APIRouter(prefix="/media", tags=["media"])

BINARY_SCHEMA = {"type": "string", "format": "binary"}
# Declared by hand because the route streams its body past FastAPI's form parser.
MULTIPART_SCHEMA = {
    "type": "object",
    "required": ["id", "kind", "file"],
    "properties": {
        "id": {"type": "string", "format": "uuid"},
        "kind": {"$ref": "#/components/schemas/MediaKind"},
        "file": BINARY_SCHEMA,
    },
}


@router.post(
    "",
    status_code=201,
    max_body_size=MAX_MEDIA_BYTES + MEBIBYTE,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": MULTIPART_SCHEMA}},
        }
    },
)
async def create_media(
    db: Database, owner: CurrentUserWithoutTransaction, request: Request
) -> MediaOutput:
    """Upload a whole file. Repeating the request with the same id stores nothing twice."""
    return await service.receive_media(db, owner, request)


@router.post("/uploads")
async def start_upload(db: Database, owner: CurrentUser, body: UploadInput) -> UploadStatus:
    """Start an upload in parts, or read the status of the one that has this id."""
    return UploadStatus.model_validate(await resumable.start_upload(db, owner, body))


@router.put(
    "/uploads/{id}",
    max_body_size=PART_BYTES,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"application/octet-stream": {"schema": BINARY_SCHEMA}},
        }
    },
)
async def upload_media_part(
    db: Database,
    owner: CurrentUserWithoutTransaction,
    request: Request,
    id: UUID,
    offset: Annotated[int, Query(ge=0, le=MAX_MEDIA_BYTES)],
) -> UploadStatus:
    """Append the part at `receivedBytes`. Every part but the last has exactly 1 MiB."""
    part = b"".join([chunk async for chunk in stream_body(request)])
    media = await resumable.append_part(db, owner, id, offset=offset, part=part)
    return UploadStatus.model_validate(media)
