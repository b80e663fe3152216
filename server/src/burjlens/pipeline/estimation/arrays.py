"""Array types and the robust statistics that NumPy lacks."""

import numpy as np
from numpy.typing import NDArray

BoolArray = NDArray[np.bool_]
FloatArray = NDArray[np.float64]
IntArray = NDArray[np.signedinteger]


def compute_trimmed_mean(values: FloatArray, weights: FloatArray, trim_fraction: float) -> float:
    """The weighted mean after removing `trim_fraction` of the total weight from each end."""
    order = values.argsort(kind="stable")
    upper_bounds = np.minimum(np.maximum(weights[order].cumsum() / weights.sum(), trim_fraction), 1 - trim_fraction)
    kept_weights = upper_bounds - np.concatenate(([trim_fraction], upper_bounds[:-1]))
    return float((values[order] * kept_weights).sum() / kept_weights.sum())


def compute_quantiles(values: FloatArray, fractions: FloatArray) -> FloatArray:
    """Equals `np.quantile`, whose argument handling costs several times the computation on a building's few deals."""
    return np.interp(fractions * (len(values) - 1), np.arange(len(values)), np.sort(values))


def compute_weighted_medians(values: FloatArray, counts: IntArray, group_indexes: IntArray) -> FloatArray:
    """For each group index, the median of its `values`, each repeated `counts` times. An empty group's is arbitrary."""
    order = np.lexsort((values, group_indexes))
    cumulative_counts = counts[order].cumsum()
    group_counts = np.bincount(group_indexes, counts)
    first_ranks = group_counts.cumsum() - group_counts
    lower_values, upper_values = (
        values[order[cumulative_counts.searchsorted(first_ranks + offsets, side="right")]]
        for offsets in ((group_counts - 1) // 2, group_counts // 2)
    )
    medians: FloatArray = (lower_values + upper_values) / 2
    return medians


def compute_group_medians(values: FloatArray, group_ids: IntArray) -> FloatArray:
    """For each element, the median of its group's values that are not NaN, or NaN if there is none."""
    _, group_indexes, group_sizes = np.unique(group_ids, return_inverse=True, return_counts=True)
    sorted_values = values[np.lexsort((values, group_indexes))]  # NaN sorts last
    starts = np.cumsum(group_sizes) - group_sizes
    last_offsets = np.maximum(np.bincount(group_indexes[~np.isnan(values)], minlength=len(starts)) - 1, 0)
    medians: FloatArray = (
        sorted_values[starts + last_offsets // 2] + sorted_values[starts + (last_offsets + 1) // 2]
    ) / 2
    return medians[group_indexes]


def count_group_members(group_ids: IntArray) -> IntArray:
    """For each element, the size of its group."""
    _, group_indexes, group_sizes = np.unique(group_ids, return_inverse=True, return_counts=True)
    return group_sizes[group_indexes]


def combine_group_ids(*columns: IntArray) -> IntArray:
    """One id for each distinct combination of the columns' values."""
    group_ids = np.zeros(len(columns[0]), np.int64)
    for column in columns:
        distinct_values, indexes = np.unique(column, return_inverse=True)
        group_ids = group_ids * len(distinct_values) + indexes
    return group_ids
