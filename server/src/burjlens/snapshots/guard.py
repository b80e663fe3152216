"""Detects a build that differs too much from the published snapshot to be published unattended."""

from collections.abc import Iterable
from dataclasses import dataclass
from statistics import median

from burjlens.snapshots.models import PublishedSnapshot
from burjlens.snapshots.schemas import Snapshot

MAX_LOST_BUILDING_SHARE = 0.2
MAX_MEDIAN_CHANGE_SHARE = 0.15


@dataclass(frozen=True)
class PriceSummary:
    is_sample: bool
    priced_building_ids: frozenset[str]
    median_rent_aed_year: float | None
    median_buy_aed: float | None


def summarize_prices(snapshot: Snapshot) -> PriceSummary:
    return PriceSummary(
        is_sample=snapshot.is_sample,
        priced_building_ids=frozenset(
            estimate.building_id for estimate in snapshot.estimates if estimate.rent_aed_year or estimate.buy_aed
        ),
        median_rent_aed_year=_compute_median(estimate.rent_aed_year for estimate in snapshot.estimates),
        median_buy_aed=_compute_median(estimate.buy_aed for estimate in snapshot.estimates),
    )


def find_rejection_reasons(published: PublishedSnapshot, candidate: PriceSummary) -> list[str]:
    if candidate.is_sample != published.is_sample:
        # Sample prices are no baseline for real ones, so real data always replaces a sample.
        return ["sample data would replace real data"] if candidate.is_sample else []
    reasons = [
        _describe_building_loss(published.priced_building_ids, candidate.priced_building_ids),
        _describe_median_change("yearly rent", published.median_rent_aed_year, candidate.median_rent_aed_year),
        _describe_median_change("buy price", published.median_buy_aed, candidate.median_buy_aed),
    ]
    return [reason for reason in reasons if reason]


def _compute_median(amounts: Iterable[int | None]) -> float | None:
    known_amounts = [amount for amount in amounts if amount]
    return median(known_amounts) if known_amounts else None


def _describe_building_loss(published_ids: list[str], candidate_ids: frozenset[str]) -> str | None:
    lost_count = len(set(published_ids) - candidate_ids)
    if lost_count <= MAX_LOST_BUILDING_SHARE * len(published_ids):
        return None
    return f"{lost_count:,} of {len(published_ids):,} priced buildings are lost (limit {MAX_LOST_BUILDING_SHARE:.0%})"


def _describe_median_change(label: str, published_median: float | None, candidate_median: float | None) -> str | None:
    if published_median is None:
        return None
    if candidate_median is None:
        return f"no building has a {label} any more"
    change_share = (candidate_median - published_median) / published_median
    if abs(change_share) <= MAX_MEDIAN_CHANGE_SHARE:
        return None
    return (
        f"the median {label} moves {change_share:+.1%}, from AED {published_median:,.0f} "
        f"to {candidate_median:,.0f} (limit {MAX_MEDIAN_CHANGE_SHARE:.0%})"
    )
