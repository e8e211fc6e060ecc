from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint

from crewmark.core.database import UUID_ARRAY, create_enum_type
from crewmark.core.principal import Role


class Invite(SQLModel, table=True):
    """A pending invite. Accepting it deletes the row."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("org_id", "email"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    name: str
    email: str
    role: Role = Field(sa_type=create_enum_type(Role))
    site_ids: list[UUID] = Field(sa_type=UUID_ARRAY)
    company_id: UUID | None = Field(foreign_key="companies.id")
    # The roster entry that the new user is linked to.
    employee_id: UUID | None = Field(default=None, foreign_key="employees.id")
    # The admin who was shown the current code.
    issuer_id: UUID | None = Field(default=None, foreign_key="users.id")
    code_hash: str = Field(unique=True)
    expires_at: datetime
