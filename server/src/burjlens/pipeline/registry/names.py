"""Gives each area and each project one spelling across formats."""

from typing import Literal

from duckdb import DuckDBPyConnection

from burjlens.pipeline.registry.formats import FORMATS
from burjlens.pipeline.registry.market_areas import MARKET_NAMES_BY_CADASTRAL_AREA


def replace_market_area_names(connection: DuckDBPyConnection) -> None:
    cadastral_areas = {
        market_name.lower(): cadastral_area
        for cadastral_area, market_names in MARKET_NAMES_BY_CADASTRAL_AREA.items()
        for market_name in market_names
    }
    connection.execute(
        """
        UPDATE staged_rows SET area = cadastral_area
        FROM (SELECT unnest($market_names) AS market_name, unnest($cadastral_areas) AS cadastral_area)
        WHERE exclusion IS NULL AND list_contains($format_ranks, format_rank) AND lower(area) = market_name
        """,
        {
            "market_names": list(cadastral_areas),
            "cadastral_areas": list(cadastral_areas.values()),
            "format_ranks": [rank for rank, candidate in enumerate(FORMATS) if candidate.has_market_area_names],
        },
    )


def unify_spellings(connection: DuckDBPyConnection, column: Literal["area", "project"]) -> None:
    """Merges names that differ only in case, spacing or punctuation.

    The chosen spelling is the preferred format's, then one that is not all capitals, then the most frequent.
    """
    connection.execute(rf"""
        WITH
            spellings AS (
                SELECT emirate, {column} AS spelling, min(format_rank) AS best_rank, count(*) AS row_count
                FROM accepted_rows WHERE {column} IS NOT NULL GROUP BY ALL
            ),
            replacements AS (
                SELECT emirate, spelling, first(spelling) OVER (
                    PARTITION BY emirate, regexp_extract_all(lower(spelling), '\pL+|\pN+|\+')
                    ORDER BY best_rank, spelling = upper(spelling), row_count DESC, spelling
                ) AS chosen_spelling
                FROM spellings QUALIFY spelling <> chosen_spelling
            )
        UPDATE staged_rows SET {column} = chosen_spelling FROM replacements
        WHERE exclusion IS NULL AND staged_rows.emirate = replacements.emirate AND {column} = spelling
    """)
