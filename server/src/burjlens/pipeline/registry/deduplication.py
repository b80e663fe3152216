"""Counts each deal once, across formats and across files."""

from duckdb import DuckDBPyConnection

from burjlens.pipeline.registry.exclusions import Exclusion, exclude_rows

# Two formats can date one sale this many days apart, and round its size differently.
MAX_DATE_DIFFERENCE_DAYS = 3
MAX_SIZE_DIFFERENCE_SQM = 0.1


def exclude_overlapping_formats(connection: DuckDBPyConnection) -> None:
    """A file covers the period from its first usable record to its last. There, less preferred formats are ignored."""
    exclude_rows(
        connection,
        Exclusion.OVERLAPPING_FORMAT,
        """
        WITH periods AS (
            SELECT format_rank, emirate, record_type, min(date) AS first_date, max(date) AS last_date
            FROM accepted_rows GROUP BY file_index, format_rank, emirate, record_type
        )
        SELECT row_index FROM accepted_rows AS candidate SEMI JOIN periods
            ON candidate.emirate = periods.emirate AND candidate.record_type = periods.record_type
            AND candidate.format_rank > periods.format_rank AND date BETWEEN first_date AND last_date
        """,
    )
    # What is left are sales that the two formats date on either side of a period's boundary.
    exclude_rows(
        connection,
        Exclusion.OVERLAPPING_FORMAT,
        f"""
        WITH sales AS NOT MATERIALIZED (FROM accepted_rows WHERE record_type = 'sale')
        SELECT row_index FROM sales AS candidate SEMI JOIN sales AS preferred
            ON candidate.emirate = preferred.emirate AND candidate.amount_aed = preferred.amount_aed
            AND candidate.format_rank > preferred.format_rank
            AND abs(candidate.date - preferred.date) <= {MAX_DATE_DIFFERENCE_DAYS}
            AND abs(candidate.size_sqm - preferred.size_sqm) <= {MAX_SIZE_DIFFERENCE_SQM}
        WHERE candidate.format_rank > (SELECT min(format_rank) FROM sales WHERE emirate = candidate.emirate)
        """,
    )


def exclude_duplicate_ids(connection: DuckDBPyConnection) -> None:
    """Keeps the most recently exported row of each id. Without export dates, the last file wins."""
    exclude_rows(
        connection,
        Exclusion.DUPLICATE,
        """
        SELECT row_index FROM accepted_rows
        -- Sorting only the repeated ids is much faster than sorting all rows.
        WHERE record_id IN (SELECT record_id FROM accepted_rows GROUP BY record_id HAVING count(*) > 1)
        QUALIFY row_number() OVER (
            PARTITION BY format_rank, record_id ORDER BY export_date DESC NULLS LAST, row_index DESC
        ) > 1
        """,
    )


def exclude_duplicates_without_ids(connection: DuckDBPyConnection) -> None:
    """Identical rows in one file can be separate units, so each record is kept from the file that repeats it most.

    The amount is not part of an average's identity: a revised figure in a later file replaces the earlier one.
    """
    exclude_rows(
        connection,
        Exclusion.DUPLICATE,
        """
        WITH copies AS (
            SELECT file_index, list(row_index) AS row_indexes, row(
                format_rank, emirate, record_type, date, export_date, area, project, building, bedroom_count,
                is_off_plan, is_renewal, is_average, CASE WHEN NOT is_average THEN row(size_sqm, amount_aed) END
            ) AS record
            FROM accepted_rows WHERE record_id IS NULL GROUP BY file_index, record
        )
        SELECT unnest(row_indexes) FROM (
            FROM copies
            QUALIFY row_number() OVER (PARTITION BY record ORDER BY len(row_indexes) DESC, file_index DESC) > 1
        )
        """,
    )
