from burjlens.pipeline.estimation import compute_history
from burjlens.snapshots.schemas import AggregationLevel, History, HistoryMetric
from tests.pipeline.estimation.records_table import (
    AREA_ID,
    AREA_ONLY_LINKS,
    BUILDING_ID,
    TOWER_LINKS,
    create_building,
    create_connection,
    create_rents,
    create_sale,
    create_sales,
)

# The newest date is the last day of 2021-Q2.
Q1_AGE_DAYS = 91
Q4_AGE_DAYS = 181
SQM_PER_1000_SQFT = 92.903


def create_history(records, links=TOWER_LINKS):
    return compute_history(create_connection(records), [create_building()], links)


def get_points(series):
    return [(point.quarter, point.value_aed, point.sample_size) for point in series.points]


def test_price_per_sqft_is_the_median_of_each_quarter_oldest_first():
    records = [create_sale(price, size_sqm=SQM_PER_1000_SQFT) for price in (1_400_000, 1_500_000, 1_900_000)]
    records += create_sales(1_200_000, 4, Q1_AGE_DAYS, size_sqm=SQM_PER_1000_SQFT)

    [series] = create_history(records).buildings[BUILDING_ID]

    assert (series.metric, series.aggregation_level) == (HistoryMetric.PRICE_PER_SQFT, AggregationLevel.BUILDING)
    assert get_points(series) == [("2021-Q1", 1_200, 4), ("2021-Q2", 1_500, 3)]


def test_each_bedroom_count_has_its_own_rent_series():
    records = create_rents(60_000, 120, bedroom_count=0) + create_rents(150_000, 120, bedroom_count=2)

    series = create_history(records).buildings[BUILDING_ID]

    assert [(item.bedroom_count, item.points[-1].value_aed) for item in series] == [(0, 60_000), (2, 150_000)]


def test_quarter_with_an_insufficient_sample_has_no_point():
    records = create_rents(90_000, 3) + create_rents(85_000, 2, Q1_AGE_DAYS) + create_rents(80_000, 3, Q4_AGE_DAYS)

    [series] = create_history(records).buildings[BUILDING_ID]

    assert get_points(series) == [("2020-Q4", 80_000, 3), ("2021-Q2", 90_000, 3)]


def test_off_plan_sales_and_renewals_have_no_history():
    records = create_sales(2_000_000, 120, is_off_plan=True) + create_rents(70_000, 120, is_renewal=True)

    assert create_history(records) == History(buildings={}, areas={})


def test_building_with_few_quarters_takes_its_projects_series():
    records = create_sales(1_000_000, 100) + create_sales(1_000_000, 500, building="Gate 2")

    [series] = create_history(records).buildings[BUILDING_ID]

    assert series.aggregation_level is AggregationLevel.PROJECT


def test_unlinked_building_has_only_its_areas_history():
    history = create_history(create_sales(1_000_000, 120), AREA_ONLY_LINKS)

    assert (list(history.buildings), list(history.areas)) == ([], [AREA_ID])


def test_published_averages_form_a_series():
    average = {"is_average": True, "record_count": None, "project": None}
    records = create_rents(62_000, 1, **average) + create_rents(60_000, 1, Q1_AGE_DAYS, **average)

    [series] = create_history(records).areas[AREA_ID]

    assert get_points(series) == [("2021-Q1", 60_000, 1), ("2021-Q2", 62_000, 1)]


def test_history_covers_the_last_20_quarters():
    [series] = create_history(create_rents(90_000, 2_000)).areas[AREA_ID]

    assert (series.points[0].quarter, len(series.points)) == ("2016-Q3", 20)
