"""Quarterly medians of new rents and of ready sale prices per square foot."""

from datetime import date
from functools import cache

import numpy as np
from duckdb import DuckDBPyConnection

from burjlens.pipeline.estimation.deals import (
    BEDROOM_COUNTS,
    Deals,
    IndexArray,
    RecordType,
    find_newest_date,
    load_deals,
)
from burjlens.pipeline.estimation.rounding import SQFT_PER_SQM, round_amount
from burjlens.pipeline.estimation.scopes import Scope, create_area_scopes, create_building_scopes
from burjlens.pipeline.links import RegistryLinks
from burjlens.snapshots.schemas import (
    AggregationLevel,
    Building,
    Emirate,
    History,
    HistoryMetric,
    HistoryPoint,
    HistorySeries,
)

HISTORY_YEARS = 5
MIN_QUARTER_SAMPLE_SIZE = 3
MIN_POINT_COUNT = 2


def compute_history(connection: DuckDBPyConnection, buildings: list[Building], links: RegistryLinks) -> History:
    """Buildings and areas without any series are omitted."""
    as_of = find_newest_date(connection)
    if as_of is None:
        return History(buildings={}, areas={})

    @cache
    def load_market(emirate: Emirate, record_type: RecordType) -> Deals:
        return load_deals(connection, emirate, record_type, date(as_of.year - HISTORY_YEARS, 1, 1), as_of)

    def compute_all(scopes: dict[str, Scope], levels: list[AggregationLevel]) -> dict[str, list[HistorySeries]]:
        result = {}
        for entity_id, scope in scopes.items():
            series = [_compute_series(load_market(scope.emirate, RecordType.SALE), scope, levels, None)]
            rents = load_market(scope.emirate, RecordType.RENT)
            series += [_compute_series(rents, scope, levels, count) for count in BEDROOM_COUNTS]
            if any(series):
                result[entity_id] = [item for item in series if item]
        return result

    return History(
        buildings=compute_all(
            create_building_scopes(buildings, links), [AggregationLevel.BUILDING, AggregationLevel.PROJECT]
        ),
        areas=compute_all(create_area_scopes(links), [AggregationLevel.AREA]),
    )


def _compute_series(
    deals: Deals, scope: Scope, levels: list[AggregationLevel], bedroom_count: int | None
) -> HistorySeries | None:
    for level in levels:
        points = _compute_points(deals, deals.select_rows(scope, level), bedroom_count)
        if len(points) >= MIN_POINT_COUNT:
            metric = HistoryMetric.PRICE_PER_SQFT if bedroom_count is None else HistoryMetric.RENT
            return HistorySeries(metric=metric, bedroom_count=bedroom_count, aggregation_level=level, points=points)
    return None


def _compute_points(deals: Deals, rows: IndexArray, bedroom_count: int | None) -> list[HistoryPoint]:
    if bedroom_count is None:
        rows = rows[~np.isnan(deals.size_sqm[rows])]
        values = deals.amount_aed[rows] / deals.size_sqm[rows] / SQFT_PER_SQM
    else:
        rows = rows[deals.bedroom_count[rows] == bedroom_count]
        values = deals.amount_aed[rows]
    quarters = deals.date[rows].astype("datetime64[M]").astype(np.int64) // 3
    return [
        HistoryPoint(
            quarter=f"{1970 + quarter // 4}-Q{quarter % 4 + 1}",
            value_aed=round_amount(np.median(values[quarters == quarter])),
            sample_size=count,
        )
        for quarter, count in zip(*np.unique(quarters, return_counts=True), strict=True)
        if count >= MIN_QUARTER_SAMPLE_SIZE
    ]
