import asyncio
from datetime import timedelta
from hashlib import sha256
from unittest.mock import AsyncMock
from uuid import UUID, uuid4

import pytest

from crewmark.core.database import begin_transaction
from crewmark.media.jobs import delete_unused_media
from crewmark.media.models import Media
from crewmark.media.service import get_encrypted_file
from tests.support.clients import create_client
from tests.support.factories import (
    build_submission,
    create_media,
    post_json,
    post_media,
    submit_form,
)
from tests.support.videos import create_video, pad_video

MEBIBYTE = 1024 * 1024
VIDEO = pad_video(create_video(), 2 * MEBIBYTE + 500)


class Upload:
    def __init__(self, client, content=VIDEO):
        self.client, self.content, self.id = client, content, str(uuid4())
        self.body = {"id": self.id, "kind": "video", "bytes": len(content)}

    async def fetch_offset(self):
        return (await post_json(self.client, "/media/uploads", self.body))["receivedBytes"]

    async def put_part(self, offset, part=None):
        part = part or self.content[offset : offset + MEBIBYTE]
        return await self.client.put(f"/media/uploads/{self.id}?offset={offset}", content=part)

    async def put_remaining_parts(self):
        for offset in range(await self.fetch_offset(), len(self.content), MEBIBYTE):
            response = await self.put_part(offset)
        return response

    async def fetch_content(self):
        return (await self.client.get(f"/media/{self.id}")).content


@pytest.fixture
async def upload(employee):
    upload = Upload(employee)
    await upload.fetch_offset()
    return upload


async def backdate_media(media_id, days):
    async with begin_transaction() as db:
        media = await db.get_one(Media, UUID(media_id))
        media.created_at -= timedelta(days=days)
    return get_encrypted_file(media).path


def create_disconnecting_client(client):
    """The API receives half a part from this client, then the ASGI message of a lost connection."""

    async def call_app(scope, _receive, send):
        half_part = {"type": "http.request", "body": bytes(MEBIBYTE // 2), "more_body": True}
        receive = AsyncMock(side_effect=[half_part, {"type": "http.disconnect"}])
        await client.app(scope, receive, send)

    return create_client(call_app, client.headers["Authorization"].removeprefix("Bearer "))


async def test_100_mb_video_interrupted_five_times_arrives_intact(employee):
    upload = Upload(employee, pad_video(create_video(), 100 * MEBIBYTE))
    resumed_indexes = []
    for interrupted_index in (1, 20, 47, 80, 99):
        for offset in range(await upload.fetch_offset(), interrupted_index * MEBIBYTE, MEBIBYTE):
            await upload.put_part(offset)
        url = f"/media/uploads/{upload.id}?offset={interrupted_index * MEBIBYTE}"
        response = await create_disconnecting_client(employee).put(url, content=bytes(MEBIBYTE))
        assert response.status_code == 422
        resumed_indexes.append(await upload.fetch_offset() / MEBIBYTE)

    await upload.put_remaining_parts()

    assert resumed_indexes == [1, 20, 47, 80, 99]
    assert sha256(await upload.fetch_content()).digest() == sha256(upload.content).digest()


async def test_concurrent_retries_of_a_part_append_it_once(upload):
    await asyncio.gather(*(upload.put_part(0) for _ in range(5)))

    assert await upload.fetch_offset() == MEBIBYTE


async def test_uploaded_file_cannot_be_overwritten(upload):
    await upload.put_remaining_parts()

    await upload.put_part(MEBIBYTE, bytes(MEBIBYTE))

    assert await upload.fetch_content() == VIDEO


@pytest.mark.parametrize(
    ("offset", "part", "expected_status"),
    [
        (MEBIBYTE, None, 409),
        (0, VIDEO[:1000], 422),
        (0, bytes(MEBIBYTE), 415),
        (0, VIDEO, 413),
    ],
    ids=["gap", "short", "wrong type", "long"],
)
async def test_bad_part_is_not_stored(upload, offset, part, expected_status):
    response = await upload.put_part(offset, part)

    assert (response.status_code, await upload.fetch_offset()) == (expected_status, 0)


async def test_oversized_video_is_refused_before_its_first_part(employee):
    body = {"id": str(uuid4()), "kind": "video", "bytes": 100 * MEBIBYTE + 1}

    assert (await employee.post("/media/uploads", json=body)).status_code == 413


async def test_long_video_is_refused_at_its_last_part(employee):
    upload = Upload(employee, pad_video(create_video(90), MEBIBYTE + 100))

    assert (await upload.put_remaining_parts()).json()["code"] == "video_too_long"


async def test_incomplete_upload_cannot_be_read(employee, upload):
    await upload.put_part(0)

    assert (await employee.get(f"/media/{upload.id}")).status_code == 404


async def test_whole_file_with_the_id_of_an_incomplete_upload_returns_409(employee, upload):
    assert (await post_media(employee, VIDEO, kind="video", media_id=upload.id)).status_code == 409


async def test_another_user_cannot_append_a_part(supervisor, upload):
    upload.client = supervisor

    assert (await upload.put_part(0)).status_code == 404


@pytest.mark.parametrize(("days", "expected"), [(6, True), (8, False)])
async def test_unused_upload_is_kept_for_a_week(employee, days, expected):
    path = await backdate_media((await create_media(employee))["id"], days)

    await delete_unused_media({})

    assert path.exists() is expected


async def test_used_upload_is_never_deleted(employee, form, site):
    media = await create_media(employee)
    await submit_form(employee, form, site, answers={"notes": "x", "photos": [media["id"]]})
    await backdate_media(media["id"], 400)

    await delete_unused_media({})

    assert (await employee.get(f"/media/{media['id']}")).status_code == 200


async def test_submission_with_a_deleted_upload_returns_media_missing(employee, form, site):
    media = await create_media(employee)
    await backdate_media(media["id"], 8)
    await delete_unused_media({})
    body = build_submission(form, site, answers={"notes": "x", "photos": [media["id"]]})

    assert (await employee.post("/submissions", json=body)).json()["code"] == "media_missing"
