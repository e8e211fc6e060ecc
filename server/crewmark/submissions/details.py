"""One submission, with only what the caller may read of it."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.database import fetch_record
from crewmark.core.principal import Principal, Role
from crewmark.forms.queries import get_form_definition
from crewmark.organisations.models import Company, Site
from crewmark.submissions.location import Location, find_location
from crewmark.submissions.models import (
    Submission,
    SubmissionDecision,
    SubmissionRevision,
    SubmissionStatus,
)
from crewmark.submissions.review import can_decide
from crewmark.submissions.schemas import EarlierRevision, HistoryEntry, SubmissionDetail
from crewmark.submissions.visibility import IS_CONFIDENTIAL, select_visible_submissions


async def get_visible_submission(
    db: AsyncSession, principal: Principal, submission_id: UUID
) -> Submission:
    statement = select_visible_submissions(principal).where(Submission.id == submission_id)
    return await fetch_record(db, statement)


async def list_revisions(
    db: AsyncSession, principal: Principal, submission: Submission
) -> list[SubmissionRevision]:
    """Oldest first. A client gets the approved revision only."""
    first_revision = submission.revision if principal.role is Role.CLIENT else 1
    statement = select(SubmissionRevision).where(
        SubmissionRevision.submission_id == submission.id,
        col(SubmissionRevision.revision).between(first_revision, submission.revision),
    )
    return list(await db.exec(statement.order_by(col(SubmissionRevision.revision))))


async def list_history(
    db: AsyncSession, revisions: list[SubmissionRevision], submitter_name: str
) -> list[HistoryEntry]:
    """The receipt of each of `revisions` and the decisions on it, oldest first."""
    statement = select(SubmissionDecision).where(
        SubmissionDecision.submission_id == revisions[0].submission_id,
        col(SubmissionDecision.revision).between(revisions[0].revision, revisions[-1].revision),
    )
    receipts = [
        HistoryEntry(
            revision=revision.revision,
            status=SubmissionStatus.SUBMITTED,
            user_name=submitter_name,
            reason=None,
            at=revision.received_at,
        )
        for revision in revisions
    ]
    decisions = [
        HistoryEntry(**decision.model_dump(), at=decision.decided_at)
        for decision in await db.exec(statement.order_by(col(SubmissionDecision.decided_at)))
    ]
    return sorted(receipts + decisions, key=lambda entry: entry.revision)


async def is_confidential(db: AsyncSession, submission_id: UUID) -> bool:
    statement = select(Submission.id).where(Submission.id == submission_id, IS_CONFIDENTIAL)
    return (await db.exec(statement)).first() is not None


async def get_submission(
    db: AsyncSession, principal: Principal, submission_id: UUID
) -> SubmissionDetail:
    submission = await get_visible_submission(db, principal, submission_id)
    names = (
        select(Site, User.name, Company.name)
        .select_from(Site)
        .join(User, col(User.id) == submission.user_id)
        .outerjoin(Company, col(Company.id) == submission.company_id)
        .where(Site.id == submission.site_id)
    )
    site, user_name, company_name = (await db.exec(names)).one()
    revisions = await list_revisions(db, principal, submission)
    history = await list_history(db, revisions, user_name)
    *earlier, current = revisions
    definition = await get_form_definition(
        db,
        org_id=principal.org_id,
        template_id=submission.template_id,
        version=submission.template_version,
    )
    location = find_location(definition.fields, current.answers, site)
    offset = location.offset if location else None
    has_signer = submission.client_id is not None and submission.client_id == site.client_id
    return SubmissionDetail(
        **submission.model_dump(),
        **current.model_dump(include={"answers", "started_at", "sent_at", "received_at"}),
        title=definition.title,
        fields=definition.fields,
        site_name=site.name,
        user_name=user_name,
        company_name=company_name,
        reject_reason=history[-1].reason,
        history=history,
        earlier_revisions=[EarlierRevision.model_validate(revision) for revision in earlier],
        gps_lat=location.fix.lat if location else None,
        gps_lng=location.fix.lng if location else None,
        gps_accuracy_m=location.fix.accuracy_m if location else None,
        site_distance_m=offset.distance_m if offset else None,
        site_direction=offset.direction if offset else None,
        is_awaiting_signoff=submission.status is SubmissionStatus.APPROVED
        and submission.client_signoff
        and has_signer
        and not await is_confidential(db, submission.id),
        can_review=can_decide(principal, submission, SubmissionStatus.APPROVED),
        can_sign_off=can_decide(principal, submission, SubmissionStatus.SIGNED_OFF),
    )


async def load_location(db: AsyncSession, detail: SubmissionDetail) -> Location | None:
    return find_location(detail.fields, detail.answers, await db.get_one(Site, detail.site_id))
