from datetime import date
from enum import StrEnum
from uuid import UUID

from crewmark.core.schemas import ApiModel
from crewmark.forms.definition import LinkEntity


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
