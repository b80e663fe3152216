import random

import pytest

from burjlens.pipeline.estimation import PriceTables, estimate_prices
from burjlens.snapshots.schemas import AggregationLevel, Bedroom, Emirate
from tests.pipeline.estimation.records_table import (
    AREA_ID,
    AREA_ONLY_LINKS,
    NEWEST_DATE,
    OTHER_TOWER,
    TOWER_LINKS,
    create_building,
    create_connection,
    create_links,
    create_rents,
    create_sale,
    create_sales,
)

AVERAGE = {"is_average": True, "record_count": None, "size_sqm": None, "project": None}


def estimate_tables(records, links=TOWER_LINKS):
    return estimate_prices(create_connection(records), [create_building()], links)


def estimate_row(records, links=TOWER_LINKS, bedroom=Bedroom.STUDIO_1BR):
    return next((row for row in estimate_tables(records, links).estimates if row.bedroom is bedroom), None)


class TestFigures:
    @pytest.mark.parametrize(("rent", "price", "expected"), [(120_000, 1_500_000, 8.00), (122_500, 2_000_000, 6.13)])
    def test_yield_rounds_half_up(self, rent, price, expected):
        row = estimate_row(create_rents(rent, 10) + create_sales(price, 10))

        assert (row.rent_aed_year, row.buy_aed, row.gross_yield_pct) == (rent, price, expected)

    def test_yield_follows_from_the_rounded_figures(self):
        row = estimate_row(create_rents(120_200, 10) + create_sales(1_498_000, 10))

        assert row.gross_yield_pct == 8.00

    def test_size_and_price_per_sqft_are_converted_from_square_metres(self):
        row = estimate_row(create_sales(1_500_000, 10, size_sqm=92.903))

        assert (row.size_sqft, row.price_per_sqft_aed) == (1_000, 1_500)

    def test_sales_without_a_size_give_a_price_but_no_price_per_sqft(self):
        row = estimate_row(create_sales(1_500_000, 10, size_sqm=None))

        assert (row.buy_aed, row.price_per_sqft_aed) == (1_500_000, None)

    def test_date_is_that_of_the_newest_record(self):
        assert estimate_row(create_sales(1_500_000, 10)).as_of == NEWEST_DATE

    def test_result_does_not_depend_on_the_order_of_records(self):
        generator = random.Random(1)
        records = [create_sale(generator.uniform(1e6, 2e6), generator.randrange(90)) for _ in range(200)]

        assert estimate_tables(records) == estimate_tables(records[::-1])


class TestAggregationLevel:
    def test_price_comes_from_the_building_and_rent_from_its_project(self):
        row = estimate_row(create_rents(100_000, 12) + create_sales(1_500_000, 7))

        assert (row.buy_statistics.aggregation_level, row.buy_statistics.sample_size) == (AggregationLevel.BUILDING, 7)
        assert (row.rent_statistics.aggregation_level, row.rent_statistics.sample_size) == (
            AggregationLevel.PROJECT,
            12,
        )

    def test_rents_that_name_the_building_are_building_level(self):
        row = estimate_row(create_rents(100_000, 5, building="Gate 1"))

        assert row.rent_statistics.aggregation_level is AggregationLevel.BUILDING

    def test_building_without_sales_takes_its_projects(self):
        row = estimate_row(create_sales(1_500_000, 10, building="Gate 2"))

        assert (row.buy_aed, row.buy_statistics.aggregation_level) == (1_500_000, AggregationLevel.PROJECT)

    def test_unlinked_building_takes_its_areas_figure(self):
        tables = estimate_tables(create_sales(1_500_000, 10), AREA_ONLY_LINKS)

        [row], [area_row] = tables.estimates, tables.area_estimates
        assert (row.buy_aed, row.buy_statistics.aggregation_level) == (1_500_000, AggregationLevel.AREA)
        assert (area_row.area_id, area_row.buy_aed) == (AREA_ID, 1_500_000)

    def test_every_link_of_a_building_contributes(self):
        records = create_sales(1_500_000, 2) + create_sales(1_500_000, 2, building="Gate One")

        row = estimate_row(records, create_links(("Gate 1", "Gate"), ("Gate One", "Gate")))

        assert (row.buy_statistics.aggregation_level, row.buy_statistics.sample_size) == (AggregationLevel.BUILDING, 4)

    def test_building_of_the_same_name_in_another_area_does_not_contribute(self):
        row = estimate_row(create_sales(1_500_000, 5) + create_sales(600_000, 30, area="Al Warsan First"))

        assert row.buy_aed == 1_500_000


class TestPooling:
    def test_large_sample_outweighs_the_other_tower_of_its_project(self):
        row = estimate_row(create_sales(1_000_000, 30) + create_sales(2_000_000, 60, building="Gate 2"))

        assert row.buy_aed == pytest.approx(1_000_000, rel=0.01)

    def test_single_sale_is_pooled_with_the_project(self):
        row = estimate_row(create_sales(1_000_000, 1) + create_sales(1_400_000, 30, building="Gate 2"))

        assert 1_100_000 < row.buy_aed < 1_300_000

    def test_premium_of_other_bedroom_types_carries_over(self):
        area = create_sales(1_000_000, 60, **OTHER_TOWER) + create_sales(2_000_000, 60, bedroom_count=2, **OTHER_TOWER)
        own = create_sales(1_500_000, 20) + create_sales(5_000_000, 5, bedroom_count=2, is_off_plan=True)

        assert estimate_row(area + own, bedroom=Bedroom.BR2).buy_aed == pytest.approx(3_000_000, rel=0.02)

    def test_area_rent_is_lowered_for_a_building_that_sells_below_its_area(self):
        area = create_sales(1_500_000, 60, **OTHER_TOWER) + create_rents(100_000, 60, project="Quay")

        row = estimate_row(area + create_sales(1_000_000, 20))

        assert 75_000 < row.rent_aed_year < 85_000


class TestExcludedRecords:
    def test_outliers_do_not_move_the_estimate(self):
        records = [*create_sales(1_500_000, 10), create_sale(4_000_000), create_sale(600_000, age_days=1)]

        assert estimate_row(records).buy_aed == 1_500_000

    def test_contracts_for_a_whole_floor_are_ignored_even_as_the_projects_majority(self):
        records = create_rents(100_000, 40, project="Quay") + create_rents(100_000, 5) + create_rents(2_000_000, 15)

        assert estimate_row(records).rent_aed_year == 100_000

    def test_many_sales_on_one_day_weigh_as_one(self):
        records = create_sales(1_500_000, 10) + [create_sale(1_000_000)] * 12

        assert estimate_row(records).buy_aed == pytest.approx(1_500_000, rel=0.01)

    def test_off_plan_sales_do_not_move_an_areas_price(self):
        records = create_sales(1_000_000, 10) + create_sales(2_000_000, 100, is_off_plan=True, size_sqm=60)

        assert estimate_row(records, AREA_ONLY_LINKS).buy_aed == 1_000_000

    def test_renewals_do_not_move_the_rent(self):
        records = create_rents(100_000, 10) + create_rents(70_000, 50, is_renewal=True)

        assert estimate_row(records).rent_aed_year == 100_000


class TestMissingFigures:
    def test_no_records_give_empty_tables(self):
        assert estimate_tables([]) == PriceTables([], [])

    def test_only_off_plan_sales_give_no_figure(self):
        assert estimate_row(create_sales(2_000_000, 100, is_off_plan=True)) is None

    def test_two_sales_are_insufficient(self):
        assert estimate_row(create_sales(1_500_000, 2)) is None

    def test_area_without_a_deal_in_the_last_year_is_too_old(self):
        records = create_sales(1_500_000, 30, age_days=400) + create_sales(900_000, 10, area="Al Warsan First")

        assert estimate_row(records) is None

    def test_building_in_an_emirate_without_records_has_no_figure(self):
        connection = create_connection(create_sales(1_500_000, 10))

        assert estimate_prices(connection, [create_building(Emirate.SHJ)], TOWER_LINKS).estimates == []

    def test_bedroom_type_that_the_building_lacks_is_not_taken_from_the_area(self):
        records = create_sales(1_500_000, 20) + create_sales(4_000_000, 20, bedroom_count=3, **OTHER_TOWER)

        assert estimate_row(records, bedroom=Bedroom.BR3) is None

    def test_area_rent_that_gives_an_implausible_yield_is_dropped(self):
        row = estimate_row(create_sales(800_000, 20) + create_rents(100_000, 50, project="Quay"))

        assert (row.buy_aed, row.rent_aed_year, row.gross_yield_pct) == (800_000, None, None)

    def test_high_yield_from_own_records_is_kept(self):
        assert estimate_row(create_sales(800_000, 20) + create_rents(100_000, 50)).gross_yield_pct == 12.5


class TestStudioRow:
    def test_studios_fill_the_row_without_one_bedroom_figures(self):
        row = estimate_row(create_sales(700_000, 10, bedroom_count=0))

        assert (row.is_studio, row.buy_aed) == (True, 700_000)

    def test_studio_rent_is_not_paired_with_a_one_bedroom_price(self):
        row = estimate_row(create_sales(1_000_000, 10) + create_rents(55_000, 10, bedroom_count=0))

        assert (row.is_studio, row.buy_aed, row.rent_aed_year) == (False, 1_000_000, None)


class TestPublishedAverages:
    def test_one_average_with_an_unknown_count_is_sufficient(self):
        row = estimate_row(create_rents(60_000, 1, **AVERAGE), AREA_ONLY_LINKS)

        assert (row.rent_aed_year, row.rent_statistics.sample_size) == (60_000, 1)

    def test_averages_weigh_by_their_counts(self):
        average = {"is_average": True, "building": None, "size_sqm": None}
        records = [
            create_sale(400_000, record_count=40, **average),
            create_sale(700_000, record_count=2, project="Quay", **average),
        ]

        row = estimate_row(records, AREA_ONLY_LINKS)

        assert (row.buy_aed, row.buy_statistics.sample_size) == (400_000, 42)

    def test_similar_averages_do_not_narrow_the_range(self):
        statistics = estimate_row(create_rents(60_000, 24, **AVERAGE), AREA_ONLY_LINKS).rent_statistics

        assert statistics.lower_bound_aed < 48_000
        assert statistics.upper_bound_aed > 75_000


class TestMarketMovement:
    @pytest.mark.parametrize("yearly_factor", [1.25, 0.8])
    def test_old_sales_are_brought_to_current_prices(self, yearly_factor):
        area = [create_sale(1_000_000 * yearly_factor ** (-age / 365), age, **OTHER_TOWER) for age in range(500)]
        own = create_sales(2_000_000 / yearly_factor, 20, age_days=355)

        assert estimate_row(area + own).buy_aed == pytest.approx(2_000_000, rel=0.03)

    def test_change_in_the_mix_of_buildings_is_not_a_market_movement(self):
        records = create_sales(1_000_000, 200, age_days=100) + create_sales(2_000_000, 200, **OTHER_TOWER)

        assert estimate_row(records).buy_aed == 1_000_000

    def test_area_follows_its_own_movement(self):
        stable_areas = [sale for area in "ABC" for sale in create_sales(1_000_000, 500, area=area)]
        rising_area = [create_sale(1_000_000 * 1.3 ** (-age / 365), age, **OTHER_TOWER) for age in range(500)]
        own = create_sales(2_000_000 / 1.3, 20, age_days=355)

        assert estimate_row(stable_areas + rising_area + own).buy_aed == pytest.approx(2_000_000, rel=0.04)

    def test_range_holds_about_80_percent_of_deals(self):
        generator = random.Random(2)
        prices = [1_500_000 * generator.lognormvariate(0, 0.2) for _ in range(1_000)]
        records = [create_sale(price, index % 700) for index, price in enumerate(prices)]

        statistics = estimate_row(records).buy_statistics

        assert 750 <= sum(statistics.lower_bound_aed <= price <= statistics.upper_bound_aed for price in prices) <= 850
