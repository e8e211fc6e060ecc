from datetime import datetime
from uuid import UUID

from sqlmodel import CheckConstraint, Field, SQLModel


class Tag(SQLModel, table=True):
    """Makes a badge or equipment tag unique across both kinds of record in an organisation."""

    __tablename__ = "tags"
    __table_args__ = (CheckConstraint("num_nonnulls(employee_id, equipment_id) = 1", "one_owner"),)

    org_id: UUID = Field(foreign_key="organisations.id", primary_key=True)
    tag_key: str = Field(primary_key=True)
    employee_id: UUID | None = Field(default=None, foreign_key="employees.id", unique=True)
    equipment_id: UUID | None = Field(default=None, foreign_key="equipment.id", unique=True)


class ReleasedTag(SQLModel, table=True):
    """A tag that a record used to have. The record keeps the tag's events up to `released_at`."""

    __tablename__ = "released_tags"
    __table_args__ = (CheckConstraint("num_nonnulls(employee_id, equipment_id) = 1", "one_owner"),)

    org_id: UUID = Field(foreign_key="organisations.id", primary_key=True)
    tag_key: str = Field(primary_key=True)
    released_at: datetime = Field(primary_key=True)
    employee_id: UUID | None = Field(default=None, foreign_key="employees.id", index=True)
    equipment_id: UUID | None = Field(default=None, foreign_key="equipment.id", index=True)
