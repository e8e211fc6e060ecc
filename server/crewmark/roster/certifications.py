"""Reads one holder's certifications, and those that expire soon."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.clock import get_today
from crewmark.core.database import fetch_rows
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal, Role
from crewmark.organisations.models import Company
from crewmark.roster.compliance import EXPIRY_WINDOW, match_current_records
from crewmark.roster.matrix import fetch_matrix_cells
from crewmark.roster.models import Employee, TrainingRecord
from crewmark.roster.schemas import Certification, CertificationList, ExpiringCertification
from crewmark.roster.training import fetch_holder
from crewmark.roster.visibility import select_visible_training

BY_EXPIRY = Keyset(TrainingRecord.expires_on, TrainingRecord.id, value_types=tuple[date, UUID])
HOLDER_NAME = func.coalesce(col(Employee.name), col(Company.name)).label("holder_name")


async def find_own_holder(db: AsyncSession, principal: Principal) -> Employee | Company | None:
    if principal.role is Role.VENDOR:
        return await db.get(Company, principal.company_id)
    return (await db.exec(select(Employee).where(Employee.user_id == principal.id))).first()


async def list_certifications(
    db: AsyncSession, principal: Principal, employee_id: UUID | None, company_id: UUID | None
) -> CertificationList:
    holder = await (
        fetch_holder(db, principal, employee_id, company_id)
        if employee_id or company_id
        else find_own_holder(db, principal)
    )
    if holder is None:
        return CertificationList(records=[], missing_course_names=[])
    is_employee = isinstance(holder, Employee)
    holder_id = TrainingRecord.employee_id if is_employee else TrainingRecord.company_id
    statement = (
        select(TrainingRecord, match_current_records().label("is_current"))
        .where(holder_id == holder.id)
        .order_by(col(TrainingRecord.expires_on), col(TrainingRecord.course_key))
    )
    rows = await fetch_rows(db, statement)
    cells = (await fetch_matrix_cells(db, principal, [holder.id]))[holder.id]
    return CertificationList(
        records=[Certification.model_validate(row._asdict()) for row in rows],
        missing_course_names=[cell.course_name for cell in cells if cell.status is None],
    )


def narrow_to_expiring(
    records: SelectOfScalar[TrainingRecord], first_day: date, last_day: date
) -> Select[*tuple[Any, ...]]:
    """The current records of active holders that expire in the range, with `holder_name`."""
    return (
        records.add_columns(HOLDER_NAME)
        .outerjoin(Employee, col(Employee.id) == TrainingRecord.employee_id)
        .outerjoin(Company, col(Company.id) == TrainingRecord.company_id)
        .where(
            col(TrainingRecord.expires_on).between(first_day, last_day),
            func.coalesce(col(Employee.active), col(Company.active)),
            match_current_records(),
        )
    )


async def list_expiring_certifications(
    db: AsyncSession, principal: Principal, paging: PageRequest, site_id: UUID | None
) -> Page[ExpiringCertification]:
    today = get_today(principal.timezone)
    rows = narrow_to_expiring(select_visible_training(principal), today, today + EXPIRY_WINDOW)
    if site_id:
        is_vendor_at_site = col(Company.vendor_site_ids).bool_op("@>")([site_id])
        rows = rows.where(or_(col(Employee.site_id) == site_id, is_vendor_at_site))
    return await fetch_page(
        db, rows, keyset=BY_EXPIRY, paging=paging, item_type=ExpiringCertification
    )
