from uuid import UUID

import jwt
import pytest

from crewmark.accounts import service
from crewmark.core.database import begin_transaction
from tests.support.accounts import post_login, put_user
from tests.support.clients import PASSWORD, create_client, create_member, generate_email
from tests.support.equipment import create_key_client
from tests.support.factories import get_json, post_json, read_json

NEW_PASSWORD = "another horse battery"


async def reset_password(client, user, mail_sink):
    await client.post("/auth/reset", json={"email": user["email"]})
    body = {"code": mail_sink.find_code(user["email"]), "password": NEW_PASSWORD}
    return await client.post("/auth/reset/confirm", json=body)


@pytest.fixture
def revocations(app, admin, vendor_user, mail_sink):
    """Each ends the session that `device` holds for `vendor_user`."""

    async def deactivate_company(_device):
        path = f"/companies/{vendor_user.user['companyId']}"
        read_json(await admin.put(path, json=await get_json(admin, path) | {"active": False}))

    change = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    return {
        "sign-out": lambda device: device.post("/auth/logout"),
        "password change": lambda _: vendor_user.post("/profile/password", json=change),
        "reset": lambda _: reset_password(create_client(app), vendor_user.user, mail_sink),
        "user deactivation": lambda _: put_user(admin, vendor_user, active=False),
        "company deactivation": deactivate_company,
    }


@pytest.mark.parametrize(
    "cause", ["sign-out", "password change", "reset", "user deactivation", "company deactivation"]
)
async def test_revocation_ends_the_token_and_the_cookie(app, vendor_user, revocations, cause):
    browser = create_client(app)
    device = create_client(
        app, read_json(await post_login(browser, vendor_user.user["email"]))["token"]
    )

    await revocations[cause](device)

    assert (await device.get("/sites")).status_code == 401
    assert (await device.post("/auth/refresh")).status_code == 401
    assert (await browser.post("/auth/refresh")).status_code == 401


async def test_sign_in_that_overlaps_a_reset_is_refused(anonymous, employee, monkeypatch):
    verify_password = service.verify_password

    async def verify_during_reset(*arguments):
        async with begin_transaction() as db:
            await service.set_password(db, UUID(employee.user["id"]), NEW_PASSWORD)
        return await verify_password(*arguments)

    monkeypatch.setattr(service, "verify_password", verify_during_reset)

    assert (await post_login(anonymous, employee.user["email"])).status_code == 401


async def test_reset_link_signs_in_while_attempts_are_limited(anonymous, employee, mail_sink):
    for _ in range(10):
        await post_login(anonymous, employee.user["email"], "wrong")
    assert (await post_login(anonymous, employee.user["email"])).status_code == 429

    response = await reset_password(anonymous, employee.user, mail_sink)

    assert response.json()["user"]["id"] == employee.user["id"]


async def test_failed_attempts_leave_a_signed_in_device_working(anonymous, employee):
    for _ in range(11):
        await post_login(anonymous, employee.user["email"], "wrong")

    assert (await employee.post("/auth/refresh")).status_code == 200


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "supervisor"}])
async def test_invite_code_ends_with_its_issuers_admin_role(anonymous, admin, changes):
    issuer = await create_member(admin, "admin")
    body = {"name": "Kim Lee", "email": generate_email(), "role": "admin"}
    invite = await post_json(issuer, "/invites", body)

    read_json(await put_user(admin, issuer, **changes))

    body = {"code": invite["code"], "password": PASSWORD}
    assert (await anonymous.post("/auth/accept-invite", json=body)).status_code == 422


async def test_invite_of_a_former_admin_can_be_resent(anonymous, admin):
    issuer = await create_member(admin, "admin")
    body = {"name": "Kim Lee", "email": generate_email(), "role": "employee"}
    invite = await post_json(issuer, "/invites", body)
    read_json(await put_user(admin, issuer, active=False))

    resent = await post_json(admin, f"/invites/{invite['id']}/resend")

    body = {"code": resent["code"], "password": PASSWORD}
    assert (await anonymous.post("/auth/accept-invite", json=body)).status_code == 200


async def test_api_key_ends_with_its_creator(admin):
    creator = await create_member(admin, "admin")
    key_client = await create_key_client(creator, "readReports")

    read_json(await put_user(admin, creator, active=False))

    assert (await key_client.get("/reports")).status_code == 401


async def test_token_with_another_signature_returns_401(app, admin):
    token = admin.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    resigned = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    assert (await create_client(app, resigned).get("/sites")).status_code == 401
