from datetime import UTC, datetime

import pytest

from crewmark.core import clock
from tests.support.clients import register_admin
from tests.support.factories import (
    create_employee,
    create_site,
    create_training_record,
    get_json,
    list_ids,
)
from tests.support.training import add_expiring_record, get_badge

# On 10 March 2025 in UTC, these instants are 11 March in Kiritimati and 9 March in Pago Pago.
KIRITIMATI = ("Pacific/Kiritimati", datetime(2025, 3, 10, 10, 30, tzinfo=UTC))
PAGO_PAGO = ("Pacific/Pago_Pago", datetime(2025, 3, 10, 10, 30, tzinfo=UTC))


async def create_remote_employee(app, monkeypatch, zone):
    timezone, now = zone
    admin = await register_admin(app, timezone)
    monkeypatch.setattr(clock, "get_now", lambda: now)
    return admin, await create_employee(admin, await create_site(admin))


async def test_acceptance_6_record_expiring_in_20_days_shows_on_badge_and_home(supervisor, worker):
    record = await add_expiring_record(supervisor, worker, 20)

    assert await get_badge(supervisor, worker) == "expiring"
    assert await list_ids(supervisor, "/certifications/expiring") == [record["id"]]


@pytest.mark.parametrize(
    ("zone", "expires_on", "expected_status"),
    [
        (KIRITIMATI, "2025-03-10", "expired"),
        (KIRITIMATI, "2025-03-11", "expiring"),
        (KIRITIMATI, "2025-04-10", "expiring"),
        (KIRITIMATI, "2025-04-11", "ok"),
        (PAGO_PAGO, "2025-03-08", "expired"),
        (PAGO_PAGO, "2025-03-09", "expiring"),
        (PAGO_PAGO, "2025-04-08", "expiring"),
        (PAGO_PAGO, "2025-04-09", "ok"),
        (PAGO_PAGO, None, "ok"),
    ],
)
async def test_day_boundaries_follow_the_organisation_time_zone(
    app, monkeypatch, zone, expires_on, expected_status
):
    admin, worker = await create_remote_employee(app, monkeypatch, zone)

    await create_training_record(admin, employeeId=worker["id"], expiresOn=expires_on)

    assert await get_badge(admin, worker) == expected_status
    assert (await get_json(admin, "/roster/summary"))[expected_status] == 1
    assert bool(await list_ids(admin, "/certifications/expiring")) == (
        expected_status == "expiring"
    )


@pytest.mark.parametrize(
    ("course_name", "expected_status"), [(" FIRST  aid", "ok"), ("Hot work", "expired")]
)
async def test_only_a_renewal_of_the_same_course_clears_an_expired_badge(
    app, monkeypatch, course_name, expected_status
):
    admin, worker = await create_remote_employee(app, monkeypatch, KIRITIMATI)
    await create_training_record(admin, employeeId=worker["id"], expiresOn="2025-03-10")

    await create_training_record(
        admin,
        employeeId=worker["id"],
        courseName=course_name,
        completedOn="2025-03-11",
        expiresOn="2028-03-11",
    )

    assert await get_badge(admin, worker) == expected_status


async def test_history_entered_after_a_renewal_is_not_current(admin, worker):
    await add_expiring_record(admin, worker, 400, completedOn="2023-01-01")
    await add_expiring_record(admin, worker, -5)

    records = (await get_json(admin, "/certifications", employeeId=worker["id"]))["records"]

    assert {record["completedOn"]: record["isCurrent"] for record in records} == {
        "2020-01-01": False,
        "2023-01-01": True,
    }


async def test_expiring_list_filters_by_site(admin, worker, other_site):
    await add_expiring_record(admin, worker, 3)

    assert await list_ids(admin, "/certifications/expiring", siteId=other_site["id"]) == []
