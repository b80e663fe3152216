"""What a build reports about its input: row counts by file, and the publishers to credit."""

from duckdb import DuckDBPyConnection

from burjlens.pipeline.records import FileReport
from burjlens.snapshots.schemas import Source, SourceKind

SOURCE_KINDS = {"sale": SourceKind.SALES, "rent": SourceKind.RENTS}


def get_file_report(connection: DuckDBPyConnection, file_index: int, file_name: str, format_name: str) -> FileReport:
    counts = connection.execute(
        "SELECT exclusion, count(*) FROM staged_rows WHERE file_index = ? GROUP BY ALL ORDER BY ALL", [file_index]
    ).fetchall()
    return FileReport(
        file_name=file_name,
        format_name=format_name,
        row_count=sum(count for _, count in counts),
        accepted_count=sum(count for reason, count in counts if reason is None),
        exclusion_counts={reason: count for reason, count in counts if reason is not None},
    )


def get_sources(connection: DuckDBPyConnection) -> list[Source]:
    """An average with an unknown count adds 1 to `record_count`."""
    rows = connection.execute("""
        SELECT source, record_type, emirate, max(date), sum(coalesce(record_count, 1))
        FROM records GROUP BY ALL ORDER BY ALL
    """).fetchall()
    return [
        Source(name=name, kind=SOURCE_KINDS[record_type], emirate=emirate, as_of=as_of, record_count=record_count)
        for name, record_type, emirate, as_of, record_count in rows
    ]
