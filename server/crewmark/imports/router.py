from typing import Annotated

from anyio import to_thread
from fastapi import APIRouter, Depends, Query, Request, Response
from pydantic import StringConstraints

from crewmark.accounts.dependencies import CurrentAdmin, CurrentUserWithoutTransaction
from crewmark.core.database import Database
from crewmark.core.language import RequestLanguage
from crewmark.core.principal import Role
from crewmark.core.responses import FILE_HEADERS, FILE_RESPONSES
from crewmark.imports import service
from crewmark.imports.schemas import DateOrder, ImportField, ImportKind, ImportPreview
from crewmark.imports.spreadsheet import MAX_FILE_BYTES
from crewmark.imports.templates import XLSX_MEDIA_TYPE, create_template

router = APIRouter(prefix="/imports", tags=["imports"])

ColumnMatch = Annotated[str, StringConstraints(pattern=f"^({'|'.join(ImportField)}):[0-9]{{1,2}}$")]
FILE_BODY = {
    "requestBody": {
        "required": True,
        "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
    }
}


async def receive_import(
    admin: CurrentUserWithoutTransaction,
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


@router.get("/{kind}/template", response_class=Response, responses=FILE_RESPONSES)
async def get_import_template(
    _admin: CurrentAdmin, kind: ImportKind, language: RequestLanguage
) -> Response:
    """An empty XLSX workbook, with headers in the request's language."""
    content = await to_thread.run_sync(create_template, kind, language)
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers=FILE_HEADERS)


@router.post("/{kind}/preview", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def preview_import(
    db: Database, admin: CurrentUserWithoutTransaction, request: ReceivedImport
) -> ImportPreview:
    """Reports what importing a CSV or XLSX file would do, and writes nothing."""
    _, preview = await service.prepare_import(db, admin, request)
    return preview


@router.post("/{kind}", max_body_size=MAX_FILE_BYTES, openapi_extra=FILE_BODY)
async def apply_import(
    db: Database, admin: CurrentUserWithoutTransaction, request: ReceivedImport
) -> ImportPreview:
    """Imports every row, or none if any has a problem."""
    return await service.apply_import(db, admin, request)
