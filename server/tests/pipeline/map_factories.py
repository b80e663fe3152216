"""Writes small data directories. Positions are metres east and north of a point in Downtown Dubai."""

import json
from dataclasses import dataclass, field
from datetime import date
from xml.etree.ElementTree import Element, ElementTree, SubElement

import duckdb

from burjlens.pipeline.catalog.assembly import assemble_catalog
from burjlens.pipeline.records import CREATE_RECORDS_TABLE

AS_OF = date(2026, 6, 30)


def get_lon_lat(east_m, north_m):
    return round(55.27 + east_m / 100_700, 7), round(25.19 + north_m / 110_800, 7)


def create_ring(east_m, north_m, size_m):
    """A closed, clockwise square around the position."""
    corners = [(-1, -1), (-1, 1), (1, 1), (1, -1), (-1, -1)]
    return [get_lon_lat(east_m + x * size_m / 2, north_m + y * size_m / 2) for x, y in corners]


@dataclass
class MapElement:
    """A square way, or a node if `size_m` is 0. Without `east_m`, elements stand in a row, 100 m apart."""

    tags: dict
    east_m: float | None = None
    north_m: float = 0
    size_m: float = 40
    id: int | None = None


def create_building(name=None, building="apartments", east_m=None, north_m=0, size_m=40, id=None, **tags):
    """Write a colon in a tag's key as two underscores: name__ar."""
    tags = {key.replace("__", ":"): str(value) for key, value in tags.items()}
    return MapElement({"building": building, **({"name": name} if name else {}), **tags}, east_m, north_m, size_m, id)


def write_osm(path, elements):
    nodes, ways = [], []

    def add_node(node_id, lon, lat):
        nodes.append(Element("node", id=str(node_id), lat=str(lat), lon=str(lon)))
        return nodes[-1]

    for index, element in enumerate(elements):
        east_m = index * 100 if element.east_m is None else element.east_m
        element_id = element.id or index + 1
        if element.size_m == 0:
            xml_element = add_node(element_id, *get_lon_lat(east_m, element.north_m))
        else:
            corners = create_ring(east_m, element.north_m, element.size_m)[:-1]
            node_ids = [add_node(1_000_000 + len(nodes), *corner).get("id") for corner in corners]
            xml_element = Element("way", id=str(element_id))
            xml_element.extend([Element("nd", ref=node_id) for node_id in [*node_ids, node_ids[0]]])
            ways.append(xml_element)
        for key, value in element.tags.items():
            SubElement(xml_element, "tag", k=key, v=value)

    root = Element("osm", version="0.6")
    root.extend(nodes + ways)
    path.parent.mkdir(parents=True, exist_ok=True)
    ElementTree(root).write(path, encoding="utf-8", xml_declaration=True)


def create_area(name="BURJ KHALIFA", emirate="DXB", east_m=0, size_m=8000, name_ar=None):
    return {
        "type": "Feature",
        "properties": {"name": name, "name_ar": name_ar, "emirate": emirate},
        "geometry": {"type": "Polygon", "coordinates": [create_ring(east_m, 0, size_m)]},
    }


def write_areas(path, areas):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(json.dumps({"type": "FeatureCollection", "features": areas}), encoding="utf-8")


def write_geography(data_directory, elements, areas=None):
    write_osm(data_directory / "geography" / "buildings.osm", elements)
    write_areas(data_directory / "geography" / "areas.geojson", areas or [create_area()])


@dataclass
class Deals:
    building: str | None = None
    project: str | None = None
    area: str = "Burj Khalifa"
    emirate: str = "DXB"
    record_count: int = 20
    record_type: str = "sale"
    is_off_plan: bool = False
    building_ar: str | None = None
    date: date = field(default=AS_OF)


def build_catalog(data_directory, elements, deals=(), areas=None):
    """Adds one unnamed apartment building, way-999, because an empty catalog is an error, and leaves it out again."""
    write_geography(data_directory, [*elements, create_building(east_m=0, north_m=400, id=999)], areas)
    with duckdb.connect(config={"threads": 1}) as connection:
        connection.execute(CREATE_RECORDS_TABLE)
        for row in deals:
            connection.execute(
                f"""INSERT INTO records ({", ".join(vars(row))}, amount_aed, is_renewal, is_average, source)
                VALUES ({"?, " * len(vars(row))} 1000000, false, false, 'Test')""",
                list(vars(row).values()),
            )
        catalog = assemble_catalog(data_directory, connection, AS_OF)
    catalog.buildings[:] = [building for building in catalog.buildings if building.id != "way-999"]
    return catalog


def list_names(catalog):
    return [building.name for building in catalog.buildings]


def list_links(catalog):
    """Return (outline name, registry building, registry project) for each link."""
    names = {building.id: building.name for building in catalog.buildings}
    return [
        (names[link.building_id], link.registry_building, link.registry_project) for link in catalog.links.buildings
    ]
