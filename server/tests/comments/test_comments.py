from uuid import uuid4

import pytest
from sqlalchemy import text

from crewmark.core.database import begin_transaction, fetch_rows
from tests.support.factories import (
    get_json,
    list_notification_types,
    post_json,
    publish_form,
    submit_form,
)
from tests.support.reviews import advance_to_status


@pytest.fixture
async def path(admin, client_user, employee, form, site):
    submission = await submit_form(employee, form, site)
    await advance_to_status(submission, "approved", admin)
    return f"/submissions/{submission['id']}/comments"


async def list_bodies(client, path):
    return [item["body"] for item in (await get_json(client, path))["items"]]


async def test_staff_read_all_comments_oldest_first(supervisor, employee, client_user, path):
    await post_json(supervisor, path, {"body": "Internal"})
    await post_json(client_user, path, {"body": "Thanks"})

    assert await list_bodies(employee, path) == ["Internal", "Thanks"]


async def test_client_reads_no_staff_comments(supervisor, client_user, path):
    await post_json(client_user, path, {"body": "Thanks"})
    await post_json(supervisor, path, {"body": "Internal"})

    assert await list_bodies(client_user, path) == ["Thanks"]


async def test_client_is_not_notified_of_a_staff_comment(supervisor, client_user, path):
    await post_json(client_user, path, {"body": "Thanks"})

    await post_json(supervisor, path, {"body": "Internal"})

    assert await list_notification_types(client_user) == []


async def test_vendor_reads_no_client_comments(admin, client_user, vendor_user, site):
    form = await publish_form(admin, audienceRoles=["vendor"])
    submission = await submit_form(vendor_user, form, site)
    await advance_to_status(submission, "approved", admin)
    path = f"/submissions/{submission['id']}/comments"
    await post_json(client_user, path, {"body": "From the client"})
    await post_json(admin, path, {"body": "From the office"})

    assert await list_bodies(vendor_user, path) == ["From the office"]


async def test_retry_stores_and_notifies_once(supervisor, employee, path):
    body = {"id": str(uuid4()), "body": "Check the gate"}

    for _ in range(2):
        await post_json(supervisor, path, body)

    assert await list_bodies(employee, path) == ["Check the gate"]
    assert (await list_notification_types(employee)).count("commentAdded") == 1


async def test_id_of_another_comment_returns_409(supervisor, employee, path):
    comment = await post_json(supervisor, path, {"body": "Mine"})

    assert (await employee.post(path, json=comment)).status_code == 409


async def test_submitters_comment_notifies_the_supervisor(supervisor, employee, path):
    await post_json(employee, path, {"body": "Is this right?"})

    assert await list_notification_types(supervisor) == ["commentAdded"]


@pytest.mark.parametrize("body", [" ", "a\x00", "x" * 10_001], ids=["blank", "nul", "long"])
async def test_invalid_body_returns_422(employee, path, body):
    assert (await employee.post(path, json={"body": body})).status_code == 422


async def test_other_organisation_cannot_comment(other_admin, path):
    assert (await other_admin.post(path, json={"body": "Hello"})).status_code == 404


async def test_body_is_encrypted_at_rest(employee, path):
    comment = await post_json(employee, path, {"body": "Plain words"})

    async with begin_transaction() as db:
        statement = text("SELECT body FROM comments WHERE id = :id")
        [row] = await fetch_rows(db, statement, {"id": comment["id"]})

    assert b"Plain words" not in row.body
