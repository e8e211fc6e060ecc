"""Structured logs: one JSON object a line, with the id of the request that caused it."""

import logging
import re
import secrets
import time
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

import orjson
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewmark.core.errors import ErrorBody, build_error_response

REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)

logger = logging.getLogger("crewmark.requests")
request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "requestId": request_id.get(),
            "message": record.getMessage(),
            **getattr(record, "details", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            # An exception's text can quote an answer or a row, so only its type and stack are kept.
            entry["error"] = type(error).__name__
            entry["stack"] = "".join(traceback.format_tb(error.__traceback__))
        return orjson.dumps(entry, default=repr).decode()


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("crewmark").setLevel(level)
    # Its lines hold query strings, and with them what users search for.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    """Logs each request without its query or body, and answers an unhandled error with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        proposed_id = Headers(scope=scope).get("x-request-id", "")
        current_id = (
            proposed_id if REQUEST_ID_PATTERN.fullmatch(proposed_id) else secrets.token_hex(8)
        )
        request_id.set(current_id)
        started_at = time.perf_counter()
        status = None

        async def send_with_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", current_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_id)
        except Exception:
            logger.exception("unhandled error")
            # A response that has started is left unfinished, which the client sees as a failure.
            if status is None:
                body = ErrorBody(
                    code="server_error", message=f"see the log of request {current_id}"
                )
                await build_error_response(500, body)(scope, receive, send_with_id)
        details = {
            "method": scope["method"],
            "path": scope["path"],
            "status": status,
            "milliseconds": round((time.perf_counter() - started_at) * 1000, 1),
        }
        logger.info("request", extra={"details": details})
