"""Finds the submission that completes an occurrence."""

from typing import Any

from sqlalchemy import CompoundSelect, Integer, Select, any_, literal_column, or_, select, union_all
from sqlmodel import col

from crewmark.submissions.models import Submission, SubmissionRevision

# A literal, because the planner cannot match a parameter to a partial index.
FIRST_REVISION = literal_column("1", Integer)


def select_completion(occurrence: Any) -> CompoundSelect[Any]:
    """Select the earliest submission that counts for a row of the enclosing query.

    `occurrence` is a column collection with `form_id`, `user_id`, `company_id`, `site_ids`,
    `starts_at` and `ends_at`. A submission counts for the period in which its first revision was
    filled, whenever it arrived and whatever its review decided. Each branch has its own index.
    """
    submitted_at = col(Submission.submitted_at)
    is_assignee = col(Submission.user_id) == occurrence.user_id

    def select_filled(filled_at: Any) -> Select[*tuple[Any, ...]]:
        return (
            select(col(Submission.id), col(Submission.site_id), filled_at.label("filled_at"))
            .where(
                col(Submission.template_id) == occurrence.form_id,
                col(Submission.site_id) == any_(occurrence.site_ids),
                or_(
                    occurrence.company_id.is_(None),
                    col(Submission.company_id) == occurrence.company_id,
                ),
                filled_at >= occurrence.starts_at,
                filled_at < occurrence.ends_at,
            )
            .correlate_except(Submission, SubmissionRevision)
        )

    unrevised = select_filled(submitted_at).where(col(Submission.revision) == FIRST_REVISION)
    is_first_revision = (col(SubmissionRevision.submission_id) == Submission.id) & (
        col(SubmissionRevision.revision) == FIRST_REVISION
    )
    resubmitted = (
        select_filled(col(SubmissionRevision.submitted_at))
        .join_from(Submission, SubmissionRevision, is_first_revision)
        .where(
            col(Submission.revision) > FIRST_REVISION,
            submitted_at >= occurrence.starts_at,
            or_(occurrence.user_id.is_(None), is_assignee),
        )
    )
    branches = union_all(
        unrevised.where(occurrence.user_id.is_not(None), is_assignee),
        unrevised.where(occurrence.user_id.is_(None)),
        resubmitted,
    )
    return branches.order_by("filled_at").limit(1)
