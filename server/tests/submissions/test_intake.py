import asyncio
import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.factories import (
    build_submission,
    create_media,
    get_json,
    list_ids,
    post_json,
    publish_form,
    submit_form,
)


async def reject_submission(reviewer, submission):
    body = {"revision": 1, "reason": "Add a photo"}
    await post_json(reviewer, f"/submissions/{submission['id']}/reject", body)


async def test_supervisor_reads_the_submitted_answers(supervisor, submission):
    detail = await get_json(supervisor, f"/submissions/{submission['id']}")

    assert (detail["status"], detail["answers"]) == ("submitted", {"notes": "All clear"})


async def test_missing_required_answer_names_the_field(employee, form, site):
    response = await employee.post("/submissions", json=build_submission(form, site, answers={}))

    assert (response.status_code, response.json()["fields"]) == (422, {"notes": "required"})


@pytest.mark.parametrize("value", [float("nan"), float("inf"), 2**70, "\ud800", [[1]]], ids=ascii)
async def test_unstorable_number_names_the_field(admin, employee, site, value):
    form = await publish_form(admin, fields=[{"key": "hours", "type": "number", "label": "Hours"}])
    content = json.dumps(build_submission(form, site, answers={"hours": value}))

    response = await employee.post(
        "/submissions", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.json()["fields"] == {"hours": "invalid"}


async def test_twenty_concurrent_retries_store_one_submission(employee, form, site):
    body = build_submission(form, site)

    responses = await asyncio.gather(*(employee.post("/submissions", json=body) for _ in range(20)))

    assert [response.status_code for response in responses] == [200] * 20
    assert await list_ids(employee, "/submissions") == [body["id"]]


async def test_retry_after_a_decision_returns_the_stored_status(employee, supervisor, submission):
    await reject_submission(supervisor, submission)

    assert (await post_json(employee, "/submissions", submission))["status"] == "rejected"


async def test_same_revision_with_other_content_returns_409(employee, submission):
    body = {**submission, "answers": {"notes": "Changed"}}

    assert (await employee.post("/submissions", json=body)).status_code == 409


async def test_id_of_another_users_submission_returns_409(supervisor, submission):
    assert (await supervisor.post("/submissions", json=submission)).status_code == 409


async def test_next_revision_before_a_rejection_returns_409(employee, submission):
    response = await employee.post("/submissions", json={**submission, "revision": 2})

    assert response.status_code == 409


async def test_next_revision_after_a_rejection_is_accepted(employee, supervisor, submission):
    await reject_submission(supervisor, submission)

    await employee.post("/submissions", json={**submission, "revision": 2})

    history = (await get_json(supervisor, f"/submissions/{submission['id']}"))["history"]
    assert [entry["status"] for entry in history] == ["submitted", "rejected", "submitted"]


async def test_earlier_version_is_validated_against_itself(admin, employee, form, site):
    fields = [{"key": "hours", "type": "number", "label": "Hours", "required": True}]
    await admin.put(f"/forms/{form['id']}", json={**form, "fields": fields})
    await post_json(admin, f"/forms/{form['id']}/publish")

    assert (await submit_form(employee, form, site))["status"] == "submitted"


async def test_unassigned_site_returns_403_and_stores_nothing(employee, form, other_site):
    response = await employee.post("/submissions", json=build_submission(form, other_site))

    assert (response.status_code, await list_ids(employee, "/submissions")) == (403, [])


async def test_photo_that_was_not_uploaded_returns_media_missing(employee, form, site):
    body = build_submission(form, site, answers={"notes": "x", "photos": [str(uuid4())]})

    assert (await employee.post("/submissions", json=body)).json()["code"] == "media_missing"


async def test_another_users_photo_returns_media_missing(employee, supervisor, form, site):
    media = await create_media(supervisor)
    body = build_submission(form, site, answers={"notes": "x", "photos": [media["id"]]})

    assert (await employee.post("/submissions", json=body)).json()["code"] == "media_missing"


@pytest.mark.parametrize(
    ("field", "offset_minutes", "expected"),
    [
        ("sentAt", 9, False),
        ("sentAt", 11, True),
        ("sentAt", -11, True),
        ("submittedAt", -600, False),
    ],
)
async def test_clock_flag_compares_sent_at(employee, form, site, field, offset_minutes, expected):
    timestamp = (datetime.now(UTC) + timedelta(minutes=offset_minutes)).isoformat()

    submission = await submit_form(employee, form, site, **{field: timestamp})

    assert submission["clockSkewed"] is expected
