"""The content of report.json, which tells an operator what a build read, excluded, listed and linked."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict
from datetime import date

from burjlens.pipeline.catalog.assembly import Catalog
from burjlens.pipeline.linking.coverage import AreaCoverage
from burjlens.pipeline.records import FileReport
from burjlens.schemas import ApiModel
from burjlens.snapshots.schemas import AggregationLevel, Snapshot


class RegistryFileReport(ApiModel):
    file_name: str
    format_name: str
    row_count: int
    accepted_count: int
    exclusion_counts: dict[str, int]


class BuildReport(ApiModel):
    as_of: date
    listed_building_count: int
    priced_building_count: int
    directly_priced_building_count: int
    link_counts_by_method: dict[str, int]
    files: list[RegistryFileReport]
    area_coverage: list[AreaCoverage]


def create_build_report(snapshot: Snapshot, catalog: Catalog, file_reports: Sequence[FileReport]) -> BuildReport:
    """A building is directly priced if one of its figures rests on its own or its project's records."""
    directly_priced_ids = {
        estimate.building_id
        for estimate in snapshot.estimates
        for statistics in (estimate.rent_statistics, estimate.buy_statistics)
        if statistics and statistics.aggregation_level != AggregationLevel.AREA
    }
    return BuildReport(
        as_of=snapshot.as_of,
        listed_building_count=len(snapshot.buildings),
        priced_building_count=len({estimate.building_id for estimate in snapshot.estimates}),
        directly_priced_building_count=len(directly_priced_ids),
        link_counts_by_method=Counter(sorted(link.match_method for link in catalog.links.buildings)),
        files=[RegistryFileReport(**asdict(file_report)) for file_report in file_reports],
        area_coverage=catalog.coverage,
    )
