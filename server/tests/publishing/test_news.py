from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import text

from crewmark.core.database import begin_transaction, fetch_rows
from crewmark.notifications.jobs import deliver_pushes
from tests.support.clients import create_member
from tests.support.documents import build_post, create_post
from tests.support.factories import get_json, list_ids, list_notification_types
from tests.support.live import open_socket

EDIT = {"title": "Gate 2 is open", "body": "Back to normal."}


@pytest.fixture
async def post(supervisor, site):
    return await create_post(supervisor, site)


async def mark_read(client, post):
    assert (await client.post("/news/read", json={"postIds": [post["id"]]})).status_code == 204


async def test_acceptance_8_site_user_gets_the_post_in_the_feed_and_inbox(employee, post):
    assert await list_ids(employee, "/news") == [post["id"]]
    assert await list_notification_types(employee) == ["newsPosted"]


@pytest.mark.parametrize(("push", "expected_count"), [(True, 1), (False, 0)])
async def test_post_arrives_live_with_a_push_only_on_request(
    admin, employee, site, push, expected_count
):
    async with open_socket(employee) as socket:
        post = await create_post(admin, site, push=push)
        await deliver_pushes({})

        events = await socket.collect_events()

    assert {"type": "change", "targetType": "news", "targetId": post["id"]} in events
    assert [event["type"] for event in events].count("push") == expected_count


async def test_excluded_user_gets_nothing_by_list_id_or_notification(excluded_user, post):
    assert await list_ids(excluded_user, "/news") == []
    assert (await excluded_user.get(f"/news/{post['id']}")).status_code == 404
    assert await list_notification_types(excluded_user) == []


async def test_excluded_user_gets_nothing_by_socket(admin, employee, site, excluded_user):
    async with open_socket(excluded_user) as socket:
        post = await create_post(admin, site, push=True)
        await deliver_pushes({})
        await mark_read(employee, post)
        await admin.put(f"/news/{post['id']}", json=EDIT)
        await admin.delete(f"/news/{post['id']}")

        assert await socket.collect_events() == []


async def test_company_post_reaches_staff_and_no_client(admin, employee, client_user):
    post = await create_post(admin)

    assert await list_ids(employee, "/news") == [post["id"]]
    assert await list_ids(client_user, "/news") == []
    assert await list_notification_types(client_user) == []


async def test_feed_pages_newest_first(admin):
    posts = [await create_post(admin) for _ in range(3)]

    first_page = await get_json(admin, "/news", limit=2)

    assert [item["id"] for item in first_page["items"]] == [posts[2]["id"], posts[1]["id"]]
    assert await list_ids(admin, "/news", cursor=first_page["nextCursor"]) == [posts[0]["id"]]


async def test_supervisor_posting_to_the_company_returns_403(supervisor):
    assert (await supervisor.post("/news", json=build_post())).status_code == 403


async def test_supervisor_posting_to_another_site_returns_403(supervisor, other_site):
    assert (await supervisor.post("/news", json=build_post(other_site))).status_code == 403


async def test_employee_posting_returns_403(employee, site):
    assert (await employee.post("/news", json=build_post(site))).status_code == 403


async def test_site_of_another_organisation_returns_422(other_admin, site):
    response = await other_admin.post("/news", json=build_post(site))

    assert response.json()["fields"] == {"siteId": "unknown_reference"}


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"title": " "}, "title"),
        ({"body": "x" * 10_001}, "body"),
        ({"body": "a\x00b"}, "body"),
        ({"siteId": None}, "siteId"),
        ({"scope": "company"}, "siteId"),
    ],
    ids=["blank title", "long body", "NUL", "no site", "company with a site"],
)
async def test_invalid_post_returns_422_naming_the_field(admin, site, overrides, field):
    response = await admin.post("/news", json=build_post(site, **overrides))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_body_is_encrypted_at_rest(post):
    async with begin_transaction() as db:
        statement = text("SELECT body FROM news_posts WHERE id = :id")
        [row] = await fetch_rows(db, statement, {"id": UUID(post["id"])})

    assert b"gate 1" not in row.body


async def test_post_is_unread_until_it_is_read(employee, post):
    assert await list_ids(employee, "/news", unreadOnly=True) == [post["id"]]

    await mark_read(employee, post)

    assert await list_ids(employee, "/news", unreadOnly=True) == []


async def test_post_older_than_30_days_is_not_unread(employee, post, monkeypatch):
    later = datetime.now(UTC) + timedelta(days=31)
    monkeypatch.setattr("crewmark.news.feed.get_now", lambda: later)

    assert await list_ids(employee, "/news", unreadOnly=True) == []


async def test_read_count_holds_each_reader_once(supervisor, employee, other_admin, post):
    for client in (employee, employee, supervisor, other_admin):
        await mark_read(client, post)

    assert (await get_json(supervisor, f"/news/{post['id']}"))["readCount"] == 1


async def test_reader_gets_no_read_count(employee, post):
    assert (await get_json(employee, f"/news/{post['id']}"))["readCount"] is None


async def test_author_edits_a_post(supervisor, employee, post):
    await supervisor.put(f"/news/{post['id']}", json=EDIT)

    stored = await get_json(employee, f"/news/{post['id']}")
    assert (stored["body"], stored["editedAt"] is not None) == ("Back to normal.", True)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_another_supervisor_changing_a_post_returns_403(admin, site, post, method):
    colleague = await create_member(admin, "supervisor", sites=[site])

    assert (await colleague.request(method, f"/news/{post['id']}", json=EDIT)).status_code == 403


async def test_removed_post_leaves_the_feed_and_the_inbox(supervisor, employee, post):
    await supervisor.delete(f"/news/{post['id']}")

    assert await list_ids(employee, "/news") == []
    assert await list_notification_types(employee) == []


async def test_admin_removes_the_post_of_a_supervisor(admin, post):
    assert (await admin.delete(f"/news/{post['id']}")).status_code == 204


async def test_reading_a_post_marks_its_notification_read(employee, post):
    await mark_read(employee, post)

    assert await get_json(employee, "/notifications/unread") == {"count": 0}
