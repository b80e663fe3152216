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
from burjlens.pipeline.linking.names import parse_name

POSSIBLY_RESIDENTIAL_TAGS = {"apartments", "residential", "yes"}
# Mappers put these on towers with shops at street level, so enough apartment deals overrule them.
MIXED_USE_TAGS = {"commercial", "retail", "mixed_use"}
MIN_CONVINCING_DEAL_COUNT = 10

BLOCK_NAME = re.compile(r"(?i)\b(?:towers?|building|bldg|burj|برج|بناية)\b")
MIN_DISTRICT_SAMPLE_SIZE = 10
MIN_DISTRICT_RESIDENTIAL_SHARE = 0.85
MIN_BLOCK_AREA_SQM = 1200
MIN_BLOCK_HEIGHT_M = 25
# In a freehold area a taller apartment tower would have been sold flat by flat, so one without deals is an office.
MAX_UNSOLD_BLOCK_HEIGHT_M = 100


def select_apartment_buildings(
    footprints: Sequence[Footprint], matches: Mapping[Footprint, Sequence[Match]]
) -> list[Footprint]:
    """`matches` are the links to the registry, whose records are apartment deals only."""
    selected = {footprint for footprint in footprints if _is_apartment_building(footprint, matches.get(footprint, ()))}
    district_ids = _find_residential_districts(footprints, selected)
    freehold_area_ids = {footprint.area.id for footprint in matches}
    selected |= {
        footprint
        for footprint in footprints
        if footprint.area.id in district_ids
        and footprint not in matches
        and _is_block_of_unknown_use(footprint, footprint.area.id in freehold_area_ids)
    }
    return [footprint for footprint in footprints if footprint in selected]


def _is_apartment_building(footprint: Footprint, matches: Sequence[Match]) -> bool:
    building_tag = footprint.tags["building"]
    if building_tag == "construction" or _is_sold_off_plan_only(matches) or is_house_sized(footprint):
        return False
    if (alias := find_alias(footprint)) and alias.is_residential is not None:
        return alias.is_residential
    # Hotel rooms are sold and registered as flats, so deals do not make a hotel a home.
    if is_hotel(footprint) or building_tag not in POSSIBLY_RESIDENTIAL_TAGS | MIXED_USE_TAGS:
        return False

    deal_count = sum(match.entry.completed_deal_count for match in matches)
    is_own_building = any(not match.is_project_only for match in matches)
    if building_tag in POSSIBLY_RESIDENTIAL_TAGS and is_mapped_as_apartments(footprint):
        return True
    if building_tag in MIXED_USE_TAGS or has_other_use(footprint):
        return is_own_building and deal_count >= MIN_CONVINCING_DEAL_COUNT
    return deal_count >= (1 if is_own_building else MIN_CONVINCING_DEAL_COUNT)


def _is_sold_off_plan_only(matches: Sequence[Match]) -> bool:
    """Mappers often tag a building site as the finished tower. The first resale or lease in its project lists it."""
    is_selling = any(match.entry.recent_off_plan_sale_count for match in matches)
    return is_selling and not any(match.entry.is_project_completed for match in matches)


def _find_residential_districts(footprints: Sequence[Footprint], selected: set[Footprint]) -> set[str]:
    """Return the ids of the areas where apartment buildings far outnumber other multi-storey buildings of known use."""
    known = [
        footprint
        for footprint in footprints
        if is_multi_storey(footprint) and (footprint in selected or has_other_use(footprint))
    ]
    known_counts = Counter(footprint.area.id for footprint in known)
    residential_counts = Counter(footprint.area.id for footprint in known if footprint in selected)
    return {
        area_id
        for area_id, count in residential_counts.items()
        if count >= max(MIN_DISTRICT_SAMPLE_SIZE, MIN_DISTRICT_RESIDENTIAL_SHARE * known_counts[area_id])
    }


def _is_block_of_unknown_use(footprint: Footprint, is_freehold_area: bool) -> bool:
    """Whether the footprint has the size and the name of an apartment block, and no sign of another use."""
    if has_other_use(footprint) or is_hotel(footprint) or find_alias(footprint):
        return False
    if footprint.tags["building"] == "residential" and footprint.height_m is None:
        return (footprint.ground_area_sqm or 0) >= MIN_BLOCK_AREA_SQM
    if footprint.tags["building"] != "yes" or (footprint.height_m or 0) < MIN_BLOCK_HEIGHT_M:
        return False
    if is_freehold_area and (footprint.height_m or 0) > MAX_UNSOLD_BLOCK_HEIGHT_M:
        return False
    name = parse_name(footprint.name or "")
    return bool(name.stem and (name.designators or BLOCK_NAME.search(footprint.name or "")))
