"""Runs the snapshot's estimator on each case, and measures the errors."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import groupby
from statistics import fmean, median

from duckdb import DuckDBPyConnection

from burjlens.pipeline.backtest.cases import Case, Method, load_cases
from burjlens.pipeline.estimation.estimator import Estimate, Estimator
from burjlens.snapshots.schemas import AggregationLevel


@dataclass(frozen=True)
class Prediction:
    case: Case
    estimate: Estimate

    @property
    def is_area_fallback(self) -> bool:
        return self.estimate.aggregation_level is AggregationLevel.AREA

    def compute_error(self, method: Method) -> float:
        """The absolute error, as a fraction of the median of the deals that followed."""
        amount_aed = self.estimate.amount_aed if method is Method.ESTIMATE else self.case.baselines_aed[method]
        return abs(amount_aed / median(self.case.amounts_aed) - 1)


@dataclass(frozen=True)
class BacktestResult:
    predictions: list[Prediction]
    unestimated_count: int


def predict_cases(connection: DuckDBPyConnection, cutoffs: Sequence[date]) -> BacktestResult:
    """Estimates the cases of each cutoff from the records dated before it."""
    predictions = []
    case_count = 0
    for cutoff in cutoffs:
        cases = load_cases(connection, cutoff)
        case_count += len(cases)
        for emirate, emirate_cases in groupby(cases, lambda case: case.scope.emirate):
            estimator = Estimator(connection, emirate, as_of=cutoff - timedelta(days=1))
            for case in emirate_cases:
                if estimate := estimator.estimate_amount(case.scope, case.record_type, case.bedroom_count):
                    predictions.append(Prediction(case, estimate))
    return BacktestResult(predictions, unestimated_count=case_count - len(predictions))


def compute_median_error(predictions: list[Prediction], method: Method) -> float:
    return median(prediction.compute_error(method) for prediction in predictions)


def compute_range_coverage(predictions: list[Prediction]) -> float:
    """The share of the individual deals that fell within the estimate's range."""
    return fmean(
        prediction.estimate.lower_bound_aed <= amount_aed <= prediction.estimate.upper_bound_aed
        for prediction in predictions
        for amount_aed in prediction.case.amounts_aed
    )
