"""Estimates the rent or price of one bedroom count in a scope. docs/estimates.md explains the method."""

import math
from dataclasses import dataclass
from datetime import date

import numpy as np
from duckdb import DuckDBPyConnection

from burjlens.pipeline.estimation.comparables import COMPARABLE_DAYS
from burjlens.pipeline.estimation.deals import RecordType, load_deals
from burjlens.pipeline.estimation.market import Market, Sample
from burjlens.pipeline.estimation.scopes import OWN_LEVELS, Scope
from burjlens.snapshots.schemas import AggregationLevel, Emirate

MIN_SAMPLE_SIZES = {AggregationLevel.BUILDING: 3, AggregationLevel.PROJECT: 3, AggregationLevel.AREA: 5}
MAX_NEWEST_AGE_DAYS = 365
# With this many records and none of a bedroom count, a building is taken not to have such apartments.
MIN_UNIT_MIX_SAMPLE_SIZE = 10
# Off-plan sales from years before completion still tell a building's bedroom counts and sizes.
UNIT_MIX_DAYS = 5 * 366

# The wider level's premium counts as this many deals of the narrower one.
PRIOR_SAMPLE_SIZE = 2
# A building that sells for 10% above its area rents for about 6% above it, and the reverse.
CROSS_MARKET_ELASTICITY = 0.6

# Log distances from an estimate to the ends of its range. The defaults count as `SPREAD_PRIOR_SAMPLE_SIZE` deals.
DEFAULT_LOG_SPREADS = {AggregationLevel.BUILDING: 0.15, AggregationLevel.PROJECT: 0.15, AggregationLevel.AREA: 0.3}
SPREAD_PRIOR_SAMPLE_SIZE = 8
ESTIMATE_LOG_ERROR = 0.08


@dataclass(frozen=True)
class Estimate:
    amount_aed: float
    lower_bound_aed: float
    upper_bound_aed: float
    size_sqm: float | None
    aggregation_level: AggregationLevel
    sample_size: int
    as_of: date


class Estimator:
    """Estimates within one emirate, from the records up to and including `as_of`."""

    def __init__(self, connection: DuckDBPyConnection, emirate: Emirate, as_of: date) -> None:
        rents = Market(load_deals(connection, emirate, RecordType.RENT, as_of, COMPARABLE_DAYS))
        sales = Market(load_deals(connection, emirate, RecordType.SALE, as_of, UNIT_MIX_DAYS))
        self._markets = {RecordType.RENT: (rents, sales), RecordType.SALE: (sales, rents)}

    def estimate_amount(self, scope: Scope, record_type: RecordType, bedroom_count: int) -> Estimate | None:
        """Returns None if the evidence is insufficient or too old, or if the building has no such apartments."""
        market, other_market = self._markets[record_type]
        samples = {level: market.get_sample(scope, level, bedroom_count) for level in AggregationLevel}
        level = next((level for level in samples if samples[level].is_sufficient(MIN_SAMPLE_SIZES[level])), None)
        area_sample = samples[AggregationLevel.AREA]
        if (
            level is None
            or area_sample.newest_age_days > MAX_NEWEST_AGE_DAYS
            or not _has_bedroom_count(scope, bedroom_count, [market, other_market])
        ):
            return None

        prior_premium = area_sample.premium + CROSS_MARKET_ELASTICITY * _pool_own_premium(scope, other_market, 0)
        premium = _pool_own_premium(scope, market, prior_premium)
        narrowest_sample = next(sample for sample in samples.values() if sample.size)
        if narrowest_sample is not area_sample:
            premium = _pool_premium(narrowest_sample, premium)

        log_size_sqm = _find_log_size(scope, bedroom_count, [market, other_market], area_sample)
        log_amount = area_sample.compute_reference_log_amount(log_size_sqm) + premium
        lower_spread, upper_spread = _compute_log_spreads(samples[level], level)
        return Estimate(
            amount_aed=math.exp(log_amount),
            lower_bound_aed=math.exp(log_amount - lower_spread),
            upper_bound_aed=math.exp(log_amount + upper_spread),
            size_sqm=None if log_size_sqm is None else math.exp(log_size_sqm),
            aggregation_level=level,
            sample_size=samples[level].size,
            as_of=market.newest_date,
        )


def _has_bedroom_count(scope: Scope, bedroom_count: int, markets: list[Market]) -> bool:
    for level in OWN_LEVELS:
        if sum(len(market.get_sample(scope, level).all_rows) for market in markets) >= MIN_UNIT_MIX_SAMPLE_SIZE:
            return any(len(market.get_sample(scope, level, bedroom_count).all_rows) for market in markets)
    return True


def _pool_own_premium(scope: Scope, market: Market, prior_premium: float) -> float:
    """Moves from `prior_premium` toward the project's premium, then the building's, over all bedroom counts."""
    premium = prior_premium
    for level in reversed(OWN_LEVELS):
        premium = _pool_premium(market.get_sample(scope, level), premium)
    return premium


def _pool_premium(sample: Sample, prior_premium: float) -> float:
    if sample.size == 0:
        return prior_premium
    sample_share = sample.effective_size / (sample.effective_size + PRIOR_SAMPLE_SIZE)
    return sample_share * sample.premium + (1 - sample_share) * prior_premium


def _find_log_size(scope: Scope, bedroom_count: int, markets: list[Market], area_sample: Sample) -> float | None:
    """The typical size in the first market and narrowest level that has records, otherwise in the area."""
    own_samples = (market.get_sample(scope, level, bedroom_count) for market in markets for level in OWN_LEVELS)
    return next((sample for sample in own_samples if len(sample.all_rows)), area_sample).log_size_sqm


def _compute_log_spreads(sample: Sample, level: AggregationLevel) -> list[float]:
    """The spread of the deals, pooled with the level's default and widened by the error of the estimate itself."""
    deal_count = len(sample.individual_rows)
    sample_share = deal_count / (deal_count + SPREAD_PRIOR_SAMPLE_SIZE)
    spreads = sample_share * sample.log_spreads + (1 - sample_share) * DEFAULT_LOG_SPREADS[level]
    return list(np.hypot(spreads, ESTIMATE_LOG_ERROR))
