"""The status machine of a received submission."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, literal_column, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import add_record, fetch_record
from crewmark.core.errors import ConflictError, ForbiddenError
from crewmark.core.principal import Principal, Role
from crewmark.media.models import MediaKind
from crewmark.media.service import MediaReference, attach_media
from crewmark.notifications.targets import mark_targets_read
from crewmark.submissions.announcements import announce_decision
from crewmark.submissions.models import (
    Submission,
    SubmissionDecision,
    SubmissionMedia,
    SubmissionStatus,
)
from crewmark.submissions.visibility import select_visible_submissions

# The status that a submission must have for each decision.
REQUIRED_STATUS = {
    SubmissionStatus.APPROVED: SubmissionStatus.SUBMITTED,
    SubmissionStatus.REJECTED: SubmissionStatus.SUBMITTED,
    SubmissionStatus.SIGNED_OFF: SubmissionStatus.APPROVED,
}


def is_permitted(principal: Principal, submission: Submission, status: SubmissionStatus) -> bool:
    """For a submission that `principal` may read. Only an admin may review their own."""
    if status is SubmissionStatus.SIGNED_OFF:
        return principal.role is Role.CLIENT and submission.client_signoff
    is_other_supervisor = principal.role is Role.SUPERVISOR and principal.id != submission.user_id
    return principal.role is Role.ADMIN or is_other_supervisor


def can_decide(principal: Principal, submission: Submission, status: SubmissionStatus) -> bool:
    has_status = submission.status is REQUIRED_STATUS[status]
    return has_status and is_permitted(principal, submission, status)


def match_awaiting(principal: Principal) -> ColumnElement[bool]:
    """The SQL form of `can_decide`, for any decision."""
    match principal.role:
        case Role.ADMIN | Role.SUPERVISOR:
            return and_(
                col(Submission.status) == SubmissionStatus.SUBMITTED,
                true() if principal.role is Role.ADMIN else col(Submission.user_id) != principal.id,
            )
        case Role.CLIENT:
            # A literal, so that a prepared statement can use the partial index.
            is_approved = col(Submission.status) == literal_column("'approved'")
            return and_(col(Submission.client_signoff), is_approved)
        case _:
            return false()


async def attach_signature(
    db: AsyncSession, signer: Principal, submission: Submission, media_id: UUID
) -> None:
    """Makes the signature readable by everyone who may read the submission."""
    reference = MediaReference(media_id, MediaKind.SIGNATURE)
    await attach_media(db, signer, {"signatureMediaId": reference})
    row = {"media_id": media_id, "submission_id": submission.id, "revision": submission.revision}
    await db.exec(insert(SubmissionMedia).values(row).on_conflict_do_nothing())


async def decide_submission(
    db: AsyncSession,
    principal: Principal,
    submission_id: UUID,
    *,
    revision: int,
    status: SubmissionStatus,
    reason: str | None = None,
    signature_media_id: UUID | None = None,
) -> Submission:
    """The row lock makes the second of two concurrent decisions see the first one's status."""
    statement = select_visible_submissions(principal).where(Submission.id == submission_id)
    submission = await fetch_record(db, statement.with_for_update(key_share=True))
    if not is_permitted(principal, submission, status):
        raise ForbiddenError(
            "forbidden", f"role={principal.role} cannot set status={status} on this submission"
        )
    if (submission.status, submission.revision) != (REQUIRED_STATUS[status], revision):
        raise ConflictError(
            "already_signed" if status is SubmissionStatus.SIGNED_OFF else "already_decided",
            f"the submission has status={submission.status} revision={submission.revision}",
        )
    if signature_media_id:
        await attach_signature(db, principal, submission, signature_media_id)
    submission.status = status
    decision = SubmissionDecision(
        submission_id=submission.id,
        revision=revision,
        status=status,
        user_id=principal.id,
        user_name=principal.name,
        reason=reason,
        signature_media_id=signature_media_id,
    )
    await add_record(db, decision)
    await mark_targets_read(db, principal, [submission.id])
    await announce_decision(db, principal, submission)
    return submission
