"""Who may read a submission. Lists, details, media and reports all start from here."""

from uuid import UUID

from sqlalchemy import Exists, and_, not_, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.principal import Principal, Role
from crewmark.forms.models import FormTemplate
from crewmark.submissions.models import Submission, SubmissionMedia, SubmissionStatus

RELEASED_STATUSES = (SubmissionStatus.APPROVED, SubmissionStatus.SIGNED_OFF)

# Marking a form confidential also covers the submissions of its earlier versions.
current_form = aliased(FormTemplate)
IS_CONFIDENTIAL = or_(
    col(Submission.confidential),
    select(current_form.id)
    .where(current_form.id == Submission.template_id, current_form.confidential)
    .exists(),
)


def select_visible_submissions(principal: Principal) -> SelectOfScalar[Submission]:
    statement = select(Submission).where(Submission.org_id == principal.org_id)
    match principal.role:
        case Role.ADMIN | Role.SUPERVISOR:
            return statement.where(principal.match_sites(Submission.site_id))
        case Role.EMPLOYEE:
            return statement.where(Submission.user_id == principal.id)
        case Role.VENDOR:
            return statement.where(Submission.company_id == principal.company_id)
        case Role.CLIENT:
            return statement.where(
                Submission.client_id == principal.company_id,
                principal.match_sites(Submission.site_id),
                col(Submission.status).in_(RELEASED_STATUSES),
                not_(IS_CONFIDENTIAL),
            )


def match_submission_media(principal: Principal, media_id: UUID) -> Exists:
    """A client reads the media of the approved revision only."""
    is_attached = and_(
        col(SubmissionMedia.submission_id) == Submission.id,
        col(SubmissionMedia.media_id) == media_id,
    )
    statement = select_visible_submissions(principal).join(SubmissionMedia, is_attached)
    if principal.role is Role.CLIENT:
        statement = statement.where(SubmissionMedia.revision == Submission.revision)
    return statement.exists()
