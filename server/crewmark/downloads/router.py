from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from crewmark.accounts.dependencies import CurrentUser
from crewmark.core.database import Database
from crewmark.core.responses import FILE_HEADERS, FILE_RESPONSES
from crewmark.downloads import service
from crewmark.media.service import get_encrypted_file

router = APIRouter(prefix="/media", tags=["media"])


@router.get("/{id}", response_class=StreamingResponse, responses=FILE_RESPONSES)
async def get_media(db: Database, principal: CurrentUser, id: UUID) -> StreamingResponse:
    media = await service.get_visible_media(db, principal, id)
    return StreamingResponse(
        get_encrypted_file(media).stream_range(0, media.byte_count),
        media_type=media.mime,
        headers={**FILE_HEADERS, "Content-Length": str(media.byte_count)},
    )
