import asyncio
from datetime import UTC, datetime
from uuid import UUID

import pytest

from crewmark.core.database import begin_transaction
from crewmark.roster import jobs
from crewmark.roster.reminders import send_due_reminders
from tests.support.clients import create_member, register_admin
from tests.support.factories import create_employee, create_site, create_training_record, get_json
from tests.support.training import add_expiring_record, get_day


async def run_reminders(admin, day_offset=0):
    async with begin_transaction() as db:
        await send_due_reminders(db, UUID(admin.user["orgId"]), get_day(admin, day_offset))


async def list_reminders(client):
    items = (await get_json(client, "/notifications"))["items"]
    return [(item["type"], item["dayCount"]) for item in reversed(items)]


async def test_daily_runs_remind_at_30_days_7_days_and_on_the_day(
    admin, supervisor, employee, own_entry
):
    await add_expiring_record(admin, own_entry, 31)

    for day_offset in range(34):
        await run_reminders(admin, day_offset)

    expected = [("certificationExpiring", day_count) for day_count in (30, 7, 0)]
    assert await list_reminders(employee) == await list_reminders(supervisor) == expected


async def test_reminder_names_the_holder_only_to_others(admin, supervisor, employee, own_entry):
    await add_expiring_record(admin, own_entry, 7)

    await run_reminders(admin)

    inboxes = [(await get_json(user, "/notifications"))["items"] for user in (employee, supervisor)]
    assert [item["personName"] for [item] in inboxes] == [None, own_entry["name"]]


async def test_two_workers_send_one_reminder(admin, supervisor, worker):
    await add_expiring_record(admin, worker, 7)

    await asyncio.gather(run_reminders(admin), run_reminders(admin))

    assert await list_reminders(supervisor) == [("certificationExpiring", 7)]


@pytest.mark.parametrize(
    ("day_count", "expected"),
    [(5, [("certificationExpiring", 5)]), (-2, [("certificationExpired", 2)]), (-31, [])],
)
async def test_missed_runs_send_only_the_latest_reminder(
    admin, supervisor, worker, day_count, expected
):
    await add_expiring_record(admin, worker, day_count)

    await run_reminders(admin)

    assert await list_reminders(supervisor) == expected


async def test_renewed_course_sends_no_reminder(admin, supervisor, worker):
    await add_expiring_record(admin, worker, 7)
    await add_expiring_record(admin, worker, 400, completedOn="2023-01-01")

    await run_reminders(admin)

    assert await list_reminders(supervisor) == []


async def test_supervisor_of_another_site_is_not_reminded(admin, worker, other_site):
    other_supervisor = await create_member(admin, "supervisor", sites=[other_site])
    await add_expiring_record(admin, worker, 7)

    await run_reminders(admin)

    assert await list_reminders(other_supervisor) == []


async def test_vendor_is_reminded_of_their_certificate(admin, vendor_user):
    await create_training_record(
        admin, companyId=vendor_user.user["companyId"], expiresOn=get_day(admin, 30).isoformat()
    )

    await run_reminders(admin)

    assert await list_reminders(vendor_user) == [("certificationExpiring", 30)]


@pytest.mark.parametrize(("utc_hour", "expected"), [(15, []), (16, [("certificationExpiring", 0)])])
async def test_job_sends_from_six_in_the_organisation_time_zone(
    app, monkeypatch, utc_hour, expected
):
    admin = await register_admin(app, "Pacific/Kiritimati")
    site = await create_site(admin)
    supervisor = await create_member(admin, "supervisor", sites=[site])
    worker = await create_employee(admin, site)
    await create_training_record(admin, employeeId=worker["id"], expiresOn="2021-03-11")
    monkeypatch.setattr(jobs, "get_now", lambda: datetime(2021, 3, 10, utc_hour, tzinfo=UTC))

    await jobs.send_certification_reminders({})

    assert await list_reminders(supervisor) == expected
