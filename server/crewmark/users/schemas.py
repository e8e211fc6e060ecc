from uuid import UUID

from crewmark.core.principal import Role
from crewmark.core.schemas import ApiModel, IdList, Line


class Colleague(ApiModel):
    """What staff may know of each other, for example to choose an assignee."""

    id: UUID
    name: str
    role: Role
    site_ids: list[UUID]


class UserOutput(Colleague):
    email: str
    company_id: UUID | None
    active: bool


class UserInput(ApiModel):
    name: Line
    role: Role
    site_ids: IdList
    active: bool
