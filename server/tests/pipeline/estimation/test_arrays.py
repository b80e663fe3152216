import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from burjlens.pipeline.estimation.arrays import (
    compute_group_medians,
    compute_quantiles,
    compute_trimmed_mean,
    compute_weighted_medians,
)

VALUE_AND_INTEGER_PAIRS = st.lists(st.tuples(st.floats(-100, 100), st.integers(1, 4)), min_size=1, max_size=20)


@given(VALUE_AND_INTEGER_PAIRS)
def test_group_medians_equal_numpys(pairs):
    values, group_ids = map(np.array, zip(*pairs, strict=True))

    expected = [np.median(values[group_ids == group_id]) for group_id in group_ids]
    assert compute_group_medians(values, group_ids) == pytest.approx(expected)


def test_group_medians_skip_unknown_values():
    medians = compute_group_medians(np.array([np.nan, 1, 3, np.nan]), np.array([0, 0, 0, 1]))

    np.testing.assert_array_equal(medians, [2, 2, 2, np.nan])


@given(st.lists(st.tuples(st.floats(-100, 100), st.integers(1, 4), st.integers(0, 5)), min_size=1, max_size=20))
def test_weighted_medians_equal_the_medians_of_repeated_values(triples):
    values, counts, group_indexes = map(np.array, zip(*triples, strict=True))

    medians = compute_weighted_medians(values, counts, group_indexes)

    for index in set(group_indexes):
        is_member = group_indexes == index
        assert medians[index] == pytest.approx(np.median(np.repeat(values[is_member], counts[is_member])))


@given(st.lists(st.floats(-100, 100), min_size=1, max_size=20))
def test_quantiles_equal_numpys(values):
    fractions = np.array([0, 0.1, 0.9, 1])

    assert compute_quantiles(np.array(values), fractions) == pytest.approx(np.quantile(values, fractions))


def test_trimmed_mean_removes_weight_from_both_ends():
    values, weights = np.array([900.0, 10, 40, -900]), np.array([1.0, 2, 1, 1])

    assert compute_trimmed_mean(values, weights, trim_fraction=0.2) == pytest.approx(20)
