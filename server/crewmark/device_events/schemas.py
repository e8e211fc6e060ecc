from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field, ValidationInfo, field_validator

from crewmark.core.schemas import ApiModel, Latitude, Line, Longitude, OptionalLine, Timestamp
from crewmark.device_events.models import DeviceSource

MAX_BATCH_SIZE = 1000


class DeviceEventInput(ApiModel):
    source: DeviceSource
    device_id: Line
    tag_id: OptionalLine | None = None
    lat: Latitude | None = None
    lng: Longitude | None = Field(default=None, validate_default=True)
    at: Timestamp

    @field_validator("lng")
    @classmethod
    def check_position(cls, lng: float | None, info: ValidationInfo) -> float | None:
        if "lat" in info.data and (info.data["lat"] is None) != (lng is None):
            raise ValueError("lat and lng must be given together")
        return lng


def wrap_single_event(body: Any) -> Any:
    return [body] if isinstance(body, dict) else body


EventList = Annotated[list[DeviceEventInput], Field(max_length=MAX_BATCH_SIZE)]
EventBatch = Annotated[
    EventList,
    BeforeValidator(wrap_single_event, json_schema_input_type=DeviceEventInput | EventList),
]


class DeviceEventReceipt(ApiModel):
    stored_count: int
    duplicate_count: int


class DeviceEventOutput(ApiModel):
    kind: Literal["deviceEvent"]
    id: UUID
    at: datetime
    source: DeviceSource
    device_id: str
    tag_id: str | None
    lat: float | None
    lng: float | None


class LastSeen(ApiModel):
    event: DeviceEventOutput | None


class UnmatchedTag(ApiModel):
    """`tag`, `source` and `device_id` are those of the latest event."""

    tag_key: str
    tag: str
    source: DeviceSource
    device_id: str
    event_count: int
    last_seen_at: datetime


class TagAssignmentInput(ApiModel):
    tag: Line
    entity: Literal["employee", "equipment"]
    record_id: UUID
