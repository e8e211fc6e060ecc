from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from crewmark.accounts.dependencies import CurrentManager
from crewmark.core.database import Database
from crewmark.core.language import RequestLocale
from crewmark.core.pagination import Page, Paging
from crewmark.core.responses import FILE_HEADERS, FILE_RESPONSES
from crewmark.reports.archives import service
from crewmark.reports.archives.schemas import ArchiveInput, ArchiveOutput

router = APIRouter(prefix="/archives")


@router.get("")
async def list_archives(
    db: Database, manager: CurrentManager, paging: Paging
) -> Page[ArchiveOutput]:
    return await service.list_archives(db, manager, paging)


@router.post("", status_code=202)
async def create_archive(
    db: Database, manager: CurrentManager, locale: RequestLocale, body: ArchiveInput
) -> ArchiveOutput:
    """The archive is built in the language of this request."""
    return await service.request_archive(db, manager, body, locale)


@router.get("/{id}/file", response_class=StreamingResponse, responses=FILE_RESPONSES)
async def get_archive_file(db: Database, manager: CurrentManager, id: UUID) -> StreamingResponse:
    file, byte_count = await service.get_archive_file(db, manager, id)
    return StreamingResponse(
        file.stream_range(0, byte_count),
        media_type="application/zip",
        headers={
            **FILE_HEADERS,
            "Content-Disposition": 'attachment; filename="archive.zip"',
            "Content-Length": str(byte_count),
        },
    )
