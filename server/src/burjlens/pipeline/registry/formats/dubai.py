"""The Dubai Land Department's bulk files (Data Dubai, formerly Dubai Pulse) and its portal exports."""

from burjlens.pipeline.registry.casts import ColumnType
from burjlens.pipeline.registry.exclusions import Exclusion
from burjlens.pipeline.registry.formats.base import RegistryFormat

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
        "is_renewal": "(contract_reg_type_en LIKE 'renew%') IS TRUE",
    },
    exclusions={
        Exclusion.NOT_APARTMENT: """
            coalesce(ejari_property_type_en, '') NOT IN ('flat', 'studio', 'penthouse')
            OR (
                ejari_property_sub_type_en NOT LIKE '%bed%'
                AND ejari_property_sub_type_en NOT IN ('studio', 'penthouse', 'duplex')
            )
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
        # A whole off-plan unit can be a few percent below its remeasured area.
        Exclusion.PARTIAL_SHARE: "procedure_area < 0.95 * actual_area",
    },
    has_market_area_names=True,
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
        "is_renewal": "(version_en LIKE 'renew%') IS TRUE",
    },
    exclusions={
        Exclusion.NOT_APARTMENT: """
            prop_type_en <> 'unit' OR coalesce(prop_sub_type_en, '') NOT IN ('flat', 'studio', 'penthouse')
        """,
        Exclusion.MULTIPLE_PROPERTIES: "total_properties > 1",
    },
    has_market_area_names=True,
)
