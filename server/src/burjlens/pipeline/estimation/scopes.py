"""The registry names whose records describe a catalog building or area."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from burjlens.pipeline.links import RegistryLinks
from burjlens.snapshots.schemas import AggregationLevel, Building, Emirate

# The levels that are specific to a building, narrowest first.
OWN_LEVELS = (AggregationLevel.BUILDING, AggregationLevel.PROJECT)


class Selection(NamedTuple):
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

    @cached_property
    def selections(self) -> dict[AggregationLevel, Selection]:
        selections = (
            Selection(AggregationLevel.BUILDING, tuple(sorted(self.buildings))),
            Selection(AggregationLevel.PROJECT, tuple(sorted(self.projects))),
            Selection(AggregationLevel.AREA, tuple((area, None) for area in sorted(self.areas))),
        )
        return {selection.level: selection for selection in selections}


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
