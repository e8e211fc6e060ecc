from datetime import timedelta

from crewmark.core.clock import convert_to_utc, get_today
from tests.support.clients import register_admin
from tests.support.factories import create_site, get_json, publish_form, submit_form
from tests.support.reports import PASS_FAIL, create_dated_submission


async def submit_failures(admin, site, title, counts_by_key):
    """Submission `index` fails each question whose count is above `index`."""
    fields = [{"key": key, "label": key, **PASS_FAIL} for key in counts_by_key]
    form = await publish_form(admin, title=title, fields=fields)
    for index in range(max(counts_by_key.values())):
        answers = {key: "Fail" if index < count else "Pass" for key, count in counts_by_key.items()}
        await submit_form(admin, form, site, answers=answers)


async def list_failures(manager, **params):
    items = (await get_json(manager, "/reports/overview", **params))["failedItems"]
    return [(item["formTitle"], item["label"], item["count"]) for item in items]


async def test_chart_splits_days_at_the_organisations_midnight(app):
    timezone = "Pacific/Auckland"
    admin = await register_admin(app, timezone=timezone)
    form, site = await publish_form(admin), await create_site(admin)
    first_day = get_today(timezone) - timedelta(days=6)
    for day_offset, second_offset in [(0, -1), (0, 0), (1, -1), (1, 0)]:
        midnight = convert_to_utc(first_day + timedelta(days=day_offset), timezone)
        instant = midnight + timedelta(seconds=second_offset)
        await create_dated_submission(admin, form, site, instant.isoformat(), notes="x")

    overview = await get_json(admin, "/reports/overview", datePreset="last7Days")

    values = [point["value"] for point in overview["submissionsChart"]["points"]]
    assert values == [2, 1, 0, 0, 0, 0, 0]


async def test_failed_items_are_the_top_five_across_forms(admin, site):
    await submit_failures(admin, site, "Crane", {"hook": 4, "rope": 2, "cab": 1, "horn": 0})
    await submit_failures(admin, site, "Truck", {"brakes": 3, "lights": 2, "tyres": 1})

    assert await list_failures(admin) == [
        ("Crane", "hook", 4),
        ("Truck", "brakes", 3),
        ("Truck", "lights", 2),
        ("Crane", "rope", 2),
        ("Crane", "cab", 1),
    ]


async def test_supervisor_gets_no_failed_item_of_another_site(admin, supervisor, site, other_site):
    await submit_failures(admin, site, "Crane", {"hook": 1})
    await submit_failures(admin, other_site, "Truck", {"brakes": 2})

    assert await list_failures(supervisor) == [("Crane", "hook", 1)]


async def test_site_filter_limits_the_failed_items(admin, site, other_site):
    await submit_failures(admin, site, "Crane", {"hook": 1})
    await submit_failures(admin, other_site, "Truck", {"brakes": 2})

    assert await list_failures(admin, siteId=other_site["id"]) == [("Truck", "brakes", 2)]
