"""Lists the building and project names in the registry's records."""

from collections import defaultdict
from dataclasses import dataclass

from duckdb import DuckDBPyConnection

from burjlens.snapshots.schemas import Emirate


@dataclass(frozen=True)
class RegistryEntry:
    """One combination of names. `completed_deal_count` counts ready sales and rent contracts."""

    emirate: Emirate
    area: str
    project: str | None
    building: str | None
    building_ar: str | None
    completed_deal_count: int
    recent_ready_sale_count: int


def read_registry_entries(connection: DuckDBPyConnection) -> dict[tuple[Emirate, str], list[RegistryEntry]]:
    """Return the entries of each (emirate, registry area). "Recent" is the year before the emirate's newest sale."""
    rows = connection.execute("""
        WITH newest_sales AS (
            SELECT emirate, max(date) AS newest_date FROM records WHERE record_type = 'sale' GROUP BY emirate
        )
        SELECT emirate, area, project, building, min(building_ar),
            coalesce(sum(coalesce(record_count, 1)) FILTER (NOT is_off_plan), 0),
            coalesce(sum(coalesce(record_count, 1)) FILTER (
                record_type = 'sale' AND NOT is_off_plan AND date > newest_date - INTERVAL 1 YEAR
            ), 0)
        FROM records LEFT JOIN newest_sales USING (emirate)
        GROUP BY ALL
        ORDER BY ALL
    """).fetchall()
    entries = defaultdict(list)
    for emirate, area, *values in rows:
        entries[Emirate(emirate), area].append(RegistryEntry(Emirate(emirate), area, *values))
    return dict(entries)
