"""Writes the geography/ directory."""

import json
from pathlib import Path
from xml.etree.ElementTree import Element, ElementTree, SubElement

from dev.sample.buildings import SampleBuilding
from dev.sample.districts import District
from dev.sample.geometry import get_lon_lat_ring


def write_areas(path: Path, districts: list[District]) -> None:
    features = [
        {
            "type": "Feature",
            "properties": {"name": district.name, "name_ar": district.name_ar, "emirate": district.emirate},
            "geometry": {"type": "Polygon", "coordinates": [get_lon_lat_ring(district.boundary)]},
        }
        for district in districts
    ]
    path.write_text(json.dumps({"type": "FeatureCollection", "features": features}), encoding="utf-8")


def write_outlines(path: Path, buildings: list[SampleBuilding]) -> None:
    """Writes OpenStreetMap XML, which lists all nodes before the first way."""
    root = Element("osm", version="0.6")
    ways = []
    for way_id, building in enumerate(buildings, start=1):
        way = Element("way", id=str(way_id))
        node_ids = []
        for lon, lat in get_lon_lat_ring(building.outline)[:-1]:
            node_ids.append(str(len(root) + 1))
            SubElement(root, "node", id=node_ids[-1], lat=str(lat), lon=str(lon))
        for node_id in [*node_ids, node_ids[0]]:
            SubElement(way, "nd", ref=node_id)
        tags = {
            "building": building.building_tag,
            "height": str(building.height_m),
            "name": building.name,
            "name:ar": building.name_ar,
        }
        way.extend([Element("tag", k=key, v=value) for key, value in tags.items() if value])
        ways.append(way)
    root.extend(ways)
    ElementTree(root).write(path, encoding="utf-8", xml_declaration=True)
