"""Looks up building_aliases.csv, the table of facts that no general rule can derive from the names."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from burjlens.pipeline.geography.footprints import Footprint
from burjlens.pipeline.geography.osm_names import get_name
from burjlens.pipeline.linking.matches import Match, MatchMethod
from burjlens.pipeline.linking.names import ParsedName, normalize_text, parse_name
from burjlens.pipeline.linking.registry_names import RegistryEntry
from burjlens.pipeline.tables import read_table, split_list

ALIASES_PATH = Path(__file__).with_name("building_aliases.csv")
# Matches any number in outline_name, and stands for that name's first number in the other columns.
NUMBER_PLACEHOLDER = "#"


@dataclass(frozen=True)
class Alias:
    common_name: str | None
    registry_buildings: list[str]
    registry_project: str | None
    is_residential: bool | None


def find_alias(footprint: Footprint) -> Alias | None:
    if footprint.name is None or (rows := _read_rows().get(footprint.area.id)) is None:
        return None
    text = normalize_text(get_name(footprint.tags) or "")
    row = rows.get(text) or rows.get(re.sub(r"\d+", "0", text, count=1)) or rows.get(re.sub(r"\d+", "0", text))
    if row is None:
        return None
    if number := re.search(r"\d+", text):
        row = {column: value.replace(NUMBER_PLACEHOLDER, number.group()) for column, value in row.items()}
    return Alias(
        common_name=row["common_name"] or None,
        registry_buildings=split_list(row["registry_buildings"]),
        registry_project=row["registry_project"] or None,
        is_residential={"residential": True, "other": False, "": None}[row["use"]],
    )


def match_aliases(footprints: Sequence[Footprint], entries: Sequence[RegistryEntry]) -> dict[Footprint, list[Match]]:
    by_building: dict[ParsedName, list[Match]] = defaultdict(list)
    by_project: dict[ParsedName, list[Match]] = defaultdict(list)
    for entry in entries:
        if entry.building:
            by_building[parse_name(entry.building)].append(Match(entry, MatchMethod.ALIAS))
        if entry.project:
            by_project[parse_name(entry.project)].append(Match(entry, MatchMethod.ALIAS, is_project_only=True))

    matches = {}
    for footprint in footprints:
        if alias := find_alias(footprint):
            found = [match for name in alias.registry_buildings for match in by_building[parse_name(name)]]
            if not found and alias.registry_project:
                found = by_project[parse_name(alias.registry_project)]
            if found:
                matches[footprint] = found
    return matches


@cache
def _read_rows() -> dict[str, dict[str, dict[str, str]]]:
    """Return the rows by area id and normalized outline name, with 0 in place of the placeholder."""
    rows: dict[str, dict[str, dict[str, str]]] = defaultdict(dict)
    for row in read_table(ALIASES_PATH):
        rows[row["area_id"]][normalize_text(row["outline_name"].replace(NUMBER_PLACEHOLDER, "0"))] = row
    return dict(rows)
