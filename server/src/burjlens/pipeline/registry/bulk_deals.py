"""Recognizes deals for several apartments that the registry lists as separate rows, with no label.

Such rows share a date and a building (a project, in formats without buildings), and their amounts come from one total.
"""

from duckdb import DuckDBPyConnection

from burjlens.pipeline.registry.exclusions import Exclusion, exclude_rows
from burjlens.pipeline.registry.formats import FORMATS
from burjlens.pipeline.registry.formats.operator import OPERATOR

# A total for two or more units is about twice the usual rate, or more.
MIN_REPEATED_TOTAL_RATIO = 1.8
MIN_SPLIT_TOTAL_UNIT_COUNT = 5
MIN_WHOLE_BUILDING_UNIT_COUNT = 20
# Largest size over smallest. Units that differ this much do not share a price by coincidence.
MIN_SIZE_RATIO = 1.3


def exclude_bulk_deals(connection: DuckDBPyConnection) -> None:
    # An operator's rows are selected by a person, and are taken as given.
    connection.execute(f"""
        CREATE TEMP TABLE deals AS
        SELECT row_index, date, size_sqm, amount_aed, is_off_plan, building IS NOT NULL AS has_building,
            hash(emirate, record_type, area, project, building, is_off_plan) AS location_key
        FROM accepted_rows
        WHERE format_rank <> {FORMATS.index(OPERATOR)} AND size_sqm IS NOT NULL
            AND coalesce(building, project) IS NOT NULL
    """)
    queries = [
        build_repeated_total_query(),
        # A total that is divided equally, or by size.
        build_batch_query("amount_aed", MIN_SPLIT_TOTAL_UNIT_COUNT),
        build_batch_query("round(amount_aed / size_sqm)", MIN_SPLIT_TOTAL_UNIT_COUNT),
        # Much of one building changes hands in a day.
        build_batch_query("nullif(has_building, false)", MIN_WHOLE_BUILDING_UNIT_COUNT),
    ]
    exclude_rows(connection, Exclusion.BULK_DEAL, " UNION ALL ".join(f"({query})" for query in queries))
    connection.execute("DROP TABLE deals")


def build_repeated_total_query() -> str:
    """Every row has the whole total, so its rate is a multiple of the location's median rate in that year."""
    return f"""
        WITH
            usual_rates AS (
                SELECT location_key, year(date) AS year, median(amount_aed / size_sqm) AS usual_rate
                FROM deals GROUP BY ALL
            ),
            repeated_amounts AS (
                SELECT location_key, date, amount_aed, avg(size_sqm) AS mean_size_sqm
                FROM deals GROUP BY ALL HAVING count(*) > 1
            )
        SELECT row_index FROM deals
            JOIN repeated_amounts USING (location_key, date, amount_aed)
            JOIN usual_rates USING (location_key)
        WHERE year = year(date) AND amount_aed / mean_size_sqm >= {MIN_REPEATED_TOTAL_RATIO} * usual_rate
    """


def build_batch_query(shared_value: str, min_unit_count: int) -> str:
    """Selects units of different sizes that agree on the SQL expression `shared_value`, where it is not NULL.

    A developer's launch looks the same, so off-plan sales are exempt.
    """
    return f"""
        WITH
            ready_deals AS NOT MATERIALIZED (SELECT *, {shared_value} AS shared_value FROM deals WHERE NOT is_off_plan),
            batches AS (
                SELECT location_key, date, shared_value FROM ready_deals GROUP BY ALL
                HAVING count(*) >= {min_unit_count} AND max(size_sqm) >= {MIN_SIZE_RATIO} * min(size_sqm)
            )
        SELECT row_index FROM ready_deals SEMI JOIN batches USING (location_key, date, shared_value)
    """
