from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, SQLModel, text

from crewmark.core.clock import get_now
from crewmark.core.database import UUID_ARRAY, create_enum_type
from crewmark.core.encryption import EncryptedJson


class ActionPriority(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class ActionStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class Action(SQLModel, table=True):
    """A corrective action. Its id comes from the device, so that a retry stores nothing twice."""

    __tablename__ = "actions"
    __table_args__ = (
        Index(None, "org_id", "status", "due_on", "id"),
        Index(None, "org_id", "due_on", "id"),
        Index(None, "org_id", "closed_at", "id"),
        Index(None, "photo_ids", postgresql_using="gin"),
        Index(None, "closing_photo_ids", postgresql_using="gin"),
        Index(
            "ix_actions_reminder",
            "due_on",
            postgresql_where=text("status = 'open' AND NOT overdue_notified"),
        ),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    site_id: UUID = Field(foreign_key="sites.id", index=True)
    description: str = Field(sa_type=EncryptedJson)
    assignee_id: UUID = Field(foreign_key="users.id", index=True)
    due_on: date
    priority: ActionPriority = Field(sa_type=create_enum_type(ActionPriority))
    status: ActionStatus = Field(default=ActionStatus.OPEN, sa_type=create_enum_type(ActionStatus))
    photo_ids: list[UUID] = Field(default_factory=list, sa_type=UUID_ARRAY)
    creator_id: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime = Field(default_factory=get_now)
    submission_id: UUID | None = Field(default=None, foreign_key="submissions.id", index=True)
    answer_path: str | None = None
    # The label of the field at `answer_path`, in the submission's form version.
    answer_label: str | None = None
    equipment_id: UUID | None = Field(default=None, foreign_key="equipment.id", index=True)
    overdue_notified: bool = False
    closer_id: UUID | None = Field(default=None, foreign_key="users.id")
    closed_at: datetime | None = None
    closing_note: str | None = Field(default=None, sa_type=EncryptedJson)
    closing_photo_ids: list[UUID] = Field(default_factory=list, sa_type=UUID_ARRAY)
