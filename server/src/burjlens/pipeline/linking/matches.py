from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import combinations

from burjlens.pipeline.geography.footprints import Footprint
from burjlens.pipeline.linking.registry_names import RegistryEntry

# Outlines further apart than this do not belong to one development.
MAX_DEVELOPMENT_SPAN_M = 400


class MatchMethod(StrEnum):
    ALIAS = "alias"
    EXACT = "exact"
    NORMALIZED = "normalized"
    SPELLING = "spelling"
    PROJECT = "project"


@dataclass(frozen=True)
class Match:
    """`is_project_only` means that the outline is in the entry's project, and may not be the entry's building."""

    entry: RegistryEntry
    method: MatchMethod
    is_project_only: bool = False


def is_one_development(footprints: Sequence[Footprint]) -> bool:
    return all(
        first.measure_distance_m(second) <= MAX_DEVELOPMENT_SPAN_M for first, second in combinations(footprints, 2)
    )
