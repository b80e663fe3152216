"""Makes the recent deals of one market comparable, by adjusting them for date and floor area."""

from dataclasses import dataclass

import numpy as np

from burjlens.pipeline.estimation.arrays import (
    BoolArray,
    FloatArray,
    combine_group_ids,
    compute_group_medians,
    count_group_members,
)
from burjlens.pipeline.estimation.deals import Deals
from burjlens.pipeline.estimation.outliers import find_market_deals
from burjlens.pipeline.estimation.price_index import compute_time_adjustments

COMPARABLE_DAYS = 730
WEIGHT_HALF_LIFE_DAYS = 100
# At one bedroom count, 10% more floor area adds about 4% to the amount.
SIZE_ELASTICITY = 0.4


@dataclass(frozen=True)
class Comparables:
    """Arrays parallel to those of `Deals`, and NaN unless `is_comparable`. Logarithms are natural.

    A deal's reference is the median apartment with the same area and bedroom count. Its premium is the log ratio of
    its current amount to the reference's, after the adjustment for size.
    """

    is_comparable: BoolArray
    current_log_amounts: FloatArray
    reference_log_amounts: FloatArray
    reference_log_sizes: FloatArray
    premiums: FloatArray
    weights: FloatArray


def create_comparables(deals: Deals) -> Comparables:
    is_comparable = find_market_deals(deals) & (deals.age_days < COMPARABLE_DAYS)
    rows = np.flatnonzero(is_comparable)
    age_days = deals.age_days[rows]
    is_named = deals.name_id[rows] >= 0
    area_type_ids = deals.create_area_type_ids(rows)
    unit_type_ids = combine_group_ids(area_type_ids, deals.name_id[rows])

    log_sizes = np.log(deals.size_sqm[rows])
    reference_log_sizes = compute_group_medians(log_sizes, area_type_ids)
    size_effects = SIZE_ELASTICITY * np.nan_to_num(log_sizes - reference_log_sizes)

    log_amounts = np.log(deals.amount_aed[rows])
    # Successive averages of one area describe the same apartments, so they count as a unit type.
    has_unit_type = is_named | deals.is_average[rows]
    current_log_amounts = log_amounts + compute_time_adjustments(
        log_amounts - size_effects, age_days, unit_type_ids, deals.area_id[rows], has_unit_type
    )
    reference_log_amounts = compute_group_medians(current_log_amounts - size_effects, area_type_ids)

    # Deals of one unit type on one day are often a single negotiation, so they share one weight.
    same_day_counts = np.where(is_named, count_group_members(combine_group_ids(unit_type_ids, age_days)), 1)
    weights = deals.record_count[rows] * 0.5 ** (age_days / WEIGHT_HALF_LIFE_DAYS) / same_day_counts

    def expand_to_all_deals(values: FloatArray) -> FloatArray:
        expanded = np.full(len(is_comparable), np.nan)
        expanded[rows] = values
        return expanded

    return Comparables(
        is_comparable=is_comparable,
        current_log_amounts=expand_to_all_deals(current_log_amounts),
        reference_log_amounts=expand_to_all_deals(reference_log_amounts),
        reference_log_sizes=expand_to_all_deals(reference_log_sizes),
        premiums=expand_to_all_deals(current_log_amounts - size_effects - reference_log_amounts),
        weights=expand_to_all_deals(weights),
    )
