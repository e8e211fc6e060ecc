"""The messages of the `/live` WebSocket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from crewmark.core.live_events import TargetType
from crewmark.core.schemas import ApiModel
from crewmark.notifications.schemas import NotificationOutput


class LiveGreeting(ApiModel):
    """The client's first and only message. A token in the URL would reach proxy logs."""

    token: str


class ReadyEvent(ApiModel):
    """Changes from now on are delivered; the client refetches what it may have missed."""

    type: Literal["ready"]


class ChangeEvent(ApiModel):
    type: Literal["change"]
    target_type: TargetType
    target_id: UUID | None


class PushEvent(ApiModel):
    type: Literal["push"]
    notification: NotificationOutput


class LiveEvent(
    RootModel[Annotated[ReadyEvent | ChangeEvent | PushEvent, Field(discriminator="type")]]
):
    pass
