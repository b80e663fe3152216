"""Casts date cells. The order of day and month in "01/02/2026" is decided once for the whole file."""

from duckdb import DuckDBPyConnection

from burjlens.pipeline.registry.casts import ColumnType
from burjlens.pipeline.registry.errors import RegistryFormatError
from burjlens.pipeline.registry.files import RegistryFile

ISO_SAMPLE_ROW_COUNT = 10_000

# `cast_date` gives NULL for a date that is not in the calendar, and raises for text that is no date.
CREATE_DATE_MACROS = r"""
CREATE MACRO is_iso_date(cell) AS cell LIKE '____-__-__%';

-- Lowercase day, month and year with one space between them, without weekday, ordinal suffix or time of day.
CREATE MACRO get_date_parts(cell) AS lower(to_ascii_digits(cell))
    .regexp_replace('[t\s]\d{1,2}:\d\d.*', '')
    .regexp_replace('^\s*(mon|tue|wed|thu|fri|sat|sun)[a-z]*', '')
    .regexp_replace('(\d)(st|nd|rd|th)', '\1')
    .regexp_replace('([a-z]{3})[a-z]*', '\1')
    .regexp_replace('[\s\pZ\p{Cf},./-]+', ' ', 'g')
    .trim();

CREATE MACRO has_day_order(parts) AS regexp_full_match(parts, '\d\d? \d\d? (\d\d|\d{4})');

CREATE MACRO parse_date_parts(parts, cell, column_name) AS CASE
    WHEN parts = '' THEN NULL
    WHEN has_day_order(parts) THEN CASE getvariable('is_day_first')
        WHEN true THEN try_strptime(parts, ['%d %m %y', '%d %m %Y'])::DATE
        WHEN false THEN try_strptime(parts, ['%m %d %y', '%m %d %Y'])::DATE
        ELSE raise_invalid_value(column_name, cell, 'YYYY-MM-DD, as in the rows above it')
    END
    WHEN regexp_full_match(parts, '\d{4} \d\d? \d\d?|\d{8}') THEN try_strptime(parts, ['%Y %m %d', '%Y%m%d'])::DATE
    -- A spreadsheet's serial number, with an optional fraction of a day.
    WHEN regexp_full_match(parts, '\d{5}( \d+)?') THEN DATE '1899-12-30' + parts[:5]::INTEGER
    ELSE coalesce(
        try_strptime(parts, ['%d %b %y', '%d %b %Y', '%b %d %y', '%b %d %Y', '%Y %b %d'])::DATE,
        raise_invalid_value(column_name, cell, 'a date such as 2026-06-30')
    )
END;

CREATE MACRO cast_date(cell, column_name) AS CASE
    WHEN cell IS NULL THEN NULL
    WHEN is_iso_date(cell) THEN try_cast(left(cell, 10) AS DATE)
    ELSE parse_date_parts(get_date_parts(cell), cell, column_name)
END;
"""


def set_day_order(connection: DuckDBPyConnection, file: RegistryFile) -> None:
    """Tells `cast_date` how to read the view `cells`. A file that starts with only ISO dates is not scanned further."""
    date_columns = ", ".join(
        name for name, column_type in file.format.columns.items() if column_type is ColumnType.DATE
    )
    is_day_first = None
    if date_columns and not starts_with_iso_dates(connection, date_columns):
        is_day_first = detect_day_first(connection, file, date_columns)
    connection.execute("SET VARIABLE is_day_first = ?::BOOLEAN", [is_day_first])


def starts_with_iso_dates(connection: DuckDBPyConnection, date_columns: str) -> bool:
    other_spellings = connection.execute(f"""
        SELECT cell FROM (SELECT unnest([{date_columns}]) AS cell FROM cells LIMIT {ISO_SAMPLE_ROW_COUNT})
        WHERE NOT is_iso_date(cell) LIMIT 1
    """).fetchall()
    return not other_spellings


def detect_day_first(connection: DuckDBPyConnection, file: RegistryFile, date_columns: str) -> bool:
    [(day_first_cell, month_first_cell, ambiguous_cell)] = connection.execute(f"""
        WITH
            date_cells AS (SELECT DISTINCT cell FROM (SELECT unnest([{date_columns}]) AS cell FROM cells)),
            numbers AS (
                SELECT cell, get_date_parts(cell).split(' ')::INTEGER[] AS number
                FROM date_cells WHERE has_day_order(get_date_parts(cell))
            )
        SELECT
            min(cell) FILTER (number[1] > 12 AND number[2] <= 12),
            min(cell) FILTER (number[2] > 12 AND number[1] <= 12),
            min(cell) FILTER (number[1] <> number[2] AND greatest(number[1], number[2]) <= 12)
        FROM numbers
    """).fetchall()

    if day_first_cell and month_first_cell:
        raise RegistryFormatError(
            file.path,
            f'dates mix day first ("{day_first_cell}") and month first ("{month_first_cell}"); use YYYY-MM-DD',
        )
    is_undecided = ambiguous_cell and not day_first_cell and not month_first_cell
    if is_undecided and not (file.format.has_day_first_dates and "-" in ambiguous_cell):
        raise RegistryFormatError(
            file.path, f'the date "{ambiguous_cell}" is ambiguous (day or month first); use YYYY-MM-DD'
        )
    return month_first_cell is None
