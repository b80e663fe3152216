"""Loads each file into `staged_rows`, the one shape that all formats share."""

import re

import duckdb
from duckdb import DuckDBPyConnection

from burjlens.pipeline.registry.casts import CREATE_CAST_MACROS
from burjlens.pipeline.registry.dates import CREATE_DATE_MACROS, set_day_order
from burjlens.pipeline.registry.errors import RegistryFormatError
from burjlens.pipeline.registry.exclusions import Exclusion
from burjlens.pipeline.registry.files import RegistryFile, create_cells_view
from burjlens.pipeline.registry.formats import FORMATS
from burjlens.pipeline.registry.formats.base import RegistryFormat
from burjlens.snapshots.schemas import Emirate

# Most columns are those of `records`.
CREATE_STAGING_TABLES = f"""
CREATE TABLE staged_rows (
    file_index INTEGER,
    format_rank TINYINT,    -- the format's index in FORMATS
    record_id VARCHAR,      -- NULL in a format without ids
    export_date DATE,       -- the registry held the row on this date; NULL if the format does not say
    exclusion ENUM {tuple(map(str, Exclusion))},
    emirate ENUM {tuple(map(str, Emirate))},
    record_type ENUM ('sale', 'rent'),
    date DATE,
    area VARCHAR,
    project VARCHAR,
    building VARCHAR,
    building_ar VARCHAR,
    bedroom_count TINYINT,
    size_sqm DOUBLE,
    amount_aed DOUBLE,
    is_off_plan BOOLEAN DEFAULT false,
    is_renewal BOOLEAN DEFAULT false,
    is_average BOOLEAN DEFAULT false,
    record_count INTEGER DEFAULT 1,
    source VARCHAR
);
CREATE VIEW accepted_rows AS SELECT rowid AS row_index, * FROM staged_rows WHERE exclusion IS NULL;
"""


def create_staging_tables(connection: DuckDBPyConnection) -> None:
    connection.execute(CREATE_CAST_MACROS + CREATE_DATE_MACROS + CREATE_STAGING_TABLES)


def drop_staging_tables(connection: DuckDBPyConnection) -> None:
    connection.execute("DROP VIEW cells; DROP VIEW accepted_rows; DROP TABLE staged_rows")


def stage_file(connection: DuckDBPyConnection, file: RegistryFile, file_index: int) -> None:
    try:
        create_cells_view(connection, file)
        set_day_order(connection, file)
        [(row_count,)] = connection.execute(build_insert_statement(file.format, file_index)).fetchall()
    except (duckdb.InvalidInputException, duckdb.ConversionException) as error:
        raise RegistryFormatError(file.path, describe_read_error(error)) from error
    if row_count == 0:
        raise RegistryFormatError(
            file.path, "no rows below the header, or a title whose line ending (LF or CRLF) differs"
        )


def build_insert_statement(registry_format: RegistryFormat, file_index: int) -> str:
    casts = [f"{column_type}({name}, '{name}') AS {name}" for name, column_type in registry_format.columns.items()]
    fields = [f"{expression} AS {name}" for name, expression in registry_format.fields.items()]
    if cases := [f"WHEN {condition} THEN '{reason}'" for reason, condition in registry_format.exclusions.items()]:
        fields.append(f"CASE {' '.join(cases)} END AS exclusion")
    return f"""
        INSERT INTO staged_rows BY NAME
        SELECT {file_index} AS file_index, {FORMATS.index(registry_format)} AS format_rank, {", ".join(fields)}
        FROM (SELECT {", ".join(casts)} FROM cells)
    """


def describe_read_error(error: duckdb.Error) -> str:
    """Keeps the line number and the cause. DuckDB also prints the row, the full path and its options."""
    message = str(error).removeprefix("Invalid Input Error: ")
    if match := re.match(r"CSV Error on Line: (\d+)\n.*?([^\n]+)\n+Possible", message, re.DOTALL):
        return f"line {match[1]} is truncated or malformed: {match[2]}"
    if "state machine reached an invalid state" in message:
        return "malformed CSV, such as a mix of LF and CRLF line endings; save the file again with one kind"
    return message.splitlines()[0]
