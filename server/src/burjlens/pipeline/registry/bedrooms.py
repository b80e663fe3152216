"""Infers the bedroom count of rent contracts, which the Dubai portal leaves empty for flats."""

from duckdb import DuckDBPyConnection

MIN_AGREEMENT = 0.8


def infer_rent_bedroom_counts(connection: DuckDBPyConnection) -> None:
    """Uses the project's sales of the same size, to the square metre, if MIN_AGREEMENT of them have one count."""
    connection.execute(f"""
        WITH layouts AS (
            SELECT emirate, project, round(size_sqm) AS rounded_size_sqm, bedroom_count
            FROM accepted_rows WHERE record_type = 'sale' AND bedroom_count IS NOT NULL
            GROUP BY emirate, project, rounded_size_sqm, bedroom_count
            QUALIFY count(*) >= {MIN_AGREEMENT} * sum(count(*)) OVER (PARTITION BY emirate, project, rounded_size_sqm)
        )
        UPDATE staged_rows SET bedroom_count = layouts.bedroom_count FROM layouts
        WHERE exclusion IS NULL AND record_type = 'rent' AND NOT is_average AND staged_rows.bedroom_count IS NULL
            AND staged_rows.emirate = layouts.emirate AND staged_rows.project = layouts.project
            AND round(size_sqm) = rounded_size_sqm
    """)
