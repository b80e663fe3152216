"""Matches the outlines of one area to the registry's building names. An ambiguous name is left unmatched."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from burjlens.pipeline.geography.footprints import Footprint
from burjlens.pipeline.linking.matches import Match, MatchMethod, is_one_development
from burjlens.pipeline.linking.name_index import NameIndex, SimilarName
from burjlens.pipeline.linking.names import Difference, normalize_text, parse_name
from burjlens.pipeline.linking.registry_names import RegistryEntry
from burjlens.snapshots.schemas import Area

# One outline for two towers: "Sadaf 6 & 7", "Shams 3 & Shams 4".
TOWER_PAIR = re.compile(r"(?i)(?P<stem>\D+)(?P<first>\d+) ?(?:&|and) ?(?P=stem)?(?P<second>\d+)")
# A plot's code after the name: "Attessa X2", "Lakepoint N2".
PLOT_CODE = re.compile(r"[a-z]\d+")
FIRST_TOWER = ("1",)
MAX_PODIUM_HEIGHT_M = 10
PODIUM_PENALTY = 2


@dataclass(frozen=True)
class Candidate:
    footprint: Footprint
    outline_name: str
    registry_name: str
    difference: Difference


def match_buildings(
    footprints: Sequence[Footprint], entries: Sequence[RegistryEntry], area: Area
) -> dict[Footprint, list[Match]]:
    """Link an outline and a registry building where each is the other's only best candidate."""
    entries_by_name = defaultdict(list)
    for entry in entries:
        if entry.building:
            entries_by_name[entry.building].append(entry)
    candidates = _list_candidates(footprints, NameIndex(entries_by_name, area), area)

    by_outline, by_registry_name = defaultdict(list), defaultdict(list)
    for candidate in candidates:
        by_outline[candidate.footprint, candidate.outline_name].append(candidate)
        by_registry_name[candidate.registry_name].append(candidate)
    accepted_for_outlines = {
        candidate
        for best in map(_select_best, by_outline.values())
        if len({parse_name(candidate.registry_name) for candidate in best}) == 1
        for candidate in best
    }

    matches: dict[Footprint, list[Match]] = defaultdict(list)
    for best in map(_select_best, by_registry_name.values()):
        if is_one_development([candidate.footprint for candidate in best]):
            for candidate in filter(accepted_for_outlines.__contains__, best):
                method = _get_method(candidate)
                named_entries = entries_by_name[candidate.registry_name]
                matches[candidate.footprint] += [Match(entry, method) for entry in named_entries]
    return dict(matches)


def _list_candidates(footprints: Sequence[Footprint], registry_index: NameIndex, area: Area) -> list[Candidate]:
    outline_names = [(footprint, name) for footprint in footprints for name in _split_towers(footprint.name or "")]
    outline_index = NameIndex((name for _, name in outline_names), area)
    candidates = []
    for footprint, outline_name in outline_names:
        similar_names = registry_index.find_similar(outline_name)
        # A podium or a row of shops often bears the tower's name, and yields to a taller namesake.
        is_low_rise = (
            footprint.tags["building"] != "apartments" and 0 < (footprint.height_m or 0) <= MAX_PODIUM_HEIGHT_M
        )
        for similar in similar_names:
            difference = similar.difference.add_omissions(PODIUM_PENALTY if is_low_rise else 0)
            if similar.designators == similar.query_designators:
                candidates.append(Candidate(footprint, outline_name, similar.name, difference))
            elif _is_designator_optional(similar, similar_names, outline_index, outline_name):
                candidates.append(Candidate(footprint, outline_name, similar.name, difference.add_omissions(1)))
    return list(dict.fromkeys(candidates))


def _is_designator_optional(
    similar: SimilarName, registry_names: Sequence[SimilarName], outline_index: NameIndex, outline_name: str
) -> bool:
    """Whether one side's name merely adds "1" or a plot code to a name that stands for a single tower."""
    if similar.difference.is_respelled or (similar.designators and similar.query_designators):
        return False
    registry_towers = {name.designators for name in registry_names}
    if not similar.query_designators and PLOT_CODE.fullmatch("".join(similar.designators)):
        return len(registry_towers) == 1
    if (similar.designators or similar.query_designators) != FIRST_TOWER:
        return False
    outline_towers = {name.designators for name in outline_index.find_similar(outline_name)}
    numbered, unnumbered = (
        (registry_towers, outline_towers) if similar.designators else (outline_towers, registry_towers)
    )
    # Beside "Forte 1" and "Forte 2", "Forte" may mean both, unless its own side also has a "Forte 2".
    return FIRST_TOWER not in unnumbered and (numbered == {FIRST_TOWER} or ("2",) in unnumbered)


def _split_towers(name: str) -> list[str]:
    pair = TOWER_PAIR.fullmatch(name)
    return [pair["stem"] + pair["first"], pair["stem"] + pair["second"]] if pair else [name]


def _select_best(candidates: Sequence[Candidate]) -> list[Candidate]:
    best_difference = min(candidate.difference for candidate in candidates)
    return [candidate for candidate in candidates if candidate.difference == best_difference]


def _get_method(candidate: Candidate) -> MatchMethod:
    if candidate.difference.is_respelled:
        return MatchMethod.SPELLING
    is_exact = normalize_text(candidate.outline_name) == normalize_text(candidate.registry_name)
    return MatchMethod.EXACT if is_exact else MatchMethod.NORMALIZED
