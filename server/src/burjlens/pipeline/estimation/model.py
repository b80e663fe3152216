"""Estimates one market's amounts."""

from dataclasses import dataclass
from datetime import date, timedelta

import numpy as np
from duckdb import DuckDBPyConnection

from burjlens.pipeline.estimation.deals import RecordType, load_deals
from burjlens.pipeline.estimation.scopes import Scope
from burjlens.snapshots.schemas import AggregationLevel, Emirate


@dataclass(frozen=True)
class Estimate:
    amount_aed: float
    lower_bound_aed: float
    upper_bound_aed: float
    size_sqm: float | None
    aggregation_level: AggregationLevel
    sample_size: int
    as_of: date


class MarketModel:
    def __init__(self, connection: DuckDBPyConnection, emirate: Emirate, record_type: RecordType, as_of: date) -> None:
        self._deals = load_deals(connection, emirate, record_type, as_of - timedelta(days=365), as_of)

    def estimate_amount(self, scope: Scope, bedroom_count: int) -> Estimate | None:
        deals = self._deals
        for level in AggregationLevel:
            rows = deals.select_rows(scope, level)
            rows = rows[deals.bedroom_count[rows] == bedroom_count]
            if len(rows) >= 3:
                lower, median, upper = np.quantile(deals.amount_aed[rows], [0.1, 0.5, 0.9])
                sizes = deals.size_sqm[rows][~np.isnan(deals.size_sqm[rows])]
                size_sqm = float(np.median(sizes)) if len(sizes) else None
                return Estimate(median, lower, upper, size_sqm, level, len(rows), deals.date[rows].max().item())
        return None
