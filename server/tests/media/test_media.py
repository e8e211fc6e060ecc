import os
from uuid import uuid4

import pytest

from crewmark.core.settings import get_settings
from tests.support.clients import create_member
from tests.support.factories import create_image, create_media, post_media, submit_form

MEBIBYTE = 1024 * 1024


def list_stored_files():
    return {path for path in get_settings().media_directory.rglob("*") if path.is_file()}


@pytest.mark.parametrize("byte_count", [5000, MEBIBYTE, MEBIBYTE + 1, 3 * MEBIBYTE])
async def test_download_returns_the_bytes_unchanged(employee, byte_count):
    image = create_image()
    content = image + os.urandom(byte_count - len(image))
    media = await create_media(employee, content)

    assert (await employee.get(f"/media/{media['id']}")).content == content


async def test_repeated_upload_stores_one_file(employee):
    media = await create_media(employee)
    stored_files = list_stored_files()

    response = await post_media(employee, create_image(), media_id=media["id"])

    assert (response.json(), list_stored_files()) == (media, stored_files)


async def test_id_of_another_users_upload_returns_409(employee, supervisor):
    media = await create_media(employee)

    assert (await post_media(supervisor, create_image(), media_id=media["id"])).status_code == 409


@pytest.mark.parametrize(
    ("kind", "content", "expected_status"),
    [
        ("photo", b"<html></html>", 415),
        ("photo", b"%PDF-1.7", 415),
        ("photo", b"", 415),
        ("signature", create_image("PNG") + bytes(2 * MEBIBYTE), 413),
        ("archive", create_image(), 422),
    ],
    ids=["html", "pdf", "empty", "oversized", "unknown kind"],
)
async def test_refused_upload_leaves_no_file(employee, kind, content, expected_status):
    stored_files = list_stored_files()

    response = await post_media(employee, content, kind=kind)

    assert (response.status_code, list_stored_files()) == (expected_status, stored_files)


async def test_upload_that_is_not_multipart_returns_422(employee):
    assert (await employee.post("/media", json={"id": str(uuid4())})).status_code == 422


async def test_anonymous_upload_returns_401(anonymous):
    assert (await post_media(anonymous, create_image())).status_code == 401


@pytest.mark.parametrize(("role", "expected_status"), [("supervisor", 200), ("employee", 404)])
async def test_photo_follows_its_submission(admin, employee, form, site, role, expected_status):
    media = await create_media(employee)
    await submit_form(employee, form, site, answers={"notes": "x", "photos": [media["id"]]})
    colleague = await create_member(admin, role, sites=[site])

    assert (await colleague.get(f"/media/{media['id']}")).status_code == expected_status
