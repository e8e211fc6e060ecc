from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from crewmark.core.schemas import ApiModel
from crewmark.equipment.schemas import EquipmentOutput
from crewmark.forms.definition import LinkEntity
from crewmark.organisations.models import CompanyKind


class WarningCode(StrEnum):
    COURSE_EXPIRED = "courseExpired"
    COURSE_MISSING = "courseMissing"
    OUT_OF_SERVICE = "outOfService"
    INSPECTION_OVERDUE = "inspectionOverdue"
    CERTIFICATE_EXPIRED = "certificateExpired"


class QualificationWarning(ApiModel):
    code: WarningCode
    course_name: str | None
    since: date | None


class LinkedRecord(ApiModel):
    path: str
    entity: LinkEntity
    record_id: UUID
    name: str
    warnings: list[QualificationWarning]


class Qualification(ApiModel):
    """The latest record of a course or certificate."""

    course_name: str
    expires_on: date | None


class EmployeeOption(ApiModel):
    id: UUID
    name: str
    job_title: str
    site_id: UUID
    qualifications: list[Qualification]


class EmployeeOptions(ApiModel):
    items: list[EmployeeOption]
    course_keys: list[str] = Field(
        description="The courses that `qualifications` covers, in lower case without spaces."
    )


class CompanyOption(ApiModel):
    id: UUID
    name: str
    kind: CompanyKind
    qualifications: list[Qualification]


class CompanyOptions(ApiModel):
    items: list[CompanyOption]


class EquipmentOptions(ApiModel):
    items: list[EquipmentOutput]
