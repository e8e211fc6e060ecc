"""Receives a submission and applies its effects on other domains, in one transaction."""

from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentUser
from crewmark.actions.service import create_submitted_actions
from crewmark.core.database import Database
from crewmark.intake.schemas import SubmissionInput
from crewmark.record_links.service import store_links
from crewmark.schedules.completions import build_intake_update
from crewmark.submissions.announcements import announce_submission
from crewmark.submissions.intake import accept_submission
from crewmark.submissions.schemas import SubmissionReceipt
from crewmark.submissions.statements import build_first_revision_insert

INSERT_FIRST_REVISION = build_first_revision_insert(build_intake_update)

router = APIRouter(prefix="/submissions", tags=["submissions"])


@router.post("")
async def create_submission(
    db: Database, principal: CurrentUser, body: SubmissionInput
) -> SubmissionReceipt:
    """Repeating an id, revision and content returns the stored record; other content is a 409."""
    intake = await accept_submission(db, principal, body, INSERT_FIRST_REVISION)
    if intake.is_new:
        await store_links(db, intake)
        await create_submitted_actions(db, intake, body.actions)
        await announce_submission(db, intake)
    return SubmissionReceipt.model_validate(intake.submission)
