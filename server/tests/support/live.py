"""An in-process client of the `/live` WebSocket."""

import asyncio
import json
from contextlib import asynccontextmanager
from uuid import UUID

from crewmark.core.database import begin_transaction
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.redis import wait_for_pending_operations

RECEIVE_TIMEOUT_SECONDS = 20
# No route announces an id-less archive change to one user, so it can mark the end of a stream.
END_MARKER = {"type": "change", "targetType": "archive", "targetId": None}


class LiveSocket:
    def __init__(self, client):
        self.client = client
        self.to_server = asyncio.Queue()
        self.from_server = asyncio.Queue()

    async def receive_event(self):
        """Return the next event, or `{"closed": code}`."""
        message = await asyncio.wait_for(self.from_server.get(), RECEIVE_TIMEOUT_SECONDS)
        return json.loads(message["text"]) if "text" in message else {"closed": message["code"]}

    async def collect_events(self):
        """Return every event that the changes so far have caused, without waiting for silence."""
        await wait_for_pending_operations()
        user = self.client.user
        async with begin_transaction() as db:
            announce_change(
                db, UUID(user["orgId"]), TargetType.ARCHIVE, user_ids=[UUID(user["id"])]
            )
        events = []
        while (event := await self.receive_event()) != END_MARKER:
            events.append(event)
        return events


@asynccontextmanager
async def connect_socket(client, greeting):
    socket = LiveSocket(client)
    socket.to_server.put_nowait({"type": "websocket.connect"})
    socket.to_server.put_nowait({"type": "websocket.receive", "text": greeting})
    scope = {"type": "websocket", "path": "/live", "headers": [], "query_string": b""}
    task = asyncio.create_task(client.app(scope, socket.to_server.get, socket.from_server.put))
    try:
        assert (await socket.from_server.get())["type"] == "websocket.accept"
        yield socket
    finally:
        socket.to_server.put_nowait({"type": "websocket.disconnect", "code": 1000})
        await task


@asynccontextmanager
async def open_socket(client):
    """Connect as `client`'s user. Changes made before this call are not delivered."""
    await wait_for_pending_operations()
    token = client.headers["Authorization"].removeprefix("Bearer ")
    async with connect_socket(client, json.dumps({"token": token})) as socket:
        assert await socket.receive_event() == {"type": "ready"}
        yield socket
