"""Stores and reads the record links of submissions."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, insert, or_, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import get_now
from crewmark.core.database import fetch_rows
from crewmark.core.errors import InvalidInputError
from crewmark.core.principal import STAFF_ROLES, Principal, Role
from crewmark.equipment.inspections import record_inspections
from crewmark.forms.definition import FieldType, LinkEntity
from crewmark.forms.evaluation import AnswerEntry, Evaluation, get_selected_options, is_flagged
from crewmark.record_links.names import (
    fetch_record_names,
    match_present_or_departed,
    select_linkable_records,
)
from crewmark.record_links.qualifications import (
    compute_training_warnings,
    fetch_equipment_warnings,
    fetch_qualifications,
)
from crewmark.record_links.schemas import LinkedRecord, QualificationWarning
from crewmark.roster.models import TrainingRecord
from crewmark.submissions.intake import Intake
from crewmark.submissions.models import Submission, SubmissionLink


async def check_links(db: AsyncSession, submitter: Principal, links: list[AnswerEntry]) -> None:
    """Staff may link a record of their sites, even if it has moved or been deactivated since the
    form was filled in. A vendor or client may link only their own company.
    """
    record_ids = {UUID(link.value) for link in links}
    if submitter.role not in STAFF_ROLES:
        record_ids &= {submitter.company_id}
    statement = select_linkable_records(submitter.org_id, record_ids)
    if submitter.role in (Role.SUPERVISOR, Role.EMPLOYEE):
        statement = statement.where(match_present_or_departed(submitter.site_ids))
    rows = await fetch_rows(db, statement)
    known = {(row.entity, row.id) for row in rows}
    if violations := {
        link.path: "unknown_reference"
        for link in links
        if (link.field.link_entity, UUID(link.value)) not in known
    }:
        raise InvalidInputError(
            "invalid_answers", f"unknown linked records: {', '.join(violations)}", fields=violations
        )


async def compute_warnings(
    db: AsyncSession, links: list[AnswerEntry], filled_at: datetime, timezone: str
) -> dict[str, list[QualificationWarning]]:
    """Return the warnings of each link by its path."""
    warnings = {}
    if items := [link for link in links if link.field.link_entity is LinkEntity.EQUIPMENT]:
        item_ids = {UUID(link.value) for link in items}
        by_item = await fetch_equipment_warnings(db, item_ids, filled_at, timezone)
        warnings = {link.path: by_item[UUID(link.value)] for link in items}
    if holders := [link for link in links if link.path not in warnings]:
        day = filled_at.astimezone(ZoneInfo(timezone)).date()
        holder_ids = {UUID(link.value) for link in holders}
        is_held = or_(
            col(TrainingRecord.employee_id).in_(holder_ids),
            col(TrainingRecord.company_id).in_(holder_ids),
        )
        held = await fetch_qualifications(db, day, is_held)
        for path, field, value in holders:
            warnings[path] = compute_training_warnings(field, held[UUID(value)], day)
    return warnings


def collect_failures(evaluation: Evaluation, links: list[AnswerEntry]) -> dict[UUID, list[str]]:
    """Map each linked item to the flagged answers, as text, less those of other group rows."""
    flagged = [entry for entry in evaluation.entries if is_flagged(entry)]
    failures: dict[UUID, list[str]] = {}
    for link in links:
        if link.field.link_entity is LinkEntity.EQUIPMENT:
            row = link.path.rpartition(".")[0]
            failures.setdefault(UUID(link.value), []).extend(
                f"{entry.field.label} ({', '.join(get_selected_options(entry))})"
                for entry in flagged
                if not row or entry.path.rpartition(".")[0] in ("", row)
            )
    return failures


async def store_links(db: AsyncSession, intake: Intake) -> None:
    """Check and store the links with their warnings, then apply an inspection to its items."""
    submitter, submission = intake.submitter, intake.submission
    entries = intake.evaluation.entries
    links = [entry for entry in entries if entry.field.type is FieldType.RECORD_LINK]
    if not links:
        return
    await check_links(db, submitter, links)
    # A device clock that runs ahead must not postpone the next inspection.
    filled_at = min(submission.submitted_at, get_now())
    warnings = await compute_warnings(db, links, filled_at, submitter.timezone)
    rows = [
        {
            "submission_id": submission.id,
            "revision": submission.revision,
            "path": path,
            "entity": field.link_entity,
            "record_id": UUID(value),
            "warnings": [warning.model_dump(mode="json") for warning in warnings[path]],
        }
        for path, field, value in links
    ]
    await db.exec(insert(SubmissionLink), params=rows)
    if failures := collect_failures(intake.evaluation, links):
        await record_inspections(
            db,
            submitter,
            submission_id=submission.id,
            form_id=submission.template_id,
            filled_at=filled_at,
            failures=failures,
        )


async def list_linked_records(
    db: AsyncSession, principal: Principal, submission_id: UUID
) -> list[LinkedRecord]:
    """The links of the current revision of a visible submission. A client gets no warnings."""
    is_current = and_(
        col(Submission.id) == SubmissionLink.submission_id,
        col(Submission.revision) == SubmissionLink.revision,
    )
    statement = (
        select(SubmissionLink)
        .join(Submission, is_current)
        .where(col(Submission.id) == submission_id, col(Submission.org_id) == principal.org_id)
        .order_by(SubmissionLink.path)
    )
    links = await fetch_rows(db, statement)
    names = await fetch_record_names(db, principal.org_id, {link.record_id for link in links})
    return [
        LinkedRecord(
            path=link.path,
            entity=link.entity,
            record_id=link.record_id,
            name=names[link.record_id],
            warnings=[] if principal.role is Role.CLIENT else link.warnings,
        )
        for link in links
    ]
