import asyncio

import pytest

from tests.support.clients import create_member
from tests.support.factories import get_json, list_ids, submit_form
from tests.support.reviews import post_decision


async def test_supervisor_approves(supervisor, submission):
    assert (await post_decision(supervisor, submission, "approve")).json()["status"] == "approved"


async def test_reject_without_reason_returns_422(supervisor, submission):
    assert (await post_decision(supervisor, submission, "reject", reason=" ")).status_code == 422


async def test_submitter_reads_the_reject_reason(supervisor, employee, submission):
    await post_decision(supervisor, submission, "reject", reason="Add a photo")

    assert (await get_json(employee, "/submissions"))["items"][0]["rejectReason"] == "Add a photo"


async def test_supervisor_cannot_approve_own_submission(supervisor, form, site):
    submission = await submit_form(supervisor, form, site)

    assert (await post_decision(supervisor, submission, "approve")).status_code == 403


async def test_employee_cannot_approve(employee, submission):
    assert (await post_decision(employee, submission, "approve")).status_code == 403


async def test_decision_on_another_revision_returns_409(supervisor, submission):
    assert (await post_decision(supervisor, submission, "approve", revision=2)).status_code == 409


async def test_concurrent_decisions_produce_one_conflict(admin, supervisor, submission):
    responses = await asyncio.gather(
        post_decision(admin, submission, "approve"),
        post_decision(supervisor, submission, "reject", reason="No"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_supervisor_of_another_site_gets_404(admin, other_site, submission):
    other_supervisor = await create_member(admin, "supervisor", sites=[other_site])

    assert (await post_decision(other_supervisor, submission, "approve")).status_code == 404


@pytest.mark.parametrize(("search", "expected_count"), [("WALK", 1), ("okafor", 1), ("%", 0)])
async def test_search_matches_literal_text(supervisor, submission, search, expected_count):
    assert len(await list_ids(supervisor, "/submissions", search=search)) == expected_count
