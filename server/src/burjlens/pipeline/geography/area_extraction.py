"""Creates areas.geojson from an OpenStreetMap extract and Dubai Municipality's community polygons."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.geography.area_names import create_area_key
from burjlens.pipeline.geography.dubai_communities import District, read_communities
from burjlens.pipeline.geography.footprints import METRES_PER_DEGREE
from burjlens.pipeline.geography.osm import OsmElement, read_elements
from burjlens.pipeline.geography.osm_names import get_arabic_name, get_name
from burjlens.snapshots.schemas import Emirate

IS_EMIRATE = "boundary = 'administrative' AND admin_level = '4'"
DISTRICT_TAGS = ("suburb", "neighbourhood", "quarter")
IS_DISTRICT = f"place IN {DISTRICT_TAGS}"
# A district that is mapped as a node extends this far, or halfway to the next such node.
NODE_DISTRICT_RADIUS_M = 2000


@dataclass(frozen=True)
class EmirateNames:
    iso_code: str
    name: str
    name_ar: str


EMIRATE_NAMES = {
    Emirate.DXB: EmirateNames("AE-DU", "Dubai", "دبي"),
    Emirate.AUH: EmirateNames("AE-AZ", "Abu Dhabi", "أبوظبي"),
    Emirate.SHJ: EmirateNames("AE-SH", "Sharjah", "الشارقة"),
    Emirate.AJM: EmirateNames("AE-AJ", "Ajman", "عجمان"),
    Emirate.RAK: EmirateNames("AE-RK", "Ras Al Khaimah", "رأس الخيمة"),
}


def create_areas_file(osm_path: Path, dubai_communities_path: Path | None, output_path: Path) -> None:
    """Write each emirate's districts, and the emirate itself for the buildings outside every district.

    `dubai_communities_path` is the municipality's KML file, plain or gzip. Without it, Dubai also uses OSM's districts.
    """
    polygons = read_elements(osm_path, "multipolygons", f"({IS_EMIRATE}) OR {IS_DISTRICT} OR place = 'island'")
    nodes = read_elements(osm_path, "points", IS_DISTRICT)
    district_polygons = [element for element in polygons if element.tags.get("place") in DISTRICT_TAGS]
    islands = [element for element in polygons if element.tags.get("place") == "island"]

    features = []
    for emirate, names in EMIRATE_NAMES.items():
        boundary = _find_boundary(polygons, names, osm_path)
        if emirate == Emirate.DXB and dubai_communities_path is not None:
            districts = read_communities(dubai_communities_path)
        else:
            districts = _select_districts(district_polygons, boundary)
            districts += _expand_nodes(_select_districts(nodes, boundary), districts, boundary)
            # Abu Dhabi's registry reports by island: Al Reem, Saadiyat, Yas.
            districts += _select_districts(islands, boundary)
        features += [
            {
                "type": "Feature",
                "properties": {"name": district.name, "name_ar": district.name_ar, "emirate": emirate},
                "geometry": mapping(district.geometry),
            }
            for district in [*districts, District(names.name, names.name_ar, boundary)]
        ]

    partial_path = output_path.with_name(f".{output_path.name}.partial")
    partial_path.write_text(json.dumps({"type": "FeatureCollection", "features": features}), encoding="utf-8")
    partial_path.replace(output_path)


def _find_boundary(elements: list[OsmElement], names: EmirateNames, osm_path: Path) -> BaseGeometry:
    parts = [
        shapely.make_valid(element.geometry, method="structure")
        for element in elements
        if element.tags.get("admin_level") == "4" and _is_named_as(element, names)
    ]
    if not parts:
        raise PipelineError(f"{osm_path.name}: no admin_level=4 boundary for {names.name} ({names.iso_code})")
    boundary = shapely.union_all(parts)
    shapely.prepare(boundary)
    return boundary


def _is_named_as(element: OsmElement, names: EmirateNames) -> bool:
    name = re.sub(r"(?i)\bemirate( of)?\b", "", get_name(element.tags) or "")
    return element.tags.get("ISO3166-2") == names.iso_code or create_area_key(name) == create_area_key(names.name)


def _select_districts(elements: list[OsmElement], boundary: BaseGeometry) -> list[District]:
    districts = []
    for element in elements:
        geometry = shapely.make_valid(element.geometry, method="structure")
        if (name := get_name(element.tags)) and boundary.contains(geometry.representative_point()):
            districts.append(District(name, get_arabic_name(element.tags), geometry.intersection(boundary)))
    return districts


def _expand_nodes(nodes: list[District], mapped_districts: list[District], boundary: BaseGeometry) -> list[District]:
    """Give each node outside the mapped polygons the nearby land that is closer to it than to another node."""
    mapped_land = shapely.union_all([district.geometry for district in mapped_districts])
    nodes = list({node.geometry: node for node in nodes if not mapped_land.intersects(node.geometry)}.values())
    if not nodes:
        return []
    points = shapely.multipoints([node.geometry for node in nodes])
    cells = shapely.get_parts(shapely.voronoi_polygons(points, extend_to=boundary, ordered=True))
    districts = []
    for node, cell in zip(nodes, cells, strict=True):
        surroundings = node.geometry.buffer(NODE_DISTRICT_RADIUS_M / METRES_PER_DEGREE, quad_segs=4)
        geometry = surroundings.intersection(cell).intersection(boundary).difference(mapped_land)
        districts.append(District(node.name, node.name_ar, geometry))
    return districts
