"""Accepts submissions, idempotently on their id and revision."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Executable
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import get_now
from crewmark.core.database import add_record, fetch_rows
from crewmark.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from crewmark.core.principal import Principal
from crewmark.forms.definition import FieldType, FormDefinition
from crewmark.forms.evaluation import AnswerEntry, Evaluation, evaluate_answers
from crewmark.forms.queries import get_form_definition
from crewmark.media.models import MediaKind
from crewmark.media.service import MediaReference, attach_media
from crewmark.submissions.models import (
    Submission,
    SubmissionColumns,
    SubmissionRevision,
    SubmissionStatus,
)
from crewmark.submissions.schemas import SubmissionInput
from crewmark.submissions.statements import INSERT_MEDIA_LINKS, PARAMETER_PREFIX

CLOCK_SKEW_THRESHOLD = timedelta(minutes=10)
MEDIA_KINDS = {
    FieldType.PHOTO: MediaKind.PHOTO,
    FieldType.VIDEO: MediaKind.VIDEO,
    FieldType.SIGNATURE: MediaKind.SIGNATURE,
    FieldType.FILE: MediaKind.DOCUMENT,
}


@dataclass(frozen=True)
class Intake:
    """The outcome of one request. `is_new` is False for a retry of a stored revision."""

    submitter: Principal
    submission: SubmissionColumns
    definition: FormDefinition
    evaluation: Evaluation
    is_new: bool


def collect_media_references(entries: list[AnswerEntry]) -> dict[str, MediaReference]:
    references = {}
    for path, field, value in entries:
        if field.type is FieldType.PHOTO:
            for index, media_id in enumerate(value):
                references[f"{path}.{index}"] = MediaReference(UUID(media_id), MediaKind.PHOTO)
        elif field.type in MEDIA_KINDS:
            references[path] = MediaReference(UUID(value), MEDIA_KINDS[field.type])
    return references


def build_revision_columns(body: SubmissionInput, evaluation: Evaluation) -> dict[str, Any]:
    """The columns of `SubmissionRevision`, and those of `Submission` that follow the revision."""
    received_at = get_now()
    return {
        "status": SubmissionStatus.SUBMITTED,
        "revision": body.revision,
        "submitted_at": body.submitted_at,
        "clock_skewed": abs(received_at - body.sent_at) > CLOCK_SKEW_THRESHOLD,
        "score": evaluation.score,
        "flag_count": len(evaluation.flagged_paths),
        "submission_id": body.id,
        "answers": evaluation.answers,
        "started_at": body.started_at,
        "sent_at": body.sent_at,
        "received_at": received_at,
    }


def check_permission(submitter: Principal, definition: FormDefinition, site_id: UUID) -> None:
    if not submitter.has_site(site_id):
        raise ForbiddenError("site_not_assigned", f"the user is not on siteId={site_id}")
    is_form_site = not definition.site_ids or site_id in definition.site_ids
    if submitter.role not in definition.audience_roles or not is_form_site:
        raise ForbiddenError(
            "form_not_available", f"the form is not for role={submitter.role} at siteId={site_id}"
        )


def build_conflict(body: SubmissionInput, reason: str) -> ConflictError:
    return ConflictError("submission_conflict", f"id={body.id} revision={body.revision}: {reason}")


async def insert_submission(
    db: AsyncSession,
    statement: Executable,
    submitter: Principal,
    body: SubmissionInput,
    definition: FormDefinition,
    columns: dict[str, Any],
) -> SubmissionColumns | None:
    """Stores the first revision too. Return None when the id exists.

    A concurrent insert of the id blocks this until it ends.
    """
    columns = {
        **columns,
        "id": body.id,
        "org_id": submitter.org_id,
        "template_id": body.template_id,
        "template_version": body.template_version,
        "site_id": body.site_id,
        "user_id": submitter.id,
        "company_id": submitter.company_id,
        "confidential": definition.confidential,
        "client_signoff": definition.client_signoff,
    }
    parameters = {PARAMETER_PREFIX + name: value for name, value in columns.items()}
    rows = await fetch_rows(db, statement, parameters)
    if not rows:
        raise NotFoundError("Site")
    [(client_id, is_inserted)] = rows
    return SubmissionColumns(**columns, client_id=client_id) if is_inserted else None


async def lock_own_submission(
    db: AsyncSession, submitter: Principal, body: SubmissionInput
) -> Submission:
    statement = select(Submission).where(
        Submission.id == body.id,
        Submission.user_id == submitter.id,
        Submission.template_id == body.template_id,
        Submission.template_version == body.template_version,
        Submission.site_id == body.site_id,
    )
    submission = (await db.exec(statement.with_for_update(key_share=True))).first()
    if submission is None:
        raise build_conflict(body, "no submission by this user, of this form version and site")
    return submission


async def check_same_content(
    db: AsyncSession, body: SubmissionInput, evaluation: Evaluation
) -> None:
    stored = await db.get_one(SubmissionRevision, (body.id, body.revision))
    stored_content = (stored.answers, stored.started_at, stored.submitted_at)
    if stored_content != (evaluation.answers, body.started_at, body.submitted_at):
        raise build_conflict(body, "the stored revision has other content")


async def link_media(
    db: AsyncSession, submitter: Principal, body: SubmissionInput, evaluation: Evaluation
) -> None:
    if references := collect_media_references(evaluation.entries):
        await attach_media(db, submitter, references)
        media_ids = list({reference.id for reference in references.values()})
        parameters = {"media_ids": media_ids, "submission_id": body.id, "revision": body.revision}
        await fetch_rows(db, INSERT_MEDIA_LINKS, parameters)


async def accept_submission(
    db: AsyncSession, submitter: Principal, body: SubmissionInput, insert_statement: Executable
) -> Intake:
    """Validates against the submission's own form version, even if the form is retired by now.

    `insert_statement` comes from `build_first_revision_insert`.
    """
    definition = await get_form_definition(
        db, org_id=submitter.org_id, template_id=body.template_id, version=body.template_version
    )
    evaluation = evaluate_answers(definition.fields, body.answers)
    if violations := evaluation.violations:
        # The violations name the form's fields.
        check_permission(submitter, definition, body.site_id)
        raise InvalidInputError(
            "invalid_answers", f"invalid answers: {', '.join(violations)}", fields=violations
        )
    revision_columns = build_revision_columns(body, evaluation)
    submission = None
    if body.revision == 1:
        submission = await insert_submission(
            db, insert_statement, submitter, body, definition, revision_columns
        )
    if submission is None:
        submission = await lock_own_submission(db, submitter, body)
        if body.revision <= submission.revision:
            await check_same_content(db, body, evaluation)
            return Intake(submitter, submission, definition, evaluation, is_new=False)
        is_rejected = submission.status is SubmissionStatus.REJECTED
        if not is_rejected or body.revision != submission.revision + 1:
            raise build_conflict(body, "only the revision after a rejected one is accepted")
        submission.sqlmodel_update(revision_columns)
        await add_record(db, SubmissionRevision(**revision_columns))
    # Checked after the retry case: a stored revision is confirmed even if access ended since.
    check_permission(submitter, definition, body.site_id)
    await link_media(db, submitter, body, evaluation)
    return Intake(submitter, submission, definition, evaluation, is_new=True)
