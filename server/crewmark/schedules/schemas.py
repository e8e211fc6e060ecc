from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from crewmark.core.principal import Role
from crewmark.core.schemas import ApiModel, CalendarDate, IdList


class Frequency(StrEnum):
    ONCE = "once"
    DAILY = "daily"
    WEEKDAYS = "weekdays"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class CompletionRule(StrEnum):
    EACH_PERSON = "eachPerson"
    ONE_PER_SITE = "onePerSite"


class OccurrenceStatus(StrEnum):
    """An occurrence stays `due` after its due time, until its period ends."""

    DONE = "done"
    DONE_LATE = "doneLate"
    DUE = "due"
    MISSED = "missed"


class Recurrence(ApiModel):
    """Dates and times are in the organisation's time zone."""

    frequency: Frequency
    starts_on: CalendarDate
    due_time: Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    due_on: CalendarDate | None = Field(default=None, description="For `once`.")
    weekdays: list[Annotated[int, Field(ge=0, le=6)]] = Field(
        default_factory=list, max_length=7, description="Monday is 0. `weekly` takes one."
    )
    month_day: int = Field(default=1, ge=1, le=31, description="A shorter month uses its last.")

    @model_validator(mode="after")
    def check_frequency_settings(self) -> Self:
        if self.frequency is Frequency.ONCE and (not self.due_on or self.due_on < self.starts_on):
            raise ValueError("frequency=once needs a dueOn on or after startsOn")
        if self.frequency is Frequency.WEEKDAYS and not self.weekdays:
            raise ValueError("frequency=weekdays needs at least one value in weekdays")
        if self.frequency is Frequency.WEEKLY and len(self.weekdays) != 1:
            raise ValueError("frequency=weekly needs exactly one value in weekdays")
        return self


class ScheduleInput(ApiModel):
    form_id: UUID
    site_ids: IdList = Field(default_factory=list, description="Empty means every site.")
    user_ids: IdList = Field(default_factory=list)
    role: Literal[Role.ADMIN, Role.SUPERVISOR, Role.EMPLOYEE, Role.VENDOR] | None = None
    company_id: UUID | None = None
    completion: CompletionRule = CompletionRule.EACH_PERSON
    recurrence: Recurrence

    @model_validator(mode="after")
    def check_assignee(self) -> Self:
        if sum(map(bool, (self.user_ids, self.role, self.company_id))) != 1:
            raise ValueError("exactly one of userIds, role and companyId is required")
        return self


class ScheduleOutput(ScheduleInput):
    id: UUID
    form_title: str
    is_form_retired: bool
    assignee_names: list[str] = Field(description="The company, or the first few people.")
    stopped_at: datetime | None
    can_edit: bool


class SchedulableForm(ApiModel):
    id: UUID
    title: str
    site_ids: list[UUID]
    audience_roles: list[Role]


class OccurrenceOutput(ApiModel):
    id: UUID
    schedule_id: UUID
    form_id: UUID
    form_title: str
    site_id: UUID
    site_name: str
    assignee_id: UUID | None = Field(description="Null when one per site is enough.")
    assignee_name: str | None = Field(description="The person, or else the vendor company.")
    starts_at: datetime
    due_at: datetime
    ends_at: datetime
    status: OccurrenceStatus
    submission_id: UUID | None
    filled_at: datetime | None


class OccurrenceCounts(ApiModel):
    done: int = 0
    done_late: int = 0
    due: int = 0
    missed: int = 0


class DuePeriod(ApiModel):
    starts_at: datetime
    due_at: datetime
    ends_at: datetime
    done_site_ids: list[UUID]


class DueSchedule(ApiModel):
    """A schedule of the caller, with the current and the coming periods for offline use."""

    id: UUID
    form_id: UUID
    form_title: str
    frequency: Frequency
    completion: CompletionRule
    site_ids: list[UUID]
    periods: list[DuePeriod]
