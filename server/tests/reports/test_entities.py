import pytest

from crewmark.reports.schemas import Entity
from tests.support.clients import create_member
from tests.support.factories import (
    create_company,
    create_employee,
    create_equipment,
    create_media,
    create_training_record,
    get_json,
    post_json,
)
from tests.support.reports import (
    build_filter,
    create_acknowledged_document,
    create_action,
    create_dated_submission,
    export_csv,
    list_cells,
    run_report,
)
from tests.support.schedules import create_schedule, get_instant


@pytest.fixture
async def records(admin, supervisor, employee, site, form):
    """Two or more rows of every entity, all at `site`."""
    for index, expires_on in enumerate(["2021-01-01", None]):
        worker = await create_employee(admin, site, name=f"Worker {index}")
        await create_training_record(admin, employeeId=worker["id"], expiresOn=expires_on)
        await create_equipment(admin, site, serial=f"FL-{index}", tagId=f"T{index}")
        await create_company(admin, "vendor", name=f"Vendor {index}", siteIds=[site["id"]])
        await create_action(supervisor, site, description=f"Fix gate {index}")
        event = {"source": "rfid", "deviceId": "Gate", "tagId": f"T{index}", "lat": 53, "lng": -2}
        await post_json(admin, "/device-events", event | {"at": "2026-03-01T08:00:00Z"})
    await create_acknowledged_document(admin, employee, site)
    await create_schedule(supervisor, form, site, start_offset=-3)
    for day_offset, hour in [(-1, 8), (-2, 12)]:
        await create_dated_submission(
            employee, form, site, get_instant(day_offset, hour).isoformat(), notes="x"
        )


@pytest.mark.parametrize("entity", list(Entity))
async def test_entity_count_pages_and_export_agree(supervisor, records, entity):
    first = await post_json(supervisor, "/reports/run?limit=1", {"source": entity})
    rest = await post_json(
        supervisor, f"/reports/run?cursor={first['nextCursor']}", {"source": entity}
    )

    exported = await export_csv(supervisor, entity)

    assert first["rowCount"] == len(first["rows"] + rest["rows"]) == len(exported) >= 2


@pytest.mark.parametrize("entity", list(Entity))
async def test_every_entity_column_filters_and_charts(admin, records, entity):
    row_count = (await run_report(admin, entity))["rowCount"]
    for column in (await get_json(admin, f"/reports/sources/{entity}"))["columns"]:
        key = column["key"]
        chart = None if column["type"] in ("text", "number") else {"groupBy": key}

        results = [
            await run_report(admin, entity, filters=[build_filter(key, operator)], chart=chart)
            for operator in ("isEmpty", "isNotEmpty")
        ]

        assert sum(result["rowCount"] for result in results) == row_count, key


async def test_no_entity_crosses_a_site_or_an_organisation(admin, other_admin, other_site, records):
    other_supervisor = await create_member(admin, "supervisor", sites=[other_site])

    counts = {
        (await run_report(viewer, entity))["rowCount"]
        for viewer in (other_supervisor, other_admin)
        for entity in Entity
    }

    assert counts == {0}


async def test_encrypted_action_text_can_be_filtered(admin, records):
    filters = [build_filter("description", "contains", "gate 1")]

    assert await list_cells(admin, "actions", "description", filters=filters) == ["Fix gate 1"]


async def test_earlier_training_record_is_reported_as_renewed(admin, site):
    worker = await create_employee(admin, site)
    await create_training_record(admin, employeeId=worker["id"], expiresOn="2021-01-01")
    await create_training_record(admin, employeeId=worker["id"], completedOn="2021-01-01")

    assert await list_cells(admin, "training", "status") == ["ok", "renewed"]


async def test_acknowledgement_of_an_earlier_version_stays_as_evidence(admin, employee, site):
    document = await create_acknowledged_document(admin, employee, site)
    media = await create_media(admin, kind="document")
    await post_json(admin, f"/documents/{document['id']}/versions", {"mediaId": media["id"]})

    assert await list_cells(admin, "acknowledgements", "status") == ["acknowledged", "outstanding"]


async def test_overview_counts_each_figure_by_site(supervisor, site, records):
    overview = await get_json(supervisor, "/reports/overview")

    names = ["submissions", "scheduled", "scheduledOnTime", "openActions"]
    assert [overview[name]["countsBySite"] for name in names] == [
        {site["id"]: count} for count in (2, 3, 1, 2)
    ]
    assert overview["employees"]["count"] - overview["compliantEmployees"]["count"] == 1


async def test_each_overview_figure_opens_as_many_rows_as_it_counts(supervisor, records):
    overview = await get_json(supervisor, "/reports/overview")

    for figure in (
        item for item in overview.values() if isinstance(item, dict) and "query" in item
    ):
        assert (await run_report(supervisor, **figure["query"]))["rowCount"] == figure["count"]


async def test_overview_lists_failed_items_that_open_their_rows(admin, check_form, site):
    for hoses in ("Fail", "Pass", "Fail"):
        await create_dated_submission(
            admin, check_form, site, get_instant(-1).isoformat(), hoses=hoses
        )

    (item,) = (await get_json(admin, "/reports/overview"))["failedItems"]

    assert (item["formTitle"], item["label"], item["count"]) == ("Forklift check", "Hoses", 2)
    assert (await run_report(admin, **item["query"]))["rowCount"] == 2


async def test_client_cannot_read_the_overview(client_user):
    assert (await client_user.get("/reports/overview")).status_code == 403
