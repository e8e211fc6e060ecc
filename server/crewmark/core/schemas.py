"""The base class and constrained types of request and response bodies."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_LINE_LENGTH = 200
MAX_TEXT_LENGTH = 10_000
MAX_ID_COUNT = 1000
MAX_INT32 = 2**31 - 1
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f\x85\u2028\u2029]*$"


class ApiModel(BaseModel):
    """Snake case in Python, camel case in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


@cache
def get_timezone_names() -> set[str]:
    return available_timezones()


def check_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError("timezone is not an IANA time zone name")
    return name


def remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


OptionalLine = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_LINE_LENGTH, pattern=SINGLE_LINE_PATTERN
    ),
]
Line = Annotated[OptionalLine, StringConstraints(min_length=1)]
OptionalText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH, pattern=r"^[^\x00]*$"),
]
Text = Annotated[OptionalText, StringConstraints(min_length=1)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Timezone = Annotated[str, AfterValidator(check_timezone)]
IdList = Annotated[list[UUID], Field(max_length=MAX_ID_COUNT), AfterValidator(remove_duplicates)]
Ordinal = Annotated[int, Field(ge=1, le=MAX_INT32)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# The bounds leave room for time zone conversion and date arithmetic without overflow.
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(9000, 1, 1))]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC))
]
