"""Validation of one non-blank answer against its field."""

import re
from collections.abc import Callable
from datetime import datetime
from typing import Any

from pydantic import ValidationError

from crewmark.core.schemas import MAX_TEXT_LENGTH, ApiModel, Latitude, Longitude, Timestamp
from crewmark.forms.definition import DateMode, FieldType, RowField

MAX_PHOTO_COUNT = 10
MAX_GPS_ACCURACY_METRES = 100
# Below 2**53, so that every accepted integer is exact in JavaScript.
MAX_NUMBER_MAGNITUDE = 10**15

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")
# Times have no offset: they are wall-clock values that read the same in every time zone.
DATE_PATTERNS = {
    DateMode.DATE: re.compile(r"[1-9]\d{3}-\d\d-\d\d", re.ASCII),
    DateMode.TIME: re.compile(r"([01]\d|2[0-3]):[0-5]\d", re.ASCII),
    DateMode.DATE_TIME: re.compile(r"[1-9]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d", re.ASCII),
}


class GpsFix(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: float
    at: Timestamp


def is_number(value: Any) -> bool:
    return type(value) in (int, float) and abs(value) <= MAX_NUMBER_MAGNITUDE


def is_uuid(value: Any) -> bool:
    return isinstance(value, str) and UUID_PATTERN.fullmatch(value) is not None


def check_text(_: RowField, value: Any) -> str | None:
    if not isinstance(value, str) or SURROGATE_PATTERN.search(value):
        return "invalid"
    return "too_long" if len(value) > MAX_TEXT_LENGTH else None


def check_number(field: RowField, value: Any) -> str | None:
    if not is_number(value):
        return "invalid"
    if field.min is not None and value < field.min:
        return "below_min"
    return "above_max" if field.max is not None and value > field.max else None


def check_date(field: RowField, value: Any) -> str | None:
    if not isinstance(value, str) or not DATE_PATTERNS[field.date_mode].fullmatch(value):
        return "invalid"
    if field.date_mode is not DateMode.TIME:
        try:
            datetime.fromisoformat(value)
        except ValueError:
            return "invalid"
    return None


def check_choice(field: RowField, value: Any) -> str | None:
    selected = value if field.multiple else [value]
    if not isinstance(selected, list) or any(
        item not in (field.options or []) for item in selected
    ):
        return "invalid"
    return None if len(set(selected)) == len(selected) else "invalid"


def check_checkbox(field: RowField, value: Any) -> str | None:
    if not isinstance(value, bool):
        return "invalid"
    return "required" if field.required and not value else None


def check_photos(_: RowField, value: Any) -> str | None:
    if not isinstance(value, list) or not all(map(is_uuid, value)):
        return "invalid"
    return "too_many" if len(value) > MAX_PHOTO_COUNT else None


def check_id(_: RowField, value: Any) -> str | None:
    return None if is_uuid(value) else "invalid"


def check_gps(_: RowField, value: Any) -> str | None:
    if not isinstance(value, dict) or value.keys() != {"lat", "lng", "accuracyM", "at"}:
        return "invalid"
    has_numbers = all(is_number(value[key]) for key in ("lat", "lng", "accuracyM"))
    if not has_numbers or not isinstance(value["at"], str) or value["accuracyM"] < 0:
        return "invalid"
    try:
        fix = GpsFix.model_validate(value)
    except ValidationError:
        return "invalid"
    return "weak_gps" if fix.accuracy_m > MAX_GPS_ACCURACY_METRES else None


# Each function returns a violation code, or None for a valid value.
VALUE_CHECKS: dict[FieldType, Callable[[RowField, Any], str | None]] = {
    FieldType.TEXT: check_text,
    FieldType.NUMBER: check_number,
    FieldType.DATE: check_date,
    FieldType.CHOICE: check_choice,
    FieldType.CHECKBOX: check_checkbox,
    FieldType.PHOTO: check_photos,
    FieldType.VIDEO: check_id,
    FieldType.GPS: check_gps,
    FieldType.SIGNATURE: check_id,
    FieldType.RECORD_LINK: check_id,
    FieldType.FILE: check_id,
}
