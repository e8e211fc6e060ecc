from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, literal, select, union_all
from sqlalchemy.dialects.postgresql import array
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import UUID_ARRAY, fetch_rows
from crewmark.equipment.models import Equipment
from crewmark.equipment.queries import EQUIPMENT_LABEL
from crewmark.forms.definition import LinkEntity
from crewmark.organisations.models import Company, SiteDeparture
from crewmark.organisations.references import COMPANY_SITE_IDS
from crewmark.roster.models import Employee

LINKABLE_RECORDS = union_all(
    *(
        select(
            col(table.id),
            col(table.org_id),
            literal(entity.value).label("entity"),
            name.label("name"),
            site_ids.label("site_ids"),
        )
        for entity, table, name, site_ids in (
            (LinkEntity.EMPLOYEE, Employee, col(Employee.name), array([col(Employee.site_id)])),
            (LinkEntity.EQUIPMENT, Equipment, EQUIPMENT_LABEL, array([col(Equipment.site_id)])),
            (LinkEntity.COMPANY, Company, col(Company.name), COMPANY_SITE_IDS),
        )
    )
).subquery("linkable_records")


def select_linkable_records(org_id: UUID, record_ids: Collection[UUID]) -> Select[*tuple[Any, ...]]:
    return select(LINKABLE_RECORDS.c.id, LINKABLE_RECORDS.c.entity, LINKABLE_RECORDS.c.name).where(
        LINKABLE_RECORDS.c.org_id == org_id,
        LINKABLE_RECORDS.c.id == any_(literal(list(record_ids), UUID_ARRAY)),
    )


def match_present_or_departed(site_ids: list[UUID]) -> ColumnElement[bool]:
    """Match the linkable records that are, or have been, at one of `site_ids`."""
    sites = literal(site_ids, UUID_ARRAY)
    departures = select(col(SiteDeparture.site_id)).where(
        col(SiteDeparture.record_id) == LINKABLE_RECORDS.c.id,
        col(SiteDeparture.site_id) == any_(sites),
    )
    return LINKABLE_RECORDS.c.site_ids.bool_op("&&")(sites) | departures.exists()


async def fetch_record_names(
    db: AsyncSession, org_id: UUID, record_ids: Collection[UUID]
) -> dict[UUID, str]:
    """The names of any number of employees, equipment items and companies, in one statement."""
    if not record_ids:
        return {}
    rows = await fetch_rows(db, select_linkable_records(org_id, record_ids))
    return {row.id: row.name for row in rows}
