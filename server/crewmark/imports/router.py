from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request
from pydantic import StringConstraints

from crewmark.accounts.dependencies import CurrentUploader
from crewmark.core.database import Database
from crewmark.core.principal import Role
from crewmark.imports import service
from crewmark.imports.schemas import DateOrder, ImportField, ImportKind, ImportPreview
from crewmark.imports.spreadsheet import MAX_FILE_BYTES

router = APIRouter(prefix="/imports", tags=["imports"])

ColumnMatch = Annotated[str, StringConstraints(pattern=f"^({'|'.join(ImportField)}):[0-9]{{1,2}}$")]
FILE_BODY = {
    "requestBody": {
        "required": True,
        "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
    }
}


async def receive_import(
    admin: CurrentUploader,
    request: Request,
    kind: ImportKind,
    columns: Annotated[
        list[ColumnMatch] | None, Query(description="`field:index` pairs; by default, by header.")
    ] = None,
    date_order: Annotated[DateOrder | None, Query(alias="dateOrder")] = None,
) -> service.ImportRequest:
    admin.require_role(Role.ADMIN)
    pairs = [column.split(":") for column in columns or []]
    matches = {ImportField(name): int(index) for name, index in pairs}
    return service.ImportRequest(kind, await request.body(), matches or None, date_order)


ReceivedImport = Annotated[service.ImportRequest, Depends(receive_import)]


@router.post("/{kind}/preview", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def preview_import(
    db: Database, admin: CurrentUploader, request: ReceivedImport
) -> ImportPreview:
    """Reports what importing a CSV or XLSX file would do, and writes nothing."""
    _, preview = await service.prepare_import(db, admin, request)
    return preview


@router.post("/{kind}", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def apply_import(
    db: Database, admin: CurrentUploader, request: ReceivedImport
) -> ImportPreview:
    """Imports every row, or none if any has a problem."""
    return await service.apply_import(db, admin, request)
