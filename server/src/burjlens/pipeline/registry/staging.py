"""Loads each file into `staged_rows`, the one shape that all formats share."""

import duckdb
from duckdb import DuckDBPyConnection

from burjlens.pipeline.registry.casts import CREATE_CAST_MACROS
from burjlens.pipeline.registry.errors import RegistryFormatError
from burjlens.pipeline.registry.exclusions import Exclusion
from burjlens.pipeline.registry.files import RegistryFile, create_cells_view
from burjlens.pipeline.registry.formats import FORMATS

CREATE_STAGING_TABLE = f"""
CREATE TYPE exclusion AS ENUM {tuple(map(str, Exclusion))};
CREATE TABLE staged_rows (
    file_index INTEGER, format_rank TINYINT, record_id VARCHAR, export_date VARCHAR,
    emirate VARCHAR, record_type VARCHAR, date VARCHAR, area VARCHAR, project VARCHAR, building VARCHAR,
    building_ar VARCHAR, bedroom_count TINYINT, size_sqm DOUBLE, amount_aed DOUBLE,
    is_off_plan BOOLEAN, is_renewal BOOLEAN, is_average BOOLEAN, record_count INTEGER DEFAULT 1, source VARCHAR,
    exclusion exclusion
)
"""


def create_staging_table(connection: DuckDBPyConnection) -> None:
    connection.execute(CREATE_CAST_MACROS)
    connection.execute(CREATE_STAGING_TABLE)


def stage_file(connection: DuckDBPyConnection, file: RegistryFile, file_index: int) -> None:
    column_types = file.format.required_columns | file.format.optional_columns
    casts = ", ".join(f"{column_type}({name}, '{name}') AS {name}" for name, column_type in column_types.items())
    fields = ", ".join(f"{expression} AS {name}" for name, expression in file.format.fields.items())
    cases = " ".join(f"WHEN {condition} THEN '{reason}'" for reason, condition in file.format.exclusions.items())
    try:
        create_cells_view(connection, file)
        connection.execute(f"""
            INSERT INTO staged_rows BY NAME
            SELECT {file_index} AS file_index, {FORMATS.index(file.format)} AS format_rank, {fields},
                CASE {cases} WHEN false THEN NULL END AS exclusion
            FROM (SELECT {casts} FROM cells)
        """)
    except duckdb.InvalidInputException as error:
        raise RegistryFormatError(file.path, str(error)) from error
