import asyncio

import pytest

from tests.support.actions import build_action, create_action
from tests.support.clients import create_member
from tests.support.factories import (
    build_submission,
    create_equipment,
    get_json,
    list_ids,
    list_notification_types,
    post_json,
    publish_form,
    submit_form,
)

BRAKES_FIELD = {
    "key": "brakes",
    "type": "choice",
    "label": "Brakes",
    "options": ["Pass", "Fail"],
    "flaggedOptions": ["Fail"],
}
TRUCK_FIELD = {"key": "truck", "type": "recordLink", "label": "Truck", "linkEntity": "equipment"}


async def test_concurrent_retries_of_a_submission_store_its_action_once(
    employee, supervisor, form, site
):
    action = build_action(supervisor, answerPath="notes")
    body = build_submission(form, site, actions=[action])

    await asyncio.gather(*(post_json(employee, "/submissions", body) for _ in range(20)))

    assert await list_ids(supervisor, "/actions", submissionId=body["id"]) == [action["id"]]
    assert (await list_notification_types(supervisor)).count("actionAssigned") == 1


async def test_refused_action_rolls_back_its_submission(employee, form, site):
    body = build_submission(form, site, actions=[build_action(employee, answerPath="unknown")])

    response = await employee.post("/submissions", json=body)

    assert (response.status_code, await list_ids(employee, "/submissions")) == (422, [])


async def test_action_takes_the_label_and_equipment_of_its_submission(admin, employee, site):
    form = await publish_form(admin, fields=[TRUCK_FIELD, BRAKES_FIELD])
    answers = {"truck": (await create_equipment(admin, site))["id"], "brakes": "Fail"}
    action = build_action(employee, answerPath="brakes")

    await submit_form(employee, form, site, answers=answers, actions=[action])

    detail = await get_json(employee, f"/actions/{action['id']}")
    source = (detail["answerLabel"], detail["equipmentName"], detail["equipmentSerial"])
    assert source == ("Brakes", "Toyota 8FG25", "8FG-1042")


async def test_action_in_a_group_takes_the_equipment_of_its_row(admin, supervisor, site):
    group = {
        "key": "fleet",
        "type": "group",
        "label": "Fleet",
        "fields": [TRUCK_FIELD, BRAKES_FIELD],
    }
    form = await publish_form(admin, fields=[group])
    trucks = [await create_equipment(admin, site, name=name, serial=name) for name in ("A", "B")]
    rows = [{"truck": truck["id"], "brakes": "Fail"} for truck in trucks]
    submission = await submit_form(supervisor, form, site, answers={"fleet": rows})

    action = await create_action(
        admin, supervisor, site, submissionId=submission["id"], answerPath="fleet.1.brakes"
    )

    assert action["equipmentName"] == "B"


@pytest.fixture
async def colleague(admin, site):
    return await create_member(admin, "employee", sites=[site])


async def test_form_title_is_shown_only_to_readers_of_the_submission(
    supervisor, colleague, site, submission
):
    action = await create_action(supervisor, colleague, site, submissionId=submission["id"])

    assignee_view = await get_json(colleague, f"/actions/{action['id']}")

    assert (action["formTitle"], assignee_view["formTitle"]) == ("Site walk", None)


async def test_action_on_an_unreadable_submission_returns_404(colleague, site, submission):
    body = build_action(colleague, siteId=site["id"], submissionId=submission["id"])

    assert (await colleague.post("/actions", json=body)).status_code == 404


async def test_vendor_cannot_submit_an_action(admin, vendor_user, site):
    form = await publish_form(admin, audienceRoles=["vendor"])
    body = build_submission(form, site, actions=[build_action(admin)])

    assert (await vendor_user.post("/submissions", json=body)).status_code == 403
