"""Decides whether a footprint is an apartment building."""

import re

from burjlens.pipeline.geography.footprints import Footprint


def is_apartment_building(footprint: Footprint, has_registry_evidence: bool) -> bool:
    building_tag = footprint.tags["building"]
    if building_tag == "apartments":
        return True
    if footprint.name is None or building_tag not in ("yes", "residential"):
        return False
    return (
        has_registry_evidence
        or building_tag == "residential"
        or bool(re.search("(?i)residen|apartment", footprint.name))
    )
