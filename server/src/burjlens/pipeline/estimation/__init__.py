"""Turns registry records into the snapshot's price estimates and quarterly history."""

from burjlens.pipeline.estimation.history import compute_history
from burjlens.pipeline.estimation.tables import PriceTables, estimate_prices

__all__ = ["PriceTables", "compute_history", "estimate_prices"]
