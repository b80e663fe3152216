"""Combines outlines, areas and registry names into the list of apartment buildings."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from duckdb import DuckDBPyConnection

from burjlens.pipeline.catalog import portal_ids
from burjlens.pipeline.catalog.classification import select_apartment_buildings
from burjlens.pipeline.catalog.display_names import find_arabic_name, format_name, list_aliases
from burjlens.pipeline.catalog.overlaps import merge_nodes_into_outlines, name_towers_after_podiums, remove_duplicates
from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.geography.areas import AREAS_FILE_NAME, read_areas
from burjlens.pipeline.geography.footprints import Footprint, read_footprints
from burjlens.pipeline.geography.osm import find_extract
from burjlens.pipeline.linking.aliases import find_alias
from burjlens.pipeline.linking.coverage import AreaCoverage, measure_coverage
from burjlens.pipeline.linking.linker import create_building_links, link_areas, match_footprints
from burjlens.pipeline.linking.matches import Match
from burjlens.pipeline.linking.registry_names import read_registry_entries
from burjlens.pipeline.links import RegistryLinks
from burjlens.snapshots.schemas import Area, Building, PortalIds


@dataclass(frozen=True)
class Catalog:
    """`areas` are those with a listed building. `footprints` are the buildings of every use."""

    areas: list[Area]
    buildings: list[Building]
    footprints: list[Footprint]
    links: RegistryLinks
    coverage: list[AreaCoverage]


def assemble_catalog(data_directory: Path, connection: DuckDBPyConnection, as_of: date) -> Catalog:
    """`connection` holds the `records` table."""
    portal_pages = portal_ids.read_portal_pages(data_directory / portal_ids.PORTAL_IDS_FILE_NAME)
    area_index = read_areas(data_directory / "geography" / AREAS_FILE_NAME)
    entries = read_registry_entries(connection)
    area_links = link_areas(entries, area_index)

    extract_path = find_extract(data_directory / "geography")
    footprints = read_footprints(extract_path, area_index, preferred_area_ids={link.area_id for link in area_links})
    footprints = merge_nodes_into_outlines(footprints)
    _apply_common_names(footprints)
    name_towers_after_podiums(footprints)
    matches = match_footprints(footprints, entries, area_links)
    listed = remove_duplicates(select_apartment_buildings(footprints, matches))
    if not listed:
        raise PipelineError(f"{extract_path.name}: no apartment building is inside an area of {AREAS_FILE_NAME}")

    area_ids = {footprint.area.id for footprint in listed}
    areas = [area_index.areas[area_id] for area_id in sorted(area_ids)]
    buildings = [_create_building(footprint, matches.get(footprint, []), as_of) for footprint in listed]
    portal_ids.assign_area_ids(areas, portal_pages)
    portal_ids.assign_building_ids(buildings, portal_pages, area_index)
    links = RegistryLinks(
        buildings=create_building_links(listed, matches),
        areas=[link for link in area_links if link.area_id in area_ids],
    )
    return Catalog(areas, buildings, footprints, links, measure_coverage(entries, links))


def _apply_common_names(footprints: Sequence[Footprint]) -> None:
    for footprint in footprints:
        if footprint.name and (alias := find_alias(footprint)) and alias.common_name:
            footprint.name = alias.common_name


def _create_building(footprint: Footprint, matches: Sequence[Match], as_of: date) -> Building:
    lat, lon = footprint.position
    return Building(
        id=footprint.id,
        name=format_name(footprint.name),
        name_ar=find_arabic_name(footprint, matches),
        aliases=list_aliases(footprint, matches),
        area_id=footprint.area.id,
        emirate=footprint.area.emirate,
        lat=lat,
        lon=lon,
        height_m=footprint.height_m,
        portal_ids=PortalIds(),
        updated_at=as_of,
    )
