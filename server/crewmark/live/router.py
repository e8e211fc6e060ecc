import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from crewmark.accounts.sessions import TokenAudience, decode_token, load_principal
from crewmark.core.database import begin_transaction
from crewmark.core.errors import UnauthorizedError
from crewmark.live.connections import CloseCode, Connection
from crewmark.live.hub import hub
from crewmark.live.schemas import LiveEvent, LiveGreeting

GREETING_TIMEOUT_SECONDS = 10

router = APIRouter()
# OpenAPI cannot describe a WebSocket, so its messages are declared as webhooks.
webhooks = APIRouter()


@webhooks.post("live-greeting")
def describe_live_greeting(body: LiveGreeting) -> None:
    """The first message that a client sends on the `/live` WebSocket."""


@webhooks.post("live-event")
def describe_live_event(body: LiveEvent) -> None:
    """Each message that the server sends on the `/live` WebSocket."""


async def authenticate_socket(websocket: WebSocket) -> Connection | None:
    try:
        async with asyncio.timeout(GREETING_TIMEOUT_SECONDS):
            message = await websocket.receive()
        greeting = LiveGreeting.model_validate_json(message.get("text") or "")
        session_id = decode_token(greeting.token, TokenAudience.API)
        async with begin_transaction() as db:
            return Connection(session_id, await load_principal(db, session_id))
    except (TimeoutError, ValidationError, UnauthorizedError):
        return None


async def forward_messages(websocket: WebSocket, connection: Connection) -> None:
    while isinstance(message := await connection.outgoing.get(), str):
        await websocket.send_text(message)
    await websocket.close(message)


@router.websocket("/live")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    connection = await authenticate_socket(websocket)
    if connection is None:
        # RuntimeError means that the client has already gone.
        with suppress(WebSocketDisconnect, RuntimeError):
            await websocket.close(CloseCode.UNAUTHORIZED)
        return
    async with hub.register_connection(connection):
        sender = asyncio.create_task(forward_messages(websocket, connection))
        try:
            # The client sends nothing more, so this returns when the socket closes.
            await websocket.receive()
        finally:
            sender.cancel()
            await asyncio.gather(sender, return_exceptions=True)
