"""Replaces each value of each valid request body with values that are known to break servers."""

import json

import pytest

from tests.support.access_matrix import FORM, INSTANT, ROWS, SUBMISSION, Row
from tests.support.access_rules import ADMIN

# As JSON text, because an encoder refuses some of them.
EXTREME_VALUES = [
    r'"a\u0000b"',
    r'"a\ud800b"',
    '"9999-12-31T23:59:59-23:59"',
    '"0001-01-01"',
    str(2**70),
    "NaN",
    "[" * 900 + "]" * 900,
    r'{"a\ud800": 1}',
]
PLACEHOLDER = "EXTREME_VALUE"

POSITION = {"lat": 1, "lng": 2, "accuracyM": 3, "at": INSTANT}
CONDITION = {"fieldKey": "notes", "operator": "equals", "value": "Yes"}
NUMBER_FIELD = {"key": "n", "type": "number", "label": "N", "min": 1, "visibleWhen": CONDITION}
FILTERED_REPORT = {
    "source": "{form}",
    "dateFrom": "2020-01-01",
    "filters": [{"column": "score", "operator": "atLeast", "value": 1}],
    "chart": {"groupBy": "submittedAt"},
}
BODY_ROWS = [
    *(row for row in ROWS if isinstance(row.body, dict) and not row.shows),
    Row("POST /submissions", ADMIN, SUBMISSION | {"answers": {"notes": "a", "position": POSITION}}),
    Row("POST /forms", ADMIN, FORM | {"fields": [NUMBER_FIELD]}),
    Row("POST /reports/run", ADMIN, FILTERED_REPORT),
    Row("POST /auth/login", ADMIN, {"email": "{uuid}@northgate.example", "password": "wrong"}),
    Row("POST /auth/accept-invite", ADMIN, {"code": "AAAA", "password": "long enough"}),
]


def iterate_variants(value):
    """Yield copies of `value` in which one nested value is PLACEHOLDER."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in iterate_variants(item))
    elif isinstance(value, list) and value:
        yield from ([variant, *value[1:]] for variant in iterate_variants(value[0]))


@pytest.mark.parametrize("row", BODY_ROWS, ids=lambda row: row.request)
async def test_no_value_causes_a_server_error(scenario, row):
    caller = scenario.callers[min(row.allowed)]
    request, body = await scenario.fill_template([row.request, row.body], caller)
    failures = []

    for variant in map(json.dumps, iterate_variants(body)):
        for value in EXTREME_VALUES:
            response = await caller.request(
                *request.split(),
                content=variant.replace(f'"{PLACEHOLDER}"', value),
                headers={"Content-Type": "application/json"},
            )
            if response.is_server_error:
                failures.append(f"{value[:30]} in {variant}")

    assert failures == []
