"""Combines the rent and sale estimates into the snapshot's rows."""

from dataclasses import dataclass
from functools import cache

from duckdb import DuckDBPyConnection

from burjlens.pipeline.estimation.deals import RecordType, find_newest_date
from burjlens.pipeline.estimation.estimator import Estimate, Estimator
from burjlens.pipeline.estimation.rounding import SQFT_PER_SQM, compute_gross_yield_pct, round_amount
from burjlens.pipeline.estimation.scopes import OWN_LEVELS, Scope, create_area_scopes, create_building_scopes
from burjlens.pipeline.links import RegistryLinks
from burjlens.snapshots.schemas import (
    AreaEstimate,
    Bedroom,
    Building,
    Emirate,
    PriceEstimate,
    PriceFigures,
    PriceStatistics,
)

# The bedroom counts that can fill each row, in order of preference.
ROW_BEDROOM_COUNTS = {Bedroom.STUDIO_1BR: (1, 0), Bedroom.BR2: (2,), Bedroom.BR3: (3,)}

YIELD_LIMITS_PCT = (1.5, 15)
# Narrower, because an area's deals may have little in common with a building that has its own records.
AREA_FALLBACK_YIELD_LIMITS_PCT = (3, 11)


@dataclass(frozen=True)
class PriceTables:
    estimates: list[PriceEstimate]
    area_estimates: list[AreaEstimate]


def estimate_prices(connection: DuckDBPyConnection, buildings: list[Building], links: RegistryLinks) -> PriceTables:
    """Estimates every building and area from the `records` table, as of its newest record."""
    as_of = find_newest_date(connection)
    if as_of is None:
        return PriceTables([], [])

    @cache
    def create_estimator(emirate: Emirate) -> Estimator:
        return Estimator(connection, emirate, as_of)

    @cache
    def estimate_scope(scope: Scope) -> list[PriceFigures]:
        return _estimate_rows(create_estimator(scope.emirate), scope)

    return PriceTables(
        estimates=[
            PriceEstimate(building_id=building_id, **dict(figures))
            for building_id, scope in create_building_scopes(buildings, links).items()
            for figures in estimate_scope(scope)
        ],
        area_estimates=[
            AreaEstimate(area_id=area_id, **dict(figures))
            for area_id, scope in create_area_scopes(links).items()
            for figures in estimate_scope(scope)
        ],
    )


def _estimate_rows(estimator: Estimator, scope: Scope) -> list[PriceFigures]:
    rows = []
    for bedroom, bedroom_counts in ROW_BEDROOM_COUNTS.items():
        for bedroom_count in bedroom_counts:
            rent = estimator.estimate_amount(scope, RecordType.RENT, bedroom_count)
            sale = estimator.estimate_amount(scope, RecordType.SALE, bedroom_count)
            if rent and sale:
                rent, sale = _drop_implausible_figure(scope, rent, sale)
            if rent or sale:
                rows.append(_create_figures(bedroom, bedroom_count, rent, sale))
                break
    return rows


def _drop_implausible_figure(scope: Scope, rent: Estimate, sale: Estimate) -> tuple[Estimate | None, Estimate | None]:
    """An implausible yield means that the figures describe different apartments, so the weaker one is dropped."""

    def rank_evidence(estimate: Estimate) -> tuple[bool, int]:
        return estimate.aggregation_level in OWN_LEVELS, estimate.sample_size

    weaker = min(rent, sale, key=rank_evidence)
    is_area_fallback = bool(scope.projects or scope.buildings) and weaker.aggregation_level not in OWN_LEVELS
    min_yield_pct, max_yield_pct = AREA_FALLBACK_YIELD_LIMITS_PCT if is_area_fallback else YIELD_LIMITS_PCT
    if min_yield_pct <= 100 * rent.amount_aed / sale.amount_aed <= max_yield_pct:
        return rent, sale
    return (None, sale) if weaker is rent else (rent, None)


def _create_figures(bedroom: Bedroom, bedroom_count: int, rent: Estimate | None, sale: Estimate | None) -> PriceFigures:
    estimates = [estimate for estimate in (sale, rent) if estimate]
    rent_aed_year = round_amount(rent.amount_aed) if rent else None
    buy_aed = round_amount(sale.amount_aed) if sale else None
    sizes_sqft = [estimate.size_sqm * SQFT_PER_SQM for estimate in estimates if estimate.size_sqm]
    return PriceFigures(
        bedroom=bedroom,
        is_studio=bedroom_count == 0,
        rent_aed_year=rent_aed_year,
        buy_aed=buy_aed,
        price_per_sqft_aed=round_amount(sale.amount_aed / sizes_sqft[0]) if sale and sale.size_sqm else None,
        gross_yield_pct=compute_gross_yield_pct(rent_aed_year, buy_aed) if rent_aed_year and buy_aed else None,
        size_sqft=round_amount(sizes_sqft[0]) if sizes_sqft else None,
        sample_size=sum(estimate.sample_size for estimate in estimates),
        as_of=max(estimate.as_of for estimate in estimates),
        rent_statistics=_create_statistics(rent) if rent else None,
        buy_statistics=_create_statistics(sale) if sale else None,
    )


def _create_statistics(estimate: Estimate) -> PriceStatistics:
    return PriceStatistics(
        aggregation_level=estimate.aggregation_level,
        sample_size=estimate.sample_size,
        lower_bound_aed=round_amount(estimate.lower_bound_aed),
        upper_bound_aed=round_amount(estimate.upper_bound_aed),
    )
