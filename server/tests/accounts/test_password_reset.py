from datetime import timedelta

import pytest

from crewmark.accounts import service
from tests.support.accounts import post_login
from tests.support.clients import generate_email

NEW_PASSWORD = "a new passphrase"


async def request_reset_code(anonymous, user, mail_sink):
    await anonymous.post("/auth/reset", json={"email": user["email"]})
    return mail_sink.find_code(user["email"])


async def confirm_reset(client, code):
    return await client.post("/auth/reset/confirm", json={"code": code, "password": NEW_PASSWORD})


@pytest.fixture
async def code(anonymous, admin, mail_sink):
    return await request_reset_code(anonymous, admin.user, mail_sink)


async def test_emailed_code_sets_the_password(anonymous, admin, code):
    await confirm_reset(anonymous, code)

    assert (await post_login(anonymous, admin.user["email"], NEW_PASSWORD)).status_code == 200


async def test_code_is_single_use(anonymous, code):
    await confirm_reset(anonymous, code)

    assert (await confirm_reset(anonymous, code)).status_code == 422


async def test_expired_code_is_refused(anonymous, admin, mail_sink, monkeypatch):
    monkeypatch.setattr(service, "RESET_LIFETIME", timedelta(seconds=-1))
    code = await request_reset_code(anonymous, admin.user, mail_sink)

    assert (await confirm_reset(anonymous, code)).status_code == 422


async def test_reset_revokes_existing_sessions(anonymous, admin, code):
    await confirm_reset(anonymous, code)

    assert (await admin.get("/sites")).status_code == 401


async def test_unknown_email_succeeds_without_sending(anonymous, mail_sink):
    email = generate_email()

    response = await anonymous.post("/auth/reset", json={"email": email})

    assert (response.status_code, email in mail_sink.bodies) == (204, False)
