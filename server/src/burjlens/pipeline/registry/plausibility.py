"""Excludes impossible values and dates. The limits are wide: statistical outliers are left to the estimator."""

from duckdb import DuckDBPyConnection

from burjlens.pipeline.registry.exclusions import Exclusion

MIN_PRICE_AED = 50_000
MAX_PRICE_AED = 1_000_000_000
MIN_RENT_AED = 5_000
MAX_RENT_AED = 20_000_000
# Earlier years are Hijri years or placeholders.
MIN_DATE = "1975-01-01"
# Registries write 0 or 1 for an unknown size.
MAX_PLACEHOLDER_SIZE_SQM = 1

# SQL expressions. A studio has 15 to 400 m², and each bedroom adds as much again.
MIN_SIZE_SQM = "15 * (coalesce(bedroom_count, 0) + 1)"
MAX_SIZE_SQM = "400 * (coalesce(bedroom_count, 5) + 1)"


def exclude_impossible_rows(connection: DuckDBPyConnection) -> None:
    reason = f"""CASE
        -- The bulk format has no share column. It gives the area of the share.
        WHEN record_type = 'sale' AND size_sqm > {MAX_PLACEHOLDER_SIZE_SQM} AND size_sqm < {MIN_SIZE_SQM}
            THEN '{Exclusion.PARTIAL_SHARE}'
        WHEN area IS NULL THEN '{Exclusion.MISSING_AREA}'
        WHEN amount_aed IS NULL
            OR (record_type = 'sale' AND amount_aed NOT BETWEEN {MIN_PRICE_AED} AND {MAX_PRICE_AED})
            OR (record_type = 'rent' AND amount_aed NOT BETWEEN {MIN_RENT_AED} AND {MAX_RENT_AED})
            THEN '{Exclusion.INVALID_AMOUNT}'
        WHEN date IS NULL OR date < DATE '{MIN_DATE}' THEN '{Exclusion.INVALID_DATE}'
        WHEN date > least(latest_export_date, timezone('Asia/Dubai', now())::DATE) THEN '{Exclusion.AFTER_EXPORT_DATE}'
    END"""
    # The export date is the format's, not the file's: a contract that was registered in January and starts in March is
    # only in January's portal export, and becomes usable once March's is present.
    connection.execute(f"""
        UPDATE staged_rows SET exclusion = {reason}
        FROM (SELECT format_rank, max(export_date) AS latest_export_date FROM staged_rows GROUP BY ALL) AS exports
        WHERE staged_rows.format_rank = exports.format_rank AND exclusion IS NULL AND {reason} IS NOT NULL
    """)


def clear_implausible_sizes(connection: DuckDBPyConnection) -> None:
    connection.execute(f"""
        UPDATE staged_rows SET size_sqm = NULL
        WHERE exclusion IS NULL AND size_sqm NOT BETWEEN {MIN_SIZE_SQM} AND {MAX_SIZE_SQM}
    """)
