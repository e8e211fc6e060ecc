from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, SQLModel

from crewmark.core.clock import get_now


class ApiKeyScope(StrEnum):
    SEND_DEVICE_EVENTS = "sendDeviceEvents"
    READ_REPORTS = "readReports"


class ApiKey(SQLModel, table=True):
    __tablename__ = "api_keys"
    __table_args__ = (Index(None, "org_id", "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    name: str
    # The first characters of the secret, by which an admin recognises it.
    prefix: str
    secret_hash: str = Field(unique=True)
    scopes: list[str] = Field(sa_type=JSONB)
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime = Field(default_factory=get_now)
    last_used_at: datetime | None = None
    revoked_at: datetime | None = None
