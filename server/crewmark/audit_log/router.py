from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentAdmin
from crewmark.audit.models import AuditResource
from crewmark.audit_log import service
from crewmark.audit_log.schemas import AuditEntryOutput
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.core.schemas import CalendarDate, OptionalLine

router = APIRouter(tags=["audit"])


@router.get("/audit-entries")
async def list_audit_entries(
    db: Database,
    admin: CurrentAdmin,
    paging: Paging,
    resource: AuditResource | None = None,
    day: CalendarDate | None = None,
    search: OptionalLine = "",
) -> Page[AuditEntryOutput]:
    filters = service.AuditFilter(resource, day, search)
    return await service.list_audit_entries(db, admin, filters, paging)
