"""Links between roster entries and user accounts."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.database import add_record, fetch_record
from crewmark.core.errors import ConflictError
from crewmark.core.principal import STAFF_ROLES, Principal, Role
from crewmark.roster.announcements import announce_employee_change
from crewmark.roster.models import Employee
from crewmark.roster.visibility import select_visible_employees


async def find_roster_entry(db: AsyncSession, org_id: UUID, user_id: UUID) -> Employee | None:
    """Locks the user, so that concurrent requests cannot each add an entry."""
    staff = select(User).where(User.org_id == org_id, col(User.role).in_(STAFF_ROLES))
    await fetch_record(db, staff.where(User.id == user_id).with_for_update(key_share=True))
    return (await db.exec(select(Employee).where(Employee.user_id == user_id))).first()


async def check_employee_has_no_login(
    db: AsyncSession, admin: Principal, employee_id: UUID
) -> None:
    statement = select_visible_employees(admin).where(Employee.id == employee_id)
    if (await fetch_record(db, statement)).user_id:
        raise ConflictError("employee_has_login", f"employeeId={employee_id} already has a user")


async def link_roster_entry(db: AsyncSession, user: User, employee_id: UUID | None = None) -> None:
    """Link `user` to `employee_id`; failing that, give site staff an entry at their first site."""
    employee = await db.get(Employee, employee_id, with_for_update=True) if employee_id else None
    if employee is None or employee.user_id:
        is_site_staff = user.role in (Role.SUPERVISOR, Role.EMPLOYEE) and user.site_ids
        if not is_site_staff or await find_roster_entry(db, user.org_id, user.id):
            return
        employee = Employee(org_id=user.org_id, name=user.name, site_id=user.site_ids[0])
    employee.user_id = user.id
    announce_employee_change(db, await add_record(db, employee))
