"""Selects the apartment buildings. Where the evidence is mixed, a building is left out."""

import re
from collections import Counter
from collections.abc import Mapping, Sequence

from burjlens.pipeline.catalog.building_use import (
    has_other_use,
    is_hotel,
    is_house_sized,
    is_mapped_as_apartments,
    is_multi_storey,
)
from burjlens.pipeline.geography.footprints import Footprint
from burjlens.pipeline.linking.aliases import find_alias
from burjlens.pipeline.linking.matches import Match

POSSIBLY_RESIDENTIAL_TAGS = {"apartments", "residential", "yes"}
# Mappers put these on towers with shops at street level, so enough apartment deals overrule them.
MIXED_USE_TAGS = {"commercial", "retail", "mixed_use"}
MIN_CONVINCING_DEAL_COUNT = 10

TOWER_NAME = re.compile(r"(?i)\b(?:towers?|building|burj|plaza|برج|بناية)\b")
MIN_DISTRICT_SAMPLE_SIZE = 10
MIN_DISTRICT_RESIDENTIAL_SHARE = 0.85


def select_apartment_buildings(
    footprints: Sequence[Footprint], matches: Mapping[Footprint, Sequence[Match]]
) -> list[Footprint]:
    """`matches` are the links to the registry, whose records are apartment deals only."""
    selected = {footprint for footprint in footprints if _is_apartment_building(footprint, matches.get(footprint, ()))}
    # Where the registry names buildings, a tower without deals is probably an office.
    district_ids = _find_residential_districts(footprints, selected) - {footprint.area.id for footprint in matches}
    return [
        footprint
        for footprint in footprints
        if footprint in selected or (footprint.area.id in district_ids and _is_tower_of_unknown_use(footprint))
    ]


def _is_apartment_building(footprint: Footprint, matches: Sequence[Match]) -> bool:
    building_tag = footprint.tags["building"]
    if building_tag == "construction" or _is_sold_off_plan_only(matches) or is_house_sized(footprint):
        return False
    if (alias := find_alias(footprint)) and alias.is_residential is not None:
        return alias.is_residential
    # Hotel rooms are sold and registered as flats, so deals do not make a hotel a home.
    if is_hotel(footprint):
        return False

    deal_count = sum(match.entry.completed_deal_count for match in matches)
    is_own_building = any(not match.is_project_only for match in matches)
    if building_tag in MIXED_USE_TAGS:
        return is_own_building and deal_count >= MIN_CONVINCING_DEAL_COUNT
    if building_tag not in POSSIBLY_RESIDENTIAL_TAGS:
        return False
    return deal_count >= (1 if is_own_building else MIN_CONVINCING_DEAL_COUNT) or is_mapped_as_apartments(footprint)


def _is_sold_off_plan_only(matches: Sequence[Match]) -> bool:
    """Mappers often tag a building site as the finished tower. The first resale or lease in its project lists it."""
    is_selling = any(match.entry.recent_off_plan_sale_count for match in matches)
    return is_selling and not any(match.entry.is_project_completed for match in matches)


def _find_residential_districts(footprints: Sequence[Footprint], selected: set[Footprint]) -> set[str]:
    """Return the ids of the areas where nearly all multi-storey buildings of known use are apartment buildings."""
    known = [f for f in footprints if is_multi_storey(f) and (f in selected or has_other_use(f) or is_hotel(f))]
    known_counts = Counter(footprint.area.id for footprint in known)
    residential_counts = Counter(footprint.area.id for footprint in known if footprint in selected)
    return {
        area_id
        for area_id, count in residential_counts.items()
        if count >= max(MIN_DISTRICT_SAMPLE_SIZE, MIN_DISTRICT_RESIDENTIAL_SHARE * known_counts[area_id])
    }


def _is_tower_of_unknown_use(footprint: Footprint) -> bool:
    if footprint.tags["building"] != "yes" or not is_multi_storey(footprint):
        return False
    has_known_use = has_other_use(footprint) or is_hotel(footprint) or find_alias(footprint)
    return bool(TOWER_NAME.search(footprint.name or "") and not has_known_use)
