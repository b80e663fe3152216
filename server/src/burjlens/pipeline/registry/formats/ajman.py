"""Ajman's open data set of quarterly sales totals."""

from burjlens.pipeline.registry.casts import ColumnType
from burjlens.pipeline.registry.exclusions import Exclusion
from burjlens.pipeline.registry.formats.base import RegistryFormat

AJMAN_SALES = RegistryFormat(
    name="Ajman sales",
    signature_columns=frozenset({"total_sales_values_in_aed"}),
    required_columns={
        "year": ColumnType.COUNT,
        "quarter": ColumnType.LABEL,
        "unit_type_english": ColumnType.LABEL,
        "rooms_count": ColumnType.LABEL,
        "district_english": ColumnType.TEXT,
        "project_name_english": ColumnType.TEXT,
        "sales_count": ColumnType.COUNT,
        "total_sales_values_in_aed": ColumnType.AMOUNT,
    },
    fields={
        "emirate": "'AJM'",
        "source": "'Ajman Department of Land and Real Estate Regulation'",
        "record_type": "'sale'",
        # The middle of the quarter.
        "date": r"""CASE
            WHEN regexp_full_match(quarter, '(q|quarter)? ?[1-4](\.0+)?')
                THEN try(make_date(year::INTEGER, 3 * regexp_extract(quarter, '[1-4]')::INTEGER - 1, 15))
            ELSE raise_invalid_value('quarter', quarter, '1 to 4, or Q1 to Q4')
        END""",
        "area": "district_english",
        "project": "project_name_english",
        "bedroom_count": "parse_bedroom_count(rooms_count)",
        "amount_aed": "total_sales_values_in_aed / nullif(sales_count, 0)",
        "is_average": "true",
        "record_count": "sales_count",
    },
    exclusions={
        Exclusion.NOT_APARTMENT: """
            NOT regexp_full_match(coalesce(unit_type_english, ''), '(residential )?(apartment|flat|studio)s?')
        """,
        # The publisher does not document whether 0 is a studio or a missing value.
        Exclusion.UNKNOWN_BEDROOMS: """
            rooms_count IS DISTINCT FROM 'studio' AND coalesce(parse_bedroom_count(rooms_count), 0) = 0
        """,
    },
)
