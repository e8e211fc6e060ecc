import asyncio
from datetime import timedelta

import pytest

from crewmark.core.settings import get_settings
from crewmark.invites import service
from tests.support.clients import PASSWORD, generate_email
from tests.support.factories import create_employee, get_json, list_ids, post_json
from tests.support.mail import find_free_port


def build_invite(**overrides):
    return {"name": "Lee Tran", "email": generate_email(), "role": "employee", **overrides}


async def accept_invite(client, code):
    return await client.post("/auth/accept-invite", json={"code": code, "password": PASSWORD})


@pytest.fixture
async def invite(admin, site):
    return await post_json(admin, "/invites", build_invite(siteIds=[site["id"]]))


async def test_accepted_invite_grants_its_role_and_sites(anonymous, invite, site):
    user = (await accept_invite(anonymous, invite["code"])).json()["user"]

    assert (user["role"], user["siteIds"]) == ("employee", [site["id"]])


async def test_invite_is_emailed(invite, mail_sink):
    assert mail_sink.find_code(invite["email"]) == invite["code"]


async def test_code_ignores_case_and_separators(anonymous, invite):
    response = await accept_invite(anonymous, invite["code"].lower().replace("-", " "))

    assert response.status_code == 200


async def test_concurrent_acceptances_create_one_user(anonymous, invite):
    responses = await asyncio.gather(*(accept_invite(anonymous, invite["code"]) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_expired_invite_is_refused(anonymous, admin, monkeypatch):
    monkeypatch.setattr(service, "INVITE_LIFETIME", timedelta(seconds=-1))
    invite = await post_json(admin, "/invites", build_invite())

    assert (await accept_invite(anonymous, invite["code"])).status_code == 422


async def test_second_invite_to_an_address_voids_the_first(anonymous, admin, invite):
    await post_json(admin, "/invites", build_invite(email=invite["email"]))

    assert (await accept_invite(anonymous, invite["code"])).status_code == 422


async def test_invite_succeeds_while_smtp_is_down(admin, monkeypatch):
    monkeypatch.setattr(get_settings(), "smtp_port", find_free_port())

    assert (await admin.post("/invites", json=build_invite())).status_code == 201


async def test_supervisor_cannot_invite(supervisor):
    assert (await supervisor.post("/invites", json=build_invite())).status_code == 403


async def test_vendor_invite_needs_a_company(admin):
    response = await admin.post("/invites", json=build_invite(role="vendor"))

    assert list(response.json()["fields"]) == ["companyId"]


async def test_resend_replaces_the_code(admin, anonymous, invite):
    resent = await post_json(admin, f"/invites/{invite['id']}/resend")

    assert (await accept_invite(anonymous, invite["code"])).status_code == 422
    assert (await accept_invite(anonymous, resent["code"])).status_code == 200


async def test_revoked_invite_cannot_be_accepted(admin, anonymous, invite):
    await admin.delete(f"/invites/{invite['id']}")

    assert (await accept_invite(anonymous, invite["code"])).status_code == 422


async def test_invite_of_another_organisation_cannot_be_resent(other_admin, invite):
    assert (await other_admin.post(f"/invites/{invite['id']}/resend")).status_code == 404


async def test_accepting_creates_a_roster_entry(admin, anonymous, invite, site):
    user = (await accept_invite(anonymous, invite["code"])).json()["user"]

    [entry] = (await get_json(admin, "/roster"))["items"]
    assert (entry["userId"], entry["siteId"]) == (user["id"], site["id"])


async def test_accepting_links_the_invited_roster_entry(admin, anonymous, site):
    entry = await create_employee(admin, site)
    body = build_invite(siteIds=[site["id"]], employeeId=entry["id"])
    invite = await post_json(admin, "/invites", body)

    user = (await accept_invite(anonymous, invite["code"])).json()["user"]

    assert await list_ids(admin, "/roster") == [entry["id"]]
    assert (await get_json(admin, f"/roster/{entry['id']}"))["userId"] == user["id"]


async def test_inviting_an_employee_with_a_login_returns_409(admin, site, employee):
    entry = await create_employee(admin, site, userId=employee.user["id"])

    response = await admin.post("/invites", json=build_invite(employeeId=entry["id"]))

    assert response.status_code == 409
