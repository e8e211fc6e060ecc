from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from crewmark.core.principal import Role
from crewmark.core.schemas import ApiModel, Email, Line, Timezone

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]


class RegisterInput(ApiModel):
    organisation_name: Line
    timezone: Timezone
    name: Line
    email: Email
    password: NewPassword


class LoginInput(ApiModel):
    email: Email
    password: Password


class ResetRequestInput(ApiModel):
    email: Email


class RedeemCodeInput(ApiModel):
    code: Line
    password: NewPassword


class SessionUser(ApiModel):
    id: UUID
    org_id: UUID
    role: Role
    name: str
    email: str
    site_ids: list[UUID]
    company_id: UUID | None
    organisation_name: str
    timezone: str


class SessionOutput(ApiModel):
    token: str
    user: SessionUser
