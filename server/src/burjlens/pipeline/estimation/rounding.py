"""Rounding of the published figures."""

import math
from decimal import ROUND_HALF_UP, Decimal

SQFT_PER_SQM = 10.7639


def round_amount(amount: float) -> int:
    """Rounds to three or four significant digits: to 500 from 50,000, to 5,000 from 500,000, and so on."""
    step = 5 * 10.0 ** math.floor(math.log10(amount / 500))
    return round(round(amount / step) * step)


def compute_gross_yield_pct(rent_aed_year: int, buy_aed: int) -> float:
    """Uses decimal arithmetic, because `round` takes 6.125 to the even 6.12."""
    gross_yield_pct = Decimal(rent_aed_year * 100) / buy_aed
    return float(gross_yield_pct.quantize(Decimal("0.01"), ROUND_HALF_UP))
