"""Combines outlines, areas and registry names into the list of apartment buildings."""

from dataclasses import dataclass
from datetime import date
from pathlib import Path

from duckdb import DuckDBPyConnection

from burjlens.pipeline.catalog.classification import is_apartment_building
from burjlens.pipeline.geography.areas import AREAS_FILE_NAME, read_areas
from burjlens.pipeline.geography.footprints import Footprint, read_footprints
from burjlens.pipeline.geography.osm import find_extract
from burjlens.pipeline.geography.osm_names import get_alternative_names, get_arabic_name
from burjlens.pipeline.linking.linker import create_building_links, link_areas, match_footprints
from burjlens.pipeline.linking.registry_names import read_registry_entries
from burjlens.pipeline.links import RegistryLinks
from burjlens.snapshots.schemas import Area, Building, PortalIds


@dataclass(frozen=True)
class Catalog:
    areas: list[Area]
    buildings: list[Building]
    links: RegistryLinks
    footprints: list[Footprint]


def assemble_catalog(data_directory: Path, connection: DuckDBPyConnection, as_of: date) -> Catalog:
    geography_directory = data_directory / "geography"
    area_index = read_areas(geography_directory / AREAS_FILE_NAME)
    footprints = read_footprints(find_extract(geography_directory), area_index)
    entries = read_registry_entries(connection)
    area_links = link_areas(entries, area_index)
    matches = match_footprints(footprints, entries, area_links)
    listed = [footprint for footprint in footprints if is_apartment_building(footprint, footprint in matches)]
    area_ids = {footprint.area.id for footprint in listed}
    buildings = [
        Building(
            id=footprint.id,
            name=footprint.name,
            name_ar=get_arabic_name(footprint.tags),
            aliases=get_alternative_names(footprint.tags),
            area_id=footprint.area.id,
            emirate=footprint.area.emirate,
            lat=footprint.position[0],
            lon=footprint.position[1],
            height_m=footprint.height_m,
            portal_ids=PortalIds(),
            updated_at=as_of,
        )
        for footprint in listed
    ]
    links = RegistryLinks(
        create_building_links(listed, matches), [link for link in area_links if link.area_id in area_ids]
    )
    return Catalog([area_index.areas[area_id] for area_id in sorted(area_ids)], buildings, links, footprints)
