from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from crewmark.core.principal import Role
from crewmark.core.schemas import (
    ApiModel,
    CalendarDate,
    IdList,
    Line,
    OptionalLine,
    OptionalText,
    Ordinal,
    Timestamp,
)


def normalise_folder(folder: str) -> str:
    return "/".join(filter(None, map(str.strip, folder.split("/"))))


class DocumentSettings(ApiModel):
    title: Line
    folder: Annotated[OptionalLine, AfterValidator(normalise_folder)] = ""
    requires_ack: bool = False
    audience_site_ids: IdList = Field(default_factory=list)
    audience_company_ids: IdList = Field(default_factory=list)


class DocumentVersionInput(ApiModel):
    media_id: UUID
    effective_on: CalendarDate | None = Field(default=None, description="Today by default.")
    change_note: OptionalText = ""


class DocumentInput(DocumentSettings, DocumentVersionInput):
    pass


class DocumentOutput(ApiModel):
    id: UUID
    org_id: UUID
    title: str
    folder: str
    requires_ack: bool
    audience_site_ids: list[UUID]
    audience_company_ids: list[UUID]
    released: bool
    archived: bool
    version: int
    effective_on: date
    change_note: str
    media_id: UUID
    mime: str
    acknowledged: bool = Field(description="Whether the caller acknowledged this version.")
    acknowledged_at: datetime | None
    ack_requested: bool = Field(description="Whether the caller is asked to acknowledge it.")


class DocumentVersionStatus(StrEnum):
    SCHEDULED = "scheduled"
    CURRENT = "current"
    REPLACED = "replaced"


class DocumentVersionOutput(ApiModel):
    version: int
    status: DocumentVersionStatus
    media_id: UUID
    effective_on: date
    change_note: str
    author_name: str
    acknowledgement_count: int


class AcknowledgementInput(ApiModel):
    id: UUID | None = Field(default=None, description="Repeated in the response.")
    document_id: UUID
    document_version: Ordinal
    at: Timestamp | None = Field(default=None, description="The device's time.")


class AcknowledgementOutput(ApiModel):
    id: UUID | None = None
    document_id: UUID
    document_version: int
    user_id: UUID
    at: datetime
    received_at: datetime


class AudienceMember(ApiModel):
    id: UUID
    user_name: str
    role: Role
    site_ids: list[UUID]
    acknowledged_at: datetime | None


class AcknowledgementProgress(ApiModel):
    audience_count: int
    acknowledged_count: int


class DocumentReminderReceipt(ApiModel):
    reminded_count: int
