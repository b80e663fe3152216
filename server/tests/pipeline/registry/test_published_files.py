from pathlib import Path

import pytest

from burjlens.pipeline.registry import validate_registry_file

SAMPLE_DIRECTORY = Path(__file__).parents[5] / "shared/data/formats"


@pytest.mark.skipif(not SAMPLE_DIRECTORY.exists(), reason="the registries' sample files are not part of the repository")
@pytest.mark.parametrize(
    ("file_name", "format_name", "row_count"),
    [
        ("bulk-transactions.csv", "Dubai bulk sales", 2_033),
        ("pulse-transactions.csv", "Dubai bulk sales", 1_000),
        ("bulk-rent-contracts.csv", "Dubai bulk rents", 1_744),
        ("portal-transactions.csv", "Dubai portal sales", 1_553),
        ("portal-rents.csv", "Dubai portal rents", 4_889),
    ],
)
def test_reads_every_row_of_a_published_file(file_name, format_name, row_count):
    report = validate_registry_file(SAMPLE_DIRECTORY / file_name)

    assert (report.format_name, report.row_count) == (format_name, row_count)
