import pytest

from tests.support.clients import create_client, create_member
from tests.support.factories import (
    create_company,
    get_json,
    list_ids,
    post_json,
    publish_form,
    read_json,
    submit_form,
)
from tests.support.reports import list_cells, parse_csv, run_report


async def save_report(admin, source, **overrides):
    return await post_json(admin, "/reports", {"name": "Checks", "source": source, **overrides})


async def submit_approved(admin, form, site, notes):
    submission = await submit_form(admin, form, site, answers={"notes": notes})
    await post_json(admin, f"/submissions/{submission['id']}/approve", {"revision": 1})


@pytest.fixture
async def api_key_client(admin):
    key = await post_json(admin, "/api-keys", {"name": "BI", "scopes": ["readReports"]})
    return create_client(admin.app, key["secret"])


async def test_supervisor_reads_only_their_sites(supervisor, source):
    assert await list_cells(supervisor, source, "notes") == ["D", "B", "A"]


async def test_shared_report_gives_a_client_only_approved_work_at_their_site(
    admin, client_user, form, site, other_site
):
    await submit_approved(admin, form, site, "approved")
    await submit_approved(admin, form, other_site, "elsewhere")
    await submit_form(admin, form, site, answers={"notes": "waiting"})
    sharing = {"sharedClientIds": [client_user.user["companyId"]], "columns": ["notes"]}
    report = await save_report(admin, form["id"], **sharing)

    response = await client_user.get(f"/reports/{report['id']}/export")

    assert parse_csv(response.content) == [{"Notes": "approved"}]


@pytest.mark.parametrize("entity", ["employees", "training", "actions", "deviceEvents"])
async def test_client_cannot_run_a_staff_source(client_user, entity):
    assert (await client_user.post("/reports/run", json={"source": entity})).status_code == 403


async def test_client_sources_hold_no_form_without_their_work(client_user, form):
    assert await list_ids(client_user, "/reports/sources") == ["submissions"]


async def test_employee_and_vendor_cannot_run_reports(employee, vendor_user):
    body = {"source": "submissions"}

    responses = [await user.post("/reports/run", json=body) for user in (employee, vendor_user)]

    assert [response.status_code for response in responses] == [403, 403]


async def test_form_of_another_organisation_returns_404(other_admin, source):
    assert (await other_admin.post("/reports/run", json={"source": source})).status_code == 404


async def test_saved_report_is_listed_only_for_those_it_is_shared_with(
    admin, supervisor, client_user, other_admin
):
    company = await create_company(admin, "client")
    other_client = await create_member(admin, "client", company=company)
    await save_report(admin, "submissions")
    for_staff = await save_report(admin, "employees", sharedWithSupervisors=True)
    for_client = await save_report(admin, "submissions", sharedClientIds=[company["id"]])

    viewers = (supervisor, other_client, client_user, other_admin)
    lists = [await list_ids(viewer, "/reports") for viewer in viewers]

    assert lists == [[for_staff["id"]], [for_client["id"]], [], []]


async def test_client_is_not_told_which_other_clients_share_a_report(admin, client_user):
    client_ids = [client_user.user["companyId"], (await create_company(admin, "client"))["id"]]
    report = await save_report(admin, "submissions", sharedClientIds=client_ids)

    assert (await get_json(client_user, f"/reports/{report['id']}"))["sharedClientIds"] == []


async def test_staff_source_cannot_be_shared_with_a_client(admin, client_user):
    body = {
        "name": "Crew",
        "source": "employees",
        "sharedClientIds": [client_user.user["companyId"]],
    }

    assert (await admin.post("/reports", json=body)).json()["code"] == "source_not_for_clients"


async def test_supervisor_cannot_save_a_report(supervisor):
    response = await supervisor.post("/reports", json={"name": "Mine", "source": "submissions"})

    assert response.status_code == 403


async def test_report_with_an_unknown_column_is_not_saved(admin):
    body = {"name": "Crew", "source": "employees", "columns": ["salary"]}

    assert (await admin.post("/reports", json=body)).json()["code"] == "unknown_column"


async def test_update_replaces_the_query(admin):
    report = await save_report(admin, "employees", columns=["name"])
    body = {"name": "Recent", "source": "submissions", "datePreset": "last7Days"}

    updated = read_json(await admin.put(f"/reports/{report['id']}", json=body))

    assert (updated["name"], updated["columns"], updated["datePreset"]) == (
        "Recent",
        None,
        "last7Days",
    )


async def test_deleted_report_is_not_listed(admin):
    report = await save_report(admin, "employees")

    await admin.delete(f"/reports/{report['id']}")

    assert await list_ids(admin, "/reports") == []


async def test_api_key_fetches_a_saved_report(admin, api_key_client, source):
    report = await save_report(admin, source, columns=["notes"], dateFrom="2026-03-04")

    rows = await get_json(api_key_client, f"/reports/{report['id']}/export", format="json")

    assert rows == [{"notes": "D"}, {"notes": "C"}]


async def test_api_key_reads_nothing_of_a_confidential_form(admin, api_key_client, site):
    form = await publish_form(admin, confidential=True)
    await submit_form(admin, form, site)

    response = await api_key_client.post("/reports/run", json={"source": form["id"]})

    assert response.status_code == 404
    assert (await run_report(api_key_client, "submissions"))["rowCount"] == 0
