"""Chooses the names under which the app shows and finds a building."""

import re
from collections.abc import Sequence

from burjlens.pipeline.geography.footprints import Footprint
from burjlens.pipeline.geography.osm_names import ARABIC_PHRASE, get_alternative_names, get_arabic_name, get_name
from burjlens.pipeline.linking.matches import Match
from burjlens.pipeline.linking.names import parse_name

BARE_DESIGNATOR = re.compile(r"\d+[A-Z]?|[A-Z]")


def format_name(name: str | None) -> str | None:
    if name is None:
        return None
    if BARE_DESIGNATOR.fullmatch(name):
        return f"Building {name}"
    return name.title() if name.islower() else name


def find_arabic_name(footprint: Footprint, matches: Sequence[Match]) -> str | None:
    """Use the registry's Arabic name where the map has none and the outline is exactly one registry building."""
    registry_names = {match.entry.building_ar for match in matches if not match.is_project_only} - {None}
    registry_name = registry_names.pop() if len(registry_names) == 1 else None
    if registry_name and ARABIC_PHRASE.search(registry_name):
        return get_arabic_name(footprint.tags) or " ".join(registry_name.split())
    return get_arabic_name(footprint.tags)


def list_aliases(footprint: Footprint, matches: Sequence[Match]) -> list[str]:
    """Return the map's and the registry's other names, except mere variants of the building's own."""
    registry_names = [match.entry.building for match in matches if not match.is_project_only]
    names_by_stem: dict[str, str] = {}
    for name in filter(None, [*get_alternative_names(footprint.tags), get_name(footprint.tags), *registry_names]):
        names_by_stem.setdefault(parse_name(name).stem, " ".join(name.split()))
    own_stem = parse_name(footprint.name or "").stem
    return [name for stem, name in names_by_stem.items() if stem not in own_stem]
