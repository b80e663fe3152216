"""The registry names whose records describe a catalog building or area."""

from collections import defaultdict
from dataclasses import dataclass

from burjlens.pipeline.links import RegistryLinks
from burjlens.snapshots.schemas import AggregationLevel, Building, Emirate

# The levels that are specific to a building, narrowest first.
OWN_LEVELS = (AggregationLevel.BUILDING, AggregationLevel.PROJECT)


@dataclass(frozen=True)
class Selection:
    """One level of a scope, as sorted (area, name) pairs. The name is None at the area level."""

    level: AggregationLevel
    names: tuple[tuple[str, str | None], ...]


@dataclass(frozen=True)
class Scope:
    """`projects` and `buildings` hold (area, name) pairs, because a name is unique only within its area."""

    emirate: Emirate
    areas: frozenset[str]
    projects: frozenset[tuple[str, str]] = frozenset()
    buildings: frozenset[tuple[str, str]] = frozenset()

    def select_level(self, level: AggregationLevel) -> Selection:
        if level is AggregationLevel.AREA:
            return Selection(level, tuple((area, None) for area in sorted(self.areas)))
        return Selection(level, tuple(sorted(self.projects if level is AggregationLevel.PROJECT else self.buildings)))


def create_area_scopes(links: RegistryLinks) -> dict[str, Scope]:
    """Maps each linked area id to its scope, in id order."""
    registry_areas = defaultdict(set)
    for link in links.areas:
        registry_areas[link.area_id, link.emirate].add(link.registry_area)
    return {area_id: Scope(emirate, frozenset(areas)) for (area_id, emirate), areas in sorted(registry_areas.items())}


def create_building_scopes(buildings: list[Building], links: RegistryLinks) -> dict[str, Scope]:
    """Maps each building id to its scope, in catalog order. A building without links takes its area's scope."""
    area_scopes = create_area_scopes(links)
    links_by_building_id = defaultdict(list)
    for link in links.buildings:
        links_by_building_id[link.building_id].append(link)

    scopes = {}
    for building in buildings:
        if own_links := links_by_building_id.get(building.id):
            scopes[building.id] = Scope(
                building.emirate,
                areas=frozenset(link.registry_area for link in own_links),
                projects=frozenset(
                    (link.registry_area, link.registry_project) for link in own_links if link.registry_project
                ),
                buildings=frozenset(
                    (link.registry_area, link.registry_building) for link in own_links if link.registry_building
                ),
            )
        elif building.area_id in area_scopes:
            scopes[building.id] = area_scopes[building.area_id]
    return scopes
