from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from crewmark.accounts.dependencies import (
    CurrentAdmin,
    CurrentManager,
    CurrentStaff,
    RoleGuard,
)
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.core.principal import MANAGER_ROLES, STAFF_ROLES, Principal, Role
from crewmark.core.schemas import OptionalLine
from crewmark.roster import certifications, matrix, requirements, service, training
from crewmark.roster.compliance import ComplianceStatus
from crewmark.roster.filters import EmployeeFilters, SiteFilter
from crewmark.roster.schemas import (
    CertificationList,
    CourseOutput,
    EmployeeInput,
    EmployeeOutput,
    ExpiringCertification,
    JobRequirements,
    JobRequirementsInput,
    MatrixRow,
    RosterSummary,
    TrainingClassInput,
    TrainingClassOutput,
    TrainingDetails,
    TrainingRecordInput,
    TrainingRecordOutput,
)

TrainingReader = Annotated[Principal, Depends(RoleGuard(*STAFF_ROLES, Role.VENDOR))]
TrainingAuthor = Annotated[Principal, Depends(RoleGuard(*MANAGER_ROLES, Role.VENDOR))]

router = APIRouter(tags=["roster"])


@router.get("/roster")
async def list_employees(
    db: Database,
    staff: CurrentStaff,
    paging: Paging,
    filters: EmployeeFilters,
    status: ComplianceStatus | None = None,
) -> Page[EmployeeOutput]:
    """Expired first, then expiring; by name with `search` or `status`."""
    return await service.list_employees(db, staff, paging, filters, status)


@router.post("/roster", status_code=201)
async def create_employee(db: Database, admin: CurrentAdmin, body: EmployeeInput) -> EmployeeOutput:
    """With the `userId` of a user who already has an entry, this updates that entry."""
    employee = await service.create_employee(db, admin, body)
    record_audit_entry(db, admin, AuditResource.EMPLOYEE, AuditVerb.CREATED, body.name)
    return employee


@router.get("/roster/summary")
async def get_roster_summary(
    db: Database, manager: CurrentManager, site_id: SiteFilter = None
) -> RosterSummary:
    return await service.summarise_roster(db, manager, site_id)


@router.get("/roster/{id}")
async def get_employee(db: Database, staff: CurrentStaff, id: UUID) -> EmployeeOutput:
    return await service.get_employee(db, staff, id)


@router.put("/roster/{id}")
async def update_employee(
    db: Database, admin: CurrentAdmin, id: UUID, body: EmployeeInput
) -> EmployeeOutput:
    """`userId` is ignored: an entry keeps its login."""
    employee = await service.update_employee(db, admin, id, body)
    verb = AuditVerb.UPDATED if body.active else AuditVerb.DEACTIVATED
    record_audit_entry(db, admin, AuditResource.EMPLOYEE, verb, body.name)
    return employee


@router.post("/training-records", status_code=201)
async def create_training_record(
    db: Database, author: TrainingAuthor, body: TrainingRecordInput
) -> TrainingRecordOutput:
    return await training.create_training_record(db, author, body)


@router.put("/training-records/{id}")
async def update_training_record(
    db: Database, author: TrainingAuthor, id: UUID, body: TrainingDetails
) -> TrainingRecordOutput:
    return await training.update_training_record(db, author, id, body)


@router.delete("/training-records/{id}", status_code=204)
async def delete_training_record(db: Database, manager: CurrentManager, id: UUID) -> None:
    await training.delete_training_record(db, manager, id)


@router.post("/training-classes", status_code=201)
async def create_training_class(
    db: Database, manager: CurrentManager, body: TrainingClassInput
) -> TrainingClassOutput:
    """Adds the same record for every employee, or for none."""
    return await training.create_training_class(db, manager, body)


@router.get("/certifications")
async def list_certifications(
    db: Database,
    reader: TrainingReader,
    employee_id: Annotated[UUID | None, Query(alias="employeeId")] = None,
    company_id: Annotated[UUID | None, Query(alias="companyId")] = None,
) -> CertificationList:
    """Without a parameter, the caller's own or their company's."""
    return await certifications.list_certifications(db, reader, employee_id, company_id)


@router.get("/certifications/expiring")
async def list_expiring_certifications(
    db: Database, reader: TrainingReader, paging: Paging, site_id: SiteFilter = None
) -> Page[ExpiringCertification]:
    """Those that expire today or in the next 30 days, the earliest first."""
    return await certifications.list_expiring_certifications(db, reader, paging, site_id)


@router.get("/courses")
async def list_courses(db: Database, manager: CurrentManager, paging: Paging) -> Page[CourseOutput]:
    """The courses that an employee holds, or that a job title or a form requires."""
    return await requirements.list_courses(db, manager, paging)


@router.get("/job-requirements")
async def list_job_requirements(
    db: Database, manager: CurrentManager, paging: Paging
) -> Page[JobRequirements]:
    return await requirements.list_job_requirements(db, manager, paging)


@router.put("/job-requirements", status_code=204)
async def set_job_requirements(
    db: Database, admin: CurrentAdmin, body: JobRequirementsInput
) -> None:
    await requirements.set_job_requirements(db, admin, body)
    record_audit_entry(db, admin, AuditResource.REQUIREMENT, AuditVerb.UPDATED, body.job_title)


@router.get("/training-matrix")
async def list_matrix_rows(
    db: Database,
    manager: CurrentManager,
    paging: Paging,
    filters: EmployeeFilters,
    job_title: Annotated[OptionalLine, Query(alias="jobTitle")] = "",
    gaps_only: Annotated[bool, Query(alias="gapsOnly")] = False,
) -> Page[MatrixRow]:
    """Employees whose job title requires a course. A gap is a missing or expired course."""
    return await matrix.list_matrix_rows(
        db, manager, paging, filters, job_title=job_title, gaps_only=gaps_only
    )
