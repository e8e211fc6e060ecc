"""What each picker offers. The app stores these whole, to search and check them offline."""

from uuid import UUID

from anyio import to_thread
from sqlalchemy import false, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import get_today
from crewmark.core.database import convert_to_dicts, fetch_rows
from crewmark.core.principal import STAFF_ROLES, Principal, Role
from crewmark.equipment.models import Equipment
from crewmark.equipment.queries import select_equipment_outputs
from crewmark.forms.queries import fetch_required_course_names
from crewmark.organisations.models import Company
from crewmark.organisations.references import COMPANY_SITE_IDS
from crewmark.record_links.qualifications import fetch_qualifications
from crewmark.record_links.schemas import (
    CompanyOption,
    CompanyOptions,
    EmployeeOption,
    EmployeeOptions,
    EquipmentOptions,
)
from crewmark.roster.compliance import normalise_name
from crewmark.roster.models import Employee, TrainingRecord


async def fetch_required_course_keys(db: AsyncSession, org_id: UUID) -> list[str]:
    """Covers every published version, because a draft keeps the version that it started with."""
    return sorted({normalise_name(name) for name in await fetch_required_course_names(db, org_id)})


async def list_employee_options(db: AsyncSession, principal: Principal) -> EmployeeOptions:
    """Holds only the training that a form requires; the rest is private to the roster."""
    if principal.role not in STAFF_ROLES:
        return EmployeeOptions(items=[], course_keys=[])
    employees = select(
        col(Employee.id), col(Employee.name), col(Employee.job_title), col(Employee.site_id)
    ).where(
        col(Employee.org_id) == principal.org_id,
        col(Employee.active),
        principal.match_sites(Employee.site_id),
    )
    course_keys = await fetch_required_course_keys(db, principal.org_id)
    held = await fetch_qualifications(
        db,
        get_today(principal.timezone),
        col(TrainingRecord.employee_id).in_(employees.with_only_columns(col(Employee.id))),
        col(TrainingRecord.course_key).in_(course_keys) if course_keys else false(),
    )
    rows = await fetch_rows(db, employees.order_by(Employee.name, col(Employee.id)))
    items = await to_thread.run_sync(
        lambda: [
            EmployeeOption(**row, qualifications=held[row["id"]]) for row in convert_to_dicts(rows)
        ]
    )
    return EmployeeOptions(items=items, course_keys=course_keys)


async def list_company_options(db: AsyncSession, principal: Principal) -> CompanyOptions:
    companies = select(col(Company.id), col(Company.name), col(Company.kind)).where(
        col(Company.org_id) == principal.org_id, col(Company.active)
    )
    if principal.role not in STAFF_ROLES:
        companies = companies.where(col(Company.id) == principal.company_id)
    elif principal.role is not Role.ADMIN:
        companies = companies.where(COMPANY_SITE_IDS.bool_op("&&")(principal.site_ids))
    held = await fetch_qualifications(
        db,
        get_today(principal.timezone),
        # Lets the planner skip the employees' records, which are nearly all of them.
        col(TrainingRecord.company_id).is_not(None),
        col(TrainingRecord.company_id).in_(companies.with_only_columns(col(Company.id))),
    )
    rows = await fetch_rows(db, companies.order_by(Company.name, col(Company.id)))
    return CompanyOptions(
        items=[CompanyOption(**row._asdict(), qualifications=held[row.id]) for row in rows]
    )


async def list_equipment_options(db: AsyncSession, principal: Principal) -> EquipmentOptions:
    """Includes retired items, so that scanning one says that it is retired."""
    statement = select_equipment_outputs(principal).order_by(Equipment.name, Equipment.serial)
    rows = await fetch_rows(db, statement)
    return await to_thread.run_sync(
        lambda: EquipmentOptions.model_validate({"items": convert_to_dicts(rows)})
    )
