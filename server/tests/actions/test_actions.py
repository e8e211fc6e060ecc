import asyncio
from datetime import UTC, datetime

import pytest

from crewmark.actions.jobs import notify_overdue_actions
from tests.support.actions import build_action, create_action
from tests.support.clients import create_member, register_admin
from tests.support.factories import (
    create_media,
    create_site,
    get_json,
    list_ids,
    list_notification_types,
    post_json,
)

CLOSURE = {"note": "Rail refitted"}


@pytest.fixture
async def action(supervisor, employee, site):
    return await create_action(supervisor, employee, site)


async def test_concurrent_retries_store_one_action_and_notify_once(supervisor, employee, site):
    body = build_action(employee, siteId=site["id"])

    await asyncio.gather(*(post_json(supervisor, "/actions", body) for _ in range(10)))

    assert await list_ids(employee, "/actions") == [body["id"]]
    assert await list_notification_types(employee) == ["actionAssigned"]


async def test_id_of_another_users_action_returns_409(employee, action):
    assert (await employee.post("/actions", json=action)).status_code == 409


@pytest.mark.parametrize(
    ("role", "is_same_site", "expected_status"),
    [
        ("admin", False, 200),
        ("supervisor", True, 200),
        ("supervisor", False, 404),
        ("employee", True, 404),
    ],
)
async def test_only_admins_and_site_supervisors_read_the_action_of_others(
    admin, site, other_site, action, role, is_same_site, expected_status
):
    reader = await create_member(admin, role, sites=[site if is_same_site else other_site])

    assert (await reader.get(f"/actions/{action['id']}")).status_code == expected_status


async def test_clients_and_vendors_get_403(client_user, vendor_user):
    statuses = [(await user.get("/actions")).status_code for user in (client_user, vendor_user)]

    assert statuses == [403, 403]


async def test_another_organisation_cannot_close_an_action(other_admin, action):
    assert (
        await other_admin.post(f"/actions/{action['id']}/close", json=CLOSURE)
    ).status_code == 404


async def test_action_at_another_site_returns_404(employee, other_site):
    body = build_action(employee, siteId=other_site["id"])

    assert (await employee.post("/actions", json=body)).status_code == 404


async def test_assignee_outside_the_organisation_is_replaced_by_the_creator(
    supervisor, other_admin, site
):
    assert (await create_action(supervisor, other_admin, site))["assigneeName"] == "Dana Reyes"


async def test_assignee_cannot_edit(employee, action):
    assert (await employee.put(f"/actions/{action['id']}", json=action)).status_code == 403


async def test_reassignment_notifies_the_new_assignee(admin, supervisor, site, action):
    colleague = await create_member(admin, "employee", sites=[site])

    await supervisor.put(f"/actions/{action['id']}", json=build_action(colleague))

    assert await list_notification_types(colleague) == ["actionAssigned"]


async def test_reassignment_to_another_site_returns_422(admin, supervisor, other_site, action):
    colleague = await create_member(admin, "employee", sites=[other_site])

    response = await supervisor.put(f"/actions/{action['id']}", json=build_action(colleague))

    assert response.json()["fields"] == {"assigneeId": "unknown_reference"}


async def test_closing_without_a_note_returns_422(employee, action):
    assert (
        await employee.post(f"/actions/{action['id']}/close", json={"note": " "})
    ).status_code == 422


async def test_repeated_closure_notifies_the_creator_once(supervisor, employee, action):
    for _ in range(2):
        await post_json(employee, f"/actions/{action['id']}/close", CLOSURE)

    assert await list_notification_types(supervisor) == ["actionClosed"]


async def test_two_closers_at_once_get_one_conflict(supervisor, employee, action):
    path = f"/actions/{action['id']}/close"

    responses = await asyncio.gather(
        *(user.post(path, json=CLOSURE) for user in (supervisor, employee))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_closed_action_cannot_be_edited(supervisor, action):
    await post_json(supervisor, f"/actions/{action['id']}/close", CLOSURE)

    assert (await supervisor.put(f"/actions/{action['id']}", json=action)).status_code == 409


@pytest.mark.parametrize(("role", "expected_status"), [("supervisor", 200), ("employee", 404)])
async def test_closing_photo_follows_its_action(
    admin, employee, site, action, role, expected_status
):
    photo_id = (await create_media(employee))["id"]
    await post_json(employee, f"/actions/{action['id']}/close", CLOSURE | {"photoIds": [photo_id]})
    reader = await create_member(admin, role, sites=[site])

    assert (await reader.get(f"/media/{photo_id}")).status_code == expected_status


async def test_open_actions_page_by_due_date(supervisor, employee, site, action):
    earlier = await create_action(supervisor, employee, site, dueOn="2020-01-01")

    first_page = await get_json(employee, "/actions", status="open", limit=1)

    assert first_page["items"][0]["id"] == earlier["id"]
    assert await list_ids(employee, "/actions", cursor=first_page["nextCursor"]) == [action["id"]]


async def test_counts_separate_own_and_overdue_actions(supervisor, employee, site, action):
    await create_action(supervisor, employee, site, dueOn="2020-01-01")
    await create_action(supervisor, supervisor, site)

    assert await get_json(supervisor, "/actions/counts") == {
        "openCount": 3,
        "overdueCount": 1,
        "assignedCount": 1,
        "assignedOverdueCount": 0,
    }


@pytest.mark.parametrize(
    ("timezone", "expected"), [("Pacific/Auckland", ["actionOverdue"]), ("UTC", [])]
)
async def test_overdue_notifies_once_in_the_organisations_time_zone(
    app, monkeypatch, timezone, expected
):
    admin = await register_admin(app, timezone)
    await create_action(admin, admin, await create_site(admin), dueOn="2020-03-10")
    monkeypatch.setattr(
        "crewmark.core.clock.get_now", lambda: datetime(2020, 3, 10, 13, tzinfo=UTC)
    )

    for _ in range(2):
        await notify_overdue_actions({})

    assert await list_notification_types(admin) == expected


async def test_closed_action_is_never_overdue(admin, site):
    action = await create_action(admin, admin, site, dueOn="2020-01-01")
    await post_json(admin, f"/actions/{action['id']}/close", CLOSURE)

    await notify_overdue_actions({})

    assert await list_notification_types(admin) == []
