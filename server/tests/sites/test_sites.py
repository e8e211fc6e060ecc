from tests.support.factories import create_site, get_json, list_ids


async def test_employee_sees_only_assigned_sites(employee, site, other_site):
    assert await list_ids(employee, "/sites") == [site["id"]]


async def test_supervisor_cannot_create_a_site(supervisor):
    assert (await supervisor.post("/sites", json={"name": "Depot"})).status_code == 403


async def test_latitude_without_longitude_returns_422(admin):
    assert (await admin.post("/sites", json={"name": "Depot", "lat": 1})).status_code == 422


async def test_update_renames_the_site(admin, site):
    await admin.put(f"/sites/{site['id']}", json={"name": "South Yard"})

    assert (await get_json(admin, "/sites"))["items"][0]["name"] == "South Yard"


async def test_cursor_pages_through_equal_names_once(admin):
    expected_ids = sorted([(await create_site(admin, name="Yard"))["id"] for _ in range(3)])

    first = await get_json(admin, "/sites", limit=2)
    second = await get_json(admin, "/sites", limit=2, cursor=first["nextCursor"])

    assert [item["id"] for item in first["items"] + second["items"]] == expected_ids
    assert second["nextCursor"] is None


async def test_malformed_cursor_returns_422(admin):
    assert (await admin.get("/sites", params={"cursor": "nonsense"})).status_code == 422
