"""Finds a file's format by its header, and opens the rows below it in DuckDB."""

import csv
import glob
import gzip
import io
import re
import zlib
from dataclasses import dataclass
from pathlib import Path

from duckdb import CSVLineTerminator, DuckDBPyConnection

from burjlens.pipeline.registry.errors import RegistryFormatError
from burjlens.pipeline.registry.formats import FORMATS
from burjlens.pipeline.registry.formats.base import RegistryFormat

GZIP_MAGIC_NUMBER = b"\x1f\x8b"
HEADER_SEARCH_CHARACTERS = 64 * 1024
DELIMITERS = ",;\t|"
NULL_SPELLINGS = ["", "null", "NULL", "NA", "N/A", "n/a", "-"]


@dataclass(frozen=True)
class RegistryFile:
    path: Path
    is_gzip: bool
    format: RegistryFormat
    header_row_number: int
    delimiter: str
    is_crlf: bool
    column_names: list[str]


def inspect_file(path: Path) -> RegistryFile:
    with path.open("rb") as stream:
        is_gzip = stream.read(len(GZIP_MAGIC_NUMBER)) == GZIP_MAGIC_NUMBER
    if is_gzip:
        verify_gzip(path)
    file = find_header(path, is_gzip)

    if missing_columns := file.format.required_columns.keys() - file.column_names:
        raise RegistryFormatError(path, f"missing required columns {sorted(missing_columns)} ({file.format.name})")
    if repeated_columns := [name for name in file.format.columns if file.column_names.count(name) > 1]:
        raise RegistryFormatError(path, f"the header repeats the columns {repeated_columns}")
    return file


def verify_gzip(path: Path) -> None:
    """DuckDB can load a truncated gzip file without an error. Seeking to the end checks the length and checksum."""
    try:
        with gzip.open(path) as stream:
            stream.seek(0, io.SEEK_END)
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise RegistryFormatError(path, f"truncated or corrupt gzip file ({error})") from error


def find_header(path: Path, is_gzip: bool) -> RegistryFile:
    lines = read_first_lines(path, is_gzip)
    for delimiter in DELIMITERS:
        # DuckDB skips rows, not lines, and a quoted title can span several lines.
        reader = csv.reader(lines, delimiter=delimiter)
        for row_number, cells in enumerate(reader, start=1):
            column_names = [normalize_column_name(cell) for cell in cells]
            for registry_format in FORMATS:
                if registry_format.signature_columns.issubset(column_names):
                    is_crlf = lines[reader.line_num - 1].endswith("\r\n")
                    return RegistryFile(path, is_gzip, registry_format, row_number, delimiter, is_crlf, column_names)

    signatures = "; ".join(" + ".join(sorted(registry_format.signature_columns)) for registry_format in FORMATS)
    raise RegistryFormatError(path, f"unrecognized format; expected a UTF-8 CSV header with one of: {signatures}")


def read_first_lines(path: Path, is_gzip: bool) -> list[str]:
    open_file = gzip.open if is_gzip else open
    try:
        with open_file(path, "rt", encoding="utf-8-sig", newline="") as stream:
            return io.StringIO(stream.read(HEADER_SEARCH_CHARACTERS), newline="").readlines()
    except UnicodeDecodeError as error:
        raise RegistryFormatError(path, 'not UTF-8 text; save the file as "CSV UTF-8"') from error


def normalize_column_name(name: str) -> str:
    """Turns "Property Sale Price (AED)" into "property_sale_price_aed"."""
    return "_".join(re.findall(r"[a-z0-9]+", name.lower()))


def create_cells_view(connection: DuckDBPyConnection, file: RegistryFile) -> None:
    """Defines the view `cells`: the format's columns as text, without empty rows. An absent optional column is NULL."""
    rows = connection.read_csv(
        glob.escape(str(file.path)),
        compression="gzip" if file.is_gzip else "none",
        # DuckDB's detection reads a file with one short row as a single column, which hides the line at fault.
        auto_detect=False,
        skiprows=file.header_row_number,
        header=False,
        delimiter=file.delimiter,
        # Otherwise DuckDB would take a line break inside a quoted title for the line ending.
        lineterminator=CSVLineTerminator.CARRIAGE_RETURN_LINE_FEED if file.is_crlf else None,
        quotechar='"',
        escapechar='"',
        columns={f"cell_{index}": "VARCHAR" for index in range(len(file.column_names))},
        na_values=NULL_SPELLINGS,
        hive_partitioning=False,
    )
    cell_names = dict(zip(file.column_names, rows.columns, strict=True))
    cells = rows.project(
        ", ".join(f"{cell_names.get(name, 'NULL::VARCHAR')} AS {name}" for name in file.format.columns)
    )
    # Unlike OR, coalesce stops at the first cell that has text.
    cell_texts = ", ".join(f"nullif(trim({name}), '')" for name in file.format.columns)
    cells.filter(f"coalesce({cell_texts}) IS NOT NULL").create_view("cells")
