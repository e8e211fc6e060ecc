from uuid import UUID

from pydantic import Field

from crewmark.core.schemas import ApiModel, Email, IdList, Line, OptionalLine
from crewmark.organisations.models import CompanyKind
from crewmark.roster.compliance import ComplianceStatus

MAX_CONTACT_COUNT = 50


class CompanyContact(ApiModel):
    name: Line
    job_title: OptionalLine = ""
    email: Email | None = None
    phone: OptionalLine = ""


class CompanyInput(ApiModel):
    kind: CompanyKind
    name: Line
    contact_email: Email | None = None
    contacts: list[CompanyContact] = Field(default_factory=list, max_length=MAX_CONTACT_COUNT)
    site_ids: IdList = Field(default_factory=list)
    active: bool = True


class CompanyOutput(ApiModel):
    id: UUID
    kind: CompanyKind
    name: str
    contact_email: str | None
    contacts: list[CompanyContact]
    site_ids: list[UUID]
    active: bool
    compliance_status: ComplianceStatus
    certificate_count: int
