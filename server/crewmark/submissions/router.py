from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from crewmark.accounts.dependencies import CurrentUser
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.core.schemas import OptionalLine
from crewmark.submissions import queries, review
from crewmark.submissions.models import SubmissionStatus
from crewmark.submissions.schemas import (
    DecisionInput,
    RejectionInput,
    SubmissionDetail,
    SubmissionReceipt,
    SubmissionSummary,
)

router = APIRouter(prefix="/submissions", tags=["submissions"])


async def parse_submission_filter(
    status: SubmissionStatus | None = None,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    user_id: Annotated[UUID | None, Query(alias="userId")] = None,
    search: OptionalLine = "",
) -> queries.SubmissionFilter:
    return queries.SubmissionFilter(status, site_id, user_id, search)


@router.get("")
async def list_submissions(
    db: Database,
    principal: CurrentUser,
    filters: Annotated[queries.SubmissionFilter, Depends(parse_submission_filter)],
    paging: Paging,
) -> Page[SubmissionSummary]:
    return await queries.list_submissions(db, principal, filters, paging)


@router.get("/{id}")
async def get_submission(db: Database, principal: CurrentUser, id: UUID) -> SubmissionDetail:
    return await queries.get_submission(db, principal, id)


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
