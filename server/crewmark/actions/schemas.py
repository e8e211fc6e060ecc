from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from crewmark.actions.models import ActionPriority, ActionStatus
from crewmark.core.schemas import ApiModel, CalendarDate, Line, Text, remove_duplicates

MAX_PHOTO_COUNT = 10

PhotoIds = Annotated[
    list[UUID], Field(max_length=MAX_PHOTO_COUNT), AfterValidator(remove_duplicates)
]


class ActionUpdate(ApiModel):
    description: Text
    assignee_id: UUID
    due_on: CalendarDate
    priority: ActionPriority = ActionPriority.MEDIUM


class SubmittedAction(ActionUpdate):
    """An action that is raised while filling, and arrives with its submission."""

    id: UUID
    answer_path: Line | None = Field(default=None, description="`key`, or `group.index.key`.")


class ActionInput(SubmittedAction):
    site_id: UUID
    submission_id: UUID | None = None
    photo_ids: PhotoIds = Field(default_factory=list)


class ActionClosure(ApiModel):
    note: Text
    photo_ids: PhotoIds = Field(default_factory=list)


class ActionSummary(ApiModel):
    id: UUID
    description: str
    status: ActionStatus
    priority: ActionPriority
    due_on: date
    is_overdue: bool = Field(description="Open, and due before the organisation's today.")
    site_id: UUID
    site_name: str
    assignee_id: UUID
    assignee_name: str
    submission_id: UUID | None
    answer_path: str | None
    answer_label: str | None
    equipment_id: UUID | None
    created_at: datetime
    closed_at: datetime | None


class ActionDetail(ActionSummary):
    creator_name: str
    photo_ids: list[UUID]
    form_title: str | None = Field(description="Null when the caller may not read the submission.")
    equipment_name: str | None
    equipment_serial: str | None
    closer_name: str | None
    closing_note: str | None
    closing_photo_ids: list[UUID]
    can_edit: bool


class ActionCounts(ApiModel):
    """Open actions that the caller may read, and those that are assigned to the caller."""

    open_count: int
    overdue_count: int
    assigned_count: int
    assigned_overdue_count: int
