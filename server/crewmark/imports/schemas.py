from enum import StrEnum

from crewmark.core.schemas import ApiModel


class ImportKind(StrEnum):
    EMPLOYEES = "employees"
    TRAINING = "training"
    EQUIPMENT = "equipment"


class ImportField(StrEnum):
    NAME = "name"
    LAST_NAME = "lastName"
    SECOND_LAST_NAME = "secondLastName"
    JOB_TITLE = "jobTitle"
    SITE = "site"
    TAG = "tag"
    HIRED_ON = "hiredOn"
    SERIAL = "serial"
    INSPECTION_FORM = "inspectionForm"
    INSPECTION_INTERVAL = "inspectionInterval"
    EMPLOYEE = "employee"
    COURSE = "course"
    COMPLETED_ON = "completedOn"
    EXPIRES_ON = "expiresOn"


class DateOrder(StrEnum):
    DAY_FIRST = "dayFirst"
    MONTH_FIRST = "monthFirst"


class ImportProblemCode(StrEnum):
    REQUIRED = "required"
    TOO_LONG = "tooLong"
    INVALID_TEXT = "invalidText"
    INVALID_DATE = "invalidDate"
    INVALID_INTERVAL = "invalidInterval"
    ROUNDED_ID = "roundedId"
    EXTRA_CELLS = "extraCells"
    UNKNOWN_SITE = "unknownSite"
    UNKNOWN_EMPLOYEE = "unknownEmployee"
    UNKNOWN_FORM = "unknownForm"
    AMBIGUOUS = "ambiguous"
    REPEATED = "repeated"
    TAG_TAKEN = "tagTaken"
    EXPIRES_BEFORE_COMPLETED = "expiresBeforeCompleted"
    COMPLETED_IN_FUTURE = "completedInFuture"


class ImportProblem(ApiModel):
    row: int
    field: ImportField | None
    code: ImportProblemCode
    value: str
    other_row: int | None = None


class ImportColumn(ApiModel):
    header: str
    example: str


class ImportMatch(ApiModel):
    field: ImportField
    required: bool
    column_index: int | None


class ImportChange(ApiModel):
    row: int
    is_new: bool
    label: str
    values: dict[ImportField, str]
    """Every value of a new record; the changed values of an existing one. Dates are ISO."""


class ImportPreview(ApiModel):
    columns: list[ImportColumn]
    matches: list[ImportMatch]
    ambiguous_date: str | None
    """A date that could be day first or month first, when `dateOrder` is needed."""
    can_apply: bool
    added_count: int
    updated_count: int
    unchanged_count: int
    problem_count: int
    problems: list[ImportProblem]
    changes: list[ImportChange]
