import pytest

from tests.support.clients import generate_email
from tests.support.factories import (
    NOTES_FIELD,
    build_submission,
    create_media,
    create_site,
    list_ids,
    publish_form,
    submit_form,
)

FORM_BODY = {"title": "Taken over", "fields": [NOTES_FIELD]}


@pytest.fixture
async def ids(employee, form, site):
    media = await create_media(employee)
    answers = {"notes": "x", "photos": [media["id"]]}
    submission = await submit_form(employee, form, site, answers=answers)
    records = {"form": form, "site": site, "media": media, "submission": submission}
    return {name: record["id"] for name, record in records.items()}


@pytest.mark.parametrize("path", ["/sites", "/forms", "/forms/summaries", "/submissions"])
async def test_lists_hold_nothing_of_another_organisation(other_admin, ids, path):
    assert await list_ids(other_admin, path) == []


@pytest.mark.parametrize("path", ["/users", "/colleagues"])
async def test_people_lists_hold_only_own_users(other_admin, employee, path):
    assert await list_ids(other_admin, path) == [other_admin.user["id"]]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/sites/{site}", {"name": "Taken over"}),
        ("GET", "/forms/{form}", None),
        ("PUT", "/forms/{form}", FORM_BODY),
        ("POST", "/forms/{form}/publish", None),
        ("GET", "/media/{media}", None),
        ("GET", "/submissions/{submission}", None),
        ("POST", "/submissions/{submission}/approve", {"revision": 1}),
        ("POST", "/submissions/{submission}/reject", {"revision": 1, "reason": "No"}),
    ],
)
async def test_record_of_another_organisation_returns_404(other_admin, ids, method, path, body):
    assert (await other_admin.request(method, path.format(**ids), json=body)).status_code == 404


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/forms", FORM_BODY),
        ("/invites", {"name": "Lee", "email": generate_email(), "role": "supervisor"}),
    ],
    ids=["form", "invite"],
)
async def test_site_of_another_organisation_in_a_body_returns_422(other_admin, site, path, body):
    response = await other_admin.post(path, json={**body, "siteIds": [site["id"]]})

    assert response.json()["fields"] == {"siteIds": "unknown_reference"}


async def test_submission_to_a_form_of_another_organisation_returns_404(other_admin, form):
    body = build_submission(form, await create_site(other_admin))

    assert (await other_admin.post("/submissions", json=body)).status_code == 404


async def test_submission_at_a_site_of_another_organisation_returns_404(other_admin, site):
    body = build_submission(await publish_form(other_admin), site)

    assert (await other_admin.post("/submissions", json=body)).status_code == 404
