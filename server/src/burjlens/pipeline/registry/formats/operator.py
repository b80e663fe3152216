"""Our own format, for registries without an export. An operator types it, so an unknown value is an error."""

from burjlens.pipeline.registry.casts import ColumnType
from burjlens.pipeline.registry.formats.base import RegistryFormat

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
