"""Matches the outline names of one area to the registry's building and project names."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from burjlens.pipeline.geography.footprints import Footprint
from burjlens.pipeline.linking.name_index import NameIndex
from burjlens.pipeline.linking.names import Difference, parse_name
from burjlens.pipeline.linking.registry_names import RegistryEntry


class MatchMethod(StrEnum):
    ALIAS = "alias"
    EXACT = "exact"
    NORMALIZED = "normalized"
    SPELLING = "spelling"
    PROJECT = "project"


@dataclass(frozen=True)
class Match:
    entry: RegistryEntry
    method: MatchMethod
    is_project_only: bool = False


def match_area(footprints: Sequence[Footprint], entries: Sequence[RegistryEntry]) -> dict[Footprint, list[Match]]:
    by_building, by_project = defaultdict(list), defaultdict(list)
    for entry in entries:
        if entry.building:
            by_building[entry.building].append(entry)
        if entry.project:
            by_project[entry.project].append(entry)
    buildings, projects = NameIndex(by_building), NameIndex(by_project)
    matches = {}
    for footprint in footprints:
        if footprint.name is None or not (name := parse_name(footprint.name)).stem:
            continue
        similar = {
            n: d for n, d in buildings.find_similar(name).items() if parse_name(n).designators == name.designators
        }
        if similar:
            best = min(similar, key=similar.__getitem__)
            method = MatchMethod.EXACT if similar[best] == Difference(False, 0) else MatchMethod.NORMALIZED
            matches[footprint] = [Match(entry, method) for entry in by_building[best]]
            continue
        similar = {
            n: d for n, d in projects.find_similar(name).items() if parse_name(n).designators in (name.designators, ())
        }
        if similar:
            best = min(similar, key=similar.__getitem__)
            matches[footprint] = [Match(entry, MatchMethod.PROJECT, True) for entry in by_project[best]]
    return matches
