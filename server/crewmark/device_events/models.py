from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, SQLModel

from crewmark.core.database import create_enum_type
from crewmark.core.encryption import EncryptedJson


class DeviceSource(StrEnum):
    RFID = "rfid"
    BEACON = "beacon"
    FLEET_GPS = "fleetGps"


class DeviceEvent(SQLModel, table=True):
    """Rows are immutable and name no record: `tags.periods` gives the holder of `tag_key`."""

    __tablename__ = "device_events"
    __table_args__ = (
        Index(None, "org_id", "tag_key", "at", "id"),
        Index(None, "org_id", "at", "id"),
    )

    # A hash of the organisation, source, device, tag and time, so that a repeat conflicts.
    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    source: DeviceSource = Field(sa_type=create_enum_type(DeviceSource))
    device_id: str
    tag_id: str | None = None
    # `normalise_tag` of `tag_id`, or of `device_id` for an event without a tag.
    tag_key: str
    lat: float | None = Field(default=None, sa_type=EncryptedJson)
    lng: float | None = Field(default=None, sa_type=EncryptedJson)
    at: datetime
