"""Reports over a form whose settings changed between versions."""

import pytest

from tests.support.equipment import create_key_client
from tests.support.factories import (
    NOTES_FIELD,
    get_json,
    post_json,
    publish_form,
    read_json,
    submit_form,
)
from tests.support.reports import list_cells
from tests.support.schedules import create_schedule


async def publish_version(admin, form, **settings):
    read_json(await admin.put(f"/forms/{form['id']}", json={"title": form["title"], **settings}))
    return await post_json(admin, f"/forms/{form['id']}/publish")


async def describe_changed_field(admin, first, second):
    field = {"key": "check", "label": "Check"}
    form = await publish_form(admin, fields=[field | first])
    await publish_version(admin, form, fields=[field | first | second])
    columns = (await get_json(admin, f"/reports/sources/{form['id']}"))["columns"]
    return next(column for column in columns if column["key"] == "check")


@pytest.mark.parametrize(
    ("first", "second", "expected"), [("kg", "kg", "kg"), (None, "kg", "kg"), ("kg", "lb", None)]
)
async def test_column_has_no_unit_when_versions_disagree(admin, first, second, expected):
    column = await describe_changed_field(
        admin, {"type": "number", "unit": first}, {"unit": second}
    )

    assert column["unit"] == expected


async def test_option_is_flagged_as_in_the_latest_version_that_offers_it(admin):
    first = {"type": "choice", "options": ["Yes", "No", "Bad"], "flaggedOptions": ["No", "Bad"]}
    second = {"options": ["Yes", "No"], "flaggedOptions": ["Yes"]}

    column = await describe_changed_field(admin, first, second)

    assert column["flaggedOptions"] == ["Yes", "Bad"]


async def test_api_key_gets_no_scheduled_form_that_a_confidential_submission_answered(
    admin, employee, site
):
    form = await publish_form(admin, fields=[NOTES_FIELD], confidential=True)
    await create_schedule(admin, form, site)
    await submit_form(employee, form, site)
    await publish_version(admin, form, fields=[NOTES_FIELD], confidential=False)
    key_client = await create_key_client(admin, "readReports")

    assert await list_cells(admin, "scheduledForms", "assignee") == ["Sam Okafor"]
    assert await list_cells(key_client, "scheduledForms", "assignee") == []
