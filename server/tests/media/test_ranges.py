import os

import pytest

from tests.support.factories import create_media

CONTENT = b"%PDF-" + os.urandom(2_499_995)


@pytest.fixture
async def path(employee):
    return f"/media/{(await create_media(employee, CONTENT, kind='document'))['id']}"


@pytest.mark.parametrize(
    ("header", "first", "last"),
    [
        ("bytes=0-1", 0, 1),
        ("bytes=1048570-2097160", 1_048_570, 2_097_160),
        ("bytes=2499000-", 2_499_000, 2_499_999),
        ("bytes=-100", 2_499_900, 2_499_999),
        ("bytes=5-9999999", 5, 2_499_999),
    ],
)
async def test_range_returns_those_bytes(employee, path, header, first, last):
    response = await employee.get(path, headers={"Range": header})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {first}-{last}/2500000"
    assert response.content == CONTENT[first : last + 1]


@pytest.mark.parametrize("header", ["bytes=2500000-", "bytes=-0", "bytes=9-3"])
async def test_empty_range_returns_416(employee, path, header):
    assert (await employee.get(path, headers={"Range": header})).status_code == 416


@pytest.mark.parametrize("header", ["bytes=0-1,5-6", "bytes=-", "lines=1-2"])
async def test_unsupported_range_returns_the_whole_file(employee, path, header):
    response = await employee.get(path, headers={"Range": header})

    assert (response.status_code, response.content) == (200, CONTENT)
