"""Loads the records of one market (an emirate's sales, or its new rent contracts) into NumPy arrays."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

import numpy as np
from duckdb import DuckDBPyConnection

from burjlens.pipeline.estimation.arrays import BoolArray, FloatArray, IntArray, combine_group_ids
from burjlens.pipeline.estimation.scopes import Selection
from burjlens.snapshots.schemas import AggregationLevel, Emirate

BEDROOM_COUNTS = (0, 1, 2, 3)

# Both queries sort by name first, so that each name's rows are contiguous. The rest makes the order deterministic.
_MARKET_RECORDS = """
FROM records
WHERE emirate = $emirate AND record_type = $record_type AND date BETWEEN $first_date AND $as_of
    AND bedroom_count <= 3 AND NOT is_renewal
"""
_SELECT_NAMES = f"SELECT area, project, building, count(*) {_MARKET_RECORDS} GROUP BY ALL ORDER BY ALL"
_SELECT_DEALS = f"""
SELECT ($as_of - date)::INTEGER AS age_days, bedroom_count, coalesce(size_sqm, 'nan') AS size_sqm,
    amount_aed, is_off_plan, is_average, coalesce(record_count, 1) AS record_count,
    record_count IS NULL AS is_count_unknown
{_MARKET_RECORDS}
ORDER BY area, project, building, 1, 2, 3, 4, 5, 6, 7, 8
"""

NameKey = tuple[AggregationLevel, str, str | None]


class RecordType(StrEnum):
    SALE = "sale"
    RENT = "rent"


@dataclass(frozen=True)
class Deals:
    """Parallel arrays with one element per record. A row is an index into them."""

    as_of: date
    age_days: IntArray
    bedroom_count: IntArray
    size_sqm: FloatArray  # NaN if unknown
    amount_aed: FloatArray
    is_off_plan: BoolArray
    is_average: BoolArray
    record_count: IntArray  # 1 for a published average with an unknown count
    is_count_unknown: BoolArray
    area_id: IntArray
    name_id: IntArray  # one per (area, project, building); -1 if only the area is known
    row_ranges: dict[NameKey, list[range]]

    def select_rows(self, selection: Selection, bedroom_count: int | None) -> IntArray:
        """A `bedroom_count` of None selects every bedroom count."""
        spans = [span for name in selection.names for span in self.row_ranges.get((selection.level, *name), [])]
        rows = np.concatenate([np.empty(0, np.int64), *(np.arange(span.start, span.stop) for span in spans)])
        return rows if bedroom_count is None else rows[self.bedroom_count[rows] == bedroom_count]

    def create_area_type_ids(self, rows: IntArray) -> IntArray:
        return combine_group_ids(self.area_id[rows], self.bedroom_count[rows])

    def is_sample_sufficient(self, rows: IntArray, min_sample_size: int) -> bool:
        """A published average with an unknown count is sufficient by itself."""
        return bool(self.record_count[rows].sum() >= min_sample_size or self.is_count_unknown[rows].any())


def find_newest_date(connection: DuckDBPyConnection) -> date | None:
    newest_date: date | None = connection.sql("SELECT max(date) FROM records").fetchall()[0][0]
    return newest_date


def load_deals(
    connection: DuckDBPyConnection, emirate: Emirate, record_type: RecordType, as_of: date, day_count: int
) -> Deals:
    """Reads the `day_count` days up to `as_of`. The estimator has no other input, so the backtest cannot leak."""
    parameters = {
        "emirate": emirate.value,
        "record_type": record_type.value,
        "first_date": as_of - timedelta(days=day_count),
        "as_of": as_of,
    }
    names = connection.execute(_SELECT_NAMES, parameters).fetchall()
    columns = connection.execute(_SELECT_DEALS, parameters).fetchnumpy()

    area_ids: dict[str, int] = {}
    area_id = np.empty(len(columns["amount_aed"]), np.int32)
    name_id = np.empty_like(area_id)
    row_ranges: dict[NameKey, list[range]] = defaultdict(list)
    start = 0
    for name_index, (area, project, building, row_count) in enumerate(names):
        stop = start + row_count
        area_id[start:stop] = area_ids.setdefault(area, len(area_ids))
        name_id[start:stop] = name_index if project or building else -1
        row_ranges[AggregationLevel.AREA, area, None].append(range(start, stop))
        row_ranges[AggregationLevel.PROJECT, area, project].append(range(start, stop))
        row_ranges[AggregationLevel.BUILDING, area, building].append(range(start, stop))
        start = stop

    arrays = {name: np.asarray(column) for name, column in columns.items()}
    return Deals(as_of=as_of, area_id=area_id, name_id=name_id, row_ranges=dict(row_ranges), **arrays)
