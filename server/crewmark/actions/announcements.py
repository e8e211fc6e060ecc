"""Live events and notifications about corrective actions."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.actions.models import Action
from crewmark.core.live_events import TargetType, announce_change
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import Message, match_recipients, notify_users
from crewmark.organisations.models import Site


async def announce_action(
    db: AsyncSession,
    action: Action,
    notification_type: NotificationType | None = None,
    *,
    person_name: str | None = None,
    actor_id: UUID | None = None,
) -> None:
    """An assignment notifies the assignee; other types notify the creator too. Never the actor."""
    user_ids = [action.assignee_id, action.creator_id]
    announce_change(
        db, action.org_id, TargetType.ACTION, action.id, site_id=action.site_id, user_ids=user_ids
    )
    if notification_type is None:
        return
    if notification_type is NotificationType.ACTION_ASSIGNED:
        user_ids = [action.assignee_id]
    message = Message(
        type=notification_type,
        target_type=TargetType.ACTION,
        target_id=action.id,
        # The description is encrypted at rest, and a notification is not. The inbox adds it.
        subject=(await db.get_one(Site, action.site_id)).name,
        person_name=person_name,
    )
    recipients = match_recipients(user_ids=user_ids, excluded_id=actor_id)
    await notify_users(db, action.org_id, recipients, message)
