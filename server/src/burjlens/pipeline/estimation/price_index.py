"""Measures how a market has moved, by comparing each deal with others of the same building and bedroom count.

A plain monthly median would follow the mix of buildings that happened to sell. This is a median polish of
log amount = unit type + emirate curve + area curve, where a unit type is a registry name and a bedroom count.
"""

from dataclasses import dataclass

import numpy as np

from burjlens.pipeline.estimation.arrays import (
    BoolArray,
    FloatArray,
    IntArray,
    compute_group_medians,
    count_group_members,
)

ITERATION_COUNT = 4
MIN_UNIT_TYPE_SAMPLE_SIZE = 3
MIN_PERIOD_DAYS = 30
MIN_EMIRATE_PERIOD_SAMPLE_SIZE = 10
MIN_AREA_PERIOD_SAMPLE_SIZE = 60

# Registration and publication lag the market, so the recent trend is continued for a short time.
TREND_DAYS = 180
EXTRAPOLATION_DAYS = 30


@dataclass(frozen=True)
class Curve:
    """A piecewise linear function of age, constant beyond its ends."""

    age_days: list[float]
    values: list[float]

    def interpolate_values(self, age_days: IntArray) -> FloatArray:
        return np.interp(age_days, self.age_days, self.values)


def compute_time_adjustments(
    log_amounts: FloatArray, age_days: IntArray, unit_type_ids: IntArray, area_ids: IntArray, has_unit_type: BoolArray
) -> FloatArray:
    """Returns what to add to each of `log_amounts` to bring it to age 0."""
    is_usable = has_unit_type & (count_group_members(unit_type_ids) >= MIN_UNIT_TYPE_SAMPLE_SIZE)
    area_rows = [np.flatnonzero(area_ids == area_id) for area_id in np.unique(area_ids)]
    emirate_levels = np.zeros(len(log_amounts))
    area_levels = np.zeros(len(log_amounts))

    for _ in range(ITERATION_COUNT):
        residuals = log_amounts - compute_group_medians(log_amounts - emirate_levels - area_levels, unit_type_ids)
        emirate_curve = _fit_curve(age_days[is_usable], residuals[is_usable], MIN_EMIRATE_PERIOD_SAMPLE_SIZE)
        emirate_levels = emirate_curve.interpolate_values(age_days)
        for rows in area_rows:
            usable = rows[is_usable[rows]]
            area_curve = _fit_curve(
                age_days[usable], residuals[usable] - emirate_levels[usable], MIN_AREA_PERIOD_SAMPLE_SIZE
            )
            area_levels[rows] = area_curve.interpolate_values(age_days[rows]) - area_curve.values[0]

    current_level, earlier_level = emirate_curve.interpolate_values(np.array([0, TREND_DAYS]))
    extrapolation = (current_level - earlier_level) * EXTRAPOLATION_DAYS / TREND_DAYS
    adjustments: FloatArray = current_level + extrapolation - emirate_levels - area_levels
    return adjustments


def _fit_curve(age_days: IntArray, residuals: FloatArray, min_sample_size: int) -> Curve:
    """One median per period, newest first. A thin market gets longer periods, and a constant if it has only one."""
    if len(age_days) == 0:
        return Curve([0], [0])
    order = np.argsort(age_days, kind="stable")
    sorted_ages = age_days[order]
    curve = Curve([], [])
    start = 0
    while start < len(order):
        last_age = max(
            sorted_ages[start] + MIN_PERIOD_DAYS - 1, sorted_ages[min(start + min_sample_size, len(order)) - 1]
        )
        stop = int(np.searchsorted(sorted_ages, last_age, side="right"))
        if len(order) - stop < min_sample_size:
            stop = len(order)
        curve.age_days.append(float(sorted_ages[start:stop].mean()))
        curve.values.append(float(np.median(residuals[order[start:stop]])))
        start = stop
    return curve
