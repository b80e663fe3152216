"""Loads one market's records into NumPy arrays, indexed by registry name."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

import numpy as np
from duckdb import DuckDBPyConnection
from numpy.typing import NDArray

from burjlens.pipeline.estimation.scopes import Scope
from burjlens.snapshots.schemas import AggregationLevel, Emirate

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.int64]

BEDROOM_COUNTS = (0, 1, 2, 3)


class RecordType(StrEnum):
    SALE = "sale"
    RENT = "rent"


_CREATE_MARKET_VIEW = """
CREATE OR REPLACE TEMP TABLE market_deals AS
SELECT *, dense_rank() OVER (ORDER BY area, project, building) - 1 AS name_id
FROM records
WHERE emirate = $emirate AND record_type = $record_type AND date BETWEEN $first_date AND $last_date
    AND bedroom_count <= 3 AND NOT is_off_plan AND NOT is_renewal
"""


@dataclass(frozen=True)
class Deals:
    date: NDArray[np.datetime64]
    bedroom_count: IndexArray
    size_sqm: FloatArray
    amount_aed: FloatArray
    rows_by_name: dict[tuple[str, ...], list[IndexArray]]

    def select_rows(self, scope: Scope, level: AggregationLevel) -> IndexArray:
        names = {
            AggregationLevel.BUILDING: scope.buildings,
            AggregationLevel.PROJECT: scope.projects,
            AggregationLevel.AREA: frozenset((area, "") for area in scope.areas),
        }[level]
        parts = [rows for name in sorted(names) for rows in self.rows_by_name.get((level, *name), [])]
        return np.concatenate(parts) if parts else np.empty(0, np.int64)


def load_deals(
    connection: DuckDBPyConnection, emirate: Emirate, record_type: RecordType, first_date: date, last_date: date
) -> Deals:
    connection.execute(
        _CREATE_MARKET_VIEW,
        {"emirate": emirate.value, "record_type": record_type.value, "first_date": first_date, "last_date": last_date},
    )
    columns = connection.sql(
        "SELECT date, bedroom_count, coalesce(size_sqm, 'nan') AS size_sqm, amount_aed FROM market_deals"
        " ORDER BY name_id, date, amount_aed"
    ).fetchnumpy()
    rows_by_name: dict[tuple[str, ...], list[IndexArray]] = defaultdict(list)
    start = 0
    for area, project, building, count in connection.sql(
        "SELECT area, project, building, count(*) FROM market_deals GROUP BY name_id, 1, 2, 3 ORDER BY name_id"
    ).fetchall():
        rows = np.arange(start, start + count)
        start += count
        rows_by_name[AggregationLevel.AREA, area, ""].append(rows)
        rows_by_name[AggregationLevel.PROJECT, area, project].append(rows)
        rows_by_name[AggregationLevel.BUILDING, area, building].append(rows)
    return Deals(
        columns["date"].astype("datetime64[D]"),
        columns["bedroom_count"],
        columns["size_sqm"],
        columns["amount_aed"],
        rows_by_name,
    )


def find_newest_date(connection: DuckDBPyConnection) -> date | None:
    newest_date: date | None = connection.sql("SELECT max(date) FROM records").fetchall()[0][0]
    return newest_date
