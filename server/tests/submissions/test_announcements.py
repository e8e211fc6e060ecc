import asyncio

import pytest

from tests.support.clients import create_member
from tests.support.factories import (
    build_submission,
    list_notification_types,
    publish_form,
    submit_form,
)
from tests.support.reviews import advance_to_status

ROLES = ["admin", "supervisor", "employee", "client", "vendor"]


async def test_review_request_reaches_only_the_sites_supervisors(
    admin, supervisor, employee, site, other_site
):
    other_supervisor = await create_member(admin, "supervisor", sites=[other_site])

    await submit_form(employee, await publish_form(admin, approverRole="supervisor"), site)

    inboxes = [
        await list_notification_types(user) for user in (supervisor, other_supervisor, admin)
    ]
    assert inboxes == [["reviewRequested"], [], []]


async def test_admin_is_asked_when_the_only_supervisor_submits(admin, supervisor, site):
    await submit_form(supervisor, await publish_form(admin, approverRole="supervisor"), site)

    assert await list_notification_types(admin) == ["reviewRequested"]


async def test_form_without_approver_asks_nobody(supervisor, submission):
    assert await list_notification_types(supervisor) == []


async def test_concurrent_retries_notify_once(admin, supervisor, employee, site):
    body = build_submission(await publish_form(admin, approverRole="supervisor"), site)

    await asyncio.gather(*(employee.post("/submissions", json=body) for _ in range(20)))

    assert await list_notification_types(supervisor) == ["reviewRequested"]


@pytest.mark.parametrize(
    ("status", "expected"), [("approved", "submissionApproved"), ("rejected", "submissionRejected")]
)
async def test_submitter_is_told_the_decision(supervisor, employee, submission, status, expected):
    await advance_to_status(submission, status, supervisor)

    assert await list_notification_types(employee) == [expected]


async def test_signoff_is_requested_and_reported(admin, supervisor, employee, client_user, site):
    submission = await submit_form(employee, await publish_form(admin, clientSignoff=True), site)

    await advance_to_status(submission, "signedOff", supervisor, client_user)

    assert await list_notification_types(client_user) == ["signoffRequested"]
    assert await list_notification_types(supervisor) == ["submissionSignedOff"]


async def test_client_is_not_asked_once_the_form_is_confidential(admin, client_user, site):
    form = await publish_form(admin, clientSignoff=True)
    submission = await submit_form(admin, form, site)
    await admin.put(
        f"/forms/{form['id']}", json=form | {"confidential": True, "clientSignoff": False}
    )
    await admin.post(f"/forms/{form['id']}/publish")

    await advance_to_status(submission, "approved", admin)

    assert await list_notification_types(client_user) == []


async def test_triggers_reach_only_readers(admin, employee, client_user, vendor_user, site):
    colleague = await create_member(admin, "employee", sites=[site])
    triggers = [{"onEvent": "submitted", "notifyRole": role} for role in ROLES]

    await submit_form(employee, await publish_form(admin, triggers=triggers), site)

    users = (admin, colleague, client_user, vendor_user)
    inboxes = [await list_notification_types(user) for user in users]
    assert inboxes == [["triggerSubmitted"], [], [], []]


async def test_vendor_is_told_of_a_rejection(admin, vendor_user, site):
    form = await publish_form(admin, audienceRoles=["vendor"])

    await advance_to_status(await submit_form(vendor_user, form, site), "rejected", admin)

    assert await list_notification_types(vendor_user) == ["submissionRejected"]


async def test_rejection_trigger_notifies_its_role(admin, supervisor, employee, site):
    form = await publish_form(admin, triggers=[{"onEvent": "rejected", "notifyRole": "admin"}])

    await advance_to_status(await submit_form(employee, form, site), "rejected", supervisor)

    assert await list_notification_types(admin) == ["triggerRejected"]


@pytest.mark.parametrize(
    ("settings", "equals", "answer", "expected_count"),
    [
        ({"type": "choice", "options": ["Yes", "No"]}, "No", "No", 1),
        ({"type": "choice", "options": ["Yes", "No"]}, "No", "Yes", 0),
        ({"type": "choice", "options": ["A", "B"], "multiple": True}, "B", ["A", "B"], 1),
        ({"type": "number"}, "0", 0.0, 1),
        ({"type": "checkbox"}, "true", True, 1),
        ({"type": "checkbox"}, "true", False, 0),
        ({"type": "text"}, "fire", " Fire", 1),
    ],
)
async def test_answer_trigger_notifies_only_on_a_match(
    admin, employee, site, settings, equals, answer, expected_count
):
    trigger = {"onEvent": "fieldValue", "fieldKey": "q", "equals": equals, "notifyRole": "admin"}
    fields = [{"key": "q", "label": "Question", **settings}]
    form = await publish_form(admin, fields=fields, triggers=[trigger])

    await submit_form(employee, form, site, answers={"q": answer})

    assert await list_notification_types(admin) == ["triggerAnswer"] * expected_count
