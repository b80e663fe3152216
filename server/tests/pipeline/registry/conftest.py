import pytest

from tests.pipeline.registry.factories import format_csv, read_directory, write_file


@pytest.fixture
def read_content(tmp_path):
    """Reads one file, named records.csv, with the given text or bytes."""

    def read(content):
        write_file(tmp_path / "records.csv", content)
        return read_directory(tmp_path)

    return read


@pytest.fixture
def read_rows(tmp_path):
    """Reads one file for each list of rows."""

    def read(*files):
        for index, rows in enumerate(files):
            write_file(tmp_path / f"{index}.csv", format_csv(*rows))
        return read_directory(tmp_path)

    return read
