"""Finds a file's format by its header, and opens the rows below it in DuckDB."""

import glob
import gzip
import io
import re
import zlib
from dataclasses import dataclass
from pathlib import Path

from duckdb import DuckDBPyConnection

from burjlens.pipeline.registry.errors import RegistryFormatError
from burjlens.pipeline.registry.formats import FORMATS, RegistryFormat

GZIP_MAGIC_NUMBER = b"\x1f\x8b"
HEADER_SEARCH_CHARACTERS = 64 * 1024
NULL_SPELLINGS = ["", "null", "NULL", "NA", "N/A", "n/a", "#N/A", "-"]


@dataclass(frozen=True)
class RegistryFile:
    path: Path
    format: RegistryFormat
    is_gzip: bool
    header_line_index: int


def inspect_file(path: Path) -> RegistryFile:
    with path.open("rb") as stream:
        is_gzip = stream.read(len(GZIP_MAGIC_NUMBER)) == GZIP_MAGIC_NUMBER
    if is_gzip:
        verify_gzip(path)

    for line_index, line in enumerate(read_first_lines(path, is_gzip)):
        column_names = {normalize_column_name(cell) for cell in re.split(r"[,;|\t]", line)}
        for registry_format in FORMATS:
            if registry_format.signature_columns <= column_names:
                return RegistryFile(path, registry_format, is_gzip, line_index)
    signatures = "; ".join(" and ".join(sorted(registry_format.signature_columns)) for registry_format in FORMATS)
    raise RegistryFormatError(path, f"unrecognized format; expected a CSV header with one of: {signatures}")


def verify_gzip(path: Path) -> None:
    """DuckDB can load a truncated gzip file without an error. Seeking to the end checks the length and checksum."""
    try:
        with gzip.open(path) as stream:
            stream.seek(0, io.SEEK_END)
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise RegistryFormatError(path, f"truncated or corrupt gzip file ({error})") from error


def read_first_lines(path: Path, is_gzip: bool) -> list[str]:
    try:
        with gzip.open(path, "rt", encoding="utf-8") if is_gzip else path.open(encoding="utf-8") as stream:
            return stream.read(HEADER_SEARCH_CHARACTERS).split("\n")
    except UnicodeDecodeError as error:
        raise RegistryFormatError(path, 'not UTF-8 text; save the file as "CSV UTF-8"') from error


def normalize_column_name(name: str) -> str:
    """Turns "Property Sale Price (AED)" into "property_sale_price_aed"."""
    return "_".join(re.findall(r"[a-z0-9]+", name.lower()))


def create_cells_view(connection: DuckDBPyConnection, file: RegistryFile) -> None:
    """Defines the view `cells`: the format's columns as text, without empty rows. An absent optional column is NULL."""
    relation = connection.read_csv(
        glob.escape(str(file.path)),
        compression="gzip" if file.is_gzip else "none",
        skiprows=file.header_line_index,
        header=True,
        all_varchar=True,
        quotechar='"',
        escapechar='"',
        na_values=NULL_SPELLINGS,
        sample_size=100,
        hive_partitioning=False,
    )
    positions = {normalize_column_name(name): f"#{index}" for index, name in enumerate(relation.columns, start=1)}
    if missing_columns := file.format.required_columns.keys() - positions.keys():
        raise RegistryFormatError(file.path, f"missing required columns {sorted(missing_columns)}")

    column_names = [*file.format.required_columns, *file.format.optional_columns]
    cells = relation.project(", ".join(f"{positions.get(name, 'NULL::VARCHAR')} AS {name}" for name in column_names))
    cells.filter(f"coalesce({', '.join(column_names)}) IS NOT NULL").create_view("cells")
