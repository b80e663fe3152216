"""Casts from a cell's text to a column type, as DuckDB macros shared by all formats."""

from enum import StrEnum


class ColumnType(StrEnum):
    """Each value names the macro that casts the column."""

    TEXT = "cast_text"
    LABEL = "cast_label"
    AMOUNT = "cast_amount"
    SIZE = "cast_size"
    FRACTION = "cast_fraction"
    COUNT = "cast_count"
    DATE = "cast_date"  # Defined in dates.py.


# One separator before three digits ("1,500", "1.500") is a thousands separator or a decimal mark. The quantity decides,
# since at most one reading is plausible: `is_grouped` is that decision.
CREATE_CAST_MACROS = r"""
CREATE MACRO raise_invalid_value(column_name, cell, expectation) AS
    error(printf('column %s has the value "%s"; expected %s', column_name, coalesce(cell, ''), expectation));

-- ASCII without padding, as nearly all cells are. This test is much cheaper than cleaning the cell.
CREATE MACRO is_plain_text(cell) AS
    strlen(cell) = length(cell) AND NOT (prefix(cell, ' ') OR suffix(cell, ' ') OR suffix(cell, chr(0)));

-- Pasted text has no-break spaces, and fixed-width exports pad with NUL.
CREATE MACRO clean_text(cell) AS nullif(cell.regexp_replace('[\pZ\x00]', ' ', 'g').trim(), '');

CREATE MACRO cast_text(cell, column_name) AS CASE WHEN is_plain_text(cell) THEN cell ELSE clean_text(cell) END;

CREATE MACRO cast_label(cell, column_name) AS
    lower(CASE WHEN is_plain_text(cell) THEN cell ELSE clean_text(cell).regexp_replace('\p{Pd}', '-', 'g') END);

CREATE MACRO to_ascii_digits(cell) AS translate(cell, '٠١٢٣٤٥٦٧٨٩٫٬', '0123456789.,');

CREATE MACRO parse_digits(digits, is_grouped) AS CASE
    WHEN regexp_full_match(digits, '-?[1-9]\d{0,2}[.,]\d{3}') AND is_grouped
        THEN translate(digits, '.,', '')::DOUBLE
    WHEN regexp_full_match(digits, '-?\d*[.,]?\d+([eE][+-]?\d+)?') THEN replace(digits, ',', '.')::DOUBLE
    WHEN regexp_full_match(digits, '-?\d{1,3}(,\d{2,3})*,\d{3}(\.\d+)?') THEN replace(digits, ',', '')::DOUBLE
    WHEN regexp_full_match(digits, '-?\d{1,3}(\.\d{3})+(,\d+)?') THEN translate(digits, ',.', '.')::DOUBLE
END;

CREATE MACRO cast_number(cell, column_name, is_grouped) AS CASE
    WHEN cell IS NULL THEN NULL
    -- The registries' own spelling, which needs no further matching.
    WHEN regexp_full_match(cell, '\d+(\.\d\d?)?') THEN cell::DOUBLE
    WHEN trim(cell) = '' THEN NULL
    ELSE coalesce(
        parse_digits(regexp_replace(to_ascii_digits(cell), '(?i)AED|[\s\pZ''’+]', '', 'g'), is_grouped),
        raise_invalid_value(column_name, cell, 'a number')
    )
END;

CREATE MACRO cast_amount(cell, column_name) AS cast_number(cell, column_name, true);

CREATE MACRO cast_count(cell, column_name) AS cast_number(cell, column_name, true);

CREATE MACRO cast_size(cell, column_name) AS cast_number(cell, column_name, regexp_matches(cell, '^\s*\d[.,]'));

CREATE MACRO cast_fraction(cell, column_name) AS cast_number(cell, column_name, false);

CREATE MACRO parse_bedroom_count(label) AS CASE
    WHEN label = 'studio' THEN 0
    WHEN regexp_full_match(label, '\d\d?(\.0+)?\+? ?(b/?r|bhk|(bed ?rooms?|beds?|rooms?)( ?(\+|&|and) ?hall)?)?')
        THEN coalesce(try_cast(left(label, 2) AS TINYINT), left(label, 1)::TINYINT)
END;
"""
