from pydantic import Field

from crewmark.core.schemas import ApiModel
from crewmark.notifications.schemas import NotificationOutput


class InboxItem(NotificationOutput):
    action_description: str | None = Field(
        description="Set when the target is an action that the caller may still read."
    )


class PushTokenInput(ApiModel):
    token: str = Field(pattern=r"^[!-~]{1,4096}$")


class UnreadCount(ApiModel):
    count: int
