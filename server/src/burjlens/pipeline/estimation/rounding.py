"""Rounding of the published figures."""

from decimal import ROUND_HALF_UP, Decimal

SQFT_PER_SQM = 10.7639


def round_amount(amount: float) -> int:
    """Rounds to three significant digits, which is finer than the error of any estimate."""
    return round(float(f"{amount:.3g}"))


def compute_gross_yield_pct(rent_aed_year: int, buy_aed: int) -> float:
    """Uses decimal arithmetic, because `round` takes 6.125 to the even 6.12."""
    gross_yield_pct = Decimal(rent_aed_year * 100) / buy_aed
    return float(gross_yield_pct.quantize(Decimal("0.01"), ROUND_HALF_UP))
