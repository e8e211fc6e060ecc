"""Employees against the courses that their job titles require."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, case, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import get_today
from crewmark.core.database import fetch_rows
from crewmark.core.pagination import Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.roster.compliance import build_status_expression, match_current_records
from crewmark.roster.filters import EmployeeFilter, select_filtered_employees
from crewmark.roster.models import Employee, RequiredCourse, TrainingRecord
from crewmark.roster.requirements import build_job_key
from crewmark.roster.schemas import MatrixCell, MatrixRow
from crewmark.roster.service import BY_NAME

IS_REQUIRED = and_(
    col(RequiredCourse.org_id) == Employee.org_id,
    col(RequiredCourse.job_key) == build_job_key(Employee.job_title),
)
IS_HELD = and_(
    col(TrainingRecord.employee_id) == Employee.id,
    col(TrainingRecord.course_key) == RequiredCourse.course_key,
    match_current_records(),
)


async def fetch_matrix_cells(
    db: AsyncSession, principal: Principal, employee_ids: Collection[UUID]
) -> defaultdict[UUID, list[MatrixCell]]:
    """`employee_ids` must already be known to be visible to `principal`."""
    status = build_status_expression(col(TrainingRecord.expires_on), get_today(principal.timezone))
    statement = (
        select(
            col(Employee.id),
            col(RequiredCourse.course_key),
            col(RequiredCourse.course_name),
            col(TrainingRecord.expires_on),
            case((col(TrainingRecord.id).is_(None), None), else_=status).label("status"),
        )
        .join_from(Employee, RequiredCourse, IS_REQUIRED)
        .outerjoin(TrainingRecord, IS_HELD)
        .where(col(Employee.id).in_(employee_ids))
    )
    cells = defaultdict(list)
    for row in await fetch_rows(db, statement.order_by(col(RequiredCourse.course_key))):
        cells[row.id].append(MatrixCell.model_validate(row._asdict()))
    return cells


async def list_matrix_rows(
    db: AsyncSession,
    manager: Principal,
    paging: PageRequest,
    filters: EmployeeFilter,
    *,
    job_title: str,
    gaps_only: bool,
) -> Page[MatrixRow]:
    required = select(col(RequiredCourse.course_key)).where(IS_REQUIRED)
    if gaps_only:
        expires_on = col(TrainingRecord.expires_on)
        is_valid = or_(expires_on.is_(None), expires_on >= get_today(manager.timezone))
        valid = select(col(TrainingRecord.id)).where(IS_HELD, is_valid)
        required = required.where(~valid.correlate_except(TrainingRecord).exists())
    statement = select_filtered_employees(manager, filters).where(required.exists())
    if job_title:
        statement = statement.where(build_job_key(Employee.job_title) == build_job_key(job_title))
    page = await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=MatrixRow)
    cells = await fetch_matrix_cells(db, manager, [row.id for row in page.items])
    for row in page.items:
        row.cells = cells[row.id]
    return page
