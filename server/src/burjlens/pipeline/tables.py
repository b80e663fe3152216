"""Reads the pipeline's small CSV lookup tables."""

import csv
from collections.abc import Collection
from pathlib import Path

from burjlens.pipeline.errors import PipelineError


def read_table(path: Path, required_columns: Collection[str] = ()) -> list[dict[str, str]]:
    """Return the rows that are not empty, with whitespace stripped from each value."""
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            reader = csv.DictReader(file, restval="")
            columns = reader.fieldnames or []
            rows = [{column: row[column].strip() for column in columns} for row in reader]
    except (UnicodeDecodeError, csv.Error) as error:
        raise PipelineError(f"{path.name}: not a UTF-8 CSV file: {error}") from error
    if missing_columns := set(required_columns) - set(columns):
        raise PipelineError(f"{path.name}: missing required columns {sorted(missing_columns)}")
    return [row for row in rows if any(row.values())]


def split_list(value: str) -> list[str]:
    return [item.strip() for item in value.split(";") if item.strip()]
