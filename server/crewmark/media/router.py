from fastapi import APIRouter, Request

from crewmark.accounts.dependencies import CurrentUploader
from crewmark.core.database import Database
from crewmark.media import service
from crewmark.media.file_types import MAX_MEDIA_BYTES, MEBIBYTE
from crewmark.media.schemas import MediaOutput

router = APIRouter(prefix="/media", tags=["media"])

# Declared by hand because the route streams its body past FastAPI's form parser.
MULTIPART_SCHEMA = {
    "type": "object",
    "required": ["id", "kind", "file"],
    "properties": {
        "id": {"type": "string", "format": "uuid"},
        "kind": {"$ref": "#/components/schemas/MediaKind"},
        "file": {"type": "string", "format": "binary"},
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
async def create_media(db: Database, owner: CurrentUploader, request: Request) -> MediaOutput:
    """Upload a whole file. Repeating the request with the same id stores nothing twice."""
    return await service.receive_media(db, owner, request)
