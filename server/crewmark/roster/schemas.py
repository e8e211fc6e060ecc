from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from crewmark.core.schemas import ApiModel, CalendarDate, IdList, Line, OptionalLine
from crewmark.roster.compliance import ComplianceStatus

MAX_REQUIRED_COURSE_COUNT = 50


class EmployeeInput(ApiModel):
    name: Line
    job_title: OptionalLine = ""
    site_id: UUID
    user_id: UUID | None = None
    badge_tag: OptionalLine | None = None
    hired_on: CalendarDate | None = None
    active: bool = True


class EmployeeOutput(ApiModel):
    id: UUID
    name: str
    job_title: str
    site_id: UUID
    user_id: UUID | None
    badge_tag: str | None
    hired_on: date | None
    active: bool
    compliance_status: ComplianceStatus
    earliest_expiry_on: date | None


class RosterSummary(ApiModel):
    """Active employees by compliance status."""

    ok: int = 0
    expiring: int = 0
    expired: int = 0


class TrainingDetails(ApiModel):
    course_name: Line
    completed_on: CalendarDate
    expires_on: CalendarDate | None = None
    certificate_media_id: UUID | None = None


class TrainingRecordInput(TrainingDetails):
    employee_id: UUID | None = None
    company_id: UUID | None = None

    @model_validator(mode="after")
    def check_holder(self) -> Self:
        if (self.employee_id is None) == (self.company_id is None):
            raise ValueError("exactly one of employeeId and companyId is required")
        return self


class TrainingRecordOutput(TrainingRecordInput):
    id: UUID


class TrainingClassInput(TrainingDetails):
    employee_ids: IdList = Field(min_length=1)


class TrainingClassOutput(ApiModel):
    record_ids: list[UUID]


class Certification(ApiModel):
    id: UUID
    course_name: str
    completed_on: date
    expires_on: date | None
    certificate_media_id: UUID | None
    is_current: bool = Field(description="False once a later record of the course exists.")


class CertificationList(ApiModel):
    """One holder's records, the earliest expiry first."""

    records: list[Certification]
    missing_course_names: list[str]


class ExpiringCertification(ApiModel):
    id: UUID
    employee_id: UUID | None
    company_id: UUID | None
    holder_name: str
    course_name: str
    expires_on: date


class CourseOutput(ApiModel):
    key: str
    name: str


class JobRequirementsInput(ApiModel):
    job_title: Line
    course_names: list[Line] = Field(max_length=MAX_REQUIRED_COURSE_COUNT)


class JobRequirements(ApiModel):
    id: str = Field(description="The job title without case or spacing.")
    job_title: str
    employee_count: int
    courses: list[CourseOutput]


class MatrixCell(ApiModel):
    course_key: str
    course_name: str
    status: ComplianceStatus | None = Field(description="Null when the course is missing.")
    expires_on: date | None


class MatrixRow(ApiModel):
    id: UUID
    name: str
    job_title: str
    cells: list[MatrixCell] = Field(default_factory=list, description="One per required course.")
