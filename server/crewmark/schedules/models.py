from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, SQLModel, UniqueConstraint, col, text

from crewmark.core.clock import get_now
from crewmark.core.database import UUID_ARRAY, create_enum_type
from crewmark.core.principal import Role
from crewmark.schedules.schemas import CompletionRule
from crewmark.submissions.models import Submission


class Schedule(SQLModel, table=True):
    """Assigns a form to `user_ids`, to a `role` or to a vendor company: exactly one of them."""

    __tablename__ = "schedules"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id", index=True)
    form_id: UUID = Field(foreign_key="form_templates.id")
    # Empty means every site of the form.
    site_ids: list[UUID] = Field(sa_type=UUID_ARRAY)
    user_ids: list[UUID] = Field(sa_type=UUID_ARRAY)
    role: Role | None = Field(sa_type=create_enum_type(Role))
    company_id: UUID | None = Field(foreign_key="companies.id")
    completion: CompletionRule = Field(sa_type=create_enum_type(CompletionRule))
    recurrence: dict[str, Any] = Field(sa_type=JSONB)
    # Every period that began by this time has its occurrences.
    generated_until: datetime | None = None
    # Occurrences that end after this time were inserted by the last run. A submission that was
    # committing at that moment missed them, so the next run looks for their completions again.
    recheck_since: datetime | None = None
    created_at: datetime = Field(default_factory=get_now)
    stopped_at: datetime | None = None


class Occurrence(SQLModel, table=True):
    """One form that a person or a site owes for one period.

    It is stored when the period begins, so that later changes to the schedule or the team leave
    the history as it was. Its completion can change, because submissions can arrive late.
    """

    __tablename__ = "schedule_occurrences"
    __table_args__ = (
        UniqueConstraint("schedule_id", "ends_at", "starts_at", "subject_id", name="uq_occurrence"),
        Index(None, "org_id", "due_at", "id"),
        Index(None, "subject_id", "ends_at"),
        Index(None, "site_ids", postgresql_using="gin"),
        Index("ix_occurrences_reminder", "due_at", postgresql_where=text("reminder_pending")),
    )

    id: UUID = Field(primary_key=True)
    schedule_id: UUID = Field(foreign_key="schedules.id")
    # The other ids have no foreign key: rows are inserted in bulk, and each key costs a lookup.
    org_id: UUID
    form_id: UUID
    # `user_id`, or the site's id when one submission per site is enough.
    subject_id: UUID
    user_id: UUID | None
    company_id: UUID | None
    # The sites at which a submission counts.
    site_ids: list[UUID] = Field(sa_type=UUID_ARRAY)
    starts_at: datetime
    due_at: datetime
    ends_at: datetime
    reminder_pending: bool
    # The earliest submission that counts, with its site and the time of its first revision.
    submission_id: UUID | None = None
    filled_site_id: UUID | None = None
    filled_at: datetime | None = None


# Finds the few submissions whose `submitted_at` is no longer the time of their first filling.
Index(
    "ix_submissions_resubmitted",
    col(Submission.template_id),
    col(Submission.site_id),
    col(Submission.submitted_at),
    postgresql_where=text("revision > 1"),
)
