import csv
import random
from datetime import date, timedelta
from pathlib import Path

import pytest

from burjlens.pipeline.backtest import DEFAULT_CUTOFFS, run_backtest
from burjlens.pipeline.backtest.cases import Method, load_cases
from burjlens.pipeline.backtest.scoring import compute_median_error, compute_range_coverage, predict_cases
from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.estimation import estimate_prices
from burjlens.pipeline.estimation.rounding import round_amount
from burjlens.pipeline.registry import read_registry
from tests.pipeline.estimation.records_table import (
    NEWEST_DATE,
    OTHER_TOWER,
    TOWER_LINKS,
    create_building,
    create_connection,
    create_sale,
    create_sales,
)

REAL_REGISTRY_DIRECTORY = Path(__file__).parents[5] / "shared/data/uae/registry"
CUTOFF = NEWEST_DATE + timedelta(days=1)


def create_later_sales(amount_aed, count, **overrides):
    """One deal a day, starting on the cutoff."""
    return create_sales(amount_aed, count, age_days=-count, **overrides)


def create_varied_sales():
    generator = random.Random(3)
    return [create_sale(generator.uniform(1e6, 2e6), age, size_sqm=generator.uniform(60, 90)) for age in range(400)]


def predict_records(records):
    return predict_cases(create_connection(records), [CUTOFF])


@pytest.fixture
def data_directory(tmp_path):
    (tmp_path / "registry").mkdir()
    with (tmp_path / "registry/sales.csv").open("w", newline="") as file:
        file.write("emirate,record_type,date,area,project,building,bedrooms,size_sqm,amount_aed,record_count,source\n")
        csv.writer(file, lineterminator="\n").writerows(
            ["DXB", "sale", sale["date"], sale["area"], "Gate", "Gate 1", 1, 75, sale["amount_aed"], 1, "Test"]
            for sale in create_sales(1_100_000, 10) + create_later_sales(1_000_000, 5)
        )
    return tmp_path


def test_records_from_the_cutoff_on_do_not_change_the_prediction():
    [low] = predict_records(create_varied_sales() + create_later_sales(1_000_000, 5)).predictions
    [high] = predict_records(create_varied_sales() + create_later_sales(3_000_000, 200, size_sqm=150)).predictions

    assert (low.estimate, low.case.baselines_aed) == (high.estimate, high.case.baselines_aed)


def test_prediction_equals_the_snapshot_built_from_the_earlier_records():
    [row] = estimate_prices(create_connection(create_varied_sales()), [create_building()], TOWER_LINKS).estimates

    [prediction] = predict_records(create_varied_sales() + create_later_sales(1_000_000, 5)).predictions

    assert round_amount(prediction.estimate.amount_aed) == row.buy_aed


def test_case_needs_five_ready_sales():
    later_sales = create_later_sales(1_000_000, 4) + create_later_sales(1_000_000, 9, is_off_plan=True)

    assert load_cases(create_connection(create_sales(1_000_000, 10) + later_sales), CUTOFF) == []


def test_case_covers_three_months():
    connection = create_connection(create_sales(1_000_000, 10) + create_later_sales(1_000_000, 200))

    [case] = load_cases(connection, CUTOFF)

    assert len(case.amounts_aed) == (date(2021, 10, 1) - CUTOFF).days


def test_baselines_are_medians_of_the_previous_12_months():
    earlier_sales = create_sales(1_000_000, 5) + create_sales(500_000, 30, age_days=365)
    records = earlier_sales + create_sales(2_000_000, 9, **OTHER_TOWER) + create_later_sales(1_000_000, 5)

    [case] = load_cases(create_connection(records), CUTOFF)

    assert (case.baselines_aed[Method.AREA_MEDIAN], case.baselines_aed[Method.OWN_MEDIAN]) == (2_000_000, 1_000_000)


def test_building_without_earlier_sales_is_an_area_fallback():
    result = predict_records(create_sales(1_000_000, 10, **OTHER_TOWER) + create_later_sales(1_000_000, 5))

    assert [prediction.is_area_fallback for prediction in result.predictions] == [True]


def test_case_without_an_estimate_is_counted():
    result = predict_records(create_sales(1_000_000, 2) + create_later_sales(1_000_000, 5))

    assert (result.predictions, result.unestimated_count) == ([], 1)


def test_range_coverage_counts_individual_deals():
    later_sales = create_later_sales(1_000_000, 6) + create_later_sales(2_000_000, 2)

    assert compute_range_coverage(predict_records(create_sales(1_000_000, 10) + later_sales).predictions) == 0.75


def test_run_prints_the_error(data_directory, capsys):
    run_backtest(data_directory, data_directory / "plot.png", [CUTOFF])

    assert "10.00%" in capsys.readouterr().out


def test_run_writes_the_plot(data_directory):
    plot_path = data_directory / "images/plot.png"

    run_backtest(data_directory, plot_path, [CUTOFF])

    assert plot_path.read_bytes().startswith(b"\x89PNG")


def test_cutoff_without_cases_is_named_in_the_error(data_directory):
    with pytest.raises(PipelineError, match="2030-01-01"):
        run_backtest(data_directory, data_directory / "plot.png", [date(2030, 1, 1)])


@pytest.fixture(scope="module")
def real_predictions():
    if not REAL_REGISTRY_DIRECTORY.is_dir():
        pytest.skip("the real registry files are absent")
    with read_registry(REAL_REGISTRY_DIRECTORY) as registry:
        predictions = predict_cases(registry.connection, DEFAULT_CUTOFFS).predictions
    return [prediction for prediction in predictions if not prediction.is_area_fallback]


@pytest.mark.parametrize(("record_type", "max_error"), [("sale", 0.043), ("rent", 0.052)])
def test_error_on_real_records_meets_its_target(real_predictions, record_type, max_error):
    predictions = [prediction for prediction in real_predictions if prediction.case.record_type == record_type]

    assert compute_median_error(predictions, Method.ESTIMATE) <= max_error


@pytest.mark.parametrize("record_type", ["sale", "rent"])
def test_range_holds_75_to_85_percent_of_real_deals(real_predictions, record_type):
    predictions = [prediction for prediction in real_predictions if prediction.case.record_type == record_type]

    assert 0.75 <= compute_range_coverage(predictions) <= 0.85
