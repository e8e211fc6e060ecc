"""Requests generated from the OpenAPI document, sent as an admin to the test's own API process."""

import re

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.access_matrix import ROWS
from tests.support.operations import find_operation_id, get_openapi_document, list_operations
from tests.support.scenario import PLACEHOLDER_PATTERN

EXAMPLE_COUNT = 8
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Signing out would end the session that the other operations use.
OPERATIONS = [operation for operation in list_operations() if operation[2] != "sign_out"]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(get_openapi_document())


@pytest.fixture
def session():
    with requests.Session() as session:
        session.trust_env = False
        yield session


@pytest.fixture
async def known_ids(scenario, path, operation_id):
    """The path parameters and body ids of the operation's matrix row.

    With random ids alone, most requests would end in a 404.
    """
    row = next((row for row in ROWS if find_operation_id(row.request) == operation_id), None)
    if row is None:
        return {}, {}
    body = row.body if isinstance(row.body, dict) else {}
    ids = {key: value for key, value in body.items() if re.search("(Ids?|source)$", key)}
    request, ids = await scenario.fill_template([row.request, ids], scenario.admin)
    segments = request.split()[1].partition("?")[0].split("/")
    parameters = {
        match[1]: segment
        for part, segment in zip(path.split("/"), segments, strict=True)
        if (match := PLACEHOLDER_PATTERN.fullmatch(part))
    }
    return parameters, ids


@pytest.mark.parametrize(
    ("method", "path", "operation_id"), OPERATIONS, ids=[item[2] for item in OPERATIONS]
)
def test_responses_conform_to_the_schema(
    api_process, scenario, schema, session, known_ids, method, path
):
    operation = schema[path][method]
    headers = {"Authorization": scenario.admin.headers["Authorization"]}
    path_parameters, body_ids = known_ids

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy())
    def send_case(case):
        case.path_parameters.update(path_parameters)
        if isinstance(case.body, dict):
            case.body.update(body_ids)
        response = case.call(base_url=api_process.url, session=session, headers=headers, timeout=90)
        case.validate_response(response, checks=CHECKS)

    send_case()
