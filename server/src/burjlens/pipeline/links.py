"""The relation between catalog entities and registry names, which the linker produces and the estimator consumes."""

from dataclasses import dataclass

from burjlens.snapshots.schemas import Emirate


@dataclass(frozen=True)
class BuildingLink:
    """Names are spelled as in the `records` table. `registry_building` is None when only the project is certain."""

    building_id: str
    emirate: Emirate
    registry_area: str
    registry_building: str | None
    registry_project: str | None
    match_method: str


@dataclass(frozen=True)
class AreaLink:
    area_id: str
    emirate: Emirate
    registry_area: str


@dataclass(frozen=True)
class RegistryLinks:
    buildings: list[BuildingLink]
    areas: list[AreaLink]
