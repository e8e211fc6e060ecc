"""Raises, edits and closes corrective actions."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.actions.announcements import announce_action
from crewmark.actions.models import Action, ActionStatus
from crewmark.actions.schemas import ActionClosure, ActionInput, ActionUpdate, SubmittedAction
from crewmark.actions.visibility import is_action_editor, select_visible_actions
from crewmark.core.clock import get_now
from crewmark.core.database import fetch_record, fetch_rows
from crewmark.core.errors import ConflictError, ForbiddenError
from crewmark.core.principal import STAFF_ROLES, Principal
from crewmark.forms.definition import FormDefinition, LinkEntity
from crewmark.forms.queries import get_form_definition
from crewmark.media.models import MediaKind
from crewmark.media.service import MediaReference, attach_media
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import match_recipients
from crewmark.notifications.targets import mark_targets_read
from crewmark.organisations.models import Site
from crewmark.organisations.references import build_reference_error
from crewmark.organisations.visibility import select_visible_sites
from crewmark.submissions.intake import Intake
from crewmark.submissions.models import Submission, SubmissionColumns, SubmissionLink
from crewmark.submissions.visibility import select_visible_submissions


async def is_assignable(db: AsyncSession, action: Action, user_id: UUID) -> bool:
    is_site_staff = match_recipients(roles=STAFF_ROLES, site_ids=[action.site_id])
    statement = select(User.id).where(User.id == user_id, User.org_id == action.org_id)
    return bool(await fetch_rows(db, statement.where(User.active, is_site_staff)))


async def attach_photos(db: AsyncSession, owner: Principal, photo_ids: list[UUID]) -> None:
    references = {
        f"photoIds.{index}": MediaReference(photo_id, MediaKind.PHOTO)
        for index, photo_id in enumerate(photo_ids)
    }
    await attach_media(db, owner, references)


def find_field_label(definition: FormDefinition, path: str) -> str:
    fields = {field.key: field for field in definition.fields}
    match path.split("."):
        case [key] if key in fields:
            return fields[key].label
        case [group_key, index, key] if group_key in fields and index.isdecimal():
            labels = {field.key: field.label for field in fields[group_key].fields or []}
            if key in labels:
                return labels[key]
    raise build_reference_error("answerPath")


async def find_equipment_id(
    db: AsyncSession, submission: SubmissionColumns, path: str
) -> UUID | None:
    """Prefers the link in the group row of `path`, then a link outside any group."""
    statement = select(SubmissionLink.path, SubmissionLink.record_id).where(
        SubmissionLink.submission_id == submission.id,
        SubmissionLink.revision == submission.revision,
        SubmissionLink.entity == LinkEntity.EQUIPMENT,
    )
    links = await db.exec(statement.order_by(col(SubmissionLink.path).desc()))
    ids_by_row = {link_path.rpartition(".")[0]: record_id for link_path, record_id in links}
    return ids_by_row.get(path.rpartition(".")[0], ids_by_row.get(""))


async def build_source_columns(
    db: AsyncSession, submission: SubmissionColumns, path: str | None
) -> dict[str, Any]:
    definition = await get_form_definition(
        db,
        org_id=submission.org_id,
        template_id=submission.template_id,
        version=submission.template_version,
    )
    return {
        "site_id": submission.site_id,
        "submission_id": submission.id,
        "answer_label": find_field_label(definition, path) if path else None,
        "equipment_id": await find_equipment_id(db, submission, path or ""),
    }


async def insert_action(db: AsyncSession, creator: Principal, columns: dict[str, Any]) -> None:
    """Does nothing when the id is of an action that `creator` raised earlier."""
    action = Action(**columns, org_id=creator.org_id, creator_id=creator.id)
    # The assignee may have left while the action was queued, which must not lose the action.
    if not await is_assignable(db, action, action.assignee_id):
        action.assignee_id = creator.id
    statement = insert(Action).values(action.model_dump()).on_conflict_do_nothing()
    if not await fetch_rows(db, statement.returning(col(Action.id))):
        if (await db.get_one(Action, action.id)).creator_id != creator.id:
            raise ConflictError("action_conflict", f"id={action.id} is used by another action")
        return
    await attach_photos(db, creator, action.photo_ids)
    await announce_action(
        db, action, NotificationType.ACTION_ASSIGNED, person_name=creator.name, actor_id=creator.id
    )


async def create_action(db: AsyncSession, creator: Principal, body: ActionInput) -> None:
    columns = body.model_dump()
    if body.submission_id:
        submissions = select_visible_submissions(creator).where(Submission.id == body.submission_id)
        submission = await fetch_record(db, submissions.where(Submission.site_id == body.site_id))
        columns |= await build_source_columns(db, submission, body.answer_path)
    elif body.answer_path:
        raise build_reference_error("answerPath")
    else:
        await fetch_record(db, select_visible_sites(creator).where(Site.id == body.site_id))
    await insert_action(db, creator, columns)


async def create_submitted_actions(
    db: AsyncSession, intake: Intake, bodies: Sequence[SubmittedAction]
) -> None:
    """Call it after the submission's links are stored."""
    for body in bodies:
        intake.submitter.require_role(*STAFF_ROLES)
        source_columns = await build_source_columns(db, intake.submission, body.answer_path)
        await insert_action(db, intake.submitter, body.model_dump() | source_columns)


async def lock_action(db: AsyncSession, principal: Principal, action_id: UUID) -> Action:
    statement = select_visible_actions(principal).where(Action.id == action_id)
    return await fetch_record(db, statement.with_for_update(key_share=True))


def check_open(action: Action) -> None:
    if action.status is not ActionStatus.OPEN:
        raise ConflictError("action_closed", f"id={action.id} has status={action.status}")


async def update_action(
    db: AsyncSession, editor: Principal, action_id: UUID, body: ActionUpdate
) -> None:
    action = await lock_action(db, editor, action_id)
    if not is_action_editor(editor, site_id=action.site_id, creator_id=action.creator_id):
        raise ForbiddenError("forbidden", "only the creator or a manager of the site may edit")
    check_open(action)
    is_reassigned = body.assignee_id != action.assignee_id
    if is_reassigned and not await is_assignable(db, action, body.assignee_id):
        raise build_reference_error("assigneeId")
    if is_reassigned or body.due_on != action.due_on:
        action.overdue_notified = False
    action.sqlmodel_update(body.model_dump())
    notification_type = NotificationType.ACTION_ASSIGNED if is_reassigned else None
    await announce_action(
        db, action, notification_type, person_name=editor.name, actor_id=editor.id
    )


async def close_action(
    db: AsyncSession, closer: Principal, action_id: UUID, body: ActionClosure
) -> None:
    action = await lock_action(db, closer, action_id)
    closure = {
        "closer_id": closer.id,
        "closing_note": body.note,
        "closing_photo_ids": body.photo_ids,
    }
    is_retry = action.model_dump(include=set(closure)) == closure
    if is_retry:
        return
    check_open(action)
    await attach_photos(db, closer, body.photo_ids)
    action.sqlmodel_update({**closure, "status": ActionStatus.CLOSED, "closed_at": get_now()})
    await mark_targets_read(db, closer, [action.id])
    await announce_action(
        db, action, NotificationType.ACTION_CLOSED, person_name=closer.name, actor_id=closer.id
    )
