"""Invented sales and rent contracts, which follow each district's price level and a common market trend."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random

import numpy as np

from burjlens.pipeline.estimation.rounding import SQFT_PER_SQM
from dev.sample.buildings import SampleBuilding

START_DATE = date(2022, 1, 1)
END_DATE = date(2026, 12, 31)
DAY_COUNT = (END_DATE - START_DATE).days + 1


RENT_SHARE = 0.6

# Indexed by bedroom count. Small units cost and yield more per square foot.
UNIT_SIZES_SQM = [42, 76, 120, 175]
UNIT_WEIGHTS = [2, 4, 3, 2]
UNIT_PRICE_FACTORS = [1.08, 1.0, 0.98, 1.02]
UNIT_YIELD_FACTORS = [1.12, 1.04, 0.97, 0.9]


def interpolate_daily_index(yearly_levels: list[float]) -> list[float]:
    """`yearly_levels` are evenly spaced from START_DATE to END_DATE."""
    days = np.linspace(0, DAY_COUNT - 1, len(yearly_levels))
    return [float(level) for level in np.interp(range(DAY_COUNT), days, yearly_levels)]


PRICE_INDEX = interpolate_daily_index([0.64, 0.72, 0.83, 0.93, 0.99, 1.0])
RENT_INDEX = interpolate_daily_index([0.6, 0.72, 0.86, 0.97, 1.02, 1.0])


@dataclass(frozen=True, slots=True)
class SampleRecord:
    building: SampleBuilding
    is_rent: bool
    date: date
    bedroom_count: int
    size_sqm: float
    amount_aed: int


def generate_records(building: SampleBuilding, random: Random) -> Iterator[SampleRecord]:
    district = building.district
    if district.price_per_sqft_aed is None or district.yield_pct is None:
        return
    price_per_sqm_aed = district.price_per_sqft_aed * SQFT_PER_SQM * building.price_factor
    # Rents vary less than prices between buildings, so an expensive building yields less.
    rental_yield = district.yield_pct / 100 * building.price_factor**-0.25 * random.uniform(0.95, 1.05)
    size_factor = random.uniform(0.94, 1.06)
    unit_mix = [min(count, district.max_bedroom_count) for count in building.bedroom_counts]

    for bedroom_count in random.choices(unit_mix, [UNIT_WEIGHTS[count] for count in unit_mix], k=building.record_count):
        # An exponent below 1 makes deals more frequent towards END_DATE.
        day_index = int(DAY_COUNT * random.random() ** 0.65)
        size_sqm = round(UNIT_SIZES_SQM[bedroom_count] * size_factor * random.uniform(0.92, 1.08), 2)
        value_aed = size_sqm * price_per_sqm_aed * UNIT_PRICE_FACTORS[bedroom_count] * random.lognormvariate(0, 0.07)
        is_rent = random.random() < RENT_SHARE
        if is_rent:
            amount_aed = value_aed * rental_yield * UNIT_YIELD_FACTORS[bedroom_count] * RENT_INDEX[day_index]
        else:
            amount_aed = value_aed * PRICE_INDEX[day_index]
        yield SampleRecord(
            building=building,
            is_rent=is_rent,
            date=START_DATE + timedelta(days=day_index),
            bedroom_count=bedroom_count,
            size_sqm=size_sqm,
            amount_aed=int(round(amount_aed, -2)),
        )
