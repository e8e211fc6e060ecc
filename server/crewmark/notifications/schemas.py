from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewmark.core.live_events import TargetType
from crewmark.core.schemas import ApiModel
from crewmark.notifications.models import NotificationType


class NotificationOutput(ApiModel):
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


class PushTokenInput(ApiModel):
    token: str = Field(pattern=r"^[!-~]{1,4096}$")


class UnreadCount(ApiModel):
    count: int
