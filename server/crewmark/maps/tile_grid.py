"""The bundled tiles: one Web Mercator level, as palette PNGs whose indexes are `Surface` values."""

from enum import IntEnum
from functools import lru_cache
from math import asinh, floor, pi, radians, tan
from pathlib import Path

from PIL import Image

TILE_DIRECTORY = Path(__file__).parent / "tiles"
TILE_PIXELS = 1024
TILES_PER_AXIS = 8
WORLD_PIXELS = TILE_PIXELS * TILES_PER_AXIS
MAX_MERCATOR_LATITUDE = 85.0511


class Surface(IntEnum):
    WATER = 0
    LAND = 1
    BOUNDARY = 2


def project_point(lat: float, lng: float) -> tuple[float, float]:
    """World pixels from the north-west corner. `lng` is not wrapped."""
    clamped_lat = max(-MAX_MERCATOR_LATITUDE, min(MAX_MERCATOR_LATITUDE, lat))
    y_fraction = (1 - asinh(tan(radians(clamped_lat))) / pi) / 2
    return (lng + 180) / 360 * WORLD_PIXELS, y_fraction * WORLD_PIXELS


def get_tile_path(column: int, row: int) -> Path:
    return TILE_DIRECTORY / f"{column}-{row}.png"


@lru_cache(maxsize=8)
def load_tile(column: int, row: int) -> Image.Image:
    with Image.open(get_tile_path(column, row)) as tile:
        return tile.copy()


def compose_region(lat: float, lng: float, edge_pixels: int) -> Image.Image:
    """A square palette image centred on the point. It wraps at the antimeridian."""
    left, top = (floor(value - edge_pixels / 2) for value in project_point(lat, lng))
    region = Image.new("P", (edge_pixels, edge_pixels), Surface.WATER)
    for column in range(left // TILE_PIXELS, (left + edge_pixels) // TILE_PIXELS + 1):
        for row in range(top // TILE_PIXELS, (top + edge_pixels) // TILE_PIXELS + 1):
            if 0 <= row < TILES_PER_AXIS:
                position = (column * TILE_PIXELS - left, row * TILE_PIXELS - top)
                region.paste(load_tile(column % TILES_PER_AXIS, row), position)
    return region
