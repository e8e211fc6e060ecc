from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, literal, select, union_all
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import UUID_ARRAY, fetch_rows
from crewmark.equipment.models import Equipment
from crewmark.equipment.queries import EQUIPMENT_LABEL
from crewmark.forms.definition import LinkEntity
from crewmark.organisations.models import Company
from crewmark.roster.models import Employee

LINKABLE_RECORDS = union_all(
    *(
        select(
            col(table.id),
            col(table.org_id),
            literal(entity.value).label("entity"),
            name.label("name"),
        )
        for entity, table, name in (
            (LinkEntity.EMPLOYEE, Employee, col(Employee.name)),
            (LinkEntity.EQUIPMENT, Equipment, EQUIPMENT_LABEL),
            (LinkEntity.COMPANY, Company, col(Company.name)),
        )
    )
).subquery("linkable_records")


def select_linkable_records(org_id: UUID, record_ids: Collection[UUID]) -> Select[*tuple[Any, ...]]:
    return select(LINKABLE_RECORDS).where(
        LINKABLE_RECORDS.c.org_id == org_id,
        LINKABLE_RECORDS.c.id == any_(literal(list(record_ids), UUID_ARRAY)),
    )


async def fetch_record_names(
    db: AsyncSession, org_id: UUID, record_ids: Collection[UUID]
) -> dict[UUID, str]:
    """The names of any number of employees, equipment items and companies, in one statement."""
    if not record_ids:
        return {}
    rows = await fetch_rows(db, select_linkable_records(org_id, record_ids))
    return {row.id: row.name for row in rows}
