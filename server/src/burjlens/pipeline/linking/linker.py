"""Links catalog areas and buildings to the registry's names."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence

from burjlens.pipeline.geography.areas import AreaIndex
from burjlens.pipeline.geography.footprints import Footprint
from burjlens.pipeline.linking.aliases import match_aliases
from burjlens.pipeline.linking.building_matcher import match_buildings
from burjlens.pipeline.linking.matches import Match
from burjlens.pipeline.linking.project_matcher import match_projects
from burjlens.pipeline.linking.registry_names import RegistryEntry
from burjlens.pipeline.links import AreaLink, BuildingLink
from burjlens.snapshots.schemas import Area, Emirate


def link_areas(registry_areas: Iterable[tuple[Emirate, str]], area_index: AreaIndex) -> list[AreaLink]:
    return [
        AreaLink(area.id, emirate, registry_area)
        for emirate, registry_area in registry_areas
        for area in area_index.find_by_registry_name(emirate, registry_area)
    ]


def match_footprints(
    footprints: Iterable[Footprint],
    entries_by_area: Mapping[tuple[Emirate, str], Sequence[RegistryEntry]],
    area_links: Iterable[AreaLink],
) -> dict[Footprint, list[Match]]:
    """Match each named footprint against the entries of its own area only."""
    footprints_by_area_id = defaultdict(list)
    for footprint in footprints:
        if footprint.name:
            footprints_by_area_id[footprint.area.id].append(footprint)
    entries_by_area_id: dict[str, list[RegistryEntry]] = defaultdict(list)
    for link in area_links:
        entries_by_area_id[link.area_id] += entries_by_area[link.emirate, link.registry_area]

    matches: dict[Footprint, list[Match]] = {}
    for area_id, area_footprints in footprints_by_area_id.items():
        if entries := entries_by_area_id.get(area_id):
            matches |= _match_area(area_footprints, entries, area_footprints[0].area)
    return matches


def _match_area(
    footprints: Sequence[Footprint], entries: Sequence[RegistryEntry], area: Area
) -> dict[Footprint, list[Match]]:
    matches = match_aliases(footprints, entries)
    aliased_entries = {match.entry for found in matches.values() for match in found if not match.is_project_only}
    matches |= match_buildings(
        [footprint for footprint in footprints if footprint not in matches],
        [entry for entry in entries if entry not in aliased_entries],
        area,
    )
    return matches | match_projects(footprints, entries, area, matches)


def create_building_links(
    footprints: Iterable[Footprint], matches: Mapping[Footprint, Sequence[Match]]
) -> list[BuildingLink]:
    links = (
        BuildingLink(
            building_id=footprint.id,
            emirate=match.entry.emirate,
            registry_area=match.entry.area,
            registry_building=None if match.is_project_only else match.entry.building,
            registry_project=match.entry.project,
            match_method=match.method.value,
        )
        for footprint in footprints
        for match in matches.get(footprint, ())
    )
    return list(dict.fromkeys(links))
