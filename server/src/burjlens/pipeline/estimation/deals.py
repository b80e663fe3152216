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
NO_ROWS = np.empty(0, np.intp)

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
    rows_by_name: dict[NameKey, IntArray]

    def select_rows(self, selection: Selection, bedroom_count: int | None) -> IntArray:
        """A `bedroom_count` of None selects every bedroom count."""
        parts = [self.rows_by_name.get((selection.level, *name), NO_ROWS) for name in selection.names]
        rows = parts[0] if len(parts) == 1 else np.concatenate([NO_ROWS, *parts])
        return rows if bedroom_count is None else rows[self.bedroom_count[rows] == bedroom_count]

    def create_area_type_ids(self, rows: IntArray) -> IntArray:
        return combine_group_ids(self.area_id[rows], self.bedroom_count[rows])


def is_sample_sufficient(sample_size: int, has_unknown_count: bool, min_sample_size: int) -> bool:
    """A published average with an unknown count is sufficient by itself."""
    return sample_size >= min_sample_size or has_unknown_count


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
    row_parts: dict[NameKey, list[IntArray]] = defaultdict(list)
    start = 0
    for name_index, (area, project, building, row_count) in enumerate(names):
        stop = start + row_count
        area_id[start:stop] = area_ids.setdefault(area, len(area_ids))
        name_id[start:stop] = name_index if project or building else -1
        rows = np.arange(start, stop)
        row_parts[AggregationLevel.AREA, area, None].append(rows)
        row_parts[AggregationLevel.PROJECT, area, project].append(rows)
        row_parts[AggregationLevel.BUILDING, area, building].append(rows)
        start = stop

    arrays = {name: np.asarray(column) for name, column in columns.items()}
    rows_by_name = {key: np.concatenate(parts) for key, parts in row_parts.items()}
    return Deals(as_of=as_of, area_id=area_id, name_id=name_id, rows_by_name=rows_by_name, **arrays)
