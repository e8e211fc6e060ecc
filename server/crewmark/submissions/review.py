"""The status machine of a received submission."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import add_record, fetch_record
from crewmark.core.errors import ConflictError, ForbiddenError
from crewmark.core.principal import Principal, Role
from crewmark.submissions.models import Submission, SubmissionDecision, SubmissionStatus
from crewmark.submissions.visibility import select_visible_submissions

# The status that a submission must have for each decision.
REQUIRED_STATUS = {
    SubmissionStatus.APPROVED: SubmissionStatus.SUBMITTED,
    SubmissionStatus.REJECTED: SubmissionStatus.SUBMITTED,
}


def is_reviewer(principal: Principal, submitter_id: UUID) -> bool:
    """Only an admin may decide on their own submission."""
    is_other_supervisor = principal.role is Role.SUPERVISOR and principal.id != submitter_id
    return principal.role is Role.ADMIN or is_other_supervisor


async def decide_submission(
    db: AsyncSession,
    reviewer: Principal,
    submission_id: UUID,
    *,
    revision: int,
    status: SubmissionStatus,
    reason: str | None = None,
) -> Submission:
    statement = select_visible_submissions(reviewer).where(Submission.id == submission_id)
    submission = await fetch_record(db, statement.with_for_update(key_share=True))
    if not is_reviewer(reviewer, submission.user_id):
        raise ForbiddenError("forbidden", f"role={reviewer.role} cannot review this submission")
    if (submission.status, submission.revision) != (REQUIRED_STATUS[status], revision):
        raise ConflictError(
            "already_decided",
            f"the submission has status={submission.status} revision={submission.revision}",
        )
    submission.status = status
    decision = SubmissionDecision(
        submission_id=submission.id,
        revision=revision,
        status=status,
        user_id=reviewer.id,
        reason=reason,
    )
    await add_record(db, decision)
    return submission
