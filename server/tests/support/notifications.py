from uuid import UUID, uuid4

from crewmark.core.database import begin_transaction
from crewmark.core.live_events import TargetType
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import Message, match_recipients, notify_users


async def send_notification(sender, *, deduplication_key=None, **recipients):
    message = Message(
        type=NotificationType.NEWS_POSTED,
        target_type=TargetType.NEWS,
        target_id=uuid4(),
        subject="Gate closed",
        deduplication_key=deduplication_key,
    )
    recipients = recipients or {"user_ids": [UUID(sender.user["id"])]}
    async with begin_transaction() as db:
        user_ids = await notify_users(
            db, UUID(sender.user["orgId"]), match_recipients(**recipients), message
        )
    return {str(user_id) for user_id in user_ids}
