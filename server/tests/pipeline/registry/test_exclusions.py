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
    ("row", "reason"),
    [
        (BULK_SALE | {"property_sub_type_en": "Hotel Apartment"}, "not_apartment"),
        (BULK_SALE | {"property_sub_type_en": ""}, "not_apartment"),
        (BULK_RENT | {"ejari_property_type_en": "Villa"}, "not_apartment"),
        (BULK_RENT | {"ejari_property_sub_type_en": "Room in labor Camp"}, "not_apartment"),
        (PORTAL_RENT | {"PROP_SUB_TYPE_EN": "Labor Camps"}, "not_apartment"),
        (ADREC_SALE | {"Property Type": "villa"}, "not_apartment"),
        (AJMAN_TOTAL | {"unit_type_english": "Shop"}, "not_apartment"),
        (BULK_SALE | {"trans_group_en": "Mortgages"}, "mortgage"),
        (PORTAL_SALE | {"GROUP_EN": "Gifts"}, "gift"),
        (BULK_SALE | {"procedure_name_en": "Lease to Own Registration"}, "not_market_sale"),
        (ADREC_SALE | {"Sale Application Type": "court-mandated"}, "not_market_sale"),
        (PORTAL_SALE | {"PROCEDURE_AREA": "37.75"}, "partial_share"),
        (ADREC_SALE | {"Property Sold Share": "0.5000"}, "partial_share"),
        (BULK_SALE | {"procedure_area": "9.44"}, "partial_share"),
        (BULK_RENT | {"no_of_prop": "3"}, "multiple_properties"),
        (BULK_RENT | {"line_number": "2"}, "multiple_properties"),
        (PORTAL_RENT | {"TOTAL_PROPERTIES": "2"}, "multiple_properties"),
        (BULK_SALE | {"area_name_en": " "}, "missing_area"),
        (BULK_SALE | {"actual_worth": "1"}, "invalid_amount"),
        (BULK_RENT | {"annual_amount": "null"}, "invalid_amount"),
        (AJMAN_TOTAL | {"sales_count": "0"}, "invalid_amount"),
        (BULK_SALE | {"instance_date": "1416-07-02"}, "invalid_date"),
        (BULK_SALE | {"instance_date": "2026-02-30"}, "invalid_date"),
        (BULK_RENT | {"contract_start_date": "2026-09-30"}, "after_export_date"),
        (OPERATOR_RECORD | {"date": "2205-01-01"}, "after_export_date"),
    ],
)
def test_counts_an_excluded_row_under_its_reason(read_rows, row, reason):
    result = read_rows([row])

    assert (result.records, result.exclusion_counts) == ([], {reason: 1})


def test_keeps_a_whole_unit_that_is_slightly_below_its_remeasured_area(read_rows):
    assert len(read_rows([PORTAL_SALE | {"PROCEDURE_AREA": "74.1"}]).records) == 1


def test_keeps_a_deal_with_an_implausible_size_and_clears_the_size(read_rows):
    result = read_rows([BULK_SALE | {"transaction_id": size, "procedure_area": size} for size in ["0", "1", "41253"]])

    assert result.get_column("size_sqm") == [None, None, None]


def test_accepts_a_contract_once_a_later_export_reaches_its_start_date(read_rows):
    january = PORTAL_RENT | {"REGISTRATION_DATE": "2026-01-20", "START_DATE": "2026-03-01"}

    result = read_rows([january], [PORTAL_RENT])

    assert result.get_column("date") == [date(2026, 3, 1), date(2026, 3, 25)]
