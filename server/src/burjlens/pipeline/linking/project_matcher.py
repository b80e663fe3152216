"""Matches the outlines whose tower is uncertain to the registry's project."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

from burjlens.pipeline.geography.footprints import Footprint
from burjlens.pipeline.linking.matches import MAX_DEVELOPMENT_SPAN_M, Match, MatchMethod, is_one_development
from burjlens.pipeline.linking.name_index import NameIndex
from burjlens.pipeline.linking.names import parse_name
from burjlens.pipeline.linking.registry_names import RegistryEntry
from burjlens.snapshots.schemas import Area


def match_projects(
    footprints: Sequence[Footprint],
    entries: Sequence[RegistryEntry],
    area: Area,
    building_matches: Mapping[Footprint, Sequence[Match]],
) -> dict[Footprint, list[Match]]:
    """Return matches for the footprints that `building_matches` lacks."""
    finder = ProjectFinder(entries, area)
    candidates = defaultdict(list)
    for footprint in footprints:
        if footprint not in building_matches and (project := finder.find_project(footprint.name or "")):
            candidates[project].append(footprint)
    linked_towers = defaultdict(list)
    for footprint, matches in building_matches.items():
        for match in matches:
            linked_towers[match.entry.project].append(footprint)

    return {
        footprint: [Match(entry, MatchMethod.PROJECT, is_project_only=True) for entry in finder.entries[project]]
        for project, project_footprints in candidates.items()
        for footprint in _select_neighbours(project_footprints, linked_towers[project])
    }


def _select_neighbours(footprints: list[Footprint], linked_towers: Sequence[Footprint]) -> list[Footprint]:
    """Reject namesakes elsewhere in the area."""
    if not linked_towers:
        return footprints if is_one_development(footprints) else []
    return [
        footprint
        for footprint in footprints
        if any(footprint.measure_distance_m(tower) <= MAX_DEVELOPMENT_SPAN_M for tower in linked_towers)
    ]


class ProjectFinder:
    def __init__(self, entries: Sequence[RegistryEntry], area: Area) -> None:
        self.entries: dict[str, list[RegistryEntry]] = defaultdict(list)
        self._projects_by_building: dict[str, set[str | None]] = defaultdict(set)
        for entry in entries:
            if entry.project:
                self.entries[entry.project].append(entry)
            if entry.building:
                self._projects_by_building[entry.building].add(entry.project)
        self._project_index = NameIndex(self.entries, area)
        self._building_index = NameIndex(self._projects_by_building, area)

    def find_project(self, outline_name: str) -> str | None:
        return self._find_by_project_name(outline_name) or self._find_by_tower_names(outline_name)

    def _find_by_project_name(self, outline_name: str) -> str | None:
        similar_names = self._project_index.find_similar(outline_name)
        accepted = [name for name in similar_names if name.designators == name.query_designators] or [
            name for name in similar_names if self._is_tower_of(name.name, name.designators, name.query_designators)
        ]
        best_names = {name.name for name in accepted if name.difference == accepted[0].difference}
        return best_names.pop() if len(best_names) == 1 else None

    def _is_tower_of(self, project: str, project_designators: tuple[str, ...], designators: tuple[str, ...]) -> bool:
        if designators[:-1] != project_designators or not designators:
            return False
        # "Oxford Residence 2" is usually a later project, unless "Oxford Residence" is known to have several towers.
        buildings = {parse_name(entry.building) for entry in self.entries[project] if entry.building}
        has_several_towers = len(buildings) > 1 or "towers" in project.casefold()
        return has_several_towers or not designators[-1].isdecimal()

    def _find_by_tower_names(self, outline_name: str) -> str | None:
        """An outline named like several registry towers belongs to their project, if they share one."""
        towers = {name.name for name in self._building_index.find_similar(outline_name)}
        projects = {project for tower in towers for project in self._projects_by_building[tower]}
        return projects.pop() if len(towers) > 1 and len(projects) == 1 else None
