from datetime import datetime
from uuid import UUID

from crewmark.core.live_events import TargetType
from crewmark.core.schemas import ApiModel
from crewmark.notifications.models import NotificationType


class NotificationOutput(ApiModel):
    """A push carries this through Redis, so it holds nothing that is encrypted at rest."""

    id: UUID
    user_id: UUID
    type: NotificationType
    target_type: TargetType
    target_id: UUID
    subject: str
    person_name: str | None
    day_count: int | None
    created_at: datetime
    read_at: datetime | None
