"""The authenticated caller, which every visibility query takes."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlmodel import col

from crewmark.core.errors import ForbiddenError


class Role(StrEnum):
    ADMIN = "admin"
    SUPERVISOR = "supervisor"
    EMPLOYEE = "employee"
    CLIENT = "client"
    VENDOR = "vendor"


MANAGER_ROLES = (Role.ADMIN, Role.SUPERVISOR)
STAFF_ROLES = (*MANAGER_ROLES, Role.EMPLOYEE)


@dataclass(frozen=True, slots=True)
class Principal:
    """`site_ids` does not restrict an admin. For a client or vendor it is their company's."""

    id: UUID
    org_id: UUID
    role: Role
    name: str
    email: str
    site_ids: list[UUID]
    company_id: UUID | None
    organisation_name: str
    timezone: str

    def has_site(self, site_id: UUID) -> bool:
        """`site_id` must already be known to belong to the organisation."""
        return self.role is Role.ADMIN or site_id in self.site_ids

    def match_sites(self, site_id_column: Any) -> ColumnElement[bool]:
        """The SQL form of `has_site`."""
        return true() if self.role is Role.ADMIN else col(site_id_column).in_(self.site_ids)

    def require_role(self, *roles: Role) -> None:
        if self.role not in roles:
            raise ForbiddenError("forbidden", f"role={self.role} is not one of {', '.join(roles)}")
