import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from burjlens.pipeline.estimation.arrays import compute_group_medians, compute_trimmed_mean, compute_weighted_median

VALUE_AND_INTEGER_PAIRS = st.lists(st.tuples(st.floats(-100, 100), st.integers(1, 4)), min_size=1, max_size=20)
seeded = settings(derandomize=True, deadline=None)


@seeded
@given(VALUE_AND_INTEGER_PAIRS)
def test_group_medians_equal_numpys(pairs):
    values, group_ids = map(np.array, zip(*pairs, strict=True))

    expected = [np.median(values[group_ids == group_id]) for group_id in group_ids]
    assert compute_group_medians(values, group_ids) == pytest.approx(expected)


def test_group_medians_skip_unknown_values():
    medians = compute_group_medians(np.array([np.nan, 1, 3, np.nan]), np.array([0, 0, 0, 1]))

    np.testing.assert_array_equal(medians, [2, 2, 2, np.nan])


@seeded
@given(VALUE_AND_INTEGER_PAIRS)
def test_weighted_median_equals_the_median_of_repeated_values(pairs):
    values, counts = map(np.array, zip(*pairs, strict=True))

    assert compute_weighted_median(values, counts) == pytest.approx(np.median(np.repeat(values, counts)))


def test_trimmed_mean_removes_weight_from_both_ends():
    values, weights = np.array([900.0, 10, 40, -900]), np.array([1.0, 2, 1, 1])

    assert compute_trimmed_mean(values, weights, trim_fraction=0.2) == pytest.approx(20)
