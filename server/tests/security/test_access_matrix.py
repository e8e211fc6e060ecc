import pytest

from tests.support.access_matrix import PUBLIC_OPERATIONS, ROWS
from tests.support.access_rules import MARKER_READERS, USERS, find_leaks
from tests.support.operations import find_operation_id, list_operations, send_request
from tests.support.scenario import PLACEHOLDER_PATTERN

API_KEYS = {"report_key", "event_key"}


def get_refusal_statuses(scenario, row, caller_name):
    if caller_name in ("anonymous", "deactivated"):
        return {401}
    if caller_name in API_KEYS:
        return {401, 403, 404} if row.request.split()[1].startswith("/reports") else {401, 403}
    names = set(PLACEHOLDER_PATTERN.findall(f"{row.request} {row.body}"))
    if not names - {"uuid", "own_document"}:
        return {403}
    if not PLACEHOLDER_PATTERN.search(row.request):
        # The record is named in the body, where a 422 marks the field.
        return {403, 404, 422}
    roles = {name: scenario.callers[name].user["role"] for name in USERS}
    is_role_allowed = roles[caller_name] in {roles[name] for name in row.allowed & USERS}
    return {404} if is_role_allowed else {403, 404}


def test_every_operation_has_a_row():
    covered = {find_operation_id(row.request) for row in ROWS} | PUBLIC_OPERATIONS

    assert covered == {operation_id for _, _, operation_id in list_operations()}


def test_public_operations_are_under_auth_or_health():
    prefixes = {
        path.split("/")[1] for _, path, name in list_operations() if name in PUBLIC_OPERATIONS
    }

    assert prefixes == {"auth", "health"}


@pytest.mark.parametrize("row", ROWS, ids=lambda row: row.request)
async def test_each_caller_gets_only_what_the_row_allows(scenario, row):
    problems = []
    # The refused callers share one target, which none of their requests may change.
    refused_request = await scenario.fill_template([row.request, row.body], scenario.admin)

    for name, caller in scenario.callers.items():
        if name in row.allowed:
            request = await scenario.fill_template([row.request, row.body], caller)
            response = await send_request(caller, *request)
            is_expected = response.is_success
            is_reader = row.shows and name in MARKER_READERS[row.shows]
            if is_reader and f"marker-{row.shows}" not in response.text:
                problems.append(f"{name} did not receive {row.shows}")
        else:
            response = await send_request(caller, *refused_request)
            is_expected = response.status_code in get_refusal_statuses(scenario, row, name)
        if not is_expected:
            problems.append(f"{name} got {response.status_code}: {response.text[:200]}")
        problems += [f"{name} received {marker}" for marker in find_leaks(name, response.text)]

    assert problems == []
