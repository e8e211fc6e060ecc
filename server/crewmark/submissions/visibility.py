"""Who may read a submission. Lists, details, media and reports all start from here."""

from uuid import UUID

from sqlalchemy import BindParameter, Boolean, Exists, and_, any_, false, func, not_, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.accounts.models import User
from crewmark.core.principal import Principal, Role
from crewmark.forms.models import FormTemplate
from crewmark.organisations.models import Company, Site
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
                # COALESCE hides this test from the planner's statistics. It nearly repeats the one
                # above, and the product of their selectivities makes it sort instead of scanning
                # the client's index in order.
                func.coalesce(principal.match_sites(Submission.site_id), false(), type_=Boolean),
                col(Submission.status).in_(RELEASED_STATUSES),
                not_(IS_CONFIDENTIAL),
            )


def match_submission_readers(submission_id: UUID | BindParameter[UUID]) -> Exists:
    """The inverse of `select_visible_submissions`, as a condition on the organisation's users."""
    role, company_id = col(User.role), col(User.company_id)
    is_company_active = select(Company.id).where(Company.id == company_id, Company.active)
    is_site_client = select(Site.id).where(
        Site.id == Submission.site_id, Site.client_id == Submission.client_id
    )
    is_company_reader = or_(
        and_(role == Role.VENDOR, company_id == Submission.company_id),
        and_(
            role == Role.CLIENT,
            company_id == Submission.client_id,
            is_site_client.exists(),
            col(Submission.status).in_(RELEASED_STATUSES),
            not_(IS_CONFIDENTIAL),
        ),
    )
    is_reader = or_(
        role == Role.ADMIN,
        and_(role == Role.SUPERVISOR, col(Submission.site_id) == any_(col(User.site_ids))),
        and_(role == Role.EMPLOYEE, col(User.id) == Submission.user_id),
        and_(is_company_reader, is_company_active.correlate(User).exists()),
    )
    return select(Submission.id).where(Submission.id == submission_id, is_reader).exists()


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
