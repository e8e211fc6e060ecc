import asyncio
from datetime import datetime

import pytest

from crewmark.documents.jobs import release_scheduled_versions
from tests.support.clients import create_member, register_admin
from tests.support.documents import build_version, create_document, publish_version
from tests.support.factories import (
    create_company,
    create_media,
    get_json,
    list_ids,
    list_notification_types,
    post_json,
    post_media,
    read_json,
)

FUTURE_DATE = "2090-06-01"


async def run_release_job(monkeypatch, instant):
    monkeypatch.setattr("crewmark.documents.jobs.get_now", lambda: datetime.fromisoformat(instant))
    await release_scheduled_versions({})


async def get_version(client, document):
    return (await get_json(client, f"/documents/{document['id']}"))["version"]


async def test_new_document_is_listed_with_its_version_and_date(admin, employee):
    await create_document(admin)

    [item] = (await get_json(employee, "/documents"))["items"]

    assert (item["version"], item["effectiveOn"], item["mime"], item["acknowledged"]) == (
        1,
        "2024-03-01",
        "application/pdf",
        False,
    )


@pytest.mark.parametrize(
    ("folder", "expected"), [(" Safety / Permits/", "Safety/Permits"), ("//", ""), ("", "")]
)
async def test_folder_is_normalised(admin, folder, expected):
    assert (await create_document(admin, folder=folder))["folder"] == expected


async def test_update_renames_and_moves(admin, employee):
    document = await create_document(admin)

    await admin.put(f"/documents/{document['id']}", json=document | {"title": "A", "folder": "B"})

    stored = await get_json(employee, f"/documents/{document['id']}")
    assert (stored["title"], stored["folder"]) == ("A", "B")


async def test_update_does_not_notify_again(admin, employee):
    document = await create_document(admin)

    await admin.put(f"/documents/{document['id']}", json=document | {"title": "A"})

    assert await list_notification_types(employee) == ["documentPublished"]


async def test_notification_of_an_optional_document_asks_for_no_acknowledgement(admin, employee):
    await create_document(admin, requiresAck=False)

    assert await list_notification_types(employee) == ["documentShared"]


async def test_widening_the_audience_notifies_only_its_new_members(
    admin, employee, site, other_site
):
    newcomer = await create_member(admin, "employee", sites=[other_site])
    document = await create_document(admin, audienceSiteIds=[site["id"]])

    await admin.put(f"/documents/{document['id']}", json=document | {"audienceSiteIds": []})

    assert await list_notification_types(newcomer) == ["documentPublished"]
    assert await list_notification_types(employee) == ["documentPublished"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/documents"),
        ("PUT", "/documents/{id}"),
        ("POST", "/documents/{id}/versions"),
        ("GET", "/documents/{id}/versions"),
        ("POST", "/documents/{id}/archive"),
        ("POST", "/documents/{id}/restore"),
    ],
)
async def test_supervisor_managing_a_document_returns_403(admin, supervisor, method, path):
    document = await create_document(admin)

    response = await supervisor.request(method, path.format(**document), json=document)

    assert response.status_code == 403


async def test_file_that_is_not_a_pdf_or_an_image_returns_415(admin):
    response = await post_media(admin, b"<html>Policy</html>", kind="document")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_file")


async def test_file_over_50_mebibytes_returns_413(admin):
    response = await post_media(admin, b"%PDF-".ljust(50 * 1024 * 1024 + 1), kind="document")

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


async def test_upload_of_another_user_returns_422(admin, employee):
    media = await create_media(employee, kind="document")

    response = await admin.post("/documents", json={"title": "Plan", "mediaId": media["id"]})

    assert response.json()["fields"] == {"mediaId": "media_missing"}


async def test_company_of_another_organisation_returns_422(admin, other_admin):
    company = await create_company(other_admin, "vendor")
    body = await build_version(admin, title="Plan", audienceCompanyIds=[company["id"]])

    response = await admin.post("/documents", json=body)

    assert response.json()["fields"] == {"audienceCompanyIds": "unknown_reference"}


async def test_archived_document_is_listed_only_for_an_admin_who_asks(admin, employee):
    document = await create_document(admin)

    await post_json(admin, f"/documents/{document['id']}/archive")

    assert await list_ids(employee, "/documents", includeArchived=True) == []
    assert await list_ids(admin, "/documents") == []
    assert await list_ids(admin, "/documents", includeArchived=True) == [document["id"]]


async def test_restored_document_is_listed_again(admin, employee):
    document = await create_document(admin)
    await post_json(admin, f"/documents/{document['id']}/archive")

    await post_json(admin, f"/documents/{document['id']}/restore")

    assert await list_ids(employee, "/documents") == [document["id"]]


async def test_new_version_of_an_archived_document_returns_409(admin):
    path = f"/documents/{(await create_document(admin))['id']}"
    await post_json(admin, f"{path}/archive")

    response = await admin.post(f"{path}/versions", json=await build_version(admin))

    assert response.status_code == 409


async def test_concurrent_versions_get_distinct_numbers(admin):
    document = await create_document(admin)

    results = await asyncio.gather(*(publish_version(admin, document) for _ in range(3)))

    assert sorted(result["version"] for result in results) == [2, 3, 4]


async def test_history_lists_every_version_with_its_status(admin):
    document = await create_document(admin)
    await publish_version(admin, document, changeNote="New anchor points")
    await publish_version(admin, document, effectiveOn=FUTURE_DATE)

    items = (await get_json(admin, f"/documents/{document['id']}/versions"))["items"]

    assert [(item["version"], item["status"], item["changeNote"]) for item in items] == [
        (3, "scheduled", ""),
        (2, "current", "New anchor points"),
        (1, "replaced", ""),
    ]


async def test_only_an_admin_reads_the_file_of_an_earlier_version(admin, employee):
    second_admin = await create_member(admin, "admin")
    document = await create_document(admin)

    await publish_version(admin, document)

    assert (await employee.get(f"/media/{document['mediaId']}")).status_code == 404
    assert (await second_admin.get(f"/media/{document['mediaId']}")).status_code == 200


async def test_future_version_is_hidden_before_its_date(admin, employee):
    document = await create_document(admin)
    body = await build_version(admin, effectiveOn=FUTURE_DATE)

    read_json(await admin.post(f"/documents/{document['id']}/versions", json=body))

    assert await get_version(employee, document) == 1
    assert (await employee.get(f"/media/{body['mediaId']}")).status_code == 404
    assert await list_notification_types(employee) == ["documentPublished"]


async def test_future_document_is_hidden_before_its_date(admin, employee):
    await create_document(admin, effectiveOn=FUTURE_DATE)

    assert await list_ids(employee, "/documents") == []


@pytest.mark.parametrize(
    ("instant", "expected_version"), [("2090-05-31T14:59Z", 1), ("2090-05-31T15:00Z", 2)]
)
async def test_future_version_becomes_current_at_local_midnight(
    app, monkeypatch, instant, expected_version
):
    admin = await register_admin(app, timezone="Asia/Tokyo")
    document = await create_document(admin)
    await publish_version(admin, document, effectiveOn=FUTURE_DATE)

    await run_release_job(monkeypatch, instant)

    assert await get_version(admin, document) == expected_version


async def test_future_document_notifies_once_on_its_date(admin, employee, monkeypatch):
    await create_document(admin, effectiveOn=FUTURE_DATE)

    await asyncio.gather(*(run_release_job(monkeypatch, "2090-06-01T00:00Z") for _ in range(3)))

    assert await list_notification_types(employee) == ["documentPublished"]


async def test_scheduled_version_never_replaces_a_higher_one(admin, monkeypatch):
    document = await create_document(admin)
    await publish_version(admin, document, effectiveOn=FUTURE_DATE)
    await publish_version(admin, document)

    await run_release_job(monkeypatch, "2090-06-01T00:00Z")

    assert await get_version(admin, document) == 3
