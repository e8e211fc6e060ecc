from typing import Self
from uuid import UUID

from pydantic import model_validator

from crewmark.core.schemas import ApiModel, Latitude, Line, Longitude


class SiteInput(ApiModel):
    name: Line
    lat: Latitude | None = None
    lng: Longitude | None = None
    client_id: UUID | None = None
    active: bool = True

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class SiteOutput(ApiModel):
    id: UUID
    name: str
    lat: float | None
    lng: float | None
    client_id: UUID | None
    active: bool
