import pytest

from tests.support.factories import create_image, create_media, post_media

PAGE = b"<html><script>document.title = 'ran'</script></html>"


@pytest.mark.parametrize(
    "path",
    [
        "/media/{photo}",
        "/media/{photo}/thumbnail",
        "/media/{document_file}",
        "/submissions/{approved}/map",
        "/submissions/{approved}/pdf",
        "/equipment/labels",
        "/reports/{report}/export",
        "/reports/archives/{archive}/file",
    ],
)
async def test_file_is_sandboxed_and_not_cached(scenario, path):
    response = await scenario.admin.get(await scenario.fill_template(path, scenario.admin))

    assert response.headers["Content-Security-Policy"] == "default-src 'none'; sandbox"
    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("content", [PAGE, b"<svg xmlns='http://www.w3.org/2000/svg'/>"])
async def test_markup_is_not_accepted_as_a_file(admin, content):
    assert (await post_media(admin, content, kind="document")).status_code == 415


async def test_image_that_holds_markup_is_served_as_an_image(admin):
    media = await create_media(admin, create_image("PNG") + PAGE)

    response = await admin.get(f"/media/{media['id']}")

    assert response.headers["Content-Type"] == "image/png"
