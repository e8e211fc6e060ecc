from contextlib import AsyncExitStack
from uuid import UUID

import pytest

from crewmark.core.database import begin_transaction
from crewmark.core.live_events import TargetType, announce_change
from crewmark.live import hub
from crewmark.notifications.jobs import deliver_pushes
from tests.support.clients import create_member
from tests.support.documents import create_document
from tests.support.factories import create_site
from tests.support.live import connect_socket, open_socket
from tests.support.notifications import send_notification


@pytest.fixture
def announce_submission(employee, submission, site):
    async def announce_stored_change():
        async with begin_transaction() as db:
            announce_change(
                db,
                UUID(employee.user["orgId"]),
                TargetType.SUBMISSION,
                UUID(submission["id"]),
                site_id=UUID(site["id"]),
                user_ids=[UUID(employee.user["id"])],
            )

    return announce_stored_change


@pytest.fixture
async def readers(admin, other_admin, supervisor, employee, client_user, site, other_site):
    return {
        "admin": admin,
        "supervisor": supervisor,
        "submitter": employee,
        "colleague": await create_member(admin, "employee", sites=[site]),
        "other site": await create_member(admin, "supervisor", sites=[other_site]),
        "client": client_user,
        "other organisation": other_admin,
    }


@pytest.mark.parametrize("name", ["admin", "supervisor", "submitter"])
async def test_change_reaches_a_reader(readers, submission, announce_submission, name):
    async with open_socket(readers[name]) as socket:
        await announce_submission()

        assert await socket.collect_events() == [
            {"type": "change", "targetType": "submission", "targetId": submission["id"]}
        ]


@pytest.mark.parametrize("name", ["colleague", "other site", "client", "other organisation"])
async def test_change_does_not_reach_others(readers, announce_submission, name):
    async with open_socket(readers["submitter"]), open_socket(readers[name]) as socket:
        await announce_submission()

        assert await socket.collect_events() == []


@pytest.mark.parametrize("greeting", ['{"token": "garbage"}', "not json"])
async def test_bad_greeting_closes_the_socket(anonymous, greeting):
    async with connect_socket(anonymous, greeting) as socket:
        assert await socket.receive_event() == {"closed": 4401}


async def test_revoked_session_gets_no_further_change(supervisor, announce_submission):
    async with open_socket(supervisor) as socket:
        await supervisor.post("/auth/logout")

        await announce_submission()

        assert await socket.receive_event() == {"closed": 4401}


async def test_idle_socket_of_a_revoked_session_closes(supervisor, monkeypatch):
    monkeypatch.setattr(hub, "SESSION_CHECK_INTERVAL_SECONDS", 0.05)
    async with open_socket(supervisor) as socket:
        await supervisor.post("/auth/logout")

        assert await socket.receive_event() == {"closed": 4401}


async def test_push_is_delivered_once(employee):
    await send_notification(employee)
    async with open_socket(employee) as socket:
        await deliver_pushes({})
        await deliver_pushes({})

        events = await socket.collect_events()

    assert [event["notification"]["subject"] for event in events] == ["Gate closed"]


async def test_document_reaches_only_its_sites_among_many_sockets(admin):
    sites = [await create_site(admin, name=f"Site {index}") for index in range(5)]
    members = [await create_member(admin, "employee", sites=[site]) for site in sites]
    async with AsyncExitStack() as stack:
        sockets = [await stack.enter_async_context(open_socket(member)) for member in members]

        document = await create_document(admin, audienceSiteIds=[sites[1]["id"], sites[4]["id"]])

        event = {"type": "change", "targetType": "document", "targetId": document["id"]}
        deliveries = [event in await socket.collect_events() for socket in sockets]
    assert deliveries == [False, True, False, False, True]


async def test_burst_of_changes_is_delivered_whole(employee):
    user_id, org_id = UUID(employee.user["id"]), UUID(employee.user["orgId"])
    async with open_socket(employee) as socket:
        async with begin_transaction() as db:
            for _ in range(300):
                announce_change(db, org_id, TargetType.SCHEDULE, user_ids=[user_id])

        assert len(await socket.collect_events()) == 300
