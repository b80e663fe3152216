"""Quarterly medians of new rents, and of the price per square foot of finished apartments."""

from collections.abc import Sequence
from functools import cache

import numpy as np
from duckdb import DuckDBPyConnection

from burjlens.pipeline.estimation.arrays import compute_weighted_medians
from burjlens.pipeline.estimation.deals import (
    BEDROOM_COUNTS,
    Deals,
    RecordType,
    find_newest_date,
    is_sample_sufficient,
    load_deals,
)
from burjlens.pipeline.estimation.outliers import find_market_deals
from burjlens.pipeline.estimation.rounding import SQFT_PER_SQM, round_amount
from burjlens.pipeline.estimation.scopes import OWN_LEVELS, Scope, Selection, create_area_scopes, create_building_scopes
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

QUARTER_COUNT = 20
MAX_QUARTER_DAYS = 92
MIN_QUARTER_SAMPLE_SIZE = 3
MIN_POINT_COUNT = 2
# A building's own series is replaced by its project's if it has less than this share of the project's points.
MIN_POINT_SHARE = 0.5


def compute_history(connection: DuckDBPyConnection, buildings: list[Building], links: RegistryLinks) -> History:
    """Buildings and areas without any series are omitted."""
    as_of = find_newest_date(connection)
    if as_of is None:
        return History(buildings={}, areas={})

    @cache
    def load_market(emirate: Emirate, record_type: RecordType) -> MarketHistory:
        return MarketHistory(
            load_deals(connection, emirate, record_type, as_of, QUARTER_COUNT * MAX_QUARTER_DAYS), record_type
        )

    def compute_entities(
        scopes: dict[str, Scope], levels: Sequence[AggregationLevel]
    ) -> dict[str, list[HistorySeries]]:
        series_by_id = {}
        for entity_id, scope in scopes.items():
            sales, rents = load_market(scope.emirate, RecordType.SALE), load_market(scope.emirate, RecordType.RENT)
            candidates = [sales.compute_series(scope, levels, None)]
            candidates += [rents.compute_series(scope, levels, bedroom_count) for bedroom_count in BEDROOM_COUNTS]
            if series := [candidate for candidate in candidates if candidate]:
                series_by_id[entity_id] = series
        return series_by_id

    return History(
        buildings=compute_entities(create_building_scopes(buildings, links), OWN_LEVELS),
        areas=compute_entities(create_area_scopes(links), [AggregationLevel.AREA]),
    )


class MarketHistory:
    def __init__(self, deals: Deals, record_type: RecordType) -> None:
        is_rent = record_type is RecordType.RENT
        self._deals = deals
        self._metric = HistoryMetric.RENT if is_rent else HistoryMetric.PRICE_PER_SQFT
        self._values = deals.amount_aed if is_rent else deals.amount_aed / (deals.size_sqm * SQFT_PER_SQM)
        months_since_epoch = (np.datetime64(deals.as_of) - deals.age_days).astype("datetime64[M]").astype(np.int64)
        first_quarter = deals.as_of.year * 4 + (deals.as_of.month - 1) // 3 - (QUARTER_COUNT - 1)
        self._quarter_names = [_format_quarter(first_quarter + index) for index in range(QUARTER_COUNT)]
        self._quarter_indexes = (months_since_epoch + 1970 * 12) // 3 - first_quarter
        self._is_usable = find_market_deals(deals) & (self._quarter_indexes >= 0) & ~np.isnan(self._values)
        self._points: dict[tuple[Selection, int | None], list[HistoryPoint]] = {}

    def compute_series(
        self, scope: Scope, levels: Sequence[AggregationLevel], bedroom_count: int | None
    ) -> HistorySeries | None:
        """The series of the first of `levels` that has enough points."""
        points = {level: self._get_points(scope.selections[level], bedroom_count) for level in levels}
        min_point_count = max(MIN_POINT_COUNT, MIN_POINT_SHARE * max(map(len, points.values())))
        for level in levels:
            if len(points[level]) >= min_point_count:
                return HistorySeries(
                    metric=self._metric, bedroom_count=bedroom_count, aggregation_level=level, points=points[level]
                )
        return None

    def _get_points(self, selection: Selection, bedroom_count: int | None) -> list[HistoryPoint]:
        if (selection, bedroom_count) not in self._points:
            self._points[selection, bedroom_count] = self._compute_points(selection, bedroom_count)
        return self._points[selection, bedroom_count]

    def _compute_points(self, selection: Selection, bedroom_count: int | None) -> list[HistoryPoint]:
        rows = self._deals.select_rows(selection, bedroom_count)
        rows = rows[self._is_usable[rows]]
        if len(rows) == 0:
            return []
        quarter_indexes, record_counts = self._quarter_indexes[rows], self._deals.record_count[rows]
        medians = compute_weighted_medians(self._values[rows], record_counts, quarter_indexes).tolist()
        sample_sizes = np.bincount(quarter_indexes, record_counts).astype(int).tolist()
        unknown_count_indexes = set(quarter_indexes[self._deals.is_count_unknown[rows]].tolist())
        return [
            HistoryPoint(quarter=self._quarter_names[index], value_aed=round_amount(median), sample_size=sample_size)
            for index, (median, sample_size) in enumerate(zip(medians, sample_sizes, strict=True))
            if is_sample_sufficient(sample_size, index in unknown_count_indexes, MIN_QUARTER_SAMPLE_SIZE)
        ]


def _format_quarter(quarters_since_year_zero: int) -> str:
    year, quarter_offset = divmod(quarters_since_year_zero, 4)
    return f"{year}-Q{quarter_offset + 1}"
