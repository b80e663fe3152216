from enum import StrEnum

from duckdb import DuckDBPyConnection


class Exclusion(StrEnum):
    """Why a row is not in the `records` table. A row is counted under the first reason that applies."""

    NOT_APARTMENT = "not_apartment"
    MORTGAGE = "mortgage"
    GIFT = "gift"
    NOT_MARKET_SALE = "not_market_sale"
    PARTIAL_SHARE = "partial_share"
    MULTIPLE_PROPERTIES = "multiple_properties"
    UNKNOWN_BEDROOMS = "unknown_bedrooms"
    MISSING_AREA = "missing_area"
    INVALID_AMOUNT = "invalid_amount"
    INVALID_DATE = "invalid_date"
    AFTER_EXPORT_DATE = "after_export_date"
    OVERLAPPING_FORMAT = "overlapping_format"
    DUPLICATE = "duplicate"
    BULK_DEAL = "bulk_deal"


def exclude_rows(connection: DuckDBPyConnection, reason: Exclusion, row_index_query: str) -> None:
    """Removes from `accepted_rows` the rows whose `row_index` the query returns."""
    connection.execute(f"UPDATE staged_rows SET exclusion = '{reason}' WHERE rowid IN ({row_index_query})")
