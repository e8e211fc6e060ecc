from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.database import add_record, fetch_record
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Line
from crewmark.media.models import MediaKind
from crewmark.media.service import MediaReference, attach_media
from crewmark.organisations.models import Company
from crewmark.organisations.references import check_site_ids
from crewmark.organisations.visibility import select_visible_companies
from crewmark.roster.compliance import normalise_name
from crewmark.roster.models import Employee, TrainingRecord
from crewmark.roster.schemas import (
    EmployeeInput,
    EmployeeOutput,
    TrainingRecordInput,
    TrainingRecordOutput,
)
from crewmark.roster.visibility import select_visible_employees
from crewmark.tags.service import assign_tag

BY_NAME = Keyset(Employee.name, Employee.id, value_types=tuple[Line, UUID])


async def list_employees(
    db: AsyncSession, principal: Principal, paging: PageRequest
) -> Page[EmployeeOutput]:
    statement = select_visible_employees(principal)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=EmployeeOutput)


async def create_employee(
    db: AsyncSession, admin: Principal, body: EmployeeInput
) -> EmployeeOutput:
    await check_site_ids(db, admin.org_id, [body.site_id], field="siteId")
    if body.user_id:
        users = select(User).where(User.org_id == admin.org_id)
        await fetch_record(db, users.where(User.id == body.user_id))
    employee = await add_record(db, Employee(org_id=admin.org_id, **body.model_dump()))
    await assign_tag(db, admin.org_id, body.badge_tag, owner="employee_id", owner_id=employee.id)
    return EmployeeOutput.model_validate(employee)


async def create_training_record(
    db: AsyncSession, manager: Principal, body: TrainingRecordInput
) -> TrainingRecordOutput:
    if body.employee_id:
        employees = select_visible_employees(manager)
        await fetch_record(db, employees.where(Employee.id == body.employee_id))
    else:
        await fetch_record(
            db, select_visible_companies(manager).where(Company.id == body.company_id)
        )
    if body.certificate_media_id:
        certificate = MediaReference(body.certificate_media_id, MediaKind.DOCUMENT)
        await attach_media(db, manager, {"certificateMediaId": certificate})
    record = TrainingRecord(
        org_id=manager.org_id, course_key=normalise_name(body.course_name), **body.model_dump()
    )
    return TrainingRecordOutput.model_validate(await add_record(db, record))
