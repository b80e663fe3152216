import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import duckdb
from duckdb import DuckDBPyConnection

from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.records import CREATE_RECORDS_TABLE, FileReport, Registry
from burjlens.pipeline.registry import bedrooms, bulk_deals, deduplication, names, plausibility, staging, summaries
from burjlens.pipeline.registry.errors import RegistryFormatError
from burjlens.pipeline.registry.files import inspect_file

# DuckDB spills to the temporary directory above this limit.
MEMORY_LIMIT = "1200MB"
# Each thread needs its own buffers within MEMORY_LIMIT.
DEFAULT_THREAD_COUNT = min(4, os.cpu_count() or 1)


@contextmanager
def read_registry(registry_directory: Path, thread_count: int = DEFAULT_THREAD_COUNT) -> Iterator[Registry]:
    """Reads every file in `registry_directory` and its subdirectories, except those whose name starts with a dot."""
    paths = list_registry_files(registry_directory)
    if not paths:
        raise PipelineError(f"{registry_directory}: no registry files")
    with open_database(thread_count) as connection:
        file_reports = load_records(connection, paths, registry_directory)
        yield Registry(connection, summaries.get_sources(connection), file_reports)


def validate_registry_file(path: Path) -> FileReport:
    """Reads one file as a build would. A file without a usable record is an error."""
    with open_database(DEFAULT_THREAD_COUNT) as connection:
        [report] = load_records(connection, [path], path.parent)
    if report.accepted_count == 0:
        counts = ", ".join(f"{reason}: {count}" for reason, count in report.exclusion_counts.items())
        raise RegistryFormatError(path, f"no usable records; every row is excluded ({counts})")
    return report


def list_registry_files(registry_directory: Path) -> list[Path]:
    return [
        path
        for path in sorted(registry_directory.rglob("*"))
        if path.is_file() and not any(part.startswith(".") for part in path.relative_to(registry_directory).parts)
    ]


@contextmanager
def open_database(thread_count: int) -> Iterator[DuckDBPyConnection]:
    with (
        TemporaryDirectory(prefix="burjlens-registry-") as spill_directory,
        duckdb.connect(
            config={"memory_limit": MEMORY_LIMIT, "threads": thread_count, "temp_directory": spill_directory}
        ) as connection,
    ):
        # DuckDB would draw it on stdout, over the command's own output.
        connection.execute("SET enable_progress_bar = false")
        yield connection


def load_records(connection: DuckDBPyConnection, paths: list[Path], base_directory: Path) -> list[FileReport]:
    files = [inspect_file(path) for path in paths]
    staging.create_staging_tables(connection)
    for file_index, file in enumerate(files):
        staging.stage_file(connection, file, file_index)

    clean_staged_rows(connection)

    connection.execute(CREATE_RECORDS_TABLE)
    connection.execute("""
        INSERT INTO records BY NAME
        SELECT * EXCLUDE (row_index, file_index, format_rank, record_id, export_date, exclusion) FROM accepted_rows
    """)
    file_reports = [
        summaries.get_file_report(connection, index, file.path.relative_to(base_directory).as_posix(), file.format.name)
        for index, file in enumerate(files)
    ]
    staging.drop_staging_tables(connection)
    return file_reports


def clean_staged_rows(connection: DuckDBPyConnection) -> None:
    plausibility.exclude_impossible_rows(connection)
    plausibility.clear_implausible_sizes(connection)
    names.replace_market_area_names(connection)
    names.unify_spellings(connection, "area")
    names.unify_spellings(connection, "project")
    deduplication.exclude_overlapping_formats(connection)
    deduplication.exclude_duplicate_ids(connection)
    deduplication.exclude_duplicates_without_ids(connection)
    # After de-duplication, so that a file imported twice does not look like a deal for two units.
    bulk_deals.exclude_bulk_deals(connection)
    bedrooms.infer_rent_bedroom_counts(connection)
