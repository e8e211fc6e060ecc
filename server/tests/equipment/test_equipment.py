import re

import pytest

from crewmark.equipment import labels
from tests.support.equipment import (
    get_item,
    list_history,
    publish_inspection_form,
    set_service_status,
)
from tests.support.factories import (
    create_employee,
    create_equipment,
    list_ids,
    list_notification_types,
    read_json,
)

OUT_OF_SERVICE = {"outOfService": True, "reason": "Leak"}


@pytest.fixture
async def item(admin, site):
    return await create_equipment(admin, site, tagId="04:A2:1B")


async def test_employee_lists_only_the_equipment_of_their_sites(admin, employee, item, other_site):
    await create_equipment(admin, other_site)

    assert await list_ids(employee, "/equipment") == [item["id"]]


@pytest.mark.parametrize("suffix", ["", "/history", "/last-seen"])
async def test_item_is_404_outside_its_sites_staff(
    admin, other_admin, client_user, vendor_user, supervisor, item, other_site, suffix
):
    elsewhere = await create_equipment(admin, other_site)
    requests = [
        (other_admin, item),
        (client_user, item),
        (vendor_user, item),
        (supervisor, elsewhere),
    ]

    responses = [await user.get(f"/equipment/{record['id']}{suffix}") for user, record in requests]

    assert [response.status_code for response in responses] == [404] * 4


async def test_moved_item_leaves_the_list_of_its_former_site(admin, employee, item, other_site):
    read_json(await admin.put(f"/equipment/{item['id']}", json=item | {"siteId": other_site["id"]}))

    assert await list_ids(employee, "/equipment") == []


async def test_supervisor_cannot_edit_an_item(supervisor, item):
    assert (await supervisor.put(f"/equipment/{item['id']}", json=item)).status_code == 403


async def test_tag_of_an_item_cannot_be_a_badge(admin, site):
    await create_employee(admin, site, badgeTag="04-a2-1b")

    response = await admin.post(
        "/equipment", json={"name": "Hoist", "siteId": site["id"], "tagId": "04A21B"}
    )

    assert (response.status_code, response.json()["fields"]) == (409, {"tagId": "tag_taken"})


async def test_inspection_form_needs_an_equipment_field(admin, item, form):
    body = item | {"inspectionFormId": form["id"]}

    response = await admin.put(f"/equipment/{item['id']}", json=body)

    assert response.json()["fields"] == {"inspectionFormId": "no_equipment_field"}


async def test_inspection_form_of_another_organisation_returns_422(admin, other_admin, item):
    body = item | {"inspectionFormId": (await publish_inspection_form(other_admin))["id"]}

    response = await admin.put(f"/equipment/{item['id']}", json=body)

    assert response.json()["fields"] == {"inspectionFormId": "unknown_reference"}


async def test_history_keeps_each_service_change_with_its_reason(supervisor, employee, item):
    await set_service_status(supervisor, item, out_of_service=True, reason="Leak")
    await set_service_status(supervisor, item, out_of_service=False, reason="New hose")

    history = await list_history(employee, item)

    assert [(entry["outOfService"], entry["reason"]) for entry in history] == [
        (False, "New hose"),
        (True, "Leak"),
    ]


async def test_out_of_service_notifies_the_other_managers(admin, supervisor, item):
    await set_service_status(supervisor, item, out_of_service=True)

    assert await list_notification_types(admin) == ["equipmentOutOfService"]
    assert await list_notification_types(supervisor) == []


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(OUT_OF_SERVICE | {"reason": " "}, 422), (OUT_OF_SERVICE | {"outOfService": False}, 409)],
    ids=["blank reason", "no change"],
)
async def test_invalid_service_change_is_refused(supervisor, item, body, expected_status):
    response = await supervisor.post(f"/equipment/{item['id']}/service-status", json=body)

    assert response.status_code == expected_status


async def test_employee_cannot_change_the_service_status(employee, item):
    response = await employee.post(f"/equipment/{item['id']}/service-status", json=OUT_OF_SERVICE)

    assert response.status_code == 403
    assert not (await get_item(employee, item))["outOfService"]


async def test_22_labels_take_two_pages(admin, supervisor, site):
    for index in range(22):
        await create_equipment(admin, site, name="Télescopique " * 15, serial=f"TH-{index}")

    response = await supervisor.get("/equipment/labels")

    assert response.headers["content-type"] == "application/pdf"
    assert len(re.findall(rb"/Type /Page\b", response.content)) == 2


async def test_labels_over_the_limit_return_422(admin, site, item, monkeypatch):
    monkeypatch.setattr(labels, "MAX_LABEL_COUNT", 1)
    await create_equipment(admin, site)

    assert (await admin.get("/equipment/labels")).json()["code"] == "too_many_labels"


async def test_label_of_another_organisation_returns_404(other_admin, item):
    response = await other_admin.get("/equipment/labels", params={"equipmentId": item["id"]})

    assert response.status_code == 404
