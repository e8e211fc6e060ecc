from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel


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
