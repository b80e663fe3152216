from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import duckdb

from burjlens.pipeline.records import CREATE_RECORDS_TABLE, FileReport, Registry
from burjlens.pipeline.registry.files import inspect_file
from burjlens.pipeline.registry.staging import create_staging_table, stage_file
from burjlens.snapshots.schemas import Source, SourceKind


@contextmanager
def read_registry(registry_directory: Path) -> Iterator[Registry]:
    paths = [p for p in sorted(registry_directory.rglob("[!.]*")) if p.is_file()]
    with read_files(paths) as registry:
        yield registry


def validate_registry_file(path: Path) -> FileReport:
    with read_files([path]) as registry:
        return registry.file_reports[0]


@contextmanager
def read_files(paths: list[Path]) -> Iterator[Registry]:
    with (
        TemporaryDirectory() as spill_directory,
        duckdb.connect(config={"temp_directory": spill_directory}) as connection,
    ):
        create_staging_table(connection)
        files = [inspect_file(path) for path in paths]
        for index, file in enumerate(files):
            stage_file(connection, file, index)
        connection.execute(CREATE_RECORDS_TABLE)
        connection.execute("""
            UPDATE staged_rows SET exclusion = CASE WHEN area IS NULL THEN 'missing_area'
                WHEN coalesce(amount_aed, 0) < if(record_type = 'sale', 50000, 5000) THEN 'invalid_amount'
                WHEN try_cast(date AS DATE) IS NULL OR try_cast(date AS DATE) > current_date THEN 'invalid_date' END
            WHERE exclusion IS NULL;
            INSERT INTO records SELECT emirate, record_type, date, area, project, building, building_ar, bedroom_count,
                CASE WHEN size_sqm BETWEEN 15 AND 2500 THEN size_sqm END, amount_aed, coalesce(is_off_plan, false),
                coalesce(is_renewal, false), coalesce(is_average, false), record_count, source
            FROM staged_rows WHERE exclusion IS NULL
        """)
        reports = []
        for index, file in enumerate(files):
            counts = dict(
                connection.execute(
                    "SELECT exclusion, count(*) FROM staged_rows WHERE file_index = ? GROUP BY 1 ORDER BY 1", [index]
                ).fetchall()
            )
            row_count = sum(counts.values())
            reports.append(FileReport(file.path.name, file.format.name, row_count, counts.pop(None, 0), counts))
        sources = [
            Source(
                name=name,
                kind=SourceKind.SALES if record_type == "sale" else SourceKind.RENTS,
                emirate=emirate,
                as_of=as_of,
                record_count=count,
            )
            for name, record_type, emirate, as_of, count in connection.execute(
                "SELECT source, record_type, emirate, max(date), count(*) FROM records GROUP BY ALL ORDER BY ALL"
            ).fetchall()
        ]
        yield Registry(connection, sources, reports)
