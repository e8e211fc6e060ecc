from uuid import UUID

from pydantic import Field

from crewmark.core.schemas import ApiModel, Email, IdList, Line
from crewmark.organisations.models import CompanyKind


class CompanyInput(ApiModel):
    kind: CompanyKind
    name: Line
    contact_email: Email | None = None
    site_ids: IdList = Field(default_factory=list)
    active: bool = True


class CompanyOutput(ApiModel):
    id: UUID
    kind: CompanyKind
    name: str
    contact_email: str | None
    site_ids: list[UUID]
    active: bool
