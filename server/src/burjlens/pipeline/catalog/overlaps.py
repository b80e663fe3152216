"""Handles buildings that are mapped twice: as a podium and its towers, or as a node and an outline."""

import re
from collections.abc import Sequence

import shapely

from burjlens.pipeline.catalog.classification import POSSIBLY_RESIDENTIAL_TAGS
from burjlens.pipeline.geography.footprints import METRES_PER_DEGREE, Footprint
from burjlens.pipeline.linking.building_matcher import TOWER_PAIR
from burjlens.pipeline.linking.names import compare_developments, parse_name

MIN_TOWER_HEIGHT_M = 20
MAX_DUPLICATE_DISTANCE_M = 30
ENDS_WITH_KIND = re.compile(r"(?i)\b(?:towers?|buildings?)$")


def merge_nodes_into_outlines(footprints: Sequence[Footprint]) -> list[Footprint]:
    """Move a node's name and tags to the unnamed outline around it, and drop every node that is inside an outline."""
    outlines = [footprint for footprint in footprints if footprint.outline is not None]
    nodes = [footprint for footprint in footprints if footprint.outline is None]
    merged_nodes = set()
    for outline, node in _find_contained(outlines, nodes):
        merged_nodes.add(node)
        if outline.name is None and outline.tags["building"] in POSSIBLY_RESIDENTIAL_TAGS:
            _inherit_tags(outline, node)
            outline.name, outline.height_m = node.name, outline.height_m or node.height_m
    return [footprint for footprint in footprints if footprint not in merged_nodes]


def name_towers_after_podiums(footprints: Sequence[Footprint]) -> None:
    """Turn "Tower 1" on the podium "Beach Isle" into "Beach Isle Tower 1". An unnamed tower takes the podium's name."""
    outlines = [footprint for footprint in footprints if footprint.outline is not None]
    podiums = [outline for outline in outlines if outline.name and parse_name(outline.name).is_distinctive]
    towers = [outline for outline in outlines if (outline.height_m or 0) >= MIN_TOWER_HEIGHT_M]
    for podium, tower in _find_contained(podiums, towers):
        # On "Shams 3 & 4" it is unknown which tower is which.
        if (
            podium.name is None
            or TOWER_PAIR.fullmatch(podium.name)
            or tower.tags["building"] not in POSSIBLY_RESIDENTIAL_TAGS
        ):
            continue
        if tower.name is None and (tower.height_m or 0) > (podium.height_m or 0):
            _inherit_tags(tower, podium)
            tower.name = podium.name
        elif tower.name and not parse_name(tower.name).is_distinctive:
            suffix = tower.name.split()[-1] if ENDS_WITH_KIND.search(podium.name) else tower.name
            tower.name = f"{podium.name} {suffix}"


def remove_duplicates(listed: Sequence[Footprint]) -> list[Footprint]:
    """Keep one entry for each tower: no podium under listed towers, no unnamed part, no node beside its namesake."""
    outlines = [footprint for footprint in listed if footprint.outline is not None]
    duplicates = set()
    for container, part in _find_contained(outlines, outlines):
        duplicates.add(part if _is_annex(part, container) else container)

    named = [footprint for footprint in listed if footprint.name and footprint not in duplicates]
    for footprint, neighbour in _find_neighbours(named):
        if neighbour not in duplicates and _is_duplicate_of(footprint, neighbour):
            duplicates.add(footprint)
    return [footprint for footprint in listed if footprint not in duplicates]


def _is_annex(part: Footprint, container: Footprint) -> bool:
    return bool(container.name and not part.name) or _is_much_lower(part, container)


def _is_much_lower(footprint: Footprint, other: Footprint) -> bool:
    return footprint.height_m is not None and footprint.height_m * 2 < (other.height_m or 0)


def _is_duplicate_of(footprint: Footprint, neighbour: Footprint) -> bool:
    name, neighbour_name = parse_name(footprint.name or ""), parse_name(neighbour.name or "")
    if not name.is_distinctive or name.stem != neighbour_name.stem or not compare_developments(name, neighbour_name):
        return False
    if name.designators == neighbour_name.designators:
        return footprint.outline is None or _is_much_lower(footprint, neighbour)
    return not name.designators and _is_much_lower(footprint, neighbour)


def _find_neighbours(footprints: Sequence[Footprint]) -> list[tuple[Footprint, Footprint]]:
    if not footprints:
        return []
    shapes = [footprint.outline or footprint.center for footprint in footprints]
    indices = shapely.STRtree(shapes).query(shapes, "dwithin", MAX_DUPLICATE_DISTANCE_M / METRES_PER_DEGREE)
    return [(footprints[first], footprints[second]) for first, second in sorted(indices.T.tolist()) if first != second]


def _find_contained(containers: Sequence[Footprint], parts: Sequence[Footprint]) -> list[tuple[Footprint, Footprint]]:
    """Pair each container with the smaller parts whose centre is inside it. Of identical outlines, ids decide."""
    if not containers or not parts:
        return []
    tree = shapely.STRtree([part.center for part in parts])
    indices = tree.query([container.outline for container in containers], predicate="contains")
    pairs = (
        (containers[container_index], parts[part_index]) for container_index, part_index in sorted(indices.T.tolist())
    )
    return [
        (container, part)
        for container, part in pairs
        if (round(part.ground_area_sqm or 0), part.id) < (round(container.ground_area_sqm or 0), container.id)
    ]


def _inherit_tags(footprint: Footprint, source: Footprint) -> None:
    own_tags = {key: value for key, value in footprint.tags.items() if (key, value) != ("building", "yes")}
    footprint.tags = source.tags | own_tags
