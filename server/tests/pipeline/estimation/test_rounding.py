import pytest

from burjlens.pipeline.estimation.rounding import round_amount


@pytest.mark.parametrize(
    ("amount", "expected"),
    [(476.4, 476), (1_327, 1_325), (47_532, 47_550), (122_380, 122_500), (1_537_900, 1_540_000), (499_990, 500_000)],
)
def test_amount_keeps_three_or_four_significant_digits(amount, expected):
    assert round_amount(amount) == expected
