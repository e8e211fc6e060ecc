from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.factories import create_image, create_media, get_json, post_media
from tests.support.videos import create_video


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


async def fetch_thumbnail(client, content, kind="photo"):
    media = await create_media(client, content, kind=kind)
    return Image.open(BytesIO((await client.get(f"/media/{media['id']}/thumbnail")).content))


@pytest.mark.parametrize(
    ("kind", "content", "expected"),
    [
        ("photo", b"\xff\xd8\xff" + bytes(500), (415, "unsupported_file")),
        ("photo", create_image(size=(800, 600))[:3000], (415, "unsupported_file")),
        ("document", create_image("PNG")[:60], (415, "unsupported_file")),
        ("photo", encode_image(Image.new("1", (8000, 8000)), "PNG"), (413, "image_too_large")),
        ("video", b"\0\0\0\x18ftypmp42" + bytes(500), (415, "unsupported_file")),
        ("video", create_image(), (415, "unsupported_file")),
        ("video", create_video(63), (413, "video_too_long")),
        ("video", create_video(63, "webm", live="1"), (413, "video_too_long")),
    ],
    ids=["jpeg header", "cut jpeg", "cut png", "pixels", "mp4 header", "image", "mp4", "live webm"],
)
async def test_bad_content_is_refused(employee, kind, content, expected):
    response = await post_media(employee, content, kind=kind)

    assert (response.status_code, response.json()["code"]) == expected


@pytest.mark.parametrize("container_format", ["mp4", "webm"])
async def test_sixty_second_video_is_stored_with_its_real_type(employee, container_format):
    content = create_video(60, container_format)
    media = await create_media(employee, content, kind="video")

    info = await get_json(employee, f"/media/{media['id']}/info")

    assert (info["mime"], info["bytes"]) == (f"video/{container_format}", len(content))


@pytest.mark.parametrize(("orientation", "expected_top"), [(6, 0), (8, 255)])
async def test_thumbnail_is_upright(employee, orientation, expected_top):
    image = Image.new("L", (1200, 600), 255)
    image.paste(0, (0, 0, 600, 600))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    thumbnail = await fetch_thumbnail(employee, encode_image(image, "JPEG", exif=exif))

    assert (thumbnail.size, thumbnail.getpixel((120, 20))[0]) == ((240, 480), expected_top)


async def test_thumbnail_of_a_transparent_signature_is_white(employee):
    content = encode_image(Image.new("RGBA", (60, 20)), "PNG")

    thumbnail = await fetch_thumbnail(employee, content, "signature")

    assert thumbnail.getpixel((5, 5)) == (255, 255, 255)


async def test_thumbnail_of_a_pdf_returns_415(employee):
    media = await create_media(employee, b"%PDF-1.7", kind="document")

    assert (await employee.get(f"/media/{media['id']}/thumbnail")).status_code == 415


@pytest.mark.parametrize("suffix", ["thumbnail", "info"])
async def test_unshared_file_returns_404(employee, supervisor, suffix):
    media = await create_media(employee)

    assert (await supervisor.get(f"/media/{media['id']}/{suffix}")).status_code == 404
