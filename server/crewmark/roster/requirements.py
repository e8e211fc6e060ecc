"""Known courses, and the courses that each job title requires."""

from typing import Any

from sqlalchemy import ColumnElement, delete, func, insert, literal, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_rows
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Text
from crewmark.forms.queries import IS_CURRENT_VERSION, fetch_required_course_names
from crewmark.organisations.locking import lock_organisation
from crewmark.roster.compliance import normalise_name
from crewmark.roster.filters import EmployeeFilter, select_filtered_employees
from crewmark.roster.models import Employee, RequiredCourse, TrainingRecord
from crewmark.roster.schemas import CourseOutput, JobRequirements, JobRequirementsInput


def build_job_key(job_title: Any) -> ColumnElement[str]:
    """Job titles match ignoring case and spacing. A stored title has no tab or line break."""
    return func.lower(func.translate(job_title, " \N{NO-BREAK SPACE}", ""))


async def list_courses(
    db: AsyncSession, manager: Principal, paging: PageRequest
) -> Page[CourseOutput]:
    held = select(TrainingRecord.course_key, TrainingRecord.course_name).where(
        TrainingRecord.org_id == manager.org_id, col(TrainingRecord.employee_id).is_not(None)
    )
    required = select(RequiredCourse.course_key, RequiredCourse.course_name).where(
        RequiredCourse.org_id == manager.org_id
    )
    form_courses = [
        select(literal(normalise_name(name)), literal(name))
        for name in await fetch_required_course_names(db, manager.org_id, IS_CURRENT_VERSION)
    ]
    key, spelling = union_all(held, required, *form_courses).subquery().c
    name = func.mode().within_group(spelling)
    statement = select(key.label("key"), name.label("name")).group_by(key)
    keyset = Keyset(key, value_types=tuple[Text])
    return await fetch_page(db, statement, keyset=keyset, paging=paging, item_type=CourseOutput)


async def list_job_requirements(
    db: AsyncSession, manager: Principal, paging: PageRequest
) -> Page[JobRequirements]:
    """Every job title that a visible employee holds or that has a required course."""
    held = (
        select_filtered_employees(manager, EmployeeFilter())
        .with_only_columns(
            build_job_key(Employee.job_title).label("job_key"),
            col(Employee.job_title),
            literal(1).label("is_employee"),
        )
        .where(col(Employee.job_title) != "")
    )
    is_in_organisation = col(RequiredCourse.org_id) == manager.org_id
    required = select(RequiredCourse.job_key, RequiredCourse.job_title, literal(0))
    key, spelling, is_employee = union_all(held, required.where(is_in_organisation)).subquery().c
    statement = select(
        key.label("id"),
        func.mode().within_group(spelling).label("job_title"),
        func.sum(is_employee).label("employee_count"),
        func.jsonb_build_array().label("courses"),
    ).group_by(key)
    keyset = Keyset(key, value_types=tuple[Text])
    page = await fetch_page(db, statement, keyset=keyset, paging=paging, item_type=JobRequirements)
    jobs = {job.id: job for job in page.items}
    courses = select(RequiredCourse).where(
        is_in_organisation, col(RequiredCourse.job_key).in_(jobs)
    )
    for row in await fetch_rows(db, courses.order_by(col(RequiredCourse.course_key))):
        jobs[row.job_key].courses.append(CourseOutput(key=row.course_key, name=row.course_name))
    return page


async def set_job_requirements(
    db: AsyncSession, admin: Principal, body: JobRequirementsInput
) -> None:
    await lock_organisation(db, admin.org_id)
    job_key = build_job_key(body.job_title)
    await db.exec(
        delete(RequiredCourse).where(
            col(RequiredCourse.org_id) == admin.org_id, col(RequiredCourse.job_key) == job_key
        )
    )
    job = {"org_id": admin.org_id, "job_key": job_key, "job_title": body.job_title}
    names = {normalise_name(name): name for name in body.course_names}
    if names:
        rows = [{**job, "course_key": key, "course_name": name} for key, name in names.items()]
        await db.exec(insert(RequiredCourse).values(rows))
    announce_change(db, admin.org_id, TargetType.EMPLOYEE)
