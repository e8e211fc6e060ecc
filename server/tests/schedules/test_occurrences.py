from uuid import UUID

import pytest
from sqlmodel import col

from crewmark.accounts.models import User
from crewmark.accounts.principals import SELECT_ACTIVE_PRINCIPALS, build_principal
from crewmark.core.database import begin_transaction, fetch_rows
from crewmark.intake.router import create_submission
from crewmark.intake.schemas import SubmissionInput
from crewmark.schedules.jobs import advance_schedules
from tests.support.accounts import put_user
from tests.support.clients import create_member
from tests.support.factories import build_submission, get_json, post_json, publish_form, submit_form
from tests.support.schedules import (
    build_schedule,
    create_schedule,
    format_day,
    get_instant,
    list_due,
    list_occurrences,
    list_statuses,
)


async def create_dated_submission(client, form, site, day_offset, hour, **overrides):
    filled_at = get_instant(day_offset, hour).isoformat()
    return await submit_form(
        client, form, site, startedAt=filled_at, submittedAt=filled_at, **overrides
    )


@pytest.mark.parametrize(("hour", "expected_status"), [(0, "done"), (10, "done"), (11, "doneLate")])
async def test_late_arrival_counts_for_the_period_in_which_it_was_filled(
    supervisor, employee, form, site, hour, expected_status
):
    await create_schedule(supervisor, form, site, start_offset=-2)

    await create_dated_submission(employee, form, site, -1, hour)

    assert await list_statuses(supervisor) == ["due", expected_status, "missed"]


async def test_soonest_first_lists_the_earliest_due_time_first(supervisor, employee, form, site):
    await create_schedule(supervisor, form, site, start_offset=-1)

    assert await list_statuses(supervisor, soonestFirst=True) == ["missed", "due"]


async def test_resubmission_stays_in_the_period_of_its_first_filling(
    supervisor, employee, form, site
):
    await create_schedule(supervisor, form, site, start_offset=-1)
    first = await create_dated_submission(employee, form, site, -1, 8)
    await post_json(
        supervisor, f"/submissions/{first['id']}/reject", {"revision": 1, "reason": "Blurred"}
    )

    await submit_form(employee, form, site, id=first["id"], revision=2)

    assert await list_statuses(supervisor) == ["due", "done"]


@pytest.mark.parametrize(
    ("completion", "expected_statuses"), [("eachPerson", ["done", "due"]), ("onePerSite", ["done"])]
)
async def test_completion_rule_decides_who_still_owes_the_form(
    admin, employee, form, site, completion, expected_statuses
):
    await create_member(admin, "employee", sites=[site])
    await create_schedule(admin, form, site, completion=completion)

    await create_dated_submission(employee, form, site, 0, 0)

    assert sorted(await list_statuses(admin)) == expected_statuses


async def test_person_at_two_sites_owes_one_form(admin, form, site, other_site):
    member = await create_member(admin, "employee", sites=[site, other_site])
    await create_schedule(admin, form, site, siteIds=[])

    await create_dated_submission(member, form, site, 0, 0)

    assert [(item["siteName"], item["status"]) for item in await list_occurrences(admin)] == [
        ("North Yard", "done")
    ]


async def test_supervisor_gets_no_submission_or_site_of_another_supervisor(
    admin, supervisor, form, site, other_site
):
    member = await create_member(admin, "employee", sites=[site, other_site])
    await create_schedule(admin, form, site, siteIds=[])
    await create_dated_submission(member, form, other_site, 0, 0)

    [item] = await list_occurrences(supervisor)

    assert (item["siteName"], item["status"], item["submissionId"]) == ("North Yard", "done", None)


async def test_staff_submission_does_not_complete_a_vendor_schedule(
    admin, employee, vendor_user, site
):
    form = await publish_form(admin, audienceRoles=["employee", "vendor"])
    await create_schedule(
        admin, form, site, companyId=vendor_user.user["companyId"], completion="onePerSite"
    )

    await submit_form(employee, form, site)

    assert await list_statuses(admin) == ["due"]


async def test_occurrences_of_another_site_are_hidden(admin, supervisor, form, other_site):
    await create_member(admin, "employee", sites=[other_site])
    await create_schedule(admin, form, other_site)

    assert await list_statuses(supervisor) == []
    assert await list_statuses(supervisor, siteId=other_site["id"]) == []


async def test_occurrences_of_another_organisation_are_hidden(
    admin, other_admin, employee, form, site
):
    await create_schedule(admin, form, site)

    assert await list_statuses(other_admin) == []


async def test_filters_narrow_the_occurrences(admin, employee, form, site):
    await create_schedule(admin, form, site, start_offset=-4)

    statuses = await list_statuses(
        admin,
        status="missed",
        dateFrom=format_day(-2),
        dateTo=format_day(0),
        siteId=site["id"],
        formId=form["id"],
    )

    assert statuses == ["missed", "missed"]


async def test_counts_cover_each_status(supervisor, employee, form, site):
    await create_schedule(supervisor, form, site, start_offset=-4)
    await create_dated_submission(employee, form, site, -1, 8)
    await create_dated_submission(employee, form, site, -2, 12)

    counts = await get_json(supervisor, "/schedules/occurrence-counts")

    assert counts == {"done": 1, "doneLate": 1, "due": 1, "missed": 2}


async def test_edit_leaves_earlier_periods_unchanged(supervisor, employee, form, site):
    schedule = await create_schedule(supervisor, form, site, start_offset=-1)

    await supervisor.put(
        f"/schedules/{schedule['id']}",
        json=build_schedule(form, site, start_offset=-1, role="supervisor"),
    )

    assert [item["assigneeName"] for item in await list_occurrences(supervisor)] == [
        "Dana Reyes",
        "Sam Okafor",
    ]


async def test_stop_keeps_history_and_drops_what_is_due(supervisor, employee, form, site):
    schedule = await create_schedule(supervisor, form, site, start_offset=-1)

    await post_json(supervisor, f"/schedules/{schedule['id']}/stop")

    assert (await list_statuses(supervisor), await list_due(employee)) == (["missed"], [])


async def test_job_catches_up_once_after_an_outage(admin, employee, form, site):
    await create_schedule(admin, form, site)

    for _ in range(2):
        await advance_schedules({}, get_instant(2, 1))

    assert len(await list_occurrences(admin)) == 3


async def test_new_member_misses_no_earlier_period(admin, form, site):
    await create_schedule(admin, form, site, start_offset=-3)
    await create_member(admin, "employee", sites=[site])

    await advance_schedules({}, get_instant(1, 1))

    assert await list_statuses(admin) == ["due"]


async def test_retired_form_gets_no_new_occurrences(admin, employee, form, site):
    await create_schedule(admin, form, site)
    await post_json(admin, f"/forms/{form['id']}/retire")

    await advance_schedules({}, get_instant(2, 1))

    assert await list_occurrences(admin, dateFrom=format_day(1)) == []


async def test_backdated_schedule_counts_stored_submissions(supervisor, employee, form, site):
    await create_dated_submission(employee, form, site, -1, 8)

    await create_schedule(supervisor, form, site, start_offset=-2)

    assert await list_statuses(supervisor) == ["due", "done", "missed"]


@pytest.mark.parametrize("hours", [(8, 11), (11, 8)])
async def test_earliest_filling_counts_in_any_order_of_arrival(
    supervisor, employee, form, site, hours
):
    await create_schedule(supervisor, form, site, start_offset=-1)

    for hour in hours:
        await create_dated_submission(employee, form, site, -1, hour)

    assert await list_statuses(supervisor) == ["due", "done"]


async def test_next_run_counts_a_submission_that_committed_during_generation(
    supervisor, employee, form, site
):
    filled_at = get_instant(-1, 8).isoformat()
    body = build_submission(form, site, startedAt=filled_at, submittedAt=filled_at)
    async with begin_transaction() as db:
        [row] = await fetch_rows(
            db, SELECT_ACTIVE_PRINCIPALS.where(col(User.id) == UUID(employee.user["id"]))
        )
        await create_submission(db, build_principal(row), SubmissionInput.model_validate(body))
        await create_schedule(supervisor, form, site, start_offset=-1)

    await advance_schedules({})

    assert await list_statuses(supervisor) == ["due", "done"]


async def test_person_who_moved_completes_the_form_at_the_new_site(
    admin, employee, form, site, other_site
):
    body = build_schedule(form, site) | {"siteIds": [site["id"], other_site["id"]]}
    body["recurrence"] |= {"dueTime": "23:59"}
    await post_json(admin, "/schedules", body)
    await put_user(admin, employee, siteIds=[other_site["id"]])
    await advance_schedules({})

    await submit_form(employee, form, other_site)

    assert await list_statuses(admin) == ["done"]
