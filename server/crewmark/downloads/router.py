from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Header, Response
from fastapi.responses import StreamingResponse

from crewmark.accounts.dependencies import CurrentUser
from crewmark.core.database import Database
from crewmark.core.errors import UnsupportedTypeError
from crewmark.core.responses import FILE_HEADERS, FILE_RESPONSES
from crewmark.downloads import service
from crewmark.downloads.ranges import parse_range
from crewmark.media.file_types import IMAGE_TYPES
from crewmark.media.inspection import decoder_limiter
from crewmark.media.schemas import MediaOutput
from crewmark.media.service import get_encrypted_file
from crewmark.media.thumbnails import render_jpeg

THUMBNAIL_EDGE_PIXELS = 480

router = APIRouter(prefix="/media", tags=["media"])


@router.get("/{id}", response_class=StreamingResponse, responses=FILE_RESPONSES)
async def get_media(
    db: Database,
    principal: CurrentUser,
    id: UUID,
    range_header: Annotated[str | None, Header(alias="Range")] = None,
) -> StreamingResponse:
    """Return the bytes unchanged, or with status 206 the one range that `Range` names."""
    media = await service.get_visible_media(db, principal, id)
    requested = parse_range(range_header, media.byte_count)
    offsets = requested or range(media.byte_count)
    headers = {**FILE_HEADERS, "Accept-Ranges": "bytes", "Content-Length": str(len(offsets))}
    if requested:
        headers["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{media.byte_count}"
    return StreamingResponse(
        get_encrypted_file(media).stream_range(offsets.start, offsets.stop),
        status_code=206 if requested else 200,
        media_type=media.mime,
        headers=headers,
    )


@router.get("/{id}/thumbnail", response_class=Response, responses=FILE_RESPONSES)
async def get_media_thumbnail(db: Database, principal: CurrentUser, id: UUID) -> Response:
    """Return an upright JPEG of an image, at most 480 pixels on its longer edge."""
    media = await service.get_visible_media(db, principal, id)
    if media.mime not in IMAGE_TYPES:
        raise UnsupportedTypeError("unsupported_file", f"mime={media.mime} has no thumbnail")
    content = await to_thread.run_sync(
        render_jpeg, media, THUMBNAIL_EDGE_PIXELS, limiter=decoder_limiter
    )
    return Response(content, media_type="image/jpeg", headers=FILE_HEADERS)


@router.get("/{id}/info")
async def get_media_info(db: Database, principal: CurrentUser, id: UUID) -> MediaOutput:
    return MediaOutput.model_validate(await service.get_visible_media(db, principal, id))
