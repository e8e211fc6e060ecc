import pytest

from tests.support.factories import create_employee, get_json, list_ids
from tests.support.training import add_expiring_record, list_names


@pytest.fixture
async def crew(admin, site, other_site):
    await create_employee(admin, site, name="Ana Costa", jobTitle="Carpenter", badgeTag="000417")
    jose = await create_employee(admin, site, name="José Álvarez", jobTitle="Welder")
    zoe = await create_employee(admin, other_site, name="Zoe Hale", jobTitle="Scaffolder")
    await add_expiring_record(admin, jose, 10, courseName="Hot work")
    await add_expiring_record(admin, zoe, -10)


async def test_pages_list_the_most_urgent_first(admin, crew):
    first = await get_json(admin, "/roster", limit=1)

    remaining_names = await list_names(admin, "/roster", cursor=first["nextCursor"])

    assert [first["items"][0]["name"], *remaining_names] == [
        "Zoe Hale",
        "José Álvarez",
        "Ana Costa",
    ]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"search": "alvarez JOSE"}, ["José Álvarez"]),
        ({"search": "scaff"}, ["Zoe Hale"]),
        ({"search": "hot w"}, ["José Álvarez"]),
        ({"search": "000417"}, ["Ana Costa"]),
        ({"search": "%"}, []),
        ({"search": "(.*\\"}, []),
        ({"status": "expired"}, ["Zoe Hale"]),
        ({"status": "ok"}, ["Ana Costa"]),
        ({"active": False}, []),
    ],
)
async def test_filters_narrow_the_roster(admin, crew, params, expected_names):
    assert await list_names(admin, "/roster", **params) == expected_names


async def test_supervisor_counts_only_their_sites(supervisor, crew):
    assert await get_json(supervisor, "/roster/summary") == {"ok": 1, "expiring": 1, "expired": 0}


async def test_employee_sees_only_their_own_entry(employee, own_entry, worker):
    assert await list_ids(employee, "/roster") == [own_entry["id"]]


async def test_deactivated_employee_leaves_the_expiring_list(admin, worker):
    await add_expiring_record(admin, worker, 5)

    await admin.put(f"/roster/{worker['id']}", json={**worker, "active": False})

    assert await list_ids(admin, "/certifications/expiring") == []


async def test_second_entry_for_a_user_updates_the_first(admin, site, employee, own_entry):
    entry = await create_employee(admin, site, jobTitle="Welder", userId=employee.user["id"])

    assert (entry["id"], entry["jobTitle"]) == (own_entry["id"], "Welder")


async def test_supervisor_cannot_edit_an_employee(supervisor, worker):
    assert (await supervisor.put(f"/roster/{worker['id']}", json=worker)).status_code == 403


@pytest.mark.parametrize("path", ["/roster/{id}", "/certifications?employeeId={id}"])
async def test_employee_of_another_organisation_returns_404(other_admin, worker, path):
    assert (await other_admin.get(path.format(**worker))).status_code == 404


@pytest.mark.parametrize("path", ["/roster", "/certifications", "/courses", "/training-matrix"])
async def test_client_cannot_read_training(client_user, path):
    assert (await client_user.get(path)).status_code == 403
