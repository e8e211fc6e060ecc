from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel

from crewmark.core.clock import get_now
from crewmark.core.database import UUID_ARRAY, create_enum_type
from crewmark.core.principal import Role


class User(SQLModel, table=True):
    __tablename__ = "users"
    __table_args__ = (Index(None, "org_id", "role"), Index(None, "org_id", "name", "id"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    role: Role = Field(sa_type=create_enum_type(Role))
    name: str
    email: str = Field(unique=True)
    password_hash: str
    # Empty for clients and vendors, who have their company's sites.
    site_ids: list[UUID] = Field(default_factory=list, sa_type=UUID_ARRAY)
    company_id: UUID | None = Field(default=None, foreign_key="companies.id")
    active: bool = True
    created_at: datetime = Field(default_factory=get_now)


class AuthSession(SQLModel, table=True):
    """One sign-in. Deleting the row revokes every token issued for it."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime
    # The device's APNs or FCM token. It ends with the session, so a shared phone stays private.
    push_token: str | None = None


class PasswordReset(SQLModel, table=True):
    __tablename__ = "password_resets"

    code_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime
