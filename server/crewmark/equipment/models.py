from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, func

from crewmark.core.clock import get_now
from crewmark.core.encryption import EncryptedJson


class Equipment(SQLModel, table=True):
    __tablename__ = "equipment"
    __table_args__ = (Index(None, "org_id", "name", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    site_id: UUID = Field(foreign_key="sites.id", index=True)
    name: str
    serial: str = ""
    tag_id: str | None = None
    last_inspected_at: datetime | None = None
    active: bool = True
    inspection_form_id: UUID | None = Field(default=None, foreign_key="form_templates.id")
    inspection_interval_days: int | None = None
    # These three repeat the latest ServiceChange, so that lists need no join.
    out_of_service: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    service_reason: str | None = Field(default=None, sa_type=EncryptedJson)
    service_changed_at: datetime | None = None
    created_at: datetime = Field(
        default_factory=get_now, sa_column_kwargs={"server_default": func.now()}
    )


class Inspection(SQLModel, table=True):
    """A submission of an item's inspection form that links the item."""

    __tablename__ = "inspections"
    __table_args__ = (Index(None, "equipment_id", "inspected_at", "submission_id"),)

    submission_id: UUID = Field(foreign_key="submissions.id", primary_key=True)
    equipment_id: UUID = Field(foreign_key="equipment.id", primary_key=True)
    # The time of filling of the first revision that linked the item.
    inspected_at: datetime
    # Whether any revision had a flagged answer.
    failed: bool


class ServiceChange(SQLModel, table=True):
    """An item leaves or re-enters service. Rows are immutable."""

    __tablename__ = "service_changes"
    __table_args__ = (Index(None, "equipment_id", "at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    equipment_id: UUID = Field(foreign_key="equipment.id")
    out_of_service: bool
    reason: str = Field(sa_type=EncryptedJson)
    user_id: UUID = Field(foreign_key="users.id")
    at: datetime
