from datetime import date

import pytest

from tests.pipeline.registry.factories import (
    ADREC_SALE,
    AJMAN_TOTAL,
    BULK_RENT,
    BULK_SALE,
    OPERATOR_RECORD,
    PORTAL_RENT,
    PORTAL_SALE,
)


@pytest.mark.parametrize(
    "row", [BULK_SALE, BULK_RENT, PORTAL_SALE, PORTAL_RENT, ADREC_SALE, AJMAN_TOTAL, OPERATOR_RECORD]
)
def test_counts_a_file_that_is_imported_twice_once(read_rows, row):
    assert len(read_rows([row], [row]).records) == 1


def test_keeps_the_latest_load_of_a_repeated_id(read_rows):
    revised = BULK_SALE | {"actual_worth": "1600000", "load_timestamp": "2026-10-05T06:00:00.000Z"}

    result = read_rows([revised, BULK_SALE])

    assert (result.get_column("amount_aed"), result.exclusion_counts) == ([1_600_000], {"duplicate": 1})


def test_keeps_equal_sales_with_different_ids(read_rows):
    assert len(read_rows([BULK_SALE, BULK_SALE | {"transaction_id": "1-11-2026-2"}]).records) == 2


def test_keeps_identical_rows_without_ids_from_the_file_that_has_most(read_rows):
    assert len(read_rows([ADREC_SALE] * 3, [ADREC_SALE] * 2).records) == 3


def test_recognizes_a_duplicate_in_another_spelling(read_rows):
    resaved = OPERATOR_RECORD | {"date": "25/03/2026", "amount_aed": "1,500,000", "area": "AL KHAN"}

    assert len(read_rows([OPERATOR_RECORD], [resaved]).records) == 1


def test_replaces_a_published_average_with_the_later_file(read_rows):
    average = OPERATOR_RECORD | {"record_count": ""}

    assert read_rows([average], [average | {"amount_aed": "1550000"}]).get_column("amount_aed") == [1_550_000]


def test_uses_the_portal_only_outside_the_period_of_the_bulk_file(read_rows):
    bulk_sales = [BULK_SALE | {"transaction_id": "1-11-2026-0", "instance_date": "2026-01-01"}, BULK_SALE]
    portal_sales = [
        PORTAL_SALE | {"TRANSACTION_NUMBER": "11-2-2026", "INSTANCE_DATE": "2026-02-10"},
        PORTAL_SALE | {"TRANSACTION_NUMBER": "11-3-2026", "INSTANCE_DATE": "2026-04-10"},
    ]

    result = read_rows(bulk_sales, portal_sales)

    assert result.get_column("date") == [date(2026, 1, 1), date(2026, 3, 25), date(2026, 4, 10)]
    assert result.exclusion_counts == {"overlapping_format": 1}


def test_counts_once_a_sale_that_the_portal_dates_just_after_the_bulk_period(read_rows):
    same_sale = PORTAL_SALE | {"INSTANCE_DATE": "2026-03-28"}
    other_sale = same_sale | {"TRANSACTION_NUMBER": "11-2-2026", "TRANS_VALUE": "1400000"}

    assert read_rows([BULK_SALE], [same_sale, other_sale]).get_column("amount_aed") == [1_500_000, 1_400_000]


def test_prefers_bulk_rents_to_portal_rents_for_one_period(read_rows):
    assert read_rows([BULK_RENT], [PORTAL_RENT]).exclusion_counts == {"overlapping_format": 1}


def test_does_not_let_a_period_cover_another_emirate_or_record_type(read_rows):
    assert len(read_rows([BULK_SALE], [PORTAL_RENT], [OPERATOR_RECORD]).records) == 3
