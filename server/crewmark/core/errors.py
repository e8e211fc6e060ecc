"""Domain exceptions and their mapping to the `{code, message, fields?}` response body."""

import logging
from http import HTTPStatus
from typing import ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from crewmark.core.schemas import ApiModel

MAX_REPORTED_FIELDS = 100

logger = logging.getLogger(__name__)


class ErrorBody(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class DomainError(Exception):
    """`code` selects the text that the app shows; `fields` maps a field path to its own code."""

    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, fields=fields)
        self.headers = headers


class UnauthorizedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, resource: str) -> None:
        super().__init__("not_found", f"{resource} not found")


class ConflictError(DomainError):
    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class UnsupportedTypeError(DomainError):
    status_code = 415


class InvalidInputError(DomainError):
    status_code = 422


class RateLimitedError(DomainError):
    status_code = 429


def build_error_response(
    status_code: int, body: ErrorBody, headers: dict[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error.status_code, error.body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The default handler echoes the input, which can hold answers and passwords.
        details = {
            ".".join(map(str, detail["loc"][1:])) or "body": detail
            for detail in error.errors()[:MAX_REPORTED_FIELDS]
        }
        body = ErrorBody(
            code="invalid_input",
            message="; ".join(f"{path}: {detail['msg']}" for path, detail in details.items()),
            fields={path: detail["type"] for path, detail in details.items()},
        )
        return build_error_response(422, body)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("the database is unavailable or busy", exc_info=error)
        body = ErrorBody(code="server_error", message="the database is unavailable or busy")
        return build_error_response(503, body, {"Retry-After": "2"})

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_: Request, _error: ClientDisconnect) -> JSONResponse:
        body = ErrorBody(code="bad_request", message="the connection closed during the upload")
        return build_error_response(400, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        # The name of status 413 differs between Python versions.
        is_too_large = error.status_code == TooLargeError.status_code
        code = "too_large" if is_too_large else HTTPStatus(error.status_code).name.lower()
        body = ErrorBody(code=code, message=error.detail)
        return build_error_response(error.status_code, body, dict(error.headers or {}))
