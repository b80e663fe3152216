"""Reads the buildings of an OpenStreetMap extract that stand inside a known area."""

from collections.abc import Collection
from dataclasses import dataclass
from pathlib import Path

import shapely
from shapely import Point, Polygon

from burjlens.pipeline.geography.areas import AreaIndex
from burjlens.pipeline.geography.heights import get_height_m
from burjlens.pipeline.geography.osm import read_elements
from burjlens.pipeline.geography.osm_names import get_name
from burjlens.snapshots.schemas import Area

IS_BUILDING = "building IS NOT NULL AND building <> 'no'"
# At the UAE's latitude a degree is 111 km north to south and 101 km east to west.
METRES_PER_DEGREE = 106_000
COORDINATE_DECIMALS = 6


@dataclass(slots=True, eq=False)
class Footprint:
    """A building of any use. `outline` is None for a building that is mapped as a node."""

    id: str
    tags: dict[str, str]
    name: str | None
    height_m: float | None
    outline: Polygon | None
    center: Point
    area: Area

    @property
    def position(self) -> tuple[float, float]:
        """Latitude and longitude, rounded as they are published."""
        return round(self.center.y, COORDINATE_DECIMALS), round(self.center.x, COORDINATE_DECIMALS)

    @property
    def ground_area_sqm(self) -> float | None:
        return None if self.outline is None else self.outline.area * METRES_PER_DEGREE**2

    def measure_distance_m(self, other: "Footprint") -> float:
        return (self.outline or self.center).distance(other.outline or other.center) * METRES_PER_DEGREE


def read_footprints(osm_path: Path, area_index: AreaIndex, preferred_area_ids: Collection[str] = ()) -> list[Footprint]:
    """Return the footprints in order of id. `preferred_area_ids` decide between nested areas."""
    elements = read_elements(osm_path, "multipolygons", IS_BUILDING) + read_elements(osm_path, "points", IS_BUILDING)
    elements.sort(key=lambda element: element.id)
    geometries = [element.geometry for element in elements]
    shapes = shapely.get_geometry(geometries, 0)
    for index in (shapely.get_num_geometries(geometries) > 1).nonzero()[0]:
        shapes[index] = max(shapely.get_parts(geometries[index]), key=lambda part: part.area)
    centers = shapely.centroid(shapes).tolist()
    areas = area_index.locate_points(centers, preferred_area_ids)
    return [
        Footprint(
            id=element.id,
            tags=element.tags,
            name=get_name(element.tags),
            height_m=get_height_m(element.tags),
            outline=shape if isinstance(shape, Polygon) else None,
            center=center,
            area=area,
        )
        for element, shape, center, area in zip(elements, shapes, centers, areas, strict=True)
        if area is not None
    ]
