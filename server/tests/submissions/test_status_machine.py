import asyncio

import pytest

from tests.support.factories import create_media, get_json, publish_form, submit_form
from tests.support.reviews import advance_to_status, post_decision

# The response code and the resulting status, for every pair of status and action.
TRANSITIONS = [
    ("submitted", "approve", 200, "approved"),
    ("submitted", "reject", 200, "rejected"),
    ("submitted", "signoff", 404, "submitted"),
    ("submitted", "resubmit", 409, "submitted"),
    ("approved", "approve", 409, "approved"),
    ("approved", "reject", 409, "approved"),
    ("approved", "signoff", 200, "signedOff"),
    ("approved", "resubmit", 409, "approved"),
    ("rejected", "approve", 409, "rejected"),
    ("rejected", "reject", 409, "rejected"),
    ("rejected", "signoff", 404, "rejected"),
    ("rejected", "resubmit", 200, "submitted"),
    ("signedOff", "approve", 409, "signedOff"),
    ("signedOff", "reject", 409, "signedOff"),
    ("signedOff", "signoff", 409, "signedOff"),
    ("signedOff", "resubmit", 409, "signedOff"),
]


@pytest.fixture
async def form(admin, client_user):
    return await publish_form(admin, clientSignoff=True)


@pytest.fixture
async def approved(supervisor, submission):
    await advance_to_status(submission, "approved", supervisor)
    return submission


@pytest.mark.parametrize(("status", "action", "expected_code", "expected_status"), TRANSITIONS)
async def test_action_on_status(
    supervisor, employee, client_user, submission, status, action, expected_code, expected_status
):
    await advance_to_status(submission, status, supervisor, client_user)

    if action == "resubmit":
        response = await employee.post("/submissions", json=submission | {"revision": 2})
    else:
        actor = client_user if action == "signoff" else supervisor
        response = await post_decision(actor, submission, action)

    stored = await get_json(supervisor, f"/submissions/{submission['id']}")
    assert (response.status_code, stored["status"]) == (expected_code, expected_status)


@pytest.mark.parametrize("role", ["admin", "supervisor", "employee"])
async def test_staff_cannot_sign_off(admin, supervisor, employee, approved, role):
    actor = {"admin": admin, "supervisor": supervisor, "employee": employee}[role]

    assert (await post_decision(actor, approved, "signoff")).status_code == 403


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_client_cannot_review(client_user, approved, action):
    assert (await post_decision(client_user, approved, action)).status_code == 403


async def test_form_without_signoff_cannot_be_signed(admin, employee, client_user, site):
    submission = await submit_form(employee, await publish_form(admin), site)
    await advance_to_status(submission, "approved", admin)

    assert (await post_decision(client_user, submission, "signoff")).status_code == 403


async def test_signoff_with_another_users_signature_returns_422(employee, client_user, approved):
    signature = await create_media(employee, kind="signature")

    response = await post_decision(
        client_user, approved, "signoff", signatureMediaId=signature["id"]
    )

    assert response.json()["fields"] == {"signatureMediaId": "media_missing"}


async def test_submitter_reads_the_signer_and_signature(employee, client_user, approved):
    await post_decision(client_user, approved, "signoff")

    entry = (await get_json(employee, f"/submissions/{approved['id']}"))["history"][-1]

    assert entry["userName"] == "Priya Shah"
    assert (await employee.get(f"/media/{entry['signatureMediaId']}")).status_code == 200


async def test_concurrent_signoffs_produce_one_conflict(client_user, approved):
    requests = [post_decision(client_user, approved, "signoff") for _ in range(2)]

    assert sorted(item.status_code for item in await asyncio.gather(*requests)) == [200, 409]


async def test_approved_answers_cannot_be_replaced(employee, approved):
    response = await employee.post("/submissions", json=approved | {"answers": {"notes": "Edited"}})

    assert response.status_code == 409
