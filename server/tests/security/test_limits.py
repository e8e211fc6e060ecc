"""Every test shares one API process, which is limited to 1 GiB of memory."""

import asyncio
import json
from collections import Counter
from contextlib import AsyncExitStack
from io import BytesIO

import pytest
from PIL import Image
from websockets import ConnectionClosed, connect

from crewmark.accounts.rate_limits import AUTH_REQUESTS_PER_ADDRESS
from crewmark.core.rate_limit import get_limiter, hash_identifiers
from tests.support.accounts import post_login
from tests.support.clients import create_member
from tests.support.factories import (
    build_submission,
    create_media,
    post_media,
    submit_form,
)
from tests.support.videos import create_video

MEBIBYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}


@pytest.fixture
async def client(api_process, admin):
    async with api_process.create_client(admin) as client:
        yield client
        assert (await client.get("/health")).status_code == 200


def create_blank_image(mode, size, image_format="PNG", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def stream_padding(mebibyte_count, prefix=b""):
    yield prefix
    for _ in range(mebibyte_count):
        yield b"x" * MEBIBYTE


def build_part_header(name):
    return f'--b\r\nContent-Disposition: form-data; name="{name}"\r\n\r\n'.encode()


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("request_line", "limit_mebibytes"),
    [
        ("POST /auth/login", 2),
        ("POST /submissions", 2),
        ("POST /imports/employees/preview", 10),
        (f"PUT /media/uploads/{'0' * 32}?offset=0", 1),
    ],
)
async def test_body_past_the_limit_returns_413(client, request_line, limit_mebibytes, is_chunked):
    padding = b"x" * (limit_mebibytes * MEBIBYTE + 1)
    content = stream_padding(limit_mebibytes, b"x") if is_chunked else padding

    response = await client.request(*request_line.split(), content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


async def test_browser_can_read_the_413(client):
    headers = {**JSON_HEADERS, "Origin": "http://localhost"}

    response = await client.post("/submissions", content=bytes(3 * MEBIBYTE), headers=headers)

    assert response.status_code == 413
    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost"


async def test_photo_past_20_mebibytes_returns_413(client):
    prefix = build_part_header("kind") + b"photo\r\n" + build_part_header("file") + b"\xff\xd8\xff"

    response = await client.post(
        "/media", content=stream_padding(23, prefix), headers=MULTIPART_HEADERS
    )

    assert response.json()["code"] == "file_too_large"


async def test_endless_multipart_header_returns_422(client):
    content = stream_padding(20, b"--b\r\nContent-Disposition: ")

    response = await client.post("/media", content=content, headers=MULTIPART_HEADERS)

    assert response.status_code == 422


@pytest.mark.parametrize("depth", [10, 500, 900, 500_000])
async def test_deeply_nested_answer_is_refused(client, form, site, depth):
    body = json.dumps(build_submission(form, site, answers={"notes": "NESTED"}))
    content = body.replace('"NESTED"', "[" * depth + "]" * depth)

    response = await client.post("/submissions", content=content, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert response.json()["code"]


@pytest.mark.parametrize(
    "field",
    [{"options": [1] * 1000, "flaggedOptions": [1] * 1000}, {"fields": [{}] * 500}],
    ids=["options", "group"],
)
async def test_forms_with_a_million_errors_return_422(client, field):
    content = json.dumps({"title": "Form", "fields": [field] * 500}, separators=(",", ":"))

    response = await client.post("/forms", content=content, headers=JSON_HEADERS)

    assert response.status_code == 422


@pytest.mark.parametrize(("length", "status"), [(10_000, 200), (10_001, 422)])
async def test_text_answer_is_limited_to_10000_characters(client, form, site, length, status):
    body = build_submission(form, site, answers={"notes": "é" * length})

    assert (await client.post("/submissions", json=body)).status_code == status


@pytest.mark.parametrize(("length", "status"), [(200, 201), (201, 422)])
async def test_name_is_limited_to_200_characters(client, length, status):
    assert (await client.post("/sites", json={"name": "é" * length})).status_code == status


@pytest.mark.parametrize(("limit", "status"), [(500, 200), (501, 422)])
async def test_page_is_limited_to_500_items(client, limit, status):
    assert (await client.get("/submissions", params={"limit": limit})).status_code == status


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 20_000)])
async def test_image_past_50_megapixels_returns_413(client, size):
    response = await post_media(client, create_blank_image("1", size))

    assert response.json()["code"] == "image_too_large"


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [("RGBA", "PNG", {"compress_level": 1}), ("CMYK", "JPEG", {"progressive": True})],
)
async def test_largest_images_are_rendered_concurrently(
    client, form, site, mode, image_format, options
):
    content = create_blank_image(mode, (10_000, 5_000), image_format, **options)
    photo, *_ = await asyncio.gather(*(create_media(client, content) for _ in range(4)))
    answers = {"notes": "All clear", "photos": [photo["id"]]}
    submission = await submit_form(client, form, site, answers=answers)
    paths = [f"/media/{photo['id']}/thumbnail", f"/submissions/{submission['id']}/pdf"]

    responses = await asyncio.gather(*(client.get(path) for path in paths * 3))

    assert [response.status_code for response in responses] == [200] * 6


async def test_video_past_20000_frames_returns_413(client):
    response = await post_media(client, create_video(21, frame_rate=1000), kind="video")

    assert response.json()["code"] == "video_too_long"


async def test_crew_of_200_signs_in_from_one_address(api_process, admin):
    crew = [await create_member(admin, "employee") for _ in range(200)]

    async with api_process.create_client() as client:
        responses = await asyncio.gather(
            *(post_login(client, member.user["email"]) for member in crew)
        )

    assert Counter(response.status_code for response in responses) == {200: 200}


async def test_address_is_limited_to_1000_auth_requests_a_minute(api_process):
    async with api_process.create_client() as client:
        # On a slow machine, 999 real requests would outlast the window.
        key = hash_identifiers((client.headers["X-Forwarded-For"],))
        await get_limiter().hit(AUTH_REQUESTS_PER_ADDRESS, key, cost=999)
        last_allowed = await client.post("/auth/refresh")
        response = await client.post("/auth/refresh")

    assert last_allowed.status_code == 401
    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def open_connection(api_process):
    return connect(f"{api_process.url.replace('http', 'ws')}/live", proxy=None)


async def send_greeting(socket, token):
    """Return the type of the first event, or the close code."""
    await socket.send(json.dumps({"token": token}))
    try:
        return json.loads(await socket.recv())["type"]
    except ConnectionClosed as closed:
        return closed.rcvd.code


async def test_user_is_limited_to_20_sockets(api_process, admin):
    token = admin.headers["Authorization"].removeprefix("Bearer ")

    async with AsyncExitStack() as stack:
        sockets = [await stack.enter_async_context(open_connection(api_process)) for _ in range(21)]
        outcomes = [await send_greeting(socket, token) for socket in sockets]

    assert outcomes == ["ready"] * 20 + [1013]


async def test_socket_message_past_4096_bytes_closes_the_socket(api_process):
    async with open_connection(api_process) as socket:
        assert await send_greeting(socket, "x" * 4096) == 1009
