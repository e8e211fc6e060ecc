"""The query parameters that narrow the roster and the training matrix."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import and_, or_
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.name_search import match_name
from crewmark.core.principal import Principal
from crewmark.core.schemas import OptionalLine
from crewmark.roster.compliance import normalise_name
from crewmark.roster.models import Employee, TrainingRecord
from crewmark.roster.visibility import select_visible_employees
from crewmark.tags.models import Tag
from crewmark.tags.service import normalise_tag

SiteFilter = Annotated[UUID | None, Query(alias="siteId")]


@dataclass(frozen=True)
class EmployeeFilter:
    search: str = ""
    site_id: UUID | None = None
    active: bool = True


async def parse_employee_filter(
    search: Annotated[OptionalLine, Query(description="Name, job title, course or badge.")] = "",
    site_id: SiteFilter = None,
    active: bool = True,
) -> EmployeeFilter:
    return EmployeeFilter(search, site_id, active)


EmployeeFilters = Annotated[EmployeeFilter, Depends(parse_employee_filter)]


def select_filtered_employees(
    principal: Principal, filters: EmployeeFilter
) -> SelectOfScalar[Employee]:
    statement = select_visible_employees(principal).where(Employee.active == filters.active)
    if filters.site_id:
        statement = statement.where(Employee.site_id == filters.site_id)
    if not filters.search.split():
        return statement
    course_holder_ids = select(TrainingRecord.employee_id).where(
        TrainingRecord.org_id == principal.org_id,
        col(TrainingRecord.course_key).contains(normalise_name(filters.search), autoescape=True),
    )
    badge_holder_ids = select(Tag.employee_id).where(
        Tag.org_id == principal.org_id, Tag.tag_key == normalise_tag(filters.search)
    )
    return statement.where(
        or_(
            and_(*(match_name(Employee.name, word) for word in filters.search.split())),
            match_name(Employee.job_title, filters.search),
            col(Employee.id).in_(badge_holder_ids),
            col(Employee.id).in_(course_holder_ids.correlate(None)),
        )
    )
