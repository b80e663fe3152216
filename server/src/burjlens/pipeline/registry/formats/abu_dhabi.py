"""The export of the Abu Dhabi Real Estate Centre (ADREC)."""

from burjlens.pipeline.registry.casts import ColumnType
from burjlens.pipeline.registry.exclusions import Exclusion
from burjlens.pipeline.registry.formats.base import RegistryFormat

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
        Exclusion.NOT_APARTMENT: "coalesce(property_type, '') NOT IN ('apartment', 'duplex', 'penthouse')",
        Exclusion.NOT_MARKET_SALE: "coalesce(sale_application_type, '') NOT IN ('ready', 'off-plan')",
        Exclusion.PARTIAL_SHARE: "property_sold_share < 1",
    },
)
