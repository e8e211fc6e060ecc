"""Where a submission was filled in, relative to its site."""

from dataclasses import dataclass
from enum import StrEnum
from math import asin, atan2, cos, degrees, radians, sin, sqrt
from typing import Any, NamedTuple

from crewmark.forms.definition import FieldType, FormField
from crewmark.forms.evaluation import evaluate_answers
from crewmark.forms.value_rules import GpsFix
from crewmark.organisations.models import Site

EARTH_RADIUS_METRES = 6_371_008.8


class CompassDirection(StrEnum):
    """Clockwise from north."""

    N = "N"
    NE = "NE"
    E = "E"
    SE = "SE"
    S = "S"
    SW = "SW"
    W = "W"
    NW = "NW"


class Offset(NamedTuple):
    distance_m: float
    bearing_degrees: float

    @property
    def direction(self) -> CompassDirection:
        return list(CompassDirection)[round(self.bearing_degrees / 45) % 8]


@dataclass(frozen=True)
class Location:
    fix: GpsFix
    site_name: str
    offset: Offset | None
    """From the site to the fix; None for a site without coordinates."""


def compute_offset(origin: tuple[float, float], target: tuple[float, float]) -> Offset:
    """The great-circle distance and initial bearing between two (lat, lng) pairs in degrees."""
    origin_lat, target_lat = radians(origin[0]), radians(target[0])
    lng_delta = radians(target[1] - origin[1])
    haversine = (
        sin((target_lat - origin_lat) / 2) ** 2
        + cos(origin_lat) * cos(target_lat) * sin(lng_delta / 2) ** 2
    )
    bearing = atan2(
        sin(lng_delta) * cos(target_lat),
        cos(origin_lat) * sin(target_lat) - sin(origin_lat) * cos(target_lat) * cos(lng_delta),
    )
    distance = 2 * EARTH_RADIUS_METRES * asin(min(1, sqrt(haversine)))
    return Offset(distance, degrees(bearing) % 360)


def find_location(fields: list[FormField], answers: dict[str, Any], site: Site) -> Location | None:
    """The first GPS answer in form order, or None without one."""
    for entry in evaluate_answers(fields, answers).entries:
        if entry.field.type is FieldType.GPS:
            fix = GpsFix.model_validate(entry.value)
            if site.lat is None or site.lng is None:
                return Location(fix, site.name, None)
            offset = compute_offset((site.lat, site.lng), (fix.lat, fix.lng))
            return Location(fix, site.name, offset)
    return None
