import pytest

from tests.support.factories import create_equipment, get_json, post_json, publish_form, submit_form
from tests.support.reports import build_filter, run_report


def list_points(result):
    return [(point["name"] or point["key"], point["value"]) for point in result["chart"]["points"]]


@pytest.mark.parametrize(
    ("chart", "expected"),
    [
        ({"groupBy": "submittedAt", "interval": "week"}, [("2026-03-02", 3), ("2026-03-09", 1)]),
        ({"groupBy": "serviced", "interval": "month"}, [("2026-01-01", 1), ("2026-02-01", 1)]),
        ({"groupBy": "site"}, [("North Yard", 3), ("Harbour", 1)]),
        ({"groupBy": "hoses"}, [("Fail", 2), (None, 1), ("Pass", 1)]),
        (
            {"groupBy": "site", "measure": "sum", "column": "hours"},
            [("North Yard", 10), ("Harbour", 2.5)],
        ),
        (
            {"groupBy": "site", "measure": "average", "column": "hours"},
            [("North Yard", 5), ("Harbour", 2.5)],
        ),
        (
            {"groupBy": "site", "measure": "average", "column": "score"},
            [("North Yard", 50), ("Harbour", 0)],
        ),
    ],
)
async def test_chart_covers_all_rows_and_not_the_page(admin, source, chart, expected):
    result = await post_json(admin, "/reports/run?limit=1", {"source": source, "chart": chart})

    assert (list_points(result), result["rowCount"]) == (expected, 4)


@pytest.mark.parametrize("filters", [[], [build_filter("notes", "isNotEmpty")]])
async def test_days_without_rows_count_zero(admin, source, filters):
    query = {"dateFrom": "2026-03-01", "dateTo": "2026-03-05", "filters": filters}

    result = await run_report(admin, source, chart={"groupBy": "submittedAt"}, **query)

    assert [value for _, value in list_points(result)] == [0, 2, 0, 1, 0]


async def test_long_range_of_days_is_charted_by_week(admin, source):
    result = await run_report(
        admin, source, chart={"groupBy": "submittedAt"}, dateFrom="2024-01-01"
    )

    assert (result["chart"]["interval"], result["chart"]["total"]) == ("week", 4)


@pytest.fixture
async def forklift_source(admin, site):
    """Two forklifts named alike fail twice and once, and one check names no forklift."""
    link = {"key": "forklift", "label": "Forklift", "type": "recordLink", "linkEntity": "equipment"}
    choice = {"key": "brakes", "label": "Brakes", "type": "choice", "options": ["Pass", "Fail"]}
    form = await publish_form(admin, fields=[link, choice | {"flaggedOptions": ["Fail"]}])
    first, second = [(await create_equipment(admin, site, serial=""))["id"] for _ in range(2)]
    for answers in (
        {"forklift": first, "brakes": "Fail"},
        {"forklift": first, "brakes": "Fail"},
        {"forklift": second, "brakes": "Fail"},
        {"forklift": second, "brakes": "Pass"},
        {"brakes": "Pass"},
    ):
        await submit_form(admin, form, site, answers=answers)
    return form["id"]


@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ([], [("Toyota 8FG25", 2), ("Toyota 8FG25", 1), (None, 0)]),
        (
            [build_filter("forklift", "contains", "toyota")],
            [("Toyota 8FG25", 2), ("Toyota 8FG25", 1)],
        ),
    ],
)
async def test_record_link_has_one_point_per_record(admin, forklift_source, filters, expected):
    chart = {"groupBy": "forklift", "measure": "sum", "column": "flaggedAnswers"}

    result = await run_report(admin, forklift_source, chart=chart, filters=filters)

    assert list_points(result) == expected


async def test_source_marks_a_record_link_groupable(admin, forklift_source):
    source = await get_json(admin, f"/reports/sources/{forklift_source}")

    keys = [column["key"] for column in source["columns"] if column["isGroupable"]]
    assert keys == ["submittedAt", "site", "forklift", "brakes", "status"]
