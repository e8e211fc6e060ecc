import pytest

from crewmark.core.settings import get_settings
from tests.support.accounts import post_login
from tests.support.clients import PASSWORD, create_client, generate_email
from tests.support.factories import list_ids, post_json


def build_registration(**overrides):
    return {
        "organisationName": "Northgate",
        "timezone": "Pacific/Auckland",
        "name": "Alex Kim",
        "email": generate_email(),
        "password": PASSWORD,
        **overrides,
    }


async def test_registration_creates_an_admin(anonymous):
    session = await post_json(anonymous, "/auth/register", build_registration())

    assert session["user"]["role"] == "admin"


@pytest.mark.parametrize("path", ["/sites", "/forms", "/submissions"])
async def test_new_organisation_is_empty(app, anonymous, submission, path):
    session = await post_json(anonymous, "/auth/register", build_registration())

    assert await list_ids(create_client(app, session["token"]), path) == []


async def test_second_registration_needs_allow_signup(anonymous, admin, monkeypatch):
    monkeypatch.setattr(get_settings(), "allow_signup", False)

    response = await anonymous.post("/auth/register", json=build_registration())

    assert (response.status_code, response.json()["code"]) == (403, "signup_closed")


async def test_registration_with_a_used_email_returns_409(anonymous, admin):
    body = build_registration(email=admin.user["email"].upper())

    assert (await anonymous.post("/auth/register", json=body)).status_code == 409


@pytest.mark.parametrize(
    ("field", "value"),
    [("timezone", "Mars/Base"), ("password", "short"), ("name", "A\nB"), ("name", "A\x00B")],
)
async def test_invalid_registration_names_the_field(anonymous, field, value):
    response = await anonymous.post("/auth/register", json=build_registration(**{field: value}))

    assert list(response.json()["fields"]) == [field]


async def test_validation_error_does_not_echo_the_input(anonymous):
    response = await anonymous.post("/auth/register", json=build_registration(password="hunter2"))

    assert "hunter2" not in response.text


async def test_email_matches_in_any_case(anonymous, employee, site):
    response = await post_login(anonymous, employee.user["email"].upper())

    assert response.json()["user"]["siteIds"] == [site["id"]]


async def test_wrong_password_and_unknown_email_get_the_same_response(anonymous, admin):
    wrong_password = await post_login(anonymous, admin.user["email"], "wrong")
    unknown_email = await post_login(anonymous, generate_email())

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


async def test_eleventh_failed_attempt_returns_429(anonymous, admin):
    responses = [await post_login(anonymous, admin.user["email"], "wrong") for _ in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


async def test_failed_attempts_from_another_address_do_not_lock_the_account(app, anonymous, admin):
    for _ in range(11):
        await post_login(anonymous, admin.user["email"], "wrong")

    assert (await post_login(create_client(app), admin.user["email"])).status_code == 200


async def test_sign_out_revokes_the_token(admin):
    await admin.post("/auth/logout")

    assert (await admin.get("/sites")).status_code == 401


async def test_cookie_restores_the_session(anonymous, admin):
    await post_login(anonymous, admin.user["email"])

    assert (await post_json(anonymous, "/auth/refresh"))["user"] == admin.user


async def test_cookie_is_not_a_bearer_token(app, anonymous, admin):
    cookie = (await post_login(anonymous, admin.user["email"])).cookies["crewmark_refresh"]

    assert (await create_client(app, cookie).get("/sites")).status_code == 401


@pytest.mark.parametrize("token", [None, "garbage"])
async def test_missing_or_malformed_token_returns_401(app, token):
    assert (await create_client(app, token).get("/sites")).status_code == 401
