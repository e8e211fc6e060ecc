from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.live_events import TargetType, announce_change
from crewmark.organisations.models import Company
from crewmark.roster.models import Employee


def announce_employee_change(db: AsyncSession, employee: Employee) -> None:
    announce_change(
        db,
        employee.org_id,
        TargetType.EMPLOYEE,
        employee.id,
        site_id=employee.site_id,
        user_ids=[employee.user_id] if employee.user_id else [],
    )


def announce_holder_change(db: AsyncSession, holder: Employee | Company) -> None:
    if isinstance(holder, Employee):
        announce_employee_change(db, holder)
    else:
        announce_change(db, holder.org_id, TargetType.COMPANY, holder.id)
