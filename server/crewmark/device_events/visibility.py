from sqlalchemy import and_, or_
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.principal import MANAGER_ROLES, Principal, Role
from crewmark.device_events.models import DeviceEvent
from crewmark.equipment.models import Equipment
from crewmark.equipment.visibility import select_visible_equipment
from crewmark.roster.models import Employee
from crewmark.roster.visibility import select_visible_employees
from crewmark.tags.periods import TAG_PERIODS

# `outerjoin(TAG_PERIODS, IS_IN_TAG_PERIOD)` gives each event's `equipment_id` and `employee_id`.
IS_IN_TAG_PERIOD = and_(
    TAG_PERIODS.c.org_id == DeviceEvent.org_id,
    TAG_PERIODS.c.tag_key == DeviceEvent.tag_key,
    TAG_PERIODS.c.starts_after < DeviceEvent.at,
    TAG_PERIODS.c.ends_at >= DeviceEvent.at,
)


def select_visible_device_events(principal: Principal) -> SelectOfScalar[DeviceEvent]:
    """Staff read their equipment's events, managers their employees', admins unmatched ones too."""
    statement = select(DeviceEvent).where(DeviceEvent.org_id == principal.org_id)
    if principal.role is Role.ADMIN:
        return statement
    equipment_ids = select_visible_equipment(principal).with_only_columns(col(Equipment.id))
    holders = [TAG_PERIODS.c.equipment_id.in_(equipment_ids.correlate(None))]
    if principal.role in MANAGER_ROLES:
        employee_ids = select_visible_employees(principal).with_only_columns(col(Employee.id))
        holders.append(TAG_PERIODS.c.employee_id.in_(employee_ids.correlate(None)))
    periods = select(TAG_PERIODS.c.tag_key).where(IS_IN_TAG_PERIOD, or_(*holders))
    return statement.where(periods.correlate(DeviceEvent).exists())
