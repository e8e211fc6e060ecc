from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from crewmark.core.clock import get_now
from crewmark.core.database import create_enum_type


class FormStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    RETIRED = "retired"


class FormTemplate(SQLModel, table=True):
    """A form's identity and its editable draft."""

    __tablename__ = "form_templates"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id", index=True)
    status: FormStatus = Field(default=FormStatus.DRAFT, sa_type=create_enum_type(FormStatus))
    # `title` and `confidential` follow the latest published version, which `version` numbers.
    # Before the first one, `version` is 0 and `title` follows the draft.
    version: int = 0
    title: str
    confidential: bool = False
    draft: dict[str, Any] = Field(sa_type=JSONB)
    draft_revision: int = 1
    has_unpublished_changes: bool = True
    updated_at: datetime = Field(default_factory=get_now)


class FormVersion(SQLModel, table=True):
    """A published definition. Rows are immutable."""

    __tablename__ = "form_versions"

    template_id: UUID = Field(foreign_key="form_templates.id", primary_key=True)
    version: int = Field(primary_key=True)
    definition: dict[str, Any] = Field(sa_type=JSONB)
    published_by: UUID = Field(foreign_key="users.id")
    published_at: datetime = Field(default_factory=get_now)
