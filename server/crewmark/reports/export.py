"""Streams a report as a file, from the snapshot in which its rows were counted."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, aclosing
from typing import Annotated, Any

from fastapi import Depends
from fastapi.responses import StreamingResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.api_keys.dependencies import Reader
from crewmark.core.database import get_engine
from crewmark.core.errors import InvalidInputError, RateLimitedError
from crewmark.core.language import Language
from crewmark.core.responses import TRANSLATED_FILE_HEADERS
from crewmark.reports.encoding import stream_csv, stream_json
from crewmark.reports.rows import begin_snapshot, count_rows
from crewmark.reports.schemas import ExportFormat, ReportQuery
from crewmark.reports.service import prepare_report

MAX_EXPORT_ROW_COUNT = 50_000
# An export holds a pooled connection for as long as its client takes to download it.
MAX_CONCURRENT_EXPORTS = 4
QUEUE_TIMEOUT_SECONDS = 15
MEDIA_TYPES = {ExportFormat.CSV: "text/csv", ExportFormat.JSON: "application/json"}
EXPORT_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {
        "content": {
            "text/csv": {"schema": {"type": "string"}},
            "application/json": {"schema": {"type": "array", "items": {"type": "object"}}},
        }
    }
}

export_semaphore = asyncio.Semaphore(MAX_CONCURRENT_EXPORTS)


async def provide_response_stack() -> AsyncIterator[AsyncExitStack]:
    async with AsyncExitStack() as stack:
        yield stack


# Closes after the response has been sent or the client has disconnected.
ResponseStack = Annotated[AsyncExitStack, Depends(provide_response_stack)]


async def acquire_export_slot(stack: AsyncExitStack) -> None:
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await stack.enter_async_context(export_semaphore)
    except TimeoutError as error:
        raise RateLimitedError(
            "export_busy",
            f"{MAX_CONCURRENT_EXPORTS} exports are in progress",
            headers={"Retry-After": str(QUEUE_TIMEOUT_SECONDS)},
        ) from error


async def stream_export(
    request_db: AsyncSession,
    stack: AsyncExitStack,
    reader: Reader,
    query: ReportQuery,
    export_format: ExportFormat,
    language: Language,
) -> StreamingResponse:
    # Returns the request's connection to the pool, so that no export waits while holding one.
    await request_db.commit()
    await acquire_export_slot(stack)
    db = await stack.enter_async_context(AsyncSession(get_engine()))
    await begin_snapshot(db)
    report = await prepare_report(db, reader, query)
    row_count = await count_rows(db, report, MAX_EXPORT_ROW_COUNT + 1)
    if row_count > MAX_EXPORT_ROW_COUNT:
        raise InvalidInputError(
            "export_too_large", f"more than {MAX_EXPORT_ROW_COUNT} rows match; narrow the filters"
        )
    is_csv = export_format is ExportFormat.CSV
    chunks = stream_csv(db, report, language) if is_csv else stream_json(db, report)
    return StreamingResponse(
        await stack.enter_async_context(aclosing(chunks)),
        media_type=MEDIA_TYPES[export_format],
        headers={
            **TRANSLATED_FILE_HEADERS,
            "Content-Disposition": f'attachment; filename="report.{export_format}"',
            "X-Row-Count": str(row_count),
        },
    )
