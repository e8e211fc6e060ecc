import json
from contextlib import AsyncExitStack

import pytest

from crewmark.notifications.jobs import deliver_pushes
from tests.support.access_matrix import APPROVED_READERS, DOCUMENT_READERS
from tests.support.access_rules import (
    SITE_MANAGERS,
    SITE_STAFF,
    SUBMISSION_STAFF,
    USERS,
    VENDOR,
    find_leaks,
)
from tests.support.live import connect_socket, open_socket
from tests.support.operations import send_request
from tests.support.reviews import advance_to_status
from tests.support.scenario import RECORD_FACTORIES


async def submit_confidential_form(s):
    submission = await s.submit_notes(s.employee, "All clear", s.confidential_form)
    await advance_to_status(submission, "approved", s.supervisor)
    return submission


async def update_vendor_company(s):
    request = f"PUT /companies/{s.vendor_company['id']}"
    return (await send_request(s.admin, request, s.vendor_company)).json()


CHANGES = {
    "action": (RECORD_FACTORIES["action"], SUBMISSION_STAFF),
    "approved submission": (RECORD_FACTORIES["approved"], APPROVED_READERS),
    "company": (update_vendor_company, SITE_MANAGERS | VENDOR),
    "confidential submission": (submit_confidential_form, SUBMISSION_STAFF),
    "document": (RECORD_FACTORIES["document"], DOCUMENT_READERS),
    "employee": (RECORD_FACTORIES["entry"], SITE_MANAGERS),
    "equipment": (RECORD_FACTORIES["item"], SITE_STAFF),
    "news": (RECORD_FACTORIES["post"], SITE_STAFF),
    "pending submission": (RECORD_FACTORIES["pending"], SUBMISSION_STAFF),
    "vendor submission": (lambda s: s.submit_notes(s.vendor, "Insured"), SITE_MANAGERS | VENDOR),
}


@pytest.mark.parametrize(("make_change", "readers"), CHANGES.values(), ids=CHANGES)
async def test_only_readers_hear_of_a_record(scenario, make_change, readers):
    await deliver_pushes({})
    async with AsyncExitStack() as stack:
        sockets = {
            name: await stack.enter_async_context(open_socket(scenario.callers[name]))
            for name in USERS
        }

        record = await make_change(scenario)
        await deliver_pushes({})

        events = {name: json.dumps(await item.collect_events()) for name, item in sockets.items()}
    assert {name for name, text in events.items() if record["id"] in text} == readers
    assert [leak for name, text in events.items() for leak in find_leaks(name, text)] == []


@pytest.mark.parametrize("name", ["deactivated", "report_key", "event_key"])
async def test_socket_needs_an_active_session(scenario, name):
    caller = scenario.callers[name]
    token = caller.headers["Authorization"].removeprefix("Bearer ")

    async with connect_socket(caller, json.dumps({"token": token})) as socket:
        assert await socket.receive_event() == {"closed": 4401}
