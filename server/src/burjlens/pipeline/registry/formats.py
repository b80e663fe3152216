"""The supported formats: how each is recognized, and how its columns map to `staged_rows`."""

from dataclasses import dataclass, field

from burjlens.pipeline.registry.casts import ColumnType
from burjlens.pipeline.registry.exclusions import Exclusion


@dataclass(frozen=True)
class RegistryFormat:
    """Column names are normalized (see `normalize_column_name`). The SQL expressions read the cast columns."""

    name: str
    signature_columns: frozenset[str]
    required_columns: dict[str, ColumnType]
    # SQL expressions by `staged_rows` column. An omitted column takes its default.
    fields: dict[str, str]
    # SQL conditions, tested in order.
    exclusions: dict[Exclusion, str]
    optional_columns: dict[str, ColumnType] = field(default_factory=dict)
    # The publisher is known to write DD-MM-YYYY, so that spelling is never ambiguous.
    has_day_first_dates: bool = False


DUBAI_FIELDS = {"emirate": "'DXB'", "source": "'Dubai Land Department'"}


def get_dubai_sale_exclusions(sub_type_column: str, group_column: str, procedure_column: str) -> dict[Exclusion, str]:
    market_procedures = "'sell', 'sale', 'delayed sell', 'sale on payment plan', 'sell - pre registration'"
    return {
        Exclusion.NOT_APARTMENT: f"{sub_type_column} IS DISTINCT FROM 'flat'",
        Exclusion.MORTGAGE: f"{group_column} LIKE 'mortgage%'",
        Exclusion.GIFT: f"{group_column} LIKE 'gift%'",
        Exclusion.NOT_MARKET_SALE: f"coalesce({procedure_column}, '') NOT IN ({market_procedures})",
    }


DUBAI_BULK_SALES = RegistryFormat(
    name="Dubai bulk sales",
    signature_columns=frozenset({"transaction_id", "actual_worth"}),
    required_columns={
        "transaction_id": ColumnType.TEXT,
        "instance_date": ColumnType.DATE,
        "trans_group_en": ColumnType.LABEL,
        "procedure_name_en": ColumnType.LABEL,
        "property_sub_type_en": ColumnType.LABEL,
        "area_name_en": ColumnType.TEXT,
        "project_name_en": ColumnType.TEXT,
        "building_name_en": ColumnType.TEXT,
        "rooms_en": ColumnType.LABEL,
        "procedure_area": ColumnType.SIZE,
        "actual_worth": ColumnType.AMOUNT,
    },
    optional_columns={"building_name_ar": ColumnType.TEXT, "load_timestamp": ColumnType.DATE},
    fields={
        **DUBAI_FIELDS,
        "record_type": "'sale'",
        "record_id": "transaction_id",
        "date": "instance_date",
        "export_date": "load_timestamp",
        "area": "area_name_en",
        "project": "project_name_en",
        "building": "building_name_en",
        "building_ar": "building_name_ar",
        "bedroom_count": "parse_bedroom_count(rooms_en)",
        "size_sqm": "procedure_area",
        "amount_aed": "actual_worth",
        "is_off_plan": "procedure_name_en = 'sell - pre registration'",
    },
    exclusions=get_dubai_sale_exclusions("property_sub_type_en", "trans_group_en", "procedure_name_en"),
    has_day_first_dates=True,
)

DUBAI_BULK_RENTS = RegistryFormat(
    name="Dubai bulk rents",
    signature_columns=frozenset({"contract_id", "annual_amount"}),
    required_columns={
        "contract_id": ColumnType.TEXT,
        "line_number": ColumnType.COUNT,
        "contract_start_date": ColumnType.DATE,
        "contract_reg_type_en": ColumnType.LABEL,
        "ejari_property_type_en": ColumnType.LABEL,
        "ejari_property_sub_type_en": ColumnType.LABEL,
        "no_of_prop": ColumnType.COUNT,
        "area_name_en": ColumnType.TEXT,
        "project_name_en": ColumnType.TEXT,
        "actual_area": ColumnType.SIZE,
        "annual_amount": ColumnType.AMOUNT,
    },
    optional_columns={"load_timestamp": ColumnType.DATE},
    fields={
        **DUBAI_FIELDS,
        "record_type": "'rent'",
        # A contract with a second line covers several properties and is excluded, so contract_id alone is a key.
        "record_id": "contract_id",
        "date": "contract_start_date",
        "export_date": "load_timestamp",
        "area": "area_name_en",
        "project": "project_name_en",
        "bedroom_count": "if(ejari_property_type_en = 'studio', 0, parse_bedroom_count(ejari_property_sub_type_en))",
        "size_sqm": "actual_area",
        "amount_aed": "annual_amount",
        "is_renewal": "contract_reg_type_en LIKE 'renew%'",
    },
    exclusions={
        Exclusion.NOT_APARTMENT: """
            coalesce(ejari_property_type_en, '') NOT IN ('flat', 'studio', 'penthouse')
            OR NOT regexp_matches(ejari_property_sub_type_en, 'bed|studio|penthouse|duplex')
        """,
        Exclusion.MULTIPLE_PROPERTIES: "no_of_prop > 1 OR line_number > 1",
    },
    has_day_first_dates=True,
)

DUBAI_PORTAL_SALES = RegistryFormat(
    name="Dubai portal sales",
    signature_columns=frozenset({"transaction_number"}),
    required_columns={
        "transaction_number": ColumnType.TEXT,
        "instance_date": ColumnType.DATE,
        "group_en": ColumnType.LABEL,
        "procedure_en": ColumnType.LABEL,
        "prop_sb_type_en": ColumnType.LABEL,
        "area_en": ColumnType.TEXT,
        "project_en": ColumnType.TEXT,
        "rooms_en": ColumnType.LABEL,
        "procedure_area": ColumnType.SIZE,
        "actual_area": ColumnType.SIZE,
        "trans_value": ColumnType.AMOUNT,
    },
    fields={
        **DUBAI_FIELDS,
        "record_type": "'sale'",
        "record_id": "transaction_number",
        "date": "instance_date",
        "area": "area_en",
        "project": "project_en",
        "bedroom_count": "parse_bedroom_count(rooms_en)",
        "size_sqm": "actual_area",
        "amount_aed": "trans_value",
        "is_off_plan": "procedure_en = 'sell - pre registration'",
    },
    exclusions={
        **get_dubai_sale_exclusions("prop_sb_type_en", "group_en", "procedure_en"),
        # The 1% margin allows for rounding.
        Exclusion.PARTIAL_SHARE: "procedure_area < 0.99 * actual_area",
    },
)

DUBAI_PORTAL_RENTS = RegistryFormat(
    name="Dubai portal rents",
    signature_columns=frozenset({"registration_date", "annual_amount"}),
    required_columns={
        "registration_date": ColumnType.DATE,
        "start_date": ColumnType.DATE,
        "version_en": ColumnType.LABEL,
        "prop_type_en": ColumnType.LABEL,
        "prop_sub_type_en": ColumnType.LABEL,
        "total_properties": ColumnType.COUNT,
        "area_en": ColumnType.TEXT,
        "project_en": ColumnType.TEXT,
        "rooms": ColumnType.LABEL,
        "actual_area": ColumnType.SIZE,
        "annual_amount": ColumnType.AMOUNT,
    },
    fields={
        **DUBAI_FIELDS,
        "record_type": "'rent'",
        "date": "start_date",
        "export_date": "registration_date",
        "area": "area_en",
        "project": "project_en",
        "bedroom_count": "if(prop_sub_type_en = 'studio', 0, parse_bedroom_count(rooms))",
        "size_sqm": "actual_area",
        "amount_aed": "annual_amount",
        "is_renewal": "version_en LIKE 'renew%'",
    },
    exclusions={
        Exclusion.NOT_APARTMENT: """
            prop_type_en <> 'unit' OR coalesce(prop_sub_type_en, '') NOT IN ('flat', 'studio', 'penthouse')
        """,
        Exclusion.MULTIPLE_PROPERTIES: "total_properties > 1",
    },
)

ADREC_SALES = RegistryFormat(
    name="ADREC sales",
    signature_columns=frozenset({"sale_application_date"}),
    required_columns={
        "sale_application_date": ColumnType.DATE,
        "sale_application_type": ColumnType.LABEL,
        "property_type": ColumnType.LABEL,
        "property_layout": ColumnType.LABEL,
        "district": ColumnType.TEXT,
        "project_name": ColumnType.TEXT,
        "property_sold_area_sqm": ColumnType.SIZE,
        "property_sold_share": ColumnType.FRACTION,
        "property_sale_price_aed": ColumnType.AMOUNT,
    },
    fields={
        "emirate": "'AUH'",
        "source": "'Abu Dhabi Real Estate Centre'",
        "record_type": "'sale'",
        "date": "sale_application_date",
        "area": "district",
        "project": "if(lower(project_name) = 'private', NULL, project_name)",
        "bedroom_count": "parse_bedroom_count(property_layout)",
        "size_sqm": "property_sold_area_sqm",
        "amount_aed": "property_sale_price_aed",
        "is_off_plan": "sale_application_type = 'off-plan'",
    },
    exclusions={
        # ADREC's duplexes include semi-detached houses.
        Exclusion.NOT_APARTMENT: "coalesce(property_type, '') NOT IN ('apartment', 'penthouse')",
        Exclusion.NOT_MARKET_SALE: "coalesce(sale_application_type, '') NOT IN ('ready', 'off-plan')",
        Exclusion.PARTIAL_SHARE: "property_sold_share < 1",
    },
)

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
            WHEN regexp_full_match(quarter, '(q|quarter)? ?[1-4]')
                THEN printf('%04d-%02d-15', year::INTEGER, 3 * quarter[-1]::INTEGER - 1)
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
        Exclusion.UNKNOWN_BEDROOMS: "rooms_count IS DISTINCT FROM 'studio' "
        "AND coalesce(parse_bedroom_count(rooms_count), 0) = 0",
    },
)

OPERATOR = RegistryFormat(
    name="Operator",
    signature_columns=frozenset({"emirate", "record_type", "amount_aed"}),
    required_columns={
        "emirate": ColumnType.LABEL,
        "record_type": ColumnType.LABEL,
        "date": ColumnType.DATE,
        "area": ColumnType.TEXT,
        "project": ColumnType.TEXT,
        "building": ColumnType.TEXT,
        "bedrooms": ColumnType.LABEL,
        "size_sqm": ColumnType.SIZE,
        "amount_aed": ColumnType.AMOUNT,
        "record_count": ColumnType.COUNT,
        "source": ColumnType.TEXT,
    },
    fields={
        "emirate": """CASE
            WHEN emirate IN ('dxb', 'dubai') THEN 'DXB'
            WHEN emirate IN ('auh', 'abu dhabi') THEN 'AUH'
            WHEN emirate IN ('shj', 'sharjah') THEN 'SHJ'
            WHEN emirate IN ('ajm', 'ajman') THEN 'AJM'
            WHEN emirate IN ('rak', 'ras al khaimah') THEN 'RAK'
            ELSE raise_invalid_value('emirate', emirate, 'DXB, AUH, SHJ, AJM or RAK')
        END""",
        "source": "coalesce(source, raise_invalid_value('source', source, 'the name of the publisher'))",
        "record_type": """CASE
            WHEN record_type IN ('sale', 'rent') THEN record_type
            ELSE raise_invalid_value('record_type', record_type, 'sale or rent')
        END""",
        "date": "date",
        "area": "area",
        "project": "project",
        "building": "building",
        "bedroom_count": """CASE WHEN bedrooms IS NOT NULL THEN
            coalesce(parse_bedroom_count(bedrooms), raise_invalid_value('bedrooms', bedrooms, 'studio or a number'))
        END""",
        "size_sqm": "size_sqm",
        "amount_aed": "amount_aed",
        "is_average": "record_count IS DISTINCT FROM 1",
        "record_count": """CASE
            WHEN record_count IS NULL OR (record_count BETWEEN 1 AND 1e9 AND record_count % 1 = 0) THEN record_count
            ELSE raise_invalid_value('record_count', record_count::VARCHAR, 'a positive integer or an empty cell')
        END""",
    },
    exclusions={},
)

# In order of preference, where two formats cover the same emirate, record type and period.
FORMATS = (
    DUBAI_BULK_SALES,
    DUBAI_BULK_RENTS,
    DUBAI_PORTAL_SALES,
    DUBAI_PORTAL_RENTS,
    ADREC_SALES,
    AJMAN_SALES,
    OPERATOR,
)
