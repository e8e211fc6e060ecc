"""Conditional GET: a JSON body that the client already holds is answered with an empty 304."""

from hashlib import sha256

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

ETAG_LENGTH = 32


class EtagMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] != "GET":
            await self.app(scope, receive, send)
            return
        held_start: Message | None = None

        async def send_conditionally(message: Message) -> None:
            nonlocal held_start
            if message["type"] == "http.response.start" and message["status"] == 200:
                headers = Headers(raw=message["headers"])
                # A streamed response has no length; any other arrives in one message.
                if (
                    headers.get("content-type") == "application/json"
                    and "content-length" in headers
                ):
                    held_start = message
                    return
            if held_start is not None:
                message = await send_start(scope, send, held_start, message)
                held_start = None
            await send(message)

        await self.app(scope, receive, send_conditionally)


async def send_start(scope: Scope, send: Send, start: Message, body: Message) -> Message:
    """Send `start` with the ETag of `body`, and return the body message to follow it."""
    etag = f'W/"{sha256(body["body"]).hexdigest()[:ETAG_LENGTH]}"'
    headers = MutableHeaders(scope=start)
    headers["ETag"] = etag
    # The app revalidates by itself. An HTTP cache would keep records after sign-out.
    headers["Cache-Control"] = "no-store"
    if Headers(scope=scope).get("if-none-match") == etag:
        del headers["Content-Length"]
        start, body = {**start, "status": 304}, {**body, "body": b""}
    await send(start)
    return body
