from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, model_validator

from crewmark.core.live_events import TargetType
from crewmark.core.schemas import ApiModel, CalendarDate, IdList, Line, OptionalLine

MAX_COLUMN_COUNT = 1000
MAX_FILTER_COUNT = 20
MAX_FILTER_VALUE_COUNT = 1000

Scalar = bool | int | float | str | None
CellValue = Scalar | list[Scalar | list[str]]


class Entity(StrEnum):
    SUBMISSIONS = "submissions"
    EMPLOYEES = "employees"
    TRAINING = "training"
    EQUIPMENT = "equipment"
    COMPANIES = "companies"
    ACTIONS = "actions"
    ACKNOWLEDGEMENTS = "acknowledgements"
    SCHEDULED_FORMS = "scheduledForms"
    DEVICE_EVENTS = "deviceEvents"


class ColumnType(StrEnum):
    """A `choice` holds a form's own options, and an `enum` holds keys that `optionNames` names.

    A `site` or `form` cell holds a name, and its filter takes ids.
    """

    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    DATE_TIME = "dateTime"
    BOOLEAN = "boolean"
    CHOICE = "choice"
    ENUM = "enum"
    SITE = "site"
    FORM = "form"


class FilterOperator(StrEnum):
    EQUALS = "equals"
    NOT_EQUALS = "notEquals"
    CONTAINS = "contains"
    IN = "in"
    NOT_IN = "notIn"
    GREATER_THAN = "greaterThan"
    LESS_THAN = "lessThan"
    AT_LEAST = "atLeast"
    AT_MOST = "atMost"
    IS_EMPTY = "isEmpty"
    IS_NOT_EMPTY = "isNotEmpty"


class DatePreset(StrEnum):
    TODAY = "today"
    LAST_7_DAYS = "last7Days"
    LAST_30_DAYS = "last30Days"
    LAST_90_DAYS = "last90Days"
    THIS_MONTH = "thisMonth"
    LAST_MONTH = "lastMonth"
    THIS_YEAR = "thisYear"


class ChartType(StrEnum):
    BAR = "bar"
    LINE = "line"


class ChartMeasure(StrEnum):
    COUNT = "count"
    SUM = "sum"
    AVERAGE = "average"


class ChartInterval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class ExportFormat(StrEnum):
    CSV = "csv"
    JSON = "json"


def check_operator(value: Any) -> Any:
    """Pydantic's own message lists the valid operators but does not name the given one."""
    if value not in list(FilterOperator):
        raise ValueError(f"unknown operator {value!a:.100}")
    return value


def convert_empty_object(value: Any) -> Any:
    return None if value == {} else value


class ReportFilter(ApiModel):
    column: Line
    operator: Annotated[FilterOperator, BeforeValidator(check_operator)]
    value: (
        bool
        | float
        | OptionalLine
        | Annotated[list[Line], Field(max_length=MAX_FILTER_VALUE_COUNT)]
        | None
    ) = None


class ChartSettings(ApiModel):
    type: ChartType = ChartType.BAR
    measure: ChartMeasure = ChartMeasure.COUNT
    column: Line | None = Field(default=None, description="The number column to sum or average.")
    group_by: Line
    interval: ChartInterval = Field(
        default=ChartInterval.DAY, description="Applies when `groupBy` is a date column."
    )


class DateRange(ApiModel):
    """Days in the organisation's time zone, with both ends included."""

    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None
    date_preset: DatePreset | None = Field(
        default=None, description="Applies when `dateFrom` and `dateTo` are both absent."
    )

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.date_from and self.date_to and self.date_from > self.date_to:
            raise ValueError(f"dateFrom={self.date_from} is after dateTo={self.date_to}")
        return self


class ReportQuery(DateRange):
    source: Line = Field(description=f"A form id, or one of: {', '.join(Entity)}.")
    columns: Annotated[list[Line], Field(max_length=MAX_COLUMN_COUNT)] | None = Field(
        default=None, description="Column keys in order. Absent or empty means every column."
    )
    filters: Annotated[
        Annotated[list[ReportFilter], Field(max_length=MAX_FILTER_COUNT)] | None,
        BeforeValidator(convert_empty_object),
    ] = Field(default=None, description="Absent, null, `[]` and `{}` all mean no filters.")
    chart: ChartSettings | None = None


class ReportColumn(ApiModel):
    key: str
    type: ColumnType
    name: str = Field(description="`label`, or a built-in column's name in the request's language.")
    label: str | None = Field(description="An answer's label; null for a built-in column.")
    unit: str | None
    operators: list[FilterOperator]
    options: list[str]
    option_names: dict[str, str] = Field(
        description="The names of an enum's options in the request's language."
    )
    flagged_options: list[str]
    unscored_options: list[str]
    is_groupable: bool = Field(description="A chart's `groupBy` may name this column.")
    is_repeated: bool = Field(description="Cells list one value per row of a repeating group.")


class ReportSource(ApiModel):
    id: str
    title: str | None = Field(description="A form's title. The app names the entities.")


class ReportSourceDetail(ReportSource):
    columns: list[ReportColumn]
    date_column: str | None = Field(description="The column that the date range applies to.")


class ReportRow(ApiModel):
    target_type: TargetType | None
    target_id: UUID | None
    values: dict[str, CellValue]


class ChartPoint(ApiModel):
    key: str | None = Field(description="A period's first day, an option or an id; null if blank.")
    name: str | None = Field(description="The name of the site or form that `key` identifies.")
    value: float | None


class ChartData(ApiModel):
    interval: ChartInterval | None = Field(
        description="Longer than the requested interval when that would give too many points."
    )
    points: list[ChartPoint]
    total: float | None = Field(description="The measure over all matching rows.")


class ReportResult(ApiModel):
    """`rowCount` and `chart` cover all matching rows, and come with the first page only."""

    row_count: int | None
    chart: ChartData | None
    rows: list[ReportRow]
    next_cursor: str | None


class SavedReportInput(ReportQuery):
    name: Line
    shared_with_supervisors: bool = False
    shared_client_ids: IdList = Field(default_factory=list)


class SavedReportOutput(SavedReportInput):
    id: UUID
    form_title: str | None
    updated_at: datetime


class OverviewFigure(ApiModel):
    """`query` selects the rows that `count` counts."""

    query: ReportQuery
    count: int
    counts_by_site: dict[str, int]


class FailedItem(ApiModel):
    form_title: str
    label: str
    count: int
    query: ReportQuery


class ReportOverview(ApiModel):
    date_from: date | None
    date_to: date | None
    submissions: OverviewFigure
    submissions_chart: ChartData
    scheduled: OverviewFigure
    scheduled_on_time: OverviewFigure
    open_actions: OverviewFigure
    employees: OverviewFigure
    compliant_employees: OverviewFigure
    failed_items: list[FailedItem]
