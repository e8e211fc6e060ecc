from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query
from fastapi.responses import StreamingResponse

from crewmark.accounts.dependencies import CurrentAdmin, CurrentManager
from crewmark.api_keys.dependencies import Reader, ReportReader
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.language import RequestLanguage
from crewmark.core.pagination import Page, Paging
from crewmark.core.schemas import MAX_LINE_LENGTH
from crewmark.reports import saved_reports, service
from crewmark.reports.archives.router import router as archives_router
from crewmark.reports.export import EXPORT_RESPONSES, ResponseStack, stream_export
from crewmark.reports.overview import OverviewBuilder
from crewmark.reports.rows import begin_snapshot
from crewmark.reports.schemas import (
    DatePreset,
    ExportFormat,
    ReportOverview,
    ReportQuery,
    ReportResult,
    ReportSource,
    ReportSourceDetail,
    SavedReportInput,
    SavedReportOutput,
)
from crewmark.reports.sources import catalogue
from crewmark.reports.visibility import REPORT_ROLES

router = APIRouter(prefix="/reports", tags=["reports"])
router.include_router(archives_router)


async def check_reader_role(reader: ReportReader) -> Reader:
    reader.principal.require_role(*REPORT_ROLES)
    return reader


CurrentReader = Annotated[Reader, Depends(check_reader_role)]


@router.get("/sources")
async def list_report_sources(db: Database, reader: CurrentReader) -> Page[ReportSource]:
    return Page(items=await catalogue.list_sources(db, reader), next_cursor=None)


@router.get("/sources/{id}")
async def get_report_source(
    db: Database,
    reader: CurrentReader,
    language: RequestLanguage,
    id: Annotated[str, Path(max_length=MAX_LINE_LENGTH)],
) -> ReportSourceDetail:
    return await catalogue.describe_source(db, reader, id, language)


@router.get("/overview")
async def get_report_overview(
    db: Database,
    manager: CurrentManager,
    date_preset: Annotated[DatePreset, Query(alias="datePreset")] = DatePreset.LAST_30_DAYS,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> ReportOverview:
    await begin_snapshot(db)
    reader = Reader(manager, is_api_key=False)
    return await OverviewBuilder(db, reader, date_preset, site_id).build_overview()


@router.post("/run")
async def run_report(
    db: Database, reader: CurrentReader, paging: Paging, body: ReportQuery
) -> ReportResult:
    await begin_snapshot(db)
    return await service.run_report(db, reader, body, paging)


@router.post("/export", response_class=StreamingResponse, responses=EXPORT_RESPONSES)
async def export_report(
    db: Database,
    stack: ResponseStack,
    reader: CurrentReader,
    language: RequestLanguage,
    body: ReportQuery,
    format: ExportFormat = ExportFormat.CSV,
) -> StreamingResponse:
    return await stream_export(db, stack, reader, body, format, language)


@router.get("")
async def list_reports(
    db: Database, reader: CurrentReader, paging: Paging
) -> Page[SavedReportOutput]:
    return await saved_reports.list_reports(db, reader, paging)


@router.post("", status_code=201)
async def create_report(
    db: Database, admin: CurrentAdmin, body: SavedReportInput
) -> SavedReportOutput:
    report = await saved_reports.create_report(db, admin, body)
    record_audit_entry(db, admin, AuditResource.REPORT, AuditVerb.CREATED, body.name)
    return report


@router.get("/{id}")
async def get_report(db: Database, reader: CurrentReader, id: UUID) -> SavedReportOutput:
    return await saved_reports.get_report(db, reader, id)


@router.put("/{id}")
async def update_report(
    db: Database, admin: CurrentAdmin, id: UUID, body: SavedReportInput
) -> SavedReportOutput:
    report = await saved_reports.update_report(db, admin, id, body)
    record_audit_entry(db, admin, AuditResource.REPORT, AuditVerb.UPDATED, body.name)
    return report


@router.delete("/{id}", status_code=204)
async def delete_report(db: Database, admin: CurrentAdmin, id: UUID) -> None:
    await saved_reports.delete_report(db, admin, id)


@router.get("/{id}/export", response_class=StreamingResponse, responses=EXPORT_RESPONSES)
async def export_saved_report(
    db: Database,
    stack: ResponseStack,
    reader: CurrentReader,
    language: RequestLanguage,
    id: UUID,
    format: ExportFormat = ExportFormat.CSV,
) -> StreamingResponse:
    query = await saved_reports.get_report(db, reader, id)
    return await stream_export(db, stack, reader, query, format, language)
