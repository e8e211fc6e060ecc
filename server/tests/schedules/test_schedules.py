import pytest

from tests.support.clients import create_member
from tests.support.factories import list_ids, post_json, publish_form, submit_form
from tests.support.schedules import build_schedule, create_schedule, format_day, list_due


async def test_assignee_gets_three_weeks_of_periods_for_offline_use(
    supervisor, employee, form, site
):
    await create_schedule(supervisor, form, site, userIds=[employee.user["id"]])

    [schedule] = await list_due(employee)

    assert (schedule["formTitle"], len(schedule["periods"])) == ("Site walk", 22)


@pytest.mark.parametrize(("completion", "expected_count"), [("eachPerson", 0), ("onePerSite", 1)])
async def test_colleague_completes_only_a_site_schedule(
    admin, employee, form, site, completion, expected_count
):
    await create_schedule(admin, form, site, completion=completion)
    await submit_form(await create_member(admin, "employee", sites=[site]), form, site)

    [schedule] = await list_due(employee)

    assert len(schedule["periods"][0]["doneSiteIds"]) == expected_count


async def test_vendor_sees_the_schedule_of_their_company(supervisor, admin, vendor_user, site):
    form = await publish_form(admin, audienceRoles=["vendor"])
    schedule = await create_schedule(
        supervisor, form, site, companyId=vendor_user.user["companyId"]
    )

    assert schedule["assigneeNames"] == ["Apex Scaffold"]
    assert await list_ids(vendor_user, "/schedules/due") == [schedule["id"]]


async def test_nothing_is_due_for_another_role_site_or_organisation(
    admin, supervisor, other_admin, client_user, form, site, other_site
):
    await create_schedule(admin, form, site)
    others = [
        supervisor,
        client_user,
        await create_member(admin, "employee", sites=[other_site]),
        await create_member(other_admin, "employee"),
    ]

    assert [await list_due(other) for other in others] == [[], [], [], []]


async def test_supervisor_can_schedule_vendor_forms_of_their_sites_only(
    admin, supervisor, other_site
):
    form = await publish_form(admin, audienceRoles=["vendor"])
    await publish_form(admin, siteIds=[other_site["id"]])

    assert await list_ids(supervisor, "/schedules/forms") == [form["id"]]


@pytest.mark.parametrize("path", ["", "/forms", "/occurrences", "/occurrence-counts"])
async def test_only_managers_read_schedules(employee, client_user, vendor_user, path):
    responses = [
        await client.get(f"/schedules{path}") for client in (employee, client_user, vendor_user)
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


async def test_supervisor_cannot_schedule_another_site(supervisor, form, other_site):
    response = await supervisor.post("/schedules", json=build_schedule(form, other_site))

    assert response.status_code == 403


async def test_supervisor_cannot_stop_a_schedule_of_every_site(admin, supervisor, form, site):
    schedule = await create_schedule(admin, form, site, siteIds=[])

    assert (await supervisor.post(f"/schedules/{schedule['id']}/stop")).status_code == 403


async def test_schedule_of_another_site_or_organisation_returns_404(
    admin, supervisor, other_admin, form, other_site
):
    path = f"/schedules/{(await create_schedule(admin, form, other_site))['id']}/stop"

    assert [(await client.post(path)).status_code for client in (supervisor, other_admin)] == [
        404,
        404,
    ]


async def test_stopped_schedule_cannot_be_edited(admin, form, site):
    schedule = await create_schedule(admin, form, site)
    await post_json(admin, f"/schedules/{schedule['id']}/stop")

    assert (await admin.put(f"/schedules/{schedule['id']}", json=schedule)).status_code == 409


async def test_list_pages_running_schedules_before_stopped_ones(admin, form, site):
    stopped, running = [await create_schedule(admin, form, site) for _ in range(2)]
    await post_json(admin, f"/schedules/{stopped['id']}/stop")
    first_page = (await admin.get("/schedules", params={"limit": 1})).json()

    second_page_ids = await list_ids(admin, "/schedules", cursor=first_page["nextCursor"])

    assert (first_page["items"][0]["id"], second_page_ids) == (running["id"], [stopped["id"]])


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"role": "vendor"}, "assignee_not_in_audience"),
        ({"role": "client"}, "invalid_input"),
        ({"role": None}, "invalid_input"),
        ({"siteIds": []}, "site_required"),
        ({"start_offset": -32}, "start_too_early"),
        ({"due_time": "24:00"}, "invalid_input"),
        *(
            (
                {
                    "recurrence": {
                        "frequency": frequency,
                        "startsOn": format_day(0),
                        "dueTime": "10:00",
                    }
                },
                "invalid_input",
            )
            for frequency in ("once", "weekdays", "weekly")
        ),
    ],
)
async def test_invalid_schedule_returns_422(supervisor, form, site, overrides, expected_code):
    response = await supervisor.post("/schedules", json=build_schedule(form, site, **overrides))

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_assignee_of_another_site_is_refused(admin, employee, form, other_site):
    body = build_schedule(form, other_site, userIds=[employee.user["id"]])

    assert (await admin.post("/schedules", json=body)).json()["fields"] == {
        "userIds": "assignee_not_at_site"
    }


async def test_assignee_of_another_organisation_is_refused(admin, other_admin, form, site):
    body = build_schedule(form, site, userIds=[other_admin.user["id"]])

    assert (await admin.post("/schedules", json=body)).json()["fields"] == {
        "userIds": "unknown_reference"
    }
