import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from crewmark.core.database import begin_transaction
from crewmark.users import service as users_service
from tests.support.accounts import post_login, put_user
from tests.support.clients import PASSWORD
from tests.support.factories import get_json, post_json


async def list_events(admin, **filters):
    items = (await get_json(admin, "/audit-entries", **filters))["items"]
    return [(item["actorName"], item["resource"], item["verb"]) for item in items]


@pytest.mark.parametrize(("password", "verb"), [(PASSWORD, "signedIn"), ("wrong", "signInFailed")])
async def test_sign_in_attempt_is_logged(anonymous, admin, password, verb):
    await post_login(anonymous, admin.user["email"], password)

    assert await list_events(admin) == [("Alex Kim", "session", verb)]


async def test_role_change_is_logged_with_the_new_role(admin, employee):
    await put_user(admin, employee, role="supervisor")

    [entry] = (await get_json(admin, "/audit-entries", resource="user"))["items"]
    assert (entry["subject"], entry["role"]) == (employee.user["email"], "supervisor")


async def test_change_is_rolled_back_when_its_entry_cannot_be_written(admin, employee, monkeypatch):
    record_entry = users_service.record_audit_entry
    monkeypatch.setattr(
        users_service,
        "record_audit_entry",
        lambda db, actor, resource, verb, _subject, role: record_entry(
            db, actor, resource, verb, None
        ),
    )

    response = await put_user(admin, employee, role="supervisor")

    assert response.status_code == 500
    assert (await post_json(employee, "/auth/refresh"))["user"]["role"] == "employee"


async def test_entries_are_newest_first(admin, form):
    assert await list_events(admin) == [
        ("Alex Kim", "form", "published"),
        ("Alex Kim", "form", "created"),
    ]


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [({"search": "north"}, 1), ({"resource": "form"}, 0), ({"day": "2020-01-01"}, 0)],
)
async def test_filter_narrows_the_log(admin, site, other_site, filters, expected_count):
    assert len(await list_events(admin, **filters)) == expected_count


async def test_another_organisation_sees_no_entries(other_admin, site):
    assert await list_events(other_admin) == []


async def test_supervisor_cannot_read_the_log(supervisor):
    assert (await supervisor.get("/audit-entries")).status_code == 403


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_entries SET subject = ''",
        "DELETE FROM audit_entries",
        "TRUNCATE audit_entries",
    ],
)
async def test_database_refuses_to_change_entries(site, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        async with begin_transaction() as db:
            await db.exec(text(statement))
