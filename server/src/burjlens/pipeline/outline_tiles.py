"""Groups outlines into the Web Mercator tiles that the app loads to decide which towers are occluded."""

import hashlib
import math
from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping

import shapely

from burjlens.pipeline.geography.footprints import COORDINATE_DECIMALS, METRES_PER_DEGREE, Footprint
from burjlens.snapshots.schemas import OUTLINE_TILE_ZOOM, Outline, OutlineTile

SIMPLIFICATION_TOLERANCE_M = 0.5
VERSION_LENGTH = 16


def get_tile_index(lat: float, lon: float) -> tuple[int, int]:
    tile_count = 2**OUTLINE_TILE_ZOOM
    x = (lon + 180) / 360
    y = (1 - math.asinh(math.tan(math.radians(lat))) / math.pi) / 2
    return int(x * tile_count), int(y * tile_count)


def create_outline_tiles(footprints: Iterable[Footprint], listed_ids: Collection[str]) -> dict[str, bytes]:
    """Return each tile's JSON by its relative path. A tile holds the outlines that have a height or are listed."""
    selected = [
        footprint
        for footprint in footprints
        if footprint.outline is not None and (footprint.height_m is not None or footprint.id in listed_ids)
    ]
    outlines = [footprint.outline for footprint in selected]
    simplified = shapely.simplify(outlines, SIMPLIFICATION_TOLERANCE_M / METRES_PER_DEGREE)
    rings = shapely.get_exterior_ring(shapely.orient_polygons(simplified))

    tiles: dict[tuple[int, int], list[Outline]] = defaultdict(list)
    for footprint, ring in zip(selected, rings, strict=True):
        coordinates = shapely.get_coordinates(ring)[:-1].round(COORDINATE_DECIMALS)
        outline = Outline(id=footprint.id, height_m=footprint.height_m, ring=coordinates.ravel().tolist())
        tiles[get_tile_index(*footprint.position)].append(outline)
    return {f"{x}/{y}.json": OutlineTile(outlines=tiles[x, y]).model_dump_json().encode() for x, y in sorted(tiles)}


def compute_outline_version(tiles: Mapping[str, bytes]) -> str:
    digest = hashlib.sha256()
    for path, content in sorted(tiles.items()):
        digest.update(path.encode() + content)
    return digest.hexdigest()[:VERSION_LENGTH]
