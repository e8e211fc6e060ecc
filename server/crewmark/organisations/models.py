"""An organisation and the units that scope its users' access: sites and companies."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from crewmark.core.clock import get_now
from crewmark.core.database import UUID_ARRAY, create_enum_type


class Organisation(SQLModel, table=True):
    __tablename__ = "organisations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    timezone: str
    created_at: datetime = Field(default_factory=get_now)


class CompanyKind(StrEnum):
    CLIENT = "client"
    VENDOR = "vendor"


class Company(SQLModel, table=True):
    __tablename__ = "companies"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id", index=True)
    kind: CompanyKind = Field(sa_type=create_enum_type(CompanyKind))
    name: str
    contact_email: str | None = None
    # Each item is a dumped `CompanyContact`.
    contacts: list[dict[str, Any]] = Field(
        default_factory=list, sa_type=JSONB, sa_column_kwargs={"server_default": "[]"}
    )
    # Empty for a client, whose sites are those with its id in `Site.client_id`.
    vendor_site_ids: list[UUID] = Field(default_factory=list, sa_type=UUID_ARRAY)
    active: bool = True


class Site(SQLModel, table=True):
    __tablename__ = "sites"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id", index=True)
    name: str
    lat: float | None = None
    lng: float | None = None
    client_id: UUID | None = Field(default=None, foreign_key="companies.id", index=True)
    active: bool = True


class SiteDeparture(SQLModel, table=True):
    """An employee, equipment item or company has left a site, whose queued forms may link it."""

    __tablename__ = "site_departures"

    record_id: UUID = Field(primary_key=True)
    site_id: UUID = Field(foreign_key="sites.id", primary_key=True)
