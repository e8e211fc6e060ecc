from io import BytesIO

import pytest
from PIL import Image

from crewmark.core.language import Locale
from crewmark.maps.canvas import MapCanvas
from crewmark.maps.rendering import format_distance
from crewmark.maps.tile_grid import Surface, compose_region
from crewmark.submissions.location import compute_offset
from tests.support.factories import create_site, get_json, publish_form, submit_form

GPS_FIELDS = [{"key": key, "type": "gps", "label": key} for key in ("first", "second")]


def build_fix(lat, lng, accuracy_m=8):
    return {"lat": lat, "lng": lng, "accuracyM": accuracy_m, "at": "2026-05-01T08:00:00Z"}


async def submit_fixes(admin, site, **answers):
    form = await publish_form(admin, fields=GPS_FIELDS)
    return f"/submissions/{(await submit_form(admin, form, site, answers=answers))['id']}"


@pytest.mark.parametrize(
    ("origin", "target", "expected_metres", "expected_direction"),
    [
        ((0, 0), (1, 0), 111_195, "N"),
        ((0, 179.5), (0, -179.5), 111_195, "E"),
        ((51.5074, -0.1278), (48.8566, 2.3522), 343_600, "SE"),
    ],
)
def test_offset_follows_the_great_circle(origin, target, expected_metres, expected_direction):
    offset = compute_offset(origin, target)

    assert offset.distance_m == pytest.approx(expected_metres, rel=0.001)
    assert offset.direction == expected_direction


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        (52.5, -1.9, Surface.LAND),
        (30, -40, Surface.WATER),
        (67, 179, Surface.LAND),
        (67, -179, Surface.LAND),
        (-80, 0, Surface.LAND),
    ],
)
def test_tiles_show_the_surface_at_a_point(lat, lng, expected):
    assert compose_region(lat, lng, 100).getpixel((50, 50)) == expected


@pytest.mark.parametrize(
    ("metres", "expected"), [(72.4, "72 m"), (999.6, "1 km"), (2340, "2.3 km"), (2e6, "2,000 km")]
)
def test_distance_has_a_readable_unit(metres, expected):
    assert format_distance(metres, Locale()) == expected


async def test_detail_holds_the_first_gps_answer(admin):
    site = await create_site(admin, lat=53, lng=-2)
    path = await submit_fixes(admin, site, second=build_fix(1, 1), first=build_fix(53.001, -2))

    detail = await get_json(admin, path)

    assert (detail["gpsLat"], detail["gpsLng"], detail["gpsAccuracyM"]) == (53.001, -2, 8)
    assert (round(detail["siteDistanceM"]), detail["siteDirection"]) == (111, "N")


@pytest.mark.parametrize("position", [{}, {"lat": 0, "lng": 0}], ids=["no_position", "position"])
@pytest.mark.parametrize("fix", [(0, 0, 0), (90, 180, 100), (-90, -180, 1), (0, 180, 5)])
async def test_map_renders_for_extreme_fixes(admin, position, fix):
    path = await submit_fixes(admin, await create_site(admin, **position), first=build_fix(*fix))

    response = await admin.get(f"{path}/map")

    assert Image.open(BytesIO(response.content)).size == (1200, 600)


@pytest.mark.parametrize(
    ("language", "expected"), [("en", "1.3 km W · ±8 m"), ("es-AR", "1,3 km O · ±8 m")]
)
async def test_map_is_in_the_language_of_the_request(admin, monkeypatch, language, expected):
    site = await create_site(admin, lat=53, lng=-2)
    path = await submit_fixes(admin, site, first=build_fix(53, -2.02))
    texts = []
    monkeypatch.setattr(MapCanvas, "draw_text", lambda _, _position, text, *__: texts.append(text))

    await admin.get(f"{path}/map", headers={"Accept-Language": language})

    assert expected in texts


async def test_map_without_a_gps_answer_returns_404(employee, submission):
    assert (await employee.get(f"/submissions/{submission['id']}/map")).status_code == 404
