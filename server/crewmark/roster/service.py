"""Employees and their compliance badges."""

from datetime import date
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Select, case, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.clock import get_today
from crewmark.core.database import add_record, fetch_record, fetch_rows
from crewmark.core.errors import NotFoundError
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal, Role
from crewmark.core.schemas import Line
from crewmark.organisations.departures import record_departures
from crewmark.organisations.references import check_site_ids
from crewmark.roster.announcements import announce_employee_change
from crewmark.roster.compliance import (
    EXPIRY_WINDOW,
    ComplianceStatus,
    build_earliest_expiry,
    build_status_expression,
    match_current_records,
)
from crewmark.roster.filters import EmployeeFilter, select_filtered_employees
from crewmark.roster.logins import find_roster_entry
from crewmark.roster.models import Employee, TrainingRecord
from crewmark.roster.schemas import EmployeeInput, EmployeeOutput, RosterSummary
from crewmark.roster.visibility import select_visible_employees
from crewmark.tags.service import assign_tag

BY_NAME = Keyset(Employee.name, Employee.id, value_types=tuple[Line, UUID])
EARLIEST_EXPIRY = build_earliest_expiry(col(TrainingRecord.employee_id) == Employee.id)
STATUS_RANKS = {"expired": 0, "expiring": 1, "ok": 2}
StatusRank = Annotated[int, Field(ge=0, lt=len(STATUS_RANKS))]


def add_compliance_columns(
    statement: SelectOfScalar[Employee], today: date
) -> Select[*tuple[Any, ...]]:
    """PostgreSQL evaluates these subqueries only for the rows that it returns."""
    return statement.add_columns(
        EARLIEST_EXPIRY.label("earliest_expiry_on"),
        build_status_expression(EARLIEST_EXPIRY, today).label("compliance_status"),
    )


def join_statuses(
    statement: SelectOfScalar[Employee], principal: Principal, today: date
) -> tuple[SelectOfScalar[Employee], ColumnElement[str]]:
    """Compute every employee's status in one pass, to sort, filter or count by it."""
    visible_ids = select_visible_employees(principal).with_only_columns(col(Employee.id))
    is_visible = col(TrainingRecord.employee_id).in_(visible_ids.correlate(None))
    due = (
        select(TrainingRecord.employee_id, func.min(TrainingRecord.expires_on).label("expires_on"))
        .where(
            TrainingRecord.org_id == principal.org_id,
            true() if principal.role is Role.ADMIN else is_visible,
            col(TrainingRecord.expires_on) <= today + EXPIRY_WINDOW,
            match_current_records(),
        )
        .group_by(col(TrainingRecord.employee_id))
        .subquery()
    )
    joined = statement.outerjoin(due, due.c.employee_id == Employee.id)
    return joined, build_status_expression(due.c.expires_on, today)


async def list_employees(
    db: AsyncSession,
    principal: Principal,
    paging: PageRequest,
    filters: EmployeeFilter,
    status: ComplianceStatus | None,
) -> Page[EmployeeOutput]:
    today = get_today(principal.timezone)
    statement, keyset = select_filtered_employees(principal, filters), BY_NAME
    if status:
        statement, row_status = join_statuses(statement, principal, today)
        statement = statement.where(row_status == status.value)
    elif not filters.search:
        statement, row_status = join_statuses(statement, principal, today)
        rank = case(STATUS_RANKS, value=row_status)
        keyset = Keyset(rank, *BY_NAME.columns, value_types=tuple[StatusRank, Line, UUID])
    rows = add_compliance_columns(statement, today)
    return await fetch_page(db, rows, keyset=keyset, paging=paging, item_type=EmployeeOutput)


async def summarise_roster(
    db: AsyncSession, principal: Principal, site_id: UUID | None
) -> RosterSummary:
    employees = select_filtered_employees(principal, EmployeeFilter(site_id=site_id))
    statement, status = join_statuses(employees, principal, get_today(principal.timezone))
    counts = [func.count().filter(status == name.value).label(name) for name in ComplianceStatus]
    rows = await fetch_rows(db, statement.with_only_columns(*counts, maintain_column_froms=True))
    return RosterSummary.model_validate(rows[0]._asdict())


async def get_employee(db: AsyncSession, principal: Principal, employee_id: UUID) -> EmployeeOutput:
    statement = select_visible_employees(principal).where(Employee.id == employee_id)
    rows = await fetch_rows(db, add_compliance_columns(statement, get_today(principal.timezone)))
    if not rows:
        raise NotFoundError("Employee")
    return EmployeeOutput.model_validate(rows[0]._asdict())


async def save_employee(
    db: AsyncSession, admin: Principal, employee: Employee, body: EmployeeInput
) -> EmployeeOutput:
    await check_site_ids(db, admin.org_id, [body.site_id], field="siteId")
    if body.site_id != employee.site_id:
        await record_departures(db, [(employee.id, employee.site_id)])
    await add_record(db, employee.sqlmodel_update(body.model_dump(exclude={"user_id"})))
    await assign_tag(db, admin.org_id, body.badge_tag, owner="employee_id", owner_id=employee.id)
    announce_employee_change(db, employee)
    return await get_employee(db, admin, employee.id)


async def create_employee(
    db: AsyncSession, admin: Principal, body: EmployeeInput
) -> EmployeeOutput:
    """A user has at most one entry, so the entry that they got on joining is filled in."""
    employee = await find_roster_entry(db, admin.org_id, body.user_id) if body.user_id else None
    return await save_employee(
        db, admin, employee or Employee(org_id=admin.org_id, **body.model_dump()), body
    )


async def update_employee(
    db: AsyncSession, admin: Principal, employee_id: UUID, body: EmployeeInput
) -> EmployeeOutput:
    statement = select_visible_employees(admin).where(Employee.id == employee_id)
    return await save_employee(db, admin, await fetch_record(db, statement), body)
