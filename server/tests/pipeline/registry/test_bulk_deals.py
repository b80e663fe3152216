from tests.pipeline.registry.factories import BULK_RENT, BULK_SALE, OPERATOR_RECORD

SIZES_SQM = [50, 60, 75, 90, 120]


def create_sales(sizes_and_prices, **columns):
    return [
        BULK_SALE | {"transaction_id": index, "procedure_area": size, "actual_worth": price} | columns
        for index, (size, price) in enumerate(sizes_and_prices)
    ]


def create_rents(amounts):
    return [BULK_RENT | {"contract_id": index, "annual_amount": amount} for index, amount in enumerate(amounts)]


def test_excludes_rows_that_repeat_the_total_of_one_contract(read_rows):
    result = read_rows(create_rents([98_000, 100_000, 102_000, 200_000, 200_000]))

    assert result.get_column("amount_aed") == [98_000, 100_000, 102_000]
    assert result.exclusion_counts == {"bulk_deal": 2}


def test_keeps_equal_rents_at_the_usual_rate(read_rows):
    assert read_rows(create_rents([100_000] * 8)).exclusion_counts == {}


def test_leaves_a_single_outlier_to_the_estimator(read_rows):
    assert read_rows(create_rents([98_000, 100_000, 102_000, 300_000])).exclusion_counts == {}


def test_excludes_a_total_that_is_divided_equally(read_rows):
    assert read_rows(create_sales((size, 900_000) for size in SIZES_SQM)).exclusion_counts == {"bulk_deal": 5}


def test_excludes_a_total_that_is_divided_by_size(read_rows):
    assert read_rows(create_sales((size, 12_345 * size) for size in SIZES_SQM)).exclusion_counts == {"bulk_deal": 5}


def test_excludes_twenty_ready_sales_of_one_building_on_one_day(read_rows):
    sales = create_sales((50 + 5 * index, 900_000 + 70_000 * index) for index in range(20))

    assert read_rows(sales).exclusion_counts == {"bulk_deal": 20}


def test_keeps_an_off_plan_launch_at_one_rate(read_rows):
    sales = create_sales([(size, 12_345 * size) for size in SIZES_SQM], procedure_name_en="Sell - Pre registration")

    assert read_rows(sales).exclusion_counts == {}


def test_takes_operator_rows_as_given(read_rows):
    assert read_rows([OPERATOR_RECORD | {"size_sqm": size} for size in SIZES_SQM]).exclusion_counts == {}
