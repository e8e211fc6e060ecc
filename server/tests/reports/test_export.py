import asyncio
from codecs import BOM_UTF8

import pytest

from benchmarks.report_data import insert_submissions
from crewmark.core.database import get_engine
from crewmark.reports import export
from crewmark.reports.encoding import stream_csv
from tests.support.clients import register_admin
from tests.support.factories import create_site, publish_form, read_json, submit_form
from tests.support.reports import (
    CHECK_FIELDS,
    build_filter,
    create_dated_submission,
    export_csv,
    parse_csv,
    run_report,
)


@pytest.mark.parametrize(("filters", "row_count"), [([], 3), ([("hoses", "equals", "Fail")], 2)])
async def test_acceptance_10_csv_row_count_matches_the_table(
    admin, source, check_form, site, filters, row_count
):
    await create_dated_submission(
        admin, check_form, site, "2026-03-05T09:00:00Z", notes="a\nb", hoses="Fail"
    )
    query = {"dateFrom": "2026-03-03", "filters": [build_filter(*item) for item in filters]}

    rows = await export_csv(admin, source, **query)

    assert len(rows) == (await run_report(admin, source, **query))["rowCount"] == row_count


@pytest.mark.parametrize("text", ["José", "李", 'a "quoted", word', "one\ntwo\r\nthree\rfour"])
async def test_text_survives_a_csv_round_trip(admin, check_form, site, text):
    await submit_form(admin, check_form, site, answers={"notes": text})

    assert await export_csv(admin, check_form["id"], columns=["notes"]) == [{"Notes": text}]


async def test_csv_has_a_bom_and_rfc_4180_quoting(admin, check_form, site):
    await submit_form(admin, check_form, site, answers={"notes": 'say "hi"', "clean": False})
    body = {"source": check_form["id"], "columns": ["clean", "notes"]}

    response = await admin.post("/reports/export?format=csv", json=body)

    assert response.content == BOM_UTF8 + b'"Clean","Notes"\r\nfalse,"say ""hi"""\r\n'


@pytest.mark.parametrize("prefix", ["=", "+", "-", "@", "\t", "\r"])
async def test_formula_prefix_stays_text_in_csv(admin, check_form, site, prefix):
    await submit_form(admin, check_form, site, answers={"notes": f"{prefix}1+1", "hours": -4.5})

    rows = await export_csv(admin, check_form["id"], columns=["notes", "hours"])

    assert rows == [{"Notes": f"'{prefix}1+1", "Hours": "-4.5"}]


async def test_formula_prefix_in_a_label_or_name_stays_text_in_csv(admin):
    form = await publish_form(admin, fields=[{"key": "notes", "type": "text", "label": "=A1"}])
    await submit_form(admin, form, await create_site(admin, name="@Yard"))

    rows = await export_csv(admin, form["id"], columns=["notes", "site"])

    assert rows == [{"'=A1": "All clear", "Site": "'@Yard"}]


async def test_blank_cells_of_a_single_column_are_still_rows(admin, source):
    rows = await export_csv(admin, source, columns=["hours"])

    assert [row["Hours"] for row in rows] == ["", "2.5", "10", "0"]


async def test_json_leaves_answers_unchanged(admin, check_form, site):
    await submit_form(admin, check_form, site, answers={"notes": "=1+1", "hours": -4.5})
    body = {"source": check_form["id"], "columns": ["notes", "hours", "clean"]}

    response = await admin.post("/reports/export?format=json", json=body)

    assert read_json(response) == [{"notes": "=1+1", "hours": -4.5, "clean": None}]


async def test_json_without_rows_is_an_empty_array(admin, check_form):
    response = await admin.post("/reports/export?format=json", json={"source": check_form["id"]})

    assert read_json(response) == []


async def test_dates_are_filtered_and_printed_in_the_organisation_time_zone(app):
    admin = await register_admin(app, timezone="America/New_York")
    form, site = await publish_form(admin, fields=CHECK_FIELDS), await create_site(admin)
    # Daylight saving time starts on 8 March, which therefore lasts from 05:00Z to 04:00Z.
    for instant in ("08T04:59", "08T05:00", "09T03:59", "09T04:00"):
        await create_dated_submission(
            admin, form, site, f"2026-03-{instant}:00Z", serviced="2026-03-01"
        )
    day = {"dateFrom": "2026-03-08", "dateTo": "2026-03-08"}

    rows = await export_csv(admin, form["id"], columns=["submittedAt", "serviced"], **day)

    assert rows == [
        {"Submitted at": "2026-03-08 23:59:00", "Serviced": "2026-03-01"},
        {"Submitted at": "2026-03-08 00:00:00", "Serviced": "2026-03-01"},
    ]


async def test_50000_rows_export_and_50001_are_refused(admin, check_form, site):
    answers = ({"hours": index} for index in range(50_001))
    await asyncio.to_thread(insert_submissions, admin.user, check_form, site["id"], answers)
    body = {"source": check_form["id"], "columns": ["hours"]}
    filters = [build_filter("hours", "atLeast", 1)]

    refused = await admin.post("/reports/export", json=body)
    accepted = await admin.post("/reports/export", json={**body, "filters": filters})

    assert (refused.status_code, refused.json()["code"]) == (422, "export_too_large")
    assert [int(row["Hours"]) for row in parse_csv(accepted.content)] == [*range(50_000, 0, -1)]


async def test_submission_that_arrives_after_the_count_is_not_exported(
    admin, source, check_form, site, monkeypatch
):
    async def submit_then_stream(*arguments):
        await submit_form(admin, check_form, site)
        async for chunk in stream_csv(*arguments):
            yield chunk

    monkeypatch.setattr(export, "stream_csv", submit_then_stream)

    response = await admin.post("/reports/export", json={"source": source})

    assert (response.headers["X-Row-Count"], len(parse_csv(response.content))) == ("4", 4)


async def test_more_exports_than_connections_all_finish_and_release_them(admin, source):
    exports = await asyncio.gather(*(export_csv(admin, source) for _ in range(20)))

    assert ([len(rows) for rows in exports], get_engine().pool.checkedout()) == ([4] * 20, 0)
