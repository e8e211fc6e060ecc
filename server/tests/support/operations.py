"""Finds the operation of a matrix row in the OpenAPI document, and sends the row's request."""

import re
from functools import cache

from crewmark.api import create_api
from tests.support.scenario import build_file


@cache
def get_openapi_document():
    return create_api().openapi()


@cache
def list_operations():
    """Return (method, path, operation id), with literal paths before those with parameters."""
    return sorted(
        (
            (method.upper(), path, operation["operationId"])
            for path, operations in get_openapi_document()["paths"].items()
            for method, operation in operations.items()
        ),
        key=lambda operation: operation[1].count("{"),
    )


def find_operation_id(request):
    method, target = request.split()
    return next(
        operation_id
        for operation_method, path, operation_id in list_operations()
        if operation_method == method
        and re.fullmatch(re.sub(r"\{\w+\}", "[^/]+", path), target.partition("?")[0])
    )


async def send_request(caller, request, body):
    method, target = request.split()
    if request == "POST /media":
        return await caller.post(target, data=body, files={"file": build_file("document")})
    content = {"content": body} if isinstance(body, bytes) else {"json": body}
    return await caller.request(method, target, **content)
