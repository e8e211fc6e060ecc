"""The definition of a form: its fields and settings.

A draft may be incomplete; `publish_checks` decides whether a definition can be published.
"""

from collections import Counter
from collections.abc import Iterator
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints, field_validator

from crewmark.core.principal import STAFF_ROLES, Role
from crewmark.core.schemas import ApiModel, IdList, Line, OptionalLine, OptionalText

MAX_FIELD_COUNT = 500
MAX_OPTION_COUNT = 1000
MAX_TRIGGER_COUNT = 100
MAX_COURSE_COUNT = 20

FieldKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z][A-Za-z0-9_-]{0,63}$")]
# Inner lists stop at their first error: a million errors would exhaust the process's memory.
Options = Annotated[list[Line], Field(max_length=MAX_OPTION_COUNT, fail_fast=True)]


class FieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    CHOICE = "choice"
    CHECKBOX = "checkbox"
    PHOTO = "photo"
    VIDEO = "video"
    GPS = "gps"
    SIGNATURE = "signature"
    RECORD_LINK = "recordLink"
    FILE = "file"
    GROUP = "group"
    PAGE = "page"
    INSTRUCTION = "instruction"


class DateMode(StrEnum):
    DATE = "date"
    TIME = "time"
    DATE_TIME = "dateTime"


class LinkEntity(StrEnum):
    EMPLOYEE = "employee"
    EQUIPMENT = "equipment"
    COMPANY = "company"


class ConditionOperator(StrEnum):
    EQUALS = "equals"
    NOT_EQUALS = "notEquals"
    CONTAINS = "contains"
    GREATER_THAN = "greaterThan"
    LESS_THAN = "lessThan"
    IS_NOT_EMPTY = "isNotEmpty"


class Condition(ApiModel):
    field_key: FieldKey
    operator: ConditionOperator
    value: bool | float | OptionalLine | None = None


class RowField(ApiModel):
    """A field without children, as found in the rows of a repeating group."""

    key: FieldKey
    type: FieldType
    label: OptionalText
    required: bool = False
    help_text: OptionalText | None = None
    visible_when: Condition | None = None
    multiline: bool = False
    min: float | None = None
    max: float | None = None
    unit: OptionalLine | None = None
    date_mode: DateMode = DateMode.DATE
    options: Options | None = None
    flagged_options: Options | None = None
    unscored_options: Options | None = None
    multiple: bool = False
    link_entity: LinkEntity | None = None
    required_courses: Annotated[list[Line], Field(max_length=MAX_COURSE_COUNT)] | None = None


class FormField(RowField):
    fields: Annotated[list[RowField], Field(max_length=MAX_FIELD_COUNT, fail_fast=True)] | None = (
        None
    )


def iterate_fields(fields: list[FormField]) -> Iterator[RowField]:
    """Yield every field in form order, each group followed by its children."""
    for field in fields:
        yield field
        yield from field.fields or []


class TriggerEvent(StrEnum):
    SUBMITTED = "submitted"
    REJECTED = "rejected"
    FIELD_VALUE = "fieldValue"


class Trigger(ApiModel):
    on_event: TriggerEvent
    field_key: FieldKey | None = None
    equals: OptionalLine | None = None
    notify_role: Role


class FormDefinition(ApiModel):
    title: Line
    fields: list[FormField] = Field(max_length=MAX_FIELD_COUNT)
    site_ids: IdList = Field(default_factory=list, description="Empty means every site.")
    audience_roles: list[Role] = Field(default=list(STAFF_ROLES), max_length=len(Role))
    approver_role: Literal[Role.ADMIN, Role.SUPERVISOR] | None = None
    client_signoff: bool = False
    confidential: bool = False
    triggers: list[Trigger] = Field(default_factory=list, max_length=MAX_TRIGGER_COUNT)

    @field_validator("fields")
    @classmethod
    def check_field_keys(cls, fields: list[FormField]) -> list[FormField]:
        key_counts = Counter(field.key for field in iterate_fields(fields))
        if duplicates := [key for key, count in key_counts.items() if count > 1]:
            raise ValueError(f"duplicate field keys: {', '.join(duplicates)}")
        if len(key_counts) > MAX_FIELD_COUNT:
            raise ValueError(f"field count {len(key_counts)} exceeds {MAX_FIELD_COUNT}")
        return fields
