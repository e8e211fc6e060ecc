"""This process's sockets, fed by one Redis subscription that runs while any is open."""

import asyncio
import logging
import time
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from pydantic import TypeAdapter

from crewmark.core.database import begin_transaction
from crewmark.core.live_events import CHANGE_CHANNEL, Change
from crewmark.core.redis import get_redis
from crewmark.live.connections import CloseCode, Connection, reload_principals
from crewmark.live.delivery import deliver_change
from crewmark.live.schemas import PushEvent, ReadyEvent
from crewmark.notifications.push import PUSH_CHANNEL, PushBatch

SESSION_CHECK_INTERVAL_SECONDS = 5.0
MAX_SOCKETS_PER_USER = 20
READY_MESSAGE = ReadyEvent(type="ready").model_dump_json()
CHANGE_BATCH = TypeAdapter(list[Change])

logger = logging.getLogger(__name__)


class Hub:
    def __init__(self) -> None:
        self.connections: dict[UUID, set[Connection]] = defaultdict(set)
        self.task: asyncio.Task[None] | None = None
        self.is_subscribed = False

    def list_connections(self) -> list[Connection]:
        return [connection for members in self.connections.values() for connection in members]

    @asynccontextmanager
    async def register_connection(self, connection: Connection) -> AsyncIterator[None]:
        principal = connection.principal
        members = self.connections[principal.org_id]
        if sum(member.principal.id == principal.id for member in members) >= MAX_SOCKETS_PER_USER:
            connection.close_socket(CloseCode.TRY_AGAIN_LATER)
        members.add(connection)
        if self.task is None:
            self.task = asyncio.create_task(self.run_subscription())
        elif self.is_subscribed:
            connection.send_message(READY_MESSAGE)
        try:
            yield
        finally:
            members.discard(connection)
            if self.task and not any(self.connections.values()):
                self.task.cancel()
                self.task, self.is_subscribed = None, False

    async def run_subscription(self) -> None:
        try:
            await self.relay_messages()
        except Exception as error:
            # Events may have been lost. The apps reconnect, and refetch when they do.
            logger.warning("live updates were interrupted: %r", error)
            self.task, self.is_subscribed = None, False
            for connection in self.list_connections():
                connection.close_socket(CloseCode.TRY_AGAIN_LATER)

    async def relay_messages(self) -> None:
        async with get_redis().pubsub() as subscription:
            await subscription.subscribe(CHANGE_CHANNEL, PUSH_CHANNEL)
            checked_at = time.monotonic()
            while True:
                message = await subscription.get_message(timeout=SESSION_CHECK_INTERVAL_SECONDS)
                if message and message["type"] == "message":
                    await self.handle_message(message["channel"].decode(), message["data"])
                elif message and message["channel"].decode() == PUSH_CHANNEL:
                    # Also sent when the client has resubscribed by itself after a disconnect.
                    self.confirm_subscription()
                if time.monotonic() - checked_at >= SESSION_CHECK_INTERVAL_SECONDS:
                    checked_at = time.monotonic()
                    async with begin_transaction() as db:
                        await reload_principals(db, self.list_connections())

    def confirm_subscription(self) -> None:
        self.is_subscribed = True
        for connection in self.list_connections():
            connection.send_message(READY_MESSAGE)

    async def handle_message(self, channel: str, data: bytes) -> None:
        if channel == PUSH_CHANNEL:
            await self.deliver_pushes(PushBatch.model_validate_json(data))
            return
        async with begin_transaction() as db:
            for change in CHANGE_BATCH.validate_json(data):
                if connections := self.connections.get(change.org_id):
                    await deliver_change(db, connections, change)

    async def deliver_pushes(self, batch: PushBatch) -> None:
        user_ids = {notification.user_id for notification in batch.notifications}
        recipients = [item for item in self.list_connections() if item.principal.id in user_ids]
        async with begin_transaction() as db:
            await reload_principals(db, recipients)
        sockets = defaultdict(list)
        for connection in recipients:
            sockets[connection.principal.id].append(connection)
        for notification in batch.notifications:
            for connection in sockets[notification.user_id]:
                event = PushEvent(type="push", notification=notification)
                connection.send_message(event.model_dump_json(by_alias=True))


hub = Hub()
