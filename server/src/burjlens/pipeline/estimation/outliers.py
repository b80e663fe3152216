"""Removes the records that say nothing about the price of a finished apartment."""

import numpy as np

from burjlens.pipeline.estimation.arrays import BoolArray, compute_group_medians
from burjlens.pipeline.estimation.deals import Deals

# Wide enough for an area's most expensive tower. Smaller errors are left to the trimmed means.
MAX_AREA_MEDIAN_RATIO = 4.0


def find_market_deals(deals: Deals) -> BoolArray:
    """True unless a deal is off-plan, or far from its area's median both in total and per square metre."""
    rows = np.flatnonzero(~deals.is_off_plan)
    area_type_ids = deals.create_area_type_ids(rows)
    log_amounts = np.log(deals.amount_aed[rows])
    log_rates = log_amounts - np.log(deals.size_sqm[rows])
    amount_deviations, rate_deviations = (
        np.abs(values - compute_group_medians(values, area_type_ids)) for values in (log_amounts, log_rates)
    )
    is_market_deal = ~deals.is_off_plan
    is_market_deal[rows] = np.fmin(amount_deviations, rate_deviations) <= np.log(MAX_AREA_MEDIAN_RATIO)
    return is_market_deal
