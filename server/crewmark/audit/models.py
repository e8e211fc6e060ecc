from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel

from crewmark.core.clock import get_now
from crewmark.core.database import create_enum_type


class AuditResource(StrEnum):
    SESSION = "session"
    PASSWORD = "password"
    USER = "user"
    INVITE = "invite"
    ORGANISATION = "organisation"
    SITE = "site"
    COMPANY = "company"
    EMPLOYEE = "employee"
    TRAINING = "training"
    REQUIREMENT = "requirement"
    EQUIPMENT = "equipment"
    FORM = "form"
    SCHEDULE = "schedule"
    DOCUMENT = "document"
    REPORT = "report"
    API_KEY = "apiKey"


class AuditVerb(StrEnum):
    SIGNED_IN = "signedIn"
    SIGN_IN_FAILED = "signInFailed"
    CREATED = "created"
    UPDATED = "updated"
    DELETED = "deleted"
    DEACTIVATED = "deactivated"
    RESTORED = "restored"
    PUBLISHED = "published"
    REVOKED = "revoked"
    IMPORTED = "imported"


class AuditEntry(SQLModel, table=True):
    """A trigger refuses every UPDATE, DELETE and TRUNCATE of this table."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "org_id", "at", "id"),
        Index(None, "org_id", "resource", "at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    actor_id: UUID = Field(foreign_key="users.id")
    # Names are copied, so that a later rename does not rewrite the log.
    actor_name: str
    resource: AuditResource = Field(sa_type=create_enum_type(AuditResource))
    verb: AuditVerb = Field(sa_type=create_enum_type(AuditVerb))
    # A name; the client address for a session; the row count for an import.
    subject: str
    # The role that an invite or a user has after the change.
    role: str | None
    at: datetime = Field(default_factory=get_now)
