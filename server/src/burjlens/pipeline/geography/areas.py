"""Reads areas.geojson, and finds an area by position or by name."""

import json
import re
from collections import defaultdict
from collections.abc import Collection, Sequence
from pathlib import Path
from string import digits

import shapely
from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.geography.area_names import create_area_key, find_common_name, format_area_name
from burjlens.snapshots.schemas import Area, Emirate, PortalIds

AREAS_FILE_NAME = "areas.geojson"


class AreaIndex:
    def __init__(self, boundaries: Sequence[tuple[Area, BaseGeometry]]) -> None:
        self._boundaries = sorted(boundaries, key=lambda boundary: (-boundary[1].area, boundary[0].id))
        self.areas = {area.id: area for area, _ in self._boundaries}
        self._by_name = {(area.emirate, create_area_key(area.name)): area for area in self.areas.values()}
        self._by_alias: dict[tuple[Emirate, str], dict[str, Area]] = defaultdict(dict)
        for area in self.areas.values():
            for alias in [*area.aliases, *filter(None, [area.name_ar])]:
                self._by_alias[area.emirate, create_area_key(alias)][area.id] = area

    def locate_points(self, points: Sequence[BaseGeometry], preferred_ids: Collection[str] = ()) -> list[Area | None]:
        """Return for each point the smallest preferred area that contains it, or else the smallest of all."""
        located_areas: list[Area | None] = [None] * len(points)
        tree = shapely.STRtree(points)
        # Large areas come first and preferred areas last, and each overwrites those before it.
        for area, polygon in sorted(self._boundaries, key=lambda boundary: boundary[0].id in preferred_ids):
            for index in tree.query(polygon, predicate="intersects").tolist():
                located_areas[index] = area
        return located_areas

    def find_by_name(self, emirate: Emirate, name: str) -> Area | None:
        """Return the area with this official or common name, or the only one with this alias."""
        common_name = find_common_name(emirate, name)
        key = (emirate, create_area_key(common_name.name if common_name else name))
        if key in self._by_name:
            return self._by_name[key]
        areas = list(self._by_alias.get(key, {}).values())
        return areas[0] if len(areas) == 1 else None

    def find_by_registry_name(self, emirate: Emirate, name: str) -> list[Area]:
        """Outside Dubai, either the registry or the map may split a district into numbered parts ("Al Rashidiya 2")."""
        if area := self.find_by_name(emirate, name):
            return [area]
        if emirate == Emirate.DXB:
            return []
        key = create_area_key(name)
        if key != key.rstrip(digits):
            whole_district = self._by_name.get((emirate, key.rstrip(digits)))
            return [whole_district] if whole_district else []
        return [area for (code, part), area in self._by_name.items() if (code, part.rstrip(digits)) == (emirate, key)]


def read_areas(path: Path) -> AreaIndex:
    """Polygons of one emirate that share a name form one area, because a registry identifies an area by name only."""
    if not path.is_file():
        raise PipelineError(f"{path.parent}: missing {path.name}")
    areas: dict[tuple[Emirate, str], Area] = {}
    boundaries = []
    try:
        for feature in json.loads(path.read_bytes())["features"]:
            properties = feature["properties"]
            area = _create_area(Emirate(properties["emirate"]), properties["name"], properties.get("name_ar"))
            area = areas.setdefault((area.emirate, create_area_key(area.name)), area)
            boundaries.append((area, shapely.make_valid(shape(feature["geometry"]))))
    except (ValueError, KeyError, TypeError, AttributeError, ShapelyError) as error:
        raise PipelineError(
            f"{path.name}: expected GeoJSON polygons with the properties name and emirate: {error!r}"
        ) from error
    return AreaIndex(boundaries)


def _create_area(emirate: Emirate, official_name: str, official_name_ar: str | None) -> Area:
    name, name_ar, aliases = format_area_name(official_name), official_name_ar or None, []
    if common_name := find_common_name(emirate, official_name):
        name, name_ar = common_name.name, common_name.name_ar
        other_names = [*common_name.aliases, common_name.official_names[0], official_name_ar]
        aliases = [alias for alias in dict.fromkeys(other_names) if alias and alias not in (name, name_ar)]
    slug = "-".join(re.findall(r"[^\W_]+", name.casefold().replace("'", "")))
    return Area(
        id=f"{emirate.lower()}-{slug}",
        name=name,
        name_ar=name_ar,
        aliases=aliases,
        emirate=emirate,
        portal_area_ids=PortalIds(),
    )
