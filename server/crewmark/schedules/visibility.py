from sqlalchemy import ColumnElement, false, func, or_, true
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.principal import Principal, Role
from crewmark.schedules.models import Occurrence, Schedule


def select_visible_schedules(principal: Principal) -> SelectOfScalar[Schedule]:
    """Only managers read schedules. An assignee reads what is due through `due.py`."""
    statement = select(Schedule).where(Schedule.org_id == principal.org_id)
    if principal.role is Role.ADMIN:
        return statement
    if principal.role is not Role.SUPERVISOR:
        return statement.where(false())
    site_ids = col(Schedule.site_ids)
    return statement.where(
        or_(func.cardinality(site_ids) == 0, site_ids.bool_op("&&")(principal.site_ids))
    )


def match_editable_schedules(manager: Principal) -> ColumnElement[bool]:
    """A supervisor edits a schedule only when all of its sites are theirs."""
    if manager.role is Role.ADMIN:
        return true()
    site_ids = col(Schedule.site_ids)
    return (func.cardinality(site_ids) > 0) & site_ids.bool_op("<@")(manager.site_ids)


def select_visible_occurrences(principal: Principal) -> SelectOfScalar[Occurrence]:
    statement = select(Occurrence).where(Occurrence.org_id == principal.org_id)
    if principal.role is Role.ADMIN:
        return statement
    if principal.role is not Role.SUPERVISOR:
        return statement.where(false())
    return statement.where(col(Occurrence.site_ids).bool_op("&&")(principal.site_ids))
