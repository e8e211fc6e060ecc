"""Renders the bundled tiles from a world-atlas TopoJSON file. See tiles/README.md."""

import json
import sys
from itertools import accumulate, product
from pathlib import Path
from typing import Any

from PIL import Image, ImageDraw

from crewmark.maps.tile_grid import (
    TILE_PIXELS,
    TILES_PER_AXIS,
    WORLD_PIXELS,
    Surface,
    get_tile_path,
    project_point,
)

# Only for viewing the files: the map renderer sets its own palette.
PREVIEW_PALETTE = bytes.fromhex("DBEAFE FFFFFF 8794AB")

Coordinates = list[tuple[float, float]]


def decode_arcs(topology: dict[str, Any]) -> list[Coordinates]:
    """Converts TopoJSON's quantised deltas to (lng, lat) pairs."""
    scale, translate = topology["transform"]["scale"], topology["transform"]["translate"]
    return [
        [
            (x * scale[0] + translate[0], y * scale[1] + translate[1])
            for x, y in accumulate(arc, lambda a, b: (a[0] + b[0], a[1] + b[1]))
        ]
        for arc in topology["arcs"]
    ]


def list_rings(topology: dict[str, Any]) -> list[Coordinates]:
    """Includes holes, which are filled too: each one is another country."""
    arcs = decode_arcs(topology)
    return [
        [point for i in ring for point in (arcs[i] if i >= 0 else arcs[~i][::-1])]
        for country in topology["objects"]["countries"]["geometries"]
        for polygon in ([country["arcs"]] if country["type"] == "Polygon" else country["arcs"])
        for ring in polygon
    ]


def project_ring(ring: Coordinates) -> Coordinates:
    """Keeps a ring continuous across the antimeridian, and closes one that circles the pole."""
    points = []
    previous_lng = ring[0][0]
    for lng, lat in ring:
        previous_lng = lng + 360 * round((previous_lng - lng) / 360)
        points.append(project_point(lat, previous_lng))
    if abs(previous_lng - ring[0][0]) > 180:
        points += [(points[-1][0], WORLD_PIXELS), (points[0][0], WORLD_PIXELS)]
    return points


def render_world(topology: dict[str, Any]) -> Image.Image:
    world = Image.new("P", (WORLD_PIXELS, WORLD_PIXELS), Surface.WATER)
    world.putpalette(PREVIEW_PALETTE)
    draw = ImageDraw.Draw(world)
    polygons = [
        [(x + shift, y) for x, y in ring]
        for ring in map(project_ring, list_rings(topology))
        for shift in (-WORLD_PIXELS, 0, WORLD_PIXELS)
    ]
    for polygon in polygons:
        draw.polygon(polygon, fill=Surface.LAND)
    for polygon in polygons:
        draw.line(polygon, fill=Surface.BOUNDARY, width=2)
    return world


def write_tiles(topology_path: Path) -> None:
    world = render_world(json.loads(topology_path.read_text()))
    for column, row in product(range(TILES_PER_AXIS), repeat=2):
        left, top = column * TILE_PIXELS, row * TILE_PIXELS
        tile = world.crop((left, top, left + TILE_PIXELS, top + TILE_PIXELS))
        tile.save(get_tile_path(column, row), optimize=True, bits=2)


if __name__ == "__main__":
    write_tiles(Path(sys.argv[1]))
