"""Measures how much of each registry area's market the links reach."""

from collections.abc import Mapping, Sequence

from burjlens.pipeline.linking.registry_names import RegistryEntry
from burjlens.pipeline.links import RegistryLinks
from burjlens.schemas import ApiModel
from burjlens.snapshots.schemas import Emirate


class AreaCoverage(ApiModel):
    """The counts are ready sales of the last year. `area_id` is None where no listed building is in the area."""

    emirate: Emirate
    registry_area: str
    area_id: str | None
    sale_count: int
    linked_sale_count: int


def measure_coverage(
    entries_by_area: Mapping[tuple[Emirate, str], Sequence[RegistryEntry]], links: RegistryLinks
) -> list[AreaCoverage]:
    """A sale is linked if its building is, or if an outline is linked to its project as a whole."""
    area_ids = {(link.emirate, link.registry_area): link.area_id for link in links.areas}
    building_links = [link for link in links.buildings if link.registry_building]
    project_links = [link for link in links.buildings if not link.registry_building]
    buildings = {(link.emirate, link.registry_area, link.registry_building) for link in building_links}
    projects = {(link.emirate, link.registry_area, link.registry_project) for link in project_links}
    return [
        AreaCoverage(
            emirate=emirate,
            registry_area=area,
            area_id=area_ids.get((emirate, area)),
            sale_count=sum(entry.recent_ready_sale_count for entry in entries),
            linked_sale_count=sum(
                entry.recent_ready_sale_count
                for entry in entries
                if (emirate, area, entry.building) in buildings or (emirate, area, entry.project) in projects
            ),
        )
        for (emirate, area), entries in entries_by_area.items()
    ]
