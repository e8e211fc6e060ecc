"""The live events and notifications that a submission causes."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Executable, String, all_, and_, any_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.database import UUID_ARRAY, mark_prepared
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import Principal, Role
from crewmark.forms.definition import FormDefinition, Trigger, TriggerEvent
from crewmark.forms.evaluation import AnswerEntry
from crewmark.forms.queries import get_form_definition
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import Message, build_notification_insert, send_notifications
from crewmark.submissions.intake import Intake
from crewmark.submissions.models import (
    Submission,
    SubmissionColumns,
    SubmissionDecision,
    SubmissionStatus,
)
from crewmark.submissions.visibility import match_submission_readers

CHECKBOX_TEXTS = {True: ("true", "yes"), False: ("false", "no")}
IS_OTHER_READER = and_(
    col(User.id) != bindparam("actor_id"), match_submission_readers(bindparam("submission_id"))
)
NOTIFY_ROLES = mark_prepared(
    build_notification_insert(
        and_(
            col(User.role) == any_(bindparam("roles", type_=ARRAY(String))),
            col(User.id) != all_(bindparam("excluded_ids", type_=UUID_ARRAY)),
            IS_OTHER_READER,
        )
    )
)


@dataclass(frozen=True)
class SubmissionEvent:
    """Something that `actor` did to `submission`, in the transaction `db`."""

    db: AsyncSession
    actor: Principal
    submission: SubmissionColumns
    definition: FormDefinition

    def publish_change(self) -> None:
        submission = self.submission
        announce_change(
            self.db,
            submission.org_id,
            TargetType.SUBMISSION,
            submission.id,
            site_id=submission.site_id,
            user_ids=[submission.user_id],
        )

    async def send_notifications(
        self, notification_type: NotificationType, statement: Executable, **parameters: Any
    ) -> list[UUID]:
        message = Message(
            type=notification_type,
            target_type=TargetType.SUBMISSION,
            target_id=self.submission.id,
            subject=self.definition.title,
            person_name=self.actor.name,
        )
        parameters |= {"actor_id": self.actor.id, "submission_id": self.submission.id}
        return await send_notifications(
            self.db, self.submission.org_id, statement, message, **parameters
        )

    async def notify_readers(
        self, notification_type: NotificationType, recipients: ColumnElement[bool]
    ) -> list[UUID]:
        """Notifies the users that `recipients` matches, less the actor and any non-reader."""
        statement = build_notification_insert(and_(recipients, IS_OTHER_READER))
        return await self.send_notifications(notification_type, statement)

    async def notify_roles(
        self, notification_type: NotificationType, roles: set[Role], excluded_ids: list[UUID]
    ) -> list[UUID]:
        if not roles:
            return []
        return await self.send_notifications(
            notification_type,
            NOTIFY_ROLES,
            roles=[role.value for role in roles],
            excluded_ids=excluded_ids,
        )

    def get_trigger_roles(self, on_event: TriggerEvent) -> set[Role]:
        return {item.notify_role for item in self.definition.triggers if item.on_event is on_event}


async def create_event(
    db: AsyncSession, actor: Principal, submission: Submission
) -> SubmissionEvent:
    definition = await get_form_definition(
        db,
        org_id=submission.org_id,
        template_id=submission.template_id,
        version=submission.template_version,
    )
    return SubmissionEvent(db, actor, submission, definition)


def is_value_equal(value: Any, expected: str) -> bool:
    """Compares an answer with a trigger's `equals`, which is text for every field type."""
    if isinstance(value, list):
        return any(is_value_equal(item, expected) for item in value)
    if isinstance(value, bool):
        return expected.casefold() in CHECKBOX_TEXTS[value]
    if isinstance(value, int | float):
        try:
            return float(expected) == value
        except ValueError:
            return False
    return isinstance(value, str) and value.strip().casefold() == expected.casefold()


def is_answer_trigger_met(trigger: Trigger, entries: list[AnswerEntry]) -> bool:
    """Any row of a repeating group can meet it. Without `equals`, any answer does."""
    return trigger.on_event is TriggerEvent.FIELD_VALUE and any(
        not trigger.equals or is_value_equal(entry.value, trigger.equals)
        for entry in entries
        if entry.field.key == trigger.field_key
    )


async def request_review(event: SubmissionEvent) -> list[UUID]:
    """Asks the admins when the site has no supervisor other than the submitter."""
    role = event.definition.approver_role
    if role is None:
        return []
    asked_ids = await event.notify_roles(NotificationType.REVIEW_REQUESTED, {role}, [])
    if asked_ids or role is Role.ADMIN:
        return asked_ids
    return await event.notify_roles(NotificationType.REVIEW_REQUESTED, {Role.ADMIN}, [])


async def announce_submission(db: AsyncSession, intake: Intake) -> None:
    """A form without an approver or triggers costs no SQL statement here."""
    event = SubmissionEvent(db, intake.submitter, intake.submission, intake.definition)
    event.publish_change()
    asked_ids = await request_review(event)
    submitted_roles = event.get_trigger_roles(TriggerEvent.SUBMITTED)
    await event.notify_roles(NotificationType.TRIGGER_SUBMITTED, submitted_roles, asked_ids)
    answer_roles = {
        trigger.notify_role
        for trigger in intake.definition.triggers
        if is_answer_trigger_met(trigger, intake.evaluation.entries)
    }
    await event.notify_roles(NotificationType.TRIGGER_ANSWER, answer_roles, [])


def match_participants(submission: Submission) -> ColumnElement[bool]:
    """The submitter and everyone who made a decision on the submission."""
    decider_ids = select(SubmissionDecision.user_id).where(
        SubmissionDecision.submission_id == submission.id
    )
    return (col(User.id) == submission.user_id) | col(User.id).in_(decider_ids)


async def announce_decision(db: AsyncSession, actor: Principal, submission: Submission) -> None:
    event = await create_event(db, actor, submission)
    event.publish_change()
    is_submitter = col(User.id) == submission.user_id
    match submission.status:
        case SubmissionStatus.APPROVED:
            await event.notify_readers(NotificationType.SUBMISSION_APPROVED, is_submitter)
            if submission.client_signoff:
                await event.notify_roles(NotificationType.SIGNOFF_REQUESTED, {Role.CLIENT}, [])
        case SubmissionStatus.REJECTED:
            await event.notify_readers(NotificationType.SUBMISSION_REJECTED, is_submitter)
            roles = event.get_trigger_roles(TriggerEvent.REJECTED)
            await event.notify_roles(NotificationType.TRIGGER_REJECTED, roles, [submission.user_id])
        case SubmissionStatus.SIGNED_OFF:
            participants = match_participants(submission)
            await event.notify_readers(NotificationType.SUBMISSION_SIGNED_OFF, participants)
