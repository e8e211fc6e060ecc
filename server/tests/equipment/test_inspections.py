from uuid import uuid4

import pytest

from tests.support.clients import create_member
from tests.support.equipment import (
    BRAKES_FIELD,
    MACHINE_FIELD,
    build_event,
    format_instant,
    get_item,
    inspect_item,
    list_history,
    publish_inspection_form,
    set_service_status,
)
from tests.support.factories import (
    create_equipment,
    get_json,
    list_notification_types,
    post_json,
    publish_form,
    submit_form,
)


@pytest.fixture
async def form(admin):
    return await publish_inspection_form(admin)


@pytest.fixture
async def item(admin, site, form):
    return await create_equipment(
        admin, site, tagId="04A21B", inspectionFormId=form["id"], inspectionIntervalDays=7
    )


async def test_due_date_follows_the_time_of_filling(employee, form, item):
    await inspect_item(employee, form, item, submittedAt="2024-03-01T08:00:00Z")

    stored = await get_item(employee, item)

    assert stored["lastInspectedAt"] == "2024-03-01T08:00:00Z"
    assert stored["inspectionDueOn"] == "2024-03-08"


async def test_late_arrival_does_not_move_last_inspected_at_backwards(employee, form, item):
    await inspect_item(employee, form, item, submittedAt="2024-03-05T08:00:00Z")

    await inspect_item(employee, form, item, submittedAt="2024-03-01T08:00:00Z")

    assert (await get_item(employee, item))["lastInspectedAt"] == "2024-03-05T08:00:00Z"


async def test_device_clock_in_the_future_does_not_postpone_the_due_date(employee, form, item):
    await inspect_item(employee, form, item, submittedAt=format_instant(days=400))

    assert (await get_item(employee, item))["lastInspectedAt"] < format_instant(minutes=1)


async def test_another_form_is_listed_but_is_not_an_inspection(admin, employee, item):
    await inspect_item(employee, await publish_inspection_form(admin), item, "Fail")

    stored = await get_item(employee, item)

    assert (stored["lastInspectedAt"], stored["outOfService"]) == (None, False)
    assert [entry["kind"] for entry in await list_history(employee, item)] == ["submission"]


async def test_flagged_answer_takes_the_item_out_of_service(employee, supervisor, form, item):
    await inspect_item(employee, form, item, "Fail")

    stored = await get_item(employee, item)

    assert (stored["outOfService"], stored["serviceReason"]) == (True, "Brakes (Fail)")
    assert await list_notification_types(supervisor) == ["equipmentOutOfService"]


async def test_passed_inspection_does_not_return_an_item_to_service(employee, form, item):
    await inspect_item(employee, form, item, "Fail")

    await inspect_item(employee, form, item, "Pass")

    assert (await get_item(employee, item))["outOfService"]


async def test_resubmitted_failure_does_not_undo_a_return_to_service(
    employee, supervisor, form, item
):
    submission = await inspect_item(employee, form, item, "Fail")
    rejection = {"revision": 1, "reason": "Add a photo"}
    await post_json(supervisor, f"/submissions/{submission['id']}/reject", rejection)
    await set_service_status(supervisor, item, out_of_service=False)

    await inspect_item(employee, form, item, "Fail", id=submission["id"], revision=2)

    assert not (await get_item(employee, item))["outOfService"]


async def test_flagged_answer_in_a_row_affects_only_that_rows_item(admin, employee, site):
    row_fields = [MACHINE_FIELD | {"key": "attachment"}, BRAKES_FIELD]
    group = {"key": "rows", "type": "group", "label": "Rows", "fields": row_fields}
    form = await publish_form(admin, fields=[MACHINE_FIELD, group])
    items = [await create_equipment(admin, site, inspectionFormId=form["id"]) for _ in range(2)]
    rows = [
        {"attachment": items[0]["id"], "brakes": "Pass"},
        {"attachment": items[1]["id"], "brakes": "Fail"},
    ]

    await submit_form(employee, form, site, answers={"rows": rows})

    assert [(await get_item(admin, item))["outOfService"] for item in items] == [False, True]


async def test_colleague_sees_the_result_but_not_the_inspector(admin, employee, site, form, item):
    await inspect_item(employee, form, item)

    [entry] = await list_history(await create_member(admin, "employee", sites=[site]), item)

    assert (entry["failed"], entry["userName"]) == (False, None)


async def test_history_pages_through_every_kind_newest_first(admin, employee, site, form, item):
    inspection = await inspect_item(employee, form, item, submittedAt="2024-03-02T08:00:00Z")
    events = [build_event(at=f"2024-03-0{day}T08:00:00Z") for day in (3, 1)]
    await post_json(admin, "/device-events", events)
    action = {
        "id": str(uuid4()),
        "siteId": site["id"],
        "description": "Replace the hose",
        "assigneeId": employee.user["id"],
        "dueOn": "2030-01-01",
        "priority": "high",
        "submissionId": inspection["id"],
    }
    await post_json(admin, "/actions", action)
    path = f"/equipment/{item['id']}/history"

    first = await get_json(admin, path, limit=2)
    second = await get_json(admin, path, limit=2, cursor=first["nextCursor"])

    assert [entry["kind"] for entry in first["items"] + second["items"]] == [
        "action",
        "deviceEvent",
        "inspection",
        "deviceEvent",
    ]
    assert second["nextCursor"] is None
