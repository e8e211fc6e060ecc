from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import or_
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.audit.models import AuditEntry, AuditResource
from crewmark.audit_log.schemas import AuditEntryOutput
from crewmark.core.clock import convert_to_utc
from crewmark.core.name_search import match_name
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Timestamp

NEWEST_FIRST = Keyset(
    AuditEntry.at, AuditEntry.id, value_types=tuple[Timestamp, UUID], descending=True
)


@dataclass(frozen=True)
class AuditFilter:
    resource: AuditResource | None
    day: date | None
    search: str


async def list_audit_entries(
    db: AsyncSession, admin: Principal, filters: AuditFilter, paging: PageRequest
) -> Page[AuditEntryOutput]:
    statement = select(AuditEntry).where(AuditEntry.org_id == admin.org_id)
    if filters.resource:
        statement = statement.where(AuditEntry.resource == filters.resource)
    if filters.day:
        start = convert_to_utc(filters.day, admin.timezone)
        end = convert_to_utc(filters.day + timedelta(days=1), admin.timezone)
        statement = statement.where(AuditEntry.at >= start, AuditEntry.at < end)
    if filters.search:
        names = (AuditEntry.actor_name, AuditEntry.subject)
        statement = statement.where(or_(*(match_name(name, filters.search) for name in names)))
    return await fetch_page(
        db, statement, keyset=NEWEST_FIRST, paging=paging, item_type=AuditEntryOutput
    )
