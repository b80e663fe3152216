"""The cleaned registry records, which the readers produce and the linker and estimator consume."""

from dataclasses import dataclass

from duckdb import DuckDBPyConnection

from burjlens.snapshots.schemas import Source

CREATE_RECORDS_TABLE = """
CREATE TABLE records (
    emirate VARCHAR NOT NULL,       -- an Emirate value
    record_type VARCHAR NOT NULL,   -- 'sale' or 'rent'
    date DATE NOT NULL,             -- sale date, or contract start date
    area VARCHAR NOT NULL,          -- cadastral name, with one spelling across formats
    project VARCHAR,                -- one spelling across formats
    building VARCHAR,
    building_ar VARCHAR,
    bedroom_count TINYINT,          -- 0 is a studio; NULL if unknown
    size_sqm DOUBLE,                -- NULL if unknown or implausible
    amount_aed DOUBLE NOT NULL,     -- price, or rent for one year
    is_off_plan BOOLEAN NOT NULL,
    is_renewal BOOLEAN NOT NULL,
    is_average BOOLEAN NOT NULL,    -- a published average instead of one deal
    record_count INTEGER,           -- deals behind the row: 1, an average's count, or NULL if unknown
    source VARCHAR NOT NULL         -- the publisher
)
"""


@dataclass(frozen=True)
class FileReport:
    file_name: str
    format_name: str
    row_count: int
    accepted_count: int
    exclusion_counts: dict[str, int]


@dataclass(frozen=True)
class Registry:
    """`connection` holds the `records` table: arm's-length deals for one whole apartment, each counted once."""

    connection: DuckDBPyConnection
    sources: list[Source]
    file_reports: list[FileReport]
