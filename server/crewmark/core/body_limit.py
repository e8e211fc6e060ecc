"""Gives a refusal of an oversized body the API's error format."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewmark.core.errors import ErrorBody, TooLargeError, build_error_response


class BodyLimitErrorMiddleware:
    """For a Content-Length past `max_body_size`, Starlette sends plain text, past any handler."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_as_json(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_refusal(message):
                is_replaced = True
                length = Headers(scope=scope).get("content-length")
                body = ErrorBody(
                    code="too_large", message=f"Content-Length={length} is over the route's limit"
                )
                await build_error_response(TooLargeError.status_code, body)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_as_json)


def is_plain_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == TooLargeError.status_code
        and Headers(raw=message["headers"]).get("content-type") != "application/json"
    )
