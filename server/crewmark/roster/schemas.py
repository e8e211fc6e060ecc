from datetime import date
from typing import Self
from uuid import UUID

from pydantic import model_validator

from crewmark.core.schemas import ApiModel, CalendarDate, Line, OptionalLine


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


class TrainingRecordInput(ApiModel):
    employee_id: UUID | None = None
    company_id: UUID | None = None
    course_name: Line
    completed_on: CalendarDate
    expires_on: CalendarDate | None = None
    certificate_media_id: UUID | None = None

    @model_validator(mode="after")
    def check_holder(self) -> Self:
        if (self.employee_id is None) == (self.company_id is None):
            raise ValueError("exactly one of employeeId and companyId is required")
        return self


class TrainingRecordOutput(TrainingRecordInput):
    id: UUID
