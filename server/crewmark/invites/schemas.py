from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewmark.core.principal import Role
from crewmark.core.schemas import ApiModel, Email, IdList, Line


class InviteInput(ApiModel):
    name: Line
    email: Email
    role: Role
    site_ids: IdList = Field(default_factory=list)
    company_id: UUID | None = None
    employee_id: UUID | None = None


class InviteOutput(ApiModel):
    id: UUID
    name: str
    email: str
    role: Role
    site_ids: list[UUID]
    company_id: UUID | None
    employee_id: UUID | None
    expires_at: datetime


class IssuedInvite(InviteOutput):
    """The code is returned once; only its hash is stored."""

    code: str
    link: str
    qr_code: str = Field(description="`link` as a QR code, in a PNG data URI.")
