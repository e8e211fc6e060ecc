from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from crewmark.accounts.dependencies import CurrentUser
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.submissions import details, queries, review
from crewmark.submissions.filters import SubmissionFilter, parse_submission_filter
from crewmark.submissions.models import SubmissionStatus
from crewmark.submissions.schemas import (
    DecisionInput,
    RejectionInput,
    SignoffInput,
    SubmissionCounts,
    SubmissionDetail,
    SubmissionReceipt,
    SubmissionSummary,
    SubmittedForm,
)

router = APIRouter(prefix="/submissions", tags=["submissions"])


@router.get("")
async def list_submissions(
    db: Database,
    principal: CurrentUser,
    filters: Annotated[SubmissionFilter, Depends(parse_submission_filter)],
    paging: Paging,
) -> Page[SubmissionSummary]:
    return await queries.list_submissions(db, principal, filters, paging)


@router.get("/counts")
async def count_submissions(db: Database, principal: CurrentUser) -> SubmissionCounts:
    return await queries.count_submissions(db, principal)


@router.get("/forms")
async def list_submitted_forms(
    db: Database, principal: CurrentUser, paging: Paging
) -> Page[SubmittedForm]:
    """The forms of which the caller can read a submission, retired ones included."""
    return await queries.list_submitted_forms(db, principal, paging)


@router.get("/{id}")
async def get_submission(db: Database, principal: CurrentUser, id: UUID) -> SubmissionDetail:
    return await details.get_submission(db, principal, id)


@router.post("/{id}/approve")
async def approve_submission(
    db: Database, principal: CurrentUser, id: UUID, body: DecisionInput
) -> SubmissionReceipt:
    submission = await review.decide_submission(
        db, principal, id, revision=body.revision, status=SubmissionStatus.APPROVED
    )
    return SubmissionReceipt.model_validate(submission)


@router.post("/{id}/reject")
async def reject_submission(
    db: Database, principal: CurrentUser, id: UUID, body: RejectionInput
) -> SubmissionReceipt:
    submission = await review.decide_submission(
        db,
        principal,
        id,
        revision=body.revision,
        status=SubmissionStatus.REJECTED,
        reason=body.reason,
    )
    return SubmissionReceipt.model_validate(submission)


@router.post("/{id}/signoff")
async def sign_off_submission(
    db: Database, principal: CurrentUser, id: UUID, body: SignoffInput
) -> SubmissionReceipt:
    submission = await review.decide_submission(
        db,
        principal,
        id,
        revision=body.revision,
        status=SubmissionStatus.SIGNED_OFF,
        signature_media_id=body.signature_media_id,
    )
    return SubmissionReceipt.model_validate(submission)
