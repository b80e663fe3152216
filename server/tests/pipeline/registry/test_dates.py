from datetime import date

import pytest

from burjlens.pipeline.registry import RegistryFormatError
from tests.pipeline.registry.factories import BULK_SALE, OPERATOR_RECORD


def create_records(*dates):
    return [OPERATOR_RECORD | {"date": text} for text in dates]


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-25T11:30:00Z",
        "2026/3/25",
        "20260325",
        "25/03/2026",
        "25.3.26",
        "3/25/2026 1:05 PM",
        "25-Mar-26",
        "Wednesday, March 25th, 2026",
        "46106",
        "٢٥/٠٣/٢٠٢٦",
    ],
)
def test_reads_a_date_spelling(read_rows, text):
    assert read_rows(create_records(text)).get_column("date") == [date(2026, 3, 25)]


@pytest.mark.parametrize(("evidence", "expected"), [("25/03/2026", date(2026, 2, 1)), ("03/25/2026", date(2026, 1, 2))])
def test_takes_the_day_order_from_another_row(read_rows, evidence, expected):
    assert read_rows(create_records("01/02/2026", evidence)).records[0]["date"] == expected


def test_decides_the_day_order_for_each_file(read_rows):
    result = read_rows(create_records("25/03/2026"), create_records("04/26/2026"))

    assert result.get_column("date") == [date(2026, 3, 25), date(2026, 4, 26)]


def test_reads_dubai_pulse_dates_day_first(read_rows):
    assert read_rows([BULK_SALE | {"instance_date": "01-02-2026"}]).get_column("date") == [date(2026, 2, 1)]


def test_rejects_dates_that_fit_both_orders(read_rows):
    with pytest.raises(RegistryFormatError, match=r'^0\.csv: the date "01/02/2026" is ambiguous'):
        read_rows(create_records("01/02/2026"))


def test_rejects_a_file_that_mixes_both_orders(read_rows):
    with pytest.raises(RegistryFormatError, match="dates mix day first"):
        read_rows(create_records("25/03/2026", "03/25/2026"))


def test_does_not_guess_the_order_of_a_date_after_many_iso_dates(read_rows):
    with pytest.raises(RegistryFormatError, match='"01/02/2026"; expected YYYY-MM-DD'):
        read_rows(create_records(*["2026-03-25"] * 10_000, "01/02/2026"))
