from datetime import datetime
from uuid import UUID

from crewmark.core.schemas import ApiModel, Line, OptionalLine


class EquipmentInput(ApiModel):
    site_id: UUID
    name: Line
    serial: OptionalLine = ""
    tag_id: OptionalLine | None = None
    active: bool = True


class EquipmentOutput(ApiModel):
    id: UUID
    site_id: UUID
    name: str
    serial: str
    tag_id: str | None
    last_inspected_at: datetime | None
    active: bool
