"""Saved reports. Each holds a query, which always runs with its viewer's own visibility."""

from typing import Any
from uuid import UUID

from pydantic import model_validator
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.api_keys.dependencies import Reader
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.clock import get_now
from crewmark.core.database import add_record, fetch_record, fetch_rows
from crewmark.core.errors import InvalidInputError, NotFoundError
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal, Role
from crewmark.core.schemas import Line
from crewmark.forms.models import FormTemplate
from crewmark.organisations.models import Company, CompanyKind
from crewmark.organisations.references import build_reference_error
from crewmark.organisations.visibility import select_visible_companies
from crewmark.reports.charts import Aggregation
from crewmark.reports.columns import AnySelect
from crewmark.reports.models import SavedReport
from crewmark.reports.schemas import Entity, ReportQuery, SavedReportInput, SavedReportOutput
from crewmark.reports.service import prepare_report
from crewmark.reports.visibility import select_visible_reports

BY_NAME = Keyset(SavedReport.name, SavedReport.id, value_types=tuple[Line, UUID])


class SavedReportRow(SavedReportOutput):
    @model_validator(mode="before")
    @classmethod
    def merge_query(cls, row: dict[str, Any]) -> dict[str, Any]:
        return {**row["query"], **row}


def select_report_rows(reader: Reader) -> AnySelect:
    """A client or an API key gets no report on a confidential form."""
    role = reader.principal.role
    names = ["id", "name", "query", "updated_at"]
    if role is Role.ADMIN:
        names += ["shared_with_supervisors", "shared_client_ids"]
    statement: AnySelect = (
        select_visible_reports(reader.principal)
        .outerjoin(FormTemplate, col(FormTemplate.id) == SavedReport.form_id)
        .with_only_columns(
            *(getattr(SavedReport, name) for name in names),
            col(FormTemplate.title).label("form_title"),
        )
    )
    if reader.is_api_key or role is Role.CLIENT:
        return statement.where(col(FormTemplate.confidential).is_not(True))
    return statement


async def list_reports(
    db: AsyncSession, reader: Reader, paging: PageRequest
) -> Page[SavedReportOutput]:
    page = await fetch_page(
        db, select_report_rows(reader), keyset=BY_NAME, paging=paging, item_type=SavedReportRow
    )
    return Page(items=list(page.items), next_cursor=page.next_cursor)


async def get_report(db: AsyncSession, reader: Reader, report_id: UUID) -> SavedReportOutput:
    rows = await fetch_rows(db, select_report_rows(reader).where(col(SavedReport.id) == report_id))
    if not rows:
        raise NotFoundError("SavedReport")
    return SavedReportRow.model_validate(rows[0]._asdict())


async def check_clients(db: AsyncSession, admin: Principal, body: SavedReportInput) -> None:
    if body.source in list(Entity) and body.source != Entity.SUBMISSIONS:
        raise InvalidInputError(
            "source_not_for_clients",
            f"clients cannot read source={body.source}",
            fields={"sharedClientIds": "source_not_for_clients"},
        )
    clients = select_visible_companies(admin).where(
        Company.kind == CompanyKind.CLIENT, col(Company.id).in_(body.shared_client_ids)
    )
    if len((await db.exec(clients)).all()) != len(body.shared_client_ids):
        raise build_reference_error("sharedClientIds")


async def build_report_columns(
    db: AsyncSession, admin: Principal, body: SavedReportInput
) -> dict[str, Any]:
    """Validate `body` as a run would, so that a saved report is known to work."""
    report = await prepare_report(db, Reader(admin, is_api_key=False), body)
    if body.chart:
        Aggregation(report.source, body.chart)
    if body.shared_client_ids:
        await check_clients(db, admin, body)
    return {
        **body.model_dump(include={"name", "shared_with_supervisors", "shared_client_ids"}),
        "form_id": None if body.source in list(Entity) else UUID(body.source),
        "query": body.model_dump(mode="json", include=set(ReportQuery.model_fields)),
        "updated_at": get_now(),
    }


async def fetch_report(db: AsyncSession, admin: Principal, report_id: UUID) -> SavedReport:
    return await fetch_record(db, select_visible_reports(admin).where(SavedReport.id == report_id))


async def create_report(
    db: AsyncSession, admin: Principal, body: SavedReportInput
) -> SavedReportOutput:
    columns = await build_report_columns(db, admin, body)
    report = await add_record(db, SavedReport(org_id=admin.org_id, **columns))
    return await get_report(db, Reader(admin, is_api_key=False), report.id)


async def update_report(
    db: AsyncSession, admin: Principal, report_id: UUID, body: SavedReportInput
) -> SavedReportOutput:
    report = await fetch_report(db, admin, report_id)
    report.sqlmodel_update(await build_report_columns(db, admin, body))
    return await get_report(db, Reader(admin, is_api_key=False), report.id)


async def delete_report(db: AsyncSession, admin: Principal, report_id: UUID) -> None:
    report = await fetch_report(db, admin, report_id)
    await db.delete(report)
    record_audit_entry(db, admin, AuditResource.REPORT, AuditVerb.DELETED, report.name)
