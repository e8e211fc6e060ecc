"""The static map of a submission: a north-up plan of the fix and its site, and a locator.

The plan is an azimuthal equidistant projection about the site, so the distance and the direction
are true at any range. Its only words are names, units and compass points.
"""

from dataclasses import dataclass
from enum import StrEnum
from math import cos, floor, log10, radians, sin

from crewmark.core.language import Locale, TextContext, get_translation
from crewmark.maps.canvas import PIXELS_PER_POINT, MapCanvas, Point
from crewmark.maps.tile_grid import compose_region
from crewmark.printing.style import MUTED, NAVY, ORANGE, WARNING
from crewmark.submissions.location import CompassDirection, Location, Offset

WIDTH, HEIGHT = 400, 200
# The plan uses the area to the left of the locator.
PLAN_WIDTH = 296
PLAN_CENTRE = (PLAN_WIDTH / 2, 94)
PLAN_EXTENT = (180, 96)
MIN_METRES_PER_POINT = 0.25
MAX_SCALE_BAR_POINTS = 64
LOCATOR_RADIUS = 44
LOCATOR_CENTRE = (WIDTH - LOCATOR_RADIUS - 10, HEIGHT - LOCATOR_RADIUS - 10)
MARGIN = 10


class MapTheme(StrEnum):
    LIGHT = "light"
    DARK = "dark"


@dataclass(frozen=True)
class Palette:
    background: str
    ring: str
    site: str
    fix_text: str
    muted: str
    surfaces: tuple[str, str, str]
    """The colours of the tiles, in the order of `Surface`."""


PALETTES = {
    MapTheme.LIGHT: Palette(
        "#EEF3E9", "#C5D1BC", NAVY, WARNING, MUTED, ("#CFE2F7", "#FFFFFF", "#8794AB")
    ),
    MapTheme.DARK: Palette(
        "#16221F", "#34483F", "#A5BEFF", "#FDBA74", "#A3AFC6", ("#0F1B33", "#2A3550", "#66759A")
    ),
}


def format_distance(metres: float, locale: Locale) -> str:
    if round(metres) < 1000:
        return f"{metres:.0f} m"
    kilometres = metres / 1000
    if kilometres < 100:
        return f"{locale.format_number(round(kilometres, 1), 'g')} km"
    return f"{locale.format_number(kilometres, ',.0f')} km"


def format_direction(direction: CompassDirection, locale: Locale) -> str:
    return get_translation(direction.value, locale.language, TextContext.COMPASS)


def format_coordinates(location: Location) -> str:
    """With decimal points in every locale, which is the form that map apps accept."""
    return f"{location.fix.lat:.5f}, {location.fix.lng:.5f}"


def compute_scale_length(max_metres: float) -> float:
    """The largest 1, 2 or 5 times a power of ten that does not exceed `max_metres`."""
    magnitude = 10.0 ** floor(log10(max_metres))
    return next(factor * magnitude for factor in (5, 2, 1) if factor * magnitude <= max_metres)


def compute_layout(offset: Offset, accuracy_m: float) -> tuple[float, Point, Point]:
    """Returns the metres per point, and the positions of the site and the fix."""
    bearing = radians(offset.bearing_degrees)
    east, south = offset.distance_m * sin(bearing), -offset.distance_m * cos(bearing)
    metres_per_point = max(
        (abs(east) + accuracy_m) / PLAN_EXTENT[0],
        (abs(south) + accuracy_m) / PLAN_EXTENT[1],
        2 * accuracy_m / PLAN_EXTENT[1],
        MIN_METRES_PER_POINT,
    )
    (x, y), dx, dy = PLAN_CENTRE, east / metres_per_point / 2, south / metres_per_point / 2
    return metres_per_point, (x - dx, y - dy), (x + dx, y + dy)


def draw_label(canvas: MapCanvas, marker: Point, y_offset: float, text: str, colour: str) -> None:
    label = canvas.truncate_text(text, PLAN_WIDTH - 6 * MARGIN)
    inset = canvas.measure_text(label) / 2 + MARGIN
    x = min(max(marker[0], inset), PLAN_WIDTH - inset)
    canvas.draw_text((x, marker[1] + y_offset), label, colour)


def draw_fix_marker(canvas: MapCanvas, position: Point, radius: float) -> None:
    canvas.draw_circle(position, radius + 2, "#FFFFFF")
    canvas.draw_circle(position, radius, ORANGE)


def draw_scale_bar(canvas: MapCanvas, text: str, length: float, colour: str) -> None:
    left, right, y = MARGIN + 4, MARGIN + 4 + length, HEIGHT - MARGIN - 2
    canvas.draw_line([(left, y - 5), (left, y), (right, y), (right, y - 5)], colour)
    canvas.draw_text((right + 6, y - 2), text, colour, "lm")


def draw_north_arrow(canvas: MapCanvas, letter: str, colour: str) -> None:
    x, top = WIDTH - 22, 14
    canvas.draw_line([(x, top), (x, top + 15)], colour)
    canvas.draw_line([(x - 4, top + 5), (x, top), (x + 4, top + 5)], colour)
    canvas.draw_text((x, top + 25), letter, colour)


def draw_locator(canvas: MapCanvas, location: Location, palette: Palette) -> None:
    edge_pixels = 2 * LOCATOR_RADIUS * PIXELS_PER_POINT
    region = compose_region(location.fix.lat, location.fix.lng, edge_pixels)
    region.putpalette(bytes.fromhex("".join(palette.surfaces).replace("#", "")))
    canvas.paste_square(LOCATOR_CENTRE, LOCATOR_RADIUS, region.convert("RGB"))
    canvas.draw_square(LOCATOR_CENTRE, LOCATOR_RADIUS, None, palette.surfaces[2])
    draw_fix_marker(canvas, LOCATOR_CENTRE, 3)


def render_map(location: Location, locale: Locale, theme: MapTheme = MapTheme.LIGHT) -> bytes:
    """Returns a PNG. Blocks; call it in a thread."""
    palette, offset, accuracy_m = PALETTES[theme], location.offset, location.fix.accuracy_m
    canvas = MapCanvas(WIDTH, HEIGHT, palette.background)
    metres_per_point, site, fix = compute_layout(offset or Offset(0, 0), accuracy_m)
    scale_metres = compute_scale_length(MAX_SCALE_BAR_POINTS * metres_per_point)
    scale_points = scale_metres / metres_per_point
    for index in range(1, 5):
        canvas.draw_dashed_circle(site, index * scale_points, palette.ring)
    canvas.draw_circle(fix, accuracy_m / metres_per_point, f"{ORANGE}40")
    accuracy_text = f"±{format_distance(accuracy_m, locale)}"
    if offset:
        # The two labels face away from each other, so that they cannot overlap.
        y_offset = -20 if fix[1] <= site[1] else 20
        canvas.draw_dashed_line(site, fix, palette.site)
        canvas.draw_square(site, 7, palette.site)
        draw_label(canvas, site, -y_offset, location.site_name, palette.site)
        distance = format_distance(offset.distance_m, locale)
        fix_text = f"{distance} {format_direction(offset.direction, locale)} · {accuracy_text}"
        if offset.distance_m <= accuracy_m:
            # The site is inside the accuracy circle, so the offset is measurement error.
            fix_text = accuracy_text
        draw_label(canvas, fix, y_offset, fix_text, palette.fix_text)
    else:
        draw_label(canvas, fix, -20, accuracy_text, palette.fix_text)
        draw_label(canvas, fix, 20, format_coordinates(location), palette.site)
    draw_fix_marker(canvas, fix, 5)
    draw_scale_bar(canvas, format_distance(scale_metres, locale), scale_points, palette.muted)
    draw_north_arrow(canvas, format_direction(CompassDirection.N, locale), palette.muted)
    draw_locator(canvas, location, palette)
    return canvas.encode_png()
