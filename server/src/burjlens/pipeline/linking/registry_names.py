"""Lists the building and project names in the registry's records."""

from collections import defaultdict
from dataclasses import dataclass

from duckdb import DuckDBPyConnection

from burjlens.snapshots.schemas import Emirate

SELECT_ENTRIES = """
WITH newest_sales AS (
    SELECT emirate, max(date) AS newest_date FROM records WHERE record_type = 'sale' GROUP BY emirate
), deals AS (
    SELECT *, coalesce(record_count, 1) AS deal_count,
        record_type = 'sale' AND date > newest_date - INTERVAL 1 YEAR AS is_recent_sale
    FROM records LEFT JOIN newest_sales USING (emirate)
), entries AS (
    SELECT emirate, area, project, building, min(building_ar) AS building_ar,
        sum(if(NOT is_off_plan, deal_count, 0)) AS completed_deal_count,
        sum(if(is_recent_sale AND NOT is_off_plan, deal_count, 0)) AS recent_ready_sale_count,
        sum(if(is_recent_sale AND is_off_plan, deal_count, 0)) AS recent_off_plan_sale_count
    FROM deals
    GROUP BY emirate, area, project, building
)
SELECT *, bool_or(completed_deal_count > 0) OVER (PARTITION BY emirate, area, coalesce(project, building))
FROM entries
ORDER BY emirate, area, project, building
"""


@dataclass(frozen=True)
class RegistryEntry:
    """One combination of names in the records.

    A completed deal is a ready sale or a rent contract. Recent means within a year of the emirate's newest sale.
    """

    emirate: Emirate
    area: str
    project: str | None
    building: str | None
    building_ar: str | None
    completed_deal_count: int
    recent_ready_sale_count: int
    recent_off_plan_sale_count: int
    is_project_completed: bool


def read_registry_entries(connection: DuckDBPyConnection) -> dict[tuple[Emirate, str], list[RegistryEntry]]:
    """Return the entries of each emirate and registry area."""
    entries = defaultdict(list)
    for emirate, area, *values in connection.execute(SELECT_ENTRIES).fetchall():
        entries[Emirate(emirate), area].append(RegistryEntry(Emirate(emirate), area, *values))
    return dict(entries)
