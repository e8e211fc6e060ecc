import pytest

from tests.support.factories import NOTES_FIELD, get_json, list_ids, post_json, publish_form


async def test_published_form_is_listed_for_its_site(admin, employee, site):
    form = await publish_form(admin, siteIds=[site["id"]])

    assert await list_ids(employee, "/forms") == [form["id"]]


async def test_form_for_another_site_is_not_listed(admin, employee, other_site):
    await publish_form(admin, siteIds=[other_site["id"]])

    assert await list_ids(employee, "/forms") == []


async def test_form_for_another_role_is_not_listed(admin, employee):
    await publish_form(admin, audienceRoles=["supervisor"])

    assert await list_ids(employee, "/forms") == []


async def test_unpublished_form_is_hidden_from_employees(admin, employee):
    draft = await post_json(admin, "/forms", {"title": "Draft", "fields": [NOTES_FIELD]})

    assert (await employee.get(f"/forms/{draft['id']}")).status_code == 404


async def test_edit_leaves_the_published_version_live(admin, employee, form):
    await admin.put(f"/forms/{form['id']}", json={**form, "title": "Renamed"})

    assert (await get_json(employee, f"/forms/{form['id']}"))["title"] == "Site walk"


async def test_publishing_again_increments_the_version(admin, form):
    await admin.put(f"/forms/{form['id']}", json=await get_json(admin, f"/forms/{form['id']}"))

    assert (await post_json(admin, f"/forms/{form['id']}/publish"))["version"] == 2


async def test_stale_save_returns_409(admin, form):
    await admin.put(f"/forms/{form['id']}", json=form)

    assert (await admin.put(f"/forms/{form['id']}", json=form)).status_code == 409


async def test_duplicate_field_keys_return_422(admin):
    body = {"title": "Walk", "fields": [NOTES_FIELD, NOTES_FIELD]}

    assert (await admin.post("/forms", json=body)).status_code == 422


@pytest.mark.parametrize(
    ("field", "expected_problem"),
    [
        ({"type": "choice", "label": "Result"}, "no_options"),
        ({"type": "number", "label": "Hours", "min": 5, "max": 1}, "min_above_max"),
        ({"type": "text", "label": " "}, "no_label"),
    ],
)
async def test_publish_names_the_incomplete_field(admin, field, expected_problem):
    draft = await post_json(admin, "/forms", {"title": "Walk", "fields": [{"key": "a", **field}]})

    response = await admin.post(f"/forms/{draft['id']}/publish")

    assert response.json()["fields"] == {"a": expected_problem}


async def test_supervisor_cannot_publish(supervisor, form):
    assert (await supervisor.post(f"/forms/{form['id']}/publish")).status_code == 403


EQUIPMENT_LINK = {"key": "item", "label": "Item", "type": "recordLink", "linkEntity": "equipment"}


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        (EQUIPMENT_LINK, True),
        (EQUIPMENT_LINK | {"linkEntity": "employee"}, False),
        ({"key": "items", "label": "Items", "type": "group", "fields": [EQUIPMENT_LINK]}, False),
    ],
)
async def test_summary_reports_a_top_level_equipment_field(admin, field, expected):
    await publish_form(admin, fields=[field], audienceRoles=["employee"])

    [summary] = (await get_json(admin, "/forms/summaries"))["items"]

    assert summary["hasEquipmentField"] is expected
