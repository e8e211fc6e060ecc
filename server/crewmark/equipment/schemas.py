from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from crewmark.core.schemas import ApiModel, Line, OptionalLine, Text, Timestamp

MAX_INSPECTION_INTERVAL_DAYS = 3650


class EquipmentInput(ApiModel):
    site_id: UUID
    name: Line
    serial: OptionalLine = ""
    tag_id: OptionalLine | None = None
    inspection_form_id: UUID | None = None
    inspection_interval_days: int | None = Field(
        default=None, ge=1, le=MAX_INSPECTION_INTERVAL_DAYS
    )
    active: bool = True


class NewEquipmentInput(EquipmentInput):
    last_inspected_at: Timestamp | None = Field(
        default=None, description="An inspection from before the item was added."
    )


class EquipmentOutput(ApiModel):
    id: UUID
    site_id: UUID
    name: str
    serial: str
    tag_id: str | None
    last_inspected_at: datetime | None
    inspection_form_id: UUID | None
    inspection_interval_days: int | None
    inspection_due_on: date | None = Field(description="The item is overdue after this day.")
    out_of_service: bool
    service_reason: str | None
    service_changed_at: datetime | None
    active: bool


class ServiceStatusInput(ApiModel):
    out_of_service: bool
    reason: Text
