from tests.support.accounts import post_login
from tests.support.clients import PASSWORD, create_client
from tests.support.factories import post_json, read_json

NEW_PASSWORD = "a different passphrase"
SETTINGS = {"name": "Southgate", "timezone": "Pacific/Auckland"}


async def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.post("/profile/password", json=body)


async def test_organisation_settings_reach_renewed_sessions(admin, employee):
    await admin.put("/organisation", json=SETTINGS)

    user = (await post_json(employee, "/auth/refresh"))["user"]
    assert (user["organisationName"], user["timezone"]) == ("Southgate", "Pacific/Auckland")


async def test_unknown_time_zone_returns_422(admin):
    response = await admin.put("/organisation", json={**SETTINGS, "timezone": "Mars/Olympus"})

    assert response.status_code == 422


async def test_supervisor_cannot_change_the_organisation(supervisor):
    assert (await supervisor.put("/organisation", json=SETTINGS)).status_code == 403


async def test_profile_update_renames_the_user(employee):
    await employee.put("/profile", json={"name": "Samuel Okafor"})

    assert (await post_json(employee, "/auth/refresh"))["user"]["name"] == "Samuel Okafor"


async def test_new_password_signs_in(anonymous, employee):
    await change_password(employee)

    assert (await post_login(anonymous, employee.user["email"], NEW_PASSWORD)).status_code == 200


async def test_password_change_revokes_only_other_sessions(app, anonymous, employee):
    session = read_json(await post_login(anonymous, employee.user["email"]))
    other_device = create_client(app, session["token"])

    await change_password(employee)

    assert (await employee.get("/sites")).status_code == 200
    assert (await other_device.get("/sites")).status_code == 401


async def test_wrong_current_password_returns_422(employee):
    response = await change_password(employee, "not the password")

    assert response.json()["fields"] == {"currentPassword": "wrong_password"}
