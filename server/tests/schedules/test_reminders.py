import asyncio

import pytest

from crewmark.schedules.jobs import remind_overdue_assignees
from tests.support.factories import list_notification_types, submit_form
from tests.support.schedules import create_schedule, get_instant


@pytest.mark.parametrize("completion", ["eachPerson", "onePerSite"])
async def test_two_workers_send_one_reminder(admin, employee, form, site, completion):
    await create_schedule(admin, form, site, start_offset=-2, completion=completion)

    await asyncio.gather(*(remind_overdue_assignees({}, get_instant(0, 11)) for _ in range(2)))

    assert await list_notification_types(employee) == ["formOverdue"]


async def test_no_reminder_goes_out_before_the_due_time(admin, employee, form, site):
    await create_schedule(admin, form, site)

    await remind_overdue_assignees({}, get_instant(0, 9))

    assert await list_notification_types(employee) == []


async def test_no_reminder_goes_out_for_a_completed_form(admin, employee, form, site):
    await create_schedule(admin, form, site)
    await submit_form(employee, form, site)

    await remind_overdue_assignees({}, get_instant(0, 11))

    assert await list_notification_types(employee) == []


async def test_edit_does_not_repeat_the_reminder(admin, employee, form, site):
    schedule = await create_schedule(admin, form, site)
    await remind_overdue_assignees({}, get_instant(0, 11))
    await admin.put(f"/schedules/{schedule['id']}", json=schedule)

    await remind_overdue_assignees({}, get_instant(0, 12))

    assert await list_notification_types(employee) == ["formOverdue"]
