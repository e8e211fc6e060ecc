import pytest

from tests.support.factories import (
    create_employee,
    get_json,
    post_json,
    publish_form,
    read_json,
    submit_form,
)
from tests.support.reports import build_filter, export_csv, list_cells, run_report

LOADS_GROUP = {
    "key": "loads",
    "type": "group",
    "label": "Loads",
    "fields": [
        {"key": "cargo", "type": "choice", "label": "Cargo", "options": ["Steel", "Glass"]},
        {"key": "weight", "type": "number", "label": "Weight"},
    ],
}


def build_field(key, label, field_type="text"):
    return {"key": key, "type": field_type, "label": label}


@pytest.fixture
async def revised_form(admin, site):
    """Version 2 relabels `notes`, removes `area`, adds `crew` and makes `depth` a number."""
    fields = [build_field("notes", "Notes"), build_field("area", "Area"), build_field("depth", "D")]
    first = await publish_form(admin, fields=fields)
    await submit_form(admin, first, site, answers={"notes": "old", "area": "Bay", "depth": "deep"})
    fields = [
        build_field("notes", "Remarks"),
        build_field("crew", "Crew"),
        build_field("depth", "Depth", "number"),
    ]
    read_json(await admin.put(f"/forms/{first['id']}", json={"title": "Walk", "fields": fields}))
    second = await post_json(admin, f"/forms/{first['id']}/publish")
    await submit_form(admin, second, site, answers={"notes": "new", "crew": "Red", "depth": -2})
    return second


@pytest.fixture
async def loads_form(admin, site):
    form = await publish_form(admin, fields=[LOADS_GROUP])
    loads = [
        {"cargo": "Steel", "weight": 900},
        {"cargo": "Steel"},
        {"cargo": "Glass", "weight": 40},
    ]
    await submit_form(admin, form, site, answers={"loads": loads})
    return form


async def test_form_has_one_column_per_field_key_across_versions(admin, revised_form):
    source = await get_json(admin, f"/reports/sources/{revised_form['id']}")

    labels = [(column["key"], column["label"]) for column in source["columns"] if column["label"]]
    assert labels == [("notes", "Remarks"), ("crew", "Crew"), ("depth", "Depth"), ("area", "Area")]


async def test_export_holds_the_answers_of_every_version(admin, revised_form):
    rows = await export_csv(admin, revised_form["id"], columns=["notes", "area", "crew", "depth"])

    assert rows == [
        {"Remarks": "new", "Area": "", "Crew": "Red", "Depth": "-2"},
        {"Remarks": "old", "Area": "Bay", "Crew": "", "Depth": "deep"},
    ]


async def test_field_key_that_names_a_built_in_column_gets_a_prefix(admin, site):
    form = await publish_form(admin, fields=[build_field("status", "Status")])
    await submit_form(admin, form, site, answers={"status": "Muddy"})

    rows = await export_csv(admin, form["id"], columns=["status", "answers.status"])

    assert rows == [{"Status": "submitted", "Status (answers.status)": "Muddy"}]


async def test_link_shows_the_name_of_its_record(admin, site):
    field = build_field("driver", "Driver", "recordLink") | {"linkEntity": "employee"}
    form = await publish_form(admin, fields=[field])
    driver = await create_employee(admin, site, name="Ana Costa")
    await submit_form(admin, form, site, answers={"driver": driver["id"]})

    filters = [build_filter("driver", "contains", "costa")]
    assert await list_cells(admin, form["id"], "driver", filters=filters) == ["Ana Costa"]


async def test_repeating_group_exports_a_count_and_numbered_lines(admin, loads_form):
    rows = await export_csv(admin, loads_form["id"], columns=["loads", "weight"])

    assert rows == [{"Loads": "3", "Loads: Weight": "1: 900\n3: 40"}]


async def test_filter_matches_any_row_of_a_repeating_group(admin, loads_form):
    filters = [build_filter("weight", "lessThan", 50)]

    assert await list_cells(admin, loads_form["id"], "weight", filters=filters) == [[900, None, 40]]


async def test_chart_pairs_the_columns_of_a_repeating_group_by_row(admin, loads_form):
    chart = {"groupBy": "cargo", "measure": "sum", "column": "weight"}

    points = (await run_report(admin, loads_form["id"], chart=chart))["chart"]["points"]

    assert [(point["key"], point["value"]) for point in points] == [("Steel", 900), ("Glass", 40)]
