"""Finds and stores the submission that completes an occurrence."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    CompoundSelect,
    Integer,
    Select,
    Update,
    and_,
    any_,
    literal_column,
    or_,
    select,
    true,
    union_all,
    update,
)
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.schedules.models import Occurrence
from crewmark.submissions.models import Submission, SubmissionRevision

# A literal, because the planner cannot match a parameter to a partial index.
FIRST_REVISION = literal_column("1", Integer)


def match_completion(occurrence: Any, submission: Any, filled_at: Any) -> ColumnElement[bool]:
    """A submission counts for the period in which its first revision was filled, whenever it
    arrived and whatever its review decided. `occurrence` and `submission` are column collections.
    """
    return and_(
        submission.template_id == occurrence.form_id,
        submission.site_id == any_(occurrence.site_ids),
        or_(occurrence.user_id.is_(None), submission.user_id == occurrence.user_id),
        or_(occurrence.company_id.is_(None), submission.company_id == occurrence.company_id),
        filled_at >= occurrence.starts_at,
        filled_at < occurrence.ends_at,
    )


def select_completion(occurrence: Any) -> CompoundSelect[Any]:
    """Select the earliest submission that counts for a row of the enclosing query.

    Each branch has its own index.
    """
    submitted_at = col(Submission.submitted_at)

    def select_filled(filled_at: Any) -> Select[*tuple[Any, ...]]:
        return (
            select(col(Submission.id), col(Submission.site_id), filled_at.label("filled_at"))
            .where(match_completion(occurrence, Submission, filled_at))
            .correlate_except(Submission, SubmissionRevision)
        )

    unrevised = select_filled(submitted_at).where(col(Submission.revision) == FIRST_REVISION)
    is_first_revision = (col(SubmissionRevision.submission_id) == Submission.id) & (
        col(SubmissionRevision.revision) == FIRST_REVISION
    )
    resubmitted = (
        select_filled(col(SubmissionRevision.submitted_at))
        .join_from(Submission, SubmissionRevision, is_first_revision)
        .where(col(Submission.revision) > FIRST_REVISION, submitted_at >= occurrence.starts_at)
    )
    is_assignee = col(Submission.user_id) == occurrence.user_id
    branches = union_all(
        unrevised.where(occurrence.user_id.is_not(None), is_assignee),
        unrevised.where(occurrence.user_id.is_(None)),
        resubmitted,
    )
    return branches.order_by("filled_at").limit(1)


def build_completion_update(submission: Any, filled_at: Any) -> Update:
    """Keeps an earlier completion, also one that a concurrent transaction stores."""
    stored_at = col(Occurrence.filled_at)
    return (
        update(Occurrence)
        .where(or_(stored_at.is_(None), stored_at > filled_at))
        .values(submission_id=submission.id, filled_site_id=submission.site_id, filled_at=filled_at)
    )


def build_intake_update(new_submission: CTE) -> Update:
    """Completes the occurrences that the first revision in `new_submission` counts for."""
    submission = new_submission.c
    return build_completion_update(submission, submission.submitted_at).where(
        col(Occurrence.subject_id).in_([submission.user_id, submission.site_id]),
        match_completion(Occurrence, submission, submission.submitted_at),
    )


async def store_completions(db: AsyncSession, schedule_id: UUID, since: datetime) -> None:
    """Completes the schedule's occurrences that end after `since` from the stored submissions."""
    occurrence = aliased(Occurrence)
    completion = select_completion(occurrence).lateral()
    found = (
        select(col(occurrence.id).label("occurrence_id"), completion)
        .join_from(occurrence, completion, true())
        .where(col(occurrence.schedule_id) == schedule_id, col(occurrence.ends_at) > since)
        .subquery()
    )
    statement = build_completion_update(found.c, found.c.filled_at)
    await db.exec(
        statement.where(col(Occurrence.id) == found.c.occurrence_id),
        execution_options={"synchronize_session": False},
    )
