import pytest

from tests.support.equipment import publish_inspection_form
from tests.support.factories import create_equipment, get_json, list_ids, publish_form
from tests.support.imports import list_problems, post_file, preview_file

pytestmark = pytest.mark.usefixtures("site", "other_site")

INSPECTION_HEADER = "Name,Site,Inspection form,Days between inspections\n"


async def test_one_problem_stops_the_whole_import(admin):
    content = "Name,Serial,Tag,Site\nLift,0077,A1,Harbour\nPump,,,Harbor\n"

    response = await post_file(admin, "equipment", content)

    assert (response.status_code, await list_ids(admin, "/equipment")) == (422, [])


async def test_serial_identifies_the_equipment_to_update(admin, site):
    await create_equipment(admin, site, serial="0077")

    await post_file(admin, "equipment", "Name,Serial,Tag,Site\n=1+1,0077,A1,Harbour\n")

    items = (await get_json(admin, "/equipment"))["items"]
    assert [(item["name"], item["tagId"]) for item in items] == [("=1+1", "A1")]


async def test_equipment_of_the_same_name_at_another_site_is_another_item(admin, site):
    await create_equipment(admin, site, name="Fire extinguisher", serial="")

    preview = await preview_file(admin, "equipment", "Name,Site\nFire extinguisher,Harbour\n")

    assert (preview["addedCount"], preview["updatedCount"]) == (1, 0)


async def test_inspection_form_and_interval_reach_new_and_stored_items(admin, site):
    form = await publish_inspection_form(admin)
    await create_equipment(admin, site, name="Lift")
    rows = "Lift,North Yard,PRE-USE CHECK,7\nPump,Harbour,Pre-use check,30\nSaw,Harbour,,\n"

    await post_file(admin, "equipment", INSPECTION_HEADER + rows)

    items = (await get_json(admin, "/equipment"))["items"]
    assert [(item["inspectionFormId"], item["inspectionIntervalDays"]) for item in items] == [
        (form["id"], 7),
        (form["id"], 30),
        (None, None),
    ]


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [
        ("No such form,7", "unknownForm"),
        ("Without an equipment question,7", "unknownForm"),
        ("Pre-use check,7", "unknownForm"),
        (",0", "invalidInterval"),
        (",3651", "invalidInterval"),
        (",weekly", "invalidInterval"),
    ],
    ids=["unknown", "unsuitable", "another organisation's", "zero", "too long", "word"],
)
async def test_inspection_problem_is_listed_by_row(admin, other_admin, cells, expected_code):
    await publish_form(admin, title="Without an equipment question")
    await publish_inspection_form(other_admin)

    preview = await preview_file(admin, "equipment", f"{INSPECTION_HEADER}Lift,Harbour,{cells}")

    assert list_problems(preview) == [(2, expected_code)]
