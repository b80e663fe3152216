"""Statistics of the deals in one building, project or area."""

from datetime import date, timedelta
from functools import cached_property

import numpy as np

from burjlens.pipeline.estimation.arrays import FloatArray, IntArray, compute_quantiles, compute_trimmed_mean
from burjlens.pipeline.estimation.comparables import SIZE_ELASTICITY, Comparables, create_comparables
from burjlens.pipeline.estimation.deals import Deals, is_sample_sufficient
from burjlens.pipeline.estimation.scopes import Scope, Selection
from burjlens.snapshots.schemas import AggregationLevel

AMOUNT_TRIM_FRACTION = 0.35
SIZE_TRIM_FRACTION = 0.15
SIZE_HALF_LIFE_DAYS = 365
RANGE_QUANTILES = np.array([0.1, 0.9])


class Sample:
    """`rows` are the comparables among `all_rows`, which also include off-plan, older and outlying deals."""

    def __init__(self, deals: Deals, comparables: Comparables, all_rows: IntArray) -> None:
        self._deals = deals
        self._comparables = comparables
        self.all_rows = all_rows
        self.rows = all_rows[comparables.is_comparable[all_rows]]

    @cached_property
    def size(self) -> int:
        return int(self._deals.record_count[self.rows].sum())

    @cached_property
    def effective_size(self) -> float:
        """Kish's effective sample size, in which a deal with a negligible share of the weight does not count."""
        weights = self._comparables.weights[self.rows]
        return float(weights.sum() ** 2 / (weights**2 / self._deals.record_count[self.rows]).sum())

    @cached_property
    def newest_age_days(self) -> int:
        return int(self._deals.age_days[self.rows].min())

    @cached_property
    def premium(self) -> float:
        return self._compute_typical_value(self._comparables.premiums)

    @cached_property
    def log_size_sqm(self) -> float | None:
        """The typical size of the comparables or, without any, of the off-plan and older deals."""
        rows = self.rows if self.size else self.all_rows
        rows = rows[~np.isnan(self._deals.size_sqm[rows])]
        if len(rows) == 0:
            return None
        weights = self._deals.record_count[rows] * 0.5 ** (self._deals.age_days[rows] / SIZE_HALF_LIFE_DAYS)
        return compute_trimmed_mean(np.log(self._deals.size_sqm[rows]), weights, SIZE_TRIM_FRACTION)

    @cached_property
    def individual_rows(self) -> IntArray:
        """The comparables without the published averages, which do not show how far deals spread."""
        return self.rows[~self._deals.is_average[self.rows]]

    @cached_property
    def log_spreads(self) -> FloatArray:
        """The distances from the typical current amount down and up to `RANGE_QUANTILES`, or zeros."""
        if len(self.individual_rows) == 0:
            return np.zeros(len(RANGE_QUANTILES))
        log_amounts = self._comparables.current_log_amounts
        quantiles = compute_quantiles(log_amounts[self.individual_rows], RANGE_QUANTILES)
        spreads: FloatArray = np.abs(quantiles - self._compute_typical_value(log_amounts))
        return spreads

    def is_sufficient(self, min_sample_size: int) -> bool:
        return is_sample_sufficient(self.size, self._has_unknown_count, min_sample_size)

    def compute_reference_log_amount(self, log_size_sqm: float | None) -> float:
        """The current amount of an apartment of this size with no premium."""
        log_amount, log_size = self._reference
        if log_size_sqm is None or np.isnan(log_size):
            return log_amount
        return log_amount + SIZE_ELASTICITY * (log_size_sqm - log_size)

    @cached_property
    def _has_unknown_count(self) -> bool:
        return bool(self._deals.is_count_unknown[self.rows].any())

    @cached_property
    def _reference(self) -> tuple[float, float]:
        """References differ within a sample only if it spans several registry areas."""
        return (
            self._compute_typical_value(self._comparables.reference_log_amounts),
            self._compute_typical_value(self._comparables.reference_log_sizes),
        )

    def _compute_typical_value(self, values: FloatArray) -> float:
        return compute_trimmed_mean(values[self.rows], self._comparables.weights[self.rows], AMOUNT_TRIM_FRACTION)


class Market:
    """An emirate's sales or new rent contracts. Samples are cached, because buildings share projects and areas."""

    def __init__(self, deals: Deals) -> None:
        self._deals = deals
        self._comparables = create_comparables(deals)
        self._samples: dict[tuple[Selection, int | None], Sample] = {}

    @cached_property
    def newest_date(self) -> date:
        return self._deals.as_of - timedelta(days=int(self._deals.age_days.min()))

    def get_sample(self, scope: Scope, level: AggregationLevel, bedroom_count: int | None = None) -> Sample:
        """A `bedroom_count` of None selects every bedroom count."""
        key = (scope.selections[level], bedroom_count)
        if key not in self._samples:
            self._samples[key] = Sample(self._deals, self._comparables, self._deals.select_rows(*key))
        return self._samples[key]
