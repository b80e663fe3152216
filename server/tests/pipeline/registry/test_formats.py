from datetime import date

import pytest

from burjlens.pipeline.registry import RegistryFormatError
from tests.pipeline.registry.factories import (
    ADREC_SALE,
    AJMAN_TOTAL,
    BULK_RENT,
    BULK_SALE,
    OPERATOR_RECORD,
    PORTAL_RENT,
    PORTAL_SALE,
)


def test_reads_a_dubai_bulk_sale(read_rows):
    assert read_rows([BULK_SALE]).records == [
        {
            "emirate": "DXB",
            "record_type": "sale",
            "date": date(2026, 3, 25),
            "area": "Marsa Dubai",
            "project": "Harbour Gate",
            "building": "Harbour Gate 1",
            "building_ar": "بوابة الميناء 1",
            "bedroom_count": 1,
            "size_sqm": 75.5,
            "amount_aed": 1_500_000,
            "is_off_plan": False,
            "is_renewal": False,
            "is_average": False,
            "record_count": 1,
            "source": "Dubai Land Department",
        }
    ]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        (BULK_RENT, ("DXB", "rent", date(2026, 3, 25), "Marsa Dubai", "Harbour Gate", 1, 75.5, 120_000)),
        (PORTAL_SALE, ("DXB", "sale", date(2026, 3, 25), "Marsa Dubai", "Harbour Gate", 1, 75.5, 1_500_000)),
        (PORTAL_RENT, ("DXB", "rent", date(2026, 3, 25), "Marsa Dubai", "Harbour Gate", None, 75.5, 120_000)),
        (ADREC_SALE, ("AUH", "sale", date(2026, 3, 25), "Al Reem Island", "Canal Court", 2, 75.5, 1_500_000)),
        (AJMAN_TOTAL, ("AJM", "sale", date(2026, 5, 15), "Al Bustan", "Corniche Court", 2, None, 600_000)),
        (OPERATOR_RECORD, ("SHJ", "sale", date(2026, 3, 25), "Al Khan", "Lagoon Court", 1, 75.5, 1_500_000)),
    ],
)
def test_maps_the_columns_of_the_other_formats(read_rows, row, expected):
    columns = ["emirate", "record_type", "date", "area", "project", "bedroom_count", "size_sqm", "amount_aed"]

    [record] = read_rows([row]).records

    assert tuple(record[name] for name in columns) == expected


@pytest.mark.parametrize(
    ("row", "flag"),
    [
        (BULK_SALE | {"procedure_name_en": "Sell - Pre registration"}, "is_off_plan"),
        (PORTAL_SALE | {"PROCEDURE_EN": "Sell \u2013 Pre registration"}, "is_off_plan"),
        (ADREC_SALE | {"Sale Application Type": "off-plan"}, "is_off_plan"),
        (BULK_RENT | {"contract_reg_type_en": "Renew"}, "is_renewal"),
        (PORTAL_RENT | {"VERSION_EN": "Renewed"}, "is_renewal"),
        (AJMAN_TOTAL, "is_average"),
    ],
)
def test_keeps_and_flags_off_plan_sales_renewals_and_averages(read_rows, row, flag):
    assert read_rows([row]).get_column(flag) == [True]


def test_accepts_every_market_procedure(read_rows):
    procedures = ["Sell", "Delayed Sell", "Sale On Payment Plan"]

    result = read_rows([BULK_SALE | {"transaction_id": name, "procedure_name_en": name} for name in procedures])

    assert len(result.records) == 3


def test_reads_the_portal_studio_type_with_its_trailing_space(read_rows):
    assert read_rows([PORTAL_RENT | {"PROP_SUB_TYPE_EN": "Studio "}]).get_column("bedroom_count") == [0]


def test_treats_the_adrec_project_private_as_no_project(read_rows):
    assert read_rows([ADREC_SALE | {"Project Name": "Private"}]).get_column("project") == [None]


def test_dates_an_ajman_total_in_the_middle_of_its_quarter(read_rows):
    result = read_rows([AJMAN_TOTAL | {"year": "2025", "quarter": value} for value in ["1.0", "Q4"]])

    assert result.get_column("date") == [date(2025, 2, 15), date(2025, 11, 15)]


def test_excludes_an_ajman_total_with_an_unknown_rooms_count(read_rows):
    result = read_rows([AJMAN_TOTAL | {"rooms_count": value} for value in ["0", "", "two", "Duplex"]])

    assert result.exclusion_counts == {"unknown_bedrooms": 4}


def test_treats_an_operator_row_as_an_average_unless_its_record_count_is_1(read_rows):
    result = read_rows([OPERATOR_RECORD | {"record_count": value} for value in ["1", "12", ""]])

    assert [(row["is_average"], row["record_count"]) for row in result.records] == [
        (False, 1),
        (True, 12),
        (True, None),
    ]


@pytest.mark.parametrize(
    ("row", "column", "value"),
    [
        (OPERATOR_RECORD, "emirate", "fujairah"),
        (OPERATOR_RECORD, "record_type", "lease"),
        (OPERATOR_RECORD, "bedrooms", "large"),
        (OPERATOR_RECORD, "record_count", "2.5"),
        (OPERATOR_RECORD, "amount_aed", "1.5m"),
        (OPERATOR_RECORD, "date", "last week"),
        (OPERATOR_RECORD, "source", ""),
        (AJMAN_TOTAL, "quarter", "5"),
    ],
)
def test_rejects_an_unreadable_value_and_names_it(read_rows, row, column, value):
    with pytest.raises(RegistryFormatError, match=f'^0.csv: column {column} has the value "{value}"; expected'):
        read_rows([row | {column: value}])
