from datetime import date

import pytest

from crewmark.reports import rows
from crewmark.reports.date_ranges import Period, resolve_preset
from crewmark.reports.schemas import DatePreset
from tests.support.factories import post_json, publish_form, submit_form
from tests.support.reports import build_filter, list_cells, run_report


@pytest.mark.parametrize(
    ("column", "operator", "value", "expected"),
    [
        ("notes", "contains", "b", "B"),
        ("notes", "notEquals", "a", "DCB"),
        ("hours", "equals", 0, "A"),
        ("hours", "greaterThan", 2.5, "B"),
        ("hours", "atMost", 2.5, "CA"),
        ("hours", "isEmpty", None, "D"),
        ("hoses", "in", ["Fail"], "CB"),
        ("hoses", "notIn", ["Fail"], "DA"),
        ("serviced", "atLeast", "2026-02-05", "D"),
        ("clean", "equals", False, "A"),
        ("clean", "isNotEmpty", None, "CA"),
        ("submittedBy", "contains", "KIM", "DCBA"),
        ("submittedBy", "contains", "%", ""),
        ("submittedBy", "equals", "alex kim", "DCBA"),
        ("submittedAt", "equals", "2026-03-02", "BA"),
        ("score", "notEquals", 0, "DA"),
        ("score", "isEmpty", None, "D"),
        ("flaggedAnswers", "lessThan", 1e30, "DCBA"),
        ("status", "in", ["approved"], ""),
    ],
)
async def test_filter_selects_matching_rows(admin, source, column, operator, value, expected):
    filters = [build_filter(column, operator, value)]

    assert "".join(await list_cells(admin, source, "notes", filters=filters)) == expected


async def test_site_and_answer_filters_both_apply(admin, source, site):
    filters = [build_filter("site", "in", [site["id"]]), build_filter("hoses", "equals", "Fail")]

    assert await list_cells(admin, source, "notes", filters=filters) == ["B"]


async def test_date_range_includes_both_ends(admin, source):
    cells = await list_cells(admin, source, "notes", dateFrom="2026-03-04", dateTo="2026-03-10")

    assert cells == ["D", "C"]


@pytest.mark.parametrize(
    ("preset", "first_day", "last_day"),
    [
        ("last7Days", date(2026, 2, 24), date(2026, 3, 2)),
        ("thisMonth", date(2026, 3, 1), date(2026, 3, 2)),
        ("lastMonth", date(2026, 2, 1), date(2026, 2, 28)),
        ("thisYear", date(2026, 1, 1), date(2026, 3, 2)),
    ],
)
def test_preset_resolves_to_days(preset, first_day, last_day):
    assert resolve_preset(DatePreset(preset), date(2026, 3, 2)) == Period(first_day, last_day)


@pytest.mark.parametrize(
    ("filters", "expected"), [([], "DCBA"), ([build_filter("hours", "isNotEmpty")], "CBA")]
)
async def test_pages_hold_each_row_once(admin, source, filters, expected):
    body = {"source": source, "filters": filters}
    first = await post_json(admin, "/reports/run?limit=2", body)
    second = await post_json(admin, f"/reports/run?limit=2&cursor={first['nextCursor']}", body)

    notes = "".join(row["values"]["notes"] for row in first["rows"] + second["rows"])
    assert (notes, first["rowCount"], second["nextCursor"]) == (expected, len(expected), None)


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ({"columns": ["colour"]}, "colour"),
        ({"filters": [build_filter("colour", "equals", "red")]}, "colour"),
        ({"filters": [build_filter("notes", "resembles", "x")]}, "resembles"),
        ({"filters": [build_filter("hours", "contains", "1")]}, "contains"),
        ({"filters": [build_filter("hours", "equals", "many")]}, "hours"),
        ({"filters": [build_filter("site", "in", ["North"])]}, "site"),
        ({"chart": {"groupBy": "notes"}}, "notes"),
        ({"chart": {"groupBy": "site", "measure": "sum", "column": "hoses"}}, "hoses"),
        ({"source": "payroll"}, "payroll"),
        ({"dateFrom": "2026-03-02", "dateTo": "2026-03-01"}, "dateFrom"),
    ],
)
async def test_bad_query_returns_422_that_names_it(admin, check_form, query, name):
    response = await admin.post("/reports/run", json={"source": check_form["id"], **query})

    assert response.status_code == 422
    assert name in response.json()["message"]


@pytest.mark.parametrize("path", ["/reports/run", "/reports/export"])
async def test_answer_filter_over_the_scan_limit_is_refused(admin, source, monkeypatch, path):
    monkeypatch.setattr(rows, "MAX_SCANNED_ROW_COUNT", 3)
    body = {"source": source, "filters": [build_filter("notes", "equals", "A")]}

    response = await admin.post(path, json=body)

    assert (response.status_code, response.json()["code"]) == (422, "scan_too_large")


async def test_date_range_brings_a_scan_under_the_limit(admin, source, monkeypatch):
    monkeypatch.setattr(rows, "MAX_SCANNED_ROW_COUNT", 3)
    filters = [build_filter("notes", "equals", "A")]

    assert (await run_report(admin, source, filters=filters, dateTo="2026-03-04"))["rowCount"] == 1


async def test_missing_signature_matches_no(admin, employee, site):
    form = await publish_form(admin, fields=[{"key": "sign", "type": "signature", "label": "Sign"}])
    await submit_form(employee, form, site, answers={})

    result = await run_report(admin, form["id"], filters=[build_filter("sign", "equals", False)])

    assert result["rowCount"] == 1


@pytest.mark.parametrize("filters", [None, [], {}], ids=["null", "array", "object"])
async def test_empty_filters_match_every_row(admin, source, filters):
    assert (await run_report(admin, source, filters=filters))["rowCount"] == 4


async def test_filters_as_a_non_empty_object_return_422(admin, source):
    response = await admin.post("/reports/run", json={"source": source, "filters": {"notes": "A"}})

    assert (response.status_code, response.json()["fields"]) == (422, {"filters": "list_type"})
