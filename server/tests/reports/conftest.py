import pytest

from tests.support.factories import publish_form
from tests.support.reports import CHECK_FIELDS, create_dated_submission


@pytest.fixture
async def check_form(admin):
    return await publish_form(admin, title="Forklift check", fields=CHECK_FIELDS)


@pytest.fixture
async def source(admin, check_form, site, other_site):
    """The id of a form with four submissions, whose notes are D, C, B and A, newest first."""
    rows = [
        (site, "02", {"notes": "A", "hours": 0, "hoses": "Pass", "clean": False}),
        (site, "02", {"notes": "B", "hours": 10, "hoses": "Fail", "serviced": "2026-01-05"}),
        (other_site, "04", {"notes": "C", "hours": 2.5, "hoses": "Fail", "clean": True}),
        (site, "10", {"notes": "D", "serviced": "2026-02-05"}),
    ]
    for index, (row_site, day, answers) in enumerate(rows):
        await create_dated_submission(
            admin, check_form, row_site, f"2026-03-{day}T0{index}:00:00Z", **answers
        )
    return check_form["id"]
