from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from crewmark.actions.models import ActionStatus
from crewmark.core.schemas import ApiModel
from crewmark.device_events.schemas import DeviceEventOutput


class EquipmentHistoryKind(StrEnum):
    INSPECTION = "inspection"
    SUBMISSION = "submission"
    ACTION = "action"
    SERVICE_CHANGE = "serviceChange"
    DEVICE_EVENT = "deviceEvent"


class InspectionEntry(ApiModel):
    kind: Literal["inspection"]
    id: UUID = Field(description="The id of the submission.")
    at: datetime
    failed: bool
    user_name: str | None = Field(description="Null when the caller may not read the submission.")


class LinkingSubmissionEntry(ApiModel):
    """A submission that links the item and is not its inspection, such as an incident report."""

    kind: Literal["submission"]
    id: UUID
    at: datetime
    title: str
    user_name: str


class EquipmentActionEntry(ApiModel):
    kind: Literal["action"]
    id: UUID
    at: datetime
    description: str
    status: ActionStatus


class ServiceChangeEntry(ApiModel):
    kind: Literal["serviceChange"]
    id: UUID
    at: datetime
    out_of_service: bool
    reason: str
    user_name: str


class EquipmentHistory(ApiModel):
    items: list[
        Annotated[
            InspectionEntry
            | LinkingSubmissionEntry
            | EquipmentActionEntry
            | ServiceChangeEntry
            | DeviceEventOutput,
            Field(discriminator="kind"),
        ]
    ]
    next_cursor: str | None
