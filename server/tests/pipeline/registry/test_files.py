import gzip
import re

import pytest

from burjlens.pipeline.registry import RegistryFormatError
from tests.pipeline.registry.factories import (
    OPERATOR_RECORD,
    format_csv,
    read_directory,
    write_file,
)

CONTENT = format_csv(OPERATOR_RECORD)
HEADER, ROW = CONTENT.splitlines()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("\ufeff" + CONTENT, id="BOM"),
        pytest.param(CONTENT.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CONTENT.replace(",", ";"), id="semicolons"),
        pytest.param(CONTENT.replace(",", "\t"), id="tabs"),
        pytest.param(CONTENT.replace(",", " , "), id="padded cells"),
        pytest.param(f"{HEADER.title().replace('_', ' ')}\n{ROW}", id="header case"),
        pytest.param(format_csv(dict(reversed(OPERATOR_RECORD.items()))), id="reordered columns"),
        pytest.param(format_csv({"notes": 'a "sea", view\nline 2'} | OPERATOR_RECORD), id="extra column"),
        pytest.param(f"{HEADER}\n\n,,,,,,,,,,\n{ROW}\n\n", id="empty rows"),
        pytest.param(f"Sales in March,,,,,,,,,,\n\n{CONTENT}", id="title"),
        pytest.param(f'"Sales\nMarch"\n{CONTENT}', id="title of two lines"),
        pytest.param(f'"Sales\nMarch"\r\n{HEADER}\r\n{ROW}\r\n', id="title of two lines, CRLF"),
        pytest.param(CONTENT.replace(" ", "\u00a0"), id="no-break spaces"),
        pytest.param(gzip.compress(CONTENT.encode(), mtime=0), id="gzip named .csv"),
    ],
)
def test_gives_the_same_records_however_the_file_is_saved(read_content, content):
    expected = read_content(CONTENT)

    assert read_content(content) == expected


@pytest.mark.parametrize("name", ["records.csv.gz", "operator's [1] *.csv"])
def test_reads_plain_text_under_any_file_name(tmp_path, name):
    write_file(tmp_path / name, CONTENT)

    assert len(read_directory(tmp_path).records) == 1


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        pytest.param("", "unrecognized format", id="empty"),
        pytest.param("<html>Service unavailable</html>", "unrecognized format", id="error page"),
        pytest.param(HEADER, "no rows below the header", id="header only"),
        pytest.param(CONTENT.replace("bedrooms", "beds"), "missing required columns ['bedrooms']", id="missing column"),
        pytest.param(
            f"{HEADER},date\n{ROW},2026-01-01", "the header repeats the columns ['date']", id="repeated column"
        ),
        pytest.param(CONTENT + ROW[:30], "line 3 is truncated or malformed", id="truncated row"),
        pytest.param(CONTENT + ROW.replace(",Example", ',"Example'), "line 3 is truncated", id="truncated quoted cell"),
        pytest.param(CONTENT.replace("1500000", "1,500,000"), "line 2 is truncated or malformed", id="unquoted comma"),
        pytest.param(gzip.compress(CONTENT.encode(), mtime=0)[:-4], "truncated or corrupt gzip", id="truncated gzip"),
        pytest.param(f"{CONTENT}{ROW}\r\n", "malformed CSV, such as a mix of LF and CRLF", id="mixed line endings"),
        pytest.param(CONTENT.encode("utf-16"), "not UTF-8 text", id="UTF-16"),
    ],
)
def test_rejects_a_damaged_file_and_names_the_cause(read_content, content, cause):
    with pytest.raises(RegistryFormatError, match="^" + re.escape(f"records.csv: {cause}")):
        read_content(content)


def test_rejects_an_invalid_byte_far_into_the_file(read_content):
    content = CONTENT + f"{ROW}\n" * 2_000 + ROW.replace("Al Khan", "Café")

    with pytest.raises(RegistryFormatError, match=r"line 2003 .* not utf-8"):
        read_content(content.encode("cp1252"))
